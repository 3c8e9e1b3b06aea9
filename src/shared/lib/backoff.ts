const BASE_DELAY_MS = 500;
const MAX_DELAY_MS = 15_000;

/**
 * Returns the delay after `failureCount` consecutive failures (1 or more). It doubles up to a
 * limit, with jitter so that clients do not retry simultaneously after a server restart.
 */
export function getBackoffDelay(failureCount: number): number {
  const upperBound = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** (failureCount - 1));
  return upperBound * (0.5 + Math.random() / 2);
}
