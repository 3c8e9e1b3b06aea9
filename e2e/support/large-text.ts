import type { Page } from '@playwright/test';

/**
 * Emulates the phones' text size setting, which the browser preview lacks. Like React Native, it
 * scales font size and line height, within each text's `maxFontSizeMultiplier`.
 */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    type TextProps = { maxFontSizeMultiplier?: number; allowFontScaling?: boolean };
    type Fiber = { memoizedProps: TextProps; return: Fiber };

    const elements = document.querySelectorAll<HTMLElement>('[dir="auto"], [dir] > span');
    const texts = Array.from(elements, (element) => {
      // react-native-web drops these props, so they are read from the component above the element.
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      let fiber: Fiber | undefined = fiberKey && Reflect.get(element, fiberKey);
      while (fiber && !('maxFontSizeMultiplier' in (fiber.memoizedProps ?? {})))
        fiber = fiber.return;
      const { allowFontScaling = true, maxFontSizeMultiplier = scale } = fiber?.memoizedProps ?? {};
      const { fontSize, lineHeight } = getComputedStyle(element);
      const factor = allowFontScaling ? Math.min(scale, maxFontSizeMultiplier) : 1;
      return { element, fontSize, lineHeight, factor };
    });

    for (const { element, fontSize, lineHeight, factor } of texts) {
      if (element.dataset.isScaled) continue;
      element.dataset.isScaled = 'true';
      element.style.fontSize = `calc(${fontSize} * ${factor})`;
      if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${factor})`;
    }
  }, fontScale);
}
