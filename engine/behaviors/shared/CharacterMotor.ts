import { RADIANS_PER_DEGREE } from '../../math/angles';
import type { Vector3 } from '../../project/primitives';
import type { Body } from '../../runtime/physics/Body';
import type { CastFilter } from '../../runtime/physics/PhysicsQueries';
import {
  addVector,
  copyVector,
  createVector,
  DOWN,
  getDotProduct,
  getLength,
  moveVectorTowards,
  ORIGIN,
  scaleVector,
  setLength,
  setVector,
  UP,
} from '../../runtime/vectorMath';
import type { Entity } from '../../runtime/world/Entity';
import { isFixedSolid } from './locomotion';

/** How close to the ground a falling character lands, in metres. */
const LANDING_GAP = 0.03;
/** The gap that the solver itself leaves or allows. */
const RESTING_GAP = 0.01;
/** Box2D deflects a body at each corner within 2 cm, so in 2D it glides this far above a fixed floor. */
const GLIDING_GAP = 0.015;
const MIN_SEPARATION_SPEED = 0.1;
const STEP_CLIMB_SECONDS = 0.15;
const STEP_PROBE_DEPTH = 0.1;
const LADDER_GRAB_DEFLECTION = 0.5;
const LADDER_REGRAB_SECONDS = 0.3;
const LADDER_EXIT_HEIGHT = 0.3;
/** What releasing the button early leaves of the upward speed. */
const JUMP_CUT_FACTOR = 0.5;

export interface MotorSettings {
  acceleration: number;
  jumpHeight: number;
  airJumpCount: number;
  ledgeGraceTime: number;
  jumpBufferTime: number;
  maxSlope: number;
  stepHeight?: number;
  hasVariableJump?: boolean;
}

export interface MotorInput {
  /** Horizontal, relative to the ground. */
  velocity: Vector3;
  /** From -1, down, to 1, up. */
  climb: number;
  isJumpHeld: boolean;
}

export interface Climbable {
  entity: Entity;
  params: { climbSpeed: number; centerOnGrab: boolean };
}

const velocity = createVector();
const surfaceVelocity = createVector();
const probeOrigin = createVector();
const probeDirection = createVector();
const vector = createVector();

/**
 * Walks, jumps and climbs with an upright dynamic body. On the ground it turns gravity off and
 * moves along the surface, so it neither slides down slopes nor leaves them at a crest.
 */
export class CharacterMotor {
  ground: Body | null = null;
  isClimbing = false;
  /** The ladder that the character overlaps. The ladder sets it after each step. */
  ladder: Climbable | null = null;
  /** The horizontal velocity relative to the ground. */
  readonly runVelocity = createVector();

  private readonly groundVelocity = createVector();
  private readonly groundNormal = createVector();
  private groundGap = 0;
  private airborneSeconds = Infinity;
  private jumpRequestAge = Infinity;
  private airJumpsUsed = 0;
  private isJumpRising = false;
  private stepClimbSeconds = 0;
  private ladderReleaseSeconds = Infinity;
  private knownPushCount = 0;
  private readonly obstacleFilter: CastFilter;

  constructor(
    private readonly entity: Entity,
    private readonly raiseEvent: (name: 'jumped' | 'landed') => void,
  ) {
    this.obstacleFilter = { source: entity, accepts: isFixedSolid };
  }

  requestJump(): void {
    this.jumpRequestAge = 0;
  }

  update(body: Body, settings: MotorSettings, input: MotorInput, deltaSeconds: number): void {
    const wasGrounded = this.ground !== null;
    body.getVelocity(velocity);
    setVector(
      this.runVelocity,
      velocity.x - this.groundVelocity.x,
      0,
      velocity.z - this.groundVelocity.z,
    );
    moveVectorTowards(this.runVelocity, input.velocity, settings.acceleration * deltaSeconds);
    this.updateGround(body, settings, deltaSeconds);
    this.updateClimbing(input, deltaSeconds);
    this.handleObstacle(body, settings, deltaSeconds);

    const { runVelocity, groundVelocity, groundNormal } = this;
    setVector(
      velocity,
      runVelocity.x + groundVelocity.x,
      velocity.y,
      runVelocity.z + groundVelocity.z,
    );
    if (this.isClimbing) this.climb(body, input);
    else if (this.ground)
      velocity.y =
        groundVelocity.y -
        getDotProduct(runVelocity, groundNormal) / groundNormal.y -
        this.getGapError(this.ground) / deltaSeconds;
    const hasJumped = this.updateJump(body, settings, input, deltaSeconds);

    // Its weight should still press on a seesaw or a crate.
    body.setHasGravity(!this.isClimbing && (this.ground?.isDynamic() ?? true));
    body.setVelocity(velocity);
    this.knownPushCount = body.pushCount;
    this.ladder = null;
    if (hasJumped) this.raiseEvent('jumped');
    else if (this.ground && !wasGrounded) this.raiseEvent('landed');
  }

