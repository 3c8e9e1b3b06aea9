import { callApi, createUser, expect, makeFriends, sendText, sendVoice, test } from './support';
import { confirmDialog, getButton } from './support/controls';
import {
  chooseMessageAction,
  getBubble,
  getMessageText,
  openConversation,
  openMessageMenu,
  swipeMessage,
  typeMessage,
} from './support/messages';

const TRANSCRIPT_TIMEOUT = { timeout: 30_000 };

/** Opens Mira's side of her conversation with Tomás. */
async function openChat(openApp, { language = 'en', ...options } = {}) {
  const mira = await createUser('Mira Kova', { language });
  const tomas = await createUser('Tomás Silva');
  const conversation = await makeFriends(mira, tomas);
  const page = await openApp(mira, options);
  await page.getByRole('button', { name: /^Tomás Silva,/ }).click();
  await expect(page.getByRole('heading', { name: 'Tomás Silva' })).toBeVisible();
  const openPeerPage = async () => openConversation(await openApp(tomas), 'Mira Kova');
  return { page, mira, tomas, conversation, openPeerPage };
}

for (const { engine, language, translation, tag } of [
  {
    engine: 'the real engine',
    language: 'pt',
    translation: /meio-dia/i,
    tag: 'Traduzida',
  },
  {
    engine: 'the Spanish stand-in',
    language: 'es',
    translation: 'Nos vemos al mediodía',
    tag: 'Traducido',
  },
]) {
  test(`acceptance 5: a text arrives translated by ${engine}, and its tag shows the original`, async ({
    openApp,
  }) => {
    const { page, openPeerPage } = await openChat(openApp, { language });

    await typeMessage(await openPeerPage(), 'see you at noon');
    await getBubble(page, translation).getByRole('button', { name: tag, exact: true }).click();

    await expect(getMessageText(page, 'see you at noon')).toBeVisible();
    await expect(getMessageText(page, translation)).toBeHidden();
  });
}

test('a swipe starts a reply, which is sent with its quote', async ({ openApp }) => {
  const { page, tomas, conversation } = await openChat(openApp);
  await sendText(tomas, conversation, 'Dinner by the river tonight?');

  await swipeMessage(page, 'Dinner by the river tonight?');
  await expect(page.getByText('Replying to Tomás')).toBeVisible();
  await typeMessage(page, 'Yes please');

  await expect(
    getButton(getBubble(page, 'Yes please'), 'Reply to Tomás: Dinner by the river tonight?'),
  ).toBeVisible();
  await expect(page.getByText('Replying to Tomás')).toBeHidden();
});

test('a reply to a message that was deleted meanwhile has a stub quote', async ({ openApp }) => {
  const { page, tomas, conversation } = await openChat(openApp);
  const parent = await sendText(tomas, conversation, 'The door code is 5509');
  await chooseMessageAction(page, 'The door code is 5509', 'Reply');

  await callApi(tomas, 'DELETE', `/messages/${parent.id}`);
  await typeMessage(page, 'Thanks');

  await expect(getBubble(page, 'Thanks')).toContainText('Message deleted');
  await expect(page.getByText('5509')).toHaveCount(0);
});

test('deleting a message erases it for the other member', async ({ openApp }) => {
  const { page, openPeerPage } = await openChat(openApp);
  const peerPage = await openPeerPage();
  await typeMessage(page, 'Wrong chat');
  await expect(getMessageText(peerPage, 'Wrong chat')).toBeVisible();

  await chooseMessageAction(page, 'Wrong chat', 'Delete');
  await confirmDialog(page, 'Delete');

  await expect(peerPage.getByTestId('message-bubble')).toHaveText('Message deleted');
});

