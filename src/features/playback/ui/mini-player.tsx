import X from 'lucide-react-native/icons/x';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInDown, useAnimatedStyle } from 'react-native-reanimated';

import { useAppNavigation } from '@/shared/navigation';
import { createThemedStyles, radii, sizes, spacing } from '@/shared/theme';
import { IconButton, PressableScale, Text } from '@/shared/ui';

import { usePlayback } from '../hooks/playback-context';
import { useTrackProgress } from '../hooks/use-track-progress';
import { useTrackStatus } from '../hooks/use-track-state';
import type { Track } from '../lib/track';
import { PlayButton } from './play-button';
import { PlayingIndicator } from './playing-indicator';
import { RemainingTime } from './remaining-time';
import { SpeedButton } from './speed-button';

type MiniPlayerProps = {
  /** The conversation on screen, whose bubbles control their own tracks. */
  openConversationId?: string;
};

/** Controls the selected track outside its conversation. Renders nothing while there is none. */
export function MiniPlayer({ openConversationId }: MiniPlayerProps) {
  const playback = usePlayback();
  const track = useSyncExternalStore(playback.subscribe, playback.getTrack);
  if (!track || track.purpose === 'preview') return null;
  if (track.location && track.location.conversationId === openConversationId) return null;
  return <MiniPlayerBar track={track} />;
}

function MiniPlayerBar({ track }: { track: Track }) {
  const { t } = useTranslation('playback');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const playback = usePlayback();
  const status = useTrackStatus(track.id);
  const progress = useTrackProgress(track);
  const progressStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  const { title, location, purpose } = track;

  return (
    <Animated.View entering={FadeInDown.duration(200)} style={styles.bar}>
      <PlayButton
        status={status}
        label={t(status === 'paused' ? 'miniPlayer.resume' : 'miniPlayer.pause')}
        onPress={() => playback.toggle(track)}
      />
      <PressableScale
        aria-label={t('miniPlayer.open', { name: title })}
        disabled={!location}
        dimmed={false}
        pressedScale={0.98}
        style={styles.summary}
        onPress={() => location && navigation.navigate('Conversation', location, { pop: true })}
      >
        <View style={styles.row}>
          <Text variant="secondary" weight="bold" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {status === 'playing' && <PlayingIndicator size={14} />}
        </View>
        <View style={styles.row}>
          <View style={styles.track}>
            <Animated.View style={[styles.progress, progressStyle]} />
          </View>
          <RemainingTime track={track} />
        </View>
      </PressableScale>
      <View style={styles.actions}>
        {!purpose && <SpeedButton />}
        <IconButton
          icon={X}
          label={t('miniPlayer.close')}
          variant="plain"
          iconSize={20}
          onPress={() => playback.stop()}
        />
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.row,
    marginHorizontal: spacing.screen,
    marginVertical: spacing.row,
    paddingLeft: 8,
    paddingRight: 4,
    borderRadius: sizes.row / 2,
    backgroundColor: colors.sentBubble,
  },
  summary: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  track: {
    flex: 1,
    height: 4,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
  progress: { flex: 1, transformOrigin: 'left', backgroundColor: colors.text },
  actions: { flexDirection: 'row', alignItems: 'center' },
}));
