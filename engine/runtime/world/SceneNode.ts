import { DEGREES_PER_RADIAN } from '../../math/angles';
import type { Matrix4 } from '../../math/matrix4';
import { composeMatrix, createIdentityMatrix, multiplyMatrices } from '../../math/matrix4';
import type { Quaternion } from '../../math/quaternion';
import {
  convertEulerToQuaternion,
  convertQuaternionToEuler,
  createQuaternion,
  invertQuaternion,
  multiplyQuaternions,
  rotateVector,
} from '../../math/quaternion';
import { setToAngle } from '../../math/unitCircle';
import type { Vector3 } from '../../project/primitives';
import {
  addVector,
  copyVector,
  createVector,
  multiplyComponents,
  setVector,
  subtractVector,
  wrapDegrees,
} from '../vectorMath';
import type { TransformStore } from './TransformStore';

// No method holds one of these across a call that uses the same one.
const localVector = createVector();
const localScale = createVector();
const worldVector = createVector();
const parentScale = createVector();
const eulerAngles = createVector();
const localRotation = createQuaternion();
const worldRotation = createQuaternion();
const localMatrix = createIdentityMatrix();

function readVector(values: Float64Array, index: number, result: Vector3): Vector3 {
  result.x = values[index * 3];
  result.y = values[index * 3 + 1];
  result.z = values[index * 3 + 2];
  return result;
}

function writeVector(values: Float64Array, index: number, { x, y, z }: Vector3): void {
  values[index * 3] = x;
  values[index * 3 + 1] = y;
  values[index * 3 + 2] = z;
}

/** Turns `rotation` into the one that it appears as below a parent with a negative `scale`. */
function mirrorRotation(rotation: Quaternion, { x, y, z }: Vector3): void {
  if (y * z < 0) rotation.x = -rotation.x;
  if (x * z < 0) rotation.y = -rotation.y;
  if (x * y < 0) rotation.z = -rotation.z;
}

/** The transform of an entity. A getter writes and returns `result`; nothing allocates. */
export abstract class SceneNode {
  abstract parent: SceneNode | null;
  /** Whether this node or a descendant has a physics body, which must follow the node. */
  carriesBody = false;

  constructor(
    protected readonly transforms: TransformStore,
    public index: number,
  ) {}

  protected abstract notifyBodies(change: 'move' | 'teleport' | 'scale'): void;

  getLocalPosition(result: Vector3): Vector3 {
    return readVector(this.transforms.positions, this.index, result);
  }

  setLocalPosition(position: Vector3): void {
    writeVector(this.transforms.positions, this.index, position);
    if (this.carriesBody) this.notifyBodies('move');
  }

  getPosition(result: Vector3): Vector3 {
    this.getLocalPosition(result);
    return this.parent ? this.parent.convertPointToWorld(result) : result;
  }

  setPosition(position: Vector3): void {
    this.setLocalPosition(
      this.parent ? this.parent.convertPointToLocal(copyVector(worldVector, position)) : position,
    );
  }

  /** Unlike `setPosition`, it is not interpolated and pushes nothing on the way. */
  teleport(position: Vector3): void {
    this.setPosition(position);
    this.transforms.resetInterpolation(this.index);
    if (this.carriesBody) this.notifyBodies('teleport');
  }

  /** Moves by `offset * factor` in world space. */
  translate(offset: Vector3, factor = 1): void {
    if (this.parent)
      return this.setPosition(addVector(this.getPosition(worldVector), offset, factor));
    const { positions } = this.transforms;
    positions[this.index * 3] += offset.x * factor;
    positions[this.index * 3 + 1] += offset.y * factor;
    if (!this.transforms.is2d) positions[this.index * 3 + 2] += offset.z * factor;
    if (this.carriesBody) this.notifyBodies('move');
  }

  getScale(result: Vector3): Vector3 {
    return readVector(this.transforms.scales, this.index, result);
  }

  setScale(scale: Vector3): void {
    writeVector(this.transforms.scales, this.index, scale);
    if (this.carriesBody) this.notifyBodies('scale');
  }

  /** Ignores the shear that a rotated child of an unevenly scaled parent has. */
  getWorldScale(result: Vector3): Vector3 {
    this.getScale(result);
    for (let node = this.parent; node; node = node.parent)
      multiplyComponents(result, node.getScale(localScale));
    return result;
  }

  /** Whether the world scale along x is negative. */
  isMirrored(): boolean {
    const { scales } = this.transforms;
    let scaleX = scales[this.index * 3];
    for (let node = this.parent; node; node = node.parent) scaleX *= scales[node.index * 3];
    return scaleX < 0;
  }

