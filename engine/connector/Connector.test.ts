import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { jest } from '@jest/globals';
import {
  Client as Client2,
  StreamableHTTPClientTransport as Transport2,
} from '@modelcontextprotocol/client';
import { Client as Client1 } from '@modelcontextprotocol/sdk/client/index.js';
import { StreamableHTTPClientTransport as Transport1 } from '@modelcontextprotocol/sdk/client/streamableHttp.js';

import { Conversation } from '../assistant/Conversation';
import { compileProject } from '../compiler/compileProject';
import { openTestSession } from '../project/testing/openTestSession';
import { Connector, IDLE_TIMEOUT_MILLISECONDS } from './Connector';
import { createMcpTools } from './createMcpTools';
import { HttpRequestReader, MAX_BODY_BYTES } from './httpMessages';
import { Pairing } from './Pairing';

let connector;

async function startConnector() {
  const { session, fileSystem, sceneId } = await openTestSession();
  const conversation = await Conversation.open(fileSystem, session);
  const project = {
    store: session.store,
    containerId: sceneId,
    compileProject,
    language: 'en',
    conversation,
    onProposal: () => undefined,
  };
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;
  const pairing = new Pairing(randomBytes);
  const onStop = jest.fn();
  connector = new Connector({
    origin,
    pairing,
    tools: createMcpTools(async () => project),
    onPair: () => undefined,
    onStop,
  });
  await connector.start({
    async listen(_port, onConnection) {
      server.on('connection', onConnection);
      return () => server.close();
    },
  });
  const post = (path, body, headers) => fetch(origin + path, { method: 'POST', body, headers });
  return {
    ...project,
    pairing,
    onStop,
    post,
    pair: (code = pairing.code) => post('/pair', `code=${code}`),
  };
}

afterEach(() => {
  connector?.stop();
  jest.useRealTimers();
});

test.each([
  ['1.x', Client1, Transport1, {}],
  ['2.x on revision 2025-11-25', Client2, Transport2, {}],
  [
    '2.x on revision 2026-07-28',
    Client2,
    Transport2,
    { versionNegotiation: { mode: { pin: '2026-07-28' } } },
  ],
])(
  'the official client %s pairs, lists the tools and proposes a change that waits for review',
  async (_, Client, Transport, options) => {
    const { store, conversation, pair } = await startConnector();
    const { url, headers } = (await (await pair()).json()).mcpServers.glowsmith;
    const client = new Client({ name: 'test', version: '1' }, options);
    await client.connect(new Transport(new URL(url), { requestInit: { headers } }));
    const { tools } = await client.listTools();
    const changes = [{ action: 'add_element', name: 'بطل', kind: 'sprite' }];
    const result = await client.callTool({
      name: 'propose_changes',
      arguments: { summary: 'Add a hero', changes },
    });
    await client.close();

    expect(tools.map(({ name }) => name)).toEqual(
      expect.arrayContaining(['read_project', 'list_errors', 'propose_changes']),
    );
    expect(result.isError).toBe(false);
    expect(conversation.entries.getState()).toMatchObject([
      { role: 'agent', proposal: { state: 'pending', lines: [{ text: 'Main: add بطل' }] } },
    ]);
    expect(store.listRecords('element')).toEqual([]);
  },
);

test('the code is exchanged once, for a 256-bit token', async () => {
  const { pair } = await startConnector();
  expect((await (await pair()).json()).token).toMatch(/^[0-9a-f]{64}$/);
  expect((await pair()).status).toBe(401);
});

test('the code is not a token', async () => {
  const { post, pairing } = await startConnector();
  expect((await post('/mcp', '{}', { Authorization: `Bearer ${pairing.code}` })).status).toBe(401);
});

test('five wrong codes stop the connector', async () => {
  const { pair, onStop } = await startConnector();
  for (let attempt = 0; attempt < 4; attempt += 1) await pair('1');
  const stopCountAfterFour = onStop.mock.calls.length;
  await pair('1');
  expect([stopCountAfterFour, onStop.mock.calls]).toEqual([0, [['wrongCodes']]]);
});

test('a request with an Origin header gets 403', async () => {
  const { post, pairing } = await startConnector();
  expect((await post('/pair', `code=${pairing.code}`, { Origin: 'http://127.0.0.1' })).status).toBe(
    403,
  );
});

test('the connector stops after 15 idle minutes', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  const { onStop } = await startConnector();
  jest.advanceTimersByTime(IDLE_TIMEOUT_MILLISECONDS - 1);
  const stopCountBefore = onStop.mock.calls.length;
  jest.advanceTimersByTime(1);
  expect([IDLE_TIMEOUT_MILLISECONDS, stopCountBefore, onStop.mock.calls]).toEqual([
    900_000,
    0,
    [['idle']],
  ]);
});

test('a body over the limit is refused from its header', () => {
  const head = Buffer.from(`POST /mcp HTTP/1.1\r\nContent-Length: ${MAX_BODY_BYTES + 1}\r\n\r\n`);
  expect(new HttpRequestReader().addChunk(head).status).toBe(413);
});

test('a request that arrives one byte at a time keeps its multi-byte characters', () => {
  const reader = new HttpRequestReader();
  const results = [...Buffer.from('POST /mcp HTTP/1.1\r\nContent-Length: 6\r\n\r\nبطل')].map(
    (byte) => reader.addChunk(Uint8Array.of(byte)),
  );
  expect(results.filter(Boolean)).toMatchObject([{ path: '/mcp', body: 'بطل' }]);
});
