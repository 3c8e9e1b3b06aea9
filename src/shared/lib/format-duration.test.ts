import { formatDuration } from './format-duration';

test.each([
  [-5, '0:00'],
  [12_900, '0:12'],
  [180_000, '3:00'],
  [3_725_000, '1:02:05'],
])('%d ms is %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
