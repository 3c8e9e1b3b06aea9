import type { Page } from '@playwright/test';

import { getSignInCode } from './users';

/** From Sign-in, asks for a code for `email` and waits for the code step. */
export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: '6-digit code' }).waitFor();
}

export async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
}

export async function signIn(page: Page, email: string): Promise<void> {
  await requestCode(page, email);
  await enterCode(page, await getSignInCode(email));
}

/** Returns a well-formed code that differs from the one mailed to `email`. */
export async function getWrongCode(email: string): Promise<string> {
  return (await getSignInCode(email)) === '000000' ? '111111' : '000000';
}

export async function openSettings(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
}

/** Presses the photo control named `buttonName` and picks `filePath` in the file chooser. */
export async function pickPhoto(page: Page, buttonName: string, filePath: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(filePath);
}
