import earcut from 'earcut';

import type { Bounds } from '../../math/elementBounds';
import { createPrimitiveGeometry } from '../../math/primitiveGeometry';
import { createSpriteOutline } from '../../math/shapeOutlines';
import type { Vector2, Vector3 } from '../../project/primitives';
import type { PhysicsBody } from '../../project/records/element';
import type { TriangleMesh } from '../GameHost';
import {
  addVector,
  copyVector,
  AXES,
  createVector,
  interpolateVectors,
  multiplyComponents,
  setVector,
} from '../vectorMath';
import type { Entity, EntityOfKind } from '../world/Entity';
import type { ColliderShape } from './physicsBackend';
import { mergeSolidTiles } from './tileRectangles';

const MIN_HALF_SIZE = 0.005;
/** The thickness in 3D of a plane, a sprite or a tile map, in metres. */
const FLAT_THICKNESS = 0.1;
const MAX_HULL_POINT_COUNT = 8;
const CURVE_SEGMENT_COUNT = 16;

export interface Box {
  center: Vector3;
  halfSize: Vector3;
}

const worldScale = createVector();
const explicitBounds: Bounds = { min: createVector(), max: createVector() };

export function createBox(): Box {
  return { center: createVector(), halfSize: createVector() };
}

function getHalfSize(min: number, max: number, scale: number): number {
  return max === min
    ? FLAT_THICKNESS / 2
    : Math.max(MIN_HALF_SIZE, Math.abs((max - min) * scale) / 2);
}

function scaleBounds({ min, max }: Bounds, scale: Vector3, result: Box): Box {
  const { center, halfSize } = result;
  multiplyComponents(interpolateVectors(center, min, max, 0.5), scale);
  setVector(
    halfSize,
    getHalfSize(min.x, max.x, scale.x),
    getHalfSize(min.y, max.y, scale.y),
    getHalfSize(min.z, max.z, scale.z),
  );
  // A plane's collider lies below it, so that bodies rest on the drawn surface.
  if (max.y === min.y) center.y -= halfSize.y;
  return result;
}

/** Writes the box, in the body's space, that a box, circle or capsule collider fills. */
export function getColliderBox(
  entity: Entity,
  { fitsElement, size, offset }: PhysicsBody,
  result: Box,
): Box {
  entity.getWorldScale(worldScale);
  if (fitsElement) return scaleBounds(entity.getBounds(), worldScale, result);
  addVector(copyVector(explicitBounds.min, offset), size, -0.5);
  addVector(copyVector(explicitBounds.max, offset), size, 0.5);
  return scaleBounds(explicitBounds, worldScale, result);
}

/** Whether the entity's colliders depend on nothing but `settings` and the collider box. */
export function hasBoxDerivedColliders({ kind }: Entity, { shape }: PhysicsBody): boolean {
  return kind !== 'tilemap' && shape !== 'polygon' && shape !== 'mesh';
}

function createCapsule({ center, halfSize: { x, y, z } }: Box, is2d: boolean): ColliderShape {
  const axis = is2d && x > y ? 'x' : 'y';
  // An upright 3D capsule keeps its height, so that a character's feet stay on the ground.
  const radius = Math.min(is2d ? x : Math.max(x, z), y);
  const halfLength = (axis === 'x' ? x : y) - radius;
  return halfLength < MIN_HALF_SIZE
    ? { type: 'sphere', center, radius }
    : { type: 'capsule', center, radius, halfLength, axis };
}

function isConvex(outline: readonly Vector2[]): boolean {
  const turns = outline.map((point, index) => {
    const next = outline[(index + 1) % outline.length];
    const afterNext = outline[(index + 2) % outline.length];
    return (
      (next.x - point.x) * (afterNext.y - next.y) - (next.y - point.y) * (afterNext.x - next.x)
    );
  });
  return turns.every((turn) => turn >= 0) || turns.every((turn) => turn <= 0);
}

