// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- jsfxr has no types, and each workspace that imports this file needs them.
/// <reference path="./jsfxr.d.ts" />
import { jsfxr, sfxr } from 'jsfxr';

import { computeWaveform } from '../../assets/sounds/computeWaveform';
import { clamp } from '../../runtime/vectorMath';
import type { AssetTool } from '../assetTool';
import type { ToolEncoder } from '../ToolEncoder';
import type { SoundDocument, SoundPreset } from './soundDocument';
import {
  PARAMETER_NAMES,
  PARAMETER_RANGES,
  soundDocumentSchema,
  WAVE_SHAPES,
} from './soundDocument';

export interface RenderedSound {
  /** A 16-bit mono WAV file. */
  bytes: Uint8Array;
  durationSeconds: number;
  peaks: number[];
}

const SAMPLE_RATE = 44100;
const PEAK_COUNT = 64;
/** The synthesizer stops at `p_freq_limit`, so a limit at or above the pitch would give no samples. */
const MAX_FREQUENCY_LIMIT_RATIO = 0.8;

const renderedSounds = new WeakMap<SoundDocument, Promise<RenderedSound>>();

/** Rounds to the precision of the sliders. An absent parameter is 0. */
function normalizeParameters(values: Partial<Record<string, number>>): SoundDocument['parameters'] {
  const entries = PARAMETER_NAMES.map((name) => {
    const { min, max } = PARAMETER_RANGES[name];
    return [name, clamp(Math.round((values[name] ?? 0) * 100) / 100 + 0, min, max)];
  });
  return Object.fromEntries(entries) as SoundDocument['parameters'];
}

/** Returns a different sound of that kind on each call. */
export function generateSound(preset: SoundPreset): SoundDocument {
  const values = sfxr.generate(preset);
  return {
    preset,
    waveShape: WAVE_SHAPES[values.wave_type],
    parameters: normalizeParameters(values),
  };
}

/** Changes about half of the parameters by up to 0.05 each. */
export function mutateSound(document: SoundDocument): SoundDocument {
  return {
    ...document,
    parameters: normalizeParameters(new jsfxr.Params().fromJSON(document.parameters).mutate()),
  };
}

export function synthesizeSound(document: SoundDocument): RenderedSound {
  const parameters = normalizeParameters(document.parameters);
  const { wav, buffer } = sfxr.toWave({
    ...parameters,
    p_freq_limit: Math.min(
      parameters.p_freq_limit,
      parameters.p_base_freq * MAX_FREQUENCY_LIMIT_RATIO,
    ),
    wave_type: WAVE_SHAPES.indexOf(document.waveShape),
    sample_rate: SAMPLE_RATE,
    sample_size: 16,
  });
  return {
    bytes: new Uint8Array(wav),
    durationSeconds: buffer.length / SAMPLE_RATE,
    peaks: computeWaveform([new Float32Array(buffer)], PEAK_COUNT),
  };
}

/** Noise is random, so the result is cached: the file that is saved is the one that was heard. */
export function renderSound(document: SoundDocument, encoder: ToolEncoder): Promise<RenderedSound> {
  const sound = renderedSounds.get(document) ?? encoder.renderSound(document);
  renderedSounds.set(document, sound);
  sound.catch(() => renderedSounds.delete(document));
  return sound;
}

export const soundTool: AssetTool<SoundDocument> = {
  key: 'sound',
  schema: soundDocumentSchema,
  initialDocument: {
    preset: 'pickupCoin',
    waveShape: 'square',
    parameters: normalizeParameters({
      p_env_sustain: 0.2,
      p_env_punch: 0.45,
      p_env_decay: 0.4,
      p_base_freq: 0.52,
      p_arp_mod: 0.5,
      p_arp_speed: 0.6,
      p_lpf_freq: 1,
      sound_vol: 0.25,
    }),
  },
  async createOutput(document, encoder) {
    const { bytes, durationSeconds } = await renderSound(document, encoder);
    return { extension: 'wav', bytes, fields: { type: 'sound', durationSeconds } };
  },
};
