export { MessagesProvider, useMessageSync } from './hooks/messages-provider';
export { useActivity, useReportActivity } from './hooks/use-activity';
export { useMessage } from './hooks/use-message';
export {
  useCorrectTranscript,
  useDeleteMessage,
  useRetranscribe,
  useSetEmotion,
} from './hooks/use-message-mutations';
export { useReactions } from './hooks/use-reactions';
export { useTimeline } from './hooks/use-timeline';
export { useViewer } from './hooks/use-viewer';
export type { ActivityKind, MemberActivity } from './lib/activity-tracker';
export { type DisplayText, getDisplayText, type Viewer } from './lib/display-text';
export type { Message } from './lib/message';
export type { MessageSync } from './lib/message-sync';
export { getRecentEmotion } from './lib/recent-emotion';
export { type MessageReader, useMessageReader } from './hooks/use-message-reader';
export { useNextTrack } from './hooks/use-next-track';
export { getMessageTrack } from './lib/message-track';
export { QUICK_REACTIONS } from './lib/reactions';
export { PAGE_SIZE } from './lib/timeline';
export type { BubbleShape } from './ui/bubble-frame';
export { CorrectionSheet } from './ui/correction-sheet';
export { DeliveryMark, UploadMark } from './ui/delivery-mark';
export { EmotionSheet } from './ui/emotion-sheet';
export { HiddenBubble } from './ui/hidden-bubble';
export { MessageBubble } from './ui/message-bubble';
export { type MessageAction, MessageMenu, type MessageMenuContent } from './ui/message-menu';
export { ReactionCounts } from './ui/reaction-counts';
export { RetranscriptionSheet } from './ui/retranscription-sheet';
export { SwipeToReply } from './ui/swipe-to-reply';
