import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderWithProviders } from '@test/render';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Button, ErrorText, Sheet, SheetUnderlay, Text, TextField } from '.';

function Page({ sheetTitles }) {
  return (
    <>
      <SheetUnderlay>
        <Text>Page</Text>
      </SheetUnderlay>
      {sheetTitles.map((title) => (
        <Sheet key={title} visible title={title} onClose={jest.fn()} />
      ))}
    </>
  );
}

test('a sheet hides the page from screen readers', () => {
  renderWithProviders(<Page sheetTitles={['Profile']} />);

  expect(screen.queryByText('Page')).toBeNull();
});

test('the page is readable again once its sheet closes', () => {
  renderWithProviders(<Page sheetTitles={['Profile']} />);

  screen.rerender(<Page sheetTitles={[]} />);

  expect(screen.getByText('Page')).toBeOnTheScreen();
});

test('only the top one of two sheets is readable', () => {
  renderWithProviders(<Page sheetTitles={['Profile', 'Report']} />);

  expect(screen.queryByText('Profile')).toBeNull();
  expect(screen.getByText('Report')).toBeOnTheScreen();
});

test("a sheet takes the screen reader's cursor when it opens, and not when it resizes", () => {
  const screenReader = { focusView: jest.fn() };
  renderWithProviders(<Page sheetTitles={['Profile']} />, { services: { screenReader } });
  const { onChange } = screen.UNSAFE_getByType(BottomSheetModal).props;

  act(() => onChange(0));
  act(() => onChange(0));

  expect(screenReader.focusView).toHaveBeenCalledTimes(1);
});

test('a sheet does not cover a screen that opens over its page', () => {
  const Stack = createNativeStackNavigator();
  const ChatPage = ({ navigation }) => (
    <Sheet visible title="Filter" onClose={jest.fn()}>
      <Button label="Ring" onPress={() => navigation.navigate('Call')} />
    </Sheet>
  );
  const CallPage = () => null;
  renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Chat" component={ChatPage} />
      <Stack.Screen name="Call" component={CallPage} />
    </Stack.Navigator>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Ring' }));

  expect(screen.queryByText('Filter', { includeHiddenElements: true })).toBeNull();
});

test.each([
  ['an action', <ErrorText key="action" error="Try again" />],
  ['a field', <TextField key="field" label="Name" error="Try again" />],
])('the error of %s is announced', (_, element) => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  renderWithProviders(element);

  expect(announce.mock.calls).toEqual([['Try again']]);
});
