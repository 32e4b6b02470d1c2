import {
  createPng,
  createTriangleGlb,
  createWav,
} from '@glowsmith/engine/assets/testing/sampleFiles';

import { accountMessages } from '../../../mobile/src/locales/account';
import { commonMessages } from '../../../mobile/src/locales/common';
import { filesMessages } from '../../../mobile/src/locales/files';
import { storeMessages } from '../../../mobile/src/locales/store';
import { goOffline, setServerUrl, tapButton } from '../../support/app';
import { createImportedProject } from '../../support/importedProject';
import { startTestServer } from '../../support/server';
import type { Scenario } from '../Scenario';

const EMAIL = 'creator@example.com';

export const captureStore: Scenario = async ({ page, openApp, capture, getTranslator }) => {
  const translate = getTranslator({ ...commonMessages, ...accountMessages, ...storeMessages });
  const openPage = (key) => page.getByRole('radio', { name: translate(key) }).tap();
  const server = await startTestServer();
  try {
    await setServerUrl(page, server.url);
    await openApp({
      tab: 'more',
      project: await createImportedProject({
        'sail.glb': createTriangleGlb(),
        'sky.png': createPng(64, 64, 160),
        'jump.wav': createWav(),
      }),
    });
    let releaseRequests;
    const released = new Promise((resolve) => (releaseRequests = resolve));
    await page.route(`${server.url}/**`, (route) => released.then(() => route.fallback()));
    await tapButton(page, translate('store'));
    await capture('store-loading');
    releaseRequests();
    await page.waitForLoadState('networkidle');
    await capture('store');
    await openPage('uploads');
    await capture('store-signed-out');
    await tapButton(page, translate('signIn'));
    await page.getByRole('textbox').fill(EMAIL);
    await capture('sign-in-email');
    await tapButton(page, translate('sendCode'));
    await page
      .getByRole('textbox', { name: translate('code') })
      .fill(await server.inbox.waitForCode(EMAIL));
    await capture('sign-in-code');
    await tapButton(page, translate('signIn'));
    await page.getByText(translate('noListings')).waitFor();
    await capture('store-uploads-empty');
    await tapButton(page, translate('publishAsset'));
    for (const name of ['sail', 'sky', 'jump']) await page.getByRole('checkbox', { name }).tap();
    await page.getByRole('textbox').last().fill('0,50');
    await tapButton(page, translate('publish'));
    await capture('store-publish-error');
    await page.getByRole('textbox').last().fill('1,99');
    await tapButton(page, translate('publish'));
    await page.getByText(translate('published')).waitFor({ timeout: 30_000 });
    await capture('store-listing');
    await tapButton(page, translate('back'));
    await capture('store-uploads');
    await openPage('library');
    await capture('store-library');
    await goOffline(page);
    await openPage('browse');
    await page.getByText(translate('offlineMessage')).waitFor();
    await capture('store-offline');
  } finally {
    await server.stop();
  }
};

export const capturePublishSignedOut: Scenario = async ({
  page,
  openApp,
  capture,
  getTranslator,
}) => {
  const translate = getTranslator({ ...filesMessages, ...storeMessages });
  await openApp({
    tab: 'files',
    project: await createImportedProject({ 'sky.png': createPng(64, 64, 160) }),
  });
  await tapButton(page, translate('showTree'));
  await tapButton(page, translate('actionsFor', { name: 'sky' }));
  await tapButton(page, translate('publishInStore'));
  await capture('store-publish-signed-out');
};
