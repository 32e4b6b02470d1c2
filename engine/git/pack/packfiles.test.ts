import { concatBytes } from '@noble/hashes/utils.js';
import { strToU8, zlibSync } from 'fflate';

import { encodePacket } from './packetLines';
import { createPack, unpackResponse } from './packfiles';

// The id is that of `echo hello | git hash-object --stdin`.
const BLOB = {
  oid: 'ce013625030ba8dba906f756967f9e9ca394464a',
  bytes: zlibSync(strToU8('blob 6\0hello\n')),
};

const createResponse = (pack) =>
  concatBytes(strToU8('0008NAK\n'), encodePacket(Uint8Array.of(1, ...pack)), strToU8('0000'));

test('a response is split into its objects and its other packets', async () => {
  expect(await unpackResponse(createResponse(await createPack([BLOB])))).toEqual({
    objects: [BLOB],
    remainder: strToU8('0008NAK\n0000'),
  });
});

test('a response that ends inside a packet is refused', async () => {
  const response = createResponse(await createPack([BLOB]));
  await expect(unpackResponse(response.subarray(0, -10))).rejects.toThrow('pkt-line');
});

test('a packfile with a wrong checksum is refused', async () => {
  const pack = await createPack([BLOB]);
  pack[pack.length - 1] ^= 1;
  await expect(unpackResponse(createResponse(pack))).rejects.toThrow('corrupted');
});

test('an object whose content does not match its id is not packed', async () => {
  await expect(createPack([{ ...BLOB, oid: '1'.repeat(40) }])).rejects.toThrow('SHA check');
});
