import type { Message } from './message';

export const QUICK_REACTIONS = ['❤️', '😂', '😮', '😢', '👍', '🔥'];

export interface ReactionCount {
  emoji: string;
  count: number;
}

/** Counts the users of each emoji, most used first. */
export function countReactions(reactions: Message['reactions']): ReactionCount[] {
  const counts = new Map<string, number>();
  for (const emoji of Object.values(reactions)) counts.set(emoji, (counts.get(emoji) ?? 0) + 1);
  return Array.from(counts, ([emoji, count]) => ({ emoji, count })).sort(
    (a, b) => b.count - a.count,
  );
}
