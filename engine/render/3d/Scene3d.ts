import type { Camera } from 'three';
import { Scene } from 'three';

import type { Matrix4 } from '../../math/matrix4';
import { MATRIX_LENGTH } from '../../math/matrix4';
import type { ProjectReader } from '../../project/ProjectReader';
import type { SceneRecord } from '../../project/records/scene';
import { SpriteModelCache } from '../2d/SpriteModelCache';
import type { AssetCache3d } from './AssetCache3d';
import type { ElementVisual, VisibleElement } from './ElementVisual';
import { Environment3d } from './Environment3d';
import { FlatVisual } from './FlatVisual';
import { LightVisual } from './LightVisual';
import { MeshLibrary } from './MeshLibrary';
import { MeshVisual } from './MeshVisual';
import { ParticleVisual } from './ParticleVisual';

export const MAX_LIGHT_COUNT = 16;
export const MAX_SHADOW_LIGHT_COUNT = 3;

/** An element id in the editor, and a slot index in a running game. */
export type ElementKey = string | number;
export type AnyVisual = MeshVisual | FlatVisual | LightVisual | ParticleVisual;

const hasUnlimitedTime = (): boolean => true;

/** Keeps a three.js scene in step with elements. Each call costs in proportion to the one element. */
export class Scene3d {
  readonly scene = new Scene();
  private readonly environment = new Environment3d(this.scene);
  private readonly visuals = new Map<ElementKey, AnyVisual>();
  private readonly lights: LightVisual[] = [];
  /** The elements whose assets have not loaded yet. */
  private readonly pendingElements = new Map<
    ElementKey,
    { element: VisibleElement; matrix: Matrix4 }
  >();
  /** The pending elements that have not been set again since an asset settled. */
  private readonly retryKeys = new Set<ElementKey>();
  private readonly outdatedTilemaps = new Set<FlatVisual>();
  private readonly meshLibrary: MeshLibrary;
  private readonly spriteModels: SpriteModelCache;
  private assetRevision = 0;

  constructor(
    private readonly reader: ProjectReader,
    private readonly assets: AssetCache3d,
  ) {
    this.meshLibrary = new MeshLibrary(this.scene, reader, assets);
    this.spriteModels = new SpriteModelCache(reader, assets.resources.measureLine);
  }

  setEnvironment(scene: SceneRecord): void {
    this.environment.applyScene(scene);
  }

  /**
   * Shows or updates an element, whose world matrix starts at `offset` in `matrices`. Call it
   * again when an asset that it uses changes. Returns undefined for a kind that draws nothing.
   */
  setElement(
    key: ElementKey,
    element: VisibleElement,
    matrices: Matrix4,
    offset = 0,
  ): AnyVisual | undefined {
    if (this.visuals.get(key)?.kind !== element.kind) this.removeElement(key);
    const visual = this.visuals.get(key) ?? this.createVisual(element.kind);
    if (!visual) return undefined;
    this.visuals.set(key, visual);
    if ((visual as ElementVisual).setAppearance(element)) this.pendingElements.delete(key);
    else
      this.pendingElements.set(key, {
        element,
        matrix: matrices.slice(offset, offset + MATRIX_LENGTH),
      });
    visual.setMatrix(matrices, offset);
    if (visual.kind === 'tilemap' && visual.hasOutdatedChunks) this.outdatedTilemaps.add(visual);
    return visual;
  }

  /** Hiding an element is removing it. An unknown `key` is ignored. */
  removeElement(key: ElementKey): void {
    const visual = this.visuals.get(key);
    visual?.dispose();
    if (visual instanceof LightVisual) this.lights.splice(this.lights.indexOf(visual), 1);
    if (visual instanceof FlatVisual) this.outdatedTilemaps.delete(visual);
    this.visuals.delete(key);
    this.pendingElements.delete(key);
  }

  /**
   * Call it before each render, with the camera's world matrix up to date. It applies loaded assets
   * and builds tile chunks while `hasTime` returns true. Returns false if some are left for a later frame.
   */
  prepareFrame(camera: Camera, hasTime: () => boolean = hasUnlimitedTime): boolean {
    if (this.assetRevision !== this.assets.revision) {
      this.assetRevision = this.assets.revision;
      for (const key of this.pendingElements.keys()) this.retryKeys.add(key);
    }
    // Iterating an empty set would allocate in a steady frame.
    if (this.retryKeys.size > 0) this.retryElements(hasTime);
    if (this.outdatedTilemaps.size > 0) this.buildTilemaps(camera, hasTime);
    this.environment.placeLights(camera);
    let shadowCount = 0;
    for (let index = 0; index < this.lights.length; index += 1) {
      const visual = this.lights[index];
      visual.placeLight(camera);
      visual.light!.visible = index < MAX_LIGHT_COUNT;
      visual.light!.castShadow =
        visual.castsShadow && this.environment.hasShadows && shadowCount++ < MAX_SHADOW_LIGHT_COUNT;
    }
    return this.retryKeys.size === 0 && this.outdatedTilemaps.size === 0;
  }

  /** Leaves the asset cache as it is. */
  dispose(): void {
    // In reverse order, a batch loses its last member each time and moves no other.
    for (const visual of [...this.visuals.values()].reverse()) visual.dispose();
    this.visuals.clear();
    this.pendingElements.clear();
    this.outdatedTilemaps.clear();
    this.lights.length = 0;
    this.meshLibrary.dispose();
    this.environment.dispose();
  }

  private retryElements(hasTime: () => boolean): void {
    for (const key of this.retryKeys) {
      if (!hasTime()) return;
      this.retryKeys.delete(key);
      const pending = this.pendingElements.get(key);
      if (pending) this.setElement(key, pending.element, pending.matrix);
    }
  }

  private buildTilemaps(camera: Camera, hasTime: () => boolean): void {
    for (const visual of this.outdatedTilemaps) {
      visual.buildChunks(camera, hasTime);
      if (visual.hasOutdatedChunks) return;
      this.outdatedTilemaps.delete(visual);
    }
  }

  private createVisual(kind: VisibleElement['kind']): AnyVisual | undefined {
    switch (kind) {
      case 'mesh':
        return new MeshVisual(this.scene, this.meshLibrary, this.environment.modelLighting);
      case 'sprite':
      case 'tilemap':
        return new FlatVisual(kind, this.scene, this.spriteModels, this.assets);
      case 'particles':
        return new ParticleVisual(this.scene, this.reader, this.assets);
      case 'light': {
        const visual = new LightVisual(this.scene);
        this.lights.push(visual);
        return visual;
      }
      default:
        return undefined;
    }
  }
}
