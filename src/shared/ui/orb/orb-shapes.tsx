import { useId, type ReactNode } from 'react';
import { Circle, Defs, Ellipse, G, Path, RadialGradient, Stop } from 'react-native-svg';
import tinycolor from 'tinycolor2';

import { emotionColors, themes, type Emotion } from '@/shared/theme';

const { ink, white } = themes.light.colors;

/** The coordinate system of every shape in this file. */
export const ORB_VIEW_BOX = '0 0 100 100';

function Line({ d }: { d: string }) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={ink}
      strokeWidth={4}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function OpenMouth({ d }: { d: string }) {
  return <Path d={d} fill={ink} stroke={ink} strokeWidth={2} strokeLinejoin="round" />;
}

function OpenEyes({ centerY, radiusY }: { centerY: number; radiusY: number }) {
  return (
    <G fill={ink}>
      <Ellipse cx={37} cy={centerY} rx={3.8} ry={radiusY} />
      <Ellipse cx={63} cy={centerY} rx={3.8} ry={radiusY} />
    </G>
  );
}

/** The eyes are separate from the rest of the expression so that they can blink. */
export const orbFaces: Record<Emotion, { eyes: ReactNode; expression: ReactNode }> = {
  joy: {
    eyes: <Line d="M30 48q6.5-9 13 0M57 48q6.5-9 13 0" />,
    expression: <OpenMouth d="M38 57h24q-1.5 13-12 13t-12-13z" />,
  },
  calm: {
    eyes: <Line d="M30 47q6.5 7 13 0M57 47q6.5 7 13 0" />,
    expression: <Line d="M44 62q6 5 12 0" />,
  },
  energy: {
    eyes: <Line d="M32 40l10 6-10 6M68 40l-10 6 10 6" />,
    expression: (
      <G>
        <OpenMouth d="M36 59h28q-2 14-14 14t-14-14z" />
        <Path d="M40 61h20l-1 3h-18z" fill={white} />
      </G>
    ),
  },
  sadness: {
    eyes: <OpenEyes centerY={51} radiusY={4.4} />,
    expression: <Line d="M29 42l11-4M71 42l-11-4M42 68q8-7 16 0" />,
  },
  anger: {
    eyes: <OpenEyes centerY={51} radiusY={4.4} />,
    expression: <Line d="M29 37l13 6M71 37l-13 6M41 67q9-5 18 0" />,
  },
  surprise: {
    eyes: <OpenEyes centerY={45} radiusY={6.2} />,
    expression: <Ellipse cx={50} cy={65} rx={6} ry={7.5} fill={ink} />,
  },
  neutral: {
    eyes: <OpenEyes centerY={47} radiusY={5.2} />,
    expression: <Line d="M43 63q7 2.5 14 0" />,
  },
};

export function OrbBody({ emotion }: { emotion: Emotion }) {
  const gradientId = useId();
  const color = emotionColors[emotion];
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId} cx="35%" cy="28%" fx="35%" fy="28%" r="85%">
          <Stop offset={0} stopColor={tinycolor.mix(color, white, 60).toHexString()} />
          <Stop offset={0.55} stopColor={color} />
          <Stop offset={1} stopColor={tinycolor.mix(color, ink, 11).toHexString()} />
        </RadialGradient>
      </Defs>
      <Circle cx={50} cy={50} r={46} fill={`url(#${gradientId})`} stroke={ink} strokeWidth={3.5} />
      <Path
        d="M21 33q5-12 17-16"
        fill="none"
        stroke={white}
        strokeOpacity={0.8}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </>
  );
}
