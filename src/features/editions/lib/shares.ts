import { EMOTIONS } from '@/features/emotions';
import type { Emotion } from '@/shared/theme';

export interface EmotionShare {
  emotion: Emotion;
  /** The exact fraction, from 0 to 1. */
  share: number;
  /** The sum of the preceding shares, at which this one starts in a stacked chart. */
  offset: number;
  /** The displayed whole number. */
  percent: number;
}

const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

/** Rounds positive `weights` to percentages that add up to 100, by largest remainder. */
export function roundPercentages(weights: number[]): number[] {
  const totalWeight = sumValues(weights);
  const quotas = weights.map((weight) => (weight / totalWeight) * 100);
  const missingPoints = 100 - sumValues(quotas.map(Math.floor));
  const roundedUpIndexes = quotas
    .map((quota, index) => ({ index, remainder: quota % 1 }))
    .sort((a, b) => b.remainder - a.remainder || a.index - b.index)
    .slice(0, missingPoints)
    .map(({ index }) => index);
  return quotas.map((quota, index) => Math.floor(quota) + Number(roundedUpIndexes.includes(index)));
}

/** Returns the emotions that occurred, largest share first. Neutral is last among equal shares. */
export function getEmotionShares(shares: Partial<Record<Emotion, number>>): EmotionShare[] {
  const entries = EMOTIONS.map((emotion) => ({ emotion, share: shares[emotion] ?? 0 }))
    .filter(({ share }) => share > 0)
    .sort((a, b) => b.share - a.share);
  const weights = entries.map(({ share }) => share);
  const percentages = roundPercentages(weights);
  return entries.map((entry, index) => ({
    ...entry,
    offset: sumValues(weights.slice(0, index)),
    percent: percentages[index] ?? 0,
  }));
}
