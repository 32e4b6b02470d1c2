import type { SceneEntry } from '@glowsmith/engine/editor/scene/SceneIndex';

/** What the 2D and the 3D painter of a `SceneIndex` have in common. */
export interface ScenePainter {
  /** Takes the ids of the entries that were added, replaced or removed. */
  updateEntries(ids: Iterable<string>): void;
  /** Runs the emitters among `entries`. Returns whether there are any. */
  animateParticles(entries: readonly SceneEntry[], elapsedSeconds: number): boolean;
  dispose(): void;
}
