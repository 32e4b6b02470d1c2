import { RADIANS_PER_DEGREE } from '../../math/angles';
import type { Matrix4 } from '../../math/matrix4';
import {
  getDeterminant,
  invertMatrix,
  transformDirection,
  transformPoint,
} from '../../math/matrix4';
import type { Quaternion } from '../../math/quaternion';
import {
  convertEulerToQuaternion,
  convertQuaternionToEuler,
  multiplyQuaternions,
  rotateVector,
} from '../../math/quaternion';
import type { Vector3 } from '../../project/primitives';
import type { Transform } from '../../project/records/element';
import { roundVector } from '../../project/worldTransform';
import type { Axis } from '../../runtime/vectorMath';
import { AXES, getDotProduct } from '../../runtime/vectorMath';
import {
  addVectors,
  mapAxes,
  normalizeVector,
  scaleVector,
  subtractVectors,
  UNIT_VECTORS,
} from '../geometry/vectors';

/** A change in world space, measured from the start of a drag. */
export type TransformDelta =
  | { type: 'move'; offset: Vector3 }
  | { type: 'rotate'; pivot: Vector3; axis: Axis; degrees: number }
  | { type: 'scale'; pivot: Vector3; axes: Record<Axis, Vector3>; factors: Vector3 };

const ALIGNED_COSINE = 1 - 1e-9;

function createAxisRotation(direction: Vector3, degrees: number): Quaternion {
  const halfAngle = (degrees * RADIANS_PER_DEGREE) / 2;
  return { ...scaleVector(direction, Math.sin(halfAngle)), w: Math.cos(halfAngle) };
}

function rotateEulerAngles(angles: Vector3, direction: Vector3, degrees: number): Vector3 {
  // Where the axis is one of the YXZ angles' own, adding to that angle leaves the others as typed.
  const eulerAxes: Axis[] = ['y'];
  if (angles.y === 0) eulerAxes.push('x');
  if (angles.y === 0 && angles.x === 0) eulerAxes.push('z');
  const axis = eulerAxes.find((eulerAxis) => Math.abs(direction[eulerAxis]) > ALIGNED_COSINE);
  if (axis) return { ...angles, [axis]: angles[axis] + degrees * Math.sign(direction[axis]) };
  return convertQuaternionToEuler(
    multiplyQuaternions(createAxisRotation(direction, degrees), convertEulerToQuaternion(angles)),
  );
}

/** Returns how far `delta` moves the world point `position`. */
export function getWorldOffset(position: Vector3, delta: TransformDelta): Vector3 {
  if (delta.type === 'move') return delta.offset;
  const arm = subtractVectors(position, delta.pivot);
  const movedArm =
    delta.type === 'rotate'
      ? rotateVector(createAxisRotation(UNIT_VECTORS[delta.axis], delta.degrees), arm)
      : AXES.reduce(
          (sum, axis) =>
            addVectors(
              sum,
              delta.axes[axis],
              getDotProduct(arm, delta.axes[axis]) * (delta.factors[axis] - 1),
            ),
          arm,
        );
  return subtractVectors(movedArm, arm);
}

/** Applies `delta` to a transform that is relative to a parent with the world matrix `parentMatrix`. */
export function applyTransformDelta(
  transform: Transform,
  parentMatrix: Matrix4,
  delta: TransformDelta,
): Transform {
  const inverseParentMatrix = invertMatrix(parentMatrix);
  const worldOffset = getWorldOffset(transformPoint(parentMatrix, transform.pos), delta);
  const pos = roundVector(
    addVectors(transform.pos, transformDirection(inverseParentMatrix, worldOffset)),
  );
  switch (delta.type) {
    case 'move':
      return { ...transform, pos };
    case 'scale':
      return {
        ...transform,
        pos,
        scale: roundVector(mapAxes((axis) => transform.scale[axis] * delta.factors[axis])),
      };
    case 'rotate': {
      const direction = normalizeVector(
        transformDirection(inverseParentMatrix, UNIT_VECTORS[delta.axis]),
      );
      // A mirrored parent reverses the sense of rotation.
      const degrees = delta.degrees * Math.sign(getDeterminant(parentMatrix));
      return {
        ...transform,
        pos,
        rot: roundVector(rotateEulerAngles(transform.rot, direction, degrees)),
      };
    }
  }
}
