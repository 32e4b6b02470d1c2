import { normalizeVector, subtractVectors } from '../../editor/geometry/vectors';
import { RADIANS_PER_DEGREE } from '../../math/angles';
import type { Vector3 } from '../../project/primitives';
import { clamp, getDotProduct } from '../../runtime/vectorMath';
import type { Steps } from '../../tasks/steps';
import { mapInSteps } from '../../tasks/steps';
import { getFaceNormal, getVertex } from './faceMesh';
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

function getDirection(start: Vector3, end: Vector3): Vector3 {
  return normalizeVector(subtractVectors(end, start));
}

function* listCornersByVertex(
  { positions, faces }: FaceMesh,
  faceNormals: readonly Vector3[],
): Steps<Corner[][]> {
  const cornersByVertex = new Array<Corner[]>(Math.floor(positions.length / 3));
  yield* mapInSteps(faces, (face, faceIndex) => {
    for (let start = 0; start < face.length; start += 3) {
      const first = getVertex(positions, face[start]);
      const second = getVertex(positions, face[start + 1]);
      const third = getVertex(positions, face[start + 2]);
      const edges = [
        getDirection(first, second),
        getDirection(second, third),
        getDirection(third, first),
      ];
      for (let offset = 0; offset < 3; offset += 1) {
        const cosine = -getDotProduct(edges[offset], edges[(offset + 2) % 3]);
        (cornersByVertex[face[start + offset]] ??= []).push({
          normal: faceNormals[faceIndex],
          angle: Math.acos(clamp(cosine, -1, 1)),
        });
      }
    }
  });
  return cornersByVertex;
}

function blendNormals(faceNormal: Vector3, corners: readonly Corner[]): Vector3 {
  const sum = { x: 0, y: 0, z: 0 };
  for (const { normal, angle } of corners) {
    if (getDotProduct(normal, faceNormal) <= CREASE_COSINE) continue;
    sum.x += normal.x * angle;
    sum.y += normal.y * angle;
    sum.z += normal.z * angle;
  }
  return normalizeVector(sum);
}

/** Adds normals, and splits each vertex at sharp edges. A face without area gets zero normals. */
export function* shadeMesh(mesh: FaceMesh, isSmooth: boolean): Steps<ShadedMesh> {
  const faceNormals = yield* mapInSteps(mesh.faces, (face) => getFaceNormal(mesh.positions, face));
  const cornersByVertex = isSmooth ? yield* listCornersByVertex(mesh, faceNormals) : null;
  const positions: number[] = [];
  const normals: number[] = [];
  const indices: number[] = [];
  const copyIndicesByVertex = new Array<number[]>(Math.floor(mesh.positions.length / 3));
  /** Returns the index of the vertex's copy that has this normal, which it adds if there is none. */
  function getCopyIndex(vertexIndex: number, { x, y, z }: Vector3): number {
    const copyIndices = (copyIndicesByVertex[vertexIndex] ??= []);
    for (const index of copyIndices)
      if (normals[index * 3] === x && normals[index * 3 + 1] === y && normals[index * 3 + 2] === z)
        return index;
    const vertex = getVertex(mesh.positions, vertexIndex);
    const copyIndex = positions.length / 3;
    positions.push(vertex.x, vertex.y, vertex.z);
    normals.push(x, y, z);
    copyIndices.push(copyIndex);
    return copyIndex;
  }
  yield* mapInSteps(mesh.faces, (face, faceIndex) => {
    for (const vertexIndex of face) {
      const normal = cornersByVertex
        ? blendNormals(faceNormals[faceIndex], cornersByVertex[vertexIndex])
        : faceNormals[faceIndex];
      indices.push(getCopyIndex(vertexIndex, normal));
    }
  });
  return { positions, normals, indices };
}
