import { callApi, capture, createAccount, createEmail, createUser, expect, test } from '../support';
import { enterCode, getWrongCode } from '../support/onboarding';

test('Sign-in', async ({ openApp }) => {
  const email = createEmail();
  const page = await openApp();
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
  await capture(page, 'sign-in');

  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await capture(page, 'sign-in-email');

  await page.getByRole('button', { name: 'Send code' }).click();
  await enterCode(page, '481');
  await capture(page, 'sign-in-code');

  await enterCode(page, await getWrongCode(email));
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'sign-in-wrong-code');
});

test('Sign-in after the session expired', async ({ openApp }) => {
  const mira = await createUser('Mira Kova');
  await callApi(mira, 'POST', '/auth/signout');
  const page = await openApp(mira);
  await expect(page.getByText('You were signed out')).toBeVisible();
  await capture(page, 'sign-in-expired');
});

test('Profile setup', async ({ openApp }) => {
  const page = await openApp(await createAccount());
  await page.getByRole('button', { name: 'Save' }).click();
  await capture(page, 'profile-setup-errors');

  await page.getByRole('textbox', { name: 'Display name' }).fill('Mira Kova');
  await expect(page.getByText('Available')).toBeVisible();
  await capture(page, 'profile-setup');

  await page.getByRole('button', { name: 'Language' }).click();
  await capture(page, 'language-picker');
});
