import { flushUpdates, renderConversation } from '@test/render-conversation';
import { fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/shared/api';

jest.mock('expo-keep-awake');

/** Reacts to a message, and returns the function that makes the server refuse it. */
async function reactWithPendingRequest() {
  let refuseRequest;
  await renderConversation([{}], {
    'PUT /messages/{id}/reaction': () => new Promise((_, reject) => (refuseRequest = reject)),
  });
  fireEvent(screen.getByText('Message 1'), 'accessibilityAction', {
    nativeEvent: { actionName: 'React with 👍' },
  });
  await flushUpdates();
  return () => refuseRequest(new ApiError('blocked'));
}

test('a reaction shows before the server answers', async () => {
  await reactWithPendingRequest();

  expect(screen.getByRole('checkbox', { name: /👍/ })).toBeChecked();
});

test('a refused reaction disappears', async () => {
  const refuseRequest = await reactWithPendingRequest();

  refuseRequest();
  await flushUpdates();

  expect(screen.queryByRole('checkbox', { name: /👍/ })).toBeNull();
});
