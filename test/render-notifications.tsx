import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { SignedInProviders } from '@/app/signed-in-providers';
import { Notifications } from '@/features/notifications';
import type { Schemas } from '@/shared/api';
import type { StackParamList } from '@/shared/navigation';
import type { PushNotification, PushService } from '@/shared/services/push';

import { buildProfile, buildUser, CONVERSATION_ID, OWN_ID } from './builders';
import { FakeServer } from './fake-server';
import { renderWithProviders } from './render';
import { flushUpdates } from './render-conversation';
import { createTestAccount, type Routes } from './test-account';

export { createScriptedPush } from '../dev/scripted-push';

const Stack = createNativeStackNavigator<StackParamList>();
const ROUTE_NAMES = ['Tabs', 'Conversation', 'FriendRequests', 'EditionViewer'] as const;

function RouteLabel({ route }: { route: { name: string; params?: object } }) {
  return <Text>{[route.name, ...Object.values(route.params ?? {})].join(' ')}</Text>;
}

export function buildPush(data: PushNotification['data'], recipientId = OWN_ID): PushNotification {
  return { collapseId: 'id', recipientId, title: 'Title', body: 'Body', ttlSeconds: 60, data };
}

export const queryBanner = () => screen.queryByRole('button', { name: /^Notification\./ });

interface Options {
  push?: PushService;
  profile?: Partial<Schemas['ProfileResponse']>;
  routes?: Routes;
}

/** Starts the app with screens that show only their route name and parameters. */
export async function renderNotifications({ push, profile, routes }: Options = {}) {
  const server = new FakeServer([CONVERSATION_ID]);
  const context = createTestAccount({
    routes: {
      ...server.routes,
      'GET /profile': () => buildProfile(profile),
      'PUT /profile': () => buildProfile(profile),
      'GET /blocks': () => ({ items: [] }),
      'GET /users/{id}': () => buildUser(),
      'PUT /push-token': () => null,
      ...routes,
    },
  });
  server.onEvent = ({ name, payload }) => context.socket.receive(name, payload);
  renderWithProviders(
    <SignedInProviders>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {ROUTE_NAMES.map((name) => (
          <Stack.Screen key={name} name={name} component={RouteLabel} />
        ))}
      </Stack.Navigator>
      <Notifications />
    </SignedInProviders>,
    { account: context.account, services: { push } },
  );
  await flushUpdates();
  await flushUpdates();
  return { ...context, server };
}

/** Runs `action`, and waits for the requests and renders that it causes. */
export async function applyChange(action: () => unknown): Promise<void> {
  await act(async () => void action());
  await flushUpdates();
}
