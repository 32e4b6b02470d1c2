import { createBlock } from '@glowsmith/engine/blocks/blockBuilder';
import { addEventBlock } from '@glowsmith/engine/blocks/edits/blockEdits';
import { addBehavior } from '@glowsmith/engine/project/edits/behaviorEdits';
import { createTestProject } from '@glowsmith/engine/project/testing/createTestProject';

import { getButton, openApp, restartApp, tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { startPlayTest } from '../support/playTest';
import { addFromSheet } from '../support/sceneCanvas';

test('the guide moves on when an element is added', async ({ page }) => {
  await openApp(page, { project: createTestProject(), showsGuide: true });
  await expect(page.getByText('Step 1 of 4')).toBeVisible();
  await addFromSheet(page, 'Circle');
  await expect(page.getByText('Step 2 of 4')).toBeVisible();
});

test('playing at the last step ends the guide', async ({ page }) => {
  const project = createTestProject();
  const { id } = project.add();
  project.store.runEdit((transaction) => {
    addBehavior(transaction, id, 'constantRotation');
    addEventBlock(transaction, id, createBlock('start'));
  });
  await openApp(page, { project, showsGuide: true });
  await expect(page.getByText('Step 4 of 4')).toBeVisible();
  await startPlayTest(page);
  await tapButton(page, 'Stop');
  await expect(getButton(page, 'Add to scene')).toBeVisible();
  await expect(getButton(page, 'Skip')).toHaveCount(0);
});

test('a skipped guide does not come back', async ({ page }) => {
  await openApp(page, { project: createTestProject(), showsGuide: true });
  await tapButton(page, 'Skip');
  await restartApp(page);
  await expect(getButton(page, 'Add to scene')).toBeVisible();
  await expect(getButton(page, 'Skip')).toHaveCount(0);
});
