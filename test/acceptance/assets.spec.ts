import { readFileSync } from 'node:fs';

import { sliceSheet } from '@glowsmith/engine/assets/sheets/sliceSheet';
import { normalizeSound } from '@glowsmith/engine/assets/sounds/normalizeSound';
import { createTexturedGlb } from '@glowsmith/engine/assets/testing/sampleFiles';
import { createTestProject } from '@glowsmith/engine/project/testing/createTestProject';
import { PNG } from 'pngjs';
import sharp from 'sharp';

import { DOCUMENT_DIRECTORY } from '../../dev/browser/storageLayout';
import { enterNumber, getButton, openApp, pickFiles, tapButton } from '../support/app';
import { createGameProject } from '../support/createGameProject';
import { expect, test } from '../support/fixtures';
import { createImportedProject } from '../support/importedProject';
import { capturePixels, findColorRegion, getPixelColor } from '../support/pixels';
import { readPreviewFiles, readSavedProject } from '../support/previewFiles';
import {
  createChime,
  createCoinAnimation,
  createDracoTorus,
  createGridSheet,
  drawSvg,
  FRAME_COLORS,
} from '../support/sampleAssets';
import { getOpeningView } from '../support/sceneCanvas';
import { getCenter, longPress, pinchFingers } from '../support/touch';

const GRID = { columnCount: 4, rowCount: 2, margin: 1, spacing: 2 };

async function importIntoEmptyProject(page, files) {
  await openApp(page, { project: createTestProject({ dimension: '3d' }), tab: 'files' });
  await pickFiles(page, () => tapButton(page, 'Import files'), files);
}

async function openCoinProject(page) {
  const files = await createCoinAnimation();
  await openApp(page, {
    project: await createImportedProject(
      Object.fromEntries(files.map(({ name, bytes }) => [name, bytes])),
    ),
    tab: 'files',
  });
}

function pollSavedRecords(page, recordType = 'asset') {
  return expect.poll(async () => (await readSavedProject(page)).listRecords(recordType as 'asset'));
}

async function readSavedFile(page, suffix) {
  const { files } = await readPreviewFiles(page);
  return [...files].find(([path]) => path.endsWith(suffix))?.[1].bytes;
}

test('an import adds the valid files and names the cause for the others', async ({ page }) => {
  await importIntoEmptyProject(page, [
    { name: 'chime.WAV', bytes: createChime() },
    { name: 'clip.mp4', bytes: new Uint8Array(9) },
  ]);
  await expect(page.getByText('Unsupported file type')).toBeVisible();
  await pollSavedRecords(page).toMatchObject([{ path: 'assets/chime.wav', durationSeconds: 1 }]);
});

test('a Draco model is decoded in the worker page, and placed at its suggested scale', async ({
  page,
}) => {
  await importIntoEmptyProject(page, [{ name: 'ring.glb', bytes: await createDracoTorus() }]);
  await tapButton(page, 'Done');
  await tapButton(page, 'ring');
  await tapButton(page, 'Add to scene');
  await pollSavedRecords(page, 'element').toMatchObject([
    { name: 'ring', transform: { scale: { x: 0.01 } } },
  ]);
});

test('a photo with EXIF rotation is stored upright and within the texture size', async ({
  page,
}) => {
  const photo = drawSvg(
    8192,
    64,
    '<rect width="4096" height="64" fill="#F00"/><rect x="4096" width="4096" height="64" fill="#00F"/>',
  );
  await importIntoEmptyProject(page, [
    { name: 'photo.jpeg', bytes: await photo.withMetadata({ orientation: 6 }).jpeg().toBuffer() },
  ]);
  await expect(page.getByText('Scaled down to 32 × 4096')).toBeVisible();
  await expect.poll(() => readSavedFile(page, 'assets/photo.jpg')).toBeDefined();
  // Orientation 6 turns the left edge to the top.
  const [red, , blue] = await sharp(await readSavedFile(page, 'assets/photo.jpg'))
    .raw()
    .toBuffer();
  expect(red - blue).toBeGreaterThan(200);
});

