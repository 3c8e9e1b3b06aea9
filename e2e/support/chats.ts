import type { Locator, Page } from '@playwright/test';

import { callApi } from './api';
import { getButton } from './controls';
import { longPress, swipeLeft } from './gestures';
import type { TestUser } from './users';

/** A row or pinned avatar of Chats. Its accessible name is the title, a comma and the details. */
export function getChat(scope: Page | Locator, title: string): Locator {
  return scope.getByRole('button', { name: new RegExp(`^${title},`) });
}

export function getPinnedChat(page: Page, title: string): Locator {
  return getChat(page.getByRole('group', { name: 'Pinned' }), title);
}

export function setPreferences(user: TestUser, conversation: { id: string }, changes: object) {
  return callApi(user, 'PATCH', `/conversations/${conversation.id}/preferences`, changes);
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
