import type { SwipeDirection } from '../../catalog/gameplay/coreEvents';
import { SWIPE_DIRECTIONS } from '../../catalog/gameplay/coreEvents';
import { OTHER } from '../../catalog/gameplay/functionGroups';
import type { Vector3 } from '../../project/primitives';
import { TIME_TOLERANCE } from '../../runtime/limits';
import type { CastFilter } from '../../runtime/physics/PhysicsQueries';
import { addVector, createVector, scaleVector, setVector } from '../../runtime/vectorMath';
import type { Entity } from '../../runtime/world/Entity';
import type { BehaviorFunctions } from '../Behavior';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { DirectionInput } from '../shared/DirectionInput';
import { findTaggedAt, makeKinematic } from '../shared/locomotion';
import {
  declareAction,
  declareDistance,
  declareDuration,
  declareTag,
  POSITIVE,
} from '../shared/parameters';

const declaration = declareBehavior({
  key: 'gridMovement',
  icon: 'grid-2x2',
  category: 'playerControl',
  writesPosition: true,
  body: { type: 'kinematic' },
  properties: {
    cellSize: declareDistance(1, POSITIVE),
    stepDuration: declareDuration(0.15),
    // Empty means every solid body.
    blockingTag: declareTag(),
    pushableTag: declareTag('crate'),
    moveAction: declareAction('move'),
  },
  events: { moved: [], blocked: [OTHER] },
  functions: {
    moveCell: {
      parameters: [
        { name: 'direction', type: 'option', options: SWIPE_DIRECTIONS, default: 'right' },
      ],
    },
  },
});

const STICK_BY_DIRECTION = {
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
  up: { x: 0, y: 1 },
  down: { x: 0, y: -1 },
};
const PROBE_CELL_FRACTION = 0.2;
/** How long the stick must be held before it repeats. */
const REPEAT_DELAY_SECONDS = 0.25;

const position = createVector();

export class GridMovement
  extends Behavior<typeof declaration>
  implements BehaviorFunctions<typeof declaration>
{
  static readonly declaration = declaration;
  private readonly directionInput = new DirectionInput();
  private readonly stepOffset = createVector();
  private readonly obstacleFilter: CastFilter = { source: this.entity, tag: '' };
  private queuedDirection: SwipeDirection | null = null;
  private crate: Entity | null = null;
  private progress = 1;
  private heldSeconds = 0;

  override start(): void {
    makeKinematic(this.entity);
  }

  override update(deltaSeconds: number): void {
    const { directionInput, params } = this;
    const pressedDirection = directionInput.readPressed(this.world.game, params.moveAction);
    this.heldSeconds = pressedDirection ? 0 : this.heldSeconds + deltaSeconds;
    this.queuedDirection = pressedDirection ?? this.queuedDirection;
    if (this.progress === 1) {
      const direction =
        this.queuedDirection ??
        (this.heldSeconds > REPEAT_DELAY_SECONDS ? directionInput.held : null);
      this.queuedDirection = null;
      if (!direction || !this.beginStep(direction)) return;
    }
    const progress = Math.min(
      1,
      this.progress + deltaSeconds / params.stepDuration + TIME_TOLERANCE,
    );
    this.entity.translate(this.stepOffset, progress - this.progress);
    if (this.crate?.isActive) this.crate.translate(this.stepOffset, progress - this.progress);
    this.progress = progress;
    if (progress === 1) this.raiseEvent('moved');
  }

  moveCell(direction: SwipeDirection): void {
    this.queuedDirection = direction;
  }

  private beginStep(direction: SwipeDirection): boolean {
    const { entity, params, stepOffset } = this;
    const { x, y } = STICK_BY_DIRECTION[direction];
    scaleVector(
      this.world.dimension === '2d'
        ? setVector(stepOffset, x, y, 0)
        : setVector(stepOffset, x, 0, -y),
      params.cellSize,
    );
    addVector(entity.getPosition(position), stepOffset);
    this.crate = findTaggedAt(entity, params.pushableTag, position);
    if (this.crate) addVector(position, stepOffset);
    const obstacle =
      (this.crate && findTaggedAt(this.crate, params.pushableTag, position)) ??
      this.findObstacle(position);
    if (obstacle) {
      this.heldSeconds = 0;
      this.raiseEvent('blocked', obstacle);
      return false;
    }
    if (this.crate) makeKinematic(this.crate);
    this.progress = 0;
    return true;
  }

  private findObstacle(cellCenter: Vector3): Entity | null {
    const { entity: source, params } = this;
    this.obstacleFilter.tag = params.blockingTag;
    const bodies = this.world.physics.queries.listBodiesInSphere(
      cellCenter,
      params.cellSize * PROBE_CELL_FRACTION,
      this.obstacleFilter,
    );
    return bodies.getOptional(0)?.entity ?? findTaggedAt(source, params.blockingTag, cellCenter);
  }
}
