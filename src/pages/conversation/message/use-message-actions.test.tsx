import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { flushUpdates, renderConversation } from '@test/render-conversation';

jest.mock('expo-keep-awake');
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

test('Copy copies the text that the bubble shows', async () => {
  await renderConversation([
    { text: 'Buenos días', sourceLanguage: 'es', translations: { en: 'Good morning' } },
  ]);

  fireEvent(screen.getByText('Good morning'), 'accessibilityAction', {
    nativeEvent: { actionName: 'Copy' },
  });
  await flushUpdates();

  expect(setStringAsync).toHaveBeenCalledWith('Good morning');
});
