import type { Vector3 } from '../../project/primitives';
import type { Part } from './modelDocument';

/** A library of boolean operations. */
export interface SolidKernel<Solid> {
  /** How far two flush faces must overlap, in metres, for the kernel to treat them as touching. */
  readonly flushMargin: number;
  /** The solid is in world space. */
  createSolid(part: Part): Solid;
  uniteSolids(solids: readonly Solid[]): Solid;
  subtractSolids(solid: Solid, cutters: readonly Solid[]): Solid;
  /** In cubic metres. */
  measureVolume(solid: Solid): number;
  /** Returns three corners for each triangle. */
  listCorners(solid: Solid): Vector3[];
}
