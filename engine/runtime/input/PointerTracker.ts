import type { CoreEventKey, SwipeDirection } from '../../catalog/gameplay/coreEvents';
import type { Vector3 } from '../../project/primitives';
import type { Game } from '../Game';
import { PooledList } from '../PooledList';
import { SmallSet } from '../SmallSet';
import { createVector, ORIGIN, subtractVector } from '../vectorMath';
import type { PointerInput } from './inputEvents';
import { pickEntity } from './pickEntity';
import { Pointer } from './Pointer';

// Distances are in pixels of the design resolution.
const MAX_TAP_DISTANCE = 30;
const MIN_SWIPE_DISTANCE = 90;

// Pointer events do not nest, so their payloads can share these.
const position = createVector();
const previousPosition = createVector();
const dragOffset = createVector();
const targetPosition = createVector();

function createPointer(): Pointer {
  return new Pointer();
}

function isInUse({ isDown, referenceCount }: Pointer): boolean {
  return isDown || referenceCount > 0;
}

/** Turns pointer input into taps, drags and swipes. */
export class PointerTracker {
  /** In the order of pressing. Pointers that a widget consumed are absent. */
  readonly active = new SmallSet<Pointer>();
  /** The pointer that went down since the previous step, even if it has lifted again. */
  pressed: Pointer | null = null;
  /** The swipe since the previous step. */
  swipe: SwipeDirection | null = null;
  latest: Pointer | null = null;

  private readonly consumedIds = new SmallSet<number>();
  private pool = new PooledList(createPointer);

  constructor(private readonly game: Game) {}

  listTrackedIds(): number[] {
    return [...this.consumedIds.toArray(), ...this.active.toArray().map(({ id }) => id)];
  }

  /** In 3D the position is on a plane through `planePoint`. */
  getWorldPosition({ x, y }: Pointer, result: Vector3, planePoint = ORIGIN): Vector3 {
    return this.game.world.camera.convertScreenPoint(x, y, planePoint, result);
  }

  applyEvent(event: PointerInput): void {
    const isConsumed = this.game.interfaceLayer.handlePointer(event);
    const pointer = this.findActive(event.id);
    if (event.phase === 'press') {
      if (pointer) this.liftPointer(pointer, true);
      if (isConsumed) this.consumedIds.add(event.id);
      else this.pressPointer(event);
      return;
    }
    if (event.phase !== 'move') this.consumedIds.delete(event.id);
    if (pointer && event.phase !== 'cancel') this.movePointer(pointer, event);
    if (pointer && event.phase !== 'move') this.liftPointer(pointer, event.phase === 'cancel');
  }

  finishStep(): void {
    this.pressed = null;
    this.swipe = null;
    for (let index = 0; index < this.active.length; index += 1)
      this.active.get(index).deltaX = this.active.get(index).deltaY = 0;
  }

  /** A finger that stays down across a scene change neither taps nor drags in the new scene. */
  forgetTargets(): void {
    this.active.truncate(0);
    // The pointers refer to entities of the ending scene, whose behaviors never release them.
    this.pool = new PooledList(createPointer);
    this.latest = null;
  }

  private findActive(id: number): Pointer | null {
    for (let index = 0; index < this.active.length; index += 1)
      if (this.active.get(index).id === id) return this.active.get(index);
    return null;
  }

  private pressPointer(event: PointerInput): void {
    const { world } = this.game;
    this.pool.retain(isInUse);
    const pointer = this.pool.append();
    pointer.beginPress(event, pickEntity(world, event.x, event.y));
    this.active.add(pointer);
    this.pressed = this.latest = pointer;
    this.notifyBehaviors('onPress', pointer);
    this.raiseOnTarget('press', pointer);
    world.events.broadcast('screenPress', this.getWorldPosition(pointer, position));
  }

  private movePointer(pointer: Pointer, { x, y }: PointerInput): void {
    if (x === pointer.x && y === pointer.y) return;
    const { scale } = this.game.cameraView.viewport;
    this.getTargetPosition(pointer, previousPosition);
    pointer.deltaX += (x - pointer.x) / scale;
    pointer.deltaY += (y - pointer.y) / scale;
    pointer.x = x;
    pointer.y = y;
    const offsetX = (x - pointer.startX) / scale;
    const offsetY = (y - pointer.startY) / scale;
    const distance = Math.hypot(offsetX, offsetY);
    pointer.isDragging ||= distance > MAX_TAP_DISTANCE;
    if (pointer.isDragging)
      this.raiseOnTarget(
        'drag',
        pointer,
        subtractVector(this.getTargetPosition(pointer, dragOffset), previousPosition),
      );
    if (pointer.hasSwiped || distance < MIN_SWIPE_DISTANCE) return;
    // Recognizing a swipe before the finger lifts makes lane changes immediate.
    pointer.hasSwiped = true;
    if (Math.abs(offsetX) > Math.abs(offsetY)) this.swipe = offsetX > 0 ? 'right' : 'left';
    else this.swipe = offsetY > 0 ? 'down' : 'up';
    this.game.events.broadcast('swipe', this.swipe);
  }

  private liftPointer(pointer: Pointer, isCanceled: boolean): void {
    pointer.isDown = false;
    pointer.isCanceled = isCanceled;
    this.active.delete(pointer);
    this.notifyBehaviors('onRelease', pointer);
    this.raiseOnTarget('release', pointer);
    if (!isCanceled && !pointer.isDragging) this.raiseOnTarget('tap', pointer);
    this.game.events.broadcast('screenRelease', this.getWorldPosition(pointer, position));
  }

  private notifyBehaviors(hookName: 'onPress' | 'onRelease', pointer: Pointer): void {
    const { target } = pointer;
    for (let index = 0; target && index < target.behaviors.length; index += 1) {
      const behavior = target.behaviors[index];
      if (behavior.isRunning()) behavior[hookName]?.(pointer);
    }
  }

  private raiseOnTarget(eventKey: CoreEventKey, pointer: Pointer, offset?: Vector3): void {
    this.getTargetPosition(pointer, position);
    if (pointer.target) this.game.events.raise(eventKey, pointer.target, position, offset);
    this.game.events.raise(eventKey, null, position, offset);
  }

  private getTargetPosition(pointer: Pointer, result: Vector3): Vector3 {
    return this.getWorldPosition(pointer, result, pointer.target?.getPosition(targetPosition));
  }
}
