import { ReusableList } from '../ReusableList';
import type { Body } from './Body';

/** Maps a backend's collider keys to bodies. A removed collider stays known for the step that reports its last contacts. */
export class ColliderOwners {
  private readonly bodiesByKey = new Map<number, Body>();
  private readonly removedKeys = new ReusableList<number>();

  add(key: number, body: Body): void {
    this.bodiesByKey.set(key, body);
  }

  remove(key: number): void {
    this.removedKeys.push(key);
  }

  find(key: number): Body | undefined {
    return this.bodiesByKey.get(key);
  }

  finishStep(): void {
    for (let index = 0; index < this.removedKeys.length; index += 1)
      this.bodiesByKey.delete(this.removedKeys.get(index));
    this.removedKeys.truncate(0);
  }
}
