import type { Body } from './Body';

/** One body's side of its contact with `other`. The `ContactTracker` reuses it after the contact ends. */
export class Contact {
  other!: Body;
  /** The side of `other`. */
  opposite!: Contact;
  /** The number of touching collider pairs. */
  pairCount = 0;
  previous: Contact | null = null;
  next: Contact | null = null;
}

/** The contacts of one body, oldest first. A loop follows `next` from `first`. Handlers cannot change it. */
export class ContactList {
  first: Contact | null = null;
  length = 0;
  private last: Contact | null = null;

  append(contact: Contact): void {
    contact.previous = this.last;
    contact.next = null;
    if (this.last) this.last.next = contact;
    else this.first = contact;
    this.last = contact;
    this.length += 1;
  }

  remove({ previous, next }: Contact): void {
    if (previous) previous.next = next;
    else this.first = next;
    if (next) next.previous = previous;
    else this.last = previous;
    this.length -= 1;
  }
}

/** Returns the side of `body`, or null if the two do not touch. */
export function findContact(body: Body, other: Body): Contact | null {
  // The ground can have thousands of contacts.
  if (body.contacts.length > other.contacts.length)
    return findContact(other, body)?.opposite ?? null;
  let contact = body.contacts.first;
  while (contact && contact.other !== other) contact = contact.next;
  return contact;
}
