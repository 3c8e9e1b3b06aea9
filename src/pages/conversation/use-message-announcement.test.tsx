import { CONVERSATION_ID } from '@test/builders';
import { flushUpdates, renderConversation } from '@test/render-conversation';
import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

jest.mock('expo-keep-awake');

test('a screen reader speaks an incoming message, and not the earlier ones', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const { server } = await renderConversation([{}]);

  act(() => void server.postMessage(CONVERSATION_ID));
  await flushUpdates();

  expect(announce.mock.calls).toEqual([['Lucía: Message 2']]);
});
