import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';

import { createThemedStyles, radii, spacing } from '@/shared/theme';
import { IconButton, PillButton } from '@/shared/ui';

export function LatestButton({ newCount, onPress }: { newCount: number; onPress: () => void }) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  return (
    <Animated.View entering={FadeIn.duration(150)} style={styles.button}>
      {newCount > 0 ? (
        <PillButton
          label={t('list.new', { count: newCount })}
          icon={ChevronDown}
          variant="primary"
          onPress={onPress}
        />
      ) : (
        <IconButton label={t('list.jumpToLatest')} icon={ChevronDown} onPress={onPress} />
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: spacing.screen,
    bottom: spacing.row,
    borderRadius: radii.pill,
    boxShadow: `0 3px 12px ${colors.shadow}`,
  },
}));
