import { createGroup, expect, makeFriends, test } from './support';
import { observeConnections } from './support/call-media';
import { answerCall, callWithoutApp, startCall } from './support/calls';
import { getChat, setPreferences } from './support/chats';
import { getButton } from './support/controls';
import { openConversation } from './support/messages';
import { setAirplaneMode } from './support/offline';
import { createUsers } from './support/people';
import { lockRecording, waitForRecordedSeconds } from './support/recording';

const OBSERVED = { beforeLoad: observeConnections };

async function createFriends() {
  const [mira, lucia] = await createUsers('Mira Kova', 'Lucía Ortega');
  return { mira, lucia, conversation: await makeFriends(mira, lucia) };
}

async function openChats(openApp, user, options = {}) {
  const page = await openApp(user, { ...OBSERVED, ...options });
  await expect(page.getByRole('tablist')).toBeVisible({ timeout: 40_000 });
  return page;
}

test('the caller learns that the call was declined', async ({ openApp }) => {
  const { mira, lucia } = await createFriends();
  const [caller, callee] = [await openChats(openApp, mira), await openChats(openApp, lucia)];
  await startCall(caller, 'Lucía Ortega', 'Audio');

  await getButton(callee, 'Decline').click();

  await expect(caller.getByText('Call declined')).toBeVisible();
});

test('a cancelled call stops ringing and shows as missed', async ({ openApp }) => {
  const { mira, lucia } = await createFriends();
  const [caller, callee] = [await openChats(openApp, mira), await openChats(openApp, lucia)];
  await startCall(caller, 'Lucía Ortega', 'Audio');
  await expect(callee.getByText('Incoming audio call')).toBeVisible();

  await getButton(caller, 'End').click();

  await expect(getChat(callee, 'Mira Kova')).toContainText('Missed call');
});

test('an unanswered call ends after 45 seconds', async ({ openApp }) => {
  test.slow();
  const { mira, lucia } = await createFriends();
  const [caller, callee] = [await openChats(openApp, mira), await openChats(openApp, lucia)];

  await startCall(caller, 'Lucía Ortega', 'Audio');

  await expect(caller.getByRole('alert')).toHaveText('No answer', { timeout: 70_000 });
  await expect(getChat(callee, 'Mira Kova')).toContainText('Missed call');
});

test('answering on one phone stops the ring on the other', async ({ openApp }) => {
  const { mira, lucia, conversation } = await createFriends();
  const phones = [await openChats(openApp, lucia), await openChats(openApp, lucia)];
  await callWithoutApp(mira, conversation);
  await expect(getButton(phones[1], 'Answer')).toBeVisible();

  await answerCall(phones[0]);

  await expect(getChat(phones[1], 'Mira Kova')).toBeVisible();
});

test('an app that opens during a ring shows it', async ({ openApp }) => {
  const { mira, lucia, conversation } = await createFriends();
  const page = await openChats(openApp, lucia);
  await callWithoutApp(mira, conversation, { video: true });

  await page.reload();

  await expect(page.getByText('Incoming video call')).toBeVisible({ timeout: 40_000 });
});

test('an incoming call turns a recording into a draft', async ({ openApp }) => {
  const { mira, lucia, conversation } = await createFriends();
  const page = await openConversation(await openChats(openApp, lucia), 'Mira Kova');
  await lockRecording(page);
  await waitForRecordedSeconds(page, 2);

  await callWithoutApp(mira, conversation);
  await getButton(page, 'Decline').click();

  await expect(page.getByText('Recording was interrupted')).toBeVisible();
  await expect(getButton(page, 'Play voice message')).toBeVisible();
});

test('a refused microphone explains itself and links to Settings', async ({ openApp }) => {
  const { mira } = await createFriends();
  const page = await openChats(openApp, mira, { permissions: [] });

  await startCall(page, 'Lucía Ortega', 'Audio');

  await expect(page.getByText('Calls need the microphone.')).toBeVisible();
  await expect(getButton(page, 'Settings')).toBeVisible();
});

test('calling is disabled offline', async ({ openApp }) => {
  const { mira } = await createFriends();
  const page = await openConversation(await openChats(openApp, mira), 'Lucía Ortega');

  await setAirplaneMode(page, true);

  await expect(getButton(page, 'Call')).toBeDisabled();
});

test('a ninth person sees that the call is full', async ({ openApp }) => {
  const [mira, ...others] = await createUsers('Mira Kova', ...Array(8).fill('Sam Reed'));
  const group = await createGroup(mira, 'Choir', others);
  await setPreferences(mira, group, { muted: true });
  for (const user of others) await callWithoutApp(user, group);
  const page = await openConversation(await openChats(openApp, mira), 'Choir');

  await getButton(page, 'Join').click();

  await expect(page.getByText('Call is full')).toBeVisible();
});
