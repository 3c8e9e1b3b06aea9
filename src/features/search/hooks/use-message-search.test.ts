import { act, renderHook, waitFor } from '@testing-library/react-native';

import { buildMessage } from '@test/builders';
import { createWrapper } from '@test/render';
import { createTestAccount } from '@test/test-account';

import { useMessageSearch } from './use-message-search';

const buildPage = (items) => ({ items, users: [], nextCursor: null });

test('a message that is deleted during the request is not in the results', async () => {
  const message = buildMessage({ text: 'tickets' });
  let resolveRequest;
  const { account, routes, socket } = createTestAccount({
    routes: { 'GET /search': () => new Promise((resolve) => (resolveRequest = resolve)) },
  });
  const wrapper = createWrapper({ account });
  const { result } = renderHook(() => useMessageSearch('tickets').data, { wrapper });
  await waitFor(() => expect(resolveRequest).toBeDefined());
  routes['GET /search'] = () => buildPage([]);

  act(() => socket.receive('message:deleted', message));
  resolveRequest(buildPage([{ message, snippet: [] }]));

  await waitFor(() => expect(result.current).toEqual([]));
});
