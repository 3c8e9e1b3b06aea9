import { fireEvent, screen } from '@testing-library/react-native';

import { ConversationsProvider } from '@/features/conversations';
import { MessagesProvider } from '@/features/messages';
import { ApiError } from '@/shared/api';
import { buildConversation, buildUser, OWN_ID, PEER_ID } from '@test/builders';
import { renderWithProviders } from '@test/render';
import { createTestAccount } from '@test/test-account';

import { AddMembersSheet } from './add-members-sheet';

const FULL_NOTICE = 'This group is full. It can have up to 50 members.';

/** The group has `memberCount` members, who include the viewer and their friend Lucía. */
function renderSheet(memberCount, routes = {}) {
  const otherIds = Array.from({ length: memberCount - 2 }, (_, index) => `member-${index}`);
  const group = buildConversation({ kind: 'group', memberIds: [OWN_ID, PEER_ID, ...otherIds] });
  const friends = [buildUser(), buildUser({ id: 'kenji', displayName: 'Kenji Sato' })];
  const { account } = createTestAccount({
    routes: { 'GET /friends': () => ({ items: friends }), ...routes },
  });
  renderWithProviders(
    <MessagesProvider>
      <ConversationsProvider>
        <AddMembersSheet group={group} onClose={jest.fn()} />
      </ConversationsProvider>
    </MessagesProvider>,
    { account },
  );
}

const findAddButton = () => screen.findByRole('button', { name: 'Add Kenji Sato' });

test('a friend who is a member already is not listed', async () => {
  renderSheet(2);

  await findAddButton();

  expect(screen.queryByText('Lucía Ortega')).toBeNull();
});

test('a group of 49 can take one more member', async () => {
  renderSheet(49);

  expect(await findAddButton()).toBeEnabled();
  expect(screen.queryByText(FULL_NOTICE)).toBeNull();
});

test('a group of 50 disables Add and says why', async () => {
  renderSheet(50);

  expect(await findAddButton()).toBeDisabled();
  expect(screen.getByText(FULL_NOTICE)).toBeOnTheScreen();
});

test("the server's refusal of a member is explained", async () => {
  renderSheet(49, {
    'POST /conversations/{id}/members': () => Promise.reject(new ApiError('group_full')),
  });

  fireEvent.press(await findAddButton());

  expect(await screen.findByText('A group can have up to 50 members.')).toBeOnTheScreen();
});
