import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ConversationsProvider } from '@/features/conversations';
import { MessagesProvider } from '@/features/messages';
import { buildConversation } from '@test/builders';
import { renderWithProviders } from '@test/render';
import { createTestAccount } from '@test/test-account';

import { RenameSheet } from './rename-sheet';

async function closeWithName(name) {
  const onClose = jest.fn();
  const group = buildConversation({ kind: 'group', name: 'Family' });
  renderWithProviders(
    <MessagesProvider>
      <ConversationsProvider>
        <RenameSheet group={group} onClose={onClose} />
      </ConversationsProvider>
    </MessagesProvider>,
    { account: createTestAccount().account },
  );
  fireEvent.changeText(await screen.findByDisplayValue('Family'), name);
  const sheet = await screen.findByLabelText('Rename group');
  await act(async () => void sheet.props.onAccessibilityEscape());
  return onClose;
}

test('Keep editing restores the typed name', async () => {
  await closeWithName('Cousins');

  fireEvent.press(screen.getByRole('button', { name: 'Keep editing' }));

  expect(await screen.findByDisplayValue('Cousins')).toBeOnTheScreen();
});

test('a changed name closes only after Discard', async () => {
  const onClose = await closeWithName('Cousins');
  expect(onClose).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));

  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});
