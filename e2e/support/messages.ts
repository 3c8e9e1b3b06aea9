import { expect, type Locator, type Page } from '@playwright/test';

import { callApi } from './api';
import { getChat } from './chats';
import { getButton } from './controls';
import { createGroup, sendText } from './conversations';
import { longPress, swipeLeft } from './gestures';
import { createUsers } from './people';
import type { TestUser } from './users';

const TRIP_TEXTS = [
  'I got the tickets. We land on Friday at six.',
  'Nice',
  'That is great news',
  'The flat in Alfama is booked, 84 euros each.',
  'ok',
  'Thanks for sorting that out',
  'Does anyone have a spare suitcase?',
  'I have one you can borrow',
  "I'll pick everyone up at the airport.",
  'haha',
  'You are the best',
  'The weather looks sunny all weekend',
  'Yes',
  'Dinner on Saturday is at eight by the river.',
  'Sounds good',
  'I could eat sardines every day',
  'Same here',
  'The tram museum is closed on Monday',
  'Oh well',
  'We can walk up to the castle instead',
  'Good idea',
  'Bring comfortable shoes',
  'Will do',
  'Mira, can you bring the camera?',
  'See you all soon',
];

/** A group of four, in which Mira is the viewer. */
export async function createTripGroup() {
  const users = await createUsers('Mira Kova', 'Lucía Ortega', 'Kenji Sato', 'Amara Diallo');
  const [mira, lucia, kenji, amara] = users as [TestUser, TestUser, TestUser, TestUser];
  const group = await createGroup(lucia, 'Lisbon trip', [mira, kenji, amara]);
  return { mira, lucia, kenji, amara, group };
}

/** Sends 25 messages of planning and small talk, from `senders` in turn. */
export async function sendTripTexts(senders: TestUser[], conversation: { id: string }) {
  for (const [index, text] of TRIP_TEXTS.entries()) {
    await sendText(senders[index % senders.length]!, conversation, text);
  }
}

/** Sends "Note 1" up to "Note `count`". */
export async function sendNotes(sender: TestUser, conversation: { id: string }, count: number) {
  for (let number = 1; number <= count; number += 1) {
    await sendText(sender, conversation, `Note ${number}`);
  }
}

export function setEmotion(sender: TestUser, message: { id: string }, emotion: string) {
  return callApi(sender, 'PUT', `/messages/${message.id}/emotion`, { emotion });
}

export async function openConversation(page: Page, title: string): Promise<Page> {
  await getChat(page, title).click();
  await expect(page.getByRole('img', { name: /^Mood/ })).toBeVisible();
  return page;
}

/** The text of a message in its bubble, which excludes quotes of it and the preview in Chats. */
export function getMessageText(page: Page, text: string | RegExp): Locator {
  const bubbles = page.getByTestId('message-list').getByTestId('message-bubble');
  return bubbles.getByText(text, { exact: true }).and(page.locator('[aria-label]'));
}

export function getBubble(page: Page, text: string | RegExp): Locator {
  return getMessageText(page, text).locator('xpath=ancestor::*[@data-testid="message-bubble"]');
}

export async function openMessageMenu(page: Page, text: string | RegExp): Promise<void> {
  await longPress(getMessageText(page, text));
}

export async function chooseMessageAction(page: Page, text: string | RegExp, action: string) {
  await openMessageMenu(page, text);
  await page.getByRole('menuitem', { name: action }).click();
}

export async function swipeMessage(page: Page, text: string): Promise<void> {
  await swipeLeft(getMessageText(page, text), { inset: 4, distance: 100 });
}

/** Scrolls towards older messages. */
export async function scrollMessages(page: Page, distance: number): Promise<void> {
  await page.getByTestId('message-list').evaluate((list, top) => list.scrollBy({ top }), distance);
}

export async function typeMessage(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await getButton(page, 'Send').click();
}

export async function searchMessages(page: Page, text: string): Promise<void> {
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox', { name: 'Search messages' }).fill(text);
}
