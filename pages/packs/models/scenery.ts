import type { ColliderShape } from '@glowsmith/engine/project/records/asset';

import type { Model, Shape } from './modelParts';
import { createBoulder, createBox, createEllipsoid, createFrustum } from './modelParts';

const BARK = '#7A4B2E';
const STONE = '#AEB7CF';

/** The grass is level with the origin. */
function createIsland(name: string, width: number): Model {
  const soilWidth = width - 0.35;
  const soilRadius = (soilWidth - 0.3) * Math.SQRT1_2;
  return {
    name,
    shapes: [
      createBox('#72D162', [width, 0.45, width], [0, -0.225, 0], 0.18),
      createBox('#B0744C', [soilWidth, 1.1, soilWidth], [0, -0.8, 0], 0.2),
      createFrustum(
        '#94603F',
        [soilRadius, soilRadius * 0.45, width * 0.25],
        [0, -1.3 - width * 0.125, 0],
        4,
      ),
    ],
  };
}

function standUpright(shape: Shape): Shape {
  return { ...shape, geometry: shape.geometry.rotateX(Math.PI / 2) };
}

function createFlower(color: string, x: number, z: number, height: number): Shape[] {
  return [
    createFrustum('#3FA35A', [0.02, 0.02, height], [x, height / 2, z], 4),
    createFrustum(color, [0.14, 0.07, 0.06], [x, height, z], 6),
    createBoulder('#FFC933', [0.06, 0.05, 0.06], [x, height + 0.04, z]),
  ];
}

const CRATE_CORNERS = [-0.43, 0.43].flatMap((first) =>
  [-0.43, 0.43].map((second) => [first, second]),
);

/** Everything but the islands, the coin and the cloud stands on its origin. */
export const SCENERY: (Model & { colliderShape?: ColliderShape })[] = [
  { ...createIsland('island-large', 8), colliderShape: 'box' },
  { ...createIsland('island-medium', 5), colliderShape: 'box' },
  { ...createIsland('island-small', 3), colliderShape: 'box' },
  {
    name: 'pine',
    colliderShape: 'capsule',
    shapes: [
      createFrustum(BARK, [0.15, 0.2, 0.7], [0, 0.35, 0]),
      createFrustum('#2F9463', [0.35, 0.95, 0.9], [0, 1, 0]),
      createFrustum('#3BA86E', [0.22, 0.72, 0.8], [0, 1.7, 0]),
      createFrustum('#4DBB78', [0, 0.5, 0.9], [0, 2.4, 0]),
    ],
  },
  {
    name: 'tree',
    colliderShape: 'capsule',
    shapes: [
      createFrustum(BARK, [0.13, 0.22, 1.3], [0, 0.65, 0]),
      createBoulder('#FF9EBB', [1, 0.9, 1], [0, 1.85, 0]),
      createBoulder('#FFBCD0', [0.6, 0.55, 0.6], [0.6, 1.5, 0.35]),
      createBoulder('#FFBCD0', [0.5, 0.5, 0.5], [-0.6, 1.6, 0.2]),
    ],
  },
  {
    name: 'rock',
    colliderShape: 'mesh',
    shapes: [
      createBoulder(STONE, [0.5, 0.42, 0.45], [0, 0.22, 0]),
      createBoulder(STONE, [0.26, 0.22, 0.26], [0.5, 0.1, 0.2]),
    ],
  },
  {
    name: 'flowers',
    shapes: [
      ...createFlower('#FFFFFF', 0, 0, 0.3),
      ...createFlower('#FF8FA8', 0.32, 0.14, 0.22),
      ...createFlower('#C3A2FF', -0.16, 0.3, 0.18),
    ],
  },
  {
    name: 'mushroom',
    colliderShape: 'box',
    shapes: [
      createFrustum('#FFF1D6', [0.22, 0.3, 0.35], [0, 0.175, 0]),
      createEllipsoid('#FF5A5F', [0.65, 0.22, 0.65], [0, 0.38, 0]),
      ...[0, 1, 2, 3, 4].map((index) =>
        createEllipsoid(
          '#FFFFFF',
          [0.12, 0.05, 0.12],
          [0.36 * Math.sin(index * 1.26), 0.54, 0.36 * Math.cos(index * 1.26)],
        ),
      ),
    ],
  },
  {
    name: 'crate',
    colliderShape: 'box',
    shapes: [
      createBox('#D98F41', [0.9, 0.9, 0.9], [0, 0.5, 0], 0.02),
      ...CRATE_CORNERS.flatMap(([first, second]) => [
        createBox('#F0AC5C', [0.15, 1, 0.15], [first, 0.5, second], 0.03),
        createBox('#F0AC5C', [1, 0.15, 0.15], [0, 0.5 + first, second], 0.03),
        createBox('#F0AC5C', [0.15, 0.15, 1], [first, 0.5 + second, 0], 0.03),
      ]),
    ],
  },
  {
    name: 'coin',
    shapes: [
      standUpright(createFrustum('#FFB81F', [0.38, 0.38, 0.1], [0, 0, 0], 16)),
      standUpright(createFrustum('#FFDB58', [0.28, 0.28, 0.13], [0, 0, 0], 16)),
      createBox('#FFB81F', [0.09, 0.3, 0.17], [0, 0, 0], 0.04),
    ].map((shape) => ({ ...shape, emission: 0.4 })),
  },
  {
    name: 'cloud',
    shapes: [
      createEllipsoid('#FFFFFF', [1.4, 1.1, 1.2], [0, 0.2, 0]),
      createEllipsoid('#FFFFFF', [1.2, 0.75, 1], [1.4, -0.1, 0]),
      createEllipsoid('#FFFFFF', [1.1, 0.65, 0.9], [-1.4, -0.2, 0.1]),
    ].map((shape) => ({ ...shape, emission: 0.45 })),
  },
];
