import type { Model, ModelPart, ModelTrack, Triple } from './modelParts';
import { createBox, createEllipsoid } from './modelParts';

const WHITE = '#F7F9FF';
const VIOLET = '#7C5CFF';
const INK = '#22263F';
const CYAN = '#87FBFF';
const SIDES = [-1, 1];
const HIP_HEIGHT = 0.36;
const WAVE_SAMPLE_COUNT = 8;

function sampleWave(getKeyframe: (value: number) => Triple): Triple[] {
  return Array.from({ length: WAVE_SAMPLE_COUNT + 1 }, (_value, index) =>
    getKeyframe(Math.sin((2 * Math.PI * index) / WAVE_SAMPLE_COUNT)),
  );
}

function getLimbName(limb: 'arm' | 'leg', side: number): string {
  return `${limb}${side > 0 ? 'Left' : 'Right'}`;
}

/** Each function takes a sine wave's value, which is negated for the right side. Angles are in degrees. */
function createRobotTracks(pose: {
  getHipOffset(wave: number): number;
  getLegPitch(wave: number): number;
  getArmPitch(wave: number): number;
  armSpread: number;
}): ModelTrack[] {
  return [
    {
      partName: 'torso',
      path: 'translation',
      keyframes: sampleWave((wave) => [0, HIP_HEIGHT + pose.getHipOffset(wave), 0]),
    },
    ...SIDES.flatMap((side): ModelTrack[] => [
      {
        partName: getLimbName('leg', side),
        path: 'rotation',
        keyframes: sampleWave((wave) => [pose.getLegPitch(wave * side), 0, 0]),
      },
      {
        partName: getLimbName('arm', side),
        path: 'rotation',
        keyframes: sampleWave((wave) => [pose.getArmPitch(wave * side), 0, pose.armSpread * side]),
      },
    ]),
  ];
}

const robotHead: ModelPart = {
  name: 'head',
  position: [0, 0.78, 0],
  shapes: [
    createBox(WHITE, [0.78, 0.62, 0.66], [0, 0, 0], 0.2),
    createBox(INK, [0.58, 0.32, 0.2], [0, -0.01, 0.26], 0.1),
    createBox(WHITE, [0.04, 0.18, 0.04], [0, 0.36, 0], 0.02),
    createEllipsoid('#FF6B8B', [0.07, 0.07, 0.07], [0, 0.47, 0]),
    ...SIDES.flatMap((side) => [
      { ...createEllipsoid(CYAN, [0.055, 0.075, 0.03], [0.13 * side, 0, 0.355]), emission: 1 },
      createEllipsoid(VIOLET, [0.07, 0.13, 0.13], [0.39 * side, 0, 0]),
    ]),
  ],
};

/** Stands on its origin and faces +z. */
export const robot: Model = {
  name: 'robot',
  children: [
    {
      name: 'torso',
      position: [0, HIP_HEIGHT, 0],
      shapes: [
        createBox(VIOLET, [0.56, 0.52, 0.42], [0, 0.24, 0], 0.14),
        createBox('#FF6B8B', [0.38, 0.34, 0.2], [0, 0.26, -0.26], 0.08),
        { ...createEllipsoid(CYAN, [0.06, 0.06, 0.03], [0, 0.27, 0.21]), emission: 1 },
      ],
      children: [
        robotHead,
        ...SIDES.map((side): ModelPart => ({
          name: getLimbName('arm', side),
          position: [0.35 * side, 0.4, 0],
          shapes: [createBox(WHITE, [0.15, 0.4, 0.16], [0, -0.15, 0], 0.07)],
        })),
      ],
    },
    ...SIDES.map((side): ModelPart => ({
      name: getLimbName('leg', side),
      position: [0.14 * side, HIP_HEIGHT, 0],
      shapes: [createBox('#3B3D72', [0.2, 0.42, 0.24], [0, -0.15, 0.01], 0.08)],
    })),
  ],
  clips: [
    {
      name: 'idle',
      durationSeconds: 2,
      tracks: createRobotTracks({
        getHipOffset: (wave) => 0.015 * wave,
        getLegPitch: () => 0,
        getArmPitch: (wave) => 4 * wave,
        armSpread: 8,
      }),
    },
    {
      name: 'run',
      durationSeconds: 0.5,
      tracks: createRobotTracks({
        getHipOffset: (wave) => 0.05 * Math.abs(wave),
        getLegPitch: (wave) => 50 * wave,
        getArmPitch: (wave) => -60 * wave,
        armSpread: 10,
      }),
    },
    {
      name: 'jump',
      durationSeconds: 0.6,
      tracks: createRobotTracks({
        getHipOffset: () => 0,
        getLegPitch: (wave) => 35 * wave,
        getArmPitch: () => -20,
        armSpread: 130,
      }),
    },
    {
      name: 'fall',
      durationSeconds: 0.4,
      tracks: createRobotTracks({
        getHipOffset: () => 0,
        getLegPitch: (wave) => 20 * wave,
        getArmPitch: (wave) => 15 * wave,
        armSpread: 95,
      }),
    },
  ],
};

export const slime: Model = {
  name: 'slime',
  shapes: [
    createEllipsoid('#FF6B93', [0.52, 0.42, 0.52], [0, 0.38, 0]),
    ...SIDES.flatMap((side) => [
      createEllipsoid(WHITE, [0.12, 0.13, 0.08], [0.18 * side, 0.5, 0.43]),
      createEllipsoid(INK, [0.06, 0.07, 0.04], [0.18 * side, 0.5, 0.5]),
    ]),
  ],
  clips: [
    {
      name: 'walk',
      durationSeconds: 0.6,
      tracks: [
        {
          partName: 'slime',
          path: 'scale',
          keyframes: sampleWave((wave) => [1 - 0.07 * wave, 1 + 0.14 * wave, 1 - 0.07 * wave]),
        },
      ],
    },
  ],
};
