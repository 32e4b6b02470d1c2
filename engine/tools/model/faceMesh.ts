import {
  getCrossProduct,
  normalizeVector,
  subtractVectors,
  addVectors,
  ZERO_VECTOR,
} from '../../editor/geometry/vectors';
import type { Matrix4 } from '../../math/matrix4';
import { getDeterminant, transformPoint } from '../../math/matrix4';
import type { Vector3 } from '../../project/primitives';
import { roundVector } from '../../project/worldTransform';
import { getDotProduct } from '../../runtime/vectorMath';
import type { FaceMesh } from './modelDocument';

const COPLANAR_COSINE = 0.9999;

export type Edge = [start: number, end: number];

export function getVertex(positions: ArrayLike<number>, index: number): Vector3 {
  return { x: positions[index * 3], y: positions[index * 3 + 1], z: positions[index * 3 + 2] };
}

export function splitTriples(values: readonly number[]): number[][] {
  return Array.from({ length: values.length / 3 }, (_, index) =>
    values.slice(index * 3, index * 3 + 3),
  );
}

export function listVertices(positions: readonly number[]): Vector3[] {
  return splitTriples(positions).map(([x, y, z]) => ({ x, y, z }));
}

export function flattenVectors(vectors: readonly Vector3[]): number[] {
  return vectors.flatMap(({ x, y, z }) => [x, y, z]);
}

export function countTriangles({ faces }: FaceMesh): number {
  return faces.reduce((count, face) => count + face.length / 3, 0);
}

/** Returns the area-weighted unit normal of the triangles in `face`. */
export function getFaceNormal(positions: readonly number[], face: readonly number[]): Vector3 {
  let sum = ZERO_VECTOR;
  for (let start = 0; start < face.length; start += 3) {
    const first = getVertex(positions, face[start]);
    const firstEdge = subtractVectors(getVertex(positions, face[start + 1]), first);
    const secondEdge = subtractVectors(getVertex(positions, face[start + 2]), first);
    sum = addVectors(sum, getCrossProduct(firstEdge, secondEdge));
  }
  return normalizeVector(sum);
}

function listEdges(face: readonly number[]): Edge[] {
  return face.map((start, index) => [start, face[index % 3 === 2 ? index - 2 : index + 1]]);
}

/** Lists the edges that only one triangle of `face` has, in counter-clockwise direction. */
export function listBoundaryEdges(face: readonly number[]): Edge[] {
  const edges = listEdges(face);
  const edgeKeys = new Set(edges.map(String));
  return edges.filter(([start, end]) => !edgeKeys.has(String([end, start])));
}

function groupCoplanarTriangles(
  positions: readonly number[],
  triangles: readonly number[][],
): number[][] {
  const getEdgeKey = (start: number, end: number): number => start * positions.length + end;
  const trianglesByEdge = new Map<number, number[]>();
  for (const triangle of triangles)
    for (const edge of listEdges(triangle)) trianglesByEdge.set(getEdgeKey(...edge), triangle);
  const remainingTriangles = new Set(triangles);
  const faces: number[][] = [];
  for (const seed of remainingTriangles) {
    const normal = getFaceNormal(positions, seed);
    const members = [seed];
    remainingTriangles.delete(seed);
    for (const member of members) {
      for (const [start, end] of listEdges(member)) {
        const neighbor = trianglesByEdge.get(getEdgeKey(end, start));
        if (!neighbor || !remainingTriangles.has(neighbor)) continue;
        if (getDotProduct(normal, getFaceNormal(positions, neighbor)) < COPLANAR_COSINE) continue;
        remainingTriangles.delete(neighbor);
        members.push(neighbor);
      }
    }
    faces.push(members.flat());
  }
  return faces;
}

/** Welds equal corners, three for each triangle, and makes one face of each connected plane. */
export function createFaceMesh(corners: readonly Vector3[]): FaceMesh {
  const positions: number[] = [];
  const indicesByKey = new Map<string, number>();
  const indices = corners.map(roundVector).map(({ x, y, z }) => {
    const key = `${x} ${y} ${z}`;
    const index = indicesByKey.get(key) ?? positions.push(x, y, z) / 3 - 1;
    indicesByKey.set(key, index);
    return index;
  });
  const triangles = splitTriples(indices).filter((triangle) => new Set(triangle).size === 3);
  return { positions, faces: groupCoplanarTriangles(positions, triangles) };
}

/** Reverses the triangles if `matrix` mirrors, so that they still face outwards. */
export function orientTriangles(indices: readonly number[], matrix: Matrix4): number[] {
  return getDeterminant(matrix) < 0 ? [...indices].reverse() : [...indices];
}

export function transformPositions(positions: readonly number[], matrix: Matrix4): number[] {
  return flattenVectors(listVertices(positions).map((vertex) => transformPoint(matrix, vertex)));
}
