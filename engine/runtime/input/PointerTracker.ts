import type { CoreEventKey, SwipeDirection } from '../../catalog/gameplay/coreEvents';
import type { Vector3 } from '../../project/primitives';
import { removeItem } from '../arrays';
import type { Game } from '../Game';
import { createVector, ORIGIN, subtractVector } from '../vectorMath';
import type { Entity } from '../world/Entity';
import type { PointerInput } from './inputEvents';
import { pickEntity } from './pickEntity';

// Distances are in pixels of the design resolution.
const MAX_TAP_DISTANCE = 30;
const MIN_SWIPE_DISTANCE = 90;

/** A finger or mouse button that is down on the world. Positions are in viewport pixels. */
export interface Pointer {
  readonly id: number;
  readonly startX: number;
  readonly startY: number;
  x: number;
  y: number;
  /** The movement since the previous step, in pixels of the design resolution. */
  deltaX: number;
  deltaY: number;
  /** The entity that the press landed on, among those that listen. */
  target: Entity | null;
  isDown: boolean;
  isCanceled: boolean;
  /** Whether it has moved too far to be a tap. */
  isDragging: boolean;
  hasSwiped: boolean;
}

/** Turns pointer input into taps, drags and swipes. */
export class PointerTracker {
  /** In the order of pressing. Pointers that a widget consumed are absent. */
  readonly active: Pointer[] = [];
  /** The pointer that went down since the previous step, even if it has lifted again. */
  pressed: Pointer | null = null;
  /** The swipe since the previous step. */
  swipe: SwipeDirection | null = null;
  latest: Pointer | null = null;

  private readonly consumedIds = new Set<number>();

  constructor(private readonly game: Game) {}

  listTrackedIds(): number[] {
    return [...this.consumedIds, ...this.active.map(({ id }) => id)];
  }

  /** In 3D the position is on a plane through `planePoint`. */
  getWorldPosition({ x, y }: Pointer, result: Vector3, planePoint = ORIGIN): Vector3 {
    return this.game.world.camera.convertScreenPoint(x, y, planePoint, result);
  }

  applyEvent(event: PointerInput): void {
    const isConsumed = this.game.interfaceLayer.handlePointer(event);
    const pointer = this.active.find(({ id }) => id === event.id);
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
      this.active[index].deltaX = this.active[index].deltaY = 0;
  }

  /** A finger that stays down across a scene change neither taps nor drags in the new scene. */
  forgetTargets(): void {
    this.active.length = 0;
    this.latest = null;
  }

  private pressPointer({ id, x, y }: PointerInput): void {
    const { world } = this.game;
    const target = pickEntity(world, x, y);
    const pointer = {
      id,
      x,
      y,
      startX: x,
      startY: y,
      deltaX: 0,
      deltaY: 0,
      target,
      isDown: true,
      isCanceled: false,
      isDragging: false,
      hasSwiped: false,
    };
    this.active.push(pointer);
    this.pressed = this.latest = pointer;
    for (const behavior of target?.behaviors ?? [])
      if (behavior.isRunning()) behavior.onPress?.(pointer);
    this.raiseOnTarget('press', pointer);
    world.events.broadcast('screenPress', this.getWorldPosition(pointer, createVector()));
  }

  private movePointer(pointer: Pointer, { x, y }: PointerInput): void {
    if (x === pointer.x && y === pointer.y) return;
    const { scale } = this.game.cameraView.viewport;
    const previousPosition = this.getTargetPosition(pointer);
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
        subtractVector(this.getTargetPosition(pointer), previousPosition),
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
    removeItem(this.active, pointer);
    for (const behavior of pointer.target?.behaviors ?? [])
      if (behavior.isRunning()) behavior.onRelease?.(pointer);
    this.raiseOnTarget('release', pointer);
    if (!isCanceled && !pointer.isDragging) this.raiseOnTarget('tap', pointer);
    this.game.events.broadcast('screenRelease', this.getWorldPosition(pointer, createVector()));
  }

  private raiseOnTarget(eventKey: CoreEventKey, pointer: Pointer, offset?: Vector3): void {
    const position = this.getTargetPosition(pointer);
    if (pointer.target) this.game.events.raise(eventKey, pointer.target, position, offset);
    this.game.events.raise(eventKey, null, position, offset);
  }

  private getTargetPosition(pointer: Pointer): Vector3 {
    return this.getWorldPosition(
      pointer,
      createVector(),
      pointer.target?.getPosition(createVector()),
    );
  }
}
