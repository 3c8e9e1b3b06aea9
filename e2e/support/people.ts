import { expect, type Locator, type Page } from '@playwright/test';

import { openTab } from './controls';
import { createUser, type TestUser } from './users';

/** The row of `user` in a list of people, with its buttons. */
export function getPersonRow(scope: Page | Locator, user: TestUser): Locator {
  return scope.getByRole('group', { name: user.displayName, exact: true });
}

export function createUsers(...displayNames: string[]): Promise<TestUser[]> {
  return Promise.all(displayNames.map((displayName) => createUser(displayName)));
}

export async function searchPeople(page: Page, text: string): Promise<void> {
  await openTab(page, 'People');
  await page.getByRole('searchbox', { name: 'Search by name or handle' }).fill(text);
}

export async function openFriendRequests(page: Page): Promise<void> {
  await openTab(page, 'People');
  await page.getByRole('button', { name: /^Friend requests/ }).click();
}

export async function openProfile(page: Page, user: TestUser): Promise<void> {
  await searchPeople(page, user.handle);
  await expect(page.getByRole('heading', { name: 'Results' })).toBeVisible();
  await getPersonRow(page, user).getByText(user.displayName).click();
}

/** Makes the browser's contacts stand-in refuse its permission prompt. */
export async function refuseContacts(page: Page): Promise<void> {
  await page.addInitScript(() => localStorage.setItem('contacts/prompt-answer', 'denied'));
}
