import { createTestProject } from '@glowsmith/engine/project/testing/createTestProject';
import { validateBytes } from 'gltf-validator';

import {
  enterNumber,
  getButton,
  openApp,
  openTab,
  pickFiles,
  restartApp,
  tapButton,
} from '../support/app';
import { expect, test } from '../support/fixtures';
import { readPreviewFiles, readSavedProject } from '../support/previewFiles';
import { locateSpriteCells } from '../support/spriteCanvas';
import { dragFinger } from '../support/touch';

async function openTool(page, createLabel, dimension = '2d') {
  await openApp(page, { project: createTestProject({ dimension }), tab: 'files' });
  await tapButton(page, 'Add files');
  await tapButton(page, createLabel);
}

async function saveAs(page, name) {
  await tapButton(page, 'Save');
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox').fill(name);
  await dialog.getByRole('button', { name: 'Save' }).tap();
  await page.getByText(`${name} · Saved`).waitFor();
}

async function readAsset(page, path) {
  return (await readSavedProject(page)).listRecords('asset').find((asset) => asset.path === path);
}

async function readAssetBytes(page, path) {
  const { files } = await readPreviewFiles(page);
  return [...files].find(([filePath]) => filePath.endsWith(path))[1].bytes;
}

test('a model that is built by touch is a valid GLB, and imports again with its triangle count', async ({
  page,
}) => {
  await openTool(page, 'Make a 3D model', '3d');
  await tapButton(page, 'Add a box');
  await tapButton(page, 'Sphere');
  await enterNumber(page, 'Position Y', '1');
  await tapButton(page, 'Box 1');
  await tapButton(page, 'Select several');
  await tapButton(page, 'Sphere 2');
  await tapButton(page, 'Subtract');
  await getButton(page, 'Shape 1').waitFor();
  await saveAs(page, 'Bowl');
  const bytes = await readAssetBytes(page, 'assets/Bowl.glb');
  const { issues, info } = await validateBytes(bytes);
  await tapButton(page, 'Back');
  await tapButton(page, 'Add files');
  await pickFiles(page, () => tapButton(page, 'Import files'), [{ name: 'copy.glb', bytes }]);

  expect(issues.numErrors).toBe(0);
  expect(info.totalTriangleCount).toBeGreaterThan(12);
  await expect
    .poll(() => readAsset(page, 'assets/copy.glb'))
    .toMatchObject({ triangleCount: info.totalTriangleCount });
});

test('a sprite survives a restart as a draft, and saves as a PNG with its clip', async ({
  page,
}) => {
  await openTool(page, 'Draw a sprite');
  const getCell = await locateSpriteCells(page);
  await dragFinger(page, getCell(0, 0), getCell(3, 0));
  await tapButton(page, 'Add an empty frame');
  await expect
    .poll(async () =>
      new TextDecoder().decode(
        await readAssetBytes(page, 'tools/sprite-new.json').catch(() => undefined),
      ),
    )
    .toContain(`","${'.'.repeat(256)}`);
  await restartApp(page);
  await openTab(page, 'More');
  await page.getByText('Sprite editor').tap();
  await saveAs(page, 'Hero');

  const image = await readAsset(page, 'assets/Hero.png');
  expect(image).toMatchObject({ width: 32, height: 16 });
  expect(image.recipe.settings.frames[0]).toBe('0000'.padEnd(256, '.'));
  expect(await readAsset(page, 'assets/Hero.json')).toMatchObject({
    imageId: image.id,
    clips: [{ frames: [{ index: 0 }, { index: 1 }] }],
  });
});

test('a sound that is edited again keeps its id and gets the new WAV', async ({ page }) => {
  await openTool(page, 'Make a sound');
  await tapButton(page, 'Jump');
  await tapButton(page, 'Mutate');
  await saveAs(page, 'Hop');
  const sound = await readAsset(page, 'assets/Hop.wav');
  await tapButton(page, 'Back');
  await tapButton(page, 'Hop');
  await tapButton(page, 'Edit');
  await enterNumber(page, 'Fade out', '0.9');
  await tapButton(page, 'Save');
  await page.getByText('Hop · Saved').waitFor();

  const editedSound = await readAsset(page, 'assets/Hop.wav');
  expect(editedSound.id).toBe(sound.id);
  expect(editedSound.durationSeconds).toBeGreaterThan(sound.durationSeconds);
});

test('a font that is made by touch is saved, and a text in the scene uses it', async ({ page }) => {
  await openTool(page, 'Make a font');
  await tapButton(page, 'Neon');
  await enterNumber(page, 'Spacing', '0.3');
  await saveAs(page, 'Title');
  await tapButton(page, 'Add to scene');

  const font = await readAsset(page, 'assets/Title.font');
  expect(font.style).toMatchObject({ family: 'orbitron', letterSpacing: 0.3 });
  await expect
    .poll(async () => (await readSavedProject(page)).listRecords('element'))
    .toMatchObject([{ props: { appearance: 'text', font: font.id } }]);
});
