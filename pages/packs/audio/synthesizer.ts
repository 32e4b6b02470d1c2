import { encodeWav as encodePcmWav } from '@glowsmith/engine/assets/sounds/encodeWav';

const { PI, ceil, floor, max, min, round, sin, tanh } = Math;

export const SAMPLE_RATE = 22050;

/** Each takes the phase in periods, and gives a value from -1 to 1. */
const WAVEFORMS = {
  sine: (phase: number) => sin(2 * PI * phase),
  // Three harmonics of each wave are less harsh than the exact shape, and do not alias.
  triangle: (phase: number) =>
    [1, -3, 5].reduce(
      (sum, harmonic) => sum + (8 * sin(2 * PI * phase * harmonic)) / (PI * harmonic) ** 2,
      0,
    ),
  square: (phase: number) =>
    [1, 3, 5].reduce((sum, harmonic) => sum + sin(2 * PI * phase * harmonic) / harmonic, 0),
  // A hash of the period's index, so that the frequency sets the colour and every build is the same.
  noise: (phase: number) => (sin(floor(phase) * 12.9898) * 43758.5453) % 1,
};

export interface Tone {
  waveform: keyof typeof WAVEFORMS;
  startSeconds?: number;
  durationSeconds: number;
  frequency: number;
  /** The frequency glides to this value. */
  endFrequency?: number;
  volume: number;
}

const ATTACK_SECONDS = 0.004;

/** `note` is a MIDI note number. */
export function getNoteFrequency(note: number): number {
  return 440 * 2 ** ((note - 69) / 12);
}

/** With `loopSeconds`, a tone that passes the end continues at the start, so the loop has no gap. */
export function mixTones(tones: readonly Tone[], loopSeconds?: number): Float32Array {
  const totalSeconds =
    loopSeconds ??
    max(...tones.map(({ startSeconds = 0, durationSeconds }) => startSeconds + durationSeconds));
  const samples = new Float32Array(ceil(totalSeconds * SAMPLE_RATE));
  for (const {
    waveform,
    startSeconds = 0,
    durationSeconds,
    frequency,
    endFrequency = frequency,
    volume,
  } of tones) {
    const firstIndex = floor(startSeconds * SAMPLE_RATE);
    const sampleCount = floor(durationSeconds * SAMPLE_RATE);
    let phase = 0;
    for (let index = 0; index < sampleCount; index += 1) {
      const progress = index / sampleCount;
      const envelope = min(1, index / SAMPLE_RATE / ATTACK_SECONDS) * (1 - progress) ** 2;
      phase += (frequency + (endFrequency - frequency) * progress) / SAMPLE_RATE;
      samples[(firstIndex + index) % samples.length] +=
        WAVEFORMS[waveform](phase) * envelope * volume;
    }
  }
  return samples;
}

/** Limits the samples softly, and writes 16-bit mono PCM. */
export function encodeWav(samples: Float32Array): Uint8Array {
  return encodePcmWav(
    Int16Array.from(samples, (sample) => round(tanh(sample) * 0x7fff)),
    SAMPLE_RATE,
  );
}