  /** Returns how far the character should sink in this step, to stay on the ground. */
  private getGapError(ground: Body): number {
    const isGliding = this.entity.world.dimension === '2d' && !ground.isDynamic();
    return isGliding
      ? Math.max(-GLIDING_GAP, this.groundGap - GLIDING_GAP)
      : Math.max(0, this.groundGap - RESTING_GAP);
  }

  private updateGround(
    body: Body,
    { maxSlope, stepHeight = 0 }: MotorSettings,
    deltaSeconds: number,
  ): void {
    const wasPushed = body.pushCount !== this.knownPushCount;
    this.stepClimbSeconds = wasPushed ? 0 : this.stepClimbSeconds - deltaSeconds;
    if (this.ground && this.stepClimbSeconds > 0) return;
    const slopeRadians = maxSlope * RADIANS_PER_DEGREE;
    // The ground falls away fastest over a crest, and when a rising platform turns back.
    const maxSeparationSpeed =
      getLength(this.runVelocity) * Math.tan(slopeRadians) + 2 * Math.abs(this.groundVelocity.y);
    const snapDistance = Math.max(stepHeight, 3 * LANDING_GAP + maxSeparationSpeed * deltaSeconds);
    let hit = this.entity.world.physics.queries.findGround(
      body,
      this.ground && !this.isClimbing ? snapDistance : LANDING_GAP,
      Math.cos(slopeRadians) - 1e-3,
    );
    if (hit) {
      hit.body.getVelocity(surfaceVelocity);
      const separationSpeed =
        getDotProduct(velocity, hit.normal) - getDotProduct(surfaceVelocity, hit.normal);
      const isLeaving = separationSpeed > MIN_SEPARATION_SPEED && velocity.y > surfaceVelocity.y;
      if (isLeaving && (wasPushed || !this.ground)) hit = null;
    }
    // Walking off an edge keeps none of the speed that held the character to the surface.
    if (!hit && this.ground && !wasPushed) velocity.y = this.groundVelocity.y;
    if (!hit)
      addVector(
        this.runVelocity,
        setVector(vector, this.groundVelocity.x, 0, this.groundVelocity.z),
      );
    this.ground = hit?.body ?? null;
    this.groundGap = hit?.distance ?? 0;
    copyVector(this.groundNormal, hit?.normal ?? UP);
    copyVector(this.groundVelocity, hit ? surfaceVelocity : ORIGIN);
  }

  private updateClimbing({ climb }: MotorInput, deltaSeconds: number): void {
    const { ladder, entity } = this;
    this.ladderReleaseSeconds += deltaSeconds;
    if (!ladder || (this.ground && climb < LADDER_GRAB_DEFLECTION)) this.isClimbing = false;
    else if (
      !this.isClimbing &&
      Math.abs(climb) >= LADDER_GRAB_DEFLECTION &&
      this.ladderReleaseSeconds > LADDER_REGRAB_SECONDS
    ) {
      this.isClimbing = true;
      if (ladder.params.centerOnGrab) {
        ladder.entity.getPosition(probeOrigin).y = entity.getPosition(vector).y;
        entity.setPosition(probeOrigin);
      }
    }
    if (this.isClimbing) this.ground = null;
  }

