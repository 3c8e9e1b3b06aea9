import type { Message } from './message';

export const QUICK_REACTIONS = ['❤️', '😂', '😮', '😢', '👍', '🔥'];

export interface ReactionCount {
  emoji: string;
  count: number;
}

/** Returns `reactions` with the user's replaced by `emoji`, or removed if it is null. */
export function setReaction(
  reactions: Message['reactions'],
  userId: string,
  emoji: string | null,
): Message['reactions'] {
  const result = { ...reactions };
  if (emoji === null) delete result[userId];
  else result[userId] = emoji;
  return result;
}

/** Counts the users of each emoji, most used first. */
export function countReactions(reactions: Message['reactions']): ReactionCount[] {
  const counts = new Map<string, number>();
  for (const emoji of Object.values(reactions)) counts.set(emoji, (counts.get(emoji) ?? 0) + 1);
  return Array.from(counts, ([emoji, count]) => ({ emoji, count })).sort(
    (a, b) => b.count - a.count,
  );
}
