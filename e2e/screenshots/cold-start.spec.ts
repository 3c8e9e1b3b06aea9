import { capture, expect, makeFriends, sendText, sendVoice, test } from '../support';
import { getChat } from '../support/chats';
import { getButton, openTab } from '../support/controls';
import { restartOffline, setAirplaneMode } from '../support/offline';
import { createUsers } from '../support/people';

test('a cold start without a network', async ({ openApp }) => {
  const [mira, samir] = await createUsers('Mira Kova', 'Samir Aziz');
  const conversation = await makeFriends(mira, samir);
  await sendVoice(samir, conversation, 'The train leaves the station at seven.');
  await sendText(samir, conversation, 'Shall I wait for you?');
  const page = await openApp(mira);
  await getChat(page, 'Samir Aziz').click();
  await expect(page.getByText(/station/i)).toBeVisible({ timeout: 30_000 });
  await setAirplaneMode(page, true);
  await page.getByRole('textbox', { name: 'Message' }).fill('Save me a seat');
  await getButton(page, 'Send').click();

  await restartOffline(page);

  await capture(page, 'cold-start-chats');
  await getChat(page, 'Samir Aziz').click();
  await capture(page, 'cold-start-conversation');
  await getButton(page, 'Back').click();
  await openTab(page, 'People');
  await capture(page, 'cold-start-people');
  await openTab(page, 'Settings');
  await capture(page, 'cold-start-settings');
});
