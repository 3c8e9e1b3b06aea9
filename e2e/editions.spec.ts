import type { Page } from '@playwright/test';

import { callApi, createUser, expect, makeFriends, sendText, sendVoice } from './support';
import { setServerTime, test } from './support/clock';
import { getButton, getTab, openTab } from './support/controls';
import {
  expectSlide,
  getEditionCards,
  NEXT_MONDAY,
  openLatestEdition,
  sendEmotions,
  showSlide,
  swipeSlide,
  waitUntilAnalyzed,
  WEDNESDAY,
} from './support/editions';
import { getMessageText } from './support/messages';
import { restartOffline, setAirplaneMode } from './support/offline';

const PLAN = 'Dinner on Saturday is at eight by the river.';

async function createFriends() {
  await setServerTime(WEDNESDAY);
  const mira = await createUser('Mira Kova');
  const tom = await createUser('Tom Reed');
  return { mira, tom, conversation: await makeFriends(mira, tom) };
}

/** Builds an Edition for Mira whose only message, and highlight, is Tom's `PLAN`. */
async function createEdition() {
  const { mira, tom, conversation } = await createFriends();
  const message = await sendText(tom, conversation, PLAN);
  await waitUntilAnalyzed(tom, message);
  await setServerTime(NEXT_MONDAY);
  return { mira, tom, message };
}

async function readPercentages(page: Page): Promise<number[]> {
  const texts = await page.getByRole('listitem').getByTestId('count-up').allTextContents();
  return texts.map((text) => parseInt(text, 10));
}

test('acceptance 11: Monday 06:00 brings last week, with shares that add up to 100%', async ({
  openApp,
}) => {
  const { mira, tom, conversation } = await createFriends();
  await sendEmotions(mira, conversation, [
    'joy',
    'joy',
    'joy',
    'calm',
    'calm',
    'energy',
    'sadness',
  ]);
  await sendEmotions(tom, conversation, ['anger', 'anger', 'anger']);
  await setServerTime('2027-01-11T05:50:00Z');
  const page = await openApp(mira);
  await openTab(page, 'Editions');
  await expect(page.getByText('Your first Edition arrives next Monday')).toBeVisible();

  await setServerTime(NEXT_MONDAY);

  await expect(getEditionCards(page)).toHaveAccessibleName(
    /^Jan 4 – (10|Jan 10, 2027), New, A joyful week, 10 messages/,
  );
  await openLatestEdition(page);
  await expect(page.getByRole('group', { name: '10 messages' })).toBeVisible();
  await showSlide(page, 'Emotion review');
  await expect(page.getByRole('heading', { name: 'Mostly joy' })).toBeVisible();
  expect(await readPercentages(page)).toEqual([43, 29, 14, 14]);
});

test('swipes pass through the six slides in order', async ({ openApp }) => {
  const page = await openApp((await createEdition()).mira);
  await openLatestEdition(page);

  for (const name of [
    'Top voice moments',
    'Top participants',
    'Emotion timeline',
    'Emotion review',
    'Highlights',
  ]) {
    await swipeSlide(page, 'forward');
    await expectSlide(page, name);
  }
});

test('a swipe that starts on a highlight does not open it', async ({ openApp }) => {
  const page = await openApp((await createEdition()).mira);
  await openLatestEdition(page);
  await showSlide(page, 'Highlights');
  const { y, height } = (await page.getByTestId('highlight').boundingBox())!;

  await swipeSlide(page, 'back', y + height / 2);

  await expect(page.getByRole('heading', { name: 'You were all ears' })).toBeVisible();
});

test('a tap on the right advances, and a tap on the left goes back', async ({ openApp }) => {
  const page = await openApp((await createEdition()).mira);
  await openLatestEdition(page);

  await page.mouse.click(340, 400);
  await expect(page.getByRole('heading', { name: /none spoken/ })).toBeVisible();
  await page.mouse.click(40, 400);
  await expectSlide(page, 'Totals');
});

test('numbers count up when their slide appears', async ({ openApp }) => {
  const page = await openApp((await createEdition()).mira, { reducedMotion: 'no-preference' });
  await openLatestEdition(page);
  const percentage = page.getByRole('listitem', { includeHidden: true }).getByTestId('count-up');
  await expect(percentage).toHaveText('0%');

  await showSlide(page, 'Emotion review');

  await expect(percentage).toHaveText('100%');
});

test('a voice moment plays on its slide', async ({ openApp }) => {
  const { mira, tom, conversation } = await createFriends();
  await waitUntilAnalyzed(
    tom,
    await sendVoice(tom, conversation, 'The train leaves the station at seven'),
  );
  await setServerTime(NEXT_MONDAY);
  const page = await openApp(mira);
  await openLatestEdition(page);
  await showSlide(page, 'Top voice moments');

  await getButton(page, 'Play voice message').click();

  await expect(getButton(page.getByTestId('moment'), 'Pause voice message')).toBeVisible();
});

test('a highlight opens its message, and Back returns to the slide', async ({ openApp }) => {
  const page = await openApp((await createEdition()).mira);
  await openLatestEdition(page);
  await showSlide(page, 'Highlights');

  await page.getByTestId('highlight').click();
  await expect(getMessageText(page, PLAN)).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByTestId('highlight')).toBeInViewport();
});

test('a deleted message leaves an open Edition', async ({ openApp }) => {
  const { mira, tom, message } = await createEdition();
  const page = await openApp(mira);
  await openLatestEdition(page);
  await showSlide(page, 'Highlights');
  await expect(page.getByTestId('highlight')).toContainText(PLAN);

  await callApi(tom, 'DELETE', `/messages/${message.id}`);

  await expect(page.getByRole('heading', { name: /to quote/ })).toBeVisible();
});

test('opening an Edition clears the tab badge on another phone', async ({ openApp }) => {
  const { mira } = await createEdition();
  const otherPage = await openApp(mira);
  await expect(getTab(otherPage, 'Editions')).toContainText('1');

  await openLatestEdition(await openApp(mira));

  await expect(getTab(otherPage, 'Editions')).not.toContainText('1');
});

test('an Edition is readable after an offline start', async ({ openApp }) => {
  const page = await openApp((await createEdition()).mira);
  await expect(getTab(page, 'Editions')).toContainText('1');
  await setAirplaneMode(page, true);
  // The query cache is written one second after a change.
  await page.waitForTimeout(1500);
  await restartOffline(page);

  await openLatestEdition(page);
  await showSlide(page, 'Top participants');

  await expect(page.getByRole('img', { name: 'Number 1: Tom Reed, 1 message' })).toBeVisible();
});
