import { makePrefab, placePrefab } from '@glowsmith/engine/project/prefabs/prefabEdits';

import { enterNumber, getButton, openApp, tapButton } from '../support/app';
import { createGameProject, createVector } from '../support/createGameProject';
import { expect, test } from '../support/fixtures';
import { readSavedProject } from '../support/previewFiles';
import { findArrow, getOpeningView, readSavedElements } from '../support/sceneCanvas';

/** Opens a project with an element named Box at the origin, and taps it. */
async function inspectBox(page, fields = {}, changeProject = (_project, _box) => undefined) {
  const project = createGameProject();
  changeProject(project, project.add({ name: 'Box', ...fields }));
  await openApp(page, { project });
  const { x, y } = (await getOpeningView(page, project)).toPage(0, 0);
  await page.touchscreen.tap(x, y);
}

test('a mass of 0 is refused at the field with a reason', async ({ page }) => {
  await inspectBox(page, { body: {} });
  await enterNumber(page, 'Mass', '0');
  await expect(page.getByRole('dialog', { name: 'Mass' })).toContainText('Must be greater than 0.');
});

test('a row that shows the same value for two elements edits the one selected last', async ({
  page,
}) => {
  const project = createGameProject();
  project.add({ name: 'First' });
  project.add({ name: 'Second', transform: { pos: createVector(-2) } });
  await openApp(page, { project });
  const view = await getOpeningView(page, project);
  const origin = view.toPage(0, 0);
  await page.touchscreen.tap(origin.x, origin.y);
  await page.touchscreen.tap(view.toPage(-2, 0).x, (await findArrow(page, 'x')).y);
  await page.getByRole('button', { name: /^Second, / }).waitFor();
  await enterNumber(page, 'Scale X', '3');
  const elements = await readSavedElements(page);
  expect(
    Object.fromEntries(elements.map(({ name, transform }) => [name, transform.scale.x])),
  ).toEqual({ First: 1, Second: 3 });
});

test('a controller is added with its body in one undo entry', async ({ page }) => {
  await inspectBox(page);
  await tapButton(page, 'Add behavior');
  await page.getByRole('textbox', { name: 'Search behaviors' }).fill('platformer');
  await tapButton(page, 'Platformer controller');
  await tapButton(page, 'Add with what it needs');
  expect((await readSavedElements(page))[0]).toMatchObject({
    body: { type: 'dynamic' },
    behaviors: [{ behaviorKey: 'platformerController' }],
  });
  await tapButton(page, 'Undo');
  expect(await readSavedElements(page)).toMatchObject([{ body: null, behaviors: [] }]);
});

test('an override is marked, and applying it changes the other instance', async ({ page }) => {
  await inspectBox(page, {}, ({ store }, { id, containerId }) =>
    store.runEdit((transaction) =>
      placePrefab(transaction, makePrefab(transaction, id).id, {
        containerId,
        position: createVector(3),
      }),
    ),
  );
  await enterNumber(page, 'Scale X', '2');
  await tapButton(page, 'Scale differs from the prefab');
  await tapButton(page, 'Apply to the prefab');
  expect((await readSavedElements(page)).map(({ transform }) => transform.scale.x)).toEqual([2, 2]);
});

test('two keyframes are recorded from the element’s poses', async ({ page }) => {
  await inspectBox(page, { animation: {} });
  await tapButton(page, 'New clip');
  await tapButton(page, 'Add keyframe: Rotation');
  await enterNumber(page, 'Time', '1');
  await enterNumber(page, 'Rotation', '90');
  await tapButton(page, 'Add keyframe: Rotation');
  const [{ animation }] = await readSavedElements(page);
  expect(animation.keyframeClips[0].tracks.rot.map(({ time, value }) => [time, value.z])).toEqual([
    [0, 0],
    [1, 90],
  ]);
});

test('a joint connects the selected body to a picked element', async ({ page }) => {
  await inspectBox(
    page,
    { body: {} },
    (project) => void project.add({ name: 'Hook', transform: { pos: createVector(0, 3) } }),
  );
  await tapButton(page, 'Add joint');
  await tapButton(page, 'Hook');
  await expect(getButton(page, 'Hinge · Hook')).toBeVisible();
  await expect
    .poll(async () => (await readSavedProject(page)).listRecords('joint'))
    .toMatchObject([{ type: 'revolute' }]);
});

test('a variable name with a space is refused, and the dialog keeps it', async ({ page }) => {
  await inspectBox(page);
  await tapButton(page, 'Add variable');
  await page.getByRole('textbox', { name: 'Name' }).fill('high score');
  await tapButton(page, 'Create');
  await expect(page.getByText('Use Latin letters, digits and _')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('high score');
});

test('unticking a pair in the collision matrix is saved', async ({ page }) => {
  await openApp(page, { project: createGameProject(), tab: 'more' });
  await tapButton(page, 'Project settings');
  await tapButton(page, 'Add group');
  await page.getByRole('textbox', { name: 'Name' }).fill('ghosts');
  await page.keyboard.press('Enter');
  await page.getByRole('checkbox', { name: 'ghosts collides with default' }).tap();
  await expect
    .poll(async () => (await readSavedProject(page)).getProject().ignoredCollisionPairs)
    .toEqual([[1, 0]]);
});

test('a 3D scene’s physics accuracy is saved', async ({ page }) => {
  const project = createGameProject({ dimension: '3d' });
  await page.setViewportSize({ width: 844, height: 390 });
  await openApp(page, { project });
  await page.getByText('Inspector', { exact: true }).tap();
  await enterNumber(page, 'Physics accuracy', '2');
  await expect
    .poll(async () => (await readSavedProject(page)).getRecord('scene', project.sceneId))
    .toMatchObject({ physicsIterations: 2 });
});
