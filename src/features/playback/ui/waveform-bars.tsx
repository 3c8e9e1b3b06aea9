import Svg, { Path } from 'react-native-svg';

import { type ColorName, useTheme } from '@/shared/theme';

import { BAR_PITCH, BAR_WIDTH, buildBarsPath, WAVEFORM_HEIGHT } from '../lib/waveform-bars';

type WaveformBarsProps = {
  /** One level per bar, from 0 to 1. */
  levels: readonly number[];
  color: ColorName;
};

/** Draws all bars as one path, so that a row of a long list costs one native view. */
export function WaveformBars({ levels, color }: WaveformBarsProps) {
  const { colors } = useTheme();
  return (
    <Svg width={levels.length * BAR_PITCH} height={WAVEFORM_HEIGHT}>
      <Path
        d={buildBarsPath(levels)}
        stroke={colors[color]}
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  );
}
