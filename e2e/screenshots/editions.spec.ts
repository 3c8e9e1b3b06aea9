import type { Page } from '@playwright/test';

import {
  capture,
  createGroup,
  createUser,
  expect,
  makeFriends,
  sendText,
  sendVoice,
} from '../support';
import { setServerTime, test } from '../support/clock';
import { getButton, openTab } from '../support/controls';
import {
  getEditionCards,
  NEXT_MONDAY,
  openLatestEdition,
  sendEmotions,
  showSlide,
  waitUntilAnalyzed,
  WEDNESDAY,
} from '../support/editions';
import { createTripGroup, setEmotion } from '../support/messages';

const SLIDE_NAMES = {
  totals: 'Totals',
  moments: 'Top voice moments',
  participants: 'Top participants',
  timeline: 'Emotion timeline',
  review: 'Emotion review',
  highlights: 'Highlights',
};

const OWN_EMOTIONS_BY_DAY = {
  '2026-12-16': 'surprise surprise surprise joy joy calm neutral',
  '2026-12-23': 'calm calm calm calm joy joy neutral sadness',
  '2026-12-30': 'energy energy energy energy joy joy calm surprise',
  '2027-01-04': 'calm calm calm neutral joy',
  '2027-01-05': 'energy energy joy neutral',
  '2027-01-06': 'sadness sadness calm anger neutral',
  '2027-01-08': 'joy joy joy joy joy surprise energy',
  '2027-01-09': 'surprise surprise joy energy',
  '2027-01-10': 'calm calm joy',
};

async function captureSlides(page: Page, prefix: string): Promise<void> {
  await openLatestEdition(page);
  for (const [key, name] of Object.entries(SLIDE_NAMES)) {
    await showSlide(page, name);
    await capture(page, `${prefix}-${key}`);
  }
}

test('a full week', async ({ openApp }) => {
  await setServerTime('2026-12-15T12:00:00Z');
  const { mira, lucia, kenji, amara, group } = await createTripGroup();
  for (const [day, emotions] of Object.entries(OWN_EMOTIONS_BY_DAY)) {
    await setServerTime(`${day}T12:00:00Z`);
    await sendEmotions(mira, group, emotions.split(' '));
  }
  const moments = [
    [lucia, 'I got the tickets! We land on Friday at six', 'joy', 4],
    [amara, 'I ran my first race this morning', 'energy', 3],
    [kenji, 'You will not believe who I just met', 'surprise', 2],
    [lucia, 'It finally snowed in the village', 'calm', 1],
    [mira, 'Good morning my friends', 'joy', 0],
  ] as const;
  for (const [sender, speech, emotion, replyCount] of moments) {
    const message = await sendVoice(sender, group, speech);
    await waitUntilAnalyzed(sender, message);
    await setEmotion(sender, message, emotion);
    for (let index = 0; index < replyCount; index += 1) {
      await sendText(index % 2 ? kenji : lucia, group, 'Wow', { parentId: message.id });
    }
  }
  await sendText(amara, group, 'The flat in Alfama is booked, 84 euros each.');
  const direct = await makeFriends(mira, kenji);
  await waitUntilAnalyzed(
    kenji,
    await sendText(kenji, direct, 'Lunch is at two on Sunday. Bring everyone.'),
  );
  await setServerTime(NEXT_MONDAY);

  const page = await openApp(mira);
  await openTab(page, 'Editions');
  for (const index of [1, 2, 3]) {
    await getEditionCards(page).nth(index).click();
    await getButton(page, 'Close').click();
  }
  await capture(page, 'editions');
  await captureSlides(page, 'edition');

  await getButton(page, 'Done').click();
  await page.context().setOffline(true);
  await capture(page, 'editions-offline');
});

test('a week of one long message from a friend with a long name', async ({ openApp }) => {
  await setServerTime(WEDNESDAY);
  const mira = await createUser('Mira Kova');
  const friend = await createUser('Maximiliana-Wilhelmina von Hohenberg');
  const group = await createGroup(friend, 'The very large family reunion of the summer', [mira]);
  const text = 'We land on Friday at six, so dinner is at eight by the river. '.repeat(6);
  await waitUntilAnalyzed(friend, await sendText(friend, group, text));
  await setServerTime(NEXT_MONDAY);

  await captureSlides(await openApp(mira), 'edition-listening');
});

test('a week without anybody else', async ({ openApp }) => {
  await setServerTime(WEDNESDAY);
  const { mira, group } = await createTripGroup();
  await sendEmotions(mira, group, ['neutral', 'neutral', 'joy']);
  await setServerTime(NEXT_MONDAY);

  await captureSlides(await openApp(mira), 'edition-alone');
});

test('the list without Editions', async ({ openApp }) => {
  const mira = await createUser('Mira Kova');
  const openList = async (beforeLoad?: (page: Page) => Promise<unknown>) => {
    const page = await openApp(mira, { beforeLoad });
    await openTab(page, 'Editions');
    return page;
  };

  const emptyPage = await openList();
  await expect(emptyPage.getByText('Your first Edition arrives next Monday')).toBeVisible();
  await capture(emptyPage, 'editions-empty');

  await capture(await openList((page) => page.route('**/editions', () => {})), 'editions-loading');

  const failedPage = await openList((page) => page.route('**/editions', (route) => route.abort()));
  await expect(getButton(failedPage, 'Retry')).toBeVisible();
  await capture(failedPage, 'editions-error');
});
