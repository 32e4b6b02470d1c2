import type { Page } from '@playwright/test';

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

/** Makes the Settings screen throw while it renders, or lets it work again. */
export async function setSettingsScreenFailing(page: Page, isFailing: boolean): Promise<void> {
  await page.evaluate((isFailing) => {
    const prototype = Number.prototype;
    prototype.originalToLocaleString ??= prototype.toLocaleString;
    prototype.toLocaleString = isFailing
      ? () => {
          throw new Error('Injected rendering failure');
        }
      : prototype.originalToLocaleString;
  }, isFailing);
}
