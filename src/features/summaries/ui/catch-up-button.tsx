import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { createThemedStyles, radii, sizes } from '@/shared/theme';
import { Badge, Icon, PressableScale, Text } from '@/shared/ui';

export function CatchUpButton({
  unreadCount,
  onPress,
}: {
  unreadCount: number;
  onPress: () => void;
}) {
  const { t } = useTranslation('summaries');
  const styles = useStyles();
  return (
    <PressableScale
      testID="catch-up"
      aria-label={t('catchUpLabel', { count: unreadCount })}
      style={styles.button}
      onPress={onPress}
    >
      <Icon icon={Sparkles} size={18} color="onPrimary" />
      <Text weight="bold" color="onPrimary" maxFontSizeMultiplier={1.4}>
        {t('catchUp')}
      </Text>
      <Badge count={unreadCount} variant="accent" style={styles.badge} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: sizes.touchTarget,
    paddingLeft: 16,
    paddingRight: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
  badge: { minWidth: 30, minHeight: 24 },
}));
