import { RADIANS_PER_DEGREE } from '../../math/angles';
import { MATRIX_LENGTH } from '../../math/matrix4';
import type { Dimension, Vector3 } from '../../project/primitives';
import { growArray } from '../arrays';
import { STEP_SECONDS } from '../limits';
import { getLength, wrapDegrees } from '../vectorMath';
import { applyParentAt } from './packedMatrices';

/** The slot of every removed entity, so that a stale reference cannot reach another entity's data. */
export const REMOVED_INDEX = 0;

const INITIAL_CAPACITY = 64;
const TABLE_LENGTH = 4096;
const TABLE_STEPS_PER_DEGREE = TABLE_LENGTH / 360;
const RADIANS_PER_TABLE_STEP = RADIANS_PER_DEGREE / TABLE_STEPS_PER_DEGREE;
const SINE_TABLE = Float64Array.from({ length: TABLE_LENGTH }, (_, index) =>
  Math.sin(index * RADIANS_PER_TABLE_STEP),
);

/** For each slot, one step's movement along x, y and z, and its turn in degrees. */
const MOTION_STRIDE = 4;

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
  /** Euler angles in degrees. In 3D, x is NaN while only the quaternion is current. */
  rotations = new Float64Array(INITIAL_CAPACITY * 3);
  /** Empty in 2D, where the rotation is the z angle. */
  quaternions: Float64Array;
  /** `REMOVED_INDEX` for a root. */
  parentIndices = new Int32Array(INITIAL_CAPACITY);

  private previousPositions = new Float64Array(INITIAL_CAPACITY * 3);
  /** The earlier value of `rotations` in 2D, and of `quaternions` in 3D. */
  private previousOrientations: Float64Array;
  private resolvedPasses = new Int32Array(INITIAL_CAPACITY);
  private stepMotions = new Float64Array(INITIAL_CAPACITY * MOTION_STRIDE);
  private hasSteadyMotion = false;
  private passCount = 0;
  private slotCount = REMOVED_INDEX + 1;
  private readonly freeIndices: number[] = [];
  readonly is2d: boolean;

  constructor(dimension: Dimension) {
    this.is2d = dimension === '2d';
    this.quaternions = new Float64Array(this.is2d ? 0 : INITIAL_CAPACITY * 4);
    this.previousOrientations = new Float64Array(this.getOrientations().length);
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

  /** Call at the start of a step. */
  savePrevious(): void {
    this.previousPositions.set(this.positions);
    this.previousOrientations.set(this.getOrientations());
  }

  setSteadyMotion(index: number, { velocity, degreesPerSecond }: SteadyMotion): void {
    const offset = index * MOTION_STRIDE;
    this.stepMotions[offset] = velocity.x * STEP_SECONDS;
    this.stepMotions[offset + 1] = velocity.y * STEP_SECONDS;
    this.stepMotions[offset + 2] = this.is2d ? 0 : velocity.z * STEP_SECONDS;
    this.stepMotions[offset + 3] = degreesPerSecond * STEP_SECONDS;
    this.hasSteadyMotion ||= degreesPerSecond !== 0 || getLength(velocity) > 0;
  }

  /** Advances every steady motion by one step. */
  applySteadyMotion(): void {
    if (!this.hasSteadyMotion) return;
    const { positions, rotations, quaternions, stepMotions, slotCount, is2d } = this;
    for (let index = 1; index < slotCount; index += 1) {
      const offset = index * MOTION_STRIDE;
      const degrees = stepMotions[offset + 3];
      positions[index * 3] += stepMotions[offset];
      positions[index * 3 + 1] += stepMotions[offset + 1];
      positions[index * 3 + 2] += stepMotions[offset + 2];
      rotations[index * 3 + (is2d ? 2 : 1)] += degrees;
      if (is2d || degrees === 0) continue;
      // The y angle is the outermost of the three, so adding to it turns the quaternion about the parent's y axis.
      const sine = Math.sin((degrees * RADIANS_PER_DEGREE) / 2);
      const cosine = Math.cos((degrees * RADIANS_PER_DEGREE) / 2);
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

  /** Makes the slot appear at its current transform at once. */
  resetInterpolation(index: number): void {
    const orientations = this.getOrientations();
    const stride = this.is2d ? 3 : 4;
    for (let offset = index * 3; offset < index * 3 + 3; offset += 1)
      this.previousPositions[offset] = this.positions[offset];
    for (let offset = index * stride; offset < (index + 1) * stride; offset += 1)
      this.previousOrientations[offset] = orientations[offset];
  }

  /**
   * Writes each slot's world matrix at `index * 16`, `alpha` of the way through the latest step.
   * In 2D it writes only the entries 0, 1, 4, 5, 12 and 13.
   */
  writeWorldMatrices(target: Float32Array, alpha: number): void {
    if (this.is2d) this.writePlanarMatrices(target, alpha);
    else this.writeSpatialMatrices(target, alpha);
    this.passCount += 1;
    const { parentIndices, slotCount } = this;
    for (let index = 1; index < slotCount; index += 1) {
      if (parentIndices[index] !== REMOVED_INDEX) this.applyParentMatrix(target, index);
    }
  }

  private writePlanarMatrices(target: Float32Array, alpha: number): void {
    const { positions, previousPositions, rotations, previousOrientations, scales, slotCount } =
      this;
    const lag = 1 - alpha;
    for (let index = 1; index < slotCount; index += 1) {
      const source = index * 3;
      const offset = index * MATRIX_LENGTH;
      const angle = rotations[source + 2];
      const turn = angle - previousOrientations[source + 2];
      const shortestTurn = Math.abs(turn) < 180 ? turn : wrapDegrees(turn);
      // A table with a first-order correction is exact to 1e-6, and much faster than Math.sin.
      const tablePosition = (angle - shortestTurn * lag) * TABLE_STEPS_PER_DEGREE;
      const tableIndex = Math.floor(tablePosition);
      const remainder = (tablePosition - tableIndex) * RADIANS_PER_TABLE_STEP;
      const tableSine = SINE_TABLE[tableIndex & (TABLE_LENGTH - 1)];
      const tableCosine = SINE_TABLE[(tableIndex + TABLE_LENGTH / 4) & (TABLE_LENGTH - 1)];
      const sine = tableSine + tableCosine * remainder;
      const cosine = tableCosine - tableSine * remainder;
      target[offset] = cosine * scales[source];
      target[offset + 1] = sine * scales[source];
      target[offset + 4] = -sine * scales[source + 1];
      target[offset + 5] = cosine * scales[source + 1];
      target[offset + 12] =
        positions[source] + (previousPositions[source] - positions[source]) * lag;
      target[offset + 13] =
        positions[source + 1] + (previousPositions[source + 1] - positions[source + 1]) * lag;
    }
  }

  private writeSpatialMatrices(target: Float32Array, alpha: number): void {
    const {
      positions,
      previousPositions,
      quaternions,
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

  private getOrientations(): Float64Array {
    return this.is2d ? this.rotations : this.quaternions;
  }

  private doubleCapacity(): void {
    const double = <Values extends Float64Array | Int32Array>(values: Values): Values =>
      growArray(values, values.length * 2);
    this.capacity *= 2;
    this.positions = double(this.positions);
    this.scales = double(this.scales);
    this.rotations = double(this.rotations);
    this.quaternions = double(this.quaternions);
    this.parentIndices = double(this.parentIndices);
    this.previousPositions = double(this.previousPositions);
    this.previousOrientations = double(this.previousOrientations);
    this.stepMotions = double(this.stepMotions);
    this.resolvedPasses = double(this.resolvedPasses);
  }
}
