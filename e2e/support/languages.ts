import { expect, type Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { resources } from '@/i18n/resources';

import { getChat } from './chats';
import { getButton } from './controls';

/** Returns the app's `t` for `language`, to find controls by their translated names. */
export function createTranslator(language: keyof typeof resources): TFunction {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: language,
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance.t;
}

/** Opens a conversation from Chats in any interface language. */
export async function openChatByTitle(page: Page, title: string): Promise<void> {
  await getChat(page, title).click();
  await expect(page.getByTestId('message-list')).toBeVisible();
}

/** Presses the topmost button named `name`: a sheet's or dialog's comes after the page's. */
export async function pressButton(page: Page, name: string): Promise<void> {
  await getButton(page, name).last().click();
}
