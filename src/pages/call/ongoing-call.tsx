import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { CallSession } from '@/features/calls';
import { useConversation } from '@/features/conversations';
import { spacing } from '@/shared/theme';
import { Notice } from '@/shared/ui';

import { CallControls, IncomingControls } from './call-controls';
import { CallHeader } from './call-header';
import { CallPortrait, LiveStatus } from './call-portrait';
import { DirectVideo } from './direct-video';
import { ParticipantGrid } from './participant-grid';

export function OngoingCall({ session }: { session: CallSession }) {
  const { t } = useTranslation(['calls', 'common']);
  const { phase, peers } = useStore(session.state);
  const { camera, cameraProblem } = useStore(session.media.state);
  const { conversation } = useConversation(session.target.conversationId);
  const showsGrid = peers.length > 1 || (peers.length === 1 && conversation?.kind === 'group');
  const showsVideo = Boolean(camera ?? peers[0]?.videoTrack);

  function renderStage() {
    if (showsGrid) return <ParticipantGrid session={session} />;
    if (showsVideo) return <DirectVideo session={session} />;
    return (
      <CallPortrait session={session} hasHalo>
        <LiveStatus session={session} />
      </CallPortrait>
    );
  }

  return (
    <>
      <CallHeader session={session} showsTitle={showsGrid || showsVideo} showsCount={showsGrid} />
      {renderStage()}
      {cameraProblem && (
        <Notice
          icon={VideoOff}
          message={t(cameraProblem)}
          actionLabel={cameraProblem === 'cameraRefused' ? t('common:openSettings') : undefined}
          onAction={() => void Linking.openSettings()}
          style={styles.notice}
        />
      )}
      {phase === 'incoming' ? (
        <IncomingControls session={session} />
      ) : (
        <CallControls session={session} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.screen, marginTop: spacing.row },
});
