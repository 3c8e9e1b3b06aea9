import { capture, expect, makeFriends, sendText, sendVoice, test } from '../support';
import { getChat } from '../support/chats';
import { createTripGroup, searchMessages } from '../support/messages';

test('Search in each state', async ({ openApp }) => {
  const { mira, lucia, kenji, amara, group } = await createTripGroup();
  await sendText(kenji, await makeFriends(mira, kenji), 'Concert tickets go on sale at ten');
  await sendVoice(amara, group, 'Your uncle has two spare tickets for Sunday');
  await sendVoice(lucia, group, 'I got the tickets! We land on Friday at six');
  const page = await openApp(mira);
  await expect(getChat(page, 'Lisbon trip')).toContainText('Friday', { timeout: 60_000 });
  await searchMessages(page, '');
  await capture(page, 'search-intro');

  await page.getByRole('searchbox').fill('tickets');
  await expect(page.getByRole('heading', { name: '3 messages' })).toBeVisible();
  await capture(page, 'search');

  await page.getByRole('searchbox').fill('passport');
  await expect(page.getByText('No messages found')).toBeVisible();
  await capture(page, 'search-empty');

  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('dinner');
  await expect(page.getByText("You're offline")).toBeVisible();
  await capture(page, 'search-offline');
});
