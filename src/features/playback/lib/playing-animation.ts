import type { AnimationObject } from 'lottie-react-native';
import tinycolor from 'tinycolor2';

const SIZE = 24;
const FRAME_RATE = 60;
const KEYFRAME_INTERVAL = 14;
const BAR_WIDTH = 3;
/** The heights that each bar passes through. The last equals the first, which closes the loop. */
const BAR_HEIGHTS = [
  [8, 16, 6, 12, 8],
  [20, 8, 18, 10, 20],
  [12, 22, 10, 20, 12],
  [6, 12, 16, 6, 6],
];
const FRAME_COUNT = 4 * KEYFRAME_INTERVAL;
const EASING = { i: { x: [0.4, 0.4], y: [1, 1] }, o: { x: [0.6, 0.6], y: [0, 0] } };

const createConstant = (value: number | number[]) => ({ a: 0, k: value });

function createBar(heights: number[], barIndex: number) {
  const keyframes = heights.map((height, index) => ({
    t: index * KEYFRAME_INTERVAL,
    s: [BAR_WIDTH, height],
    ...EASING,
  }));
  return {
    ty: 'rc',
    d: 1,
    p: createConstant([((barIndex + 0.5) * SIZE) / BAR_HEIGHTS.length, SIZE / 2]),
    s: { a: 1, k: keyframes },
    r: createConstant(BAR_WIDTH / 2),
  };
}

/** A Lottie animation of four bouncing bars. */
export function createPlayingAnimation(color: string): AnimationObject {
  const { r, g, b } = tinycolor(color).toRgb();
  const fill = {
    ty: 'fl',
    c: createConstant([r / 255, g / 255, b / 255, 1]),
    o: createConstant(100),
  };
  const layer = {
    ty: 4,
    ind: 1,
    ip: 0,
    op: FRAME_COUNT,
    st: 0,
    ks: {
      a: createConstant([0, 0, 0]),
      p: createConstant([0, 0, 0]),
      s: createConstant([100, 100, 100]),
      r: createConstant(0),
      o: createConstant(100),
    },
    shapes: [...BAR_HEIGHTS.map(createBar), fill],
  };
  return {
    v: '5.7.0',
    fr: FRAME_RATE,
    ip: 0,
    op: FRAME_COUNT,
    w: SIZE,
    h: SIZE,
    assets: [],
    layers: [layer],
  };
}
