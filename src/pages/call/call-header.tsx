import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { type CallSession, MAX_PARTICIPANT_COUNT, useCallStatus } from '@/features/calls';
import { useAnnouncement } from '@/shared/lib/use-announcement';
import { useAppNavigation } from '@/shared/navigation';
import { sizes, spacing } from '@/shared/theme';
import { IconButton, Text } from '@/shared/ui';

type CallHeaderProps = { session: CallSession; showsTitle: boolean; showsCount: boolean };

export function CallHeader({ session, showsTitle, showsCount }: CallHeaderProps) {
  const { t } = useTranslation('calls');
  const navigation = useAppNavigation();
  const status = useCallStatus(session);
  const joined = useStore(session.state, ({ peers }) => peers.length + 1);
  const isActive = useStore(session.state, ({ phase }) => phase === 'active');
  useAnnouncement(isActive ? null : status);
  const count = t('participantCount', { joined, limit: MAX_PARTICIPANT_COUNT });

  return (
    <View style={styles.header}>
      <IconButton icon={ChevronDown} label={t('minimize')} onPress={() => navigation.goBack()} />
      {showsTitle && (
        <View style={styles.titles}>
          <Text role="heading" variant="heading" numberOfLines={1}>
            {session.target.title}
          </Text>
          <Text variant="secondary" color="secondaryText" numberOfLines={1} style={styles.status}>
            {showsCount ? `${count} · ${status}` : status}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.button,
    paddingHorizontal: spacing.screen,
  },
  titles: { flex: 1 },
  status: { fontVariant: ['tabular-nums'] },
});
