import Reply from 'lucide-react-native/icons/reply';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUserName } from '@/features/conversations';
import { getDisplayText, getMessageTrack, useViewer } from '@/features/messages';
import { useAudioLevel, useTrackStatus, VoicePlayer } from '@/features/playback';
import type { Schemas } from '@/shared/api';
import { getDirectionStyle } from '@/shared/lib/text-direction';
import { radii } from '@/shared/theme';
import { Orb, OrbFace, PressableScale, Tag, Text } from '@/shared/ui';

import { Entrance } from '../viewer/entrance';
import type { SlideProps } from '../viewer/slide-context';
import { EmptySlide, SlideCard, SlideHeadline } from '../viewer/slide-parts';

const ORB_SIZE = 36;

export function MomentsSlide({ edition: { topMoments, voiceCount }, onOpenMessage }: SlideProps) {
  const { t } = useTranslation('editions');
  if (topMoments.length === 0) {
    const reason = voiceCount === 0 ? 'noVoice' : 'removed';
    return (
      <EmptySlide
        emotion="surprise"
        headline={t(`moments.${reason}Title`)}
        message={t(`moments.${reason}Message`)}
      />
    );
  }
  return (
    <>
      <SlideHeadline>{t('moments.title', { count: topMoments.length })}</SlideHeadline>
      {topMoments.map((moment, index) => (
        <Entrance key={moment.message.id} order={index}>
          <MomentCard moment={moment} onOpenMessage={onOpenMessage} />
        </Entrance>
      ))}
    </>
  );
}

type MomentCardProps = Pick<SlideProps, 'onOpenMessage'> & { moment: Schemas['TopMoment'] };

function MomentCard({ moment: { message, replyCount }, onOpenMessage }: MomentCardProps) {
  const { t } = useTranslation('editions');
  const senderName = useUserName(message.senderId, 'full');
  const display = getDisplayText(message, useViewer());
  const track = getMessageTrack(message, { ...display, title: senderName });
  const isPlaying = useTrackStatus(message.id) === 'playing';
  const level = useAudioLevel();
  const emotion = message.emotion ?? 'neutral';

  return (
    <SlideCard testID="moment" style={styles.card}>
      <PressableScale
        accessibilityHint={t('openHint')}
        pressedScale={0.98}
        style={styles.summary}
        onPress={() => onOpenMessage(message)}
      >
        {isPlaying ? (
          <Orb emotion={emotion} size={ORB_SIZE} level={level} halo={false} />
        ) : (
          <OrbFace emotion={emotion} size={ORB_SIZE} />
        )}
        <View style={styles.texts}>
          <View style={styles.heading}>
            <Text weight="bold" numberOfLines={1} style={styles.name}>
              {senderName}
            </Text>
            {replyCount > 0 && (
              <Tag icon={Reply} label={t('moments.replies', { count: replyCount })} />
            )}
          </View>
          {display.text !== '' && (
            <Text
              variant="secondary"
              color="secondaryText"
              numberOfLines={2}
              style={getDirectionStyle(display.text)}
            >
              {display.text}
            </Text>
          )}
        </View>
      </PressableScale>
      {track && (
        // Claims touches, so that a tap on the waveform does not advance the slide.
        <View style={styles.player} onStartShouldSetResponder={() => true}>
          <VoicePlayer track={track} />
        </View>
      )}
    </SlideCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingBottom: 10, borderRadius: radii.bubble },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingTop: 10,
    paddingHorizontal: 14,
  },
  texts: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
  player: { paddingTop: 6, paddingHorizontal: 14 },
});
