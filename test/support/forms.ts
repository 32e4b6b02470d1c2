import type { Page } from '@playwright/test';

/** Fills the topmost text or password field whose label is exactly `label`. */
export function fillField(page: Page, label: string, text: string): Promise<void> {
  return page
    .getByLabel(label, { exact: true })
    .and(page.locator('input, textarea'))
    .last()
    .fill(text);
}
