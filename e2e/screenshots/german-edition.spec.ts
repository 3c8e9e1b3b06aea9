import { capture, createGroup, createUser, sendText, sendVoice } from '../support';
import { setServerTime, test } from '../support/clock';
import { openTab } from '../support/controls';
import { NEXT_MONDAY, sendEmotions, waitUntilAnalyzed } from '../support/editions';
import { createTranslator } from '../support/languages';

const t = createTranslator('de');
const THURSDAY = '2027-01-07T12:00:00Z';

test('the Editions list and every slide', async ({ openApp }) => {
  await setServerTime('2027-01-05T12:00:00Z');
  const user = await createUser('Friederike Schmidt-Wellenbrink', { language: 'de' });
  const max = await createUser('Maximiliane von Hohenzollern-Sigmaringen');
  const group = await createGroup(user, 'Abiturjahrgangstreffen Vorbereitungskomitee', [max]);
  await sendEmotions(user, group, ['calm', 'surprise', 'sadness']);
  await setServerTime(THURSDAY);
  await sendEmotions(user, group, ['anger', 'anger', 'anger', 'energy']);
  await sendText(max, group, 'The flat in Alfama is booked, 84 euros each.');
  await waitUntilAnalyzed(max, await sendVoice(max, group, 'We land on Friday at six'));
  await setServerTime(NEXT_MONDAY);

  const page = await openApp(user);
  await openTab(page, t('tabs.Editions'));
  await capture(page, 'german-editions');
  await page.getByText(t('editions:week.anger')).click();
  for (const [key, name] of Object.entries(t('editions:slideNames', { returnObjects: true }))) {
    await page.getByRole('tab', { name }).click();
    await capture(page, `german-edition-${key}`);
  }
});
