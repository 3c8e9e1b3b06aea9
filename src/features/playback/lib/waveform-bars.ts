export const WAVEFORM_HEIGHT = 30;
export const BAR_WIDTH = 3;
export const BAR_PITCH = 5.5;

export function getBarCount(width: number): number {
  return Math.max(0, Math.floor((width - BAR_WIDTH) / BAR_PITCH) + 1);
}

/** Reduces a waveform of levels from 0 to 100 to `barCount` levels from 0 to 1. */
export function fitWaveform(waveform: readonly number[], barCount: number): number[] {
  const bucketLength = waveform.length / barCount;
  return Array.from({ length: barCount }, (_, index) => {
    const start = Math.floor(index * bucketLength);
    const end = Math.max(start + 1, Math.floor((index + 1) * bucketLength));
    const total = waveform.slice(start, end).reduce((sum, level) => sum + level, 0);
    return total / (end - start) / 100;
  });
}

/** One vertical line per level, to be stroked with round caps. Silence is a dot. */
export function buildBarsPath(levels: readonly number[]): string {
  return levels
    .map((level, index) => {
      const length = 1 + level * (WAVEFORM_HEIGHT - BAR_WIDTH - 1);
      const top = (WAVEFORM_HEIGHT - length) / 2;
      return `M${index * BAR_PITCH + BAR_WIDTH / 2} ${top.toFixed(1)}v${length.toFixed(1)}`;
    })
    .join('');
}
