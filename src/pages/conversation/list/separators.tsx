import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSystemText } from '@/features/conversations';
import type { Message } from '@/features/messages';
import { useDateFormatter } from '@/shared/lib/use-date-formatter';
import { createThemedStyles, radii, spacing } from '@/shared/theme';
import { Text } from '@/shared/ui';

export function DaySeparator({ date }: { date: string }) {
  const styles = useStyles();
  const { formatDay } = useDateFormatter();
  return (
    <Text
      role="heading"
      variant="caption"
      weight="bold"
      color="secondaryText"
      align="center"
      style={styles.day}
    >
      {formatDay(date)}
    </Text>
  );
}

export function UnreadDivider({ count }: { count: number }) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  return (
    <View style={styles.unread}>
      <View style={styles.rule} />
      <Text role="heading" variant="caption" weight="bold" align="center" style={styles.count}>
        {t('list.unread', { count })}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

export const SystemRow = memo(function SystemRow({ message }: { message: Message }) {
  const styles = useStyles();
  return (
    <View style={styles.system}>
      <Text variant="caption" color="secondaryText" align="center">
        {useSystemText(message)}
      </Text>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  day: { paddingTop: 16, paddingBottom: 2 },
  unread: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingTop: 14,
    paddingBottom: 4,
    paddingHorizontal: spacing.screen,
  },
  count: { flexShrink: 1 },
  rule: { flex: 1, height: 1, backgroundColor: colors.strongFill },
  system: {
    alignSelf: 'center',
    marginTop: 10,
    marginBottom: 2,
    marginHorizontal: 32,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: radii.quote,
    backgroundColor: colors.fill,
  },
}));
