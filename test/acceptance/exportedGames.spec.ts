import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';

import { compileProject } from '@glowsmith/engine/compiler/compileProject';
import { createLocalExportWorker } from '@glowsmith/engine/export/createLocalExportWorker';
import { ProjectBuilder } from '@glowsmith/engine/export/ProjectBuilder';
import { MemoryFileSystem } from '@glowsmith/engine/files/testing/MemoryFileSystem';
import { getPlayerPageName } from '@glowsmith/engine/player/gameRecords';
import {
  writeFiles,
  writeProjectDirectory,
} from '@glowsmith/engine/project/storage/projectDirectory';
import { buildNewProject, PROJECT_TEMPLATES } from '@glowsmith/engine/templates/projectTemplates';
import { strFromU8, unzipSync } from 'fflate';

import { createNodePackSource } from '../../cli/assets/createNodePackSource';
import { nodeFileSystem } from '../../cli/nodeFileSystem';
import { createGameProject, drawPng } from '../support/createGameProject';
import { expect, test } from '../support/fixtures';
import { capturePixels, findColorRegion } from '../support/pixels';
import { advanceFrames, MANUAL_FRAMES_SCRIPT } from '../support/standaloneGame';

const BOX_COLOR = '#FF00FF';
const worker = createLocalExportWorker(randomBytes);

/** Exports with the real player, and returns the archive's files. */
async function exportFiles({ store, assetContents }, format, signing?) {
  const fileSystem = new MemoryFileSystem();
  await writeProjectDirectory(fileSystem, '/project', store, assetContents);
  const loadPlayerArchive = (dimension) =>
    readFile(
      new URL(`../../mobile/assets/generated/${getPlayerPageName(dimension)}.zip`, import.meta.url),
    );
  await new ProjectBuilder({ fileSystem, worker, compileProject, loadPlayerArchive }).build({
    format,
    signing,
    reader: store,
    filesDirectory: '/project',
    outputPath: '/export',
    language: 'en',
  });
  return unzipSync(await fileSystem.readBytes('/export'));
}

async function exportApkFiles(project) {
  const keystore = await worker.createKeystore({
    ownerName: 'Studio',
    alias: 'upload',
    password: 'secret-1',
  });
  return exportFiles(project, 'apk', {
    keystore,
    credentials: { storePassword: 'secret-1', alias: '', keyPassword: '' },
  });
}

async function unpackFiles(files) {
  const directory = test.info().outputPath('game');
  await writeFiles(nodeFileSystem, directory, new Map(Object.entries(files)));
  return pathToFileURL(directory).href;
}

async function openGame(page, url) {
  await page.addInitScript(MANUAL_FRAMES_SCRIPT);
  await page.goto(url);
  await page.locator('body.loaded').waitFor();
  await advanceFrames(page, 1);
}

function createFallingImage() {
  const project = createGameProject();
  const image = project.addImage(drawPng(['x'], { x: BOX_COLOR })).id;
  project.add({
    props: { appearance: 'image', image, size: { x: 1, y: 1 } },
    body: { type: 'dynamic' },
  });
  return project;
}

async function expectImageToFall(page) {
  const findImageY = async () => findColorRegion(await capturePixels(page), BOX_COLOR).y;
  const startY = await findImageY();
  await advanceFrames(page, 30);
  expect(await findImageY()).toBeGreaterThan(startY + 20);
}

for (const template of PROJECT_TEMPLATES) {
  test(`the web ZIP of ${template.key} plays from file:// with no network request`, async ({
    page,
  }) => {
    const project = await buildNewProject(
      { ...template, name: template.key, scriptMode: template.scriptModes[0], language: 'en' },
      template,
      createNodePackSource(),
    );
    const requestedUrls = [];
    page.on('request', (request) => requestedUrls.push(request.url()));
    await openGame(page, `${await unpackFiles(await exportFiles(project, 'web-zip'))}/index.html`);
    await advanceFrames(page, 10);

    const { data } = await capturePixels(page);
    const colorCount = new Set(new Uint32Array(data.buffer, data.byteOffset, data.length / 4)).size;
    expect(colorCount).toBeGreaterThan(2);
    expect(requestedUrls.filter((url) => !/^(file|data|blob):/.test(url))).toEqual([]);
  });
}

test('the game inside an APK plays from file://', async ({ page }) => {
  await openGame(
    page,
    `${await unpackFiles(await exportApkFiles(createFallingImage()))}/assets/game/index.html`,
  );
  await expectImageToFall(page);
});

test('a web ZIP plays from a subdirectory of a static host', async ({ page }) => {
  const files = await exportFiles(createFallingImage(), 'web-zip');
  const siteUrl = 'https://games.example/my-game/';
  await page.route('**', (route) => {
    const path = route.request().url().slice(siteUrl.length);
    return route.fulfill({
      body: Buffer.from(files[path]),
      contentType: path.endsWith('.js') ? 'text/javascript' : 'text/html',
    });
  });
  await openGame(page, `${siteUrl}index.html`);
  await expectImageToFall(page);
});

for (const [dimension, hasThreeJs] of [
  ['2d', false],
  ['3d', true],
]) {
  test(`a ${dimension} game carries ${hasThreeJs ? '' : 'no '}3D code`, async () => {
    const player = strFromU8(
      (await exportFiles(createGameProject({ dimension }), 'web-zip'))['player.js'],
    );
    expect([/WebGLRenderer/.test(player), /rapier/i.test(player)]).toEqual([
      hasThreeJs,
      hasThreeJs,
    ]);
  });
}
