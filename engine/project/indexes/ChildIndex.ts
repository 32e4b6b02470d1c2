import type { ElementRecord } from '../records/element';
import { SiblingList } from './SiblingList';

/** Returns the id of the element's parent, or of its scene or prefab if it is a root. */
export function getParentKey(element: ElementRecord): string {
  return element.parentId ?? element.containerId;
}

function addToCount(counts: Map<string, number>, name: string, difference: number): void {
  const key = name.toLowerCase();
  const count = (counts.get(key) ?? 0) + difference;
  if (count > 0) counts.set(key, count);
  else counts.delete(key);
}

/** The children of each element, scene and prefab. */
export class ChildIndex {
  private readonly listsByParentKey = new Map<string, SiblingList>();
  /** How many children have each lowercase name. A parent has an entry from its first query on. */
  private readonly nameCountsByParentKey = new Map<string, Map<string, number>>();

  constructor(private readonly getElement: (id: string) => ElementRecord) {}

  /** Returns undefined if the parent has no children. */
  findChildren(parentKey: string): SiblingList | undefined {
    return this.listsByParentKey.get(parentKey);
  }

  hasChildNamed(parentKey: string, name: string): boolean {
    let counts = this.nameCountsByParentKey.get(parentKey);
    if (!counts) {
      counts = new Map();
      for (const id of this.findChildren(parentKey)?.listIds() ?? [])
        addToCount(counts, this.getElement(id).name, 1);
      this.nameCountsByParentKey.set(parentKey, counts);
    }
    return counts.has(name.toLowerCase());
  }

  /** `previous` is undefined for an addition, and `element` for a removal. */
  updateElement(previous: ElementRecord | undefined, element: ElementRecord | undefined): void {
    const hasSameParent = previous && element && getParentKey(previous) === getParentKey(element);
    if (!hasSameParent || previous.order !== element.order) {
      if (previous) this.removeChild(previous);
      if (element) this.addChild(element);
    }
    if (!hasSameParent || previous.name !== element.name) {
      if (previous) this.countName(previous, -1);
      if (element) this.countName(element, 1);
    }
  }

  private addChild(element: ElementRecord): void {
    const parentKey = getParentKey(element);
    let siblings = this.listsByParentKey.get(parentKey);
    if (!siblings) this.listsByParentKey.set(parentKey, (siblings = new SiblingList()));
    siblings.addSibling(element);
  }

  private removeChild(element: ElementRecord): void {
    const parentKey = getParentKey(element);
    const siblings = this.listsByParentKey.get(parentKey);
    if (siblings?.length === 1) this.listsByParentKey.delete(parentKey);
    else siblings?.removeSibling(element);
  }

  private countName(element: ElementRecord, difference: number): void {
    const counts = this.nameCountsByParentKey.get(getParentKey(element));
    if (counts) addToCount(counts, element.name, difference);
  }
}
