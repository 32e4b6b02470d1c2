import type { Vector3 } from '../../project/primitives';
import { PooledList } from '../PooledList';
import { ReusableList } from '../ReusableList';
import { copyVector, createVector, ORIGIN, scaleVector } from '../vectorMath';
import type { World } from '../world/World';
import type { Body } from './Body';
import { Contact, findContact } from './ContactList';
import type { ContactListener } from './physicsBackend';

class ContactEvent {
  first!: Body;
  second!: Body;
  isBegin = false;
  readonly normal = createVector();
  impulse = NaN;
}

const normal = createVector();

function createContactPair(): Contact {
  const contact = new Contact();
  contact.opposite = new Contact();
  contact.opposite.opposite = contact;
  return contact;
}

/** Turns contacts between colliders into one begin and one end for each pair of bodies, raised after the step. */
export class ContactTracker implements ContactListener {
  private readonly events = new PooledList(() => new ContactEvent());
  private readonly unusedContacts = new ReusableList<Contact>();

  constructor(private readonly world: World) {}

  beginContact(first: Body, second: Body, contactNormal: Vector3, impulse: number): void {
    const isOwnSensor =
      (first.settings.sensor || second.settings.sensor) &&
      (first.entity.isWithin(second.entity) || second.entity.isWithin(first.entity));
    if (isOwnSensor || first.isRemoved || second.isRemoved) return;
    const contact = findContact(first, second) ?? this.addContact(first, second);
    contact.opposite.pairCount = contact.pairCount += 1;
    if (contact.pairCount === 1) return this.addEvent(first, second, true, contactNormal, impulse);
    // Several colliders of the two bodies met in this step: the impulse is their sum.
    const latest = this.events.getLast();
    if (latest?.isBegin && latest.first === first && latest.second === second)
      latest.impulse += impulse;
  }

  endContact(first: Body, second: Body): void {
    const contact = findContact(first, second);
    if (!contact) return;
    contact.opposite.pairCount = contact.pairCount -= 1;
    if (contact.pairCount === 0) this.removeContact(first, contact);
  }

  endAllContacts(body: Body): void {
    while (body.contacts.first) this.removeContact(body, body.contacts.first);
  }

  dispatchEvents(): void {
    for (let index = 0; index < this.events.length; index += 1)
      this.dispatchEvent(this.events.get(index));
    this.events.clear();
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
    const { firstSubscription } = scripts.scene;
    for (let subscription = firstSubscription; subscription; subscription = subscription.next) {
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

  /** Returns the side of `first`, with a `pairCount` of 0. */
  private addContact(first: Body, second: Body): Contact {
    const contact = this.unusedContacts.pop() ?? createContactPair();
    contact.other = second;
    contact.opposite.other = first;
    contact.pairCount = 0;
    first.contacts.append(contact);
    second.contacts.append(contact.opposite);
    return contact;
  }

  private removeContact(body: Body, contact: Contact): void {
    body.contacts.remove(contact);
    contact.other.contacts.remove(contact.opposite);
    this.unusedContacts.push(contact);
    this.addEvent(body, contact.other, false, ORIGIN, 0);
  }

  private addEvent(
    first: Body,
    second: Body,
    isBegin: boolean,
    contactNormal: Vector3,
    impulse: number,
  ): void {
    const event = this.events.append();
    event.first = first;
    event.second = second;
    event.isBegin = isBegin;
    event.impulse = impulse;
    copyVector(event.normal, contactNormal);
  }
}
