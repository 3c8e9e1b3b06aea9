export { MessagesProvider, useMessageSync } from './hooks/messages-provider';
export { useActivity, useReportActivity } from './hooks/use-activity';
export { useMessage } from './hooks/use-message';
export {
  useCorrectTranscript,
  useDeleteMessage,
  useReactToMessage,
  useRetranscribe,
  useSetEmotion,
} from './hooks/use-message-mutations';
export { useTimeline } from './hooks/use-timeline';
export { useViewer } from './hooks/use-viewer';
export type { ActivityKind, MemberActivity } from './lib/activity-tracker';
export { type DisplayText, getDisplayText, type Viewer } from './lib/display-text';
export type { Message } from './lib/message';
export type { MessageSync } from './lib/message-sync';
export { getRecentEmotion } from './lib/recent-emotion';
