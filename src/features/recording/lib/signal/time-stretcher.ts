import { concatenateSamples, type SignalProcessor } from './signal-processor';

/** 15 ms at 16 kHz. */
const HOP_LENGTH = 240;
/** 7 ms to each side covers one period of any voice above 72 Hz. */
const SEARCH_RADIUS = 112;
const COARSE_SEARCH_STEP = 4;
const CORRELATION_STEP = 2;

const FADE_IN = new Float32Array(HOP_LENGTH).map(
  (_, index) => 0.5 - 0.5 * Math.cos((Math.PI * index) / HOP_LENGTH),
);

/** The start, from `first` to `last`, of the segment most similar to the one at `reference`. */
function findSimilarSegment(
  samples: Float32Array,
  reference: number,
  { first, last, step }: { first: number; last: number; step: number },
): number {
  let bestStart = first;
  let bestScore = -Infinity;
  for (let start = first; start <= last; start += step) {
    let correlation = 0;
    let energy = 1e-12;
    for (let index = 0; index < HOP_LENGTH; index += CORRELATION_STEP) {
      const sample = samples[start + index]!;
      correlation += sample * samples[reference + index]!;
      energy += sample * sample;
    }
    const score = correlation / Math.sqrt(energy);
    if (score > bestScore) {
      bestScore = score;
      bestStart = start;
    }
  }
  return bestStart;
}

/**
 * Multiplies the duration by `ratio` and keeps the pitch, by waveform-similarity overlap-add
 * (WSOLA). `flush` pads the output with silence beyond the stretched duration.
 */
export function createTimeStretcher(ratio: number): SignalProcessor {
  let samples: Float32Array = new Float32Array();
  let discardedCount = 0;
  let hopCount = 0;
  /** Where, in `samples`, the previous segment continues. */
  let continuation = 0;

  function getSearchRange(): { first: number; last: number } {
    const target = Math.round((hopCount * HOP_LENGTH) / ratio) - discardedCount;
    return { first: Math.max(0, target - SEARCH_RADIUS), last: target + SEARCH_RADIUS };
  }

  function findNextSegment(first: number, last: number): number {
    if (continuation >= first && continuation <= last) return continuation;
    const step = COARSE_SEARCH_STEP;
    const coarseStart = findSimilarSegment(samples, continuation, { first, last, step });
    return findSimilarSegment(samples, continuation, {
      first: Math.max(first, coarseStart - step + 1),
      last: Math.min(last, coarseStart + step - 1),
      step: 1,
    });
  }

  function process(input: Float32Array): Float32Array {
    samples = concatenateSamples([samples, input]);
    const hops: Float32Array[] = [];

    let { first, last } = getSearchRange();
    while (Math.max(last, continuation) + HOP_LENGTH <= samples.length) {
      const start = findNextSegment(first, last);
      const hop = new Float32Array(HOP_LENGTH);
      for (let index = 0; index < HOP_LENGTH; index++) {
        const outgoing = samples[continuation + index]!;
        hop[index] = outgoing + (samples[start + index]! - outgoing) * FADE_IN[index]!;
      }
      hops.push(hop);
      hopCount += 1;
      continuation = start + HOP_LENGTH;
      ({ first, last } = getSearchRange());
    }

    const unusedCount = Math.min(first, continuation);
    samples = samples.subarray(unusedCount);
    discardedCount += unusedCount;
    continuation -= unusedCount;
    return concatenateSamples(hops);
  }

  return { process, flush: () => process(new Float32Array(4 * HOP_LENGTH)) };
}
