import { strToU8 } from 'fflate';

import { throwIfCancelled } from '../../../errors/cancellation';
import { ByteWriter, joinBytes } from '../../binary/ByteWriter';
import { parseCertificateFields } from '../../keystore/certificateFields';
import type { SigningKey } from '../../keystore/SigningKey';
import type { ArchiveTarget } from '../../writeArchive';
import type { ZipWriter } from '../../zip/ZipWriter';

// APK Signature Scheme v2, which every Android version from minSdkVersion 24 accepts.

const BLOCK_MAGIC = 'APK Sig Block 42';
const V2_SCHEME_ID = 0x7109871a;
const RSA_PKCS1_SHA256_ID = 0x0103;
const CHUNK_BYTES = 1024 * 1024;
const CHUNK_DIGEST_PREFIX = 0xa5;
const TOP_DIGEST_PREFIX = 0x5a;

/** Returns the block that signs the entries that `writer` has written, and its central directory. */
export async function createSigningBlock(
  target: ArchiveTarget,
  writer: ZipWriter,
  key: SigningKey,
): Promise<Uint8Array> {
  const digests = encodeAlgorithmList(await computeContentDigest(target, writer));
  const certificates = prefixLength(prefixLength(key.certificate));
  const emptyAttributes = prefixLength();
  const signedData = joinBytes(digests, certificates, emptyAttributes);
  const signatures = encodeAlgorithmList(await target.worker.signContent(key, signedData));
  const signer = prefixLength(
    prefixLength(signedData),
    signatures,
    prefixLength(parseCertificateFields(key.certificate).publicKey),
  );

  const scheme = new ByteWriter()
    .writeUint32(V2_SCHEME_ID)
    .writeBytes(prefixLength(signer))
    .toBytes();
  const pair = joinBytes(encodeUint64(scheme.length), scheme);
  const magic = strToU8(BLOCK_MAGIC);
  // The size excludes its own first copy.
  const blockSize = encodeUint64(pair.length + 8 + magic.length);
  return joinBytes(blockSize, pair, blockSize, magic);
}

/** Digests the entries, the central directory and the end record, each in chunks of 1 MiB. */
async function computeContentDigest(
  { fileSystem, worker, archivePath, signal }: ArchiveTarget,
  writer: ZipWriter,
): Promise<Uint8Array> {
  const chunkDigests: Uint8Array[] = [];
  async function digestChunk(chunk: Uint8Array): Promise<void> {
    throwIfCancelled(signal);
    chunkDigests.push(
      await worker.computeSha256(
        joinBytes(Uint8Array.of(CHUNK_DIGEST_PREFIX), prefixLength(chunk)),
      ),
    );
  }

  for (let offset = 0; offset < writer.entriesByteCount; offset += CHUNK_BYTES) {
    await digestChunk(await fileSystem.readByteRange(archivePath, offset, CHUNK_BYTES));
  }
  // The end record is digested as if the signing block were absent.
  for (const section of [
    writer.getCentralDirectory(),
    writer.createEndRecord(writer.entriesByteCount),
  ]) {
    for (let offset = 0; offset < section.length; offset += CHUNK_BYTES) {
      await digestChunk(section.subarray(offset, offset + CHUNK_BYTES));
    }
  }
  return worker.computeSha256(
    new ByteWriter()
      .writeUint8(TOP_DIGEST_PREFIX)
      .writeUint32(chunkDigests.length)
      .writeBytes(...chunkDigests)
      .toBytes(),
  );
}

/** Encodes a list with one item: the algorithm's id and `value`. */
function encodeAlgorithmList(value: Uint8Array): Uint8Array {
  const algorithmId = new ByteWriter().writeUint32(RSA_PKCS1_SHA256_ID).toBytes();
  return prefixLength(prefixLength(algorithmId, prefixLength(value)));
}

function prefixLength(...parts: Uint8Array[]): Uint8Array {
  const byteCount = parts.reduce((sum, part) => sum + part.length, 0);
  return new ByteWriter()
    .writeUint32(byteCount)
    .writeBytes(...parts)
    .toBytes();
}

function encodeUint64(value: number): Uint8Array {
  return new ByteWriter().writeUint32(value, 0).toBytes();
}
