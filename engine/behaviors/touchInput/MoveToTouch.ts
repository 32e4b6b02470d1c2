import { createVector, getDistance } from '../../runtime/vectorMath';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { AXIS_OPTIONS, restrictToAxes } from '../shared/axisLimits';
import { stopWalking, walkTowards } from '../shared/locomotion';
import { declareDistance, declareFlag, declareSpeed } from '../shared/parameters';

const declaration = declareBehavior({
  key: 'moveToTouch',
  icon: 'locate-fixed',
  category: 'touchInput',
  writesPosition: true,
  body: { type: 'kinematic' },
  properties: {
    speed: declareSpeed(6),
    axes: AXIS_OPTIONS,
    followWhileHeld: declareFlag(true),
    stopDistance: declareDistance(0),
  },
  events: { arrived: [] },
});

const position = createVector();

export class MoveToTouch extends Behavior<typeof declaration> {
  static readonly declaration = declaration;
  private readonly destination = createVector();
  private isTravelling = false;

  override update(deltaSeconds: number): void {
    const { entity, params, destination } = this;
    const { pointers } = this.world.game.input;
    const pointer =
      pointers.pressed ?? (params.followWhileHeld ? pointers.active.getOptional(0) : undefined);
    entity.getPosition(position);
    if (pointer) {
      restrictToAxes(
        pointers.getWorldPosition(pointer, destination, position),
        params.axes,
        position,
      );
      this.isTravelling ||= getDistance(destination, position) > params.stopDistance + 1e-3;
    }
    if (
      !this.isTravelling ||
      !walkTowards(entity, destination, params.speed, params.stopDistance, deltaSeconds)
    )
      return;
    this.isTravelling = false;
    this.raiseEvent('arrived');
  }

  override stop(): void {
    this.isTravelling = false;
    stopWalking(this.entity);
  }
}