  private climb(body: Body, { climb, velocity: walkVelocity }: MotorInput): void {
    const { ladder, entity } = this;
    if (!ladder) return;
    const topY = ladder.entity.convertPointToWorld(
      setVector(vector, 0, ladder.entity.getBounds().max.y, 0),
    ).y;
    // In 3D the same stick direction climbs and walks, so walking resumes only at the top.
    const canWalk = entity.world.dimension === '2d' || getFootY(body) > topY - LADDER_EXIT_HEIGHT;
    scaleVector(copyVector(velocity, walkVelocity), canWalk ? 0.5 : 0).y =
      climb * ladder.params.climbSpeed;
  }

  /** Climbs a step ahead, and keeps a frictionless body from being pushed up a slope that is too steep. */
  private handleObstacle(
    body: Body,
    { maxSlope, stepHeight = 0 }: MotorSettings,
    deltaSeconds: number,
  ): void {
    const { entity, runVelocity, obstacleFilter } = this;
    const { queries } = entity.world.physics;
    const radius = Math.min(body.box.halfSize.x, body.box.halfSize.y);
    const footY = getFootY(body);
    addVector(entity.getPosition(probeOrigin), body.box.center).y = footY + radius;
    const reach = body.box.halfSize.x - radius * 0.9 + getLength(runVelocity) * deltaSeconds;
    const obstacle = queries.cast(
      probeOrigin,
      runVelocity,
      reach + STEP_PROBE_DEPTH,
      radius * 0.9,
      obstacleFilter,
    );
    const minNormalY = Math.cos(maxSlope * RADIANS_PER_DEGREE) - 1e-3;
    if (!obstacle || obstacle.normal.y >= minNormalY) return;
    const isSlope = obstacle.normal.y > 0.05;
    setLength(setVector(probeDirection, -obstacle.normal.x, 0, -obstacle.normal.z), 1);
    addVector(copyVector(probeOrigin, obstacle.point), probeDirection, STEP_PROBE_DEPTH).y =
      footY + stepHeight + RESTING_GAP;
    const tread = this.ground
      ? queries.cast(probeOrigin, DOWN, stepHeight, 0, obstacleFilter)
      : null;
    if (tread && tread.normal.y >= minNormalY && tread.point.y > footY + RESTING_GAP) {
      entity.translate(UP, tread.point.y - footY + RESTING_GAP);
      this.stepClimbSeconds = STEP_CLIMB_SECONDS;
      this.groundGap = 0;
      copyVector(this.groundNormal, UP);
    } else if (isSlope && (this.ground || velocity.y <= 0)) {
      addVector(
        runVelocity,
        probeDirection,
        -Math.max(0, getDotProduct(runVelocity, probeDirection)),
      );
    }
  }

  /** Returns whether a jump started. */
  private updateJump(
    body: Body,
    settings: MotorSettings,
    { isJumpHeld }: MotorInput,
    deltaSeconds: number,
  ): boolean {
    const isSupported = this.ground !== null || this.isClimbing;
    this.airborneSeconds = isSupported ? 0 : this.airborneSeconds + deltaSeconds;
    if (isSupported) this.airJumpsUsed = 0;
    const isRequested = this.jumpRequestAge <= settings.jumpBufferTime;
    const isFromGround = this.airborneSeconds <= settings.ledgeGraceTime;
    this.jumpRequestAge += deltaSeconds;
    if (!isRequested || (!isFromGround && this.airJumpsUsed >= settings.airJumpCount)) {
      if (this.isJumpRising && velocity.y > 0 && settings.hasVariableJump && !isJumpHeld)
        velocity.y *= JUMP_CUT_FACTOR;
      this.isJumpRising &&= isJumpHeld && velocity.y > 0;
      return false;
    }
    const gravity = Math.abs(this.entity.world.physics.gravity.y * body.settings.gravityScale);
    velocity.y = Math.sqrt(2 * gravity * settings.jumpHeight) + Math.max(0, this.groundVelocity.y);
    if (!isFromGround) this.airJumpsUsed += 1;
    if (this.isClimbing) this.ladderReleaseSeconds = 0;
    this.airborneSeconds = this.jumpRequestAge = Infinity;
    this.isJumpRising = true;
    this.isClimbing = false;
    this.ground = null;
    return true;
  }
}

export function getFootY({ entity, box }: Body): number {
  return entity.getPosition(vector).y + box.center.y - box.halfSize.y;
}
