import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useIsMotionReduced } from '@/shared/lib/reduced-motion';
import { createThemedStyles, radii, useTheme } from '@/shared/theme';
import { IconButton } from '@/shared/ui';

import { useAudioLevel } from '../hooks/playback-context';
import type { PlaybackStatus } from '../lib/playback';

const BUTTON_SIZE = 40;

type PlayButtonProps = { status: PlaybackStatus; onPress: () => void; label?: string };

export function PlayButton({ status, onPress, label }: PlayButtonProps) {
  const { t } = useTranslation('playback');
  const { colors } = useTheme();
  const styles = useStyles();
  const isActive = status === 'playing' || status === 'loading';

  return (
    <View>
      {status === 'playing' && <LevelRing />}
      <IconButton
        icon={isActive ? Pause : Play}
        label={label ?? t(isActive ? 'pause' : 'play')}
        aria-busy={status === 'loading'}
        variant="primary"
        size={BUTTON_SIZE}
        iconSize={17}
        iconColor={status === 'loading' ? 'transparent' : undefined}
        filled
        onPress={onPress}
      />
      {status === 'loading' && (
        <ActivityIndicator color={colors.onPrimary} style={styles.spinner} />
      )}
    </View>
  );
}

function LevelRing() {
  const styles = useStyles();
  const level = useAudioLevel();
  const maxGrowth = useIsMotionReduced() ? 0 : 0.28;
  const ringStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + level.get() * maxGrowth }],
  }));
  return <Animated.View style={[styles.ring, ringStyle]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  spinner: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  ring: { ...StyleSheet.absoluteFill, borderRadius: radii.pill, backgroundColor: colors.shadow },
}));
