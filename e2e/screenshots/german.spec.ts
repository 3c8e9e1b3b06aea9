import {
  callApi,
  capture,
  createAccount,
  createEmail,
  createGroup,
  createUser,
  expect,
  makeFriends,
  sendFriendRequest,
  sendText,
  sendVoice,
  test,
} from '../support';
import { callWithoutApp } from '../support/calls';
import { swipeChat } from '../support/chats';
import { getButton, openTab } from '../support/controls';
import { createTranslator, openChatByTitle, pressButton } from '../support/languages';
import { getMessageText, openMessageMenu, sendTripTexts, setEmotion } from '../support/messages';
import { createUsers, getPersonRow } from '../support/people';
import { lockRecording, pressRecordButton, waitForRecordedSeconds } from '../support/recording';

const t = createTranslator('de');
const LONG_NAME = 'Maximiliane von Hohenzollern-Sigmaringen';
const GROUP_NAME = 'Abiturjahrgangstreffen Vorbereitungskomitee';
const LONG_TEXT =
  'Die Reiserücktrittskostenversicherung ist abgeschlossen, und wir treffen uns am Freitag am Bahnhof.';

async function createGermanGroup() {
  const user = await createUser('Friederike Schmidt-Wellenbrink', { language: 'de' });
  const [max, kenji] = await createUsers(LONG_NAME, 'Kenji Sato');
  const group = await createGroup(user, GROUP_NAME, [max, kenji]);
  return { user, max, kenji, group };
}

test('sign-in and Profile setup', async ({ openApp }) => {
  const page = await openApp(undefined, { locale: 'de-DE' });
  await pressButton(page, t('auth:signIn'));
  await page.getByRole('textbox').fill(createEmail());
  await capture(page, 'german-email');
  await pressButton(page, t('auth:email.submit'));
  await expect(page.getByText(t('auth:code.title'))).toBeVisible();
  await capture(page, 'german-code');

  const setupPage = await openApp(await createAccount(), { locale: 'de-DE' });
  await expect(setupPage.getByText(t('profile:setupTitle'))).toBeVisible();
  await capture(setupPage, 'german-profile-setup');
});

test('Chats and groups', async ({ openApp }) => {
  const { user, max, group } = await createGermanGroup();
  await makeFriends(user, await createUser('Karl-Theodor Oberbergschmidt'));
  await sendText(max, group, LONG_TEXT);
  const page = await openApp(user);
  await swipeChat(page, 'Kenji Sato');
  await capture(page, 'german-chats');

  await page.reload();
  await pressButton(page, t('conversations:chats.newGroup'));
  await capture(page, 'german-new-group');

  await page.goto(`/conversations/${group.id}`);
  await pressButton(page, t('messages:header.more'));
  await capture(page, 'german-conversation-menu');
  await pressButton(page, t('conversations:group.settings'));
  await capture(page, 'german-group-settings');
  await pressButton(page, t('conversations:group.addMembers'));
  await capture(page, 'german-add-members');
});

test('a conversation and its sheets', async ({ openApp }) => {
  const { user, max, kenji, group } = await createGermanGroup();
  await sendTripTexts([max, kenji], group);
  const page = await openApp(user);
  await openChatByTitle(page, GROUP_NAME);
  await capture(page, 'german-unread');
  await page.getByTestId('catch-up').click();
  await pressButton(page, t('summaries:regenerate'));
  await capture(page, 'german-summary');

  const voice = await sendVoice(max, group, 'Wait, this Friday?', { filter: 'robot' });
  const own = await sendText(user, group, LONG_TEXT, { parentId: voice.id, synthesized: true });
  await setEmotion(user, own, 'surprise');
  await page.reload();
  await expect(getMessageText(page, LONG_TEXT)).toBeVisible();
  await capture(page, 'german-conversation');
  await openMessageMenu(page, LONG_TEXT);
  await capture(page, 'german-message-menu');
  await page.getByRole('menuitem', { name: t('messages:actions.changeEmotion') }).click();
  await capture(page, 'german-emotion');

  await page.goto('/');
  await pressButton(page, t('conversations:chats.search'));
  await page.getByRole('searchbox').fill('Bahnhof');
  await expect(page.getByText(t('search:count', { count: 1 }))).toBeVisible();
  await capture(page, 'german-search');
});

