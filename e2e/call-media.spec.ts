import { createGroup, expect, makeFriends, test } from './support';
import { expectAudio, expectVideo, getMediaStats, observeConnections } from './support/call-media';
import { answerCall, CALL_DURATION, getControl, startCall } from './support/calls';
import { setPreferences } from './support/chats';
import { getButton } from './support/controls';
import { openConversation } from './support/messages';
import { setAirplaneMode } from './support/offline';
import { createUsers } from './support/people';

const OBSERVED = { beforeLoad: observeConnections };

// Each page encodes and decodes video in software.
test.describe.configure({ mode: 'default', timeout: 240_000 });

async function openFriends(openApp, callerOptions = {}) {
  const [mira, lucia] = await createUsers('Mira Kova', 'Lucía Ortega');
  await makeFriends(mira, lucia);
  return [await openApp(mira, { ...OBSERVED, ...callerOptions }), await openApp(lucia, OBSERVED)];
}

async function connectFriends(openApp, kind, callerOptions = {}) {
  const [caller, callee] = await openFriends(openApp, callerOptions);
  await startCall(caller, 'Lucía Ortega', kind);
  await answerCall(callee);
  await expectAudio(caller);
  await expectAudio(callee);
  return [caller, callee];
}

test('an audio call carries sound both ways and ends with a system message', async ({
  openApp,
}) => {
  const [caller, callee] = await connectFriends(openApp, 'Audio');

  await getButton(callee, 'End').click();

  await expect(caller.getByText(/^Call · \d:\d\d$/).filter({ visible: true })).toBeVisible();
  expect(await getMediaStats(caller)).toEqual([]);
});

test('a video call carries frames both ways, also after switching cameras', async ({ openApp }) => {
  const [caller, callee] = await connectFriends(openApp, 'Video');
  await expectVideo(caller);
  await expectVideo(callee);

  await getButton(caller, 'Flip').click();

  await expectVideo(callee);
});

test('both sides of an audio call turn their cameras on at once', async ({ openApp }) => {
  const pages = await connectFriends(openApp, 'Audio');

  await Promise.all(pages.map((page) => getControl(page, 'Camera').click()));

  for (const page of pages) await expectVideo(page);
});

test('a refused camera explains itself and leaves audio and incoming video', async ({
  openApp,
}) => {
  const [caller] = await connectFriends(openApp, 'Video', { permissions: ['microphone'] });

  await expect(caller.getByText('Murmo can’t use your camera')).toBeVisible();
  await expectVideo(caller);
});

test('a call restarts ICE and continues after a network change', async ({ openApp }) => {
  const [caller, callee] = await connectFriends(openApp, 'Audio');
  const [{ iceUsername }] = await getMediaStats(caller);

  await setAirplaneMode(caller, true);
  await expect(caller.getByText('Reconnecting…')).toBeVisible();
  await setAirplaneMode(caller, false);

  await expect
    .poll(async () => (await getMediaStats(caller))[0]?.iceUsername ?? iceUsername)
    .not.toBe(iceUsername);
  await expectAudio(callee);
  await expect(caller.getByText(CALL_DURATION)).toBeVisible();
});

test('a minimized call continues, and its bar leads back to it', async ({ openApp }) => {
  const [caller, callee] = await connectFriends(openApp, 'Audio');

  await getButton(caller, 'Minimize call').click();
  await expectAudio(callee);
  await getButton(caller, 'Return to call with Lucía Ortega').click();

  await expect(getButton(caller, 'End')).toBeVisible();
});

test('three people see and hear each other after one joins late', async ({ openApp }) => {
  const [mira, lucia, kenji] = await createUsers('Mira Kova', 'Lucía Ortega', 'Kenji Sato');
  const group = await createGroup(mira, 'Lisbon trip', [lucia, kenji]);
  await setPreferences(kenji, group, { muted: true });
  const pages = [];
  for (const user of [mira, lucia, kenji]) pages.push(await openApp(user, OBSERVED));
  await openConversation(pages[2], 'Lisbon trip');
  await startCall(pages[0], 'Lisbon trip', 'Video');
  await answerCall(pages[1]);

  await expect(pages[2].getByText('Call in progress · 2 people')).toBeVisible({ timeout: 60_000 });
  await getButton(pages[2], 'Join').click();

  for (const page of pages) {
    await expectAudio(page, 2);
    await expectVideo(page, 2);
  }
  await expect(pages[0].getByRole('img', { name: /Speaking$/ })).toBeVisible();
});