/** Splits an outline into convex pieces. In 3D each is extruded through the depth of `box`. */
function createOutlineHulls(
  outline: readonly Vector2[],
  scale: Vector3,
  box: Box,
  is2d: boolean,
): ColliderShape[] {
  const indices = earcut(outline.flatMap(({ x, y }) => [x, y]));
  const isOnePiece =
    indices.length > 0 && outline.length <= MAX_HULL_POINT_COUNT && isConvex(outline);
  const pieces = isOnePiece
    ? [outline]
    : Array.from({ length: indices.length / 3 }, (_, triangle) =>
        indices.slice(triangle * 3, triangle * 3 + 3).map((index) => outline[index]),
      );
  const depths = is2d ? [0] : [box.center.z - box.halfSize.z, box.center.z + box.halfSize.z];
  return pieces.map((piece) => ({
    type: 'hull',
    points: depths.flatMap((z) =>
      piece.map(({ x, y }) => createVector(x * scale.x, y * scale.y, z)),
    ),
  }));
}

function createTileBoxes({ props }: EntityOfKind<'tilemap'>, scale: Vector3): ColliderShape[] {
  const { x: width, y: height } = props.cellSize;
  return mergeSolidTiles(props).map(({ startColumn, endColumn, startRow, endRow }) => ({
    type: 'box',
    ...scaleBounds(
      {
        min: createVector(startColumn * width, startRow * height),
        max: createVector(endColumn * width, endRow * height),
      },
      scale,
      createBox(),
    ),
  }));
}

function findTriangles({ props, world }: EntityOfKind<'mesh'>): TriangleMesh | null {
  if (props.source === 'model')
    return props.model === null ? null : world.game.host.getModelTriangles(props.model);
  if (props.primitive === 'box' || props.primitive === 'plane') return null;
  const { positions, indices } = createPrimitiveGeometry(props.primitive, CURVE_SEGMENT_COUNT);
  return { positions: Float32Array.from(positions), indices: Uint32Array.from(indices) };
}

/** A hollow surface has no mass and detects nothing inside it, so a dynamic body or a sensor gets the convex hull. */
function createMeshShape(
  mesh: TriangleMesh,
  scale: Vector3,
  { type, sensor }: PhysicsBody,
): ColliderShape {
  const positions = mesh.positions.map((value, index) => value * scale[AXES[index % 3]]);
  if (type !== 'dynamic' && !sensor) return { type: 'triangles', positions, indices: mesh.indices };
  const points = Array.from({ length: positions.length / 3 }, (_, index) =>
    createVector(positions[index * 3], positions[index * 3 + 1], positions[index * 3 + 2]),
  );
  return { type: 'hull', points };
}

/**
 * Returns an entity's colliders with its world scale applied. A tile map's always follow its tiles.
 * `colliderBox` is from `getColliderBox`, and the result may share its vectors.
 */
export function createColliderShapes(
  entity: Entity,
  settings: PhysicsBody,
  colliderBox: Box,
): ColliderShape[] {
  const is2d = entity.world.dimension === '2d';
  const scale = entity.getWorldScale(worldScale);
  if (entity.is('tilemap')) return createTileBoxes(entity, scale);
  const box = hasBoxDerivedColliders(entity, settings)
    ? colliderBox
    : scaleBounds(entity.getBounds(), scale, createBox());
  const { x, y, z } = box.halfSize;
  if (settings.shape === 'circle')
    return [{ type: 'sphere', center: box.center, radius: Math.max(x, y, is2d ? 0 : z) }];
  if (settings.shape === 'capsule') return [createCapsule(box, is2d)];
  if (settings.shape === 'polygon') return createOutlineHulls(settings.points, scale, box, is2d);
  if (settings.shape === 'mesh' && entity.is('sprite') && entity.props.appearance === 'shape') {
    return createOutlineHulls(
      createSpriteOutline(entity.props, CURVE_SEGMENT_COUNT),
      scale,
      box,
      is2d,
    );
  }
  const mesh =
    settings.shape === 'mesh' && !is2d && entity.is('mesh') ? findTriangles(entity) : null;
  return [
    mesh?.indices.length
      ? createMeshShape(mesh, scale, settings)
      : { type: 'box', center: box.center, halfSize: box.halfSize },
  ];
}