test('the composer', async ({ openApp }) => {
  const page = await openApp((await createGermanGroup()).user);
  await openChatByTitle(page, GROUP_NAME);
  await page.getByRole('button', { name: t('recording:picker.title') }).click();
  await page.getByRole('radio', { name: t('recording:filters.robot') }).click();
  await capture(page, 'german-filter-picker');
  await pressButton(page, t('recording:picker.use', { filter: t('recording:filters.robot') }));
  await page.getByRole('switch', { name: t('composer:speak') }).click();
  await capture(page, 'german-speak');

  await lockRecording(page, t('recording:record'));
  await waitForRecordedSeconds(page, 2);
  await capture(page, 'german-locked');
  await pressButton(page, t('composer:stopLabel'));
  await capture(page, 'german-draft');
});

test('a held recording', async ({ openApp }) => {
  const page = await openApp((await createGermanGroup()).user);
  await openChatByTitle(page, GROUP_NAME);
  await pressRecordButton(page, t('recording:record'));
  await waitForRecordedSeconds(page, 1);
  await capture(page, 'german-holding');
});

test('People and safety', async ({ openApp }) => {
  const { user, max } = await createGermanGroup();
  const [sender, recipient] = await createUsers('Annegret Lindenberger', 'Benedikt Lindenberger');
  await createUser('Charlotte Lindenberger');
  await sendFriendRequest(sender, user);
  await sendFriendRequest(user, recipient);
  const page = await openApp(user);
  await openTab(page, t('tabs.People'));
  await expect(getPersonRow(page, max)).toBeVisible();
  await capture(page, 'german-people');
  await page.getByRole('searchbox').fill('Lindenberger');
  await expect(getPersonRow(page, sender)).toBeVisible();
  await capture(page, 'german-people-search');
  await page.getByRole('button', { name: new RegExp(`^${t('friends:requests.title')}`) }).click();
  await capture(page, 'german-friend-requests');
  await pressButton(page, t('back'));
  await pressButton(page, t('friends:invite.title'));
  await capture(page, 'german-invite');

  await page.goto(`/people/${max.handle}`);
  await expect(getButton(page, t('safety:block.action'))).toBeVisible();
  await capture(page, 'german-person');
  await pressButton(page, t('safety:block.action'));
  await capture(page, 'german-block');
  await pressButton(page, t('cancel'));
  await pressButton(page, t('safety:report.action'));
  await pressButton(page, t('safety:report.reasons.inappropriate'));
  await capture(page, 'german-report');
});

test('Settings', async ({ openApp }) => {
  const { user, max } = await createGermanGroup();
  await callApi(user, 'PUT', `/blocks/${max.id}`);
  const page = await openApp(user);
  await openTab(page, t('tabs.Settings'));
  await capture(page, 'german-settings');
  await pressButton(page, t('settings:notifications.title'));
  await capture(page, 'german-notifications');
  await pressButton(page, t('back'));
  await pressButton(page, t('settings:privacy.row'));
  await capture(page, 'german-privacy');
  await pressButton(page, t('back'));
  await pressButton(page, t('auth:deleteAccount.action'));
  await capture(page, 'german-delete-account');
  await pressButton(page, t('cancel'));
  await page.getByText('Deutsch').click();
  await capture(page, 'german-language');
});

test('a call', async ({ openApp }) => {
  const { user, max, group } = await createGermanGroup();
  const page = await openApp(user);
  await openChatByTitle(page, GROUP_NAME);
  await callWithoutApp(max, group, { video: true });
  await expect(getButton(page, t('calls:controls.answer'))).toBeVisible();
  await capture(page, 'german-call-incoming');
  await pressButton(page, t('calls:controls.answer'));
  await capture(page, 'german-call');
});
