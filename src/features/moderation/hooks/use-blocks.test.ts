import { act, renderHook, waitFor } from '@testing-library/react-native';

import { buildUser, PEER_ID } from '@test/builders';
import { createWrapper } from '@test/render';
import { createTestAccount } from '@test/test-account';

import { useBlockedIds, useBlockUpdates } from './use-blocks';

function useLiveBlockedIds() {
  useBlockUpdates();
  return useBlockedIds();
}

test('a block that is made during the first request is applied', async () => {
  let resolveRequest;
  const { account, routes, socket } = createTestAccount({
    routes: { 'GET /blocks': () => new Promise((resolve) => (resolveRequest = resolve)) },
  });
  const { result } = renderHook(useLiveBlockedIds, { wrapper: createWrapper({ account }) });
  await waitFor(() => expect(resolveRequest).toBeDefined());
  routes['GET /blocks'] = () => ({ items: [{ userId: PEER_ID, user: buildUser() }] });

  act(() => socket.receive('block:changed', {}));
  resolveRequest({ items: [] });

  await waitFor(() => expect([...result.current]).toEqual([PEER_ID]));
});
