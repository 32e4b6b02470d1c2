import { clamp, createVector, moveNumberTowards, setVector } from '../../runtime/vectorMath';
import { turnToHeading } from '../../runtime/world/orientation';
import type { BehaviorFunctions } from '../Behavior';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { DirectionInput } from '../shared/DirectionInput';
import { TRIGGER_BODY } from '../shared/locomotion';
import {
  declareAction,
  declareCount,
  declareDistance,
  declareNumber,
  declareSpeed,
  INDEX,
  POSITIVE,
} from '../shared/parameters';

const declaration = declareBehavior({
  key: 'laneRunner',
  icon: 'columns-3',
  category: 'playerControl',
  writesPosition: true,
  body: TRIGGER_BODY,
  isAnimated: true,
  followCamera: { '2d': { axes: 'horizontal', offset: { x: 3, y: 0, z: 0 } }, '3d': {} },
  properties: {
    laneCount: declareCount(3, { min: 1 }),
    laneWidth: declareDistance(2, POSITIVE),
    speed: declareSpeed(6),
    speedIncrease: declareNumber(0.1, 'metersPerSecondSquared'),
    jumpHeight: declareDistance(1.5),
    moveAction: declareAction('move'),
    jumpAction: declareAction('jump'),
  },
  events: { laneChanged: [INDEX], jumped: [] },
  functions: { getLane: { returns: 'integer' }, getDistance: { returns: 'number' } },
});

const LANE_CHANGE_SECONDS = 0.15;
const JUMP_SECONDS = 0.7;

const offset = createVector();

/**
 * Runs along +x with lanes along y in 2D, and along -z with lanes along x in 3D. It starts in the
 * middle lane and needs no ground. Its body is a sensor, so obstacles raise overlap events.
 */
export class LaneRunner
  extends Behavior<typeof declaration>
  implements BehaviorFunctions<typeof declaration>
{
  static readonly declaration = declaration;
  private readonly directionInput = new DirectionInput();
  private lane = 0;
  /** In lanes, on the way to `lane`. */
  private lanePosition = 0;
  private speedGain = 0;
  private distance = 0;
  private jumpProgress = 1;

  override start(): void {
    this.entity.body?.updateSettings(TRIGGER_BODY);
    this.lane = this.lanePosition = Math.floor(this.params.laneCount / 2);
    if (this.world.dimension === '3d') turnToHeading(this.entity, 180);
  }

  override update(deltaSeconds: number): void {
    const { params } = this;
    this.readInput();
    const previousLanePosition = this.lanePosition;
    const previousHeight = this.getJumpHeight();
    this.lanePosition = moveNumberTowards(
      this.lanePosition,
      this.lane,
      deltaSeconds / LANE_CHANGE_SECONDS,
    );
    this.jumpProgress = Math.min(1, this.jumpProgress + deltaSeconds / JUMP_SECONDS);
    this.speedGain += params.speedIncrease * deltaSeconds;
    const forward = (params.speed + this.speedGain) * deltaSeconds;
    const sideways = (this.lanePosition - previousLanePosition) * params.laneWidth;
    const rise = this.getJumpHeight() - previousHeight;
    this.distance += forward;
    this.entity.translate(
      this.world.dimension === '2d'
        ? setVector(offset, forward, sideways + rise, 0)
        : setVector(offset, sideways, rise, -forward),
    );
  }

  getLane(): number {
    return this.lane;
  }

  getDistance(): number {
    return this.distance;
  }

  private getJumpHeight(): number {
    return 4 * this.params.jumpHeight * this.jumpProgress * (1 - this.jumpProgress);
  }

  private readInput(): void {
    const { params, world } = this;
    const is2d = world.dimension === '2d';
    const direction = this.directionInput.readPressed(world.game, params.moveAction);
    const laneChange =
      Number(direction === (is2d ? 'up' : 'right')) -
      Number(direction === (is2d ? 'down' : 'left'));
    const lane = clamp(this.lane + laneChange, 0, params.laneCount - 1);
    if (lane !== this.lane) this.raiseEvent('laneChanged', (this.lane = lane));
    const isJumpPressed =
      direction === (is2d ? 'right' : 'up') || world.game.input.wasActionPressed(params.jumpAction);
    if (!isJumpPressed || this.jumpProgress < 1 || params.jumpHeight === 0) return;
    this.jumpProgress = 0;
    this.raiseEvent('jumped');
  }
}
