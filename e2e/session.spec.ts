import type { Page } from '@playwright/test';

import { callApi, createUser, expect, makeFriends, sendText, test } from './support';
import { openSettings, signIn } from './support/onboarding';

const getDialogButton = (page: Page, name: string) =>
  page.getByRole('alertdialog').getByRole('button', { name });

async function openDeleteDialog(page: Page) {
  await openSettings(page);
  await page.getByRole('button', { name: 'Delete account' }).click();
}

async function createConversationWithMessage(text: string) {
  const mira = await createUser('Mira Kova');
  const kenji = await createUser('Kenji Sato');
  const conversation = await makeFriends(mira, kenji);
  await sendText(mira, conversation, text);
  return { mira, kenji, conversation };
}

test('signing out lasts across a restart and revokes the token', async ({ openApp }) => {
  const mira = await createUser('Mira Kova');
  const page = await openApp(mira);
  await openSettings(page);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await getDialogButton(page, 'Sign out').click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect.poll(() => callApi(mira, 'GET', '/profile').catch(String)).toContain('401');
  await page.reload();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('signing out warns about an unsent message', async ({ openApp }) => {
  const { mira } = await createConversationWithMessage('Hello');
  const page = await openApp(mira);
  await page.getByRole('button', { name: 'Kenji Sato' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('On my way');
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await openSettings(page);

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('heading', { name: "1 message hasn't been sent" })).toBeVisible();
});

test('a revoked session returns to Sign-in, which signs in again', async ({ openApp }) => {
  const mira = await createUser('Mira Kova');
  const page = await openApp(mira);
  await expect(page.getByText('No conversations yet')).toBeVisible();

  await callApi(mira, 'POST', '/auth/signout');
  await expect(page.getByText('You were signed out. Sign in again to continue.')).toBeVisible();
  await signIn(page, mira.email);

  await expect(page.getByText('No conversations yet')).toBeVisible();
});

test("a deleted account's messages remain, from Deleted user", async ({ openApp }) => {
  const { mira, kenji } = await createConversationWithMessage('See you at noon');
  const page = await openApp(mira);

  await openDeleteDialog(page);
  await getDialogButton(page, 'Delete account').click();
  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(page.getByText('You were signed out')).toBeHidden();

  const kenjiPage = await openApp(kenji);
  await expect(kenjiPage.getByRole('button', { name: 'Deleted user' })).toContainText(
    'See you at noon',
  );
});

test('"Also erase my messages" leaves no text with the other person', async ({ openApp }) => {
  const { mira, kenji, conversation } = await createConversationWithMessage('See you at noon');
  const page = await openApp(mira);

  await openDeleteDialog(page);
  await page.getByRole('checkbox', { name: 'Also erase my messages' }).click();
  await getDialogButton(page, 'Delete account').click();
  await expect(page.getByText('Your account was deleted')).toBeVisible();

  const messages = await callApi(kenji, 'GET', `/conversations/${conversation.id}/messages`);
  expect(JSON.stringify(messages)).not.toContain('See you at noon');
});

test('a failed deletion keeps the user signed in and says why', async ({ openApp }) => {
  const page = await openApp(await createUser('Mira Kova'));
  await openDeleteDialog(page);

  await page.context().setOffline(true);
  await getDialogButton(page, 'Delete account').click();

  await expect(page.getByRole('alertdialog')).toContainText("You're offline.");
});
