import {
  callApi,
  createGroup,
  expect,
  makeFriends,
  sendFriendRequest,
  sendText,
  sendVoice,
  test,
} from './support';
import { getChat } from './support/chats';
import { getButton } from './support/controls';
import { openConversation, typeMessage } from './support/messages';
import { restartOffline, setAirplaneMode } from './support/offline';
import { createUsers, getPersonRow, openFriendRequests } from './support/people';
import { holdToRecord } from './support/recording';

const getBubbles = (page) => page.getByTestId('message-bubble');
const getClocks = (page) => page.getByRole('img', { name: 'Waiting to send' });

async function createChat() {
  const [mira, samir] = await createUsers('Mira Kova', 'Samir Aziz');
  return { mira, samir, conversation: await makeFriends(mira, samir) };
}

async function fetchMessages(user, conversation) {
  return (await callApi(user, 'GET', `/conversations/${conversation.id}/messages`)).items;
}

test('acceptance 10: a text sent in airplane mode shows a clock, then sends', async ({
  openApp,
}) => {
  const { mira, samir, conversation } = await createChat();
  const page = await openApp(mira);
  await openConversation(page, 'Samir Aziz');
  await setAirplaneMode(page, true);

  await typeMessage(page, 'Save me a seat');
  await expect(getClocks(page)).toBeVisible();
  await setAirplaneMode(page, false);

  await expect(getClocks(page)).toBeHidden();
  await expect(getBubbles(page)).toHaveText([/Save me a seat/]);
  expect(await fetchMessages(samir, conversation)).toMatchObject([{ text: 'Save me a seat' }]);
});

test('acceptance 10: text, voice and text keep their order through an offline restart', async ({
  openApp,
}) => {
  const { mira, samir } = await createChat();
  const page = await openApp(mira);
  await openConversation(page, 'Samir Aziz');
  await setAirplaneMode(page, true);
  await typeMessage(page, 'Before the recording');
  await holdToRecord(page, 5);
  await expect(getClocks(page)).toHaveCount(2);
  await typeMessage(page, 'After the recording');

  await restartOffline(page);
  await openConversation(page, 'Samir Aziz');
  await expect(getClocks(page)).toHaveCount(3);
  await setAirplaneMode(page, false);

  await expect(getClocks(page)).toHaveCount(0);
  const recipientPage = await openApp(samir);
  await openConversation(recipientPage, 'Mira Kova');
  const newestFirst = [/After the recording/, /station/i, /Before the recording/];
  await expect(getBubbles(recipientPage)).toHaveText(newestFirst, { timeout: 30_000 });
  await expect(getBubbles(page)).toHaveText(newestFirst);
});

test('a cold start without a network shows Chats and messages, and plays heard audio', async ({
  openApp,
}) => {
  const { mira, samir, conversation } = await createChat();
  await sendVoice(samir, conversation, 'The tickets are on the kitchen table, next to the keys.');
  await sendText(samir, conversation, 'Did you hear that?');
  const page = await openApp(mira);
  await openConversation(page, 'Samir Aziz');
  const download = page.waitForEvent('requestfinished', (request) =>
    request.url().endsWith('/audio'),
  );
  await getButton(getBubbles(page), 'Play voice message').click();
  await download;
  await expect(getButton(getBubbles(page), 'Play voice message')).toBeVisible();
  await setAirplaneMode(page, true);

  await restartOffline(page);

  await expect(getChat(page, 'Samir Aziz')).toContainText('Did you hear that?');
  await openConversation(page, 'Samir Aziz');
  await expect(getBubbles(page)).toHaveCount(2);
  await getButton(getBubbles(page), 'Play voice message').click();
  const position = page.getByRole('slider', { name: 'Playback position' });
  await expect(position).toHaveAttribute('aria-valuenow', /^[1-9]/);
});

test('a reconnect brings every change that was missed', async ({ openApp }) => {
  const { mira, samir, conversation } = await createChat();
  const group = await createGroup(samir, 'Lisbon trip', [mira]);
  const regretted = await sendText(samir, conversation, 'Forget this');
  const page = await openApp(mira);
  await expect(getChat(page, 'Lisbon trip')).toBeVisible();
  await openConversation(page, 'Samir Aziz');
  await expect(getBubbles(page)).toHaveText([/Forget this/]);

  await setAirplaneMode(page, true);
  await sendText(samir, conversation, 'Are you there?');
  await sendVoice(samir, conversation, 'Meet me at the station.');
  await callApi(samir, 'DELETE', `/messages/${regretted.id}`);
  await callApi(samir, 'DELETE', `/conversations/${group.id}/members/${mira.id}`);
  await setAirplaneMode(page, false);

  await expect(getBubbles(page).getByText('Are you there?')).toBeVisible();
  await expect(getBubbles(page).getByText(/station/i)).toBeVisible({ timeout: 30_000 });
  await expect(page.getByText('Message deleted')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getChat(page, 'Samir Aziz')).toBeVisible();
  await expect(getChat(page, 'Lisbon trip')).toBeHidden();
});

