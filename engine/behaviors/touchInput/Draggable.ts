import { OTHER } from '../../catalog/gameplay/functionGroups';
import type { Vector3 } from '../../project/primitives';
import type { Pointer } from '../../runtime/input/Pointer';
import { PointerReference } from '../../runtime/input/Pointer';
import {
  addVector,
  copyVector,
  createVector,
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
import { DragJoint } from './DragJoint';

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

const goal = createVector();
const position = createVector();

export class Draggable
  extends Behavior<typeof declaration>
  implements BehaviorFunctions<typeof declaration>
{
  static readonly declaration = declaration;
  private readonly pointer = new PointerReference();
  private joint: DragJoint | null = null;
  private readonly startPosition = createVector();
  private readonly grabOffset = createVector();

  override onPress(pointer: Pointer): void {
    if (this.pointer.current) return;
    this.pointer.current = pointer;
    this.entity.getPosition(this.startPosition);
    subtractVector(
      copyVector(this.grabOffset, this.startPosition),
      this.world.game.input.pointers.getWorldPosition(pointer, goal, this.startPosition),
    );
    this.raiseEvent('grabbed');
  }

  override update(): void {
    const { entity } = this;
    const pointer = this.pointer.current;
    if (!pointer) return;
    if (!pointer.isDown) return this.onRelease(pointer);
    this.computeGoal(pointer);
    if (!entity.body?.isDynamic()) return entity.setPosition(goal);
    this.joint ??= new DragJoint(entity.body, this.getGripOffset());
    this.joint.pullTowards(goal);
  }

  override onRelease(pointer: Pointer): void {
    const { entity, params } = this;
    if (pointer !== this.pointer.current) return;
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
    this.pointer.current = null;
    this.joint?.destroy();
    this.joint = null;
  }

  isDragged(): boolean {
    return this.pointer.current !== null;
  }

  /** A body swings about the touched point, unless its own position must snap or keep to an axis. */
  private getGripOffset(): Vector3 {
    const isFree = this.params.snapSize === 0 && this.params.axes === 'both';
    return scaleVector(copyVector(createVector(), this.grabOffset), isFree ? -1 : 0);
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
