import { callApi, capture, createUser, expect, test } from '../support';
import { openSettings, pickPhoto } from '../support/onboarding';

test('Settings and its dialogs', async ({ openApp }) => {
  const page = await openApp(await createUser('Mira Kova'));
  await openSettings(page);
  await expect(page.getByText('English')).toBeVisible();
  await capture(page, 'settings');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await capture(page, 'settings-sign-out');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('checkbox', { name: 'Also erase my messages' }).click();
  await capture(page, 'settings-delete-account');
});

test('Settings offline, with a long name', async ({ openApp }) => {
  const page = await openApp(await createUser('Maximiliane von Hohenzollern-Sigmaringen'));
  await openSettings(page);
  await expect(page.getByText('English')).toBeVisible();
  await page.context().setOffline(true);
  await capture(page, 'settings-offline');
});

test('Settings loading, then failing', async ({ openApp }) => {
  const pendingRoutes = [];
  const page = await openApp(await createUser('Mira Kova'), {
    beforeLoad: (page) => page.route('**/profile', (route) => void pendingRoutes.push(route)),
  });
  await openSettings(page);
  await capture(page, 'settings-loading');

  await page.route('**/profile', (route) => route.abort());
  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture(page, 'settings-error');
});

test('the pages under Settings', async ({ openApp }) => {
  const mira = await createUser('Mira Kova', { notifyEditions: false });
  await callApi(mira, 'PUT', `/blocks/${(await createUser('Samir Aziz')).id}`);
  const page = await openApp(mira);
  await openSettings(page);

  await page.getByRole('button', { name: 'Notifications' }).click();
  await capture(page, 'settings-notifications');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Privacy and blocked people' }).click();
  await expect(page.getByText('Samir Aziz')).toBeVisible();
  await capture(page, 'settings-privacy');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await pickPhoto(page, 'Add a photo', 'assets/icon.png');
  await capture(page, 'edit-profile');
});
