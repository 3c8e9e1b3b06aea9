import { callApi, expect, makeFriends, sendText, sendVoice, test } from './support';
import { getChat } from './support/chats';
import { getButton } from './support/controls';
import {
  getMessageText,
  openConversation,
  scrollMessages,
  sendNotes,
  typeMessage,
} from './support/messages';
import { createUsers } from './support/people';

async function createChat() {
  const [mira, tomas] = await createUsers('Mira Kova', 'Tomás Silva');
  return { mira, tomas, conversation: await makeFriends(mira, tomas) };
}

const getTop = async (locator) => (await locator.boundingBox()).y;

test('a quote jumps to its parent 400 rows back, and a button returns to the latest', async ({
  openApp,
}) => {
  test.slow();
  const { mira, conversation } = await createChat();
  const parent = await sendText(mira, conversation, 'The key is under the mat');
  await sendNotes(mira, conversation, 400);
  await sendText(mira, conversation, 'As I said', { parentId: parent.id });
  const page = await openConversation(await openApp(mira), 'Tomás Silva');

  await getButton(page, 'Reply to You: The key is under the mat').click();
  await expect(getMessageText(page, 'The key is under the mat')).toBeInViewport();
  await expect(page.getByTestId('message-highlight')).toBeInViewport();
  await getButton(page, 'Jump to latest').click();

  await expect(getMessageText(page, 'As I said')).toBeInViewport();
});

test('300 unread messages open at the first, and only those seen become read', async ({
  openApp,
}) => {
  test.slow();
  const { mira, tomas, conversation } = await createChat();
  await sendNotes(tomas, conversation, 300);

  const page = await openConversation(await openApp(mira), 'Tomás Silva');

  await expect(page.getByText('300 unread messages')).toBeInViewport();
  await expect(getMessageText(page, 'Note 1')).toBeInViewport();
  await expect(page.getByRole('button', { name: /^2[89]\d new$/ })).toBeVisible();
});

test('a row stays put while a transcript grows and two messages arrive', async ({ openApp }) => {
  const { mira, tomas, conversation } = await createChat();
  await sendNotes(mira, conversation, 45);
  const voice = await sendVoice(tomas, conversation, 'Good morning');
  const page = await openConversation(await openApp(mira), 'Tomás Silva');
  await expect(getMessageText(page, /morning/i)).toBeInViewport({ timeout: 30_000 });
  const row = getMessageText(page, 'Note 5');
  await expect(async () => {
    await scrollMessages(page, 300);
    await expect(row).toBeInViewport({ timeout: 500 });
  }).toPass();
  const top = await getTop(row);

  const transcript = 'Good morning to you and to everyone at home. '.repeat(4);
  await callApi(tomas, 'PUT', `/messages/${voice.id}/transcript`, { transcript });
  await sendText(tomas, conversation, 'One more thing');
  await sendText(tomas, conversation, 'And another');

  await expect(getButton(page, '2 new')).toBeVisible();
  await expect.poll(() => getTop(row)).toBeCloseTo(top, 0);
  await getButton(page, '2 new').click();
  await expect(getMessageText(page, 'And another')).toBeInViewport();
});

test('scrolling up loads older pages down to the first message', async ({ openApp }) => {
  const { mira, conversation } = await createChat();
  await sendNotes(mira, conversation, 110);
  const page = await openConversation(await openApp(mira), 'Tomás Silva');

  await expect(async () => {
    await scrollMessages(page, 2000);
    await expect(getMessageText(page, 'Note 1')).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [100] });
});

test('sending from older messages returns to the latest', async ({ openApp }) => {
  const { mira, tomas, conversation } = await createChat();
  await sendNotes(tomas, conversation, 80);
  const page = await openConversation(await openApp(mira), 'Tomás Silva');
  await expect(page.getByText('80 unread messages')).toBeInViewport();

  await typeMessage(page, 'Back now');

  await expect(getMessageText(page, 'Back now')).toBeInViewport();
  await getButton(page, 'Back').click();
  await expect(getChat(page, 'Tomás Silva')).not.toHaveAccessibleName(/unread/);
});
