import type { Page } from '@playwright/test';

import { PREFERENCE_PREFIX, SECURE_STORE_PREFIX } from '../../dev/browser/storageLayout';
import { TCP_RELAY_PORT, TCP_RELAY_PORT_KEY } from '../../dev/tcpRelay/relayProtocol';
import { startTcpRelay } from '../../dev/tcpRelay/startTcpRelay';
import { getPreviewUrl } from './app';
import { createSignedInStorage } from './server';

let accountCount = 0;

/** Returns the `storage` option of `openApp` for a signed-in user whose provider is the fake one. */
export async function createAssistantStorage(page: Page, server, apiKey = 'test-key') {
  const provider = {
    id: 'fake',
    kind: 'compatible',
    endpoint: server.fakeProviderEndpoint,
    model: 'fake-model',
    hasKey: true,
  };
  accountCount += 1;
  return {
    ...(await createSignedInStorage(page, server, `assistant-${accountCount}@example.com`)),
    [`${PREFERENCE_PREFIX}aiProviders`]: JSON.stringify([provider]),
    [`${SECURE_STORE_PREFIX}aiKey.fake`]: apiKey,
  };
}

/** Starts a relay beside the one of a running `npm run dev`. `storage` points the app at it. */
export function startTestRelay() {
  const port = TCP_RELAY_PORT + 1;
  return {
    stopRelay: startTcpRelay([getPreviewUrl()], port),
    storage: { [TCP_RELAY_PORT_KEY]: String(port) },
  };
}
