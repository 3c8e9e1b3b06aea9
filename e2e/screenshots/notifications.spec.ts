import type { Page } from '@playwright/test';

import { capture, createUser, expect, sendFriendRequest, sendText, test } from '../support';
import { openTab } from '../support/controls';
import { createTripGroup, openConversation } from '../support/messages';
import { getBanner, openConnectedApp } from '../support/notifications';

const BANNER_DURATION_MS = 6000;

/** A capture may outlast the banner, so its timeout is dropped. */
function keepBanners(page: Page) {
  return page.addInitScript((durationMs) => {
    const { setTimeout } = window;
    Object.assign(window, {
      setTimeout: (handler: () => void, delay?: number, ...values: unknown[]) =>
        delay === durationMs ? 0 : setTimeout(handler, delay, ...values),
    });
  }, BANNER_DURATION_MS);
}

async function captureBanner(page: Page, text: string, name: string): Promise<void> {
  await expect(getBanner(page)).toContainText(text);
  await capture(page, name);
}

test('Banners of each kind', async ({ openApp }) => {
  const { mira, lucia, kenji, group } = await createTripGroup();
  const page = await openConnectedApp(openApp, mira, keepBanners);

  await sendFriendRequest(await createUser('Maximiliane von Hohenberg-Falkenstein'), mira);
  await captureBanner(page, 'friend request', 'banner-friend-request');

  const common = { conversationId: group.id, senderId: kenji.id, callId: 'call', video: true };
  const pushes = [
    { data: { kind: 'missed_call', ...common }, text: 'Missed', name: 'banner-missed-call' },
    { data: { kind: 'edition', editionId: 'edition' }, text: 'Edition', name: 'banner-edition' },
  ];
  await openTab(page, 'Settings');
  for (const { data, text, name } of pushes) {
    const notification = { recipientId: mira.id, data };
    await page.evaluate((value) => window.scriptedPush.receive(value), notification);
    await captureBanner(page, text, name);
  }

  await page.getByRole('button', { name: 'Dismiss notification' }).click();
  await openTab(page, 'Chats');
  await openConversation(page, 'Lucía Ortega');
  const speech = 'I got the tickets! We land on Friday at six, and the flat in Alfama is booked.';
  await sendText(lucia, group, speech, { synthesized: true });
  await captureBanner(page, 'tickets', 'banner-voice-message');
});
