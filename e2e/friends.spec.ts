import { createUser, expect, makeFriends, sendFriendRequest, test } from './support';
import { getChat } from './support/chats';
import { confirmDialog, getButton, getTab, openTab } from './support/controls';
import {
  createUsers,
  getPersonRow,
  openFriendRequests,
  openProfile,
  searchPeople,
} from './support/people';

test('acceptance 2: an accepted friend request creates a chat for both', async ({ openApp }) => {
  // The database holds other tests' Miras. The shortest name and handle rank first among them.
  const suffix = test.info().repeatEachIndex;
  const mira = await createUser(`Mira ${suffix}`, { handle: `mira${suffix}` });
  const samir = await createUser('Samir Aziz');
  const samirPage = await openApp(samir);
  const miraPage = await openApp(mira);

  await searchPeople(samirPage, 'mira');
  await getButton(samirPage, `Add, ${mira.displayName}`).click();
  await openFriendRequests(miraPage);
  await getButton(miraPage, 'Accept, Samir Aziz').click();

  await expect(getButton(samirPage, `Friends, ${mira.displayName}`)).toBeVisible();
  await openTab(samirPage, 'Chats');
  await expect(getChat(samirPage, mira.displayName)).toBeVisible();
  await getButton(miraPage, 'Back').click();
  await openTab(miraPage, 'Chats');
  await expect(getChat(miraPage, 'Samir Aziz')).toBeVisible();
});

test('acceptance 3: a pending request cannot be sent again', async ({ openApp }) => {
  const [samir, mira] = await createUsers('Samir Aziz', 'Mira Kova');
  await sendFriendRequest(samir, mira);
  const page = await openApp(samir);

  await searchPeople(page, mira.handle);

  await expect(getButton(page, 'Pending, Mira Kova')).toBeDisabled();
  await expect(getButton(page, 'Add, Mira Kova')).toBeHidden();
});

test('an incoming request turns Add into Accept and badges the tab', async ({ openApp }) => {
  const [samir, mira] = await createUsers('Samir Aziz', 'Mira Kova');
  const page = await openApp(mira);
  await searchPeople(page, ` @${samir.handle.toUpperCase()} `);
  await expect(getButton(page, 'Add, Samir Aziz')).toBeVisible();

  await sendFriendRequest(samir, mira);

  await expect(getButton(page, 'Accept, Samir Aziz')).toBeVisible();
  await expect(getTab(page, 'People')).toHaveAccessibleName('People, 1 new');
});

test('a declined request disappears, and stays Pending for its sender', async ({ openApp }) => {
  const [samir, mira] = await createUsers('Samir Aziz', 'Mira Kova');
  await sendFriendRequest(samir, mira);
  const miraPage = await openApp(mira);

  await openFriendRequests(miraPage);
  await getButton(miraPage, 'Decline, Samir Aziz').click();

  await expect(miraPage.getByText('No requests')).toBeVisible();
  const samirPage = await openApp(samir);
  await searchPeople(samirPage, mira.handle);
  await expect(getButton(samirPage, 'Pending, Mira Kova')).toBeVisible();
});

test('a cancelled request disappears for both', async ({ openApp }) => {
  const [samir, mira] = await createUsers('Samir Aziz', 'Mira Kova');
  await sendFriendRequest(samir, mira);
  const miraPage = await openApp(mira);
  await openFriendRequests(miraPage);
  await expect(getPersonRow(miraPage, samir)).toBeVisible();
  const samirPage = await openApp(samir);

  await openFriendRequests(samirPage);
  await getButton(samirPage, 'Cancel, Mira Kova').click();

  await expect(samirPage.getByText('No requests')).toBeVisible();
  await expect(miraPage.getByText('No requests')).toBeVisible();
});

test('unfriending offers Add friend again', async ({ openApp }) => {
  const [samir, mira] = await createUsers('Samir Aziz', 'Mira Kova');
  await makeFriends(samir, mira);
  const page = await openApp(mira);

  await openProfile(page, samir);
  await getButton(page, 'Unfriend').click();
  await confirmDialog(page, 'Unfriend');

  await expect(getButton(page, 'Add friend')).toBeVisible();
});

test('a profile link leads to the conversation with that friend', async ({ openApp }) => {
  const [samir, mira] = await createUsers('Samir Aziz', 'Mira Kova');
  const conversation = await makeFriends(samir, mira);
  const page = await openApp(mira);

  await page.goto(`/people/${samir.handle}`);
  await getButton(page, 'Message').click();

  await expect(page).toHaveURL(`/conversations/${conversation.id}`);
  await expect(page.getByRole('dialog')).toBeHidden();
});
