import { computeWaveform } from '@glowsmith/engine/assets/sounds/computeWaveform';
import { encodeWav } from '@glowsmith/engine/assets/sounds/encodeWav';
import { AppError } from '@glowsmith/engine/errors/AppError';
import type { WorkerTaskHandlers } from '@glowsmith/engine/worker/workerProtocol';

import { decodeSound } from '../player/audio/decodeSound';

/** The lowest rate that every Web Audio implementation accepts. It keeps a long track small. */
const WAVEFORM_SAMPLE_RATE = 8000;
/** A preview's PCM crosses the page channel, so it is mono at half of the usual rate. */
const PREVIEW_SAMPLE_RATE = 22_050;
const MAX_SAMPLE = 0x7fff;

function decodeAtRate(bytes: Uint8Array, sampleRate: number): Promise<AudioBuffer> {
  return decodeSound(new OfflineAudioContext(1, 1, sampleRate), bytes).catch((cause: unknown) => {
    throw new AppError('assets.unsupportedCodec', {}, { cause });
  });
}

export const soundTaskHandlers: WorkerTaskHandlers<'computeWaveform' | 'convertSoundToWav'> = {
  async computeWaveform({ bytes, barCount }) {
    const audio = await decodeAtRate(bytes, WAVEFORM_SAMPLE_RATE);
    const channels = Array.from({ length: audio.numberOfChannels }, (_value, index) =>
      audio.getChannelData(index),
    );
    return computeWaveform(channels, barCount);
  },
  async convertSoundToWav({ bytes }) {
    const buffer = await decodeAtRate(bytes, PREVIEW_SAMPLE_RATE);
    const sampleCount = Math.ceil(buffer.duration * PREVIEW_SAMPLE_RATE);
    const context = new OfflineAudioContext(1, sampleCount, PREVIEW_SAMPLE_RATE);
    const source = new AudioBufferSourceNode(context, { buffer });
    source.connect(context.destination);
    source.start();
    const samples = (await context.startRendering()).getChannelData(0);
    return encodeWav(
      Int16Array.from(samples, (sample) => Math.max(-1, Math.min(1, sample)) * MAX_SAMPLE),
      PREVIEW_SAMPLE_RATE,
    );
  },
};
