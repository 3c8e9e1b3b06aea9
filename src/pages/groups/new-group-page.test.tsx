import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';

import { ConversationsProvider } from '@/features/conversations';
import { MessagesProvider } from '@/features/messages';
import { PlaybackProvider } from '@/features/playback';
import { ApiError } from '@/shared/api';
import { buildUser } from '@test/builders';
import { renderWithProviders } from '@test/render';
import { createTestAccount } from '@test/test-account';

import { NewGroupPage } from './new-group-page';

// A smaller limit keeps every row within the first render of the virtualized list.
jest.mock('@/features/conversations/lib/group', () => ({
  ...jest.requireActual('@/features/conversations/lib/group'),
  MAX_GROUP_SIZE: 3,
}));

const Stack = createNativeStackNavigator();
const FRIENDS = ['Amara', 'Kenji', 'Noor'].map((name) =>
  buildUser({ id: name, displayName: name }),
);

function renderNewGroup(routes = {}) {
  const { account } = createTestAccount({
    routes: { 'GET /friends': () => ({ items: FRIENDS }), ...routes },
  });
  renderWithProviders(
    <MessagesProvider>
      <ConversationsProvider>
        <PlaybackProvider>
          <Stack.Navigator>
            <Stack.Screen name="NewGroup" component={NewGroupPage} />
          </Stack.Navigator>
        </PlaybackProvider>
      </ConversationsProvider>
    </MessagesProvider>,
    { account },
  );
}

const findFriend = (name) => screen.findByRole('checkbox', { name: new RegExp(name) });

test('counts the owner towards the member limit', async () => {
  renderNewGroup();

  fireEvent.press(await findFriend('Amara'));
  fireEvent.press(await findFriend('Kenji'));

  expect(await findFriend('Noor')).toBeDisabled();
  expect(await findFriend('Kenji')).toBeEnabled();
});

test('keeps the form when the server refuses the group', async () => {
  renderNewGroup({
    'POST /conversations': () => Promise.reject(new ApiError('not_friends', 'Refused', 403)),
  });
  fireEvent.press(await findFriend('Amara'));
  fireEvent.changeText(screen.getByLabelText('Group name'), 'Book club');

  fireEvent.press(screen.getByRole('button', { name: 'Create group' }));

  expect(await screen.findByText('You can only do that with friends.')).toBeTruthy();
  expect(screen.getByDisplayValue('Book club')).toBeTruthy();
  expect(await findFriend('Amara')).toBeChecked();
});
