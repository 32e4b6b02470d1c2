import { readFile } from 'node:fs/promises';

import { verifyApkSignature } from '@glowsmith/engine/export/testing/verifyApkSignature';
import { serializeProject } from '@glowsmith/engine/project/format/serializeProject';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import {
  enterNumber,
  getButton,
  goOffline,
  openApp,
  openTab,
  pickFiles,
  setServerUrl,
  tapButton,
} from '../support/app';
import { createGameProject, drawPng } from '../support/createGameProject';
import { expect, test } from '../support/fixtures';
import { fillField } from '../support/forms';
import { startPlayTest } from '../support/playTest';
import { readPreviewFiles, readSavedProject } from '../support/previewFiles';

const BUILD_TIMEOUT_MILLISECONDS = 40_000;

/** Taps the button, and returns the file that reaches the share sheet. */
async function receiveSharedFile(page, buttonLabel) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: BUILD_TIMEOUT_MILLISECONDS }),
    tapButton(page, buttonLabel),
  ]);
  return readFile(await download.path());
}

async function exportZip(page, formatLabel) {
  await page.getByRole('radio', { name: formatLabel }).tap();
  return unzipSync(await receiveSharedFile(page, 'Export and share'));
}

test('acceptance 8: offline, editing, play and ZIP export succeed, and the store shows its notice', async ({
  page,
}) => {
  const project = createGameProject();
  project.add({ name: 'Hero' });
  await setServerUrl(page, 'https://store.example');
  await openApp(page, { project });
  await goOffline(page);

  await tapButton(page, 'Hierarchy');
  await tapButton(page, 'Hero');
  await tapButton(page, 'Hierarchy');
  await enterNumber(page, 'Position X', '2.5');
  await startPlayTest(page);
  await tapButton(page, 'Stop');

  await openTab(page, 'More');
  await tapButton(page, 'Export');
  const scene = JSON.parse(
    strFromU8((await exportZip(page, 'Project ZIP'))[`scenes/${project.sceneId}.json`]),
  );
  expect(scene.elements[0].transform.pos.x).toBe(2.5);
  expect(Object.keys(await exportZip(page, 'Web ZIP'))).toContain('index.html');

  await tapButton(page, 'Back');
  await tapButton(page, 'Store');
  await expect(page.getByText(/You.re offline/)).toBeVisible();
});

test('an APK is signed with a keystore made in the app, after a wrong password is named', async ({
  page,
}) => {
  const project = createGameProject({ name: 'Coin Hopper' });
  const icon = drawPng(['x'], { x: '#FF00FF' });
  project.addImage(icon);
  await openApp(page, { project, tab: 'more' });
  await tapButton(page, 'Export');
  await tapButton(page, 'Continue');
  await tapButton(page, 'App icon');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /image0/ })
    .tap();
  await tapButton(page, 'Create keystore');
  await fillField(page, 'Your name or studio', 'Zoë Studio');
  await fillField(page, 'Keystore password', 'secret-1');
  await fillField(page, 'Repeat the password', 'secret-1');
  await tapButton(page, 'Create');
  await getButton(page, 'Later').tap({ timeout: BUILD_TIMEOUT_MILLISECONDS });

  await fillField(page, 'Keystore password', 'secret-2');
  await tapButton(page, 'Build and share');
  await expect(page.getByText('The keystore password is wrong.').first()).toBeVisible();
  await fillField(page, 'Keystore password', 'secret-1');
  const apk = await receiveSharedFile(page, 'Build and share');

  expect(verifyApkSignature(apk).subject).toBe('CN=Zoë Studio');
  expect(unzipSync(apk)['res/mipmap-xxxhdpi/icon.png']).toEqual(icon.bytes);
  const storedFiles = [...(await readPreviewFiles(page)).files];
  expect(
    storedFiles.filter(
      ([path, { bytes }]) =>
        /projects\/.*\.p12$/.test(path) || Buffer.from(bytes).includes('secret-1'),
    ),
  ).toEqual([]);
});

test('Import ZIP asks for another name instead of replacing a project', async ({ page }) => {
  const project = createGameProject({ name: 'Coin Hopper' });
  project.add({ name: 'Hero' });
  const files = [...serializeProject(project.store)].map(([path, text]) => [
    `Coin Hopper/${path}`,
    strToU8(text),
  ]);
  await openApp(page, { projects: [createGameProject({ name: 'Coin Hopper' })] });
  await pickFiles(page, () => tapButton(page, 'Import ZIP'), [
    { name: 'game.zip', bytes: zipSync(Object.fromEntries(files)) },
  ]);
  await tapButton(page, 'Save');
  await page.getByRole('tablist').waitFor();

  expect((await readSavedProject(page, 'Coin Hopper 2')).listRecords('element')).toMatchObject([
    { name: 'Hero' },
  ]);
  expect((await readSavedProject(page, 'Coin Hopper')).listRecords('element')).toEqual([]);
});
