import { act, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ReducedMotionProvider, useIsMotionReduced } from './reduced-motion';

test('turning Reduce Motion on takes effect without a restart', () => {
  // Reanimated warns in development whenever its launch setting is overridden.
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const addListener = jest.spyOn(AccessibilityInfo, 'addEventListener');
  const { result } = renderHook(useIsMotionReduced, { wrapper: ReducedMotionProvider });
  const [, handleChange] = addListener.mock.calls.find(([name]) => name === 'reduceMotionChanged');
  expect(result.current).toBe(false);

  act(() => handleChange(true));

  expect(result.current).toBe(true);
});
