import type { ElementProps } from '../catalog/elements/elementKinds';

export type PrimitiveName = ElementProps<'mesh'>['primitive'];

/** Counter-clockwise triangles. Texture coordinates have v = 0 at the top of the image. */
export interface MeshGeometry {
  positions: number[];
  normals: number[];
  uvs: number[];
  indices: number[];
}

type Corner = readonly [x: number, y: number, z: number];
/** A point of a surface of revolution, with the normal in the same plane. */
type ProfilePoint = readonly [radius: number, y: number, normalRadial: number, normalY: number];

export const CAPSULE_RADIUS = 0.25;
export const TORUS_TUBE_RADIUS = 0.15;

const FACE_UVS = [0, 1, 1, 1, 1, 0, 0, 0];

/** Each face lists corners of the cube from -1 to 1, counter-clockwise from its bottom left. */
const BOTTOM_FACE: Corner[] = [
  [-1, -1, -1],
  [1, -1, -1],
  [1, -1, 1],
  [-1, -1, 1],
];
const BACK_FACE: Corner[] = [
  [1, -1, -1],
  [-1, -1, -1],
  [-1, 1, -1],
  [1, 1, -1],
];
const BOX_FACES: Corner[][] = [
  [
    [-1, -1, 1],
    [1, -1, 1],
    [1, 1, 1],
    [-1, 1, 1],
  ],
  [
    [1, -1, 1],
    [1, -1, -1],
    [1, 1, -1],
    [1, 1, 1],
  ],
  [
    [-1, -1, -1],
    [-1, -1, 1],
    [-1, 1, 1],
    [-1, 1, -1],
  ],
  [
    [-1, 1, 1],
    [1, 1, 1],
    [1, 1, -1],
    [-1, 1, -1],
  ],
  BACK_FACE,
  BOTTOM_FACE,
];
/** A ramp that rises towards -z. */
const WEDGE_FACES: Corner[][] = [
  [
    [-1, -1, 1],
    [1, -1, 1],
    [1, 1, -1],
    [-1, 1, -1],
  ],
  [
    [1, -1, 1],
    [1, -1, -1],
    [1, 1, -1],
  ],
  [
    [-1, -1, -1],
    [-1, -1, 1],
    [-1, 1, -1],
  ],
  BACK_FACE,
  BOTTOM_FACE,
];
const PLANE_FACE: Corner[] = [
  [-1, 0, 1],
  [1, 0, 1],
  [1, 0, -1],
  [-1, 0, -1],
];

function createPolyhedron(faces: Corner[][]): MeshGeometry {
  const geometry: MeshGeometry = { positions: [], normals: [], uvs: [], indices: [] };
  for (const corners of faces) {
    const firstIndex = geometry.positions.length / 3;
    const [u, v] = [1, 2].map((index) =>
      corners[index].map((value, axis) => value - corners[0][axis]),
    );
    const normal = [
      u[1] * v[2] - u[2] * v[1],
      u[2] * v[0] - u[0] * v[2],
      u[0] * v[1] - u[1] * v[0],
    ];
    corners.forEach((corner, index) => {
      geometry.positions.push(...corner.map((value) => value / 2));
      geometry.normals.push(...normal.map((value) => value / Math.hypot(...normal)));
      geometry.uvs.push(FACE_UVS[index * 2], FACE_UVS[index * 2 + 1]);
      if (index >= 2) geometry.indices.push(firstIndex, firstIndex + index - 1, firstIndex + index);
    });
  }
  return geometry;
}

/** Revolves each profile, listed from the bottom, around the y axis. */
function createRevolution(profiles: ProfilePoint[][], segmentCount: number): MeshGeometry {
  const geometry: MeshGeometry = { positions: [], normals: [], uvs: [], indices: [] };
  for (const profile of profiles) {
    profile.forEach(([radius, y, normalRadial, normalY], row) => {
      for (let column = 0; column <= segmentCount; column += 1) {
        const angle = (2 * Math.PI * column) / segmentCount;
        const [x, z] = [-Math.sin(angle), -Math.cos(angle)];
        const index = geometry.positions.length / 3;
        geometry.positions.push(radius * x, y, radius * z);
        geometry.normals.push(normalRadial * x, normalY, normalRadial * z);
        geometry.uvs.push(column / segmentCount, 1 - row / (profile.length - 1));
        if (row === 0 || column === 0) continue;
        const below = index - segmentCount - 1;
        // A ring of radius 0 is one point, where half of the triangles would have no area.
        if (profile[row - 1][0] > 1e-9) geometry.indices.push(below - 1, below, index);
        if (radius > 1e-9) geometry.indices.push(below - 1, index, index - 1);
      }
    });
  }
  return geometry;
}

/** Angles are in quarter turns from the outward horizontal. */
function createArc(
  centerRadius: number,
  centerY: number,
  radius: number,
  startAngle: number,
  endAngle: number,
  segmentCount: number,
): ProfilePoint[] {
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const angle = ((startAngle + ((endAngle - startAngle) * index) / segmentCount) * Math.PI) / 2;
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    return [centerRadius + radius * cos, centerY + radius * sin, cos, sin];
  });
}

const BOTTOM_CAP: ProfilePoint[] = [
  [0, -0.5, 0, -1],
  [0.5, -0.5, 0, -1],
];
const TOP_CAP: ProfilePoint[] = [
  [0.5, 0.5, 0, 1],
  [0, 0.5, 0, 1],
];
const CYLINDER_SIDE: ProfilePoint[] = [
  [0.5, -0.5, 1, 0],
  [0.5, 0.5, 1, 0],
];
// Several rings keep the shading smooth towards the apex.
const CONE_SIDE = [0, 0.5, 0.75, 0.9, 1].map((height): ProfilePoint => [
  0.5 * (1 - height),
  height - 0.5,
  2 / Math.sqrt(5),
  1 / Math.sqrt(5),
]);

/** `segmentCount`, a multiple of 4, is the number of segments around the y axis. */
export function createPrimitiveGeometry(primitive: PrimitiveName, segmentCount = 24): MeshGeometry {
  switch (primitive) {
    case 'box':
      return createPolyhedron(BOX_FACES);
    case 'wedge':
      return createPolyhedron(WEDGE_FACES);
    case 'plane':
      return createPolyhedron([PLANE_FACE]);
    case 'cylinder':
      return createRevolution([BOTTOM_CAP, CYLINDER_SIDE, TOP_CAP], segmentCount);
    case 'cone':
      return createRevolution([BOTTOM_CAP, CONE_SIDE], segmentCount);
    case 'sphere':
      return createRevolution([createArc(0, 0, 0.5, -1, 1, segmentCount / 2)], segmentCount);
    case 'torus': {
      const tube = createArc(
        0.5 - TORUS_TUBE_RADIUS,
        0,
        TORUS_TUBE_RADIUS,
        -2,
        2,
        segmentCount / 2,
      );
      return createRevolution([tube], segmentCount);
    }
    case 'capsule': {
      const capY = 0.5 - CAPSULE_RADIUS;
      const bottom = createArc(0, -capY, CAPSULE_RADIUS, -1, 0, segmentCount / 4);
      const top = createArc(0, capY, CAPSULE_RADIUS, 0, 1, segmentCount / 4);
      return createRevolution([[...bottom, ...top]], segmentCount);
    }
  }
}
