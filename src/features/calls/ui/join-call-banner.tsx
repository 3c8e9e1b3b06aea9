import Phone from 'lucide-react-native/icons/phone';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Conversation } from '@/features/conversations';
import { useIsOnline } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { Notice } from '@/shared/ui';

import { useConversationCall } from '../hooks/use-conversation-call';

/** Offers the conversation's live call, while this phone is in none. */
export function JoinCallBanner({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation('calls');
  const isOnline = useIsOnline();
  const { liveCall, session, enterCall } = useConversationCall(conversation);
  if (!liveCall || session || !isOnline) return null;

  return (
    <Notice
      icon={liveCall.video ? Video : Phone}
      message={t('inProgressWithCount', { count: liveCall.participants.length })}
      actionLabel={t('join')}
      onAction={() => enterCall(liveCall.video)}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.screen, marginVertical: 4, paddingVertical: 8 },
});
