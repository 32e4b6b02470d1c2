import {
  addVectors,
  normalizeVector,
  subtractVectors,
  ZERO_VECTOR,
} from '../../editor/geometry/vectors';
import { RADIANS_PER_DEGREE } from '../../math/angles';
import type { Vector3 } from '../../project/primitives';
import { clamp, getDotProduct } from '../../runtime/vectorMath';
import type { Steps } from '../../tasks/steps';
import { mapInSteps } from '../../tasks/steps';
import { getFaceNormal, getVertex, splitTriples } from './faceMesh';
import type { FaceMesh } from './modelDocument';

export interface ShadedMesh {
  positions: number[];
  normals: number[];
  indices: number[];
}

/** Faces that meet at more than 55 degrees keep a sharp edge. */
const CREASE_COSINE = Math.cos(55 * RADIANS_PER_DEGREE);

/** A face's normal at one vertex, weighted by the angle that a triangle has there. */
interface Corner {
  normal: Vector3;
  angle: number;
}

function* listCornersByVertex(
  { positions, faces }: FaceMesh,
  faceNormals: readonly Vector3[],
): Steps<Corner[][]> {
  const cornersByVertex = Array.from({ length: positions.length / 3 }, (): Corner[] => []);
  yield* mapInSteps(faces, (face, faceIndex) => {
    for (const triangle of splitTriples(face)) {
      const vertices = triangle.map((index) => getVertex(positions, index));
      vertices.forEach((vertex, cornerIndex) => {
        const [first, second] = [1, 2].map((offset) =>
          normalizeVector(subtractVectors(vertices[(cornerIndex + offset) % 3], vertex)),
        );
        cornersByVertex[triangle[cornerIndex]].push({
          normal: faceNormals[faceIndex],
          angle: Math.acos(clamp(getDotProduct(first, second), -1, 1)),
        });
      });
    }
  });
  return cornersByVertex;
}

function blendNormals(faceNormal: Vector3, corners: readonly Corner[]): Vector3 {
  return normalizeVector(
    corners
      .filter(({ normal }) => getDotProduct(normal, faceNormal) > CREASE_COSINE)
      .reduce((sum, { normal, angle }) => addVectors(sum, normal, angle), ZERO_VECTOR),
  );
}

/** Adds normals, and splits each vertex at sharp edges. A face without area gets zero normals. */
export function* shadeMesh(mesh: FaceMesh, isSmooth: boolean): Steps<ShadedMesh> {
  const faceNormals = yield* mapInSteps(mesh.faces, (face) => getFaceNormal(mesh.positions, face));
  const cornersByVertex = isSmooth ? yield* listCornersByVertex(mesh, faceNormals) : null;
  const positions: number[] = [];
  const normals: number[] = [];
  const indicesByKey = new Map<string, number>();
  const indices: number[] = [];
  for (const [faceIndex, face] of mesh.faces.entries()) {
    for (const vertexIndex of face) {
      const { x, y, z } = cornersByVertex
        ? blendNormals(faceNormals[faceIndex], cornersByVertex[vertexIndex])
        : faceNormals[faceIndex];
      const key = `${vertexIndex} ${x} ${y} ${z}`;
      if (!indicesByKey.has(key)) {
        positions.push(...mesh.positions.slice(vertexIndex * 3, vertexIndex * 3 + 3));
        normals.push(x, y, z);
        indicesByKey.set(key, indicesByKey.size);
      }
      indices.push(indicesByKey.get(key) as number);
    }
    yield;
  }
  return { positions, normals, indices };
}
