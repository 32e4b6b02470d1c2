import { createWav } from '@glowsmith/engine/assets/testing/sampleFiles';

/** Lets a test hear the page: `readPeak()` returns the loudest recent sample of its output, or 0 while it is suspended. */
export const AUDIO_PROBE_SCRIPT = `{
  const analysers = [];
  const { connect } = AudioNode.prototype;
  AudioNode.prototype.connect = function (target, ...rest) {
    if (target instanceof AudioDestinationNode) analysers.push(connect.call(this, this.context.createAnalyser()));
    return connect.call(this, target, ...rest);
  };
  window.readPeak = () => {
    const samples = new Float32Array(512);
    analysers.find(({ context }) => context.state === 'running')?.getFloatTimeDomainData(samples);
    return Math.max(...samples);
  };
}`;

const SAMPLE_RATE = 8000;

/** Returns a WAV whose every sample is `level`, so that sounds which overlap add up exactly. */
export function createLevelWav(level: number, durationSeconds: number): Uint8Array {
  const sampleCount = durationSeconds * SAMPLE_RATE;
  const bytes = createWav({ sampleCount, sampleRate: SAMPLE_RATE });
  new Int16Array(bytes.buffer, bytes.length - 2 * sampleCount).fill(level * 32768);
  return bytes;
}
