export { useEmotionLabel } from './hooks/use-emotion-label';
export { getConversationEmotion } from './lib/conversation-emotion';
export { EMOTIONS } from './lib/emotions';
export { EmotionDot } from './ui/emotion-dot';
export { EmotionTag } from './ui/emotion-tag';
