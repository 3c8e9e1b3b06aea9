import type { AnimationObject } from 'lottie-react-native';
import tinycolor from 'tinycolor2';

/** The duration of one breath, in and out. */
export const BREATH_DURATION_MS = 4000;

const FRAME_RATE = 30;
const FRAME_COUNT = (BREATH_DURATION_MS / 1000) * FRAME_RATE;
const CANVAS_SIZE = 144;
const EASE_IN_OUT = { i: { x: [0.58], y: [1] }, o: { x: [0.42], y: [0] } };

const RINGS = [
  { diameter: 116, opacityPercent: 26, peakScalePercent: 105 },
  { diameter: 134, opacityPercent: 14, peakScalePercent: 107 },
];

function createConstant(value: number | number[]) {
  return { a: 0, k: value };
}

function createScaleKeyframe(frame: number, percent: number) {
  return { t: frame, s: [percent, percent, 100], ...EASE_IN_OUT };
}

/** Builds a Lottie document of two breathing discs in `color`, around an orb of 100 units. */
export function createHaloAnimation(color: string): AnimationObject {
  const { r, g, b } = tinycolor(color).toRgb();
  return {
    v: '5.7.0',
    nm: 'Orb halo',
    fr: FRAME_RATE,
    ip: 0,
    op: FRAME_COUNT,
    w: CANVAS_SIZE,
    h: CANVAS_SIZE,
    assets: [],
    layers: RINGS.map(({ diameter, opacityPercent, peakScalePercent }, index) => ({
      ty: 4,
      ind: index + 1,
      nm: `Ring ${index + 1}`,
      ip: 0,
      op: FRAME_COUNT,
      st: 0,
      ks: {
        o: createConstant(opacityPercent),
        r: createConstant(0),
        a: createConstant([0, 0, 0]),
        p: createConstant([CANVAS_SIZE / 2, CANVAS_SIZE / 2, 0]),
        s: {
          a: 1,
          k: [
            createScaleKeyframe(0, 100),
            createScaleKeyframe(FRAME_COUNT / 2, peakScalePercent),
            createScaleKeyframe(FRAME_COUNT, 100),
          ],
        },
      },
      shapes: [
        { ty: 'el', p: createConstant([0, 0]), s: createConstant([diameter, diameter]) },
        { ty: 'fl', c: createConstant([r / 255, g / 255, b / 255, 1]), o: createConstant(100) },
      ],
    })),
  };
}
