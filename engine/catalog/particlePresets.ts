import type { ElementProps } from './elements/elementKinds';

type ParticlePreset = { icon: string; props: Partial<ElementProps<'particles'>> };

/** Each preset lists what differs from the emitter's defaults. The keys are translation keys. */
export const PARTICLE_PRESETS = {
  fire: {
    icon: 'flame',
    props: {
      rate: 70,
      lifetime: { min: 0.5, max: 0.9 },
      speed: { min: 1, max: 2.2 },
      spreadAngle: 22,
      emitterSize: { x: 0.4, y: 0, z: 0.4 },
      startSize: 0.75,
      endSize: 0.1,
      startColor: '#FFC24A',
      endColor: '#E8321400',
    },
  },
  smoke: {
    icon: 'cloud',
    props: {
      rate: 14,
      lifetime: { min: 2, max: 3 },
      speed: { min: 0.6, max: 1.1 },
      spreadAngle: 25,
      startSize: 0.5,
      endSize: 1.8,
      startColor: '#69737DB3',
      endColor: '#B8C0C800',
    },
  },
  sparks: {
    icon: 'sparkles',
    props: {
      rate: 80,
      lifetime: { min: 0.4, max: 0.9 },
      speed: { min: 3, max: 7 },
      spreadAngle: 70,
      acceleration: { x: 0, y: -10, z: 0 },
      startSize: 0.18,
      endSize: 0.03,
      startColor: '#FFF2B0',
      endColor: '#FF8A1E',
    },
  },
  explosion: {
    icon: 'bomb',
    props: {
      rate: 0,
      burstCount: 70,
      lifetime: { min: 0.3, max: 0.7 },
      speed: { min: 1, max: 6 },
      spreadAngle: 360,
      startSize: 0.8,
      endSize: 0.15,
      startColor: '#FFE27A',
      endColor: '#D92B1000',
    },
  },
  rain: {
    icon: 'cloud-rain',
    props: {
      rate: 220,
      lifetime: { min: 1.2, max: 1.4 },
      speed: { min: -13, max: -10 },
      spreadAngle: 0,
      emitterSize: { x: 16, y: 0, z: 16 },
      startSize: 0.12,
      endSize: 0.12,
      startColor: '#3F8FE0',
      endColor: '#3F8FE0B3',
    },
  },
  snow: {
    icon: 'snowflake',
    props: {
      rate: 35,
      lifetime: { min: 7, max: 9 },
      speed: { min: -1.8, max: -1 },
      spreadAngle: 30,
      emitterSize: { x: 16, y: 0, z: 16 },
      startSize: 0.22,
      endSize: 0.16,
      startColor: '#FFFFFF',
      endColor: '#FFFFFF99',
    },
  },
  magic: {
    icon: 'wand-sparkles',
    props: {
      rate: 45,
      lifetime: { min: 0.8, max: 1.6 },
      speed: { min: 0.2, max: 1 },
      spreadAngle: 360,
      acceleration: { x: 0, y: 0.8, z: 0 },
      startSize: 0.35,
      endSize: 0,
      startColor: '#87FBFF',
      endColor: '#A05CFF',
    },
  },
} satisfies Record<string, ParticlePreset>;

export type ParticlePresetKey = keyof typeof PARTICLE_PRESETS;
