import type { Locator, Page } from '@playwright/test';

/** Exceeds the 500 ms after which a press counts as long. */
const LONG_PRESS_MS = 800;
const DRAG_STEP_COUNT = 12;

type Point = { x: number; y: number };

export async function longPress(target: Locator): Promise<void> {
  await target.click({ delay: LONG_PRESS_MS });
}

export async function dragPointer(page: Page, start: Point, end: Point): Promise<void> {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: DRAG_STEP_COUNT });
  await page.mouse.up();
}

/** Drags `distance` points leftwards, starting `inset` points from the right edge of `target`. */
export async function swipeLeft(
  target: Locator,
  { inset, distance }: { inset: number; distance: number },
): Promise<void> {
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  const start = { x: x + width - inset, y: y + height / 2 };
  await dragPointer(target.page(), start, { ...start, x: start.x - distance });
}
