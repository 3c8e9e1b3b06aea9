import { callApi, expect, test } from './support';
import { getChat } from './support/chats';
import { getButton } from './support/controls';
import { createTripGroup, openConversation, sendNotes, sendTripTexts } from './support/messages';

const getCatchUpButton = (page) => page.getByRole('button', { name: /^Catch me up/ });

async function openSummary(openApp) {
  const { mira, lucia, kenji, amara, group } = await createTripGroup();
  await sendTripTexts([lucia, kenji, amara], group);
  const page = await openConversation(await openApp(mira), 'Lisbon trip');
  await getCatchUpButton(page).click();
  return page;
}

test("acceptance 7: Catch me up shows 3 to 6 bullets in the viewer's language", async ({
  openApp,
}) => {
  const { mira, lucia, kenji, amara, group } = await createTripGroup();
  await callApi(mira, 'PUT', '/profile', { language: 'pt' });
  await sendTripTexts([lucia, kenji, amara], group);
  const page = await openApp(mira);
  await getChat(page, 'Lisbon trip').click();

  await page.getByTestId('catch-up').click();

  const bullets = page.getByTestId('summary-bullet');
  await expect(bullets.filter({ hasText: /Mira.*(câmara|câmera)/ })).toBeVisible({
    timeout: 30_000,
  });
  expect(await bullets.count()).toBeGreaterThanOrEqual(3);
  expect(await bullets.count()).toBeLessThanOrEqual(6);
});

test('a bullet opens its message', async ({ openApp }) => {
  const page = await openSummary(openApp);

  await page.getByTestId('summary-bullet').filter({ hasText: 'camera' }).click();

  await expect(page.getByTestId('message-highlight').locator('..')).toContainText(
    'Mira, can you bring the camera?',
  );
  await expect(page.getByTestId('message-highlight')).toBeInViewport();
});

test('Regenerate is disabled and counts down after one use', async ({ openApp }) => {
  const page = await openSummary(openApp);

  await getButton(page, 'Regenerate').click();

  await expect(page.getByRole('button', { name: /^Regenerate in 0:[45]\d$/ })).toBeDisabled();
});

test('19 unread messages offer no Catch me up', async ({ openApp }) => {
  const { mira, lucia, group } = await createTripGroup();
  await sendNotes(lucia, group, 19);

  const page = await openConversation(await openApp(mira), 'Lisbon trip');

  await expect(page.getByText('19 unread messages')).toBeInViewport();
  await expect(getCatchUpButton(page)).toBeHidden();
});
