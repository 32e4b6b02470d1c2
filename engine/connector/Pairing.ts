import { bytesToHex } from '@noble/hashes/utils.js';

export const MAX_WRONG_CODE_COUNT = 5;

const CODE_COUNT = 1_000_000;
const TOKEN_BYTE_COUNT = 32;

/** Takes the same time wherever the texts differ. */
function isSameSecret(expected: string, actual: string): boolean {
  let difference = expected.length ^ actual.length;
  for (let index = 0; index < expected.length; index += 1)
    difference |= expected.charCodeAt(index) ^ actual.charCodeAt(index);
  return difference === 0;
}

/** A 6-digit code that one client exchanges, once, for a 256-bit token. */
export class Pairing {
  readonly code: string;
  token: string | null = null;
  private wrongCodeCount = 0;

  constructor(private readonly getRandomBytes: (byteCount: number) => Uint8Array) {
    // 48 random bits make the bias of the remainder negligible.
    this.code = String(parseInt(bytesToHex(getRandomBytes(6)), 16) % CODE_COUNT).padStart(6, '0');
  }

  get isExhausted(): boolean {
    return this.wrongCodeCount >= MAX_WRONG_CODE_COUNT;
  }

  /** Returns the token, or null if the code is wrong or already used. */
  exchangeCode(code: string): string | null {
    if (this.token || this.isExhausted) return null;
    if (isSameSecret(this.code, code))
      this.token = bytesToHex(this.getRandomBytes(TOKEN_BYTE_COUNT));
    else this.wrongCodeCount += 1;
    return this.token;
  }

  isAuthorized(authorizationHeader = ''): boolean {
    return this.token !== null && isSameSecret(`Bearer ${this.token}`, authorizationHeader);
  }
}
