import { expect, type Locator, type Page } from '@playwright/test';

import type { components } from '@/generated/api';

import { callApi } from './api';
import { openTab } from './controls';
import { sendText } from './conversations';
import { dragPointer } from './gestures';
import { setEmotion } from './messages';
import type { TestUser } from './users';

type Message = components['schemas']['MessageResponse'];

export const WEDNESDAY = '2027-01-06T12:00:00Z';
/** When the Edition of the week of `WEDNESDAY` is due in UTC. */
export const NEXT_MONDAY = '2027-01-11T06:00:00Z';

/** Waits for the transcript and emotion of `message`. Moving the clock first would time them out. */
export async function waitUntilAnalyzed(sender: TestUser, message: { id: string }): Promise<void> {
  const getEmotion = async () =>
    (await callApi<Message>(sender, 'GET', `/messages/${message.id}`)).emotion;
  await expect.poll(getEmotion, { timeout: 45_000 }).not.toBeNull();
}

/** Sends one short text for each of `emotions`, labelled with that emotion. */
export async function sendEmotions(
  sender: TestUser,
  conversation: { id: string },
  emotions: string[],
): Promise<void> {
  for (const emotion of emotions) {
    await setEmotion(sender, await sendText(sender, conversation, 'ok'), emotion);
  }
}

export function getEditionCards(page: Page): Locator {
  return page.getByRole('button', { name: /^\w{3} \d+ – / });
}

export async function openLatestEdition(page: Page): Promise<void> {
  await openTab(page, 'Editions');
  await getEditionCards(page).first().click();
  await expectSlide(page, 'Totals');
}

function getSlideTab(page: Page, name: string): Locator {
  return page.getByRole('tab', { name: new RegExp(`^${name}, \\d of 6`) });
}

export async function expectSlide(page: Page, name: string): Promise<void> {
  await expect(getSlideTab(page, name)).toHaveAttribute('aria-selected', 'true');
}

export async function showSlide(page: Page, name: string): Promise<void> {
  await getSlideTab(page, name).click();
  await expectSlide(page, name);
}

export async function swipeSlide(
  page: Page,
  direction: 'forward' | 'back',
  y = 150,
): Promise<void> {
  const [startX, endX] = direction === 'forward' ? [340, 60] : [60, 340];
  await dragPointer(page, { x: startX, y }, { x: endX, y });
}
