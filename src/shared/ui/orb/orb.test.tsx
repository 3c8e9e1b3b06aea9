import { renderWithProviders } from '@test/render';
import { act, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { Orb } from './orb';

const getOpacity = (emotion) =>
  getAnimatedStyle(screen.getByTestId(`orb-${emotion}`, { includeHiddenElements: true })).opacity;
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

function changeEmotion(from, to) {
  renderWithProviders(<Orb emotion={from} size={44} />);
  screen.rerender(<Orb emotion={to} size={44} />);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the first emotion shows without a fade', () => {
  renderWithProviders(<Orb emotion="joy" size={44} />);

  expect(getOpacity('joy')).toBe(1);
});

test('both emotions are partly visible halfway through a change', () => {
  changeEmotion('joy', 'sadness');

  advanceTime(200);

  for (const emotion of ['joy', 'sadness']) {
    expect(getOpacity(emotion)).toBeGreaterThan(0.5);
    expect(getOpacity(emotion)).toBeLessThan(1);
  }
});

test('only the new emotion is visible after the cross-fade', () => {
  changeEmotion('joy', 'sadness');

  advanceTime(450);

  expect([getOpacity('joy'), getOpacity('sadness')]).toEqual([0, 1]);
});
