import { fromByteArray } from 'base64-js';
import { strToU8 } from 'fflate';

import type { ExportWorker } from '../../ExportWorker';
import { parseCertificateFields } from '../../keystore/certificateFields';
import {
  encodeAlgorithm,
  encodeExplicit,
  encodeInteger,
  encodeObjectId,
  encodeOctets,
  encodeSequence,
  encodeSet,
} from '../../keystore/der';
import { OBJECT_IDS } from '../../keystore/objectIds';
import type { SigningKey } from '../../keystore/SigningKey';

/** A manifest line has at most 72 bytes, including its CRLF. */
const MAX_LINE_LENGTH = 70;
const CREATOR_HEADER = 'Created-By: Glowsmith';

/**
 * Returns the three `META-INF` files of a JAR signature, by path.
 * `digestsByPath` holds the SHA-256 of every other entry. Paths are ASCII.
 */
export async function createJarSignature(
  digestsByPath: Map<string, Uint8Array>,
  key: SigningKey,
  worker: ExportWorker,
): Promise<Record<string, Uint8Array>> {
  let manifest = formatSection('Manifest-Version: 1.0', CREATOR_HEADER);
  let signedSections = '';
  for (const [path, digest] of digestsByPath) {
    const section = formatDigestSection(path, digest);
    manifest += section;
    signedSections += formatDigestSection(path, await worker.computeSha256(strToU8(section)));
  }
  const manifestDigest = fromByteArray(await worker.computeSha256(strToU8(manifest)));
  const signatureFile = strToU8(
    formatSection(
      'Signature-Version: 1.0',
      CREATOR_HEADER,
      `SHA-256-Digest-Manifest: ${manifestDigest}`,
    ) + signedSections,
  );
  return {
    'META-INF/MANIFEST.MF': strToU8(manifest),
    'META-INF/KEY.SF': signatureFile,
    'META-INF/KEY.RSA': encodeSignedData(
      await worker.signContent(key, signatureFile),
      key.certificate,
    ),
  };
}

function formatDigestSection(path: string, digest: Uint8Array): string {
  return formatSection(`Name: ${path}`, `SHA-256-Digest: ${fromByteArray(digest)}`);
}

function formatSection(...headers: string[]): string {
  return `${headers.map(wrapLine).join('')}\r\n`;
}

function wrapLine(line: string): string {
  const remainder = line.slice(MAX_LINE_LENGTH);
  return `${line.slice(0, MAX_LINE_LENGTH)}\r\n${remainder && wrapLine(` ${remainder}`)}`;
}

/** Returns a detached PKCS#7 SignedData without signed attributes. */
function encodeSignedData(signature: Uint8Array, certificate: Uint8Array): Uint8Array {
  const { issuer, serialNumber } = parseCertificateFields(certificate);
  const version = encodeInteger(1);
  const digestAlgorithm = encodeAlgorithm(OBJECT_IDS.sha256);
  const signer = encodeSequence(
    version,
    encodeSequence(issuer, serialNumber),
    digestAlgorithm,
    encodeAlgorithm(OBJECT_IDS.rsaEncryption),
    encodeOctets(signature),
  );
  const signedData = encodeSequence(
    version,
    encodeSet(digestAlgorithm),
    encodeSequence(encodeObjectId(OBJECT_IDS.data)),
    encodeExplicit(certificate),
    encodeSet(signer),
  );
  return encodeSequence(encodeObjectId(OBJECT_IDS.signedData), encodeExplicit(signedData));
}
