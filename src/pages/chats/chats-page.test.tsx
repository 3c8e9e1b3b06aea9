import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { ConversationsProvider } from '@/features/conversations';
import { MessagesProvider } from '@/features/messages';
import { OutboxProvider, useOutbox } from '@/features/outbox';
import errors from '@/i18n/locales/en/errors.json';
import { ApiError } from '@/shared/api';
import {
  buildConversation,
  buildMessage,
  buildProfile,
  buildUser,
  CONVERSATION_ID,
  OWN_ID,
} from '@test/builders';
import { renderWithProviders } from '@test/render';
import { createTestAccount } from '@test/test-account';

import { ChatsPage } from './chats-page';

const Stack = createNativeStackNavigator();

// The list renders batches of rows from timers. Real ones would fire outside `act`.
jest.useFakeTimers();

const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(100));

async function renderChats(conversation = buildConversation()) {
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
  await flushUpdates();
  return { ...context, outbox: onOutbox.mock.lastCall[0] };
}

const findChat = (name = /^Lucía Ortega,/) => screen.findByRole('button', { name });

async function runAccessibilityAction(actionName) {
  fireEvent(await findChat(), 'accessibilityAction', { nativeEvent: { actionName } });
  await flushUpdates();
}

test('pins through an accessibility action', async () => {
  await renderChats();

  await runAccessibilityAction('pin');

  expect(await findChat(/, Pinned$/)).toBeTruthy();
});

test('offers Leave on a pinned avatar through an accessibility action', async () => {
  await renderChats(buildConversation({ pinned: true }));

  await runAccessibilityAction('leave');

  expect(screen.getByText('Leave your chat with Lucía Ortega?')).toBeTruthy();
});

test('explains that pinning failed offline', async () => {
  const { services } = await renderChats();
  act(() => services.network.setOnline(false));

  await runAccessibilityAction('pin');

  expect(screen.getByRole('alert')).toHaveTextContent(errors.offline);
});

test('previews an unsent message', async () => {
  const { services, outbox } = await renderChats();
  act(() => services.network.setOnline(false));

  act(() => void outbox.sendText({ conversationId: CONVERSATION_ID, text: 'On my way' }));

  expect(await findChat(/Waiting to send, You: On my way/)).toBeTruthy();
});

test('previews a refused message, also when a later one is waiting', async () => {
  const { services, socket, outbox } = await renderChats();
  socket.handlers['message:send'] = () => Promise.reject(new ApiError('blocked'));
  await act(async () => void outbox.sendText({ conversationId: CONVERSATION_ID, text: 'Refused' }));
  act(() => services.network.setOnline(false));

  act(() => void outbox.sendText({ conversationId: CONVERSATION_ID, text: 'Waiting' }));

  expect(await findChat(/Not sent, You: Refused/)).toHaveTextContent(/Not sent:\s*Refused/);
});

test('an Arabic preview runs right to left', async () => {
  const text = 'أرسل PDF الآن!';
  await renderChats(buildConversation({ lastMessage: buildMessage({ text }) }));

  expect(screen.getByText(text)).toHaveStyle({ writingDirection: 'rtl' });
});

test('titles a chat with a deleted account', async () => {
  await renderChats(buildConversation({ memberIds: [OWN_ID] }));

  expect(await findChat(/^Deleted user,/)).toBeTruthy();
});
