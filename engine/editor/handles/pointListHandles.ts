import type { Matrix4 } from '../../math/matrix4';
import { invertMatrix, transformPoint } from '../../math/matrix4';
import type { Vector3 } from '../../project/primitives';
import type { Transaction } from '../../project/ProjectReader';
import { roundVector } from '../../project/worldTransform';
import { addVectors, interpolateVectors, UNIT_VECTORS, ZERO_VECTOR } from '../geometry/vectors';
import type { HandleSet, PointHandle } from './handleSet';

export interface PointList {
  points: readonly Vector3[];
  /** From the space of `points` to the world. */
  matrix: Matrix4;
  /** A closed list is a polygon of at least three points. An open one is a path of at least one, which starts at the origin. */
  isClosed: boolean;
  constraint?: PointHandle['constraint'];
  writePoints(transaction: Transaction, points: Vector3[]): void;
}

/** A path's last insertion handle continues it by this many metres. */
const PATH_EXTENSION = 1.5;

export function createPointListHandles({
  points,
  matrix,
  isClosed,
  constraint,
  writePoints,
}: PointList): Omit<HandleSet, 'subject'> {
  const inverseMatrix = invertMatrix(matrix);
  function createHandle(
    role: 'vertex' | 'insertion',
    pointIndex: number,
    point: Vector3,
  ): PointHandle {
    const followingPoints = points.slice(role === 'vertex' ? pointIndex + 1 : pointIndex);
    return {
      role,
      pointIndex,
      constraint,
      position: transformPoint(matrix, point),
      moveTo: (transaction, position) =>
        writePoints(transaction, [
          ...points.slice(0, pointIndex),
          roundVector(transformPoint(inverseMatrix, position)),
          ...followingPoints,
        ]),
    };
  }
  const outline = isClosed ? [...points, ...points.slice(0, 1)] : points;
  const handles = [
    ...points.map((point, index) => createHandle('vertex', index, point)),
    ...outline
      .slice(1)
      .map((point, index) =>
        createHandle('insertion', index + 1, interpolateVectors(outline[index], point, 0.5)),
      ),
  ];
  if (!isClosed || points.length < 2) {
    handles.push(
      createHandle(
        'insertion',
        points.length,
        addVectors(points.at(-1) ?? ZERO_VECTOR, UNIT_VECTORS.x, PATH_EXTENSION),
      ),
    );
  }
  const canRemove = points.length > (isClosed ? 3 : 1);
  const drawnPoints = isClosed ? outline : [ZERO_VECTOR, ...points];
  return {
    handles,
    outlines: [drawnPoints.map((point) => transformPoint(matrix, point))],
    removeVertex: canRemove
      ? (transaction, pointIndex) =>
          writePoints(
            transaction,
            points.filter((_, index) => index !== pointIndex),
          )
      : undefined,
  };
}
