import { type RefObject, useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FlatList } from 'react-native';

import { useIsMotionReduced } from '@/shared/lib/reduced-motion';

import { getItemSequence, type ListItem } from './list-items';

const ATTEMPT_INTERVAL_MS = 60;
const SCROLL_ANIMATION_MS = 350;
const MAX_ATTEMPT_COUNT = 40;
/** A cached timeline lacks the target's row until it has caught up with the server. */
const MISSING_ROW_ATTEMPT_COUNT = 15;

/** Each new object is one request to scroll. */
export type ScrollTarget =
  { type: 'latest' } | { type: 'unread' } | { type: 'message'; sequence: number };

/** Where the row comes to rest, from 0 at the bottom of the list to 1 at its top. */
const VIEW_POSITIONS = { latest: 1, unread: 0.85, message: 0.5 };

export function findTargetIndex(
  items: readonly ListItem[],
  target: ScrollTarget,
): number | undefined {
  if (target.type === 'latest') return 0;
  const index = items.findIndex((item) =>
    target.type === 'message'
      ? getItemSequence(item) === target.sequence
      : item.type === target.type,
  );
  return index < 0 ? undefined : index;
}

type ScrollTargetOptions = {
  listRef: RefObject<FlatList<ListItem> | null>;
  items: readonly ListItem[];
  visibleItems: readonly ListItem[];
  target: ScrollTarget;
};

/**
 * Scrolls to `target`. Rows vary in height, and the list can only scroll to a measured one, so
 * this repeats until the row is visible.
 */
export function useScrollTarget({ listRef, items, visibleItems, target }: ScrollTargetOptions) {
  // An inverted list mounts at its latest row.
  const [reachedTarget, setReachedTarget] = useState<ScrollTarget | null>(
    target.type === 'latest' ? target : null,
  );
  const hasScrolled = useRef(false);
  const isMotionReduced = useIsMotionReduced();
  const isReached = reachedTarget === target;
  const isRevealed = reachedTarget !== null;

  const attemptScroll = useEffectEvent((attemptCount: number) => {
    const targetIndex = findTargetIndex(items, target);
    if (targetIndex === undefined && attemptCount < MISSING_ROW_ATTEMPT_COUNT) return;
    const index = targetIndex ?? 0;
    const isVisible = visibleItems.some(({ key }) => key === items[index]?.key);
    if ((hasScrolled.current && isVisible) || attemptCount >= MAX_ATTEMPT_COUNT) {
      setReachedTarget(target);
      return;
    }
    hasScrolled.current = true;
    listRef.current?.scrollToIndex({
      index,
      viewPosition: VIEW_POSITIONS[target.type],
      animated: isRevealed && attemptCount === 0 && !isMotionReduced,
    });
  });

  useEffect(() => {
    if (isReached) return;
    hasScrolled.current = false;
    let timeout: ReturnType<typeof setTimeout>;
    function runAttempt(attemptCount: number) {
      attemptScroll(attemptCount);
      const delayMs = isRevealed && attemptCount === 0 ? SCROLL_ANIMATION_MS : ATTEMPT_INTERVAL_MS;
      timeout = setTimeout(() => runAttempt(attemptCount + 1), delayMs);
    }
    runAttempt(0);
    return () => clearTimeout(timeout);
  }, [target, isReached, isRevealed]);

  /** Scrolls to the row's estimated offset, which makes the list render and measure more rows. */
  const handleScrollFailure = useCallback(
    ({ index, averageItemLength }: { index: number; averageItemLength: number }) => {
      hasScrolled.current = false;
      listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
    },
    [listRef],
  );

  return {
    isReached,
    /** False until a list that mounted with a target has scrolled to it. */
    isRevealed,
    handleScrollFailure,
  };
}
