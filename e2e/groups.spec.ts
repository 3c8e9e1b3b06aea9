import { callApi, createGroup, expect, makeFriends, test } from './support';
import { getChat, openGroupSettings } from './support/chats';
import { confirmDialog, getButton } from './support/controls';
import { createUsers, getPersonRow } from './support/people';

async function createLisbonTrip() {
  const users = await createUsers('Mira Kova', 'Lucía Ortega', 'Kenji Sato', 'Tomás Silva');
  const [mira, lucia, kenji, tomas] = users;
  const group = await createGroup(mira, 'Lisbon trip', [lucia, kenji, tomas]);
  return { mira, lucia, kenji, tomas, group };
}

test('acceptance 8: the owner removes a member', async ({ openApp }) => {
  const { mira, kenji } = await createLisbonTrip();
  const kenjiPage = await openApp(kenji);
  await expect(getChat(kenjiPage, 'Lisbon trip')).toBeVisible();
  const miraPage = await openApp(mira);
  await openGroupSettings(miraPage, 'Lisbon trip');

  await getButton(miraPage, 'Remove Kenji Sato').click();

  await expect(miraPage.getByText('3 of 50 members')).toBeVisible();
  await getButton(miraPage, 'Back').click();
  await expect(miraPage.getByText('You removed Kenji Sato')).toBeVisible();
  await expect(getChat(kenjiPage, 'Lisbon trip')).toBeHidden();
});

test('acceptance 9: the earliest member succeeds an owner who leaves', async ({ openApp }) => {
  const { mira, lucia } = await createLisbonTrip();
  const luciaPage = await openApp(lucia);
  await openGroupSettings(luciaPage, 'Lisbon trip');
  await expect(getPersonRow(luciaPage, mira)).toContainText('Owner');
  await expect(getButton(luciaPage, 'Remove Kenji Sato')).toBeHidden();
  const miraPage = await openApp(mira);
  await openGroupSettings(miraPage, 'Lisbon trip');

  await getButton(miraPage, 'Leave group').click();
  await expect(miraPage.getByText('Lucía Ortega will become the owner')).toBeVisible();
  await confirmDialog(miraPage, 'Leave');

  await expect(getPersonRow(luciaPage, lucia)).toContainText('Owner');
  await expect(getButton(luciaPage, 'Remove Kenji Sato')).toBeVisible();
  await expect(getButton(luciaPage, 'Remove Tomás Silva')).toBeVisible();
  await expect(getChat(miraPage, 'Kenji Sato')).toBeVisible();
  await expect(getChat(miraPage, 'Lisbon trip')).toBeHidden();
});

test('a removed member is taken from Group settings to Chats', async ({ openApp }) => {
  const { mira, kenji, group } = await createLisbonTrip();
  const page = await openApp(kenji);
  await openGroupSettings(page, 'Lisbon trip');
  await expect(page.getByText('4 of 50 members')).toBeVisible();

  await callApi(mira, 'DELETE', `/conversations/${group.id}/members/${kenji.id}`);

  await expect(getChat(page, 'Mira Kova')).toBeVisible();
  await expect(page.getByText('Lisbon trip')).toHaveCount(0);
});

test('a new group reaches the friends who were ticked', async ({ openApp }) => {
  const [mira, kenji] = await createUsers('Mira Kova', 'Kenji Sato');
  await makeFriends(mira, kenji);
  const kenjiPage = await openApp(kenji);
  const page = await openApp(mira);

  await getButton(page, 'New group').click();
  await page.getByRole('textbox', { name: 'Group name' }).fill('  Book club ');
  await page.getByRole('checkbox', { name: 'Kenji Sato' }).click();
  await getButton(page, 'Create group').click();

  await expect(page).toHaveURL(/\/conversations\//);
  await expect(getChat(kenjiPage, 'Book club')).toContainText('Mira created “Book club”');
});

test('leaving New group with a typed name asks first', async ({ openApp }) => {
  const [mira, kenji] = await createUsers('Mira Kova', 'Kenji Sato');
  await makeFriends(mira, kenji);
  const page = await openApp(mira);
  await getButton(page, 'New group').click();
  await page.getByRole('textbox', { name: 'Group name' }).fill('Book club');

  await getButton(page, 'Back').click();
  await confirmDialog(page, 'Keep editing');

  await expect(page.getByRole('textbox', { name: 'Group name' })).toHaveValue('Book club');
});

test('a new name reaches the members', async ({ openApp }) => {
  const { mira, kenji } = await createLisbonTrip();
  const kenjiPage = await openApp(kenji);
  const page = await openApp(mira);
  await openGroupSettings(page, 'Lisbon trip');

  await getButton(page, 'Rename Lisbon trip').click();
  await page.getByRole('textbox', { name: 'Group name' }).fill('Porto trip');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Rename Porto trip')).toBeVisible();
  await expect(getChat(kenjiPage, 'Porto trip')).toContainText('Mira renamed the group');
});

test('the owner adds a friend in one tap', async ({ openApp }) => {
  const [mira, noor] = await createUsers('Mira Kova', 'Noor Haddad');
  await makeFriends(mira, noor);
  await createGroup(mira, 'Climbers', []);
  const noorPage = await openApp(noor);
  const page = await openApp(mira);
  await openGroupSettings(page, 'Climbers');

  await getButton(page, 'Add members').click();
  await getButton(page, 'Add Noor Haddad').click();

  await expect(getButton(page, 'Added')).toBeVisible();
  await expect(getChat(noorPage, 'Climbers')).toContainText('Mira added you');
});