test('a model asks for its external texture by name', async ({ page }) => {
  await importIntoEmptyProject(page, [
    { name: 'tree.glb', bytes: createTexturedGlb('Textures/colormap.png') },
  ]);
  await expect(page.getByText('“tree.glb” uses “colormap.png”')).toBeVisible();
  await pickFiles(page, () => tapButton(page, 'Choose file'), [
    { name: 'colormap.png', bytes: await createGridSheet() },
  ]);
  await pollSavedRecords(page).toContainEqual(
    expect.objectContaining({ path: 'assets/tree.glb', textureCount: 1 }),
  );
});

test('the slicer makes an animation from a grid with margin and spacing', async ({ page }) => {
  await openApp(page, {
    project: await createImportedProject({ 'tiles.png': await createGridSheet() }),
    tab: 'files',
  });
  await tapButton(page, 'tiles');
  await tapButton(page, 'Slice into frames');
  for (const [label, text] of Object.entries({
    Columns: '4',
    Rows: '2',
    Margin: '1',
    Spacing: '2',
  }))
    await enterNumber(page, label, text);
  await tapButton(page, 'Create animation');
  await pollSavedRecords(page).toContainEqual(
    expect.objectContaining({ frames: sliceSheet({ width: 72, height: 36 }, GRID) }),
  );
});

test('a new clip plays its frames in the order in which they were tapped', async ({ page }) => {
  await openCoinProject(page);
  await tapButton(page, 'coin');
  await tapButton(page, 'New clip');
  await page.getByRole('textbox', { name: 'Name' }).fill('flip');
  await page.keyboard.press('Enter');
  const picker = page.getByRole('dialog', { name: 'Add frames' });
  for (const name of ['Frame 3', 'Frame 1', 'Done'])
    await picker.getByRole('button', { name }).tap();
  const frames = [2, 0].map((index) => ({ index, durationSeconds: 0.1 }));
  await pollSavedRecords(page).toContainEqual(
    expect.objectContaining({ clips: expect.arrayContaining([{ name: 'flip', frames }]) }),
  );
});

test('a deletion lists the uses of the asset, and can be undone', async ({ page }) => {
  await openCoinProject(page);
  await longPress(page, await getCenter(getButton(page, 'coin sheet')));
  await tapButton(page, 'Delete');
  await expect(page.getByRole('listitem')).toHaveText('coin');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).tap();
  await pollSavedRecords(page).toHaveLength(0);
  await getButton(page, 'Undo').first().tap();
  await pollSavedRecords(page).toHaveLength(2);
});

test('an icon found by its tag is added to the scene in its colour', async ({ page }) => {
  await openApp(page, { project: createTestProject(), tab: 'files' });
  await tapButton(page, 'Icon library');
  await page.getByRole('textbox', { name: 'Search icons in English' }).fill('wishlist');
  await tapButton(page, 'heart');
  await tapButton(page, 'Use icon');
  await tapButton(page, 'Add as a sprite');
  await pollSavedRecords(page, 'element').toMatchObject([
    { name: 'heart', props: { appearance: 'image' } },
  ]);
  // The outline passes through (2, 9.5) of the icon's 24 units.
  const icon = PNG.sync.read(Buffer.from(await readSavedFile(page, 'assets/heart.png')));
  expect(getPixelColor(icon, { x: (2 * icon.width) / 24, y: (9.5 * icon.height) / 24 })).toBe(
    '#FFC857',
  );
});

test('an icon is added to the interface as an image widget', async ({ page }) => {
  await openApp(page, { project: createTestProject(), tab: 'files' });
  await tapButton(page, 'Icon library');
  await tapButton(page, 'Use icon');
  await tapButton(page, 'Add as an interface icon');
  await expect(
    page.getByRole('tab', { name: 'Interface', exact: true, selected: true }),
  ).toBeVisible();
  await pollSavedRecords(page, 'element').toHaveLength(1);
  const project = await readSavedProject(page);
  expect(project.listRecords('element')).toMatchObject([
    { kind: 'ui', props: { widget: 'image', image: project.listRecords('asset')[0].id } },
  ]);
});

