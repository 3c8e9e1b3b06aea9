import { act, renderHook } from '@testing-library/react-native';

import { buildMessage, CONVERSATION_ID } from '@test/builders';
import { createWrapper } from '@test/render';
import { createTestAccount } from '@test/test-account';

import { useReplyParent } from './use-reply-parent';

/** Sets each of `parents` in turn, restarts the app, and returns the parent that it restores. */
function getParentAfterRestart(...parents) {
  const renderParent = (account) =>
    renderHook(() => useReplyParent(CONVERSATION_ID), { wrapper: createWrapper({ account }) });
  const { account, services, close } = createTestAccount();
  const { result, unmount } = renderParent(account);
  for (const parent of parents) act(() => result.current[1](parent));
  unmount();
  close();
  return renderParent(createTestAccount({ services }).account).result.current[0];
}

test("a reply survives a restart, without its parent's words", () => {
  const parent = getParentAfterRestart(buildMessage({ id: 'parent', sequence: 3 }));

  expect(parent).toEqual({ id: 'parent', sequence: 3 });
});

test('a dismissed reply is not restored', () => {
  expect(getParentAfterRestart(buildMessage(), null)).toBeNull();
});
