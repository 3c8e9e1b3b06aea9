import Ban from 'lucide-react-native/icons/ban';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUnblock } from '@/features/moderation';
import type { User } from '@/features/profile';
import { sizes, spacing } from '@/shared/theme';
import { Notice } from '@/shared/ui';

/** Replaces the composer. `blockedPeer` is absent if the peer's account was deleted. */
export function PeerNotice({ blockedPeer }: { blockedPeer?: User | null }) {
  const { t } = useTranslation('messages');
  const unblock = useUnblock();
  if (!blockedPeer)
    return <Notice icon={UserX} message={t('page.peerDeleted')} style={styles.notice} />;
  return (
    <Notice
      icon={Ban}
      message={t('page.peerBlocked', { name: blockedPeer.displayName })}
      actionLabel={t('page.unblock')}
      onAction={() => unblock.mutate(blockedPeer)}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.composer,
    marginHorizontal: spacing.screen,
    marginVertical: spacing.row,
  },
});
