import type { ElementProps } from '../../catalog/elements/elementKinds';
import type { NumberRange } from '../../catalog/propertyDeclarations';
import { RADIANS_PER_DEGREE } from '../../math/angles';
import type { Matrix4 } from '../../math/matrix4';
import { transformDirection, transformPoint } from '../../math/matrix4';
import type { Dimension } from '../../project/primitives';
import { growArray } from '../arrays';
import { MAX_PARTICLES_PER_EMITTER, TIME_TOLERANCE } from '../limits';
import { createVector, interpolate, setLength, setVector } from '../vectorMath';

type ParticleProps = ElementProps<'particles'>;

const INITIAL_CAPACITY = 64;
const position = createVector();
const velocity = createVector();

/** Simulates the particles of one element. It needs no world, so the editor previews with it too. */
export class ParticleEmitter {
  count = 0;
  /** x, y and z of each particle: in the element's space if it has `followsElement`, else in world space. */
  positions = new Float32Array(INITIAL_CAPACITY * 3);
  /** In degrees. */
  rotations = new Float32Array(INITIAL_CAPACITY);
  /** The fraction of each particle's lifetime that has passed. */
  progress = new Float32Array(INITIAL_CAPACITY);

  private velocities = new Float32Array(INITIAL_CAPACITY * 3);
  private spins = new Float32Array(INITIAL_CAPACITY);
  private lifetimes = new Float32Array(INITIAL_CAPACITY);
  /** Particles that are due, including a fraction of the next one. */
  private pendingCount = 0;
  private wasEmitting = false;

  constructor(
    private readonly dimension: Dimension,
    private readonly random: () => number = Math.random,
  ) {}

  /** Emits `count` particles in the next step, even if the emitter is off. */
  burst(count: number): void {
    if (count > 0) this.pendingCount += Math.min(count, MAX_PARTICLES_PER_EMITTER);
  }

  /** `burstCount` particles leave each time that `isEmitting` turns on. */
  step(props: ParticleProps, worldMatrix: Matrix4, deltaSeconds: number): void {
    this.moveParticles(props, deltaSeconds);
    if (props.isEmitting)
      this.pendingCount += props.rate * deltaSeconds + (this.wasEmitting ? 0 : props.burstCount);
    this.wasEmitting = props.isEmitting;
    const dueCount = Math.floor(this.pendingCount + TIME_TOLERANCE);
    this.pendingCount -= dueCount;
    const finalCount = Math.min(this.count + dueCount, MAX_PARTICLES_PER_EMITTER);
    if (finalCount > this.progress.length) this.growCapacity(finalCount * 2);
    while (this.count < finalCount) this.emitParticle(props, worldMatrix);
  }

  /** Keeps the order, so that older particles stay behind newer ones. */
  private moveParticles({ acceleration }: ParticleProps, deltaSeconds: number): void {
    const { positions, velocities, rotations, spins, progress, lifetimes } = this;
    const accelerationZ = this.dimension === '2d' ? 0 : acceleration.z;
    let liveCount = 0;
    for (let index = 0; index < this.count; index += 1) {
      const nextProgress = progress[index] + deltaSeconds / lifetimes[index];
      if (nextProgress >= 1) continue;
      const source = index * 3;
      const target = liveCount * 3;
      velocities[target] = velocities[source] + acceleration.x * deltaSeconds;
      velocities[target + 1] = velocities[source + 1] + acceleration.y * deltaSeconds;
      velocities[target + 2] = velocities[source + 2] + accelerationZ * deltaSeconds;
      for (let axis = 0; axis < 3; axis += 1)
        positions[target + axis] =
          positions[source + axis] + velocities[target + axis] * deltaSeconds;
      rotations[liveCount] = rotations[index] + spins[index] * deltaSeconds;
      spins[liveCount] = spins[index];
      lifetimes[liveCount] = lifetimes[index];
      progress[liveCount] = nextProgress;
      liveCount += 1;
    }
    this.count = liveCount;
  }

  private emitParticle(props: ParticleProps, worldMatrix: Matrix4): void {
    const { emitterSize, spreadAngle, followsElement } = props;
    const is2d = this.dimension === '2d';
    const halfSpread = (spreadAngle * RADIANS_PER_DEGREE) / 2;
    setVector(
      position,
      (this.random() - 0.5) * emitterSize.x,
      (this.random() - 0.5) * emitterSize.y,
      is2d ? 0 : (this.random() - 0.5) * emitterSize.z,
    );
    // In 3D, a uniform cosine spreads directions evenly over the cap of the cone.
    const deviation = is2d
      ? interpolate(-halfSpread, halfSpread, this.random())
      : Math.acos(interpolate(1, Math.cos(halfSpread), this.random()));
    const azimuth = is2d ? 0 : this.random() * 2 * Math.PI;
    setVector(
      velocity,
      Math.sin(deviation) * Math.cos(azimuth),
      Math.cos(deviation),
      Math.sin(deviation) * Math.sin(azimuth),
    );
    if (!followsElement) {
      transformPoint(worldMatrix, position, position);
      transformDirection(worldMatrix, velocity, velocity);
    }
    setLength(velocity, this.sampleRange(props.speed));
    const index = this.count++;
    this.positions[index * 3] = position.x;
    this.positions[index * 3 + 1] = position.y;
    this.positions[index * 3 + 2] = position.z;
    this.velocities[index * 3] = velocity.x;
    this.velocities[index * 3 + 1] = velocity.y;
    this.velocities[index * 3 + 2] = velocity.z;
    this.rotations[index] = 0;
    this.spins[index] = this.sampleRange(props.spin);
    this.lifetimes[index] = this.sampleRange(props.lifetime);
    this.progress[index] = 0;
  }

  private sampleRange({ min, max }: NumberRange): number {
    return interpolate(min, max, this.random());
  }

  private growCapacity(capacity: number): void {
    this.positions = growArray(this.positions, capacity * 3);
    this.velocities = growArray(this.velocities, capacity * 3);
    this.rotations = growArray(this.rotations, capacity);
    this.spins = growArray(this.spins, capacity);
    this.lifetimes = growArray(this.lifetimes, capacity);
    this.progress = growArray(this.progress, capacity);
  }
}
