import { computeWaveform } from '@glowsmith/engine/assets/sounds/computeWaveform';
import { AppError } from '@glowsmith/engine/errors/AppError';
import type { WorkerTaskParameters } from '@glowsmith/engine/worker/workerProtocol';

/** The lowest rate that every Web Audio implementation accepts. It keeps a long track small. */
const SAMPLE_RATE = 8000;

export async function decodeWaveform({
  bytes,
  barCount,
}: WorkerTaskParameters<'computeWaveform'>): Promise<number[]> {
  const context = new OfflineAudioContext(1, 1, SAMPLE_RATE);
  const audio = await context
    .decodeAudioData(bytes.buffer as ArrayBuffer)
    .catch((cause: unknown) => {
      throw new AppError('assets.unsupportedCodec', {}, { cause });
    });
  const channels = Array.from({ length: audio.numberOfChannels }, (_value, index) =>
    audio.getChannelData(index),
  );
  return computeWaveform(channels, barCount);
}
