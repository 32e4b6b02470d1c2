import type { KeystoreCredentials, SigningKey } from './keystore/SigningKey';
import type { KeystoreOptions } from './keystore/createKeystore';
import type { CodedEntry } from './zip/entryCodec';

/** The steps of an export that are too slow without a JIT. The app runs them in the worker page. */
export interface ExportWorker {
  computeCrc32(content: Uint8Array): Promise<number>;
  computeSha256(content: Uint8Array): Promise<Uint8Array>;
  deflateEntry(content: Uint8Array): Promise<CodedEntry>;
  inflateEntry(compressedBytes: Uint8Array, sizeBytes: number): Promise<CodedEntry>;
  /** Returns the PNG for an app without an icon of its own. */
  drawDefaultIcon(): Promise<Uint8Array>;
  /** Returns a PKCS#12 file with a new RSA key. */
  createKeystore(options: KeystoreOptions): Promise<Uint8Array>;
  unlockKeystore(keystore: Uint8Array, credentials: KeystoreCredentials): Promise<SigningKey>;
  /** Returns the RSASSA-PKCS1-v1_5 signature of `content` with SHA-256. */
  signContent(key: SigningKey, content: Uint8Array): Promise<Uint8Array>;
}