  /** Returns the local Euler angles. */
  getRotation(result: Vector3): Vector3 {
    const { is2d, rotations } = this.transforms;
    if (is2d) return setVector(result, 0, 0, this.getAngle());
    if (Number.isNaN(rotations[this.index * 3])) {
      writeVector(
        rotations,
        this.index,
        convertQuaternionToEuler(this.getQuaternion(localRotation), result),
      );
    }
    return readVector(rotations, this.index, result);
  }

  setRotation(rotation: Vector3): void {
    if (this.transforms.is2d) return this.setAngle(rotation.z);
    this.setQuaternion(convertEulerToQuaternion(rotation, localRotation));
    writeVector(this.transforms.rotations, this.index, rotation);
  }

  /** Returns the local rotation about z in 2D, and about y in 3D. */
  getAngle(): number {
    return this.transforms.is2d
      ? this.transforms.orientations[this.index]
      : this.getRotation(eulerAngles).y;
  }

  setAngle(degrees: number): void {
    if (this.transforms.is2d) {
      this.transforms.orientations[this.index] = degrees;
      if (this.carriesBody) this.notifyBodies('move');
    } else {
      this.getRotation(eulerAngles).y = degrees;
      this.setRotation(eulerAngles);
    }
  }

  getQuaternion(result: Quaternion): Quaternion {
    const { is2d, orientations: quaternions } = this.transforms;
    if (is2d)
      return convertEulerToQuaternion(setVector(eulerAngles, 0, 0, this.getAngle()), result);
    result.x = quaternions[this.index * 4];
    result.y = quaternions[this.index * 4 + 1];
    result.z = quaternions[this.index * 4 + 2];
    result.w = quaternions[this.index * 4 + 3];
    return result;
  }

  setQuaternion({ x, y, z, w }: Quaternion): void {
    const { is2d, orientations: quaternions, rotations } = this.transforms;
    if (is2d) return this.setAngle(wrapDegrees(2 * Math.atan2(z, w) * DEGREES_PER_RADIAN));
    quaternions[this.index * 4] = x;
    quaternions[this.index * 4 + 1] = y;
    quaternions[this.index * 4 + 2] = z;
    quaternions[this.index * 4 + 3] = w;
    rotations[this.index * 3] = NaN;
    if (this.carriesBody) this.notifyBodies('move');
  }

  getWorldQuaternion(result: Quaternion): Quaternion {
    this.getQuaternion(result);
    for (let node = this.parent; node; node = node.parent) {
      mirrorRotation(result, node.getScale(localScale));
      multiplyQuaternions(node.getQuaternion(localRotation), result, result);
    }
    return result;
  }

  setWorldQuaternion(rotation: Quaternion): void {
    if (!this.parent) return this.setQuaternion(rotation);
    invertQuaternion(this.parent.getWorldQuaternion(worldRotation), worldRotation);
    multiplyQuaternions(worldRotation, rotation, worldRotation);
    mirrorRotation(worldRotation, this.parent.getWorldScale(parentScale));
    this.setQuaternion(worldRotation);
  }

  /** Changes `point` from this node's space to world space. */
  convertPointToWorld(point: Vector3): Vector3 {
    multiplyComponents(point, this.getScale(localScale));
    rotateVector(this.getQuaternion(localRotation), point, point);
    addVector(point, this.getLocalPosition(localVector));
    return this.parent ? this.parent.convertPointToWorld(point) : point;
  }

  /** Changes `point` from world space to this node's space. */
  convertPointToLocal(point: Vector3): Vector3 {
    this.parent?.convertPointToLocal(point);
    subtractVector(point, this.getLocalPosition(localVector));
    rotateVector(invertQuaternion(this.getQuaternion(localRotation), localRotation), point, point);
    const { x, y, z } = this.getScale(localScale);
    return setVector(point, point.x / (x || 1), point.y / (y || 1), point.z / (z || 1));
  }

  /** Rotates `direction` from this node's axes to the world's. Scale has no effect. */
  convertDirectionToWorld(direction: Vector3): Vector3 {
    if (this.parent || !this.transforms.is2d)
      return rotateVector(this.getWorldQuaternion(worldRotation), direction, direction);
    const { x: cosine, y: sine } = setToAngle(localVector, this.getAngle());
    return setVector(
      direction,
      direction.x * cosine - direction.y * sine,
      direction.x * sine + direction.y * cosine,
      direction.z,
    );
  }

  getWorldMatrix(result: Matrix4): Matrix4 {
    this.getLocalMatrix(result);
    for (let node = this.parent; node; node = node.parent)
      multiplyMatrices(node.getLocalMatrix(localMatrix), result, result);
    return result;
  }

  private getLocalMatrix(result: Matrix4): Matrix4 {
    return composeMatrix(
      this.getLocalPosition(localVector),
      this.getQuaternion(localRotation),
      this.getScale(localScale),
      result,
    );
  }
}
