import { readFileSync } from 'node:fs';

import { callApi, createUser, expect, makeFriends, sendText, test } from './support';
import { openSettings, pickPhoto } from './support/onboarding';

const expectProfile = (user) => expect.poll(() => callApi(user, 'GET', '/profile'));

async function openAppAtSettings(openApp) {
  const mira = await createUser('Mira Kova');
  const page = await openApp(mira);
  await openSettings(page);
  return { mira, page };
}

test('an edited name shows in Settings', async ({ openApp }) => {
  const { page } = await openAppAtSettings(openApp);

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Mira Silva');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Mira Silva')).toBeVisible();
});

test('leaving with unsaved changes asks first', async ({ openApp }) => {
  const { page } = await openAppAtSettings(openApp);
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Mira Silva');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByRole('textbox', { name: 'Display name' })).toHaveValue('Mira Silva');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByText('Mira Kova')).toBeVisible();
});

test('a photo can be added and removed', async ({ openApp }) => {
  const { mira, page } = await openAppAtSettings(openApp);

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await pickPhoto(page, 'Add a photo', 'assets/icon.png');
  await page.getByRole('button', { name: 'Save' }).click();
  await expectProfile(mira).toMatchObject({ avatarUrl: expect.any(String) });

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('button', { name: 'Change photo' }).click();
  await page.getByRole('button', { name: 'Remove photo' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expectProfile(mira).toMatchObject({ avatarUrl: null });
});

test('the language is saved', async ({ openApp }) => {
  const { mira, page } = await openAppAtSettings(openApp);

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Italiano' }).click();

  await expect(page.getByRole('button', { name: 'Language Italiano' })).toBeVisible();
  await expectProfile(mira).toMatchObject({ language: 'it' });
});

test('the default voice filter is saved', async ({ openApp }) => {
  const { mira, page } = await openAppAtSettings(openApp);

  await page.getByRole('button', { name: 'Default voice filter' }).click();
  await page.getByRole('radio', { name: 'Robot' }).click();
  await page.getByRole('button', { name: 'Use Robot' }).click();

  await expectProfile(mira).toMatchObject({ defaultFilter: 'robot' });
});

for (const { row, toggle, field } of [
  { row: null, toggle: 'Auto-translate', field: 'autoTranslate' },
  { row: 'Notifications', toggle: 'Friend requests', field: 'notifyFriendRequests' },
  { row: 'Privacy and blocked people', toggle: 'Read receipts', field: 'readReceipts' },
]) {
  test(`the ${toggle} switch is saved`, async ({ openApp }) => {
    const { mira, page } = await openAppAtSettings(openApp);
    if (row) await page.getByRole('button', { name: row }).click();

    await page.getByRole('switch', { name: toggle }).click();

    await expectProfile(mira).toMatchObject({ [field]: false });
    await expect(page.getByRole('switch', { name: toggle })).not.toBeChecked();
  });
}

test('a switch that cannot be saved reverts and says why', async ({ openApp }) => {
  const { page } = await openAppAtSettings(openApp);
  const autoTranslate = page.getByRole('switch', { name: 'Auto-translate' });
  await expect(autoTranslate).toBeChecked();

  await page.context().setOffline(true);
  await autoTranslate.click();

  await expect(page.getByRole('alert')).toHaveText("You're offline. This needs a connection.");
  await expect(autoTranslate).toBeChecked();
});

test('Export my data delivers a zip archive', async ({ openApp }) => {
  const { mira, page } = await openAppAtSettings(openApp);
  await sendText(mira, await makeFriends(mira, await createUser('Kenji Sato')), 'Hello');

  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export my data' }).click();
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toBe('murmo-export.zip');
  expect(readFileSync(await download.path(), 'latin1')).toMatch(/^PK.*\.json/s);
});
