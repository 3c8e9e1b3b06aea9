import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ConversationsProvider } from '@/features/conversations';
import { MessagesProvider } from '@/features/messages';
import { OutboxProvider, useOutbox } from '@/features/outbox';
import errors from '@/i18n/locales/en/errors.json';
import {
  buildConversation,
  buildProfile,
  buildUser,
  CONVERSATION_ID,
  OWN_ID,
} from '@test/builders';
import { renderWithProviders } from '@test/render';
import { createTestAccount } from '@test/test-account';

import { ChatsPage } from './chats-page';

const Stack = createNativeStackNavigator();

function renderChats(conversation = buildConversation()) {
  const context = createTestAccount({
    routes: {
      'GET /profile': () => buildProfile(),
      'GET /conversations': () => ({
        items: [conversation],
        users: [buildUser()],
        nextCursor: null,
      }),
      'PATCH /conversations/{id}/preferences': ({ body }) => ({
        ...conversation,
        ...body,
        users: [],
      }),
    },
  });
  const onOutbox = jest.fn();
  function OutboxProbe() {
    onOutbox(useOutbox());
    return null;
  }
  renderWithProviders(
    <MessagesProvider>
      <ConversationsProvider>
        <OutboxProvider>
          <Stack.Navigator>
            <Stack.Screen name="Chats" component={ChatsPage} />
          </Stack.Navigator>
          <OutboxProbe />
        </OutboxProvider>
      </ConversationsProvider>
    </MessagesProvider>,
    { account: context.account },
  );
  return { ...context, outbox: onOutbox.mock.lastCall[0] };
}

const findChat = (name = /^Lucía Ortega,/) => screen.findByRole('button', { name });

async function runAccessibilityAction(actionName) {
  fireEvent(await findChat(), 'accessibilityAction', { nativeEvent: { actionName } });
}

test('pins through an accessibility action', async () => {
  renderChats();

  await runAccessibilityAction('pin');

  expect(await findChat(/, Pinned$/)).toBeTruthy();
});

test('offers Leave on a pinned avatar through an accessibility action', async () => {
  renderChats(buildConversation({ pinned: true }));

  await runAccessibilityAction('leave');

  expect(screen.getByText('Leave your chat with Lucía Ortega?')).toBeTruthy();
});

test('explains that pinning failed offline', async () => {
  const { services } = renderChats();
  await findChat();
  act(() => services.network.setOnline(false));

  await runAccessibilityAction('pin');

  await waitFor(() => expect(screen.getByRole('alert')).toHaveTextContent(errors.offline));
});

test('previews an unsent message', async () => {
  const { services, outbox } = renderChats();
  await findChat();
  act(() => services.network.setOnline(false));

  act(() => void outbox.sendText({ conversationId: CONVERSATION_ID, text: 'On my way' }));

  expect(await findChat(/Waiting to send, You: On my way/)).toBeTruthy();
});

test('titles a chat with a deleted account', async () => {
  renderChats(buildConversation({ memberIds: [OWN_ID] }));

  expect(await findChat(/^Deleted user,/)).toBeTruthy();
});
