const INK = '#111111';
const BUTTER = '#FDEAB3';
const WHITE = '#FFFFFF';

/** Colours that are the same in both schemes. */
const fixedColors = {
  accent: BUTTER,
  /** Text on `accent` and on every pastel. */
  onAccent: INK,
  dangerFill: '#D92D32',
  onDangerFill: WHITE,
  successFill: '#0B7F4C',
  onSuccessFill: WHITE,
  ink: INK,
  white: WHITE,
  backdrop: 'rgba(0, 0, 0, 0.6)',
  transparent: 'transparent',
};

export const lightColors = {
  ...fixedColors,
  background: '#F7F7F7',
  conversationBackground: '#FBF2D8',
  /** Sheets and dialogs. */
  overlayBackground: '#F7F7F7',
  /** Nearly opaque, so that the text behind a menu is not legible between its cards. */
  menuBackdrop: 'rgba(100, 96, 84, 0.97)',
  surface: WHITE,
  sentBubble: BUTTER,
  text: INK,
  secondaryText: '#5F5F5F',
  primary: INK,
  onPrimary: WHITE,
  /** Translucent fill of tags, quotes, muted buttons and skeletons, over any background. */
  fill: 'rgba(0, 0, 0, 0.06)',
  /** Translucent fill of inactive tracks, unplayed waveform bars and the sheet handle. */
  strongFill: 'rgba(0, 0, 0, 0.22)',
  divider: 'rgba(0, 0, 0, 0.06)',
  danger: '#C4262B',
  success: '#0A7546',
  shadow: 'rgba(0, 0, 0, 0.14)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#141311',
  conversationBackground: '#1B1915',
  overlayBackground: '#1B1915',
  menuBackdrop: 'rgba(11, 10, 8, 0.97)',
  surface: '#2A2723',
  sentBubble: '#4A3F1E',
  text: '#F7F4EC',
  secondaryText: '#C9C4B9',
  primary: '#F7F4EC',
  onPrimary: INK,
  fill: 'rgba(255, 255, 255, 0.09)',
  strongFill: 'rgba(255, 255, 255, 0.26)',
  divider: 'rgba(255, 255, 255, 0.09)',
  danger: '#FF8A8D',
  success: '#6FDCA8',
  shadow: 'rgba(0, 0, 0, 0.45)',
};

export const emotionColors = {
  joy: '#FFC933',
  calm: '#5CCFB5',
  energy: '#FF7A3D',
  sadness: '#5B8DEF',
  anger: '#E5484D',
  surprise: '#B57BF5',
  neutral: '#B8B2A7',
};

export type Emotion = keyof typeof emotionColors;

/** Backgrounds of avatars, icon discs and slides. Text on them is `onAccent`. */
export const pastels = {
  butter: BUTTER,
  sky: '#D7F0FF',
  mint: '#D5F3E8',
  peach: '#FFDCCB',
  lilac: '#E9DBFD',
  rose: '#FFD9E3',
};