test('several photos are added from the photo library', async ({ page }) => {
  await openApp(page, { project: createTestProject(), tab: 'files' });
  await tapButton(page, 'Add files');
  const bytes = await createGridSheet();
  await pickFiles(page, () => page.getByRole('dialog').getByText('Photo library').tap(), [
    { name: 'IMG_1.PNG', bytes },
    { name: 'IMG_2.PNG', bytes },
  ]);
  await pollSavedRecords(page).toHaveLength(2);
});

test('an Ogg sound is previewed on a phone whose player lacks the codec', async ({ page }) => {
  const bytes = readFileSync(new URL('../fixtures/sounds/vorbis.ogg', import.meta.url));
  await openApp(page, {
    project: await createImportedProject({ 'tone.ogg': bytes }),
    tab: 'files',
  });
  await tapButton(page, 'tone');
  await tapButton(page, 'Play sound');
  await expect.poll(() => readSavedFile(page, '.wav')).toBeDefined();
  const preview = await normalizeSound(await readSavedFile(page, '.wav'), 'WAV');
  expect(preview.durationSeconds).toBeCloseTo(
    (await normalizeSound(bytes, 'OGG')).durationSeconds,
    1,
  );
});

test('the scene canvas shows nothing of a frame’s neighbours at 3.5 times its size', async ({
  page,
}) => {
  const project = createGameProject();
  project.updateScene({ backgroundColor: '#000000', environment: { hasSky: false } });
  const image = project.addImage({ bytes: await createGridSheet(), width: 72, height: 36 });
  const sheet = project.addAsset('tiles.json', {
    type: 'animation',
    imageId: image.id,
    frames: sliceSheet(image, GRID),
    clips: [],
  });
  project.add({
    props: {
      appearance: 'sheet',
      sheet: sheet.id,
      frame: 1,
      filtering: 'smooth',
      size: { x: 1, y: 1 },
    },
  });
  await openApp(page, { project });

  const findFrame = async () => findColorRegion(await capturePixels(page), FRAME_COLORS[1], 60);
  await expect.poll(findFrame).not.toBeNull();
  const { toPage } = await getOpeningView(page, project);
  const center = toPage(0, 0);
  // The grid is drawn over the scene, so its lines would tint the samples.
  await tapButton(page, 'View and grid');
  await page.getByRole('switch', { name: 'Show the grid' }).tap();
  await tapButton(page, 'Close');
  await pinchFingers(page, center, 100, (100 * 56) / (toPage(1, 0).x - center.x));
  await expect.poll(async () => (await findFrame()).pixelCount).toBeGreaterThan(54 ** 2);
  const pixels = await capturePixels(page);
  // The frame's red channel is 0x3C, and that of the gaps and the frames beside it is over 0xE0.
  // The samples cross all four edges.
  const distances = Array.from({ length: 16 }, (_value, index) => 20 + index);
  for (const offset of distances.flatMap((distance) => [-distance, distance])) {
    for (const point of [
      { x: center.x + offset, y: center.y + 9 },
      { x: center.x + 9, y: center.y + offset },
    ])
      expect(parseInt(getPixelColor(pixels, point).slice(1, 3), 16)).toBeLessThanOrEqual(0x48);
  }
});

test('a damaged video that came with the project shows a message', async ({ page }) => {
  const editFiles = (fileSystem, [localId]) =>
    fileSystem.writeText(
      `${DOCUMENT_DIRECTORY}/projects/${localId}/files/trailer.mp4`,
      'not a video',
    );
  await openApp(page, { project: createTestProject(), tab: 'files', editFiles });
  await tapButton(page, 'Videos');
  await tapButton(page, 'trailer.mp4');
  await expect(page.getByText('This phone cannot play the video.')).toBeVisible();
});
