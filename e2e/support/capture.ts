import type { Page } from '@playwright/test';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../scripts/lib/paths';
import { LARGE_PHONE, SMALL_PHONE } from './phones';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
/** Layout and theme changes animate in JavaScript, so no event marks their end. */
const TRANSITION_MS = 500;

/**
 * Writes `screenshots/<name>-<light|dark>-<390|320>.png`, with a phone's safe-area insets.
 * Leaves the page light and 390 points wide.
 */
export async function capture(page: Page, name: string): Promise<void> {
  const session = await page.context().newCDPSession(page);

  for (const { viewport, insets } of [SMALL_PHONE, LARGE_PHONE]) {
    await page.setViewportSize(viewport);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(TRANSITION_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}-${viewport.width}.png`),
      });
    }
  }
}
