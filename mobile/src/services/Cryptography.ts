export interface Cryptography {
  /** Returns the digest in lower-case hexadecimal, computed natively. */
  computeSha256(bytes: Uint8Array): Promise<string>;
  /** Returns cryptographically secure bytes. */
  getRandomBytes(byteCount: number): Uint8Array;
}
