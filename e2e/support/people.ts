import { expect, type Locator, type Page } from '@playwright/test';

import { callApi } from './api';
import { longPress, swipeLeft } from './gestures';
import { createUser, type TestUser } from './users';

export function getTab(page: Page, name: string): Locator {
  return page.getByRole('tab', { name: new RegExp(`^${name}`) });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await getTab(page, name).click();
}

/** A row or pinned avatar of Chats. Its accessible name is the title, a comma and the details. */
export function getChat(scope: Page | Locator, title: string): Locator {
  return scope.getByRole('button', { name: new RegExp(`^${title},`) });
}

export function getPinnedChat(page: Page, title: string): Locator {
  return getChat(page.getByRole('group', { name: 'Pinned' }), title);
}

/** The row of `user` in a list of people, with its buttons. */
export function getPersonRow(scope: Page | Locator, user: TestUser): Locator {
  return scope.getByRole('group', { name: user.displayName, exact: true });
}

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function createUsers(...displayNames: string[]): Promise<TestUser[]> {
  return Promise.all(displayNames.map((displayName) => createUser(displayName)));
}

export function setPreferences(user: TestUser, conversation: { id: string }, changes: object) {
  return callApi(user, 'PATCH', `/conversations/${conversation.id}/preferences`, changes);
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

export async function openGroupSettings(page: Page, title: string): Promise<void> {
  await getChat(page, title).click();
  await getButton(page, 'More').click();
  await getButton(page, 'Group settings').click();
}

export async function openChatMenu(chat: Locator): Promise<void> {
  await longPress(chat);
}

export async function swipeChat(page: Page, title: string): Promise<void> {
  await swipeLeft(getChat(page, title), { inset: 40, distance: 180 });
}

export async function confirmDialog(page: Page, label: string): Promise<void> {
  await getButton(page.getByRole('alertdialog'), label).click();
}

/** Makes the browser's contacts stand-in refuse its permission prompt. */
export async function refuseContacts(page: Page): Promise<void> {
  await page.addInitScript(() => localStorage.setItem('contacts/prompt-answer', 'denied'));
}
