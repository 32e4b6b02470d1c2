import type { Vector3 } from '../../project/primitives';
import { copyVector, createVector, ORIGIN, scaleVector } from '../vectorMath';
import type { World } from '../world/World';
import type { Body } from './Body';
import type { ContactListener } from './physicsBackend';

interface ContactEvent {
  first: Body;
  second: Body;
  isBegin: boolean;
  normal: Vector3;
  impulse: number;
}

const normal = createVector();

function setContactCount(body: Body, other: Body, count: number): void {
  if (count > 0) (body.contactCounts ??= new Map()).set(other, count);
  else body.contactCounts?.delete(other);
}

/** Turns contacts between colliders into one begin and one end for each pair of bodies, raised after the step. */
export class ContactTracker implements ContactListener {
  /** A pool: only the first `eventCount` are pending. */
  private readonly events: ContactEvent[] = [];
  private eventCount = 0;

  constructor(private readonly world: World) {}

  beginContact(first: Body, second: Body, contactNormal: Vector3, impulse: number): void {
    const isOwnSensor =
      (first.settings.sensor || second.settings.sensor) &&
      (first.entity.isWithin(second.entity) || second.entity.isWithin(first.entity));
    if (isOwnSensor || first.isRemoved || second.isRemoved) return;
    if (this.changeCount(first, second, 1) === 1)
      return this.addEvent(first, second, true, contactNormal, impulse);
    // Several colliders of the two bodies met in this step: the impulse is their sum.
    const latest = this.events[this.eventCount - 1];
    if (latest?.isBegin && latest.first === first && latest.second === second)
      latest.impulse += impulse;
  }

  endContact(first: Body, second: Body): void {
    if (first.contactCounts?.has(second) && this.changeCount(first, second, -1) === 0)
      this.addEvent(first, second, false, ORIGIN, 0);
  }

  endAllContacts(body: Body): void {
    for (const [other, count] of body.contactCounts ?? []) {
      this.changeCount(body, other, -count);
      this.addEvent(body, other, false, ORIGIN, 0);
    }
  }

  dispatchEvents(): void {
    for (let index = 0; index < this.eventCount; index += 1) this.dispatchEvent(this.events[index]);
    this.eventCount = 0;
  }

  private dispatchEvent(event: ContactEvent): void {
    const { first, second, isBegin, impulse } = event;
    // What an earlier handler of this step destroyed hits nothing more.
    if (isBegin && (first.entity.isDestroyed || second.entity.isDestroyed)) return;
    const isOverlap = first.settings.sensor || second.settings.sensor;
    const eventKey = isOverlap
      ? isBegin
        ? 'overlapBegin'
        : 'overlapEnd'
      : isBegin
        ? 'collisionBegin'
        : 'collisionEnd';
    const { events, scripts } = this.world;
    // Both entities learn of the contact, even if the first one's handler destroys the second.
    const isSecondActive = second.entity.isActive;
    if (first.entity.isActive)
      events.raiseContact(
        eventKey,
        first.entity,
        second.entity,
        scaleVector(copyVector(normal, event.normal), -1),
        impulse,
      );
    if (isSecondActive)
      events.raiseContact(
        eventKey,
        second.entity,
        first.entity,
        copyVector(normal, event.normal),
        impulse,
      );
    for (let index = 0; index < scripts.sceneSubscriptions.length; index += 1) {
      const subscription = scripts.sceneSubscriptions[index];
      if (subscription.handler.eventKey !== eventKey || !subscription.isListening) continue;
      const other = subscription.matchesFilter(second.entity) ? second.entity : first.entity;
      if (subscription.matchesFilter(other))
        scripts.invoke(
          subscription,
          other,
          scaleVector(copyVector(normal, event.normal), other === first.entity ? 1 : -1),
          impulse,
        );
    }
  }

  private changeCount(first: Body, second: Body, change: number): number {
    const count = (first.contactCounts?.get(second) ?? 0) + change;
    setContactCount(first, second, count);
    setContactCount(second, first, count);
    return count;
  }

  private addEvent(
    first: Body,
    second: Body,
    isBegin: boolean,
    contactNormal: Vector3,
    impulse: number,
  ): void {
    const event = (this.events[this.eventCount++] ??= {
      first,
      second,
      isBegin,
      impulse,
      normal: createVector(),
    });
    event.first = first;
    event.second = second;
    event.isBegin = isBegin;
    event.impulse = impulse;
    copyVector(event.normal, contactNormal);
  }
}
