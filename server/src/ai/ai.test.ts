import { once } from 'node:events';
import { json } from 'node:stream/consumers';

import {
  chatReplySchema,
  PROPOSE_TOOL_NAME,
  PROVIDER_KINDS,
} from '@glowsmith/engine/assistant/chatProtocol';

import { FIXED_PROPOSAL } from '../../../dev/server/fixedProposal';
import { startFakeProvider } from '../../../dev/server/startFakeProvider';
import { sendJson, startLoopbackServer } from '../../../dev/server/startLoopbackServer';
import { startTestServer } from '../testing/startTestServer';
import { waitUntil } from '../testing/waitUntil';
import { WIRE_FORMATS } from './testing/wireFormats';

const API_KEY = 'sk-test-0123456789';
const PATCH = { summary: 'Jump' };
const QUESTION = { role: 'user', content: 'Make the hero jump' };
const PROPOSAL = { text: 'Done.', toolName: PROPOSE_TOOL_NAME, toolArguments: PATCH };
const TOOLS = [
  {
    name: PROPOSE_TOOL_NAME,
    description: 'Proposes changes.',
    inputSchema: { type: 'object', properties: { summary: { type: 'string' } } },
  },
];

let server, user, shortTimeoutClient, mock, fakeProvider, receivedRequests, respond;
beforeAll(async () => {
  mock = await startLoopbackServer(0, async (request, response) => {
    receivedRequests.push({
      path: request.url,
      headers: request.headers,
      body: await json(request),
      response,
    });
    respond(response);
  });
  fakeProvider = await startFakeProvider(0);
  server = await startTestServer({
    environment: {
      AI_ALLOWED_HOSTS: `${mock.host},${fakeProvider.host}`,
      AI_REQUESTS_PER_MINUTE: '1000',
    },
    resolveHost: async () => [{ address: '127.0.0.1', family: 4 }],
  });
  user = await server.createUser();
  shortTimeoutClient = user.createClient(
    await server.startInstance({ environment: { AI_TIMEOUT_SECONDS: '1' } }),
  );
});
beforeEach(() => {
  receivedRequests = [];
  replyWith(200, WIRE_FORMATS.compatible.createReply({ text: 'Hello' }));
});
afterAll(() => Promise.all([server.stop(), mock.stop(), fakeProvider.stop()]));

function replyWith(status, body) {
  respond = (response) => sendJson(response, status, body);
}

function neverReply() {
  respond = () => {};
}

function sendChat({ client = user.client, messages = [QUESTION], ...provider } = {}) {
  return client.post('/ai/chat').send({
    provider: {
      kind: 'compatible',
      endpoint: `http://${mock.host}/v1`,
      model: 'test-model',
      apiKey: API_KEY,
      ...provider,
    },
    system: 'You help with games.',
    messages,
    tools: TOOLS,
  });
}

const getFailureCode = async (options) => (await sendChat(options)).body.code;

function answerToolCall(reply, output) {
  const { toolCallId, toolName } = reply.toolCalls[0];
  return [
    QUESTION,
    ...reply.messages,
    { role: 'tool', content: [{ type: 'tool-result', toolCallId, toolName, output }] },
  ];
}

describe.each(PROVIDER_KINDS)('the %s provider', (kind) => {
  const format = WIRE_FORMATS[kind];

  test('receives the key in its header, at its path', async () => {
    await sendChat({ kind });
    const [{ path, headers }] = receivedRequests;
    expect([path, format.readKey(headers)]).toEqual([format.path, API_KEY]);
  });

  test('a call to the proposing tool becomes the patch', async () => {
    replyWith(200, format.createReply(PROPOSAL));
    const { body } = await sendChat({ kind }).expect(200);
    expect(chatReplySchema.parse(body)).toMatchObject({
      text: 'Done.',
      patch: PATCH,
      toolCalls: [{ toolName: PROPOSE_TOOL_NAME, input: PATCH }],
    });
  });

  test('receives a tool result after the replayed messages', async () => {
    replyWith(200, format.createReply(PROPOSAL));
    const { body } = await sendChat({ kind });
    await sendChat({
      kind,
      messages: answerToolCall(body, { type: 'error-text', value: 'No element is named Hero' }),
    }).expect(200);
    expect(JSON.stringify(receivedRequests[1].body)).toContain('No element is named Hero');
  });

  test.each([
    [401, 'providerKeyRejected'],
    [404, 'providerModelNotFound'],
    [429, 'providerRateLimited'],
    [503, 'providerUnavailable'],
  ])('status %i gives %s', async (status, code) => {
    replyWith(status, format.createError(status, 'Refused'));
    await sendChat({ kind }).expect(502, { code, detail: 'Refused' });
  });

  test('no reply within the timeout gives providerTimeout', async () => {
    neverReply();
    await sendChat({ kind, client: shortTimeoutClient }).expect(504, { code: 'providerTimeout' });
  });

  test('a reply without content gives providerReplyEmpty', async () => {
    replyWith(200, format.createReply({}));
    expect(await getFailureCode({ kind })).toBe('providerReplyEmpty');
  });

  test('malformed tool arguments give a call with an error, and no patch', async () => {
    replyWith(200, format.createReply({ ...PROPOSAL, toolArguments: '{"summary": "Ju' }));
    const { body } = await sendChat({ kind }).expect(200);
    expect(body.toolCalls[0].error).toEqual(expect.any(String));
    expect(body.patch).toBeUndefined();
  });
});

