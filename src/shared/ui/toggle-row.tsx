import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { playHaptic } from '@/shared/lib/haptics';
import { createThemedStyles, radii } from '@/shared/theme';

import { Row, type RowProps } from './row';

const TRACK_WIDTH = 50;
const THUMB_SIZE = 24;
const THUMB_INSET = 3;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;

function Toggle({ value }: { value: boolean }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <View style={[styles.track, value && styles.trackOn]}>
      <Animated.View style={[styles.thumb, value && styles.thumbOn, thumbStyle]} />
    </View>
  );
}

type ToggleRowProps = Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'disabled' | 'style'> & {
  value: boolean;
  onValueChange: (value: boolean) => void;
};

/** A row that is a switch across its whole width. */
export function ToggleRow({ value, onValueChange, ...props }: ToggleRowProps) {
  return (
    <Row
      role="switch"
      aria-label={props.title}
      aria-checked={value}
      accessibilityHint={props.subtitle}
      trailing={<Toggle value={value} />}
      onPress={() => {
        playHaptic('selection');
        onValueChange(!value);
      }}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: TRACK_WIDTH,
    padding: THUMB_INSET,
    borderRadius: radii.pill,
    backgroundColor: colors.strongFill,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
