import { AppError } from '../../errors/AppError';
import { runInSlices } from '../../tasks/steps';
import { ByteReader } from '../ByteReader';
import { readMp3Duration } from './readMp3Duration';
import { readOggDuration } from './readOggDuration';
import { normalizeWav } from './normalizeWav';

export interface NormalizedSound {
  bytes: Uint8Array;
  extension: 'wav' | 'ogg' | 'mp3';
  durationSeconds: number;
}

/**
 * Identifies a WAV, Ogg or MP3 sound by its content, checks that it is complete, and returns
 * it in a form that plays. `expectedFormat` names the format in the error for other data.
 */
export async function normalizeSound(
  bytes: Uint8Array,
  expectedFormat: string,
): Promise<NormalizedSound> {
  const reader = new ByteReader(bytes);
  if (reader.hasText(0, 'RIFF') && reader.hasText(8, 'WAVE'))
    return { extension: 'wav', ...(await runInSlices(normalizeWav(reader))) };
  if (reader.hasText(0, 'OggS'))
    return { extension: 'ogg', bytes, durationSeconds: await runInSlices(readOggDuration(reader)) };
  const durationSeconds = await runInSlices(readMp3Duration(reader));
  if (durationSeconds === undefined)
    throw new AppError('assets.damagedFile', { format: expectedFormat });
  return { extension: 'mp3', bytes, durationSeconds };
}
