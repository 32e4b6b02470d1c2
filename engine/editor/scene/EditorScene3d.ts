import type { Camera, Scene } from 'three';

import type { SceneRecord } from '../../project/records/scene';
import type { AssetCache3d } from '../../render/3d/AssetCache3d';
import { Scene3d } from '../../render/3d/Scene3d';
import { SLICE_MILLISECONDS } from '../../tasks/steps';
import { getBackdropScene } from './backdrop';
import { ParticlePreviews } from './ParticlePreviews';
import type { SceneEntry, SceneIndex } from './SceneIndex';

/**
 * - `addingElements`: do not render yet. Each light that is added later would recompile every shader.
 * - `partial`: the scene can be rendered, and further frames add tile chunks or loaded assets to it.
 */
export type BuildStatus = 'addingElements' | 'partial' | 'complete';

/** Keeps a three.js scene in step with a `SceneIndex`, and builds its new elements over several frames. */
export class EditorScene3d {
  readonly scene: Scene;
  private readonly scene3d: Scene3d;
  private readonly particles = new ParticlePreviews('3d');
  /** The entries that have yet to be added. Each is read when it is added, so it includes later edits. */
  private readonly queuedIds: Set<string>;
  private readonly addedIds = new Set<string>();
  private isAddingElements = false;
  private backdrop: SceneRecord | null = null;

  constructor(
    private readonly index: SceneIndex,
    assets: AssetCache3d,
  ) {
    this.scene3d = new Scene3d(index.reader, assets);
    this.scene = this.scene3d.scene;
    this.queuedIds = new Set(index.listAllIds());
  }

  /** Takes the ids of the entries that were added, replaced or removed. */
  updateEntries(ids: Iterable<string>): void {
    for (const id of ids) {
      if (!this.addedIds.has(id) && this.index.findEntry(id)?.isVisible) this.queuedIds.add(id);
      else this.applyEntry(id);
    }
  }

  /** Runs the emitters among `entries`. Returns whether there are any. */
  animateParticles(entries: readonly SceneEntry[], elapsedSeconds: number): boolean {
    const animatedIds = this.particles.advance(entries, elapsedSeconds);
    this.updateEntries(animatedIds);
    return animatedIds.length > 0;
  }

  /** Call it before each render. It spends at most one slice on building. */
  prepareFrame(camera: Camera): BuildStatus {
    const backdrop = getBackdropScene(this.index);
    if (backdrop !== this.backdrop) this.scene3d.setEnvironment((this.backdrop = backdrop));
    const deadline = Date.now() + SLICE_MILLISECONDS;
    const hasTime = (): boolean => Date.now() < deadline;
    const wasAddingElements = this.isAddingElements;
    this.addQueuedEntries(hasTime);
    this.isAddingElements = this.queuedIds.size > 0;
    // After the last of several slices, the first render gets its own frame, since it compiles shaders.
    if (this.isAddingElements || wasAddingElements) return 'addingElements';
    return this.scene3d.prepareFrame(camera, hasTime) ? 'complete' : 'partial';
  }

  dispose(): void {
    this.scene3d.dispose();
  }

  private addQueuedEntries(hasTime: () => boolean): void {
    for (const id of this.queuedIds) {
      if (!hasTime()) return;
      this.queuedIds.delete(id);
      this.applyEntry(id);
    }
  }

  private applyEntry(id: string): void {
    const entry = this.index.findEntry(id);
    if (!entry?.isVisible) {
      this.addedIds.delete(id);
      this.scene3d.removeElement(id);
      return;
    }
    this.addedIds.add(id);
    const { element } = entry;
    const visual = this.scene3d.setElement(id, element, entry.worldMatrix);
    if (visual?.kind === 'particles' && element.kind === 'particles')
      visual.setParticles(this.particles.getEmitter(entry, element.props));
  }
}
