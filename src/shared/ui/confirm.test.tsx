import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@test/render';

import { ConfirmDialog, useConfirm } from '.';

const Stack = createNativeStackNavigator();
const TEXTS = { title: 'Leave the group?', confirmLabel: 'Leave' };

function renderPage(content = null) {
  const hooks = {};
  function Page() {
    Object.assign(hooks, { navigation: useNavigation(), confirm: useConfirm() });
    return content;
  }
  renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Page" component={Page} />
      <Stack.Screen name="Call">{() => null}</Stack.Screen>
    </Stack.Navigator>,
  );
  return hooks;
}

const queryDialog = () => screen.queryByText(TEXTS.title, { includeHiddenElements: true });

test('an incoming call cancels a confirmation', async () => {
  const { navigation, confirm } = renderPage();
  const onAnswer = jest.fn();
  act(() => void confirm(TEXTS).then(onAnswer));
  expect(queryDialog()).toBeOnTheScreen();

  await act(async () => navigation.navigate('Call'));

  expect(queryDialog()).toBeNull();
  expect(onAnswer).toHaveBeenCalledWith(false);
});

test("a page's dialog hides during a call and returns after it", async () => {
  const { navigation } = renderPage(<ConfirmDialog visible {...TEXTS} />);

  await act(async () => navigation.navigate('Call'));
  expect(queryDialog()).toBeNull();

  await act(async () => navigation.popTo('Page'));
  expect(queryDialog()).toBeOnTheScreen();
});
