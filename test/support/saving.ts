import type { Page } from '@playwright/test';

import { tapButton } from './app';

/** Makes each write to the preview's files fail, as on a full device. */
export async function setWritesFailing(page: Page, isFailing: boolean): Promise<void> {
  await page.evaluate((isFailing) => {
    const prototype = IDBObjectStore.prototype;
    prototype.originalPut ??= prototype.put;
    prototype.put = isFailing
      ? () => {
          throw new DOMException('No space left', 'QuotaExceededError');
        }
      : prototype.originalPut;
  }, isFailing);
}

/** Makes one edit from the English More tab, and returns to it. */
export async function renameOpenProject(page: Page, name: string): Promise<void> {
  await tapButton(page, 'Project settings');
  await tapButton(page, 'Name');
  await page.getByRole('dialog').getByRole('textbox').fill(name);
  await tapButton(page, 'Save');
  await tapButton(page, 'Back');
}
