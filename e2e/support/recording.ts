import { expect, type Page } from '@playwright/test';

const RECORD_BUTTON_NAME = 'Record voice message';

/** Presses the microphone button without releasing it, and returns where the pointer is. */
export async function pressRecordButton(
  page: Page,
  name = RECORD_BUTTON_NAME,
): Promise<{ x: number; y: number }> {
  const button = page.getByRole('button', { name });
  await button.hover();
  const box = await button.boundingBox();
  if (!box) throw new Error('The record button has no bounding box.');
  await page.mouse.down();
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export async function waitForRecordedSeconds(page: Page, seconds: number): Promise<void> {
  const readSeconds = async () => Number((await page.getByRole('timer').innerText()).split(':')[1]);
  await expect
    .poll(readSeconds, { intervals: [50], timeout: 30_000 })
    .toBeGreaterThanOrEqual(seconds);
}

export async function holdToRecord(page: Page, seconds: number): Promise<void> {
  await pressRecordButton(page);
  await waitForRecordedSeconds(page, seconds);
  await page.mouse.up();
}

/** Starts a hands-free recording by sliding up from the microphone button. */
export async function lockRecording(page: Page, buttonName = RECORD_BUTTON_NAME): Promise<void> {
  const { x, y } = await pressRecordButton(page, buttonName);
  await expect(page.getByRole('timer')).toBeVisible();
  await page.mouse.move(x, y - 100, { steps: 5 });
  await page.mouse.up();
}
