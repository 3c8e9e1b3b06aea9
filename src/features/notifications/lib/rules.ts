import type { Conversation } from '@/features/conversations';
import type { Schemas } from '@/shared/api';

import type { Topic } from './topic';

export interface Preferences {
  profile: Schemas['ProfileResponse'] | undefined;
  blockedIds: ReadonlySet<string>;
}

const TOGGLES_BY_KIND = {
  message: 'notifyMessages',
  call: 'notifyCalls',
  missed_call: 'notifyCalls',
  friend_request: 'notifyFriendRequests',
  friend_accepted: 'notifyFriendRequests',
  edition: 'notifyEditions',
} as const;

export function isAllowedByPreferences(topic: Topic, { profile, blockedIds }: Preferences) {
  if (!profile?.[TOGGLES_BY_KIND[topic.kind]]) return false;
  if (topic.kind === 'edition') return true;
  return topic.senderId !== profile.id && !blockedIds.has(topic.senderId);
}

/** `conversation` is null if the account is not a member. */
export function isAllowedByConversation(topic: Topic, conversation: Conversation | null) {
  if (!conversation || conversation.muted) return false;
  return topic.kind !== 'message' || topic.sequence > conversation.lastReadSequence;
}
