import {
  createVector,
  getHeading,
  getLength,
  moveVectorTowards,
  projectOnPlane,
  scaleVector,
  setToHeading,
} from '../../runtime/vectorMath';
import type { BehaviorFunctions } from '../Behavior';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { faceMovement, prepareWalkingBody, stopWalking, WALKING_BODY } from '../shared/locomotion';
import {
  declareAcceleration,
  declareAction,
  declareFlag,
  declareOptions,
  declareSpeed,
} from '../shared/parameters';

const declaration = declareBehavior({
  key: 'topDownController',
  icon: 'move',
  category: 'playerControl',
  writesPosition: true,
  body: WALKING_BODY,
  controls: [{ widget: 'joystick', actionProperty: 'moveAction' }],
  isAnimated: true,
  followCamera: { '3d': { offset: { x: 0, y: 11, z: 7 } } },
  properties: {
    speed: declareSpeed(5),
    acceleration: declareAcceleration(40),
    directionMode: declareOptions(['free', 'eightWay', 'fourWay']),
    faceMovement: declareFlag(false),
    moveAction: declareAction('move'),
  },
  defaults3d: { faceMovement: true },
  functions: { isMoving: { returns: 'boolean' } },
});

const SECTOR_DEGREES = { eightWay: 45, fourWay: 90 };
const MIN_MOVING_SPEED = 0.1;

const stick = createVector();
const goal = createVector();
const velocity = createVector();

export class TopDownController
  extends Behavior<typeof declaration>
  implements BehaviorFunctions<typeof declaration>
{
  static readonly declaration = declaration;

  override start(): void {
    prepareWalkingBody(this.entity, this.world.dimension === '2d' ? { gravityScale: 0 } : {});
  }

  override stop(): void {
    stopWalking(this.entity);
  }

  override update(deltaSeconds: number): void {
    const { entity, params, world } = this;
    if (!entity.body) return;
    world.game.input.getStick(params.moveAction, stick);
    if (params.directionMode !== 'free') {
      const sector = SECTOR_DEGREES[params.directionMode];
      const deflection = getLength(stick);
      scaleVector(
        setToHeading(stick, '2d', Math.round(getHeading('2d', stick) / sector) * sector),
        deflection,
      );
    }
    scaleVector(world.camera.convertStick(stick, goal), params.speed);
    if (params.faceMovement) faceMovement(entity, goal, deltaSeconds);
    entity.body.getVelocity(velocity);
    if (world.dimension === '3d') goal.y = velocity.y;
    entity.body.setVelocity(moveVectorTowards(velocity, goal, params.acceleration * deltaSeconds));
  }

  isMoving(): boolean {
    const { body } = this.entity;
    return (
      body !== null &&
      getLength(projectOnPlane(body.getVelocity(velocity), this.world.dimension)) > MIN_MOVING_SPEED
    );
  }
}
