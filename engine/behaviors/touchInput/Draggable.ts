import { OTHER } from '../../catalog/gameplay/functionGroups';
import type { Vector3 } from '../../project/primitives';
import type { Pointer } from '../../runtime/input/PointerTracker';
import {
  addVector,
  copyVector,
  createVector,
  limitLength,
  ORIGIN,
  scaleVector,
  subtractVector,
} from '../../runtime/vectorMath';
import type { BehaviorFunctions } from '../Behavior';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { AXIS_OPTIONS, restrictToAxes } from '../shared/axisLimits';
import { findTaggedAt } from '../shared/locomotion';
import { declareDistance, declareFlag, declareTag } from '../shared/parameters';

const declaration = declareBehavior({
  key: 'draggable',
  icon: 'hand',
  category: 'touchInput',
  writesPosition: true,
  properties: {
    axes: AXIS_OPTIONS,
    snapSize: declareDistance(0),
    dropTag: declareTag(),
    returnOnMiss: declareFlag(false),
    throwOnRelease: declareFlag(true),
  },
  events: { grabbed: [], dropped: [OTHER], missed: [] },
  functions: { isDragged: { returns: 'boolean' } },
});

/** A dynamic body is pulled as by a damped spring: this many times the gap, each second. */
const PULL_RATE = 20;
const MAX_PULL_SPEED = 40;

const goal = createVector();
const position = createVector();

export class Draggable
  extends Behavior<typeof declaration>
  implements BehaviorFunctions<typeof declaration>
{
  static readonly declaration = declaration;
  private pointer: Pointer | null = null;
  private readonly startPosition = createVector();
  private readonly grabOffset = createVector();

  override onPress(pointer: Pointer): void {
    if (this.pointer) return;
    this.pointer = pointer;
    this.entity.getPosition(this.startPosition);
    subtractVector(
      copyVector(this.grabOffset, this.startPosition),
      this.world.game.input.pointers.getWorldPosition(pointer, goal, this.startPosition),
    );
    this.entity.body?.setHasGravity(false);
    this.raiseEvent('grabbed');
  }

  override update(): void {
    const { entity, pointer } = this;
    if (!pointer) return;
    if (!pointer.isDown) return this.onRelease(pointer);
    this.computeGoal(pointer);
    if (entity.body?.isDynamic())
      entity.body.setVelocity(
        limitLength(
          scaleVector(subtractVector(goal, entity.getPosition(position)), PULL_RATE),
          MAX_PULL_SPEED,
        ),
      );
    else entity.setPosition(goal);
  }

  override onRelease(pointer: Pointer): void {
    const { entity, params } = this;
    if (pointer !== this.pointer) return;
    this.stop();
    if (!entity.body?.isDynamic()) entity.setPosition(this.computeGoal(pointer));
    const target = pointer.isCanceled
      ? null
      : findTaggedAt(entity, params.dropTag, entity.getPosition(position));
    const isReturning = !target && params.returnOnMiss;
    if (target || isReturning || !params.throwOnRelease) entity.body?.setVelocity(ORIGIN);
    if (isReturning) entity.teleport(this.startPosition);
    if (target) this.raiseEvent('dropped', target);
    else this.raiseEvent('missed');
  }

  override stop(): void {
    this.pointer = null;
    this.entity.body?.setHasGravity(true);
  }

  isDragged(): boolean {
    return this.pointer !== null;
  }

  private computeGoal(pointer: Pointer): Vector3 {
    const { snapSize, axes } = this.params;
    const { camera, game, dimension } = this.world;
    addVector(
      game.input.pointers.getWorldPosition(pointer, goal, this.startPosition),
      this.grabOffset,
    );
    if (snapSize > 0) {
      const secondAxis = dimension === '3d' && camera.isOverhead() ? 'z' : 'y';
      goal.x = Math.round(goal.x / snapSize) * snapSize;
      goal[secondAxis] = Math.round(goal[secondAxis] / snapSize) * snapSize;
    }
    return restrictToAxes(goal, axes, this.startPosition);
  }
}
