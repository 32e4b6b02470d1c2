import { createTestProject } from '@glowsmith/engine/project/testing/createTestProject';

import { getButton, openApp, openTab, restartApp, tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { readSavedProject } from '../support/previewFiles';
import { renameOpenProject, setWritesFailing } from '../support/saving';

test('the project and its tab come back after the system ends the app', async ({ page }) => {
  await openApp(page, { projects: [createTestProject({ name: 'Maze' })] });
  await tapButton(page, 'Maze');
  await openTab(page, 'More');
  await restartApp(page);
  await expect(page.getByRole('tab', { name: 'More', selected: true })).toBeVisible();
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
    await renameOpenProject(page, 'Renamed');
    await page.getByText('Not saved', { exact: true }).waitFor();
  });

  test('trying again saves the edit', async ({ page }) => {
    await setWritesFailing(page, false);
    await tapButton(page, 'Try again');
    await expect.poll(async () => (await readSavedProject(page)).getProject().name).toBe('Renamed');
  });

  test('leaving the editor asks first', async ({ page }) => {
    await tapButton(page, 'Back');
    await tapButton(page, 'Keep editing');
    await expect(getButton(page, 'Undo')).toBeEnabled();
  });
});