test('a reconnect brings a friend request that was missed', async ({ openApp }) => {
  const [mira, kenji] = await createUsers('Mira Kova', 'Kenji Sato');
  const page = await openApp(mira);
  await openFriendRequests(page);
  await setAirplaneMode(page, true);

  await sendFriendRequest(kenji, mira);
  await setAirplaneMode(page, false);

  await expect(getButton(getPersonRow(page, kenji), 'Accept, Kenji Sato')).toBeVisible();
});

test("a read made offline clears the count on the user's other device", async ({ openApp }) => {
  const { mira, samir, conversation } = await createChat();
  await sendText(samir, conversation, 'One');
  await sendText(samir, conversation, 'Two');
  const otherDevice = await openApp(mira);
  const page = await openApp(mira);
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('timeline')),
  );
  await setAirplaneMode(page, true);

  await openConversation(page, 'Samir Aziz');
  await expect(getBubbles(page)).toHaveCount(2);
  await expect(getChat(otherDevice, 'Samir Aziz')).toHaveAccessibleName(/2 unread/);
  await setAirplaneMode(page, false);

  await expect(getChat(otherDevice, 'Samir Aziz')).not.toHaveAccessibleName(/unread/);
});

test("a sent message appears once on the user's other device", async ({ openApp }) => {
  const { mira } = await createChat();
  const otherDevice = await openApp(mira);
  await openConversation(otherDevice, 'Samir Aziz');
  const page = await openApp(mira);
  await openConversation(page, 'Samir Aziz');

  await typeMessage(page, 'From my phone');

  await expect(getBubbles(otherDevice)).toHaveText([/From my phone/]);
  await expect(getBubbles(page)).toHaveText([/From my phone/]);
});

test('an upload whose response is lost leaves one message and no clock', async ({ openApp }) => {
  const { mira, samir, conversation } = await createChat();
  const page = await openApp(mira, {
    // Without the socket no event confirms the message, so only a second upload can.
    beforeLoad: (newPage) => newPage.routeWebSocket(/socket\.io/, (socket) => socket.close()),
  });
  await openConversation(page, 'Samir Aziz');
  await page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    window.uploadCount = 0;
    XMLHttpRequest.prototype.send = function sendAndLoseResponse(body) {
      if (body instanceof FormData && (window.uploadCount += 1) === 1) {
        this.onloadend = () => this.onerror(new ProgressEvent('error'));
      }
      send.call(this, body);
    };
  });

  await holdToRecord(page, 2);

  await page.waitForFunction(() => window.uploadCount === 2);
  await expect(page.getByRole('img', { name: 'Sent', exact: true })).toBeVisible();
  await expect(getBubbles(page)).toHaveCount(1);
  expect(await fetchMessages(samir, conversation)).toHaveLength(1);
});

test('a refused message offers Retry, which sends it once that is possible', async ({
  openApp,
}) => {
  const { mira, samir, conversation } = await createChat();
  const page = await openApp(mira);
  await openConversation(page, 'Samir Aziz');
  await setAirplaneMode(page, true);
  await typeMessage(page, 'Still there?');
  await callApi(samir, 'PUT', `/blocks/${mira.id}`);
  await setAirplaneMode(page, false);
  await expect(page.getByRole('img', { name: 'Not sent' })).toBeVisible();
  await expect(page.getByText("You can't reach this person.")).toBeVisible();
  await expect(getButton(page, 'Delete')).toBeVisible();

  await callApi(samir, 'DELETE', `/blocks/${mira.id}`);
  await getButton(page, 'Retry').click();

  await expect(page.getByRole('img', { name: 'Sent', exact: true })).toBeVisible();
  expect(await fetchMessages(samir, conversation)).toMatchObject([{ text: 'Still there?' }]);
});

test('a pending bubble becomes the sent one without leaving the screen', async ({ openApp }) => {
  const { mira } = await createChat();
  const page = await openApp(mira);
  await openConversation(page, 'Samir Aziz');
  await setAirplaneMode(page, true);
  await typeMessage(page, 'No flicker');
  const pendingBubble = await getBubbles(page).elementHandle();

  await setAirplaneMode(page, false);

  await expect(page.getByRole('img', { name: 'Sent', exact: true })).toBeVisible();
  expect(await pendingBubble.evaluate((element) => element.isConnected)).toBe(true);
});
