import { callApi, capture, expect, makeFriends, sendText, sendVoice, test } from '../support';
import { getChat } from '../support/chats';
import { getButton } from '../support/controls';
import {
  chooseMessageAction,
  createTripGroup,
  getBubble,
  getMessageText,
  openConversation,
  openMessageMenu,
  scrollMessages,
  sendTripTexts,
  setEmotion,
  typeMessage,
} from '../support/messages';
import { createUsers } from '../support/people';

const MESSAGES_ROUTE = '**/conversations/*/messages?*';
const TRANSCRIPT_TIMEOUT = { timeout: 60_000 };

test('a group conversation and its menus', async ({ openApp }) => {
  const { mira, lucia, kenji, group } = await createTripGroup();
  const page = await openConversation(await openApp(mira), 'Lisbon trip');
  const tickets = await sendVoice(lucia, group, 'I got the tickets! We land on Friday at six.');
  const table = await sendText(mira, group, "Perfect, I'll book a table", { parentId: tickets.id });
  await sendText(lucia, group, 'O restaurante fica perto do rio.');
  const question = await sendVoice(kenji, group, 'Wait, this Friday?', { filter: 'radio' });
  await expect(getMessageText(page, /this Friday/i)).toBeVisible(TRANSCRIPT_TIMEOUT);
  await setEmotion(lucia, tickets, 'joy');
  await setEmotion(mira, table, 'calm');
  await setEmotion(kenji, question, 'surprise');
  await callApi(lucia, 'PUT', `/messages/${table.id}/reaction`, { emoji: '❤️' });
  await callApi(mira, 'PUT', `/messages/${question.id}/reaction`, { emoji: '😂' });
  await capture(page, 'conversation');

  await openMessageMenu(page, /this Friday/i);
  await capture(page, 'conversation-message-menu');

  await page.getByRole('menuitem', { name: 'Reply' }).click();
  await capture(page, 'conversation-reply');

  await getButton(page, 'More').click();
  await capture(page, 'conversation-menu');
});

test('texts of every shape', async ({ openApp }) => {
  const [mira, noor] = await createUsers('Mira Kova', 'Noor Haddad');
  const conversation = await makeFriends(mira, noor);
  const page = await openConversation(await openApp(mira), 'Noor Haddad');
  await expect(page.getByRole('heading', { name: 'Say hello' })).toBeVisible();
  await capture(page, 'conversation-empty');

  await sendText(noor, conversation, 'Hi');
  await sendText(noor, conversation, 'Menu: https://example.com/a-very-long-path/red-house?day=2');
  const arabic = await sendText(noor, conversation, 'أرسل PDF الآن!');
  await sendText(mira, conversation, 'On its way', { parentId: arabic.id });
  await sendText(mira, conversation, 'ok');
  const mistake = await sendText(noor, conversation, 'Wrong chat');
  await sendText(mira, conversation, 'What was that?', { parentId: mistake.id });
  await callApi(noor, 'DELETE', `/messages/${mistake.id}`);
  await sendText(noor, conversation, '🎉');
  await capture(page, 'conversation-texts');

  await callApi(mira, 'PUT', `/blocks/${noor.id}`);
  await expect(getButton(page, 'Unblock')).toBeVisible();
  await capture(page, 'conversation-blocked');
});

test('transcript states, offline', async ({ openApp }) => {
  const { mira, lucia, kenji, amara, group } = await createTripGroup();
  await sendVoice(amara, group, 'Hello there');
  await sendVoice(kenji, group, 'Hello again', { language: 'ja' });
  await sendVoice(lucia, group, 'Hello once more');
  const statuses = { [amara.id]: 'failed', [lucia.id]: 'pending' };
  const page = await openApp(mira, {
    beforeLoad: (page) =>
      page.route(MESSAGES_ROUTE, async (route) => {
        const response = await route.fetch();
        const json = await response.json();
        for (const message of json.items.filter(({ kind }) => kind === 'voice')) {
          const transcriptStatus = statuses[message.senderId] ?? 'unsupported';
          Object.assign(message, {
            transcriptStatus,
            transcript: null,
            emotion: null,
            revision: 1000,
          });
        }
        await route.fulfill({ response, json });
      }),
  });
  await openConversation(page, 'Lisbon trip');
  await expect(page.getByText('Transcript unavailable')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('switch', { name: 'Speak' }).click();
  await typeMessage(page, 'running late');
  await capture(page, 'conversation-offline');
});

test('an own voice message and its sheets', async ({ openApp }) => {
  const [mira, noor] = await createUsers('Mira Kova', 'Noor Haddad');
  const conversation = await makeFriends(mira, noor);
  await sendVoice(
    mira,
    conversation,
    'We land on Friday at six, so dinner by the river. '.repeat(7),
  );
  const page = await openConversation(await openApp(mira), 'Noor Haddad');
  await expect(getButton(page, 'Show more')).toBeVisible(TRANSCRIPT_TIMEOUT);
  await callApi(noor, 'PUT', `/blocks/${mira.id}`);
  await typeMessage(page, 'Are you there?');
  await expect(getBubble(page, 'Are you there?').getByLabel('Not sent')).toBeVisible();
  await capture(page, 'conversation-refused');

  await openMessageMenu(page, /Friday/);
  await capture(page, 'conversation-own-message-menu');

  await page.getByRole('menuitem', { name: 'Correct transcript' }).click();
  await capture(page, 'conversation-correction');

  await page.reload();
  await chooseMessageAction(page, /Friday/, 'Change emotion');
  await capture(page, 'conversation-emotion');
});

test('unread messages and their summary', async ({ openApp }) => {
  const { mira, lucia, kenji, amara, group } = await createTripGroup();
  await sendTripTexts([lucia, kenji, amara], group);
  const page = await openConversation(await openApp(mira), 'Lisbon trip');
  await expect(page.getByText('25 unread messages')).toBeInViewport();
  await scrollMessages(page, 400);
  await capture(page, 'conversation-unread');

  await page.getByRole('button', { name: /^Catch me up/ }).click();
  await expect(getButton(page, 'Regenerate')).toBeVisible();
  await capture(page, 'summary');

  await getButton(page, 'Regenerate').click();
  await expect(page.getByRole('button', { name: /^Regenerate in/ })).toBeVisible();
  await capture(page, 'summary-countdown');
});

test('loading, error and no access', async ({ openApp }) => {
  const { mira, lucia, group } = await createTripGroup();
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  const page = await openApp(mira, {
    beforeLoad: (page) =>
      page.route(MESSAGES_ROUTE, async (route) => {
        await failure;
        await route.abort();
      }),
  });
  await getChat(page, 'Lisbon trip').click();
  await capture(page, 'conversation-loading');

  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'conversation-error');

  await callApi(lucia, 'DELETE', `/conversations/${group.id}/members/${mira.id}`);
  await expect(getButton(page, 'Back to Chats')).toBeVisible();
  await capture(page, 'conversation-no-access');
});
