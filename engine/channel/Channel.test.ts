import { z } from 'zod';

import { AppError } from '../errors/AppError';
import { yieldToEventLoop } from '../tasks/steps';
import { Channel } from './Channel';
import { bytesSchema, CHUNK_BYTE_COUNT, isFullChunk } from './messages';

const filesSchema = z.object({ files: z.array(bytesSchema) });
const page = {
  requests: {
    echoFiles: { parameters: filesSchema, result: filesSchema },
    doubleNumber: { parameters: z.number(), result: z.number() },
  },
  events: { textChanged: z.string() },
};
const app = { requests: {}, events: {} };

function connectChannels(handlers = {}) {
  const pageChannel = new Channel({
    local: page,
    remote: app,
    handlers: { echoFiles: (value) => value, doubleNumber: (value) => value * 2, ...handlers },
    postText: (text) => appChannel.receiveText(text),
  });
  const appChannel = new Channel({
    local: app,
    remote: page,
    handlers: {},
    postText: (text) => void Promise.resolve().then(() => pageChannel.receiveText(text)),
  });
  return { appChannel, pageChannel };
}

const createBytes = (length) => Uint8Array.from({ length }, (_, index) => index % 251);

test('a request resolves with the result of its handler', async () => {
  expect(await connectChannels().appChannel.sendRequest('doubleNumber', 21)).toBe(42);
});

test('byte arrays of any length arrive unchanged', async () => {
  const files = [0, 1, CHUNK_BYTE_COUNT, 5 * CHUNK_BYTE_COUNT + 1].map(createBytes);
  const result = await connectChannels().appChannel.sendRequest('echoFiles', { files });
  expect(result.files.map((file, index) => Buffer.compare(file, files[index]))).toEqual([
    0, 0, 0, 0,
  ]);
});

test('a message does not overtake a large transfer', async () => {
  const receivedNames = [];
  const { appChannel } = connectChannels({
    echoFiles: () => (receivedNames.push('files'), { files: [] }),
    doubleNumber: () => receivedNames.push('number'),
  });
  void appChannel.sendRequest('echoFiles', { files: [createBytes(9 * CHUNK_BYTE_COUNT)] });
  await appChannel.sendRequest('doubleNumber', 1);
  expect(receivedNames).toEqual(['files', 'number']);
});

test('a sender waits for the receiver after four chunks', async () => {
  const postedTexts = [];
  const channel = new Channel({
    local: app,
    remote: page,
    handlers: {},
    postText: (text) => postedTexts.push(text),
  });
  void channel.sendRequest('echoFiles', { files: [createBytes(9 * CHUNK_BYTE_COUNT)] });
  for (let turn = 0; turn < 9; turn += 1) await yieldToEventLoop();
  expect(postedTexts.filter(isFullChunk)).toHaveLength(4);
});

test('text that looks like a byte array marker stays text', async () => {
  const text = '{"$byteCount":3}';
  const receivedText = await new Promise((resolve) => {
    connectChannels({ textChanged: resolve }).appChannel.sendEvent('textChanged', text);
  });
  expect(receivedText).toBe(text);
});

test('an AppError keeps its code and parameters', async () => {
  const { appChannel } = connectChannels({
    doubleNumber: () => Promise.reject(new AppError('project.numberTooLarge', { max: 9 })),
  });
  await expect(appChannel.sendRequest('doubleNumber', 10)).rejects.toMatchObject({
    code: 'project.numberTooLarge',
    parameters: { max: 9 },
  });
});

test('parameters that violate the schema are refused', async () => {
  await expect(connectChannels().appChannel.sendRequest('doubleNumber', '2')).rejects.toThrow(
    'expected number',
  );
});

test('a result that violates the schema is refused', async () => {
  const { appChannel } = connectChannels({ doubleNumber: () => 'four' });
  await expect(appChannel.sendRequest('doubleNumber', 2)).rejects.toThrow('expected number');
});

test('an event that the protocol does not declare is refused', () => {
  const text = JSON.stringify({ type: 'event', name: 'constructor' });
  expect(() => connectChannels().pageChannel.receiveText(text)).toThrow('Unknown event');
});

test('closing rejects pending requests', async () => {
  const { appChannel } = connectChannels({ doubleNumber: () => new Promise(() => {}) });
  const request = appChannel.sendRequest('doubleNumber', 1);
  appChannel.close(new Error('Crashed'));
  await expect(request).rejects.toThrow('Crashed');
});
