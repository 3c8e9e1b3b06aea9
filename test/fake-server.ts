import { ApiError, type HttpRequest, type Schemas } from '@/shared/api';

import { buildConversation, buildMessage, OWN_ID, PEER_ID } from './builders';
import type { Routes } from './test-account';

type Message = Schemas['MessageResponse'];
type Conversation = Schemas['ConversationResponse'];
type SendRequest = { conversationId: string; clientId: string; parentId?: string; text?: string };

export type FakeEvent = { name: string; payload: unknown };

interface ConversationState {
  messages: Message[];
  revision: number;
  isMember: boolean;
  firstSequence: number;
  lastReadSequence: number;
  pinned: boolean;
}

const copy = <T>(value: T): T => JSON.parse(JSON.stringify(value)) as T;

/** An in-memory model of the messaging API, as the account `OWN_ID` sees it. */
export class FakeServer {
  onEvent: (event: FakeEvent) => void = () => undefined;
  private readonly states = new Map<string, ConversationState>();
  private messageCount = 0;

  readonly routes: Routes = {
    'GET /conversations': () => ({ items: this.listConversations(), nextCursor: null, users: [] }),
    'GET /conversations/{id}': ({ path }) => ({
      ...this.getConversation(`${path!.id}`),
      users: [],
    }),
    'GET /conversations/{id}/messages': ({ path, query }) => this.getPage(`${path!.id}`, query),
    'POST /messages': ({ body }: HttpRequest) => {
      const form = body as { get(name: string): string };
      const request = {
        conversationId: form.get('conversationId'),
        clientId: form.get('clientId'),
      };
      return this.acceptMessage(request);
    },
  };

  readonly socketHandlers = {
    'message:send': (request: SendRequest) => this.acceptMessage(request),
    'conversation:read': ({ conversationId, sequence }: Schemas['ReadRequest']) =>
      this.markRead(conversationId, sequence),
  };

  constructor(conversationIds: string[]) {
    for (const id of conversationIds) {
      const counters = { revision: 0, firstSequence: 1, lastReadSequence: 0 };
      this.states.set(id, { ...counters, messages: [], isMember: true, pinned: false });
    }
  }

  /** Returns all messages, including those that the account may not read. */
  getMessages(conversationId: string): Message[] {
    return copy(this.states.get(conversationId)!.messages);
  }

  postMessage(conversationId: string, fields: Partial<Message> = {}): Message {
    const state = this.states.get(conversationId)!;
    const sequence = state.messages.length + 1;
    const { createdAt } = buildMessage({ sequence: (this.messageCount += 1) });
    const message = buildMessage({
      id: `${conversationId}/${sequence}`,
      conversationId,
      sequence,
      senderId: PEER_ID,
      emotion: 'neutral',
      createdAt,
      ...fields,
    });
    return this.publishMessage(state, 'message:new', message);
  }

  /** Does nothing to a deleted message. */
  changeMessage(conversationId: string, sequence: number, fields: Partial<Message>): Message {
    const state = this.states.get(conversationId)!;
    const message = state.messages[sequence - 1]!;
    if (message.deletedAt) return copy(message);
    const name = fields.deletedAt ? 'message:deleted' : 'message:update';
    return this.publishMessage(state, name, { ...message, ...fields });
  }

  deleteMessage(conversationId: string, sequence: number): Message {
    const erased = { text: null, transcript: null, emotion: null, translations: {} };
    const deletedAt = '2027-01-05T09:00:00Z';
    return this.changeMessage(conversationId, sequence, { ...erased, deletedAt });
  }

  setMembership(conversationId: string, isMember: boolean): void {
    const state = this.states.get(conversationId)!;
    if (state.isMember === isMember) return;
    const lastSequence = state.messages.length;
    const positions = { firstSequence: lastSequence + 1, lastReadSequence: lastSequence };
    Object.assign(state, { ...positions, isMember, pinned: false });
    this.postMessage(conversationId, { kind: 'system', text: null, emotion: null });
    this.onEvent({ name: 'membership:changed', payload: { conversationId, isMember } });
  }

  markRead(conversationId: string, sequence: number): Conversation {
    const state = this.getMemberState(conversationId);
    const position = Math.min(sequence, state.messages.length);
    state.lastReadSequence = Math.max(state.lastReadSequence, position);
    return this.publishConversation(conversationId);
  }

