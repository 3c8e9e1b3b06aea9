import type { Schemas } from '@/shared/api';

export type Message = Schemas['MessageResponse'];
export type MessagePage = Schemas['MessagePage'];

/** Returns `current` unless `incoming` has a higher revision, which keeps its object identity. */
export function pickLatestRevision(current: Message | null | undefined, incoming: Message) {
  return current && current.revision >= incoming.revision ? current : incoming;
}
