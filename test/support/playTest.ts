import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';

import { getButton, tapButton } from './app';

const START_TIMEOUT_MILLISECONDS = 30_000;

/** Resolves once the game has drawn its first frame. The labels are those of the app's language. */
export async function waitUntilPlaying(page: Page, pauseLabel = 'Pause'): Promise<void> {
  const button = getButton(page, pauseLabel).or(getButton(page, 'Show test controls'));
  await expect(button).toBeEnabled({ timeout: START_TIMEOUT_MILLISECONDS });
}

export async function startPlayTest(
  page: Page,
  playLabel = 'Play',
  pauseLabel = 'Pause',
): Promise<void> {
  await tapButton(page, playLabel);
  await waitUntilPlaying(page, pauseLabel);
}

export function getPlayerElement(page: Page, title = 'Game') {
  return page.locator(`iframe[title="${title}"]`);
}

export async function getPlayerFrame(page: Page) {
  return (await getPlayerElement(page).elementHandle()).contentFrame();
}
