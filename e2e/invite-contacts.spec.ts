import { createUser, expect, test } from './support';
import { getButton, openTab } from './support/controls';
import { createUsers, refuseContacts, searchPeople } from './support/people';

async function requestContacts(page) {
  await openTab(page, 'People');
  await getButton(page, 'Invite contacts').click();
  await getButton(page, 'Show my contacts').click();
}

test('inviting a contact shares a link to the profile', async ({ openApp }) => {
  const mira = await createUser('Mira Kova');
  const page = await openApp(mira);
  await requestContacts(page);

  await page.getByRole('searchbox', { name: 'Search contacts' }).fill('chloe');
  await getButton(page, 'Invite, Chloé Marchand').click();

  await expect(getButton(page, 'Invite again, Chloé Marchand')).toBeVisible();
  expect(await page.evaluate(() => window.sharedMessages)).toEqual([
    expect.stringContaining(`murmo://people/${mira.handle}`),
  ]);
});

test('a refused contacts permission is explained, and search still works', async ({ openApp }) => {
  const [mira, samir] = await createUsers('Mira Kova', 'Samir Aziz');
  const page = await openApp(mira, { beforeLoad: refuseContacts });

  await requestContacts(page);

  await expect(page.getByText("Murmo can't see your contacts")).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await getButton(page, 'Back').click();
  await searchPeople(page, samir.handle);
  await expect(getButton(page, 'Add, Samir Aziz')).toBeVisible();
});
