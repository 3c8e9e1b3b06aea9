import type { ServerEvents } from '@/shared/realtime';
import type { PushNotification } from '@/shared/services/push';

/** What a notification is about. A push and a socket event about the same thing have one topic. */
export type Topic = PushNotification['data'];

export function getTopicId(topic: Topic): string {
  switch (topic.kind) {
    case 'message':
      return `${topic.kind}:${topic.messageId}`;
    case 'call':
    case 'missed_call':
      return `${topic.kind}:${topic.callId}`;
    case 'friend_request':
    case 'friend_accepted':
      return `${topic.kind}:${topic.friendshipId}`;
    case 'edition':
      return `${topic.kind}:${topic.editionId}`;
  }
}

export function getMessageTopic(message: ServerEvents['message:new']): Topic | null {
  if (message.kind === 'system') return null;
  const { id: messageId, conversationId, sequence, senderId } = message;
  return { kind: 'message', conversationId, messageId, sequence, senderId };
}

export function getMissedCallTopic(
  call: ServerEvents['call:state'],
  accountId: string,
): Topic | null {
  if (call.state !== 'missed' || call.respondedIds.includes(accountId)) return null;
  const { id: callId, conversationId, startedBy: senderId, video } = call;
  return { kind: 'missed_call', conversationId, callId, senderId, video };
}

export function getFriendTopic({ person, actorId }: ServerEvents['friend:request']): Topic | null {
  const { relation, friendshipId, conversationId } = person;
  if (!friendshipId || (relation !== 'incoming' && relation !== 'friends')) return null;
  const kind = relation === 'incoming' ? 'friend_request' : 'friend_accepted';
  return { kind, conversationId, friendshipId, senderId: actorId };
}
