import fc from 'fast-check';

import { EMOTIONS } from '@/features/emotions';

import { getEmotionShares, roundPercentages } from './shares';

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

/** Shares as the server computes them: each emotion's message count over the total. */
const arbitraryShares = fc
  .dictionary(fc.constantFrom(...EMOTIONS), fc.integer({ min: 1, max: 5000 }), { minKeys: 1 })
  .map((counts) => {
    const total = sumValues(Object.values(counts));
    return Object.fromEntries(Object.entries(counts).map(([key, count]) => [key, count / total]));
  });

function assertForAllShares(check) {
  const property = fc.property(arbitraryShares, (shares) => check(getEmotionShares(shares)));
  fc.assert(property, { numRuns: 2000 });
}

test('displayed percentages always add up to 100', () => {
  assertForAllShares((shares) => sumValues(shares.map(({ percent }) => percent)) === 100);
});

test('a displayed percentage is within one point of its exact share', () => {
  assertForAllShares((shares) =>
    shares.every(({ share, percent }) => Math.abs(percent - share * 100) < 1),
  );
});

test('a smaller share never displays a larger percentage', () => {
  assertForAllShares((shares) =>
    shares.slice(1).every(({ percent }, index) => percent <= shares[index].percent),
  );
});

test('the largest remainder gets the missing point', () => {
  expect(roundPercentages([503, 303, 194])).toEqual([50, 30, 20]);
});

test('the first of equal remainders gets the missing point', () => {
  expect(roundPercentages([1, 1, 1])).toEqual([34, 33, 33]);
});

test('each share starts where the previous one ends', () => {
  const shares = getEmotionShares({ calm: 0.25, joy: 0.5, neutral: 0.25 });

  expect(shares.map(({ emotion, offset }) => [emotion, offset])).toEqual([
    ['joy', 0],
    ['calm', 0.5],
    ['neutral', 0.75],
  ]);
});
