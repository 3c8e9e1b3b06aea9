import { callApi, createUser, expect, makeFriends, sendText, test } from './support';
import { getChat, getPinnedChat, openChatMenu, setPreferences, swipeChat } from './support/chats';
import { confirmDialog, getButton, getTab } from './support/controls';
import { createUsers } from './support/people';

async function createChat() {
  const [mira, samir] = await createUsers('Mira Kova', 'Samir Aziz');
  return { mira, samir, conversation: await makeFriends(mira, samir) };
}

test('a swipe pins a chat on every device', async ({ openApp }) => {
  const { mira } = await createChat();
  const otherDevice = await openApp(mira);
  const page = await openApp(mira);

  await swipeChat(page, 'Samir Aziz');
  await getButton(page, 'Pin').click();

  await expect(getPinnedChat(page, 'Samir Aziz')).toBeVisible();
  await expect(getPinnedChat(otherDevice, 'Samir Aziz')).toBeVisible();
});

test('a long press unpins a chat', async ({ openApp }) => {
  const { mira, conversation } = await createChat();
  await setPreferences(mira, conversation, { pinned: true });
  const page = await openApp(mira);

  await openChatMenu(getPinnedChat(page, 'Samir Aziz'));
  await getButton(page, 'Unpin').click();

  await expect(getPinnedChat(page, 'Samir Aziz')).toBeHidden();
  await expect(getChat(page, 'Samir Aziz')).toBeVisible();
});

test('leaving a direct chat hides it until its next message', async ({ openApp }) => {
  const { mira, samir, conversation } = await createChat();
  const page = await openApp(mira);

  await swipeChat(page, 'Samir Aziz');
  await getButton(page, 'Leave').click();
  await confirmDialog(page, 'Leave');
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await sendText(samir, conversation, 'Are you there?');

  await expect(getChat(page, 'Samir Aziz')).toContainText('Are you there?');
});

test('reading on one device clears the unread count on the other', async ({ openApp }) => {
  const { mira, samir, conversation } = await createChat();
  const otherDevice = await openApp(mira);
  const page = await openApp(mira);
  await sendText(samir, conversation, 'Lunch?');
  await sendText(samir, conversation, 'At two');
  await expect(getChat(otherDevice, 'Samir Aziz')).toHaveAccessibleName(/2 unread/);
  await expect(getTab(otherDevice, 'Chats')).toHaveAccessibleName('Chats, 2 new');

  await getChat(page, 'Samir Aziz').click();

  await expect(getChat(otherDevice, 'Samir Aziz')).not.toHaveAccessibleName(/unread/);
  await expect(getTab(otherDevice, 'Chats')).toHaveAccessibleName('Chats');
});

test('a deleted message leaves the preview and the unread count', async ({ openApp }) => {
  const { mira, samir, conversation } = await createChat();
  await sendText(samir, conversation, 'Lunch?');
  const message = await sendText(samir, conversation, 'Wrong chat');
  const page = await openApp(mira);
  await expect(getChat(page, 'Samir Aziz')).toContainText('Wrong chat');

  await callApi(samir, 'DELETE', `/messages/${message.id}`);

  await expect(getChat(page, 'Samir Aziz')).toHaveAccessibleName(/1 unread, Message deleted/);
});

test('the preview is in the language of the viewer', async ({ openApp }) => {
  const lucia = await createUser('Lucía Ortega', { language: 'es' });
  const mira = await createUser('Mira Kova');
  const conversation = await makeFriends(mira, lucia);
  const page = await openApp(lucia);

  await sendText(mira, conversation, 'see you at noon');

  await expect(getChat(page, 'Mira Kova')).toContainText(/mediodía/);
});
