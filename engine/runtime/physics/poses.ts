import { createQuaternion } from '../../math/quaternion';
import { copyVector, createVector } from '../vectorMath';
import type { SceneNode } from '../world/SceneNode';
import type { Pose } from './physicsBackend';

export function createPose(): Pose {
  return { position: createVector(), rotation: createQuaternion() };
}

export function copyPose(target: Pose, { position, rotation }: Pose): Pose {
  copyVector(target.position, position);
  target.rotation.x = rotation.x;
  target.rotation.y = rotation.y;
  target.rotation.z = rotation.z;
  target.rotation.w = rotation.w;
  return target;
}

export function readWorldPose(node: SceneNode, result: Pose): Pose {
  node.getPosition(result.position);
  node.getWorldQuaternion(result.rotation);
  return result;
}

/** Returns the rotation about z in radians. */
export function getPlanarAngle({ rotation }: Pose): number {
  return 2 * Math.atan2(rotation.z, rotation.w);
}
