import type { Locator, Page } from '@playwright/test';

export function getTab(page: Page, name: string): Locator {
  return page.getByRole('tab', { name: new RegExp(`^${name}`) });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await getTab(page, name).click();
}

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export async function confirmDialog(page: Page, label: string): Promise<void> {
  await getButton(page.getByRole('alertdialog'), label).click();
}
