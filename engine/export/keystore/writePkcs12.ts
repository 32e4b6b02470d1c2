import { sha1 } from '@noble/hashes/legacy.js';
import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { strToU8 } from 'fflate';
import forge from 'node-forge';

import type { RandomSource } from './createKeystore';
import {
  DER_TAGS,
  encodeAlgorithm,
  encodeDer,
  encodeExplicit,
  encodeInteger,
  encodeObjectId,
  encodeOctets,
  encodeSequence,
  encodeSet,
  encodeUtf16,
} from './der';
import { fromBinaryString, toBinaryString } from './forgeBytes';
import { OBJECT_IDS } from './objectIds';
import { computePkcs12Mac } from './pkcs12Mac';
import type { SigningKey } from './SigningKey';

const PKCS12_VERSION = 3;
/** The default of `keytool`. */
const ITERATION_COUNT = 10_000;
const SALT_BYTES = 20;
const AES_KEY_BYTES = 32;
const AES_BLOCK_BYTES = 16;

/** Writes `key` as `keytool` does: PBES2 with AES-256 for the key, and HMAC-SHA256 over the file. */
export function writePkcs12(
  key: SigningKey,
  alias: string,
  password: string,
  getRandomBytes: RandomSource,
): Uint8Array {
  const attributes = encodeSet(
    encodeAttribute(
      OBJECT_IDS.friendlyName,
      encodeDer(DER_TAGS.bmpString, encodeUtf16(alias.toLowerCase())),
    ),
    encodeAttribute(OBJECT_IDS.localKeyId, encodeOctets(sha1(key.certificate))),
  );
  const encodeBag = (bagType: string, value: Uint8Array) =>
    encodeSequence(encodeObjectId(bagType), encodeExplicit(value), attributes);
  const bags = [
    encodeBag(
      OBJECT_IDS.shroudedKeyBag,
      encryptPrivateKey(key.privateKey, password, getRandomBytes),
    ),
    encodeBag(
      OBJECT_IDS.certificateBag,
      encodeTypedOctets(OBJECT_IDS.x509Certificate, key.certificate),
    ),
  ];
  const authenticatedSafe = encodeSequence(
    ...bags.map((bag) => encodeTypedOctets(OBJECT_IDS.data, encodeSequence(bag))),
  );

  const salt = getRandomBytes(SALT_BYTES);
  const mac = computePkcs12Mac(authenticatedSafe, password, {
    hashName: 'sha256',
    salt,
    iterationCount: ITERATION_COUNT,
  });
  const macData = encodeSequence(
    encodeSequence(encodeAlgorithm(OBJECT_IDS.sha256), encodeOctets(mac)),
    encodeOctets(salt),
    encodeInteger(ITERATION_COUNT),
  );
  return encodeSequence(
    encodeInteger(PKCS12_VERSION),
    encodeTypedOctets(OBJECT_IDS.data, authenticatedSafe),
    macData,
  );
}

function encryptPrivateKey(
  privateKey: Uint8Array,
  password: string,
  getRandomBytes: RandomSource,
): Uint8Array {
  const salt = getRandomBytes(SALT_BYTES);
  const initializationVector = getRandomBytes(AES_BLOCK_BYTES);
  const aesKey = pbkdf2(sha256, strToU8(password), salt, {
    c: ITERATION_COUNT,
    dkLen: AES_KEY_BYTES,
  });
  const cipher = forge.cipher.createCipher('AES-CBC', toBinaryString(aesKey));
  cipher.start({ iv: toBinaryString(initializationVector) });
  cipher.update(forge.util.createBuffer(toBinaryString(privateKey)));
  cipher.finish();

  const derivation = encodeSequence(
    encodeOctets(salt),
    encodeInteger(ITERATION_COUNT),
    encodeInteger(AES_KEY_BYTES),
    encodeAlgorithm(OBJECT_IDS.hmacWithSha256),
  );
  const scheme = encodeSequence(
    encodeAlgorithm(OBJECT_IDS.pbkdf2, derivation),
    encodeAlgorithm(OBJECT_IDS.aes256Cbc, encodeOctets(initializationVector)),
  );
  return encodeSequence(
    encodeAlgorithm(OBJECT_IDS.pbes2, scheme),
    encodeOctets(fromBinaryString(cipher.output.getBytes())),
  );
}

function encodeAttribute(objectId: string, value: Uint8Array): Uint8Array {
  return encodeSequence(encodeObjectId(objectId), encodeSet(value));
}

function encodeTypedOctets(objectId: string, bytes: Uint8Array): Uint8Array {
  return encodeSequence(encodeObjectId(objectId), encodeExplicit(encodeOctets(bytes)));
}
