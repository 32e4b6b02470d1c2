import { compareOrder } from '../primitives';
import { findPartitionIndex } from './findPartitionIndex';

export interface Sibling {
  id: string;
  order: string;
}

/** A longer page is split in two, so a write moves at most this many items. */
export const MAX_PAGE_LENGTH = 64;

function getLastItem<Item>(items: readonly Item[]): Item {
  return items[items.length - 1];
}

/** The children of one parent in tree order, kept in pages that are found by binary search. */
export class SiblingList {
  length = 0;
  /** No page is empty. */
  private readonly pages: Sibling[][] = [];
  private cachedIds: string[] | null = null;

  /** The array keeps its identity until the next write. */
  listIds(): readonly string[] {
    if (this.cachedIds) return this.cachedIds;
    const ids: string[] = [];
    for (const page of this.pages) for (const { id } of page) ids.push(id);
    return (this.cachedIds = ids);
  }

  findLastId(): string | null {
    return this.length > 0 ? getLastItem(getLastItem(this.pages)).id : null;
  }

  /** Returns the id before (`direction` -1) or after (1) `sibling`, which must be in the list. */
  findAdjacentId(sibling: Sibling, direction: -1 | 1): string | null {
    const pageIndex = this.findPageIndex(sibling);
    const page = this.pages[pageIndex];
    const adjacent =
      page[findItemIndex(page, sibling) + direction] ??
      this.pages[pageIndex + direction]?.at(direction < 0 ? -1 : 0);
    return adjacent?.id ?? null;
  }

  addSibling(sibling: Sibling): void {
    this.cachedIds = null;
    this.length += 1;
    if (this.length === 1) return void this.pages.push([sibling]);
    const pageIndex = this.findPageIndex(sibling);
    const page = this.pages[pageIndex];
    if (isBefore(getLastItem(page), sibling)) page.push(sibling);
    else page.splice(findItemIndex(page, sibling), 0, sibling);
    if (page.length > MAX_PAGE_LENGTH)
      this.pages.splice(pageIndex + 1, 0, page.splice(MAX_PAGE_LENGTH / 2));
  }

  /** `sibling` must be in the list. */
  removeSibling(sibling: Sibling): void {
    this.cachedIds = null;
    this.length -= 1;
    const pageIndex = this.findPageIndex(sibling);
    const page = this.pages[pageIndex];
    if (getLastItem(page).id === sibling.id) page.pop();
    else page.splice(findItemIndex(page, sibling), 1);
    if (page.length === 0) this.pages.splice(pageIndex, 1);
  }

  /** Returns the page that holds `sibling`, or that it belongs in. Most writes are at the end. */
  private findPageIndex(sibling: Sibling): number {
    const lastIndex = this.pages.length - 1;
    if (lastIndex === 0 || isBefore(this.pages[lastIndex][0], sibling)) return lastIndex;
    return findPartitionIndex(this.pages, (page) => isBefore(getLastItem(page), sibling));
  }
}

function isBefore(first: Sibling, second: Sibling): boolean {
  return compareOrder(first, second) < 0;
}

function findItemIndex(page: readonly Sibling[], sibling: Sibling): number {
  return findPartitionIndex(page, (item) => isBefore(item, sibling));
}
