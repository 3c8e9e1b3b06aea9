import { act, screen } from '@testing-library/react-native';

import { ApiError } from '@/shared/api';
import { buildMessage } from '@test/builders';
import { renderConversation } from '@test/render-conversation';

jest.mock('expo-keep-awake');

const PARENT_ROUTE = 'GET /messages/{id}';

function renderFailedQuote() {
  return renderConversation([{ parentId: 'parent' }], {
    [PARENT_ROUTE]: () => Promise.reject(new ApiError('timeout')),
  });
}

test('a quote whose request fails is a stub', async () => {
  await renderFailedQuote();

  expect(await screen.findByRole('button', { name: 'Message unavailable' })).toBeDisabled();
});

test('a quote whose request failed loads after a reconnect', async () => {
  const { routes, services } = await renderFailedQuote();
  routes[PARENT_ROUTE] = () => buildMessage({ id: 'parent', text: 'Dinner is at eight' });

  act(() => services.network.setOnline(false));
  act(() => services.network.setOnline(true));

  expect(await screen.findByRole('button', { name: /Dinner is at eight/ })).toBeEnabled();
});
