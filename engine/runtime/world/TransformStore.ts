import { MATRIX_LENGTH } from '../../math/matrix4';
import { setToAngle } from '../../math/unitCircle';
import type { Dimension, Vector3 } from '../../project/primitives';
import { growArray } from '../arrays';
import { STEP_SECONDS } from '../limits';
import { ReusableList } from '../ReusableList';
import { createVector, getLength } from '../vectorMath';
import { applyParentAt, PLANAR_MATRIX_LENGTH } from './packedMatrices';

/** The slot of every removed entity, so that a stale reference cannot reach another entity's data. */
export const REMOVED_INDEX = 0;

const INITIAL_CAPACITY = 64;

/** For each slot, one step's movement along x, y and z, and its turn in degrees. */
const MOTION_STRIDE = 4;

const direction = createVector();

/** A constant rate of change of a root entity's position, and of its angle about z in 2D or y in 3D. */
export interface SteadyMotion {
  velocity: Vector3;
  degreesPerSecond: number;
}

/** The local transforms of all entities by slot, now and before the latest step. */
export class TransformStore {
  capacity = INITIAL_CAPACITY;
  positions = new Float64Array(INITIAL_CAPACITY * 3);
  scales = new Float64Array(INITIAL_CAPACITY * 3);
  /** In 2D the angle about z in degrees, and in 3D a quaternion. */
  orientations: Float64Array;
  /** Euler angles in degrees, with an x of NaN while only the quaternion is current. Empty in 2D. */
  rotations: Float64Array;
  /** `REMOVED_INDEX` for a root. */
  parentIndices = new Int32Array(INITIAL_CAPACITY);

  private previousPositions = new Float64Array(INITIAL_CAPACITY * 3);
  private previousOrientations: Float64Array;
  private resolvedPasses = new Int32Array(INITIAL_CAPACITY);
  private stepMotions = new Float64Array(INITIAL_CAPACITY * MOTION_STRIDE);
  private hasSteadyMotion = false;
  private passCount = 0;
  private slotCount = REMOVED_INDEX + 1;
  private readonly freeIndices = new ReusableList<number>();
  readonly is2d: boolean;

  constructor(dimension: Dimension) {
    this.is2d = dimension === '2d';
    this.orientations = new Float64Array(INITIAL_CAPACITY * (this.is2d ? 1 : 4));
    this.previousOrientations = new Float64Array(this.orientations.length);
    this.rotations = new Float64Array(this.is2d ? 0 : INITIAL_CAPACITY * 3);
  }

  allocateSlot(): number {
    const index = this.freeIndices.pop() ?? this.slotCount++;
    if (index === this.capacity) this.doubleCapacity();
    return index;
  }

  releaseSlot(index: number): void {
    this.parentIndices[index] = REMOVED_INDEX;
    this.freeIndices.push(index);
  }

  /** Makes every slot appear at its current transform at once. */
  savePrevious(): void {
    this.previousPositions.set(this.positions);
    this.previousOrientations.set(this.orientations);
  }

  setSteadyMotion(index: number, { velocity, degreesPerSecond }: SteadyMotion): void {
    const offset = index * MOTION_STRIDE;
    this.stepMotions[offset] = velocity.x * STEP_SECONDS;
    this.stepMotions[offset + 1] = velocity.y * STEP_SECONDS;
    this.stepMotions[offset + 2] = this.is2d ? 0 : velocity.z * STEP_SECONDS;
    this.stepMotions[offset + 3] = degreesPerSecond * STEP_SECONDS;
    this.hasSteadyMotion ||= degreesPerSecond !== 0 || getLength(velocity) > 0;
  }

  /** Saves the transforms as the previous ones, and advances every steady motion by one step. */
  beginStep(): void {
    if (!this.hasSteadyMotion) this.savePrevious();
    else if (this.is2d) this.advancePlanarMotion();
    else this.advanceSpatialMotion();
  }

  /** Makes the slot appear at its current transform at once. */
  resetInterpolation(index: number): void {
    const stride = this.is2d ? 1 : 4;
    for (let offset = index * 3; offset < index * 3 + 3; offset += 1)
      this.previousPositions[offset] = this.positions[offset];
    for (let offset = index * stride; offset < (index + 1) * stride; offset += 1)
      this.previousOrientations[offset] = this.orientations[offset];
  }

  /** Writes each slot's world matrix, `alpha` of the way through the latest step. `readMatrixAt` reads one. */
  writeWorldMatrices(target: Float32Array, alpha: number): void {
    if (this.is2d) this.writePlanarMatrices(target, alpha);
    else this.writeSpatialMatrices(target, alpha);
    this.passCount += 1;
    const { parentIndices, slotCount } = this;
    for (let index = 1; index < slotCount; index += 1) {
      if (parentIndices[index] !== REMOVED_INDEX) this.applyParentMatrix(target, index);
    }
  }

  private advancePlanarMotion(): void {
    const { positions, previousPositions, orientations, previousOrientations } = this;
    const { stepMotions, slotCount } = this;
    for (let index = 1; index < slotCount; index += 1) {
      const offset = index * MOTION_STRIDE;
      const x = positions[index * 3];
      const y = positions[index * 3 + 1];
      const angle = orientations[index];
      previousPositions[index * 3] = x;
      previousPositions[index * 3 + 1] = y;
      previousOrientations[index] = angle;
      positions[index * 3] = x + stepMotions[offset];
      positions[index * 3 + 1] = y + stepMotions[offset + 1];
      orientations[index] = angle + stepMotions[offset + 3];
    }
  }

