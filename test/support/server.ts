import type { Page } from '@playwright/test';

import { SECURE_STORE_PREFIX } from '../../dev/browser/storageLayout';
import { startDevelopmentServer } from '../../dev/server/startDevelopmentServer';
import { getPreviewUrl, setServerUrl } from './app';
import { test as baseTest } from './fixtures';

/** Starts the real server on a database and a port of its own. */
export function startTestServer() {
  return startDevelopmentServer({
    isTemporary: true,
    host: '127.0.0.1',
    port: 0,
    fakeProviderPort: 0,
    corsOrigins: [getPreviewUrl()],
  });
}

/** Points the app at `server`, and returns the `storage` option of `openApp` that signs `email` in. */
export async function createSignedInStorage(page: Page, server, email: string) {
  await setServerUrl(page, server.url);
  return { [`${SECURE_STORE_PREFIX}session`]: JSON.stringify(await server.signIn(email)) };
}

export async function publishListing(
  server,
  email: string,
  fields: Record<string, string>,
  file: { name: string; bytes: Uint8Array },
) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  body.append('file', new Blob([file.bytes]), file.name);
  const { token } = await server.signIn(email);
  const response = await fetch(`${server.url}/assets`, {
    method: 'POST',
    body,
    headers: { Authorization: `Bearer ${token}` },
  });
  if (!response.ok) throw new Error(`POST /assets returned ${await response.text()}`);
}

/** Adds `server`, which the tests of one worker share. */
export const test = baseTest.extend({
  server: [
    // Playwright requires a destructuring pattern, from which it reads a fixture's dependencies.
    async ({ browserName: _browserName }, runTests) => {
      const server = await startTestServer();
      await runTests(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 90_000 },
  ],
});
