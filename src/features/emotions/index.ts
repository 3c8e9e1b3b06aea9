export { useEmotionLabel } from './hooks/use-emotion-label';
export { EMOTIONS } from './lib/emotions';
export { EmotionDot } from './ui/emotion-dot';
export { EmotionTag } from './ui/emotion-tag';
