import { createTriangleGlb } from '@glowsmith/engine/assets/testing/sampleFiles';
import { createTestProject } from '@glowsmith/engine/project/testing/createTestProject';

import { getButton, goOffline, openApp, restartApp, setServerUrl, tapButton } from '../support/app';
import { expect } from '../support/fixtures';
import { createImportedProject } from '../support/importedProject';
import { readSavedProject } from '../support/previewFiles';
import { createSignedInStorage, publishListing, test } from '../support/server';

function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

async function requestCode(page, email) {
  await getField(page, 'Email').fill(email);
  await tapButton(page, 'Send code');
}

async function enterCode(page, code) {
  await getField(page, 'Code').fill(code);
  await tapButton(page, 'Sign in');
}

async function openPublishForm(page, server, email) {
  const project = await createImportedProject({ 'sail.glb': createTriangleGlb() });
  await openApp(page, {
    project,
    projects: [createTestProject({ name: 'Other game' })],
    tab: 'more',
    storage: await createSignedInStorage(page, server, email),
  });
  await tapButton(page, 'Store');
  await page.getByRole('radio', { name: 'My uploads' }).tap();
  await tapButton(page, 'Publish an asset');
  await page.getByRole('checkbox', { name: 'sail' }).tap();
}

async function searchListings(server, query) {
  return (await (await fetch(`${server.url}/assets?q=${query}`)).json()).items;
}

async function listAssetTypes(page, projectName) {
  return (await readSavedProject(page, projectName)).listRecords('asset').map(({ type }) => type);
}

async function openPaidListing(page, server, title) {
  await publishListing(
    server,
    `${title.toLowerCase()}-seller@example.com`,
    { title, category: 'models', price: '1,99' },
    { name: 'sail.glb', bytes: createTriangleGlb() },
  );
  await openApp(page, {
    projects: [createTestProject()],
    storage: await createSignedInStorage(page, server, `${title.toLowerCase()}-buyer@example.com`),
  });
  await tapButton(page, 'Store');
  await tapButton(page, title);
}

test('acceptance 10: a published GLB appears in search, and another account adds it to a project', async ({
  page,
  server,
}) => {
  await openPublishForm(page, server, 'author@example.com');
  await getField(page, 'Title').fill('Élan sailboat');
  await tapButton(page, 'Publish');
  await expect(page.getByRole('heading', { name: 'Élan sailboat' })).toBeVisible({
    timeout: 30_000,
  });
  expect(await searchListings(server, 'sailboat')).toMatchObject([
    { priceCents: 0, previewPath: expect.any(String) },
  ]);

  await restartApp(page);
  await tapButton(page, 'Settings');
  await tapButton(page, 'Sign out');
  await tapButton(page, 'Sign in');
  await requestCode(page, ' Reader@Example.com ');
  await enterCode(page, await server.inbox.waitForCode('reader@example.com'));
  await expect(page.getByText('reader@example.com', { exact: true })).toBeVisible();
  await tapButton(page, 'Back');
  await tapButton(page, 'Store');
  await getField(page, 'Search the store').fill('elan');
  await tapButton(page, 'Élan sailboat');
  await tapButton(page, 'Get');
  await tapButton(page, 'Other game');
  await expect.poll(() => listAssetTypes(page, 'Other game'), { timeout: 30_000 }).toEqual(['glb']);
});

test('a paid listing can be added to a project after it is bought', async ({ page, server }) => {
  await openPaidListing(page, server, 'Galleon');
  page.once('dialog', (dialog) => dialog.accept());
  await tapButton(page, 'Buy for $1.99');
  await tapButton(page, 'Add to a project');
  await tapButton(page, 'Test');
  await expect.poll(() => listAssetTypes(page, 'Test'), { timeout: 30_000 }).toEqual(['glb']);
});

test('a failed payment is reported and buys nothing', async ({ page, server }) => {
  await openPaidListing(page, server, 'Frigate');
  page.once('dialog', (dialog) => dialog.dismiss());
  await tapButton(page, 'Buy for $1.99');
  await expect(page.getByText('The payment did not go through.')).toBeVisible();
  await expect(getButton(page, 'Buy for $1.99')).toBeVisible();
});

test('retrying an upload whose reply was lost makes no second listing', async ({
  page,
  server,
}) => {
  await openPublishForm(page, server, 'retrier@example.com');
  await getField(page, 'Title').fill('Catamaran');
  await page.evaluate(() => {
    const { open } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.open = function openWithLostReply(method, ...parameters) {
      if (method === 'POST') {
        XMLHttpRequest.prototype.open = open;
        this.addEventListener(
          'readystatechange',
          () => this.readyState === this.HEADERS_RECEIVED && this.abort(),
        );
      }
      open.call(this, method, ...parameters);
    };
  });
  await tapButton(page, 'Publish');
  await getButton(page, 'Try again').tap({ timeout: 30_000 });
  await expect(page.getByRole('heading', { name: 'Catamaran' })).toBeVisible();
  expect(await searchListings(server, 'catamaran')).toHaveLength(1);
});

test('a wrong sign-in code shows its error beside the field', async ({ page, server }) => {
  await setServerUrl(page, server.url);
  await openApp(page);
  await tapButton(page, 'Settings');
  await tapButton(page, 'Sign in');
  await requestCode(page, 'typist@example.com');
  const code = await server.inbox.waitForCode('typist@example.com');
  await enterCode(page, code === '000000' ? '111111' : '000000');
  await expect(page.getByText('This code is wrong or has expired.')).toBeVisible();
});

test('without a network the store says so', async ({ page }) => {
  await openApp(page);
  await goOffline(page);
  await tapButton(page, 'Store');
  await expect(page.getByText("You're offline")).toBeVisible();
});

test('publishing from a file’s menu asks to sign in, then starts with that file', async ({
  page,
  server,
}) => {
  await setServerUrl(page, server.url);
  const project = await createImportedProject({ 'sail.glb': createTriangleGlb() });
  await openApp(page, { project, tab: 'files' });
  for (const label of ['sail', 'More actions', 'Publish in the store', 'Sign in'])
    await tapButton(page, label);
  await requestCode(page, 'maker@example.com');
  await enterCode(page, await server.inbox.waitForCode('maker@example.com'));
  await expect(page.getByRole('checkbox', { name: 'sail' })).toBeChecked();
  await expect(getField(page, 'Title')).toHaveValue('sail');
});
