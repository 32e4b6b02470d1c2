import { z } from 'zod';

export const SOUND_PRESETS = [
  'pickupCoin',
  'jump',
  'laserShoot',
  'explosion',
  'powerUp',
  'hitHurt',
  'blipSelect',
  'random',
] as const;
export type SoundPreset = (typeof SOUND_PRESETS)[number];

/** In the order of jsfxr's `wave_type`. */
export const WAVE_SHAPES = ['square', 'sawtooth', 'sine', 'noise'] as const;

const UNSIGNED = { min: 0, max: 1 };
const SIGNED = { min: -1, max: 1 };
/** jsfxr divides by the length of the sustain and the decay, and a pitch of 0 is inaudible. */
const POSITIVE = { min: 0.02, max: 1 };

/** The synthesizer's parameters, under the names that jsfxr gives them. */
export const PARAMETER_RANGES = {
  p_env_attack: UNSIGNED,
  p_env_sustain: POSITIVE,
  p_env_punch: UNSIGNED,
  p_env_decay: POSITIVE,
  p_base_freq: POSITIVE,
  p_freq_limit: UNSIGNED,
  p_freq_ramp: SIGNED,
  p_freq_dramp: SIGNED,
  p_vib_strength: UNSIGNED,
  p_vib_speed: UNSIGNED,
  p_arp_mod: SIGNED,
  p_arp_speed: UNSIGNED,
  p_duty: UNSIGNED,
  p_duty_ramp: SIGNED,
  p_repeat_speed: UNSIGNED,
  p_pha_offset: SIGNED,
  p_pha_ramp: SIGNED,
  p_lpf_freq: POSITIVE,
  p_lpf_ramp: SIGNED,
  p_lpf_resonance: UNSIGNED,
  p_hpf_freq: UNSIGNED,
  p_hpf_ramp: SIGNED,
  sound_vol: POSITIVE,
};
export type ParameterName = keyof typeof PARAMETER_RANGES;
export const PARAMETER_NAMES = Object.keys(PARAMETER_RANGES) as ParameterName[];

export const soundDocumentSchema = z.strictObject({
  /** The preset that the parameters started from. */
  preset: z.enum(SOUND_PRESETS),
  waveShape: z.enum(WAVE_SHAPES),
  parameters: z.record(z.enum(PARAMETER_NAMES), z.number().min(-1).max(1)),
});
export type SoundDocument = z.infer<typeof soundDocumentSchema>;
