import { strFromU8 } from 'fflate';

import { AppError } from '../errors/AppError';

/** Parses UTF-8 JSON, with or without a byte-order mark. Throws `assets.invalidJson`. */
export function parseJsonBytes(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(strFromU8(bytes).replace(/^\uFEFF/, ''));
  } catch (cause) {
    throw new AppError('assets.invalidJson', {}, { cause });
  }
}
