import { CONNECTOR_PORT } from '@glowsmith/engine/connector/clientConfiguration';
import { createTestProject } from '@glowsmith/engine/project/testing/createTestProject';
import { getRecordsById } from '@glowsmith/engine/project/testing/randomEdits';

import { SECURE_STORE_PREFIX } from '../../dev/browser/storageLayout';
import { goOffline, openApp, restartApp, tapButton } from '../support/app';
import { createAssistantStorage, startTestRelay } from '../support/assistant';
import { expect } from '../support/fixtures';
import { readSavedProject } from '../support/previewFiles';
import { createSignedInStorage, test } from '../support/server';

const UNAVAILABLE_TEXT = 'Assistant unavailable — editing continues offline';

async function openAssistant(page, server, apiKey?: string) {
  const project = createTestProject();
  await openApp(page, {
    project,
    tab: 'more',
    storage: await createAssistantStorage(page, server, apiKey),
  });
  await tapButton(page, 'Assistant');
  return getRecordsById(project.store);
}

async function askForJump(page) {
  await page.getByRole('textbox', { name: 'Message' }).fill('Add a jump behavior');
  await tapButton(page, 'Send');
}

async function readSavedRecords(page) {
  return getRecordsById(await readSavedProject(page));
}

test('acceptance 7: a discarded patch leaves the project unchanged', async ({ page, server }) => {
  const originalRecords = await openAssistant(page, server);
  await askForJump(page);
  await tapButton(page, 'Discard');
  await expect(page.getByText('Discarded')).toBeVisible();
  await restartApp(page);
  await tapButton(page, 'Assistant');
  await expect(page.getByText('Discarded')).toBeVisible();
  expect(await readSavedRecords(page)).toEqual(originalRecords);
});

test('one undo after Apply restores the project exactly', async ({ page, server }) => {
  const originalRecords = await openAssistant(page, server);
  await askForJump(page);
  await tapButton(page, 'Apply');
  await expect
    .poll(async () =>
      (await readSavedProject(page)).listRecords('element').flatMap(({ behaviors }) => behaviors),
    )
    .toHaveLength(1);
  await tapButton(page, 'Back');
  await tapButton(page, 'Undo');
  await expect.poll(() => readSavedRecords(page)).toEqual(originalRecords);
});

test('a refused key is named beneath the notice', async ({ page, server }) => {
  await openAssistant(page, server, 'wrong-key');
  await askForJump(page);
  await expect(page.getByRole('alert')).toHaveText(
    `${UNAVAILABLE_TEXT}The provider refused the API key.`,
  );
});

test('without a network the assistant shows the notice', async ({ page, server }) => {
  await openAssistant(page, server);
  await goOffline(page);
  await askForJump(page);
  await expect(page.getByText(UNAVAILABLE_TEXT)).toBeVisible();
});

test('a provider added in Settings passes its test, and its key is in secure storage only', async ({
  page,
  server,
}) => {
  await openApp(page, {
    storage: await createSignedInStorage(page, server, 'provider@example.com'),
  });
  await tapButton(page, 'Settings');
  await tapButton(page, 'Add provider');
  await tapButton(page, 'OpenAI-compatible');
  await page.getByRole('textbox', { name: 'Endpoint' }).fill(server.fakeProviderEndpoint);
  await page.getByRole('textbox', { name: 'Model' }).fill('fake-model');
  await page.getByLabel('API key', { exact: true }).fill(' secret-value ');
  await tapButton(page, 'Test connection');
  await expect(page.getByText('The provider answered.')).toBeVisible();
  await tapButton(page, 'Save');
  await expect(page.getByText('fake-model')).toBeVisible();
  const storageKeys = await page.evaluate(() =>
    Object.keys(localStorage).filter((key) => localStorage[key].includes('secret-value')),
  );
  expect(storageKeys).toEqual([expect.stringContaining(SECURE_STORE_PREFIX)]);
});

test('a coding agent pairs with the code in Settings, and its change waits on a diff card', async ({
  page,
}) => {
  const { stopRelay, storage } = startTestRelay();
  try {
    await openApp(page, { project: createTestProject(), tab: 'more', storage });
    await tapButton(page, 'Settings');
    await page.getByRole('switch', { name: 'Allow a coding agent' }).tap();
    const code = await page.getByText(/^\d{6}$/).textContent();
    const pairing = await fetch(`http://127.0.0.1:${CONNECTOR_PORT}/pair`, {
      method: 'POST',
      body: `code=${code}`,
    });
    const { url, headers } = (await pairing.json()).mcpServers.glowsmith;
    const patch = {
      summary: 'Add a hero',
      changes: [{ action: 'add_element', name: 'Hero', kind: 'sprite' }],
    };
    const message = {
      jsonrpc: '2.0',
      id: 1,
      method: 'tools/call',
      params: { name: 'propose_changes', arguments: patch },
    };
    await fetch(url, { method: 'POST', headers, body: JSON.stringify(message) });
    await tapButton(page, 'Review');
    await expect(page.getByText('Main: add Hero')).toBeVisible();
    expect((await readSavedProject(page)).listRecords('element')).toEqual([]);
  } finally {
    stopRelay();
  }
});
