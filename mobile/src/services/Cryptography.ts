export interface Cryptography {
  /** Returns the digest in lower-case hexadecimal, computed natively. */
  computeSha256(bytes: Uint8Array): Promise<string>;
  /** Like `computeSha256`. It is for Git's object ids. */
  computeSha1(bytes: Uint8Array): Promise<string>;
  /** Returns cryptographically secure bytes. */
  getRandomBytes(byteCount: number): Uint8Array;
}
