import { callApi, expect, sendText, sendVoice, test } from './support';
import { getChat } from './support/chats';
import { getButton } from './support/controls';
import { createTripGroup, getMessageText, searchMessages, sendNotes } from './support/messages';

test('a result highlights its match and opens at its message', async ({ openApp }) => {
  const { mira, lucia, group } = await createTripGroup();
  await sendNotes(mira, group, 30);
  await sendText(lucia, group, 'The café opens at nine');
  await sendNotes(mira, group, 60);
  const page = await openApp(mira);

  await searchMessages(page, 'CAFE');
  await expect(page.getByTestId('search-match')).toHaveText('café');
  await page.getByTestId('search-match').click();

  await expect(page.getByTestId('message-highlight')).toBeInViewport();
  await expect(getMessageText(page, 'The café opens at nine')).toBeInViewport();
});

test('a voice message is found by its transcript and plays in place', async ({ openApp }) => {
  const { mira, lucia, group } = await createTripGroup();
  await sendVoice(
    lucia,
    group,
    'I got the tickets. We land on Friday at six, so dinner by the river.',
  );
  const page = await openApp(mira);
  await expect(getChat(page, 'Lisbon trip')).toContainText('tickets', { timeout: 30_000 });

  await searchMessages(page, 'tickets');
  await getButton(page.getByTestId('search-result'), 'Play voice message').click();

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', /^[1-5]$/);
});

test('scrolling loads the next page of results', async ({ openApp }) => {
  const { mira, lucia, group } = await createTripGroup();
  await sendNotes(lucia, group, 35);
  const page = await openApp(mira);
  await searchMessages(page, 'note');
  await page.getByTestId('search-result').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByRole('heading', { name: '35 messages' })).toBeAttached({ timeout: 500 });
  }).toPass();
});

test('a deleted message leaves the results', async ({ openApp }) => {
  const { mira, lucia, group } = await createTripGroup();
  const message = await sendText(lucia, group, 'The door code is 5509');
  const page = await openApp(mira);
  await searchMessages(page, 'door');
  await expect(page.getByTestId('search-result')).toBeVisible();

  await callApi(lucia, 'DELETE', `/messages/${message.id}`);

  await expect(page.getByText('No messages found')).toBeVisible();
});