describe('the relay', () => {
  test("replays Gemini's thought signature", async () => {
    replyWith(200, WIRE_FORMATS.google.createReply(PROPOSAL));
    const { body } = await sendChat({ kind: 'google' });
    await sendChat({
      kind: 'google',
      messages: answerToolCall(body, { type: 'text', value: 'Shown' }),
    });
    expect(receivedRequests[1].body.contents[1].parts[1].thoughtSignature).toBe('signature-1');
  });

  test("reports Gemini's 400 for a wrong key as providerKeyRejected", async () => {
    replyWith(400, {
      error: {
        code: 400,
        message: 'API key not valid.',
        status: 'INVALID_ARGUMENT',
        details: [{ reason: 'API_KEY_INVALID' }],
      },
    });
    expect(await getFailureCode({ kind: 'google' })).toBe('providerKeyRejected');
  });

  test("returns the fake provider's fixed patch", async () => {
    const { body } = await sendChat({ endpoint: `http://${fakeProvider.host}/v1`, apiKey: '' });
    expect(body).toMatchObject(FIXED_PROPOSAL);
  });

  test('accepts an endpoint that ends with the chat path', async () => {
    await sendChat({ endpoint: ` http://${mock.host}/v1/chat/completions/ ` }).expect(200);
    expect(receivedRequests[0].path).toBe('/v1/chat/completions');
  });

  test('needs an account', async () => {
    await sendChat({ client: server.anonymous }).expect(401);
  });

  test('keeps a key that the provider quotes out of the response and the log', async () => {
    replyWith(401, WIRE_FORMATS.compatible.createError(401, `Incorrect key ${API_KEY}`));
    const { text } = await sendChat();
    expect([text, ...server.logLines].join('\n')).not.toContain(API_KEY);
  });

  test('closes the connection to the provider when the client cancels', async () => {
    neverReply();
    const chat = sendChat();
    chat.catch(() => {});
    await waitUntil(() => receivedRequests.length === 1);
    chat.abort();
    await once(receivedRequests[0].response, 'close');
    expect(receivedRequests[0].response.destroyed).toBe(true);
  });

  test('refuses a request over 1 MB', async () => {
    await sendChat({ messages: [{ role: 'user', content: 'x'.repeat(1024 * 1024) }] }).expect(413, {
      code: 'requestTooLarge',
    });
  });

  test('refuses a reply over 4 MB', async () => {
    replyWith(200, WIRE_FORMATS.compatible.createReply({ text: 'x'.repeat(4 * 1024 * 1024) }));
    expect(await getFailureCode()).toBe('providerReplyInvalid');
  });

  test('refuses the request after the limit per minute', async () => {
    const limitedUser = await server.createUser();
    const client = limitedUser.createClient(
      await server.startInstance({ environment: { AI_REQUESTS_PER_MINUTE: '1' } }),
    );
    await sendChat({ client }).expect(200);
    await sendChat({ client }).expect(429).expect('Retry-After', /^\d+$/);
  });
});

describe('the endpoint guard', () => {
  let unlistedMock;
  beforeAll(async () => {
    unlistedMock = await startLoopbackServer(0, async (_request, response) => respond(response));
  });
  afterAll(() => unlistedMock.stop());

  test.each([
    ['plain HTTP', 'http://127.0.0.1'],
    ['a loopback address', 'https://127.0.0.1'],
    ['a name that resolves to a loopback address', 'https://provider.test'],
  ])('refuses %s', async (_name, origin) => {
    const port = unlistedMock.host.split(':')[1];
    expect(await getFailureCode({ endpoint: `${origin}:${port}/v1` })).toBe('endpointNotAllowed');
  });

  test('follows no redirect', async () => {
    respond = (response) =>
      response.writeHead(307, { Location: `http://${mock.host}/moved` }).end();
    expect(await getFailureCode()).toBe('providerRedirected');
    expect(receivedRequests).toHaveLength(1);
  });
});
