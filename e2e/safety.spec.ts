import { createGroup, expect, makeFriends, sendText, test } from './support';
import { getChat } from './support/chats';
import { confirmDialog, getButton } from './support/controls';
import { createUsers, openProfile } from './support/people';

test('blocking hides the words of that person in a group preview', async ({ openApp }) => {
  const [mira, samir] = await createUsers('Mira Kova', 'Samir Aziz');
  await sendText(samir, await createGroup(mira, 'Book club', [samir]), 'Buy my course');
  const otherDevice = await openApp(mira);
  await expect(getChat(otherDevice, 'Book club')).toContainText('Buy my course');
  const page = await openApp(mira);

  await openProfile(page, samir);
  await getButton(page, 'Block').click();
  await confirmDialog(page, 'Block');

  await expect(getButton(page, 'Unblock')).toBeVisible();
  await expect(getChat(otherDevice, 'Book club')).toContainText('Message from a blocked person');
});

test('a report can also block, and unblocking restores Message', async ({ openApp }) => {
  const [mira, samir] = await createUsers('Mira Kova', 'Samir Aziz');
  await makeFriends(mira, samir);
  const page = await openApp(mira);
  await openProfile(page, samir);

  await getButton(page, 'Report').click();
  await getButton(page, 'Spam or scam').click();
  await page.getByRole('textbox', { name: 'Details (optional)' }).fill('Sells a course');
  await page.getByRole('switch', { name: 'Also block Samir Aziz' }).click();
  await getButton(page, 'Send report').click();

  await expect(page.getByText('Thank you. Your report was sent.')).toBeVisible();
  await getButton(page, 'Unblock').click();
  await expect(getButton(page, 'Message')).toBeVisible();
});
