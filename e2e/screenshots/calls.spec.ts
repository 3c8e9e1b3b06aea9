import { capture, createGroup, expect, makeFriends, test } from '../support';
import { expectAudio, expectVideo, observeConnections } from '../support/call-media';
import { answerCall, callWithoutApp, getControl, startCall } from '../support/calls';
import { setPreferences } from '../support/chats';
import { getButton } from '../support/controls';
import { openConversation } from '../support/messages';
import { setAirplaneMode } from '../support/offline';
import { createUsers } from '../support/people';

const OBSERVED = { beforeLoad: observeConnections };
const NAMES = ['Mira Kova', 'Lucía Ortega', 'Kenji Sato', 'Tomás Silva', 'Amara Diallo'];
const MORE_NAMES = ['Noor Haddad', 'Maximiliana Hohenberg', 'Sam Reed', 'Ana Lima'];

test('direct call', async ({ openApp }) => {
  test.slow();
  const [mira, lucia] = await createUsers(...NAMES.slice(0, 2));
  await makeFriends(mira, lucia);
  const [caller, callee] = [await openApp(mira, OBSERVED), await openApp(lucia, OBSERVED)];
  await openConversation(caller, 'Lucía Ortega');
  await getButton(caller, 'Call').click();
  await capture(caller, 'call-choice');
  await getButton(caller, 'Audio call').click();
  await expect(caller.getByText('Ringing…')).toBeVisible();
  await Promise.all([capture(caller, 'call-outgoing'), capture(callee, 'call-incoming')]);
  await answerCall(callee);
  await expectAudio(caller);
  await getControl(callee, 'Mute').click();
  await capture(caller, 'call-audio');
  await getButton(caller, 'Minimize call').click();
  await capture(caller, 'call-minimized');
  await getButton(caller, 'Return to call with Lucía Ortega').click();
  await setAirplaneMode(caller, true);
  await capture(caller, 'call-reconnecting');
  await setAirplaneMode(caller, false);
  for (const page of [caller, callee]) await getControl(page, 'Camera').click();
  await expectVideo(caller);
  await capture(caller, 'call-video');
});

test('group call', async ({ openApp }) => {
  test.slow();
  const [mira, lucia, kenji, tomas, ...others] = await createUsers(...NAMES, ...MORE_NAMES);
  const group = await createGroup(mira, 'Lisbon trip', [lucia, kenji, tomas, ...others]);
  const [caller, callee] = [await openApp(mira, OBSERVED), await openApp(lucia, OBSERVED)];
  await startCall(caller, 'Lisbon trip', 'Video');
  await expect(getButton(callee, 'Audio only')).toBeVisible();
  await Promise.all([
    capture(caller, 'call-outgoing-video'),
    capture(callee, 'call-incoming-group'),
  ]);
  await getButton(callee, 'Audio only').click();
  await callWithoutApp(kenji, group, { muted: true });
  await callWithoutApp(tomas, group);
  await expect(caller.getByRole('img', { name: /Speaking$/ })).toBeVisible({ timeout: 60_000 });
  await capture(caller, 'call-group');
  for (const user of others.slice(0, 4)) await callWithoutApp(user, group);
  await capture(caller, 'call-group-of-eight');
});

test('full call', async ({ openApp }) => {
  const [mira, ...others] = await createUsers(...NAMES, ...MORE_NAMES);
  const group = await createGroup(mira, 'Lisbon trip', others);
  await setPreferences(mira, group, { muted: true });
  for (const user of others) await callWithoutApp(user, group);
  const page = await openConversation(await openApp(mira, OBSERVED), 'Lisbon trip');
  await capture(page, 'call-join');
  await getButton(page, 'Join').click();
  await expect(page.getByText('Call is full')).toBeVisible();
  await capture(page, 'call-full');
});

test('busy callee and refused permissions', async ({ openApp }) => {
  const [mira, lucia, kenji] = await createUsers(...NAMES.slice(0, 3));
  await makeFriends(mira, lucia);
  const page = await openApp(mira, { ...OBSERVED, permissions: [] });
  await startCall(page, 'Lucía Ortega', 'Video');
  await expect(page.getByText('Calls need the microphone.')).toBeVisible();
  await capture(page, 'call-microphone-refused');

  await page.context().grantPermissions(['microphone']);
  await getButton(page, 'Close').click();
  await getButton(page, 'Call').click();
  await getButton(page, 'Video call').click();
  await expect(page.getByText('Ringing…')).toBeVisible();
  await callWithoutApp(lucia, await makeFriends(mira, lucia));
  await expect(page.getByText('Connecting…')).toBeVisible();
  await capture(page, 'call-connecting-without-camera');

  await getButton(page, 'End').click();
  await getButton(page, 'Call').click();
  await callWithoutApp(lucia, await makeFriends(lucia, kenji));
  await getButton(page, 'Audio call').click();
  await expect(page.getByText('On another call')).toBeVisible();
  await capture(page, 'call-busy');
});
