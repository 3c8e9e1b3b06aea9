import { randomUUID } from 'node:crypto';

import type { components } from '@/generated/api';

import { callApi } from './api';
import { synthesizeSpeech } from './speech';
import type { TestUser } from './users';

type Conversation = components['schemas']['ConversationResponse'];
type Friendship = components['schemas']['FriendshipResponse'];
type Message = components['schemas']['MessageResponse'];

export function sendFriendRequest(sender: TestUser, recipient: TestUser): Promise<Friendship> {
  return callApi(sender, 'POST', '/friendships', { toId: recipient.id });
}

async function findDirectConversation(
  user: TestUser,
  friend: TestUser,
): Promise<Conversation | undefined> {
  const { items } = await callApi<{ items: Conversation[] }>(user, 'GET', '/conversations');
  return items.find(({ kind, memberIds }) => kind === 'direct' && memberIds.includes(friend.id));
}

/** Makes two users friends, unless they are already, and returns their direct conversation. */
export async function makeFriends(user: TestUser, friend: TestUser): Promise<Conversation> {
  const existingConversation = await findDirectConversation(user, friend);
  if (existingConversation) return existingConversation;

  const { id } = await sendFriendRequest(user, friend);
  await callApi(friend, 'POST', `/friendships/${id}/accept`);
  const conversation = await findDirectConversation(user, friend);
  if (!conversation) throw new Error(`Accepting friendship ${id} created no direct conversation.`);
  return conversation;
}

/** Creates a group. Only friends can be added, so `owner` first befriends each member. */
export async function createGroup(
  owner: TestUser,
  name: string,
  members: TestUser[],
): Promise<Conversation> {
  for (const member of members) await makeFriends(owner, member);
  const memberIds = members.map((member) => member.id);
  return callApi(owner, 'POST', '/conversations', { name, memberIds });
}

export function sendText(
  sender: TestUser,
  conversation: { id: string },
  text: string,
  fields: { parentId?: string; synthesized?: boolean } = {},
): Promise<Message> {
  const body = { conversationId: conversation.id, clientId: randomUUID(), text, ...fields };
  return callApi(sender, 'POST', '/messages', body);
}

/** Uploads `speech`, spoken in English. `filter` only tags the message: the audio is unfiltered. */
export function sendVoice(
  sender: TestUser,
  conversation: { id: string },
  speech: string,
  fields: { parentId?: string; filter?: string; language?: string } = {},
): Promise<Message> {
  const form = new FormData();
  const defaults = { clientId: randomUUID(), filter: 'none', language: 'en' };
  const textFields = { conversationId: conversation.id, ...defaults, ...fields };
  for (const [name, value] of Object.entries(textFields)) form.append(name, value);
  const audio = new Uint8Array(synthesizeSpeech(speech));
  form.append('audio', new File([audio], 'speech.wav', { type: 'audio/wav' }));
  return callApi(sender, 'POST', '/messages', form);
}
