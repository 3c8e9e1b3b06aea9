import type { Page } from '@playwright/test';

import {
  callApi,
  createAccount,
  createEmail,
  createUser,
  expect,
  getSignInCode,
  test,
} from './support';
import { enterCode, getWrongCode, pickPhoto, requestCode, signIn } from './support/onboarding';

async function fillProfile(page: Page, displayName: string, handle: string) {
  await page.getByRole('textbox', { name: 'Display name' }).fill(displayName);
  await page.getByRole('textbox', { name: 'Handle' }).fill(handle);
}

async function saveProfile(page: Page) {
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('No conversations yet')).toBeVisible();
}

const createHandle = (account) => `new_${account.id.slice(-12)}`;

test('acceptance 1: a fresh install signs up and shows empty Chats', async ({ openApp }) => {
  // Handles are unique, and the repetitions of `--repeat-each` share one database.
  const handle = `mira_k${test.info().repeatEachIndex || ''}`;
  const page = await openApp();

  await signIn(page, createEmail());
  await fillProfile(page, 'Mira K', handle);
  await expect(page.getByText('Available')).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('No conversations yet')).toBeVisible();
});

test('a returning user signs in with an untidy address and a pasted code', async ({ openApp }) => {
  const mira = await createUser('Mira Kova');
  const page = await openApp();

  await requestCode(page, ` ${mira.email.toUpperCase()} `);
  const code = await getSignInCode(mira.email);
  await enterCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByText('No conversations yet')).toBeVisible();
});

test('a malformed address is refused beside its field', async ({ openApp }) => {
  const page = await openApp();

  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('textbox', { name: 'Email' }).pressSequentially('mira@example');
  await page.getByRole('button', { name: 'Send code' }).click();

  await expect(page.getByRole('alert')).toHaveText('Enter an email address like you@example.com');
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue('mira@example');
});

test('the right code works after a wrong one', async ({ openApp }) => {
  const email = createEmail();
  const page = await openApp();
  await requestCode(page, email);

  await enterCode(page, await getWrongCode(email));
  await expect(page.getByRole('alert')).toHaveText('That code is wrong or has expired.');
  await enterCode(page, await getSignInCode(email));

  await expect(page.getByRole('heading', { name: 'Nice to meet you' })).toBeVisible();
});

test('another code can be sent once the countdown ends', async ({ openApp }) => {
  const email = createEmail();
  const page = await openApp(null, { beforeLoad: (page) => page.clock.install() });
  await requestCode(page, email);
  await expect(page.getByRole('button', { name: /Send again in 0:4\d/ })).toBeDisabled();

  await page.clock.fastForward(45_000);
  await page.getByRole('button', { name: 'Send again', exact: true }).click();

  await expect(page.getByText('We sent you a new code')).toBeVisible();
});

test('closing and reopening the sheet resumes at the code', async ({ openApp }) => {
  const page = await openApp(null, { reducedMotion: 'no-preference' });
  await requestCode(page, createEmail());

  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 20, y: 20 } });
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
});

test('quitting Profile setup returns to it', async ({ openApp }) => {
  const page = await openApp();
  await signIn(page, createEmail());
  await expect(page.getByRole('heading', { name: 'Nice to meet you' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Nice to meet you' })).toBeVisible();
});

test('a taken handle is reported while typing', async ({ openApp }) => {
  const owner = await createUser('Mira Kova');
  const page = await openApp(await createAccount());

  await fillProfile(page, 'Mira K', `@${owner.handle.toUpperCase()}`);

  await expect(page.getByRole('alert')).toHaveText('That handle is taken. Try another.');
});

test('the handle follows the name until it is edited', async ({ openApp }) => {
  const page = await openApp(await createAccount());
  const name = page.getByRole('textbox', { name: 'Display name' });
  const handle = page.getByRole('textbox', { name: 'Handle' });

  await name.pressSequentially('Lucía O');
  await expect(handle).toHaveValue('lucia_o');
  await handle.fill('luz');
  await name.fill('Lucía Ortega');

  await expect(handle).toHaveValue('luz');
});

test("Profile setup saves the photo, the language and the phone's time zone", async ({
  openApp,
}) => {
  const account = await createAccount();
  const page = await openApp(account, { timezoneId: 'Europe/Lisbon' });

  await fillProfile(page, 'Mira K', createHandle(account));
  await pickPhoto(page, 'Add a photo', 'assets/icon.png');
  await page.getByRole('button', { name: 'Language, English' }).click();
  await page.getByRole('radio', { name: 'Italiano' }).click();
  await saveProfile(page);

  await expect
    .poll(() => callApi(account, 'GET', '/profile'))
    .toMatchObject({ language: 'it', timeZone: 'Europe/Lisbon', avatarUrl: expect.any(String) });
});

test('a save without a network keeps the form for another try', async ({ openApp }) => {
  const account = await createAccount();
  const page = await openApp(account);
  await fillProfile(page, 'Mira K', createHandle(account));

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toHaveText("You're offline. This needs a connection.");
  await page.context().setOffline(false);

  await saveProfile(page);
});
