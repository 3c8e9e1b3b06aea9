import { type Message, type MessagePage, pickLatestRevision } from './message';

export const PAGE_SIZE = 50;

/** A range of one conversation's messages. The functions here never mutate it. */
export interface Timeline {
  /** Ascending by sequence. An unchanged message keeps its object identity. */
  messages: Message[];
  /** The quoted messages outside the range, by id. */
  parents: Record<string, Message>;
  hasOlder: boolean;
  hasNewer: boolean;
  /** Every change up to this revision is applied. Later ones may be applied too. */
  revision: number;
}

/** Returns the index of the first message whose sequence is at least `sequence`. */
function findLowerBound(messages: readonly Message[], sequence: number): number {
  let low = 0;
  let high = messages.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (messages[middle]!.sequence < sequence) low = middle + 1;
    else high = middle;
  }
  return low;
}

function upsertMessages(messages: Message[], incoming: readonly Message[]): Message[] {
  let result = messages;
  for (const message of incoming) {
    const index = findLowerBound(result, message.sequence);
    const current = result[index]?.sequence === message.sequence ? result[index] : undefined;
    if (pickLatestRevision(current, message) === current) continue;
    if (result === messages) result = [...messages];
    result.splice(index, current ? 1 : 0, message);
  }
  return result;
}

function upsertParents(parents: Timeline['parents'], incoming: readonly Message[]) {
  if (incoming.length === 0) return parents;
  const result = { ...parents };
  for (const parent of incoming) result[parent.id] = pickLatestRevision(result[parent.id], parent);
  return result;
}

/** Whether `sequence` lies in the range, whose ends are open where no more messages exist. */
export function coversSequence({ messages, hasOlder, hasNewer }: Timeline, sequence: number) {
  return (
    (!hasOlder || sequence >= (messages[0]?.sequence ?? Infinity)) &&
    (!hasNewer || sequence <= (messages.at(-1)?.sequence ?? -Infinity))
  );
}

/** Adds side-loaded parents. One that the range holds is dropped, since its copy may be older. */
function withParents(timeline: Timeline, incoming: readonly Message[]): Timeline {
  const messageIds = new Set(timeline.messages.map(({ id }) => id));
  const parents = [...Object.values(timeline.parents), ...incoming];
  return {
    ...timeline,
    parents: upsertParents(
      {},
      parents.filter(({ id }) => !messageIds.has(id)),
    ),
  };
}

function applyChanges(timeline: Timeline, changes: readonly Message[]): Timeline {
  const changesInRange = changes.filter(({ sequence }) => coversSequence(timeline, sequence));
  const changedParents = changes.filter(({ id }) => id in timeline.parents);
  return {
    ...timeline,
    messages: upsertMessages(timeline.messages, changesInRange),
    parents: upsertParents(timeline.parents, changedParents),
  };
}

/** Sets the revision, then advances it over the following changes that events have applied. */
function withRevision(timeline: Timeline, baseRevision: number): Timeline {
  const appliedRevisions = new Set(timeline.messages.map((message) => message.revision));
  let revision = baseRevision;
  while (appliedRevisions.has(revision + 1)) revision += 1;
  return { ...timeline, revision };
}

/** Applies one event, which may be late, repeated or early. */
export function applyMessage(timeline: Timeline, message: Message): Timeline {
  const isNext = message.revision === timeline.revision + 1;
  return {
    ...applyChanges(timeline, [message]),
    revision: isNext ? message.revision : timeline.revision,
  };
}

/** Applies the response to a request for the changes after `afterRevision`. */
export function applyCatchUp(timeline: Timeline, page: MessagePage, afterRevision: number) {
  const changed = applyChanges(timeline, page.items);
  // A page merged during the request may need changes from before `afterRevision`.
  if (timeline.revision < afterRevision) return changed;

  const coveredRevision = page.nextCursor === null ? page.revision : Number(page.nextCursor);
  return withRevision(
    withParents(changed, page.parents),
    Math.min(Math.max(timeline.revision, coveredRevision), page.revision),
  );
}

function createTimeline({ items, parents, hasOlder, hasNewer, revision }: MessagePage): Timeline {
  return { messages: items, parents: upsertParents({}, parents), hasOlder, hasNewer, revision };
}

/**
 * Extends the range by an adjacent or overlapping page. Events for the page's messages were
 * ignored while it loaded, so the revision falls back to the page's and catch-up repeats them.
 */
export function extendTimeline(
  timeline: Timeline,
  page: MessagePage,
  bounds: Partial<Pick<Timeline, 'hasOlder' | 'hasNewer'>>,
): Timeline {
  const extended = {
    ...timeline,
    ...bounds,
    messages: upsertMessages(timeline.messages, page.items),
  };
  return withRevision(
    withParents(extended, page.parents),
    Math.min(timeline.revision, page.revision),
  );
}

/** Merges the first page of a timeline with its cached version, if there is one. */
export function mergeFirstPage(cached: Timeline | undefined, page: MessagePage): Timeline {
  if (!cached) return createTimeline(page);
  const pageStart = page.items[0]?.sequence ?? 0;
  const hasOlderMessages = (cached.messages[0]?.sequence ?? Infinity) < pageStart;
  const overlapsPage = (cached.messages.at(-1)?.sequence ?? -1) >= pageStart;
  if (page.hasOlder && hasOlderMessages && overlapsPage) return extendTimeline(cached, page, {});

  // The cached messages take precedence at equal revisions, which keeps their identity.
  const fresh = createTimeline(page);
  const kept = cached.messages.filter(({ sequence }) => sequence >= pageStart);
  const keptInRange = kept.filter(({ sequence }) => coversSequence(fresh, sequence));
  return withRevision(
    { ...fresh, messages: upsertMessages(keptInRange, page.items) },
    page.revision,
  );
}

/** Keeps the newest page of messages and the messages that they quote. */
export function trimTimeline(timeline: Timeline): Timeline {
  if (timeline.messages.length <= PAGE_SIZE) return timeline;
  const messages = timeline.messages.slice(-PAGE_SIZE);
  const parentIds = new Set(messages.map(({ parentId }) => parentId));
  const parents = [...Object.values(timeline.parents), ...timeline.messages.slice(0, -PAGE_SIZE)];
  const quotedParents = parents.filter(({ id }) => parentIds.has(id));
  return { ...timeline, messages, parents: upsertParents({}, quotedParents), hasOlder: true };
}

export function findMessage(timeline: Timeline, messageId: string): Message | undefined {
  return timeline.messages.findLast(({ id }) => id === messageId) ?? timeline.parents[messageId];
}
