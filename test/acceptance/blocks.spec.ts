import { createBlock } from '@glowsmith/engine/blocks/blockBuilder';
import { createTestProject } from '@glowsmith/engine/project/testing/createTestProject';

import { getButton, openApp, tapButton } from '../support/app';
import {
  createHeroProject,
  createLogBlocks,
  createSceneBlocksProject,
} from '../support/blocksProject';
import { expect, test } from '../support/fixtures';
import { startPlayTest } from '../support/playTest';
import { readSavedProject } from '../support/previewFiles';
import { dragFinger, getCenter, longPress } from '../support/touch';

const tapInSheet = (page, name) =>
  page
    .getByRole('dialog')
    .last()
    .getByRole('button', { name, exact: typeof name === 'string' })
    .first()
    .tap();
const getScrollOffset = (page) => page.getByTestId('block-list').evaluate((list) => list.scrollTop);

async function openScript(page, ...blocks) {
  await openApp(page, {
    project: createSceneBlocksProject(createBlock('start', {}, blocks)),
    tab: 'logic',
  });
  await expect(page.getByTestId('block-list')).toBeVisible();
}

async function readSavedBlocks(page) {
  return (await readSavedProject(page)).listRecords('eventBlock')[0].children;
}

async function findInPalette(page, query, name) {
  await page.getByRole('dialog').last().getByRole('textbox').fill(query);
  await tapInSheet(page, name);
}

test('acceptance 4: an overlap block sets a variable, and the body passes through the sensor', async ({
  page,
}) => {
  const project = createTestProject();
  const at = (y) => ({ pos: { x: 0, y, z: 0 } });
  project.add({ name: 'Zone', transform: at(0), body: { type: 'static', sensor: true } });
  project.add({ name: 'Ball', transform: at(2), body: { type: 'dynamic' } });
  await openApp(page, { project, tab: 'logic' });
  await tapButton(page, 'Main');
  await tapInSheet(page, 'Ball');

  async function addAssignment(variableName) {
    await getButton(page, 'Add a block').last().tap();
    await findInPalette(page, 'set variable', 'Set variable to 0');
    await tapInSheet(page, 'New variable');
    await page.getByRole('textbox', { name: 'Name' }).fill(variableName);
    await tapInSheet(page, 'Create');
    await tapButton(page, 'value: 0');
  }
  await tapButton(page, 'Add an event');
  await findInPalette(page, 'overlapping', 'When overlapping any');
  await addAssignment('hits');
  for (const key of ['4', '2', 'Done']) await tapInSheet(page, key);
  await tapButton(page, 'Add an event');
  await findInPalette(page, 'frame', /^Every frame/);
  await addAssignment('height');
  await tapInSheet(page, 'More values');
  await findInPalette(page, 'y of', 'y of me');
  await tapInSheet(page, 'Done');

  await expect(getButton(page, 'Play')).toBeEnabled();
  await startPlayTest(page);
  await tapButton(page, 'Test tools');
  await tapButton(page, 'Variables');
  await expect(page.getByText('42', { exact: true }).last()).toBeVisible();
  await expect(page.getByText(/^-([2-9]|\d\d+)(\.\d+)?$/)).toBeVisible();
});

test('flinging a 60-block script from a block scrolls it and changes nothing', async ({ page }) => {
  await openScript(page, ...createLogBlocks(60));
  const start = await getCenter(getButton(page, 'Log 8'));
  await dragFinger(page, start, { x: start.x, y: start.y - 350 });
  await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(200);
  await expect(getButton(page, 'Undo')).toBeDisabled();
  await expect(page.getByRole('toolbar')).toBeHidden();
});

