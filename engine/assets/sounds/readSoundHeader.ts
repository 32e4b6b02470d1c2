import { AppError } from '../../errors/AppError';
import { runInSlices } from '../../tasks/steps';
import { ByteReader } from '../ByteReader';
import { readMp3Duration } from './readMp3Duration';
import { readOggDuration } from './readOggDuration';
import { readWavDuration } from './readWavDuration';

export interface SoundHeader {
  extension: 'wav' | 'ogg' | 'mp3';
  durationSeconds: number;
}

/**
 * Identifies a WAV, Ogg or MP3 sound by its content, and checks that it is complete without
 * decoding it. `expectedFormat` names the format in the error for other data.
 */
export async function readSoundHeader(
  bytes: Uint8Array,
  expectedFormat: string,
): Promise<SoundHeader> {
  const reader = new ByteReader(bytes);
  if (reader.hasText(0, 'RIFF') && reader.hasText(8, 'WAVE'))
    return { extension: 'wav', durationSeconds: readWavDuration(reader) };
  if (reader.hasText(0, 'OggS'))
    return { extension: 'ogg', durationSeconds: await runInSlices(readOggDuration(reader)) };
  const durationSeconds = await runInSlices(readMp3Duration(reader));
  if (durationSeconds === undefined)
    throw new AppError('assets.damagedFile', { format: expectedFormat });
  return { extension: 'mp3', durationSeconds };
}
