import { getTile } from '@glowsmith/engine/project/tileChunks';

import { getButton, openApp, pickFiles, tapButton } from '../support/app';
import { createGameProject, createVector, drawPng } from '../support/createGameProject';
import { expect, test } from '../support/fixtures';
import { addTileset } from '../support/sampleLevels';
import {
  addFromSheet,
  dragArrow,
  findDrawnColor,
  getCanvas,
  getOpeningView,
  readSavedElements,
} from '../support/sceneCanvas';
import { dragFinger, getCenter, longPress, pinchFingers } from '../support/touch';

const RED = '#C81E1E';
const LANDSCAPE = { width: 844, height: 390 };

/** Opens a project with a red element named Box at the origin, and taps it. */
async function openWithSelectedBox(page, dimension = '2d', appOptions = {}) {
  const project = createGameProject({ dimension });
  project.add({ kind: dimension === '2d' ? 'sprite' : 'mesh', name: 'Box', props: { tint: RED } });
  await openApp(page, { project, ...appOptions });
  const { x, y } = (await getOpeningView(page, project)).toPage(0, 0);
  await page.touchscreen.tap(x, y);
}

const readBoxPosition = async (page) => (await readSavedElements(page))[0].transform.pos;

for (const dimension of ['2d', '3d']) {
  test(`acceptance 3: after three moves, two undos and a redo, a ${dimension} element is where the second move left it`, async ({
    page,
  }) => {
    await openWithSelectedBox(page, dimension);
    const xPositions = [];
    for (const distance of [40, -90, 25]) {
      await dragArrow(page, 'x', distance);
      xPositions.push((await readBoxPosition(page)).x);
    }
    expect(new Set([0, ...xPositions]).size).toBe(4);
    for (const name of ['Undo', 'Undo', 'Redo']) await tapButton(page, name);
    expect(await readBoxPosition(page)).toEqual(createVector(xPositions[1]));
  });

  test(`acceptance 11: rotating a ${dimension} editor to landscape switches the layout and keeps the selection`, async ({
    page,
  }) => {
    await openWithSelectedBox(page, dimension);
    await expect(getButton(page, 'Put the panel at the side')).toBeVisible();
    await page.setViewportSize(LANDSCAPE);
    await expect(page.getByRole('radio', { name: 'Inspector' })).toBeChecked();
    const canvas = await getCanvas(page).boundingBox();
    expect((await page.getByText('Box', { exact: true }).first().boundingBox()).x).toBeGreaterThan(
      canvas.x + canvas.width,
    );
    await dragArrow(page, 'x', 40);
    expect((await readBoxPosition(page)).x).toBeGreaterThan(0);
  });
}

test('in Arabic, dragging right still increases x', async ({ page }) => {
  await openWithSelectedBox(page, '2d', { language: 'ar' });
  const start = await findDrawnColor(page, RED);
  await dragFinger(page, start, { x: start.x + 60, y: start.y });
  expect((await readBoxPosition(page)).x).toBeGreaterThan(1);
});

test('a pinch on a selected sprite zooms the view and leaves the sprite', async ({ page }) => {
  await openWithSelectedBox(page);
  const before = await findDrawnColor(page, RED);
  await pinchFingers(page, before, 30, 90);
  const after = await findDrawnColor(page, RED);
  expect(after.pixelCount / before.pixelCount).toBeGreaterThan(7);
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a picked image becomes a sprite', async ({ page }) => {
  await openApp(page, { project: createGameProject() });
  const { bytes } = drawPng(Array(32).fill('r'.repeat(32)), { r: RED });
  await pickFiles(page, () => addFromSheet(page, 'Picture'), [{ name: 'hero.png', bytes }]);
  await findDrawnColor(page, RED);
  expect(await readSavedElements(page)).toMatchObject([
    { name: 'hero', props: { appearance: 'image' } },
  ]);
});

