import {
  addVector,
  createVector,
  getDistance,
  scaleVector,
  setToHeading,
  subtractVector,
} from '../../runtime/vectorMath';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { faceMovement, stopWalking, walkTowards } from '../shared/locomotion';
import { declareDistance, declareFlag, declareSpeed } from '../shared/parameters';

const declaration = declareBehavior({
  key: 'wander',
  icon: 'shuffle',
  category: 'enemyAi',
  writesPosition: true,
  properties: {
    radius: declareDistance(3),
    speed: declareSpeed(1.5),
    waitRange: { type: 'range', default: { min: 0.5, max: 2 }, min: 0, unit: 'seconds' },
    faceMovement: declareFlag(false),
  },
  defaults3d: { faceMovement: true },
});

/** It gives up on a point that takes this many times longer to reach than it should. */
const TIMEOUT_FACTOR = 1.5;

const position = createVector();

export class Wander extends Behavior<typeof declaration> {
  static readonly declaration = declaration;
  private readonly origin = createVector();
  private readonly destination = createVector();
  private isWalking = false;
  private remainingSeconds = 0;

  override start(): void {
    this.entity.getPosition(this.origin);
  }

  override stop(): void {
    stopWalking(this.entity);
  }

  override update(deltaSeconds: number): void {
    const { entity, params, destination } = this;
    this.remainingSeconds -= deltaSeconds;
    if (!this.isWalking) {
      if (this.remainingSeconds <= 0) this.chooseDestination();
      return;
    }
    if (params.faceMovement)
      faceMovement(
        entity,
        scaleVector(subtractVector(entity.getPosition(position), destination), -1),
        deltaSeconds,
      );
    if (
      !walkTowards(entity, destination, params.speed, 0, deltaSeconds) &&
      this.remainingSeconds > 0
    )
      return;
    stopWalking(entity);
    this.isWalking = false;
    this.remainingSeconds = this.world.game.random.getInRange(params.waitRange);
  }

  private chooseDestination(): void {
    const { params, destination } = this;
    const { random } = this.world.game;
    setToHeading(destination, this.world.dimension, random.getBetween(0, 360));
    // The square root spreads the points evenly over the disc.
    addVector(
      scaleVector(destination, params.radius * Math.sqrt(random.getFraction())),
      this.origin,
    );
    this.remainingSeconds =
      (TIMEOUT_FACTOR * getDistance(this.entity.getPosition(position), destination)) /
      (params.speed || 1);
    this.isWalking = true;
  }
}
