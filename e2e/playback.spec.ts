import { createGroup, createUser, expect, makeFriends, sendVoice, test } from './support';
import { getButton } from './support/controls';
import { dragPointer } from './support/gestures';
import { openConversation } from './support/messages';
import { createUsers } from './support/people';

const SHORT_SPEECH = 'Wait, this Friday?';
const LONG_SPEECH = 'I got the tickets. We land on Friday at six, so dinner by the river. '.repeat(
  5,
);

async function openChatWithVoices(openApp, speeches) {
  const mira = await createUser('Mira Kova');
  const lucia = await createUser('Lucía Ortega');
  const conversation = await makeFriends(mira, lucia);
  for (const speech of speeches) await sendVoice(lucia, conversation, speech);
  const page = await openApp(mira);
  await page.getByRole('button', { name: /Lucía Ortega/ }).click();
  return page;
}

const getSlider = (page) => page.getByRole('slider', { name: 'Playback position' });
const readPosition = async (page) => Number(await getSlider(page).getAttribute('aria-valuenow'));

test('the next voice message plays when one ends', async ({ openApp }) => {
  const page = await openChatWithVoices(openApp, [SHORT_SPEECH, LONG_SPEECH]);
  await expect(page.getByLabel('Not played yet')).toHaveCount(2);

  // The list is inverted, so the oldest message is the last element.
  await getButton(page, 'Play voice message').last().click();

  await expect(page.getByLabel('Not played yet')).toHaveCount(0);
  await expect(getSlider(page)).toHaveAttribute('aria-valuemax', /^\d\d$/);
});

test('dragging along the waveform seeks', async ({ openApp }) => {
  const page = await openChatWithVoices(openApp, [LONG_SPEECH]);
  await getButton(page, 'Play voice message').click();
  await getButton(page, 'Pause voice message').click();
  const { x, y, width, height } = await getSlider(page).boundingBox();
  const durationSeconds = Number(await getSlider(page).getAttribute('aria-valuemax'));
  const getPoint = (fraction) => ({ x: x + fraction * width, y: y + height / 2 });

  await dragPointer(page, getPoint(0.1), getPoint(0.75));

  await expect.poll(async () => (await readPosition(page)) / durationSeconds).toBeCloseTo(0.75, 1);
});

test('the mini player takes over outside the conversation and leads back', async ({ openApp }) => {
  const page = await openChatWithVoices(openApp, [LONG_SPEECH]);
  await getButton(page, 'Play voice message').click();

  await getButton(page, 'Back').click();
  await getButton(page, 'Pause').click();
  await page.getByRole('button', { name: /Show the message from Lucía/ }).click();

  await expect(getSlider(page)).toBeVisible();
  await expect(getButton(page, 'Play voice message')).toBeVisible();
});

test('the mini player controls a message from inside another conversation', async ({ openApp }) => {
  const [mira, lucia, kenji] = await createUsers('Mira Kova', 'Lucía Ortega', 'Kenji Sato');
  await sendVoice(lucia, await makeFriends(mira, lucia), LONG_SPEECH);
  await makeFriends(mira, kenji);
  const page = await openConversation(await openApp(mira), 'Lucía Ortega');
  await getButton(page, 'Play voice message').click();
  await getButton(page, 'Back').click();

  await openConversation(page, 'Kenji Sato');
  await getButton(page, 'Pause').click();
  await page.getByRole('button', { name: /Show the message from Lucía/ }).click();

  await expect(getSlider(page)).toBeVisible();
  await expect(getButton(page, 'Resume')).toBeHidden();
});

test('a played message resumes offline', async ({ openApp }) => {
  const page = await openChatWithVoices(openApp, [LONG_SPEECH]);
  await getButton(page, 'Play voice message').click();
  await expect.poll(() => readPosition(page)).toBeGreaterThanOrEqual(2);
  await getButton(page, 'Pause voice message').click();
  const pausedPosition = await readPosition(page);
  await page.reload();
  await expect(getButton(page, 'Play voice message')).toBeVisible();
  await page.context().setOffline(true);

  await getButton(page, 'Play voice message').click();

  expect(await readPosition(page)).toBeGreaterThanOrEqual(pausedPosition);
  await expect.poll(() => readPosition(page)).toBeGreaterThan(pausedPosition);
});

test('the mini player follows into Search and leads back', async ({ openApp }) => {
  const page = await openChatWithVoices(openApp, [LONG_SPEECH]);
  await getButton(page, 'Play voice message').click();
  await getButton(page, 'Back').click();

  await page.getByRole('button', { name: /^Search/ }).click();
  await expect(getButton(page, 'Back')).toBeVisible();
  await getButton(page, 'Pause').click();
  await page.getByRole('button', { name: /Show the message from Lucía/ }).click();

  await expect(getSlider(page)).toBeVisible();
});

test("the mini player on a group's settings leads back to the open group", async ({ openApp }) => {
  const [mira, lucia] = await createUsers('Mira Kova', 'Lucía Ortega');
  await sendVoice(lucia, await createGroup(mira, 'Cousins', [lucia]), LONG_SPEECH);
  const page = await openConversation(await openApp(mira), 'Cousins');
  await getButton(page, 'Play voice message').click();

  await page.getByRole('button', { name: /Cousins/ }).click();
  await getButton(page, 'Pause').click();
  await page.getByRole('button', { name: /Show the message from Lucía/ }).click();
  await expect(getSlider(page)).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('tab', { name: /Chats/ })).toBeVisible();
});
