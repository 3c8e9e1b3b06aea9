import {
  capture,
  createUser,
  expect,
  sendFriendRequest,
  sendText,
  sendVoice,
  test,
} from '../support';
import { getChat } from '../support/chats';
import { getButton } from '../support/controls';
import { scaleText } from '../support/large-text';
import {
  createTripGroup,
  getMessageText,
  openConversation,
  openMessageMenu,
} from '../support/messages';
import { openSettings } from '../support/onboarding';

async function captureAt200Percent(page, name) {
  await scaleText(page, 2);
  await capture(page, `large-text-${name}`);
}

test('Chats and a conversation at 200% text', async ({ openApp }) => {
  const { mira, lucia, kenji, group } = await createTripGroup();
  const voice = await sendVoice(kenji, group, 'We land on Friday.', { filter: 'radio' });
  await sendText(lucia, group, 'Vamos jantar perto do rio?', { parentId: voice.id });
  const page = await openApp(mira, { permissions: [] });
  await expect(getChat(page, 'Lisbon trip')).toBeVisible();
  await captureAt200Percent(page, 'chats');

  await openConversation(page, 'Lisbon trip');
  await expect(getMessageText(page, /Friday/i)).toBeVisible({ timeout: 60_000 });
  await captureAt200Percent(page, 'conversation');

  await openMessageMenu(page, /Friday/i);
  await captureAt200Percent(page, 'message-menu');
  await page.getByRole('menuitem', { name: 'Reply' }).click();

  await getButton(page, 'Record voice message').click({ delay: 300 });
  await expect(getButton(page, /settings/i)).toBeVisible();
  await captureAt200Percent(page, 'microphone-refused');
});

test('People and Settings at 200% text', async ({ openApp }) => {
  const mira = await createUser('Mira Kova');
  await sendFriendRequest(await createUser('Amara Diallo'), mira);
  const page = await openApp(mira);
  await openSettings(page);
  await expect(page.getByText('English')).toBeVisible();
  await captureAt200Percent(page, 'settings');

  await getButton(page, /^Default/).click();
  await expect(page.getByRole('radiogroup')).toBeVisible();
  await captureAt200Percent(page, 'filters');
  await page.reload();

  await page.getByRole('tab', { name: /^People/ }).click();
  await getButton(page, /^Friend requests/).click();
  await expect(getButton(page, /^Accept/)).toBeVisible();
  await captureAt200Percent(page, 'friend-requests');
});
