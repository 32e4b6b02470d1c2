import type { Vector3 } from '../../project/primitives';
import type { Transaction } from '../../project/ProjectReader';

/** A draggable point. Positions and directions are in world space. */
export interface PointHandle {
  /** An insertion lies between two vertices, and adds one there when it is touched. */
  role: 'vertex' | 'insertion' | 'face' | 'anchor';
  position: Vector3;
  /** The index that the vertex has, or gets. */
  pointIndex?: number;
  /** Without one, the handle moves in the plane of a free drag. */
  constraint?: { type: 'line'; direction: Vector3 } | { type: 'plane'; normal: Vector3 };
  /** Writes the state that the set was created from, with this handle at `position`. */
  moveTo(transaction: Transaction, position: Vector3): void;
}

export interface HandleSet {
  subject: 'collider' | 'path' | 'joint';
  handles: PointHandle[];
  outlines: Vector3[][];
  /** Absent if no vertex can be removed. */
  removeVertex?(transaction: Transaction, pointIndex: number): void;
}
