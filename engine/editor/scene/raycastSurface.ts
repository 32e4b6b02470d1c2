import { getDeterminant, invertMatrix } from '../../math/matrix4';
import type { MeshGeometry, PrimitiveName } from '../../math/primitiveGeometry';
import { createPrimitiveGeometry } from '../../math/primitiveGeometry';
import { EMPTY_TILE, getTile } from '../../project/tileChunks';
import type { Ray } from '../geometry/rays';
import { getRayPoint, intersectBounds, intersectGeometry, transformRay } from '../geometry/rays';
import type { SceneEntry } from './SceneIndex';

/** Tests a world-space ray against a model's triangles. Returns null for a miss, and undefined if the model is not loaded. */
export type ModelRaycaster = (elementId: string, ray: Ray) => number | null | undefined;

const PICKING_SEGMENT_COUNT = 12;
const geometriesByPrimitive = new Map<PrimitiveName, MeshGeometry>();

function getPrimitiveGeometry(primitive: PrimitiveName): MeshGeometry {
  const geometry =
    geometriesByPrimitive.get(primitive) ??
    createPrimitiveGeometry(primitive, PICKING_SEGMENT_COUNT);
  geometriesByPrimitive.set(primitive, geometry);
  return geometry;
}

/** Returns the distance at which `ray` meets a sprite's rectangle, a painted tile or a mesh's triangles, or null. */
export function raycastSurface(
  { id, element, worldMatrix, localBounds }: SceneEntry,
  ray: Ray,
  raycastModel?: ModelRaycaster,
): number | null {
  if (getDeterminant(worldMatrix) === 0) return null;
  const localRay = transformRay(invertMatrix(worldMatrix), ray);
  const boxDistance = intersectBounds(localRay, localBounds);
  if (boxDistance === null) return null;
  if (element.kind === 'tilemap') {
    const { chunks, cellSize } = element.props;
    const { x, y } = getRayPoint(localRay, boxDistance);
    const isPainted =
      getTile(chunks, Math.floor(x / cellSize.x), Math.floor(y / cellSize.y)) !== EMPTY_TILE;
    return isPainted || Object.keys(chunks).length === 0 ? boxDistance : null;
  }
  if (element.kind !== 'mesh') return boxDistance;
  if (element.props.source === 'primitive')
    return intersectGeometry(localRay, getPrimitiveGeometry(element.props.primitive));
  const modelDistance = raycastModel?.(id, ray);
  return modelDistance === undefined ? boxDistance : modelDistance;
}
