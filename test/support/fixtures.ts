import type { Page } from '@playwright/test';
import { expect, test as baseTest } from '@playwright/test';

export { expect };

/** Returns an array that collects the page's uncaught errors and React's error reports. */
export function collectPageErrors(page: Page): string[] {
  const messages: string[] = [];
  page.on('pageerror', (error) => messages.push(error.stack ?? error.message));
  page.on('console', (message) => {
    // Chromium logs each refused request, which the offline and error scenarios cause on purpose.
    const isRequestFailure = /Failed to load resource|WebSocket/.test(message.text());
    if (message.type() === 'error' && !isRequestFailure) messages.push(message.text());
  });
  return messages;
}

/** Fails a test whose page reports an error. A test that expects one empties `pageErrors`. */
export const test = baseTest.extend<{ pageErrors: string[] }>({
  pageErrors: [
    async ({ page }, runTest) => {
      const messages = collectPageErrors(page);
      await runTest(messages);
      expect(messages).toEqual([]);
    },
    { auto: true },
  ],
});
