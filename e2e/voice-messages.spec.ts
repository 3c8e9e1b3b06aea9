import { createUser, expect, makeFriends, test } from './support';
import {
  holdToRecord,
  lockRecording,
  pressRecordButton,
  waitForRecordedSeconds,
} from './support/recording';

async function openChat(openApp, { peerLanguage = 'en', ...options } = {}) {
  const mira = await createUser('Mira Kova');
  const peer = await createUser('Tomás Silva', { language: peerLanguage });
  const conversation = await makeFriends(mira, peer);
  const page = await openApp(mira, options);
  await page.getByRole('button', { name: /Tomás Silva/ }).click();
  return { page, peer, conversation };
}

const getSpokenTexts = (page) => page.evaluate(() => window.spokenTexts);
const getPlayButton = (page) => page.getByRole('button', { name: 'Play voice message' });

test('acceptance 4: a recording with the robot filter is tagged and transcribed', async ({
  openApp,
}) => {
  const { page } = await openChat(openApp);
  await page.getByRole('button', { name: 'Voice filter: None' }).click();
  await page.getByRole('radio', { name: 'Robot' }).click();
  await page.getByRole('button', { name: 'Use Robot' }).click();

  await holdToRecord(page, 5);

  const bubble = page.getByTestId('message-bubble');
  await expect(bubble.getByText('Robot', { exact: true })).toBeVisible();
  await expect(bubble.getByText(/station/i)).toBeVisible({ timeout: 30_000 });
});

test('acceptance 6: Speak sends a synthesized message that is spoken when played', async ({
  openApp,
}) => {
  const { page } = await openChat(openApp);
  await page.getByRole('switch', { name: 'Speak' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('running late');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('Synthesized')).toBeVisible();

  await getPlayButton(page).click();

  await expect.poll(() => getSpokenTexts(page)).toEqual([{ text: 'running late', language: 'en' }]);
});

test('acceptance 12: with the microphone refused, a notice links to settings and text works', async ({
  openApp,
}) => {
  const { page, peer } = await openChat(openApp, { permissions: [] });

  await pressRecordButton(page);
  await expect(page.getByText('Allow the microphone to record.')).toBeVisible();
  await page.mouse.up();
  await page.getByRole('textbox', { name: 'Message' }).fill('Save me a seat');
  await page.getByRole('button', { name: 'Send' }).click();

  await expect(page.getByRole('button', { name: 'Settings', exact: true })).toBeVisible();
  await expect((await openApp(peer)).getByText('Save me a seat')).toBeVisible();
});

test('speech from the microphone reaches a Portuguese reader translated, and plays', async ({
  openApp,
}) => {
  const { page, peer } = await openChat(openApp, { peerLanguage: 'pt' });
  const peerPage = await openApp(peer);
  await peerPage.getByRole('button', { name: /Mira Kova/ }).click();

  await holdToRecord(page, 5);

  const bubble = peerPage.getByTestId('message-bubble');
  await expect(bubble.getByText(/estação/i)).toBeVisible({ timeout: 30_000 });
  await bubble.getByRole('button', { name: 'Reproduzir mensagem de voz' }).click();
  await expect(bubble.getByRole('slider')).toHaveAttribute('aria-valuenow', /^[1-5]$/);
});

test('a tap on the microphone shows a hint and sends nothing', async ({ openApp }) => {
  const { page } = await openChat(openApp);

  await page.getByRole('button', { name: 'Record voice message' }).click();

  await expect(page.getByText('Hold to record', { exact: true })).toBeVisible();
  await expect(getPlayButton(page)).toHaveCount(0);
});

test('sliding left cancels a recording', async ({ openApp }) => {
  const { page } = await openChat(openApp);
  const { x, y } = await pressRecordButton(page);
  await waitForRecordedSeconds(page, 2);

  await page.mouse.move(x - 140, y, { steps: 5 });
  await expect(page.getByRole('timer')).toBeHidden();
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Record voice message' })).toBeVisible();
  await expect(getPlayButton(page)).toHaveCount(0);
});

test('a recording cut off by a restart can be previewed and sent', async ({ openApp }) => {
  const { page } = await openChat(openApp);
  await lockRecording(page);
  await waitForRecordedSeconds(page, 5);

  await page.reload();
  await getPlayButton(page).click();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', /^[1-5]$/);
  await page.getByRole('button', { name: 'Send' }).click();

  await expect(page.getByTestId('message-bubble').getByText(/station/i)).toBeVisible({
    timeout: 30_000,
  });
});
