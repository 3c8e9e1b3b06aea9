import {
  callApi,
  createUser,
  expect,
  makeFriends,
  sendFriendRequest,
  sendText,
  sendVoice,
  test,
} from './support';
import { getChat, setPreferences } from './support/chats';
import { getButton } from './support/controls';
import { getMessageText, openConversation } from './support/messages';
import {
  allowPush,
  getBanner,
  launchFromPush,
  openConnectedApp,
  waitForPush,
} from './support/notifications';
import { getPersonRow } from './support/people';

async function createFriends() {
  const mira = await createUser('Mira Kova');
  const kenji = await createUser('Kenji Sato');
  return { mira, kenji, chat: await makeFriends(mira, kenji) };
}

test('a banner shows a new message and opens its conversation', async ({ openApp }) => {
  const { mira, kenji, chat } = await createFriends();
  const page = await openConnectedApp(openApp, mira);

  await sendText(kenji, chat, 'Dinner is at eight');
  await getBanner(page).getByText('Dinner is at eight').click();

  await expect(getMessageText(page, 'Dinner is at eight')).toBeVisible();
  await expect(getBanner(page)).toBeHidden();
});

test('a banner shows the translation', async ({ openApp }) => {
  const { mira, chat, kenji } = await createFriends();
  await callApi(kenji, 'PUT', '/profile', { language: 'pt' });
  const page = await openConnectedApp(openApp, mira);
  await sendText(kenji, chat, 'O jantar está pronto, pode descer agora.');
  await expect(getChat(page, 'Kenji Sato')).toContainText(/dinner/i, { timeout: 60_000 });

  await sendText(kenji, chat, 'Eu comprei os bilhetes para o comboio de amanhã.');

  await expect(getBanner(page)).toContainText(/tickets/i);
});

test('a banner shows the transcript of a voice message', async ({ openApp }) => {
  const { mira, kenji, chat } = await createFriends();
  const page = await openConnectedApp(openApp, mira);
  await sendVoice(kenji, chat, 'Good morning my friend');
  await expect(getChat(page, 'Kenji Sato')).toContainText(/morning/i, { timeout: 60_000 });

  await sendVoice(kenji, chat, 'The train leaves the station');

  await expect(getBanner(page)).toContainText(/station/i);
});

test('the conversation on screen shows no banner', async ({ openApp }) => {
  const { mira, kenji, chat } = await createFriends();
  const page = await openConversation(await openConnectedApp(openApp, mira), 'Kenji Sato');

  await sendText(kenji, chat, 'Dinner is at eight');

  await expect(getMessageText(page, 'Dinner is at eight')).toBeVisible();
  expect(await getBanner(page).count()).toBe(0);
});

test('a muted conversation shows no banner', async ({ openApp }) => {
  const { mira, kenji, chat } = await createFriends();
  await setPreferences(mira, chat, { muted: true });
  const page = await openConnectedApp(openApp, mira);

  await sendText(kenji, chat, 'Dinner is at eight');

  await expect(getChat(page, 'Kenji Sato')).toContainText('Dinner is at eight');
  expect(await getBanner(page).count()).toBe(0);
});

test('an upward swipe dismisses a banner without opening it', async ({ openApp }) => {
  const { mira, kenji, chat } = await createFriends();
  const page = await openConnectedApp(openApp, mira);
  await sendText(kenji, chat, 'Dinner is at eight');
  await getBanner(page).hover();
  const { x, y, height } = (await getBanner(page).boundingBox())!;

  await page.mouse.move(x + 150, y + height - 4);
  await page.mouse.down();
  await page.mouse.move(x + 150, y + 4, { steps: 8 });
  await page.mouse.up();

  await expect(getBanner(page)).toBeHidden({ timeout: 2000 });
  await expect(getChat(page, 'Kenji Sato')).toBeVisible();
});

test('a banner opens a friend request', async ({ openApp }) => {
  const [mira, kenji] = [await createUser('Mira Kova'), await createUser('Kenji Sato')];
  const page = await openConnectedApp(openApp, mira);

  await sendFriendRequest(kenji, mira);
  await getBanner(page).getByText('Sent you a friend request').click();

  await expect(getPersonRow(page, kenji).getByRole('button', { name: /^Accept/ })).toBeVisible();
});

test('a push shows a banner while the socket is down', async ({ openApp }) => {
  const { mira, kenji, chat } = await createFriends();
  const page = await openApp(mira, {
    async beforeLoad(page) {
      await allowPush(mira.id)(page);
      await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
    },
  });
  await expect(getChat(page, 'Kenji Sato')).toBeVisible();

  await sendText(kenji, chat, 'Dinner is at eight');
  const notification = await waitForPush(mira.id, 'message');
  await page.evaluate((value) => window.scriptedPush.receive(value), notification);

  await expect(getBanner(page)).toContainText('Dinner is at eight');
});

test('a tap on a push launches the app into the conversation', async ({ openApp }) => {
  const { mira, kenji, chat } = await createFriends();
  await callApi(mira, 'PUT', '/push-token', { token: mira.id });
  await sendText(kenji, chat, 'Dinner is at eight');

  const notification = await waitForPush(mira.id, 'message');
  const page = await openApp(mira, { beforeLoad: launchFromPush(notification) });

  await expect(getMessageText(page, 'Dinner is at eight')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getChat(page, 'Kenji Sato')).toBeVisible();
});
