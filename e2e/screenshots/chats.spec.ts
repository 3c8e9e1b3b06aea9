import {
  callApi,
  capture,
  createGroup,
  createUser,
  expect,
  makeFriends,
  sendText,
  sendVoice,
  test,
} from '../support';
import { getChat, openChatMenu, setPreferences, swipeChat } from '../support/chats';
import { getButton } from '../support/controls';
import { createUsers } from '../support/people';

const CHATS_ROUTE = '**/conversations?*';

async function sendWithEmotion(sender, conversation, text, emotion) {
  const { id } = await sendText(sender, conversation, text);
  await callApi(sender, 'PUT', `/messages/${id}/emotion`, { emotion });
}

async function createBusyAccount() {
  const [mira, noor, kenji, amara, tomas] = await createUsers(
    'Mira Kova',
    'Noor Haddad',
    'Kenji Sato',
    'Amara Diallo',
    'Tomás Silva',
  );
  const mama = await createUser('Mamá', { language: 'es' });
  const [withNoor, withKenji, withAmara, withTomas, withMama] = await Promise.all(
    [noor, kenji, amara, tomas, mama].map((friend) => makeFriends(mira, friend)),
  );

  const climbers = await createGroup(amara, 'Weekend climbers', [mira]);
  await makeFriends(amara, noor);
  await callApi(amara, 'POST', `/conversations/${climbers.id}/members`, { userId: noor.id });
  await sendWithEmotion(mira, withNoor, 'See you at noon', 'joy');
  const { id } = await sendText(tomas, withTomas, 'Wrong chat');
  await callApi(tomas, 'DELETE', `/messages/${id}`);
  const bookClub = await createGroup(mira, 'Book club', [noor]);
  await sendWithEmotion(noor, bookClub, 'Chapter nine broke my heart', 'sadness');
  await setPreferences(mira, bookClub, { muted: true });
  await sendText(mama, await createGroup(mira, 'Family', [mama]), 'Nos vemos al mediodía');
  await sendWithEmotion(amara, withAmara, 'Guess what', 'energy');
  await sendVoice(amara, withAmara, 'I ran my first race this morning');

  const lisbon = await createGroup(mira, 'Lisbon trip', [kenji, tomas]);
  await sendWithEmotion(kenji, withKenji, 'No way', 'surprise');
  await sendWithEmotion(mira, withMama, 'All is well here', 'calm');
  await sendWithEmotion(tomas, lisbon, 'I got the tickets!', 'joy');
  for (const conversation of [lisbon, withMama, withKenji]) {
    await setPreferences(mira, conversation, { pinned: true });
  }
  return mira;
}

test('Chats and its actions', async ({ openApp }) => {
  const page = await openApp(await createBusyAccount());
  await expect(getChat(page, 'Amara Diallo')).toContainText('morning', { timeout: 30_000 });
  await capture(page, 'chats');

  await swipeChat(page, 'Book club');
  await capture(page, 'chats-swiped');

  await getButton(page, 'Leave').click();
  await capture(page, 'chats-leave');
  await getButton(page, 'Cancel').click();

  await openChatMenu(getChat(page, 'Lisbon trip'));
  await capture(page, 'chats-menu');
});

test('Chats offline, with long names and an unsent message', async ({ openApp }) => {
  const [mira, noor, max] = await createUsers(
    'Mira Kova',
    'نور حداد',
    'Maximiliane von Hohenzollern-Sigmaringen',
  );
  const reunion = await createGroup(mira, 'Class of 2009 reunion planning committee', [noor, max]);
  await sendWithEmotion(max, reunion, 'Who is bringing the projector on Saturday?', 'surprise');
  await setPreferences(mira, reunion, { pinned: true, muted: true });
  await sendText(noor, await createGroup(mira, 'Work', [noor]), 'أرسل PDF الآن!');
  await sendWithEmotion(max, await makeFriends(mira, max), 'Wonderful '.repeat(30), 'joy');
  const page = await openApp(mira);

  await getChat(page, noor.displayName).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('On my way');
  await page.context().setOffline(true);
  await getButton(page, 'Send').click();
  await getButton(page, 'Back').click();
  await capture(page, 'chats-offline');
});

test('Chats loading, failing, then empty', async ({ openApp }) => {
  const pendingRoutes = [];
  const page = await openApp(await createUser('Mira Kova'), {
    beforeLoad: (page) => page.route(CHATS_ROUTE, (route) => void pendingRoutes.push(route)),
  });
  await expect(getButton(page, 'New group')).toBeVisible();
  await capture(page, 'chats-loading');

  await page.route(CHATS_ROUTE, (route) => route.abort());
  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'chats-error');

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await capture(page, 'chats-empty');
});
