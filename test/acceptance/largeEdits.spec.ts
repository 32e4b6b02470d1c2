import { createLargeTable } from '@glowsmith/engine/project/testing/createLargeTable';

import { getButton, openApp, tapButton } from '../support/app';
import { createGameProject, createVector, drawPng } from '../support/createGameProject';
import { expect, test } from '../support/fixtures';
import { capturePixels, getPixelColor } from '../support/pixels';
import { findDrawnColor, getOpeningView, readSavedElements } from '../support/sceneCanvas';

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