test('a 2D level with a floor, a prefab row and painted tiles is built by touch', async ({
  page,
}) => {
  const project = createGameProject();
  addTileset(project);
  await openApp(page, { project });
  await addFromSheet(page, 'Floor');
  await dragArrow(page, 'y', -50);
  await addFromSheet(page, 'Star');
  await longPress(page, await findDrawnColor(page, '#FFC83D'));
  await tapButton(page, 'Make prefab');
  await tapButton(page, 'Duplicate');
  await tapButton(page, 'Duplicate');

  await addFromSheet(page, 'Tile map');
  await tapButton(page, 'Choose a tile set');
  await tapButton(page, 'image0');
  await tapButton(page, 'Tile 1');
  await tapButton(page, 'Solid');
  const canvas = await getCanvas(page).boundingBox();
  await dragFinger(page, { x: 100, y: canvas.y + 120 }, { x: 300, y: canvas.y + 120 });
  await tapButton(page, 'Done');

  const [floor, ...others] = await readSavedElements(page);
  const [tilemap] = others.splice(-1);
  expect(floor).toMatchObject({ body: { type: 'static' } });
  expect(others.map(({ prefabId, transform }) => [prefabId !== null, transform.pos.x])).toEqual([
    [true, 0],
    [true, 1],
    [true, 2],
  ]);
  expect(floor.transform.pos.y).toBeLessThan(others[0].transform.pos.y);
  expect(tilemap.props.solidTiles).toEqual([1]);
  const rows = Array.from({ length: 20 }, (_, index) => index - 10);
  expect(
    rows.filter((row) =>
      [-1, 0, 1].every((column) => getTile(tilemap.props.chunks, column, row) === 1),
    ),
  ).toHaveLength(1);
});

test('a 3D level with a floor and a dropped stack is built by touch', async ({ page }) => {
  await openApp(page, { project: createGameProject({ dimension: '3d' }) });
  await addFromSheet(page, 'Floor');
  await addFromSheet(page, 'Box');
  await tapButton(page, 'Duplicate');
  await dragArrow(page, 'y', 90);
  await tapButton(page, 'Nudge');
  await tapButton(page, 'Snap to grid');
  await tapButton(page, 'Nudge −X');
  await tapButton(page, 'More actions');
  await tapButton(page, 'Drop to surface');
  const [floor, box, upperBox] = (await readSavedElements(page)).map(
    ({ transform }) => transform.pos,
  );
  // The floor is 0.5 m thick, and a box is 1 m high.
  expect([floor.y, box.y, upperBox.y]).toEqual([0.25, 1, 2]);
});

test('a row that is held and dragged onto another becomes its child and keeps its world position', async ({
  page,
}) => {
  const project = createGameProject();
  const parent = project.add({ name: 'Cart', transform: { pos: createVector(2, 0) } });
  project.add({ name: 'Wheel', transform: { pos: createVector(3, 1) } });
  await openApp(page, { project });
  await tapButton(page, 'Hierarchy');
  await getButton(page, 'Wheel').tap();
  await longPress(
    page,
    await getCenter(getButton(page, 'Wheel')),
    await getCenter(getButton(page, 'Cart')),
  );
  await expect(getButton(page, 'Collapse Cart')).toBeVisible();
  expect((await readSavedElements(page))[1]).toMatchObject({
    parentId: parent.id,
    transform: { pos: createVector(1, 1) },
  });
});

test('a row that is held and released opens its menu', async ({ page }) => {
  await openWithSelectedBox(page);
  await tapButton(page, 'Hierarchy');
  await getButton(page, 'Box').tap();
  await longPress(page, await getCenter(getButton(page, 'Box')));
  await tapButton(page, 'Move into…');
  await expect(getButton(page, 'Top level')).toBeVisible();
});

test('the hierarchy of 2,000 elements mounts only the rows in view', async ({ page }) => {
  const project = createGameProject();
  project.addAll(
    Array.from({ length: 2000 }, (_, index) => ({
      name: 'Brick',
      transform: { pos: createVector(index) },
    })),
  );
  await openApp(page, { project });
  await tapButton(page, 'Hierarchy');
  await getButton(page, 'Brick').first().waitFor();
  expect(await getButton(page, 'Brick').count()).toBeLessThan(40);
});

test('an element is copied into a new scene', async ({ page }) => {
  await openWithSelectedBox(page);
  await tapButton(page, 'More actions');
  await tapButton(page, 'Copy');
  await tapButton(page, 'Main');
  await tapButton(page, 'New scene');
  await tapButton(page, 'Create');
  await addFromSheet(page, 'Paste');
  expect(await readSavedElements(page, 'Level 2')).toMatchObject([
    { name: 'Box', props: { tint: RED } },
  ]);
});

test('leaving the editor gives the home screen a render of the scene', async ({ page }) => {
  await openWithSelectedBox(page);
  await tapButton(page, 'Back');
  await getButton(page, 'New project').waitFor();
  await expect(getCanvas(page)).toBeHidden();
  await findDrawnColor(page, RED);
});
