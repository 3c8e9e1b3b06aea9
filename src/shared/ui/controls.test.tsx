import { fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/shared/api';
import { renderWithProviders } from '@test/render';

import { Badge, Button, ErrorState, SearchField, TextField, ToggleRow } from '.';

test('a loading button ignores presses', () => {
  const onPress = jest.fn();
  renderWithProviders(<Button label="Save" loading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('pressing a toggle row reports the opposite value', () => {
  const onValueChange = jest.fn();
  renderWithProviders(<ToggleRow title="Mute" value onValueChange={onValueChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Mute', checked: true }));

  expect(onValueChange).toHaveBeenCalledWith(false);
});

test("a field's error replaces its hint", () => {
  renderWithProviders(<TextField label="Handle" hint="3 to 20 letters" error="Too short" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Too short');
  expect(screen.queryByText('3 to 20 letters')).toBeNull();
});

test('Clear empties a search field', () => {
  const onChangeText = jest.fn();
  renderWithProviders(<SearchField placeholder="Search" value="mi" onChangeText={onChangeText} />);

  fireEvent.press(screen.getByRole('button', { name: 'Clear' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

test('a badge caps its count', () => {
  renderWithProviders(<Badge count={300} />);

  expect(screen.getByText('99+')).toBeOnTheScreen();
});

test.each([
  [new ApiError('timeout'), 'That took too long. Please try again.'],
  [new ApiError('added_by_a_newer_server'), 'Something went wrong. Please try again.'],
  [new TypeError('x is undefined'), 'Something went wrong. Please try again.'],
])('the error state translates %s', (error, expected) => {
  renderWithProviders(<ErrorState error={error} onRetry={jest.fn()} />);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
