import { concatBytes } from '@noble/hashes/utils.js';
import { zlibSync } from 'fflate';
import { indexPack, packObjects, readObject } from 'isomorphic-git';

import type { LooseObject } from '../repository/looseObjects';
import { addObjectHeader, getLooseObjectPath } from '../repository/looseObjects';
import { createScratchRepository } from './createScratchRepository';
import { splitPackets } from './packetLines';

const PACK_PATH = 'objects/pack/received.pack';
const OBJECT_COUNT_OFFSET = 8;
/** The first payload byte of the packets that carry the packfile. */
const PACK_SIDE_BAND = 1;

export interface UnpackedResponse {
  objects: LooseObject[];
  /** The response without the packets of its packfile. */
  remainder: Uint8Array;
}

/** Throws if the content of an object does not match its id. */
export async function createPack(objects: readonly LooseObject[]): Promise<Uint8Array> {
  const repository = createScratchRepository(
    new Map(objects.map(({ oid, bytes }) => [`/git/${getLooseObjectPath(oid)}`, bytes])),
  );
  const { packfile } = await packObjects({ ...repository, oids: objects.map(({ oid }) => oid) });
  return packfile as Uint8Array;
}

/** Throws if the packfile is damaged. */
export async function unpackObjects(pack: Uint8Array): Promise<LooseObject[]> {
  const repository = createScratchRepository(new Map([[`/git/${PACK_PATH}`, pack]]));
  const objectCount = new DataView(pack.buffer, pack.byteOffset).getUint32(OBJECT_COUNT_OFFSET);
  if (objectCount === 0) return [];
  const { oids } = await indexPack({ ...repository, filepath: PACK_PATH });
  // `indexPack` skips an object that it cannot resolve.
  if (oids.length !== objectCount)
    throw new Error(`The packfile has ${oids.length} readable objects, expected ${objectCount}`);
  const objects: LooseObject[] = [];
  for (const oid of oids) {
    const { type, object } = await readObject({ ...repository, oid, format: 'content' });
    objects.push({ oid, bytes: zlibSync(addObjectHeader(type, object as Uint8Array)) });
  }
  return objects;
}

/** Extracts the objects from a response of `git-upload-pack`. Throws if its packfile is damaged. */
export async function unpackResponse(response: Uint8Array): Promise<UnpackedResponse> {
  const packChunks: Uint8Array[] = [];
  const otherPackets: Uint8Array[] = [];
  for (const { packet, payload } of splitPackets(response)) {
    if (payload[0] === PACK_SIDE_BAND) packChunks.push(payload.subarray(1));
    else otherPackets.push(packet);
  }
  if (packChunks.length === 0) throw new Error('The response of git-upload-pack has no packfile');
  return {
    objects: await unpackObjects(concatBytes(...packChunks)),
    remainder: concatBytes(...otherPackets),
  };
}