test('a long press drags a block into a loop, as one undo entry', async ({ page }) => {
  await openScript(page, ...createLogBlocks(2), createBlock('forever'));
  const target = await getCenter(getButton(page, 'Add a block').first());
  await longPress(page, await getCenter(getButton(page, 'Log 0')), {
    x: target.x,
    y: target.y - 18,
  });
  await expect
    .poll(() => readSavedBlocks(page))
    .toMatchObject([
      { type: 'log' },
      { type: 'forever', children: [{ args: { value: { value: 0 } } }] },
    ]);
  await tapButton(page, 'Undo');
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('holding a dragged block at the edge scrolls to the end of a long script', async ({
  page,
}) => {
  await openScript(page, ...createLogBlocks(60));
  const start = await getCenter(getButton(page, 'value: 0'));
  const list = await page.getByTestId('block-list').boundingBox();
  await longPress(page, start, { x: start.x, y: list.y + list.height - 4 }, async () => {
    await expect(page.getByTestId('drop-indicator')).toBeVisible();
    await expect(getButton(page, 'Add an event')).toBeInViewport({ timeout: 30_000 });
  });
  await expect.poll(async () => (await readSavedBlocks(page)).at(-1).args.value.value).toBe(0);
});

test('a script of 1,000 blocks mounts only the rows near the screen', async ({ page }) => {
  await openScript(page, ...createLogBlocks(1000));
  await expect(getButton(page, 'Log 8')).toBeVisible();
  expect(await page.getByRole('button', { name: /^Log \d+$/ }).count()).toBeLessThan(40);
});

test('the keyboard and a rotation keep the focused argument and its draft', async ({ page }) => {
  const text = 'He said "hi" \\ </script> ${x}';
  await openScript(page, createBlock('log'));
  await tapButton(page, 'value: “”');
  const field = page.getByRole('textbox', { name: 'Text' });
  await field.fill(text);
  for (const size of [
    { width: 390, height: 480 },
    { width: 844, height: 390 },
  ]) {
    await page.setViewportSize(size);
    await expect(field).toBeFocused();
    await expect(field).toHaveValue(text);
  }
  await tapInSheet(page, 'Done');
  await expect
    .poll(() => readSavedBlocks(page))
    .toMatchObject([{ args: { value: { value: text } } }]);
});

test('an empty slot disables Play, and the error panel goes to its block', async ({ page }) => {
  await openScript(page, ...createLogBlocks(60), createBlock('playSound'));
  await tapButton(page, '1 error');
  await expect(getButton(page, 'Play')).toBeDisabled();
  await page.getByRole('button', { name: /empty slot/ }).tap();
  await expect(page.getByRole('button', { name: /^Play sound/ })).toBeInViewport();
});

test("an infinite loop's toast opens the loop", async ({ page }) => {
  await openScript(page, ...createLogBlocks(60), createBlock('while', { condition: true }));
  await startPlayTest(page);
  await tapButton(page, 'Go to block');
  await expect(getButton(page, 'While true')).toHaveAttribute('aria-selected', 'true');
  await expect(getButton(page, 'While true')).toBeInViewport();
});

test('a new custom block is saved with its parameter, and appears in the palette', async ({
  page,
}) => {
  await openScript(page);
  await tapButton(page, 'My blocks');
  await tapInSheet(page, 'New custom block');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Explode');
  await tapInSheet(page, 'Add an input');
  await page.getByRole('textbox', { name: 'Name of input 1' }).fill('size');
  await tapInSheet(page, 'Create');
  await expect(getButton(page, 'Define Explode (size)')).toBeVisible();
  await tapButton(page, 'Back');
  await tapButton(page, 'My blocks');
  await tapInSheet(page, 'Explode size 0');
  await expect.poll(() => readSavedBlocks(page)).toMatchObject([{ type: 'callCustomBlock' }]);
});

test('deleting a custom block that is in use lists its uses', async ({ page }) => {
  await openApp(page, { project: createHeroProject(), tab: 'logic' });
  await tapButton(page, 'Level 1');
  await tapInSheet(page, 'Blink');
  await tapButton(page, 'Define Blink (times)');
  await tapButton(page, 'Delete');
  await expect(page.getByText('Level 1 › Hero')).toBeVisible();
});

test("converting an element's blocks replaces them with a C# script", async ({ page }) => {
  await openApp(page, { project: createHeroProject(), tab: 'logic' });
  await tapButton(page, 'Level 1');
  await tapInSheet(page, 'Hero');
  await page.getByRole('radio', { name: 'View as C#' }).tap();
  await expect(page.getByText('other.Destroy();')).toBeVisible();
  await tapButton(page, 'Convert to a script');
  await tapInSheet(page, 'Convert');
  await expect
    .poll(async () => (await readSavedProject(page)).listRecords('script').map(({ path }) => path))
    .toEqual(['scripts/Hero.cs']);
});
