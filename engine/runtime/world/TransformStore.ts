import { RADIANS_PER_DEGREE } from '../../math/angles';
import { composeMatrix, MATRIX_LENGTH } from '../../math/matrix4';
import { createQuaternion } from '../../math/quaternion';
import type { Dimension } from '../../project/primitives';
import { growArray } from '../arrays';
import { createVector, interpolate, setVector, wrapDegrees } from '../vectorMath';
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

const position = createVector();
const rotation = createQuaternion();
const scale = createVector();
const matrix = new Float32Array(MATRIX_LENGTH);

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
      // A table with a first-order correction is exact to 1e-6, and much faster than Math.sin.
      const tablePosition =
        (angle - wrapDegrees(angle - previousOrientations[source + 2]) * lag) *
        TABLE_STEPS_PER_DEGREE;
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
      const source = index * 3;
      position.x = interpolate(previousPositions[source], positions[source], alpha);
      position.y = interpolate(previousPositions[source + 1], positions[source + 1], alpha);
      position.z = interpolate(previousPositions[source + 2], positions[source + 2], alpha);
      setVector(scale, scales[source], scales[source + 1], scales[source + 2]);
      const first = index * 4;
      let dotProduct = 0;
      for (let offset = first; offset < first + 4; offset += 1)
        dotProduct += previous[offset] * quaternions[offset];
      // A quaternion and its negation are the same rotation: blend from the nearer one.
      const lag = dotProduct < 0 ? alpha - 1 : 1 - alpha;
      const inverseLength = 1 / Math.sqrt(lag * lag + alpha * alpha + 2 * lag * alpha * dotProduct);
      rotation.x = (previous[first] * lag + quaternions[first] * alpha) * inverseLength;
      rotation.y = (previous[first + 1] * lag + quaternions[first + 1] * alpha) * inverseLength;
      rotation.z = (previous[first + 2] * lag + quaternions[first + 2] * alpha) * inverseLength;
      rotation.w = (previous[first + 3] * lag + quaternions[first + 3] * alpha) * inverseLength;
      composeMatrix(position, rotation, scale, matrix);
      for (let entry = 0; entry < MATRIX_LENGTH; entry += 1)
        target[index * MATRIX_LENGTH + entry] = matrix[entry];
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
    this.resolvedPasses = double(this.resolvedPasses);
  }
}
