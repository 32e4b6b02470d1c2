import { DEGREES_PER_RADIAN } from '@glowsmith/engine/math/angles';
import { FOCAL_LENGTH } from '@glowsmith/engine/editor/viewport/Projection';
import { DESIGN_PIXELS_PER_METER } from '@glowsmith/engine/project/records/project';
import { setTiles } from '@glowsmith/engine/project/tileChunks';

import { getButton, openApp, tapButton } from '../support/app';
import { createGameProject, createVector, drawPng } from '../support/createGameProject';
import { expect, test } from '../support/fixtures';
import { capturePixels } from '../support/pixels';
import { PALETTE } from '../support/playerPixels';
import { addTileset } from '../support/sampleLevels';
import { getOpeningView } from '../support/sceneCanvas';
import { openStandaloneGame } from '../support/standaloneGame';

const CHANNEL_TOLERANCE = 16;
/** Antialiased edges and glyphs differ. One missing element is more than this. */
const MAX_DIFFERENT_FRACTION = 0.006;
/** In dp. The game camera's dashed frame runs along the edge of the compared area. */
const FRAME_INSET = 20;

const place = (x, y, z = 0, transform = {}) => ({
  transform: { pos: createVector(x, y, z), ...transform },
});

function createScene2d() {
  const project = createGameProject();
  const image = project.addImage(drawPng(['rrgg', 'r..g', 'b..w', 'bbww'], PALETTE), 8).id;
  const size = { x: 2, y: 2 };
  const picture = { appearance: 'image', image, size, filtering: 'pixel' };
  const cells = [-3, -2, -1, 0, 1, 2].map((column) => ({
    column,
    row: -6,
    tile: (column + 3) % 4,
  }));
  const parent = project.add({
    ...place(2, -3, 0, { rot: createVector(0, 0, 20) }),
    props: { size, cornerRadius: 0.4, tint: '#2FBF9B' },
  });
  project.addAll([
    { ...place(-2.5, 5), layer: 1, props: { size, shape: 'star', tint: '#FFC83D' } },
    { ...place(-2, 4.5), props: { size, shape: 'circle', tint: '#7C5CFF' } },
    { ...place(-1.2, 4), props: { size, tint: '#FF6B8B', opacity: 0.5 } },
    { ...place(2, 5), props: { ...picture, flipX: true } },
    { ...place(2, 2), props: { ...picture, drawMode: 'tile' } },
    {
      ...place(-2, 1),
      props: { ...picture, drawMode: 'nineSlice', sliceBorder: { x: 1, y: 1 }, isLit: false },
    },
    { ...place(-2, -3), props: { size, shape: 'hexagon', tint: '#803000', blendMode: 'additive' } },
    {
      ...place(0, -1),
      props: { appearance: 'text', text: 'Hi مرحبا', fontSize: 1.2, tint: '#102030' },
    },
    { ...place(-1, 1), parentId: parent.id, props: { shape: 'triangle', tint: '#3D8BFF' } },
    { ...place(0, 7), visible: false, props: { size, tint: '#000000' } },
    {
      kind: 'tilemap',
      props: {
        tileset: addTileset(project).id,
        tileSize: { x: 8, y: 8 },
        chunks: setTiles({}, cells),
      },
    },
  ]);
  return project;
}

function createLitScene2d() {
  const project = createScene2d();
  project.updateScene({ environment: { ambientIntensity: 0.4 } });
  // The light's icon, which only the editor shows, is outside the compared area.
  project.add({
    kind: 'light',
    ...place(4.4, -3),
    props: { color: '#FFD9A0', intensity: 2, range: 7 },
  });
  return project;
}

function createScene3d() {
  const project = createGameProject({ dimension: '3d' });
  const texture = project.addImage(drawPng(['rg', 'bw'], PALETTE)).id;
  const scale = createVector(2, 2, 2);
  project.addAll([
    {
      kind: 'mesh',
      ...place(0, -0.25, 0, { scale: createVector(7, 0.5, 7) }),
      props: { tint: '#6CCB63' },
    },
    {
      kind: 'mesh',
      ...place(-2, 1, 1, { scale, rot: createVector(0, 30, 0) }),
      props: { texture },
    },
    { kind: 'mesh', ...place(2, 1, 1, { scale }), props: { primitive: 'sphere', tint: '#FF6B8B' } },
    {
      kind: 'mesh',
      ...place(0, 1, -2, { scale }),
      props: { primitive: 'cone', tint: '#7C5CFF', opacity: 0.6 },
    },
    { ...place(0, 3.5, 0, { scale }), props: { shape: 'star', tint: '#FFC83D' } },
  ]);
  return project;
}

/** Gives the game a camera and a resolution that show exactly what `projection` shows. */
function addMatchingCamera(project, { camera, size, position }) {
  project.updateProject({ designResolution: size });
  const props = camera.isOrthographic
    ? { zoom: camera.pixelsPerMeter / DESIGN_PIXELS_PER_METER }
    : { fieldOfView: 2 * Math.atan(size.height / 2 / FOCAL_LENGTH) * DEGREES_PER_RADIAN };
  const pos = camera.isOrthographic ? camera.target : position;
  project.add({
    kind: 'camera',
    props,
    transform: { pos, rot: createVector(camera.pitch, camera.yaw) },
  });
}

function getDifferentFraction(
  editorImage,
  playerImage,
  { origin, visibleArea: { left, top, right, bottom } },
) {
  let [differentCount, totalCount] = [0, 0];
  for (let y = top + FRAME_INSET; y < bottom - FRAME_INSET; y += 1) {
    for (let x = left + 2 * FRAME_INSET; x < right - 2 * FRAME_INSET; x += 1) {
      const editorOffset = ((origin.y + y) * editorImage.width + origin.x + x) * 4;
      const playerOffset = (y * playerImage.width + x) * 4;
      totalCount += 1;
      if (
        [0, 1, 2].some(
          (channel) =>
            Math.abs(
              editorImage.data[editorOffset + channel] - playerImage.data[playerOffset + channel],
            ) > CHANNEL_TOLERANCE,
        )
      )
        differentCount += 1;
    }
  }
  return differentCount / totalCount;
}

for (const [title, createProject] of [
  ['2D scene', createScene2d],
  ['lit 2D scene', createLitScene2d],
  ['3D scene', createScene3d],
]) {
  test(`the editor and the player draw a ${title} alike`, async ({ page, context }, testInfo) => {
    const project = createProject();
    await openApp(page, { project });
    const view = await getOpeningView(page, project);
    await tapButton(page, 'View and grid');
    await page.getByRole('switch', { name: 'Show the grid' }).tap();
    await getButton(page, 'Close').last().tap();
    await expect(page.getByRole('dialog')).toBeHidden();

    addMatchingCamera(project, view.projection);
    const playerPage = await context.newPage();
    await playerPage.setViewportSize(view.projection.size);
    await openStandaloneGame(playerPage, testInfo.outputPath('game'), project);
    const playerImage = await capturePixels(playerPage);
    await page.bringToFront();
    await expect
      .poll(async () => getDifferentFraction(await capturePixels(page), playerImage, view))
      .toBeLessThan(MAX_DIFFERENT_FRACTION);
  });
}
