import { createUser, expect, test } from './support';
import { getButton, getTab } from './support/controls';
import { openSettings } from './support/onboarding';

test('the interface changes as soon as another language is chosen', async ({ openApp }) => {
  const page = await openApp(await createUser('Mira Kova'));
  await openSettings(page);

  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: /^Deutsch/ }).click();

  await expect(getTab(page, 'Einstellungen')).toBeVisible();
});

test("sign-in is in the phone's language", async ({ openApp }) => {
  const page = await openApp(undefined, { locale: 'pt-BR' });

  await expect(getButton(page, 'Entrar')).toBeVisible();
});
