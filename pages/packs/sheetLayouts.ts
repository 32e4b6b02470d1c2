import type { SheetClip } from '@glowsmith/engine/project/records/asset';

export interface SheetLayout {
  /** The frames are in one row. */
  frameCount: number;
  clips: SheetClip[];
}

function createClip(name: string, durationSeconds: number, indices: number[]): SheetClip {
  return { name, frames: indices.map((index) => ({ index, durationSeconds })) };
}

/** The drawings that are sprite sheets, by their path below `art/` without the extension. */
export const SHEET_LAYOUTS: Record<string, SheetLayout | undefined> = {
  'platformer/hero': {
    frameCount: 11,
    clips: [
      createClip('idle', 0.2, [0, 0, 1, 1, 0, 0, 1, 1, 0, 2, 1, 1]),
      createClip('run', 0.07, [3, 4, 5, 6, 7, 8]),
      createClip('jump', 0.2, [9]),
      createClip('fall', 0.2, [10]),
    ],
  },
  'platformer/slime': { frameCount: 4, clips: [createClip('walk', 0.13, [0, 1, 2, 3])] },
  'platformer/bee': { frameCount: 2, clips: [createClip('fly', 0.06, [0, 1])] },
  'platformer/bird': { frameCount: 4, clips: [createClip('fly', 0.08, [0, 1, 2, 3])] },
  'platformer/coin': { frameCount: 6, clips: [createClip('spin', 0.09, [0, 0, 0, 1, 2, 3, 4, 5])] },
  'platformer/flag': { frameCount: 4, clips: [createClip('wave', 0.15, [0, 1, 2, 3])] },
  'platformer/checkpoint': {
    frameCount: 2,
    clips: [createClip('off', 1, [0]), createClip('on', 1, [1])],
  },
  'space/ship': { frameCount: 2, clips: [createClip('fly', 0.06, [0, 1])] },
};
