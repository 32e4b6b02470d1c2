import { createTestProject } from '@glowsmith/engine/project/testing/createTestProject';

import { enterNumber, getButton, openApp, openTab, restartApp, tapButton } from '../support/app';
import { setSettingsScreenFailing, setWritesFailing } from '../support/failures';
import { expect, test } from '../support/fixtures';
import { readSavedProject } from '../support/previewFiles';
import { dragFinger, getCenter } from '../support/touch';

const readSavedWidth = async (page) =>
  (await readSavedProject(page)).getProject().designResolution.width;

test('the project and its tab come back after the system ends the app', async ({ page }) => {
  await openApp(page, { projects: [createTestProject({ name: 'Maze' })] });
  await tapButton(page, 'Maze');
  await openTab(page, 'More');
  await restartApp(page);
  await expect(page.getByRole('tab', { name: 'More', selected: true })).toBeVisible();
});

test('the first opening of the Logic tab and of a screen shows no loading state', async ({
  page,
}) => {
  await openApp(page, { project: createTestProject(), tab: 'more' });
  const observations = await page.evaluateHandle(() => {
    const result = { wasBusy: false };
    new MutationObserver(() => {
      result.wasBusy ||= document.querySelector('[aria-busy=true]') !== null;
    }).observe(document.body, { subtree: true, childList: true });
    return result;
  });
  await openTab(page, 'Logic');
  await getButton(page, 'Add an event').waitFor();
  await openTab(page, 'More');
  await tapButton(page, 'Project settings');
  await getButton(page, 'Width').waitFor();
  expect(await observations.jsonValue()).toEqual({ wasBusy: false });
});

test('a truncated scene file opens as its last good version, with a notice', async ({ page }) => {
  await openApp(page, {
    project: createTestProject(),
    editFiles: (fileSystem) =>
      fileSystem.writeText(
        fileSystem.listPaths().find((path) => /\/files\/scenes\/.+\.json$/.test(path)),
        '{"rec',
      ),
  });
  await expect(page.getByRole('alert')).toContainText('last good version');
  await expect(page.getByRole('heading', { name: 'Main', exact: true })).toBeVisible();
});

test.describe('when a save fails', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { project: createTestProject(), tab: 'more' });
    await setWritesFailing(page, true);
    await tapButton(page, 'Project settings');
    await enterNumber(page, 'Width', '2*400');
    await tapButton(page, 'Back');
    await page.getByText('Not saved', { exact: true }).waitFor();
  });

  test('trying again saves the edit', async ({ page }) => {
    await setWritesFailing(page, false);
    await tapButton(page, 'Try again');
    await expect.poll(() => readSavedWidth(page)).toBe(800);
  });

  test('leaving the editor asks first', async ({ page }) => {
    await tapButton(page, 'Back');
    await tapButton(page, 'Keep editing');
    await expect(getButton(page, 'Undo')).toBeEnabled();
  });

  test('the error toast stays clear of a dialog’s buttons in landscape', async ({ page }) => {
    await page.setViewportSize({ width: 844, height: 390 });
    await tapButton(page, 'Try again');
    const toast = page.getByRole('alert').filter({ hasNot: page.getByRole('button') });
    await toast.waitFor();
    await tapButton(page, 'Back');
    await expect(async () => {
      const toastBox = await toast.boundingBox({ timeout: 1000 });
      const buttonBox = await getButton(page, 'Keep editing').boundingBox();
      expect(toastBox.y + toastBox.height).toBeLessThan(buttonBox.y);
    }).toPass({ timeout: 5000 });
  });
});

test('a screen that fails to render offers a way back into the open project', async ({
  page,
  pageErrors,
}) => {
  await openApp(page, { project: createTestProject(), tab: 'more' });
  await setSettingsScreenFailing(page, true);
  await tapButton(page, 'Settings');
  await page.getByText('This screen stopped working').waitFor();
  await setSettingsScreenFailing(page, false);
  await tapButton(page, 'Try again');
  await expect(page.getByRole('tab', { name: 'More', selected: true })).toBeVisible();
  expect(pageErrors.splice(0).join()).toContain('Injected rendering failure');
});

test.describe('a number field', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { project: createTestProject(), tab: 'more' });
    await tapButton(page, 'Project settings');
  });

  test('scrubs without opening the keypad', async ({ page }) => {
    const center = await getCenter(getButton(page, 'Width'));
    await dragFinger(page, center, { x: center.x + 60, y: center.y });
    await expect.poll(() => readSavedWidth(page)).toBeGreaterThan(900);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('keeps the draft on its keypad through a rotation', async ({ page }) => {
    await tapButton(page, 'Width');
    for (const key of ['8', '0', '×']) await tapButton(page, key);
    await page.setViewportSize({ width: 844, height: 390 });
    for (const key of ['9', 'Done']) await tapButton(page, key);
    await expect.poll(() => readSavedWidth(page)).toBe(720);
  });
});
