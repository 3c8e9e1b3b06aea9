import type { Schemas } from '@/shared/api';

type Message = Schemas['MessageResponse'];
type Conversation = Schemas['ConversationResponse'];

export const OWN_ID = 'mira';
export const PEER_ID = 'lucia';
export const CONVERSATION_ID = 'conversation-1';

const START_TIME = Date.parse('2027-01-04T09:00:00Z');

export function buildUser(fields: Partial<Schemas['UserResponse']> = {}): Schemas['UserResponse'] {
  return {
    id: PEER_ID,
    handle: 'lucia_o',
    displayName: 'Lucía Ortega',
    avatarUrl: null,
    language: 'es',
    ...fields,
  };
}

export function buildProfile(
  fields: Partial<Schemas['ProfileResponse']> = {},
): Schemas['ProfileResponse'] {
  return {
    ...buildUser({ id: OWN_ID, handle: 'mira_k', displayName: 'Mira Kapoor', language: 'en' }),
    autoTranslate: true,
    defaultFilter: 'none',
    timeZone: 'UTC',
    readReceipts: true,
    notifyMessages: true,
    notifyCalls: true,
    notifyFriendRequests: true,
    notifyEditions: true,
    createdAt: new Date(START_TIME).toISOString(),
    ...fields,
  };
}

/** The id, revision, text and time default to values derived from `sequence`. */
export function buildMessage(fields: Partial<Message> = {}): Message {
  const { sequence = 1 } = fields;
  return {
    id: `message-${sequence}`,
    conversationId: CONVERSATION_ID,
    senderId: PEER_ID,
    clientId: null,
    sequence,
    revision: sequence,
    kind: 'text',
    text: `Message ${sequence}`,
    systemEvent: null,
    audioUrl: null,
    durationMs: null,
    waveform: null,
    filter: null,
    synthesized: false,
    transcript: null,
    transcriptStatus: null,
    transcriptCorrected: false,
    sourceLanguage: 'en',
    translations: {},
    emotion: null,
    emotionScore: null,
    reactions: {},
    parentId: null,
    parentSequence: null,
    createdAt: new Date(START_TIME + sequence * 1000).toISOString(),
    deletedAt: null,
    ...fields,
  };
}

export function buildConversation(fields: Partial<Conversation> = {}): Conversation {
  return {
    id: CONVERSATION_ID,
    kind: 'direct',
    name: null,
    ownerId: null,
    memberIds: [OWN_ID, PEER_ID],
    pinned: false,
    muted: false,
    hidden: false,
    unreadCount: 0,
    emotion: 'neutral',
    lastMessage: null,
    firstSequence: 1,
    lastSequence: 0,
    lastReadSequence: 0,
    othersReadSequence: 0,
    revision: 0,
    createdAt: new Date(START_TIME).toISOString(),
    lastMessageAt: new Date(START_TIME).toISOString(),
    ...fields,
  };
}
