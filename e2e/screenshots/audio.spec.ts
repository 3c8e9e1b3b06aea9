import { capture, createGroup, createUser, expect, sendText, sendVoice, test } from '../support';
import { getChat } from '../support/chats';
import { getButton } from '../support/controls';
import { lockRecording, pressRecordButton, waitForRecordedSeconds } from '../support/recording';

const LONG_SPEECH = 'I got the tickets. We land on Friday at six, so dinner by the river? '.repeat(
  2,
);

async function openGroup(openApp, options = {}) {
  const mira = await createUser('Mira Kova');
  const lucia = await createUser('Lucía Ortega');
  const kenji = await createUser('Kenji Sato');
  const group = await createGroup(mira, 'Lisbon trip', [lucia, kenji]);
  await sendVoice(kenji, group, 'Wait, this Friday?', { filter: 'robot' });
  await sendText(mira, group, 'Running late', { synthesized: true });
  await sendVoice(lucia, group, LONG_SPEECH);
  const page = await openApp(mira, options);
  await page.getByRole('button', { name: /Lisbon trip/ }).click();
  await expect(page.getByTestId('message-bubble').getByText(/tickets/)).toBeVisible();
  return page;
}

test('recording', async ({ openApp }) => {
  const page = await openGroup(openApp, { reducedMotion: 'no-preference' });
  await pressRecordButton(page);
  await waitForRecordedSeconds(page, 4);
  await capture(page, 'composer-holding');
});

test('locked recording and its draft', async ({ openApp }) => {
  const page = await openGroup(openApp);
  await lockRecording(page);
  await waitForRecordedSeconds(page, 3);
  await capture(page, 'composer-locked');

  await getButton(page, 'Stop recording').click();
  await capture(page, 'composer-draft');

  await getButton(page, 'Delete recording').click();
  await capture(page, 'composer-delete-draft');
});

test('interrupted recording', async ({ openApp }) => {
  const page = await openGroup(openApp);
  await lockRecording(page);
  await waitForRecordedSeconds(page, 2);
  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: /Lisbon trip/ }).click();
  await expect(page.getByText('Recording was interrupted.')).toBeVisible();
  await capture(page, 'composer-interrupted');
});

test('filter and language pickers', async ({ openApp }) => {
  const page = await openGroup(openApp);
  await getButton(page, 'Voice filter: None').click();
  await page.getByRole('radio', { name: 'Robot' }).click();
  await capture(page, 'composer-filter-picker');

  await getButton(page, 'Use Robot').click();
  await getButton(page, 'Recording language: English').click();
  await capture(page, 'composer-language-picker');
});

test('hint and long text', async ({ openApp }) => {
  const page = await openGroup(openApp);
  await getButton(page, 'Record voice message').click();
  await capture(page, 'composer-hint');

  await page.getByRole('textbox', { name: 'Message' }).fill('See you by the river. '.repeat(183));
  await capture(page, 'composer-too-long');
});

test('refused microphone', async ({ openApp }) => {
  const page = await openGroup(openApp, { permissions: [] });
  await getButton(page, 'Record voice message').click();
  await page.getByRole('switch', { name: 'Speak' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Save me a seat');
  await capture(page, 'composer-refused');
});

test('playback and the mini player', async ({ openApp }) => {
  const page = await openGroup(openApp);
  await getButton(page, 'Play voice message').first().click();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', /^[1-9]$/);
  await getButton(page, 'Pause voice message').click();
  await capture(page, 'playback-paused');

  await getButton(page, 'Back').click();
  await getButton(page, 'Resume').click();
  await capture(page, 'playback-mini-player');

  await getChat(page, 'Lucía Ortega').click();
  await expect(page.getByRole('heading', { name: 'Say hello' })).toBeVisible();
  await capture(page, 'playback-other-conversation');
});
