import forge from 'node-forge';

import { AppError } from '../../errors/AppError';
import {
  areBytesEqual,
  decodeUtf16,
  type DerValue,
  encodeOctets,
  encodeSequence,
  isObjectId,
  parseChildren,
  parseDer,
  parseUnsigned,
} from './der';
import { fromForgeAsn1, toForgeAsn1 } from './forgeBytes';
import { OBJECT_IDS } from './objectIds';
import { computePkcs12Mac } from './pkcs12Mac';
import type { KeystoreEntry } from './SigningKey';

const MAC_HASH_NAMES = ['sha1', 'sha256', 'sha512'] as const;
const MAX_ITERATION_COUNT = 2_000_000;

/**
 * Lists the keys of a PKCS#12 file (RFC 7292). node-forge's own reader re-encodes certificates,
 * and encodes a non-ASCII password wrongly for PBES2, so only its ciphers are used.
 */
export function readPkcs12(keystore: Uint8Array, storePassword: string): KeystoreEntry[] {
  const [, contentInfo, macData] = parseChildren(parseDer(keystore));
  const authenticatedSafe = getWrappedValue(contentInfo).content;
  verifyMac(authenticatedSafe, macData, storePassword);

  const bags = parseChildren(parseDer(authenticatedSafe)).flatMap((safe) =>
    readBags(safe, storePassword),
  );
  const certificates = bags
    .filter((bag) => hasType(bag, OBJECT_IDS.certificateBag))
    .map((bag) => getWrappedValue(getWrappedValue(bag)).content);
  return bags
    .filter((bag) => hasType(bag, OBJECT_IDS.shroudedKeyBag))
    .map((bag, index) => {
      const [algorithm, encryptedKey] = parseChildren(getWrappedValue(bag));
      return {
        // `keytool` numbers the keys that have no name.
        alias: findFriendlyName(bag) ?? String(index + 1),
        certificates,
        decryptKey: (keyPassword) => decryptValue(algorithm, encryptedKey.content, keyPassword),
      };
    });
}

function verifyMac(content: Uint8Array, macData: DerValue, password: string): void {
  const [digestInfo, salt, iterations] = parseChildren(macData);
  const [algorithm, expectedMac] = parseChildren(digestInfo);
  const hashName = MAC_HASH_NAMES.find((name) => hasType(algorithm, OBJECT_IDS[name]));
  const iterationCount = iterations ? parseUnsigned(iterations.content) : 1;
  if (!hashName || iterationCount > MAX_ITERATION_COUNT)
    throw new AppError('export.keystoreUnreadable');
  const mac = computePkcs12Mac(content, password, { hashName, salt: salt.content, iterationCount });
  if (!areBytesEqual(mac, expectedMac.content)) throw new AppError('export.storePasswordWrong');
}

function readBags(safe: DerValue, password: string): DerValue[] {
  const value = getWrappedValue(safe);
  if (hasType(safe, OBJECT_IDS.data)) return parseChildren(parseDer(value.content));
  const [, encryptedContentInfo] = parseChildren(value);
  const [, algorithm, encryptedContent] = parseChildren(encryptedContentInfo);
  const content = decryptValue(algorithm, encryptedContent.content, password);
  if (!content) throw new AppError('export.storePasswordWrong');
  return parseChildren(parseDer(content));
}

/** Returns the DER value in `ciphertext`, or null if `password` is wrong. */
function decryptValue(
  algorithm: DerValue,
  ciphertext: Uint8Array,
  password: string,
): Uint8Array | null {
  // PBES2 takes the password as UTF-8 bytes, and the older schemes as UTF-16 code units.
  const encodedPassword = hasType(algorithm, OBJECT_IDS.pbes2)
    ? forge.util.encodeUtf8(password)
    : password;
  const envelope = toForgeAsn1(encodeSequence(algorithm.encoded, encodeOctets(ciphertext)));
  try {
    const value = forge.pki.decryptPrivateKeyInfo(envelope, encodedPassword);
    return value ? fromForgeAsn1(value) : null;
  } catch {
    // A wrong password can pass the padding check, and then yields bytes that are not DER.
    return null;
  }
}

function findFriendlyName(bag: DerValue): string | undefined {
  const [, , attributes] = parseChildren(bag);
  const attribute =
    attributes &&
    parseChildren(attributes).find((candidate) => hasType(candidate, OBJECT_IDS.friendlyName));
  return attribute && decodeUtf16(getWrappedValue(attribute).content);
}

/** Whether a sequence starts with `objectId`, as content, bags, attributes and algorithms do. */
function hasType(sequence: DerValue, objectId: string): boolean {
  return isObjectId(parseDer(sequence.content), objectId);
}

/** Returns the value in a sequence of the form `{ type, wrapper { value } }`. */
function getWrappedValue(sequence: DerValue): DerValue {
  return parseDer(parseChildren(sequence)[1].content);
}
