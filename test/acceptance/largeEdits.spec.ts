import { MIN_LARGE_SELECTION_COUNT } from '@glowsmith/engine/editor/largeSelection';
import { createLargeTable } from '@glowsmith/engine/project/testing/createLargeTable';

import { enterNumber, getButton, openApp, tapButton } from '../support/app';
import { createGameProject, createVector, drawPng } from '../support/createGameProject';
import { expect, test } from '../support/fixtures';
import { capturePixels, getPixelColor } from '../support/pixels';
import {
  findArrow,
  findDrawnColor,
  getOpeningView,
  readSavedElements,
} from '../support/sceneCanvas';
import { dragFinger } from '../support/touch';

const RED = '#C81E1E';
const ELEMENT_COUNT = 1000;

test('a large scene that is duplicated and then deleted leaves its copy on the canvas', async ({
  page,
}) => {
  const project = createGameProject();
  project.addAll(
    Array.from({ length: ELEMENT_COUNT }, (_, index) => ({
      name: 'Brick',
      transform: { pos: createVector(index) },
      props: { tint: RED },
    })),
  );
  await openApp(page, { project });
  await tapButton(page, 'Main');
  await tapButton(page, 'Actions for Main');
  await tapButton(page, 'Duplicate');
  await getButton(page, 'Actions for Main 2').waitFor();
  await getButton(page, 'Actions for Main').tap();
  await tapButton(page, 'Delete');
  await page.getByText('Delete “Main”?').waitFor();
  await getButton(page, 'Delete').last().tap();
  await getButton(page, 'Actions for Main').waitFor({ state: 'detached' });
  await getButton(page, 'Close').last().tap();

  await findDrawnColor(page, RED);
  expect(await readSavedElements(page, 'Main 2')).toHaveLength(ELEMENT_COUNT);
});

test('a tile map of several regions is drawn around the point where they meet', async ({
  page,
}) => {
  const project = createGameProject();
  const tileset = project.addImage(drawPng(['r'], { r: RED }), 1);
  project.add({
    kind: 'tilemap',
    name: 'Map',
    props: { tileset: tileset.id, tileSize: { x: 1, y: 1 }, chunks: createLargeTable() },
  });
  await openApp(page, { project });
  const view = await getOpeningView(page, project);
  const cellCenters = [-1.5, 1.5].flatMap((x) => [-1.5, 1.5].map((y) => view.toPage(x, y)));
  await expect
    .poll(async () => {
      const image = await capturePixels(page);
      return cellCenters.map((point) => getPixelColor(image, point));
    })
    .toEqual([RED, RED, RED, RED]);
});

/** Opens a large pile of sprites at the origin, and selects them with a box. */
async function openWithLargeSelection(page) {
  const project = createGameProject();
  project.addAll(
    Array.from({ length: MIN_LARGE_SELECTION_COUNT }, () => ({
      name: 'Brick',
      props: { tint: RED },
    })),
  );
  await openApp(page, { project });
  const view = await getOpeningView(page, project);
  await tapButton(page, 'Select several');
  await dragFinger(page, view.toPage(-2, 2), view.toPage(2, -2));
  await tapButton(page, 'Done');
  await page.getByText(`Selected: ${MIN_LARGE_SELECTION_COUNT}`).first().waitFor();
}

async function readDistinctXValues(page): Promise<number[]> {
  return [...new Set((await readSavedElements(page)).map(({ transform }) => transform.pos.x))];
}

test('a large selection moves when its drag is released, as one undo entry', async ({ page }) => {
  await openWithLargeSelection(page);
  const arrow = await findArrow(page, 'x');
  const pile = await findDrawnColor(page, RED);
  await dragFinger(page, arrow, { x: arrow.x + 60, y: arrow.y }, async () => {
    expect((await findArrow(page, 'x')).x).toBeGreaterThan(arrow.x + 40);
    expect((await findDrawnColor(page, RED)).x).toBeLessThan(pile.x + 10);
  });
  await expect.poll(async () => (await readDistinctXValues(page)).map(Math.sign)).toEqual([1]);
  await tapButton(page, 'Undo');
  await expect.poll(() => readDistinctXValues(page)).toEqual([0]);
});

test('a typed position is applied to every element of a large selection', async ({ page }) => {
  await openWithLargeSelection(page);
  await enterNumber(page, 'Position X', '2');
  await expect.poll(() => readDistinctXValues(page)).toEqual([2]);
});

test('a scrubbed position is applied to every element of a large selection', async ({ page }) => {
  await openWithLargeSelection(page);
  // The arrow stops when the sheet has opened.
  await findArrow(page, 'x');
  const { x, y, height } = await getButton(page, 'Position X').boundingBox();
  const start = { x: x + 10, y: y + height / 2 };
  await dragFinger(page, start, { x: start.x + 80, y: start.y });
  await expect.poll(async () => (await readDistinctXValues(page)).map(Math.sign)).toEqual([1]);
});
