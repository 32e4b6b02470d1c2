import type { Bounds } from '../../math/elementBounds';
import type { Vector3 } from '../../project/primitives';
import { createBounds, getBoundsCenter, getLongestSide } from './boxes';
import { ZERO_VECTOR } from './vectors';

/** In metres. An item outside the root cell stays in the root, which every query visits. */
const ROOT_CELL_SIZE = 16384;
const MIN_CELL_SIZE = 2;

interface OctreeNode<Item> {
  center: Vector3;
  cellSize: number;
  /** Twice the cell, which holds any item that is centred in the cell and no larger than it. */
  looseBounds: Bounds;
  boundsByItem: Map<Item, Bounds>;
  parent: OctreeNode<Item> | null;
  childrenByOctant: Map<number, OctreeNode<Item>>;
}

function createNode<Item>(
  center: Vector3,
  cellSize: number,
  parent: OctreeNode<Item> | null,
): OctreeNode<Item> {
  const looseBounds = createBounds(center, { x: 2 * cellSize, y: 2 * cellSize, z: 2 * cellSize });
  return {
    center,
    cellSize,
    looseBounds,
    boundsByItem: new Map(),
    parent,
    childrenByOctant: new Map(),
  };
}

function getOctant(center: Vector3, { x, y, z }: Vector3): number {
  return (x >= center.x ? 1 : 0) | (y >= center.y ? 2 : 0) | (z >= center.z ? 4 : 0);
}

/** A spatial index whose depth is bounded, so that adding, moving and removing an item take constant time. */
export class LooseOctree<Item> {
  private readonly root = createNode<Item>(ZERO_VECTOR, ROOT_CELL_SIZE, null);
  private readonly nodesByItem = new Map<Item, OctreeNode<Item>>();

  /** Adds `item`, or moves it. */
  setItem(item: Item, bounds: Bounds): void {
    const node = this.findOrCreateNode(bounds);
    node.boundsByItem.set(item, bounds);
    if (this.nodesByItem.get(item) === node) return;
    this.removeItem(item);
    this.nodesByItem.set(item, node);
  }

  removeItem(item: Item): void {
    let node = this.nodesByItem.get(item);
    this.nodesByItem.delete(item);
    node?.boundsByItem.delete(item);
    while (node?.parent && node.boundsByItem.size === 0 && node.childrenByOctant.size === 0) {
      node.parent.childrenByOctant.delete(getOctant(node.parent.center, node.center));
      node = node.parent;
    }
  }

  /** Lists the items whose bounds pass `intersects`, which must also pass any box around such bounds. */
  queryItems(intersects: (bounds: Bounds) => boolean): Item[] {
    const items: Item[] = [];
    function visitNode(node: OctreeNode<Item>): void {
      node.boundsByItem.forEach((bounds, item) => {
        if (intersects(bounds)) items.push(item);
      });
      node.childrenByOctant.forEach((child) => {
        if (intersects(child.looseBounds)) visitNode(child);
      });
    }
    visitNode(this.root);
    return items;
  }

  private findOrCreateNode(bounds: Bounds): OctreeNode<Item> {
    const center = getBoundsCenter(bounds);
    const minCellSize = Math.max(getLongestSide(bounds), MIN_CELL_SIZE);
    let node = this.root;
    if (Math.max(Math.abs(center.x), Math.abs(center.y), Math.abs(center.z)) > ROOT_CELL_SIZE / 2)
      return node;
    while (node.cellSize / 2 >= minCellSize) {
      const octant = getOctant(node.center, center);
      let child = node.childrenByOctant.get(octant);
      if (!child) {
        const offset = node.cellSize / 4;
        const { x, y, z } = node.center;
        const childCenter = {
          x: x + (octant & 1 ? offset : -offset),
          y: y + (octant & 2 ? offset : -offset),
          z: z + (octant & 4 ? offset : -offset),
        };
        child = createNode(childCenter, node.cellSize / 2, node);
        node.childrenByOctant.set(octant, child);
      }
      node = child;
    }
    return node;
  }
}
