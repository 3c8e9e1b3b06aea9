import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { useUserName } from '@/features/conversations';
import { UserAvatar } from '@/features/profile';
import type { Schemas } from '@/shared/api';
import { createThemedStyles, radii, sizes } from '@/shared/theme';
import { Icon, PressableScale, Text } from '@/shared/ui';

type SummaryBulletProps = { bullet: Schemas['BulletResponse']; onPress: () => void };

export function SummaryBullet({
  bullet: { senderId, text, mentionsViewer },
  onPress,
}: SummaryBulletProps) {
  const { t } = useTranslation('summaries');
  const styles = useStyles();
  const name = useUserName(senderId, 'first');
  return (
    <PressableScale
      testID="summary-bullet"
      accessibilityHint={t('bulletHint')}
      pressedScale={0.98}
      style={[styles.bullet, mentionsViewer && styles.mention]}
      onPress={onPress}
    >
      <UserAvatar userId={senderId} size={32} />
      <Text style={styles.text}>
        <Text weight="bold" style={styles.text}>
          {t('speaker', { name })}
        </Text>
        {text}
      </Text>
      <Icon icon={ChevronRight} size={18} color="secondaryText" />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bullet: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.row,
    padding: 12,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  mention: { backgroundColor: colors.sentBubble },
  text: { flex: 1, fontSize: 15, lineHeight: 20 },
}));
