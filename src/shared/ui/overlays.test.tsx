import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createWrapper, renderWithProviders } from '@test/render';

import { OptionSheet, Sheet, useConfirm, useToast } from '.';

afterEach(() => jest.useRealTimers());

test("Android's back button closes a sheet instead of the screen", () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  const { rerender } = renderWithProviders(<Sheet visible={false} onClose={onClose} />);
  rerender(<Sheet visible title="Language" onClose={onClose} />);

  const [, handleBackPress] = addListener.mock.lastCall;

  expect(handleBackPress()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('an option sheet closes before it runs the option', async () => {
  const calls = [];
  const options = [{ label: 'Pin', onPress: () => calls.push('pin') }];
  renderWithProviders(
    <OptionSheet visible options={options} onClose={() => calls.push('close')} />,
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Pin' }));

  expect(calls).toEqual(['close', 'pin']);
});

test.each([
  ['Leave', true],
  ['Cancel', false],
])('pressing %s resolves a confirmation to %s', async (name, expected) => {
  const { result } = renderHook(useConfirm, { wrapper: createWrapper() });
  let confirmation;
  act(() => {
    confirmation = result.current({ title: 'Leave the group?', confirmLabel: 'Leave' });
  });

  fireEvent.press(screen.getByRole('button', { name }));

  await expect(confirmation).resolves.toBe(expected);
});

test('a toast disappears after 4 s', () => {
  jest.useFakeTimers();
  const { result } = renderHook(useToast, { wrapper: createWrapper() });

  act(() => result.current('Copied'));
  expect(screen.getByText('Copied')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(4000));
  expect(screen.queryByText('Copied')).toBeNull();
});