test('a reaction reaches the sender, and a tap on it removes it', async ({ openApp }) => {
  const { page, tomas, conversation, openPeerPage } = await openChat(openApp);
  const peerPage = await openPeerPage();
  await sendText(tomas, conversation, 'I passed the exam');
  const reaction = { name: '🔥, 1 reaction' };

  await openMessageMenu(page, 'I passed the exam');
  await page.getByRole('checkbox', { name: 'React with 🔥' }).click();
  await expect(peerPage.getByRole('checkbox', reaction)).toBeVisible();
  await page.getByRole('checkbox', reaction).click();

  await expect(peerPage.getByRole('checkbox', reaction)).toBeHidden();
});

test('a corrected transcript replaces the old one for the other member', async ({ openApp }) => {
  const { page, mira, conversation, openPeerPage } = await openChat(openApp);
  const peerPage = await openPeerPage();
  await sendVoice(mira, conversation, 'The train leaves at seven');
  await expect(getMessageText(page, /train/i)).toBeVisible(TRANSCRIPT_TIMEOUT);

  await chooseMessageAction(page, /train/i, 'Correct transcript');
  await page.getByRole('textbox', { name: 'Transcript' }).fill('The tram leaves at eleven');
  await getButton(page, 'Save').click();

  await expect(getBubble(peerPage, 'The tram leaves at eleven')).toContainText('Corrected');
});

test('a recording marked with the wrong language is transcribed again', async ({ openApp }) => {
  const { page, mira, conversation } = await openChat(openApp);
  await sendVoice(mira, conversation, 'The train leaves at seven', { language: 'pt' });

  await page.getByText(/Portuguese can't be transcribed/).click({ delay: 600 });
  await page.getByRole('menuitem', { name: 'Change language' }).click();
  await page.getByRole('radio', { name: 'English' }).click();

  await expect(getMessageText(page, /train/i)).toBeVisible(TRANSCRIPT_TIMEOUT);
});

test('a detected emotion shows live on the bubble and the orb', async ({ openApp }) => {
  const { page, tomas, conversation } = await openChat(openApp);
  await expect(page.getByRole('img', { name: 'Mood: Neutral' })).toBeVisible();

  await sendText(tomas, conversation, 'I am so sad today');

  await expect(getBubble(page, 'I am so sad today')).toContainText('Sadness');
  await expect(page.getByRole('img', { name: 'Mood: Sadness' })).toBeVisible();
});

test('the sender clears an emotion', async ({ openApp }) => {
  const { page } = await openChat(openApp);
  await typeMessage(page, 'I am so sad today');

  await getButton(getBubble(page, 'I am so sad today'), 'Sadness').click();
  await page.getByRole('radio', { name: 'No emotion' }).click();

  await expect(getBubble(page, 'I am so sad today')).not.toContainText('Sadness');
  await expect(page.getByRole('img', { name: 'Mood: Neutral' })).toBeVisible();
});

test('a message is marked read once the other member has seen it', async ({ openApp }) => {
  const { page, openPeerPage } = await openChat(openApp);
  await typeMessage(page, 'Are you there?');
  await expect(page.getByRole('img', { name: 'Sent' })).toBeVisible();

  await openPeerPage();

  await expect(page.getByRole('img', { name: 'Read' })).toBeVisible();
});

test('the header shows that the other member is typing', async ({ openApp }) => {
  const { page, openPeerPage } = await openChat(openApp);
  const peerPage = await openPeerPage();

  await peerPage.getByRole('textbox', { name: 'Message' }).fill('Guess wh');

  await expect(page.getByText('typing…')).toBeVisible();
});

test('Arabic runs right to left in the bubble and in its quote', async ({ openApp }) => {
  const { page, mira, tomas, conversation } = await openChat(openApp);
  const text = 'أرسل PDF الآن!';

  const parent = await sendText(tomas, conversation, text);
  await sendText(mira, conversation, 'On its way', { parentId: parent.id });

  await expect(getMessageText(page, text)).toHaveCSS('direction', 'rtl');
  await expect(getBubble(page, 'On its way').getByText(text)).toHaveCSS('direction', 'rtl');
});
