import { writeResourcePack } from '@glowsmith/engine/assets/packs/writeResourcePack';
import { createTestProject } from '@glowsmith/engine/project/testing/createTestProject';

import { assetDetailsMessages } from '../../../mobile/src/locales/assetDetails';
import { assetImportMessages } from '../../../mobile/src/locales/assetImport';
import { commonMessages } from '../../../mobile/src/locales/common';
import { filesMessages } from '../../../mobile/src/locales/files';
import { pickFiles, tapButton } from '../../support/app';
import {
  createChime,
  createCoinAnimation,
  createDracoTorus,
  createGridSheet,
} from '../../support/sampleAssets';
import type { Scenario } from '../Scenario';

const MESSAGES = {
  ...commonMessages,
  ...assetDetailsMessages,
  ...assetImportMessages,
  ...filesMessages,
};

async function createSampleFiles() {
  return [
    ...(await createCoinAnimation()),
    { name: 'tiles.png', bytes: await createGridSheet() },
    { name: 'chime.wav', bytes: createChime() },
    { name: 'ring.glb', bytes: await createDracoTorus() },
  ];
}

export const captureFileManager: Scenario = async ({ page, openApp, capture, getTranslator }) => {
  const translate = getTranslator(MESSAGES);
  await openApp({ project: createTestProject({ dimension: '3d' }), tab: 'files' });
  await capture('files-empty');
  const files = [...(await createSampleFiles()), { name: 'notes.txt', bytes: new Uint8Array(1) }];
  await pickFiles(page, () => tapButton(page, translate('importFiles')), files);
  await page.getByText('notes.txt').waitFor();
  await page.getByRole('button', { name: translate('done') }).waitFor();
  await capture('files-import-report');
  await tapButton(page, translate('done'));
  await page.getByRole('button', { name: 'ring' }).locator('img').waitFor();
  await capture('files-grid');

  for (const name of ['ring', 'chime', 'coin', 'tiles']) {
    await tapButton(page, name);
    await page.getByText(translate('usedIn')).waitFor();
    await page.waitForTimeout(500);
    await capture(`files-asset-${name}`);
    if (name !== 'tiles') await tapButton(page, translate('back'));
  }
  await tapButton(page, translate('slice'));
  await page.getByText(translate('columns')).waitFor();
  await capture('files-slicer');
};

export const captureLibraries: Scenario = async ({ page, openApp, capture, getTranslator }) => {
  const translate = getTranslator(MESSAGES);
  await openApp({ project: createTestProject(), tab: 'files' });
  await tapButton(page, translate('addFiles'));
  await capture('files-add-menu');
  await tapButton(page, translate('resourcePacks'));
  const entries = (await createSampleFiles()).map(({ name, bytes }) => ({
    path: name,
    bytes,
    defaultScale: 0.01,
  }));
  const pack = {
    name: 'pack.zip',
    bytes: writeResourcePack({ title: 'Starter', license: 'CC0-1.0' }, entries),
  };
  await pickFiles(page, () => tapButton(page, translate('openPackFile')), [pack]);
  await page.getByRole('button', { name: 'ring' }).locator('img').waitFor();
  await tapButton(page, 'coin');
  await capture('files-pack');
  await tapButton(page, translate('addSelected', { count: 1 }));

  await page.getByRole('heading', { name: 'Starter' }).last().waitFor();
  await tapButton(page, translate('addFiles'));
  await tapButton(page, translate('iconLibrary'));
  await tapButton(page, 'star');
  await capture('files-icons');
  await page.getByRole('radio', { name: translate('solid') }).tap();
  await tapButton(page, 'sword');
  await capture('files-icons-solid');
  await tapButton(page, translate('useIcon'));
  await tapButton(page, translate('saveToFiles'));

  await tapButton(page, translate('showTree'));
  await tapButton(page, 'Starter');
  await tapButton(page, translate('scenes'));
  await capture('files-tree');
  await tapButton(page, translate('actionsFor', { name: 'coin sheet' }));
  await tapButton(page, translate('delete'));
  await capture('files-delete');
};
