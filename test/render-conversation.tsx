import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { expect } from '@jest/globals';

import { SignedInProviders } from '@/app/signed-in-providers';
import { ConversationPage } from '@/pages/conversation/conversation-page';
import type { Schemas } from '@/shared/api';
import type { StackParamList } from '@/shared/navigation';
import type { Account } from '@/shared/session';

import { buildProfile, buildUser, CONVERSATION_ID, OWN_ID } from './builders';
import { createFakeAudioPlayer, createFakeFiles, createFakeSpeech } from './fake-audio-services';
import { FakeServer } from './fake-server';
import { renderWithProviders } from './render';
import { createTestAccount, type Routes } from './test-account';

/** Longer than the list's delay between two batches of rows. */
const SETTLE_MS = 80;

type TestAccount = ReturnType<typeof createTestAccount>;

const Stack = createNativeStackNavigator<StackParamList>();

export function flushUpdates(): Promise<void> {
  return act(() => new Promise<void>((resolve) => setTimeout(resolve, SETTLE_MS)));
}

async function waitUntilLoaded({ queryClient }: Account): Promise<void> {
  await flushUpdates();
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await flushUpdates();
}

/** Starts the app, then opens a conversation of read `messages`. `requests` omits the start. */
export async function renderConversation(
  messages: Partial<Schemas['MessageResponse']>[],
  routes: Routes = {},
  beforeOpen?: (context: TestAccount & { server: FakeServer }) => Promise<void>,
) {
  const server = new FakeServer([CONVERSATION_ID]);
  for (const fields of messages) server.postMessage(CONVERSATION_ID, fields);
  server.markRead(CONVERSATION_ID, messages.length);
  const context = createTestAccount({
    routes: {
      ...server.routes,
      'GET /profile': () => buildProfile(),
      'PUT /profile': () => buildProfile(),
      'GET /blocks': () => ({ items: [] }),
      'GET /languages': () => ({ items: [{ code: 'ja', nativeName: '日本語' }] }),
      'GET /users/{id}': ({ path }) => (path!.id === OWN_ID ? buildProfile() : buildUser()),
      ...routes,
    },
  });
  const { account, socket } = context;
  Object.assign(socket.handlers, server.socketHandlers);
  server.onEvent = ({ name, payload }) => socket.receive(name, payload);
  const audioPlayer = createFakeAudioPlayer();
  const files = createFakeFiles();
  const speech = createFakeSpeech();

  renderWithProviders(<SignedInProviders>{null}</SignedInProviders>, {
    account,
    services: { audioPlayer, files, speech },
  });
  await waitUntilLoaded(account);
  await beforeOpen?.({ ...context, server });
  context.requests.length = 0;

  screen.rerender(
    <SignedInProviders>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen
          name="Conversation"
          component={ConversationPage}
          initialParams={{ conversationId: CONVERSATION_ID }}
        />
      </Stack.Navigator>
    </SignedInProviders>,
  );
  await waitUntilLoaded(account);
  return { ...context, server, audioPlayer, files, speech };
}

/** Reports the rows of the given sequences as visible, since Jest lays nothing out. */
export async function showRows(...sequences: number[]): Promise<void> {
  const list = screen.getByTestId('message-list');
  const items: { message?: { sequence: number } }[] = list.props.data;
  const viewableItems = items
    .filter(({ message }) => sequences.includes(message?.sequence ?? 0))
    .map((item) => ({ item }));
  fireEvent(list, 'viewableItemsChanged', { viewableItems });
  await flushUpdates();
}
