import type { Sky } from '../shared/skies';
import { DAY_SKY, NIGHT_SKY, SUNSET_SKY } from '../shared/skies';

export type PropKey =
  'hero' | 'coin' | 'slime' | 'pine' | 'tree' | 'rock' | 'flowers' | 'crate' | 'mushroom';

export interface Island {
  size: 'small' | 'medium' | 'large';
  /** The centre of the grass. */
  center: [x: number, y: number, z: number];
  /** Where each kind of prop stands, as x and z from the centre. */
  props: Partial<Record<PropKey, [x: number, z: number][]>>;
}

export interface IslandLevel {
  sky: Sky;
  islands: Island[];
}

const HOME_ISLAND: Island = {
  size: 'large',
  center: [0, 0, 0],
  props: {
    hero: [[0, 1.5]],
    coin: [
      [0, -0.8],
      [0, -2.4],
    ],
    pine: [
      [-3, -3],
      [-2, -3.2],
    ],
    tree: [[3, -2.8]],
    crate: [[-2.7, 0.4]],
    rock: [[2.8, 2.6]],
    flowers: [
      [-1.5, 2.6],
      [1.8, 0.2],
      [-1.6, -1.4],
    ],
  },
};

export const MENU_ISLANDS: Island[] = [
  {
    size: 'medium',
    center: [-6.2, 0, 0],
    props: { hero: [[0.5, 1]], pine: [[-1.5, -1.5]], crate: [[-1.3, 0.8]], flowers: [[1.6, -0.4]] },
  },
  {
    size: 'medium',
    center: [7.5, 0, -2],
    props: {
      coin: [
        [-1.2, 1],
        [0.2, 1.4],
      ],
      tree: [[1.2, -1.2]],
      mushroom: [[-1, -1]],
    },
  },
  { size: 'small', center: [-11, 1, -9], props: { coin: [[0.5, 0.5]], pine: [[-0.6, -0.6]] } },
];

export const ISLAND_LEVELS: IslandLevel[] = [
  {
    sky: DAY_SKY,
    islands: [
      HOME_ISLAND,
      {
        size: 'medium',
        center: [0, 0.5, -8],
        props: { coin: [[0, 0]], pine: [[-1.7, -1.7]], flowers: [[1.5, 1.3]] },
      },
      {
        size: 'medium',
        center: [6.6, 1, -9],
        props: { coin: [[0, 0]], tree: [[1.7, 1.5]], rock: [[-1.6, -1.7]] },
      },
      {
        size: 'large',
        center: [6.6, 1, -17],
        props: {
          coin: [
            [0, 2],
            [0, -2],
          ],
          slime: [[-2, 0]],
          pine: [
            [3, -3],
            [-3, -3],
          ],
          mushroom: [[2.6, 1]],
          flowers: [[1.5, -1.5]],
        },
      },
      { size: 'small', center: [-9, -1, -7], props: { tree: [[0, 0]] } },
    ],
  },
  {
    sky: SUNSET_SKY,
    islands: [
      HOME_ISLAND,
      { size: 'small', center: [0, 0.5, -7.2], props: { coin: [[0, 0]], flowers: [[0.9, 0.8]] } },
      {
        size: 'medium',
        center: [-5.8, 1, -8],
        props: { coin: [[0, 0]], slime: [[-1.5, 0]], flowers: [[1.4, 1.4]] },
      },
      { size: 'small', center: [-5.8, 1.8, -13.8], props: { coin: [[0, 0]] } },
      {
        size: 'large',
        center: [1.5, 2.2, -16],
        props: {
          coin: [
            [-2.2, 1.8],
            [0, -1],
            [2.4, -2],
          ],
          slime: [[1.4, 1]],
          tree: [[-2.8, -3]],
          pine: [[3.1, -3.2]],
          mushroom: [[3, 2.6]],
          flowers: [[-1, 2.8]],
        },
      },
      {
        size: 'medium',
        center: [10, -1, -8],
        props: {
          pine: [
            [0, 0],
            [1.4, -1],
          ],
          rock: [[-1, 1]],
        },
      },
    ],
  },
  {
    sky: NIGHT_SKY,
    islands: [
      HOME_ISLAND,
      { size: 'small', center: [0.5, 0.8, -7.4], props: { coin: [[0, 0]] } },
      { size: 'small', center: [5.4, 1.4, -8.4], props: { coin: [[0, 0]], flowers: [[0.8, 0.9]] } },
      {
        size: 'medium',
        center: [5.4, 2, -14.4],
        props: { coin: [[0, 0]], slime: [[1.4, 0]], pine: [[-1.8, -1.9]] },
      },
      { size: 'small', center: [-0.6, 2.6, -14.4], props: { coin: [[0, 0]] } },
      {
        size: 'small',
        center: [-5.4, 3.2, -16],
        props: { coin: [[0, 0]], flowers: [[-0.8, 0.8]] },
      },
      {
        size: 'large',
        center: [-5.4, 3.6, -23.4],
        props: {
          coin: [
            [0, 2.4],
            [0, 0],
            [0, -2.4],
          ],
          slime: [
            [-1.5, 0],
            [1.5, -1],
          ],
          tree: [
            [-3, -3],
            [3, -3],
          ],
          mushroom: [[3, 2.6]],
        },
      },
      { size: 'medium', center: [-10, -1, -7], props: { pine: [[0, 0]], crate: [[1.4, 1]] } },
    ],
  },
];
