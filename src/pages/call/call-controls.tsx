import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { CallSession } from '@/features/calls';

import { ControlButton } from './control-button';

export function CallControls({ session }: { session: CallSession }) {
  const { t } = useTranslation('calls');
  const { media } = session;
  const { muted, camera, speakerOn } = useStore(media.state);

  return (
    <View style={styles.controls}>
      <ControlButton
        icon={muted ? MicOff : Mic}
        label={t('controls.mute')}
        checked={muted}
        onPress={() => media.setMuted(!muted)}
      />
      <ControlButton
        icon={camera ? Video : VideoOff}
        label={t('controls.camera')}
        checked={camera !== null}
        onPress={() => (camera ? media.closeCamera() : void media.openCamera())}
      />
      <ControlButton
        icon={SwitchCamera}
        label={t('controls.flip')}
        disabled={!camera}
        onPress={() => void media.switchCamera()}
      />
      <ControlButton
        icon={Volume2}
        label={t('controls.speaker')}
        checked={speakerOn}
        onPress={() => media.setSpeaker(!speakerOn)}
      />
      <ControlButton
        icon={PhoneOff}
        label={t('controls.end')}
        tone="danger"
        onPress={() => session.hangUp()}
      />
    </View>
  );
}

export function IncomingControls({ session }: { session: CallSession }) {
  const { t } = useTranslation('calls');
  const { video } = session.target;

  return (
    <View style={[styles.controls, styles.incoming]}>
      <ControlButton
        large
        icon={PhoneOff}
        label={t('controls.decline')}
        tone="danger"
        onPress={() => session.hangUp()}
      />
      {video && (
        <ControlButton
          large
          icon={VideoOff}
          label={t('controls.answerWithAudio')}
          onPress={() => void session.join({ withCamera: false })}
        />
      )}
      <ControlButton
        large
        icon={video ? Video : Phone}
        label={t('controls.answer')}
        tone="success"
        onPress={() => void session.join()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', paddingHorizontal: 8, paddingTop: 20, paddingBottom: 12 },
  incoming: { paddingBottom: 32 },
});
