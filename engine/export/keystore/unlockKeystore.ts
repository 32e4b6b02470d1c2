import forge from 'node-forge';

import { AppError } from '../../errors/AppError';
import { parseCertificateFields } from './certificateFields';
import { areBytesEqual, isObjectId, parseChildren, parseDer } from './der';
import { fromForgeAsn1, toForgeAsn1 } from './forgeBytes';
import { OBJECT_IDS } from './objectIds';
import { isJks, readJks } from './readJks';
import { readPkcs12 } from './readPkcs12';
import type { KeystoreCredentials, KeystoreEntry, SigningKey } from './SigningKey';

/** Opens a PKCS#12 or JKS file. The code of the AppError that it throws names the wrong field. */
export function unlockKeystore(keystore: Uint8Array, credentials: KeystoreCredentials): SigningKey {
  const entry = selectEntry(readEntries(keystore, credentials.storePassword), credentials.alias);
  const privateKey = entry.decryptKey(credentials.keyPassword || credentials.storePassword);
  if (!privateKey) throw new AppError('export.keyPasswordWrong');

  const publicKey = derivePublicKey(privateKey);
  const certificate = entry.certificates.find((candidate) =>
    areBytesEqual(parseCertificateFields(candidate).publicKey, publicKey),
  );
  if (!certificate) throw new AppError('export.keyUnsupported');
  return { privateKey, certificate };
}

function readEntries(keystore: Uint8Array, storePassword: string): KeystoreEntry[] {
  try {
    return isJks(keystore) ? readJks(keystore, storePassword) : readPkcs12(keystore, storePassword);
  } catch (cause) {
    throw cause instanceof AppError
      ? cause
      : new AppError('export.keystoreUnreadable', {}, { cause });
  }
}

function selectEntry(entries: KeystoreEntry[], alias: string): KeystoreEntry {
  if (entries.length === 0) throw new AppError('export.keyUnsupported');
  const normalizedAlias = alias.trim().toLowerCase();
  if (normalizedAlias === '' && entries.length === 1) return entries[0];
  const entry = entries.find((candidate) => candidate.alias.toLowerCase() === normalizedAlias);
  if (entry) return entry;
  throw new AppError('export.aliasWrong', {
    aliases: entries.map((candidate) => candidate.alias).join(', '),
  });
}

function derivePublicKey(privateKey: Uint8Array): Uint8Array {
  const [, algorithm] = parseChildren(parseDer(privateKey));
  if (!isObjectId(parseDer(algorithm.content), OBJECT_IDS.rsaEncryption))
    throw new AppError('export.keyUnsupported');
  const { n: modulus, e: exponent } = forge.pki.privateKeyFromAsn1(toForgeAsn1(privateKey));
  return fromForgeAsn1(forge.pki.publicKeyToAsn1(forge.pki.setRsaPublicKey(modulus, exponent)));
}