  private advanceSpatialMotion(): void {
    this.savePrevious();
    const { positions, rotations, orientations: quaternions, stepMotions, slotCount } = this;
    for (let index = 1; index < slotCount; index += 1) {
      const offset = index * MOTION_STRIDE;
      const degrees = stepMotions[offset + 3];
      positions[index * 3] += stepMotions[offset];
      positions[index * 3 + 1] += stepMotions[offset + 1];
      positions[index * 3 + 2] += stepMotions[offset + 2];
      if (degrees === 0) continue;
      rotations[index * 3 + 1] += degrees;
      // The y angle is the outermost of the three, so adding to it turns the quaternion about the parent's y axis.
      const { x: cosine, y: sine } = setToAngle(direction, degrees / 2);
      const x = quaternions[index * 4];
      const y = quaternions[index * 4 + 1];
      const z = quaternions[index * 4 + 2];
      const w = quaternions[index * 4 + 3];
      quaternions[index * 4] = cosine * x + sine * z;
      quaternions[index * 4 + 1] = cosine * y + sine * w;
      quaternions[index * 4 + 2] = cosine * z - sine * x;
      quaternions[index * 4 + 3] = cosine * w - sine * y;
    }
  }

  private writePlanarMatrices(target: Float32Array, alpha: number): void {
    const { positions, previousPositions, orientations, previousOrientations, scales, slotCount } =
      this;
    const lag = 1 - alpha;
    for (let index = 1; index < slotCount; index += 1) {
      const source = index * 3;
      const offset = index * PLANAR_MATRIX_LENGTH;
      const angle = orientations[index];
      const turn = angle - previousOrientations[index];
      // A rarely taken call of `wrapDegrees` is not inlined, and V8 then boxes the result of both branches.
      const shortestTurn = Math.abs(turn) < 180 ? turn : turn - 360 * Math.round(turn / 360);
      const { x: cosine, y: sine } = setToAngle(direction, angle - shortestTurn * lag);
      const x = positions[source];
      const y = positions[source + 1];
      const scaleX = scales[source];
      const scaleY = scales[source + 1];
      target[offset] = cosine * scaleX;
      target[offset + 1] = sine * scaleX;
      target[offset + 2] = -sine * scaleY;
      target[offset + 3] = cosine * scaleY;
      target[offset + 4] = x + (previousPositions[source] - x) * lag;
      target[offset + 5] = y + (previousPositions[source + 1] - y) * lag;
    }
  }

  private writeSpatialMatrices(target: Float32Array, alpha: number): void {
    const {
      positions,
      previousPositions,
      orientations: quaternions,
      previousOrientations: previous,
      scales,
      slotCount,
    } = this;
    for (let index = 1; index < slotCount; index += 1) {
      const first = index * 4;
      let dotProduct = 0;
      for (let offset = first; offset < first + 4; offset += 1)
        dotProduct += previous[offset] * quaternions[offset];
      // A quaternion and its negation are the same rotation: blend from the nearer one.
      const lag = dotProduct < 0 ? alpha - 1 : 1 - alpha;
      const inverseLength = 1 / Math.sqrt(lag * lag + alpha * alpha + 2 * lag * alpha * dotProduct);
      const x = (previous[first] * lag + quaternions[first] * alpha) * inverseLength;
      const y = (previous[first + 1] * lag + quaternions[first + 1] * alpha) * inverseLength;
      const z = (previous[first + 2] * lag + quaternions[first + 2] * alpha) * inverseLength;
      const w = (previous[first + 3] * lag + quaternions[first + 3] * alpha) * inverseLength;
      // This is composeMatrix without its argument objects and its copy, which cost several times the arithmetic.
      const source = index * 3;
      const offset = index * MATRIX_LENGTH;
      target[offset] = (1 - 2 * (y * y + z * z)) * scales[source];
      target[offset + 1] = 2 * (x * y + w * z) * scales[source];
      target[offset + 2] = 2 * (x * z - w * y) * scales[source];
      target[offset + 4] = 2 * (x * y - w * z) * scales[source + 1];
      target[offset + 5] = (1 - 2 * (x * x + z * z)) * scales[source + 1];
      target[offset + 6] = 2 * (y * z + w * x) * scales[source + 1];
      target[offset + 8] = 2 * (x * z + w * y) * scales[source + 2];
      target[offset + 9] = 2 * (y * z - w * x) * scales[source + 2];
      target[offset + 10] = (1 - 2 * (x * x + y * y)) * scales[source + 2];
      for (let axis = 0; axis < 3; axis += 1) {
        target[offset + 12 + axis] =
          previousPositions[source + axis] * (1 - alpha) + positions[source + axis] * alpha;
        target[offset + 3 + axis * 4] = 0;
      }
      target[offset + 15] = 1;
    }
  }

  private applyParentMatrix(target: Float32Array, index: number): void {
    const parentIndex = this.parentIndices[index];
    if (parentIndex === REMOVED_INDEX || this.resolvedPasses[index] === this.passCount) return;
    this.resolvedPasses[index] = this.passCount;
    this.applyParentMatrix(target, parentIndex);
    applyParentAt(target, parentIndex, index, this.is2d);
  }

  private doubleCapacity(): void {
    const double = <Values extends Float64Array | Int32Array>(values: Values): Values =>
      growArray(values, values.length * 2);
    this.capacity *= 2;
    this.positions = double(this.positions);
    this.scales = double(this.scales);
    this.rotations = double(this.rotations);
    this.orientations = double(this.orientations);
    this.parentIndices = double(this.parentIndices);
    this.previousPositions = double(this.previousPositions);
    this.previousOrientations = double(this.previousOrientations);
    this.stepMotions = double(this.stepMotions);
    this.resolvedPasses = double(this.resolvedPasses);
  }
}
