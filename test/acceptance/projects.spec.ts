import { createTestProject } from '@glowsmith/engine/project/testing/createTestProject';

import { createProjectByTouch, getButton, openApp, restartApp, tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { readSavedProject } from '../support/previewFiles';

test('acceptance 1: a new project opens with an empty main scene and appears on the home screen', async ({
  page,
}) => {
  await openApp(page);
  await expect(page.getByText('No projects yet — create one')).toBeVisible();

  await createProjectByTouch(page, 'Test', ['2D', 'Blocks']);

  await expect(page.getByRole('heading', { name: 'Main', exact: true })).toBeVisible();
  const store = await readSavedProject(page, 'Test');
  expect(store.getProject()).toMatchObject({ dimension: '2d', scriptMode: 'blocks' });
  expect(store.listRecords('scene')).toHaveLength(1);
  expect(store.listRecords('element')).toEqual([]);
  await tapButton(page, 'Back');
  await expect(getButton(page, 'Test')).toContainText('2D · Blocks · Edited a few seconds ago');
});

test('a project whose name looks like a path survives a restart', async ({ page }) => {
  await openApp(page);
  await createProjectByTouch(page, '../لعبة/b');
  await tapButton(page, 'Back');
  await getButton(page, 'New project').waitFor();
  await restartApp(page);
  await expect(getButton(page, '../لعبة/b')).toBeVisible();
});

test('a name that differs only in case and surrounding spaces is refused', async ({ page }) => {
  await openApp(page, { projects: [createTestProject({ name: 'Maze' })] });
  await tapButton(page, 'New project');
  await page.getByRole('textbox', { name: 'Project name' }).fill(' mAZE ');
  await tapButton(page, 'Create project');
  await expect(page.getByRole('alert')).toContainText('already');
});

test('leaving New project with a typed name asks first, and keeps the name', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'New project');
  await page.getByRole('textbox', { name: 'Project name' }).fill('Maze');
  await tapButton(page, 'Back');
  await tapButton(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Project name' })).toHaveValue('Maze');
});

test.describe('the menu of a project', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { projects: [createTestProject({ name: 'Maze' })] });
    await tapButton(page, 'Actions for Maze');
  });

  test('renames it', async ({ page }) => {
    await tapButton(page, 'Rename');
    await page.getByRole('textbox', { name: 'Name' }).fill('Labyrinth');
    await tapButton(page, 'Save');
    await expect(getButton(page, 'Labyrinth')).toBeVisible();
  });

  test('duplicates it under a free name', async ({ page }) => {
    await tapButton(page, 'Duplicate');
    await tapButton(page, 'Duplicate');
    await expect(page.getByRole('button', { name: /^Maze( 2)?$/ })).toHaveCount(2);
  });

  test('deletes it after a confirmation', async ({ page }) => {
    await tapButton(page, 'Delete');
    await page
      .getByRole('dialog', { name: 'Delete “Maze”?' })
      .getByRole('button', { name: 'Delete' })
      .tap();
    await expect(page.getByText('No projects yet — create one')).toBeVisible();
  });
});