  setPinned(conversationId: string, pinned: boolean): Conversation {
    this.getMemberState(conversationId).pinned = pinned;
    return this.publishConversation(conversationId);
  }

  isMember(conversationId: string): boolean {
    return this.states.get(conversationId)!.isMember;
  }

  listConversations(): Conversation[] {
    return [...this.states.keys()]
      .filter((id) => this.isMember(id))
      .map((id) => this.getConversation(id))
      .sort(
        (a, b) =>
          Number(b.pinned) - Number(a.pinned) ||
          b.lastMessageAt.localeCompare(a.lastMessageAt) ||
          b.id.localeCompare(a.id),
      );
  }

  private getConversation(id: string): Conversation {
    const { messages, revision, firstSequence, lastReadSequence, pinned } = this.getMemberState(id);
    const readable = messages.slice(firstSequence - 1);
    const unread = readable
      .filter(({ sequence, senderId }) => sequence > lastReadSequence && senderId !== OWN_ID)
      .filter(({ kind, deletedAt }) => kind !== 'system' && !deletedAt);
    const emotions = readable.flatMap(({ emotion }) => emotion ?? []).slice(-5);
    const lastMessage = copy(readable.at(-1) ?? null);
    return buildConversation({
      ...{ id, revision, firstSequence, lastReadSequence, pinned, lastMessage },
      ...(lastMessage && { lastMessageAt: lastMessage.createdAt }),
      lastSequence: messages.length,
      unreadCount: unread.length,
      emotion: emotions.findLast((emotion) => emotion !== 'neutral') ?? 'neutral',
    });
  }

  private getPage(id: string, query: HttpRequest['query']): Schemas['MessagePage'] {
    const { before, after, around, afterRevision, limit = 50 } = query as Record<string, number>;
    const { messages, revision, firstSequence } = this.getMemberState(id);
    const readable = messages.slice(firstSequence - 1);

    let stop = before ?? messages.length + 1;
    if (after !== undefined) stop = Math.max(after + 1, firstSequence) + limit;
    if (around !== undefined) stop = Math.max(around - limit / 2, firstSequence) + limit;
    stop = Math.min(stop, messages.length + 1);
    const start = Math.max(after === undefined ? stop - limit : after + 1, firstSequence);
    let items = readable.filter(({ sequence }) => sequence >= start && sequence < stop);
    let nextCursor = null;

    if (afterRevision !== undefined) {
      const changes = readable.filter((message) => message.revision > afterRevision);
      items = changes.sort((a, b) => a.revision - b.revision).slice(0, limit);
      nextCursor = changes.length > limit ? `${items.at(-1)!.revision}` : null;
    }
    const parentIds = new Set(items.map(({ parentId }) => parentId));
    const parents = readable.filter((item) => parentIds.has(item.id) && !items.includes(item));
    const bounds = { hasOlder: start > firstSequence, hasNewer: stop <= messages.length };
    return copy({ ...bounds, items, nextCursor, revision, parents, users: [] });
  }

  private acceptMessage({ conversationId, clientId, text, parentId }: SendRequest): Message {
    const { messages } = this.getMemberState(conversationId);
    const duplicate = messages.find((message) => message.clientId === clientId);
    if (duplicate) return copy(duplicate);
    const content = text === undefined ? ({ kind: 'voice', text: null } as const) : { text };
    const fields = { ...content, senderId: OWN_ID, clientId, parentId: parentId ?? null };
    return this.postMessage(conversationId, fields);
  }

  private getMemberState(conversationId: string): ConversationState {
    const state = this.states.get(conversationId);
    if (!state?.isMember) throw new ApiError('not_found', `Not in ${conversationId}`, 404);
    return state;
  }

  private publishMessage(state: ConversationState, name: string, content: Message): Message {
    const message = { ...content, revision: (state.revision += 1) };
    state.messages[message.sequence - 1] = message;
    if (state.isMember && message.sequence >= state.firstSequence) {
      this.onEvent({ name, payload: copy(message) });
    }
    return copy(message);
  }

  private publishConversation(conversationId: string): Conversation {
    this.onEvent({ name: 'conversation:update', payload: this.getConversation(conversationId) });
    return this.getConversation(conversationId);
  }
}
