/** A slide's reveal is a value that runs linearly from 0 to 1 when the slide appears. */
export const REVEAL_DURATION_MS = 1700;

const STAGE_LENGTH = 0.55;
const STAGE_INTERVAL = 0.06;

/** Returns the eased progress, from 0 to 1, of the element that enters at position `order`. */
export function getStageProgress(reveal: number, order: number): number {
  'worklet';
  const start = Math.min(order * STAGE_INTERVAL, 1 - STAGE_LENGTH);
  const linear = Math.min(1, Math.max(0, (reveal - start) / STAGE_LENGTH));
  return 1 - (1 - linear) ** 3;
}
