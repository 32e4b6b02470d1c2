import type { Sky } from '../shared/skies';
import { DAY_SKY, NIGHT_SKY, SUNSET_SKY } from '../shared/skies';

export type PieceKey = 'slime' | 'woodBeam' | 'iceBeam' | 'crate' | 'stoneBlock' | 'bombCrate';

export interface Piece {
  key: PieceKey;
  x: number;
  /** The height of the centre above the ground. */
  y: number;
  isUpright?: boolean;
}

export const BEAM_SIZE = { x: 2, y: 0.3 };
export const BLOCK_SIZE = 0.9;
const STOREY_HEIGHT = BEAM_SIZE.x + BEAM_SIZE.y;

/** Stacks pieces of `BLOCK_SIZE` on the ground, or on the roof of `storeyCount` storeys. */
function createStack(x: number, storeyCount: number, keys: PieceKey[]): Piece[] {
  return keys.map((key, index) => ({
    key,
    x,
    y: storeyCount * STOREY_HEIGHT + (index + 0.5) * BLOCK_SIZE,
  }));
}

/** Two posts and a roof for each key, from the ground up. */
function createTower(x: number, keys: PieceKey[]): Piece[] {
  const postOffset = (BEAM_SIZE.x - BEAM_SIZE.y) / 2;
  return keys.flatMap((key, storeyIndex) => {
    const floorY = storeyIndex * STOREY_HEIGHT;
    const posts = [-postOffset, postOffset].map((offset) => ({
      key,
      x: x + offset,
      y: floorY + BEAM_SIZE.x / 2,
      isUpright: true,
    }));
    return [...posts, { key, x, y: floorY + STOREY_HEIGHT - BEAM_SIZE.y / 2 }];
  });
}

export const MENU_PIECES = [
  ...createTower(7.4, ['woodBeam']),
  ...createStack(7.4, 0, ['slime']),
  ...createStack(7.4, 1, ['crate', 'slime']),
  ...createStack(5.4, 0, ['bombCrate']),
];

export const PUZZLE_LEVELS: { sky: Sky; pieces: Piece[] }[] = [
  {
    sky: DAY_SKY,
    pieces: [
      ...createTower(4, ['woodBeam']),
      ...createStack(4, 0, ['slime']),
      ...createStack(4, 1, ['slime']),
      ...createStack(6.2, 0, ['crate', 'crate']),
    ],
  },
  {
    sky: SUNSET_SKY,
    pieces: [
      ...createTower(3, ['iceBeam']),
      ...createStack(3, 0, ['slime']),
      ...createStack(3, 1, ['crate']),
      ...createTower(6, ['woodBeam', 'iceBeam']),
      ...createStack(6, 0, ['bombCrate']),
      ...createStack(6, 1, ['slime']),
      ...createStack(6, 2, ['slime']),
    ],
  },
  {
    sky: NIGHT_SKY,
    pieces: [
      ...createStack(0.8, 0, ['stoneBlock', 'stoneBlock', 'stoneBlock']),
      ...createTower(3, ['woodBeam', 'woodBeam']),
      ...createStack(3, 0, ['slime']),
      ...createStack(3, 1, ['slime']),
      ...createStack(3, 2, ['stoneBlock']),
      ...createStack(5, 0, ['crate', 'bombCrate']),
      ...createTower(7, ['iceBeam']),
      ...createStack(7, 0, ['slime']),
      ...createStack(7, 1, ['slime']),
    ],
  },
];
