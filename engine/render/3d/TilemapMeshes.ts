import type { Material, Object3D, Vector3 } from 'three';

import type { ElementProps } from '../../catalog/elements/elementKinds';
import type { ProjectReader } from '../../project/ProjectReader';
import type { TextureSource } from '../2d/textureSources';
import type { DrawnChunk, DrawnRegion } from '../2d/TilemapDrawable';
import { TilemapDrawable } from '../2d/TilemapDrawable';
import { QuadMesh } from './QuadMesh';

/** One mesh for each chunk of a tile map. A changed chunk keeps its previous mesh until `buildChunks` reaches it. */
export class TilemapMeshes {
  texture: TextureSource;
  private readonly drawable: TilemapDrawable;
  private readonly meshesByChunkKey = new Map<string, { chunk: DrawnChunk; mesh: QuadMesh }>();
  private readonly outdatedRegions: Set<DrawnRegion>;
  private renderOrder = 0;

  constructor(
    private readonly parent: Object3D,
    private readonly material: Material,
    private readonly reader: ProjectReader,
    props: ElementProps<'tilemap'>,
  ) {
    this.drawable = new TilemapDrawable(reader, props);
    this.texture = this.drawable.getTexture();
    this.outdatedRegions = new Set(this.drawable.regions);
  }

  get isEmpty(): boolean {
    return this.drawable.regions.length === 0;
  }

  get hasOutdatedChunks(): boolean {
    return this.outdatedRegions.size > 0;
  }

  /** It allocates nothing unless the tiles, their layout or `renderOrder` have changed. */
  update(props: ElementProps<'tilemap'>, renderOrder: number): void {
    const previousRegions = this.drawable.regions;
    this.drawable.update(this.reader, props);
    if (this.drawable.regions !== previousRegions) this.replaceRegions(previousRegions);
    if (renderOrder === this.renderOrder) return;
    this.renderOrder = renderOrder;
    for (const { mesh } of this.meshesByChunkKey.values()) mesh.renderOrder = renderOrder;
  }

  /** Builds the outdated chunks while `hasTime` returns true, from the region nearest to `focus` in the map's space. */
  buildChunks(focus: Vector3, hasTime: () => boolean): void {
    const getDistance = ({ centerX, centerY }: DrawnRegion): number =>
      Math.hypot(centerX - focus.x, centerY - focus.y);
    const regions = [...this.outdatedRegions].sort(
      (first, second) => getDistance(first) - getDistance(second),
    );
    for (const region of regions) {
      for (const chunk of region.chunks) {
        if (this.meshesByChunkKey.get(chunk.key)?.chunk === chunk) continue;
        if (!hasTime()) return;
        this.buildMesh(chunk);
      }
      this.outdatedRegions.delete(region);
    }
  }

  /** The meshes stay children of `parent`, and the material stays the caller's. */
  dispose(): void {
    for (const { mesh } of this.meshesByChunkKey.values()) mesh.geometry.dispose();
  }

  private replaceRegions(previousRegions: readonly DrawnRegion[]): void {
    const changedRegionsByKey = new Map(
      this.drawable.regions.map((region) => [region.key, region]),
    );
    for (const previous of previousRegions) {
      const current = changedRegionsByKey.get(previous.key);
      if (current === previous) {
        changedRegionsByKey.delete(previous.key);
        continue;
      }
      this.outdatedRegions.delete(previous);
      for (const { key } of previous.chunks) {
        if (current?.table[key] === undefined) this.removeMesh(key);
      }
    }
    for (const region of changedRegionsByKey.values()) this.outdatedRegions.add(region);
    this.texture = this.drawable.getTexture();
  }

  private buildMesh(chunk: DrawnChunk): void {
    this.removeMesh(chunk.key);
    const mesh = new QuadMesh(undefined, this.material);
    mesh.updateBuffers(this.drawable.getGeometry(chunk));
    mesh.renderOrder = this.renderOrder;
    mesh.matrixAutoUpdate = false;
    mesh.matrixWorldNeedsUpdate = true;
    this.parent.add(mesh);
    this.meshesByChunkKey.set(chunk.key, { chunk, mesh });
  }

  private removeMesh(chunkKey: string): void {
    this.meshesByChunkKey.get(chunkKey)?.mesh.removeFromParent().geometry.dispose();
    this.meshesByChunkKey.delete(chunkKey);
  }
}
