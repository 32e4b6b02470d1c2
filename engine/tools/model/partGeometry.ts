import { mergeBounds } from '../../editor/geometry/boxes';
import type { Ray } from '../../editor/geometry/rays';
import { intersectBounds, intersectGeometry, transformRay } from '../../editor/geometry/rays';
import type { Bounds } from '../../math/elementBounds';
import { transformBounds } from '../../math/elementBounds';
import { composeTransform, invertMatrix } from '../../math/matrix4';
import { createPrimitiveGeometry } from '../../math/primitiveGeometry';
import type { Transform } from '../../project/records/element';
import { AXES } from '../../runtime/vectorMath';
import { createFaceMesh, getVertex, orientTriangles, transformPositions } from './faceMesh';
import type { FaceMesh, Part, PartShape } from './modelDocument';

const primitiveMeshes = new Map<string, FaceMesh>();
const boundsByMesh = new WeakMap<FaceMesh, Bounds>();

/** Equal primitives share one mesh. */
export function getShapeMesh(shape: PartShape): FaceMesh {
  if (shape.type === 'mesh') return shape.mesh;
  const key = `${shape.type} ${shape.segmentCount}`;
  let mesh = primitiveMeshes.get(key);
  if (!mesh) {
    const { positions, indices } = createPrimitiveGeometry(shape.type, shape.segmentCount);
    mesh = createFaceMesh(indices.map((index) => getVertex(positions, index)));
    primitiveMeshes.set(key, mesh);
  }
  return mesh;
}

/** Returns counter-clockwise triangles in world space. */
export function getWorldTriangles(
  shape: PartShape,
  transform: Transform,
): { positions: number[]; indices: number[] } {
  const { positions, faces } = getShapeMesh(shape);
  const matrix = composeTransform(transform);
  return {
    positions: transformPositions(positions, matrix),
    indices: orientTriangles(faces.flat(), matrix),
  };
}

/** `positions` has three coordinates for each vertex, and must not be empty. */
export function getPositionBounds(positions: readonly number[]): Bounds {
  const [min, max] = [getVertex(positions, 0), getVertex(positions, 0)];
  AXES.forEach((axis, offset) => {
    let [low, high] = [min[axis], max[axis]];
    for (let index = offset; index < positions.length; index += 3) {
      if (positions[index] < low) low = positions[index];
      if (positions[index] > high) high = positions[index];
    }
    [min[axis], max[axis]] = [low, high];
  });
  return { min, max };
}

/** Returns the box of a part before its transform. */
export function getShapeBounds(shape: PartShape): Bounds {
  const mesh = getShapeMesh(shape);
  const bounds = boundsByMesh.get(mesh) ?? getPositionBounds(mesh.positions);
  boundsByMesh.set(mesh, bounds);
  return bounds;
}

/** Returns a box in world space around `parts`, which must not be empty. */
export function getPartsBounds(parts: readonly Part[]): Bounds {
  return parts
    .map(({ transform, shape }) =>
      transformBounds(composeTransform(transform), getShapeBounds(shape)),
    )
    .reduce(mergeBounds);
}

export interface PartHit {
  part: Part;
  faceIndex: number;
  distance: number;
}

function findPartHit(part: Part, ray: Ray): PartHit | null {
  const localRay = transformRay(invertMatrix(composeTransform(part.transform)), ray);
  if (intersectBounds(localRay, getShapeBounds(part.shape)) === null) return null;
  const { positions, faces } = getShapeMesh(part.shape);
  return faces.reduce<PartHit | null>((nearestHit, indices, faceIndex) => {
    const distance = intersectGeometry(localRay, { positions, indices, normals: [], uvs: [] });
    return distance !== null && distance < (nearestHit?.distance ?? Infinity)
      ? { part, faceIndex, distance }
      : nearestHit;
  }, null);
}

/** Lists the parts that `ray` meets, from the front to the back. */
export function listPartHits(parts: readonly Part[], ray: Ray): PartHit[] {
  return parts
    .flatMap((part) => findPartHit(part, ray) ?? [])
    .sort((first, second) => first.distance - second.distance);
}
