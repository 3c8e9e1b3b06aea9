import { capture, createGroup, createUser, expect, makeFriends, test } from '../support';
import { openGroupSettings } from '../support/chats';
import { getButton } from '../support/controls';
import { createUsers } from '../support/people';

test('New group, Group settings and their sheets', async ({ openApp }) => {
  const mira = await createUser('Mira Kova');
  const members = [
    await createUser('Lucía Ortega', { language: 'es' }),
    await createUser('Kenji Sato', { language: 'ja' }),
    await createUser('Tomás Silva', { language: 'pt' }),
  ];
  await createGroup(mira, 'Lisbon trip', members);
  for (const friend of await createUsers('Amara Diallo', 'Noor Haddad', 'Samir Aziz')) {
    await makeFriends(mira, friend);
  }
  const page = await openApp(mira);

  await getButton(page, 'New group').click();
  await page.getByRole('checkbox', { name: 'Amara Diallo' }).click();
  await page.getByRole('checkbox', { name: 'Kenji Sato' }).click();
  await getButton(page, 'Create group').click();
  await capture(page, 'new-group-invalid');
  await page.getByRole('textbox', { name: 'Group name' }).fill('Weekend climbers');
  await capture(page, 'new-group');

  await page.goto('/');
  await openGroupSettings(page, 'Lisbon trip');
  await expect(page.getByText('Português')).toBeVisible();
  await capture(page, 'group-settings');

  await getButton(page, 'Rename Lisbon trip').click();
  await capture(page, 'group-rename');
  await getButton(page, 'Save').click();

  await getButton(page, 'Add members').click();
  await getButton(page, 'Add Noor Haddad').click();
  await expect(getButton(page, 'Added')).toBeVisible();
  await capture(page, 'group-add-members');
});

test('Group settings offline for a member, with long names', async ({ openApp }) => {
  const [max, mira] = await createUsers('Maximiliane von Hohenzollern-Sigmaringen', 'Mira Kova');
  const name = 'Class of 2009 reunion planning committee';
  await createGroup(max, name, [mira]);
  const page = await openApp(mira);
  await openGroupSettings(page, name);
  await expect(page.getByText('Owner')).toBeVisible();
  await page.context().setOffline(true);
  await capture(page, 'group-settings-member');
});

test('New group without friends', async ({ openApp }) => {
  const page = await openApp(await createUser('Mira Kova'));
  await getButton(page, 'New group').click();
  await expect(page.getByText('Add a friend first')).toBeVisible();
  await capture(page, 'new-group-empty');
});
