import type { Camera, Object3D, Texture } from 'three';
import {
  AdditiveBlending,
  DoubleSide,
  Group,
  MeshBasicMaterial,
  NormalBlending,
  Vector3,
} from 'three';

import type { Matrix4 } from '../../math/matrix4';
import type { QuadGeometry } from '../2d/quadGeometry';
import type { SpriteModel } from '../2d/SpriteModel';
import type { SpriteModelCache } from '../2d/SpriteModelCache';
import type { TextureSource } from '../2d/textureSources';
import { EDGE_TEXTURE } from '../2d/textureSources';
import type { AssetCache3d } from './AssetCache3d';
import { applySampling, LOADING } from './AssetCache3d';
import type { ElementVisual, VisibleElementOfKind } from './ElementVisual';
import { setObjectMatrix } from './ElementVisual';
import { QuadMesh } from './QuadMesh';
import { setHexColor } from './setHexColor';
import { TilemapMeshes } from './TilemapMeshes';

type FlatElement = VisibleElementOfKind<'sprite' | 'tilemap'>;

/** Curves and text are built for 2^8 pixels a metre. */
const DETAIL_LEVEL = 8;

/** A sprite or a tile map in a 3D scene: unlit, visible from both sides, in its element's xy plane. */
export class FlatVisual implements ElementVisual<FlatElement> {
  private readonly group = new Group();
  private readonly material = new MeshBasicMaterial({
    side: DoubleSide,
    forceSinglePass: true,
    transparent: true,
    alphaTest: 0.004,
  });
  /** A sheet keeps the hidden meshes of its other frames. */
  private readonly spriteMeshes = new Map<QuadGeometry, QuadMesh>();
  private shownSpriteMesh: QuadMesh | undefined;
  private spriteModel: SpriteModel | undefined;
  private tilemap: TilemapMeshes | undefined;
  private textureSource: TextureSource | undefined;

  constructor(
    readonly kind: FlatElement['kind'],
    parent: Object3D,
    private readonly spriteModels: SpriteModelCache,
    private readonly assets: AssetCache3d,
  ) {
    // Sprites in one plane are ordered by layer, and show on top of a surface that they lie on.
    const isSprite = kind === 'sprite';
    this.material.setValues({
      depthWrite: !isSprite,
      polygonOffset: isSprite,
      polygonOffsetFactor: -1,
      polygonOffsetUnits: -1,
    });
    parent.add(this.group);
  }

  get hasOutdatedChunks(): boolean {
    return this.tilemap?.hasOutdatedChunks ?? false;
  }

  /** A tile map shows its new tiles only after `buildChunks`. */
  setAppearance(element: FlatElement): boolean {
    const { material } = this;
    material.opacity = setHexColor(material.color, element.props.tint) * element.props.opacity;
    material.blending =
      element.kind === 'sprite' && element.props.blendMode === 'additive'
        ? AdditiveBlending
        : NormalBlending;
    const texture =
      element.kind === 'sprite' ? this.showSprite(element) : this.updateTilemap(element);
    this.group.visible = texture === null || this.setTexture(texture);
    return this.group.visible;
  }

  setMatrix(matrices: Matrix4, offset: number): void {
    setObjectMatrix(this.group, matrices, offset);
  }

  /** Builds a tile map's outdated chunks while `hasTime` returns true, those near `camera` first. */
  buildChunks(camera: Camera, hasTime: () => boolean): void {
    const focus = new Vector3()
      .setFromMatrixPosition(camera.matrixWorld)
      .applyMatrix4(this.group.matrix.clone().invert());
    this.tilemap?.buildChunks(focus, hasTime);
  }

  dispose(): void {
    this.tilemap?.dispose();
    this.removeSpriteMeshesExcept(undefined);
    this.replaceMap(null, undefined);
    this.material.dispose();
    this.group.removeFromParent();
  }

  /** Returns the tile set's texture, or null for a map without tiles. */
  private updateTilemap({ props, layer }: VisibleElementOfKind<'tilemap'>): TextureSource | null {
    this.tilemap ??= new TilemapMeshes(this.group, this.material, this.spriteModels.reader, props);
    this.tilemap.update(props, layer - 0.5);
    return this.tilemap.isEmpty ? null : this.tilemap.texture;
  }

  /** Returns the sprite's texture. */
  private showSprite({ props, layer }: VisibleElementOfKind<'sprite'>): TextureSource {
    const model = this.spriteModels.getModel(props, this.spriteModel);
    const geometry = model.hasDetailLevels
      ? model.getDetailedGeometry(DETAIL_LEVEL, true)
      : model.getFrameGeometry(props.frame);
    const mesh = this.spriteMeshes.get(geometry) ?? this.addSpriteMesh(geometry);
    if (this.shownSpriteMesh) this.shownSpriteMesh.visible = false;
    this.shownSpriteMesh = mesh;
    mesh.updateBuffers(geometry);
    mesh.visible = true;
    mesh.renderOrder = layer;
    mesh.matrixWorldNeedsUpdate = true;
    if (model !== this.spriteModel && this.spriteMeshes.size > 1)
      this.removeSpriteMeshesExcept(mesh);
    this.spriteModel = model;
    return geometry.texture;
  }

  private addSpriteMesh(geometry: QuadGeometry): QuadMesh {
    const mesh = new QuadMesh(undefined, this.material);
    this.group.add(mesh);
    this.spriteMeshes.set(geometry, mesh);
    return mesh;
  }

  private removeSpriteMeshesExcept(keptMesh: QuadMesh | undefined): void {
    for (const [geometry, mesh] of this.spriteMeshes) {
      if (mesh === keptMesh) continue;
      mesh.removeFromParent().geometry.dispose();
      this.spriteMeshes.delete(geometry);
    }
  }

  /** Returns false while the image is loading. */
  private setTexture(source: TextureSource): boolean {
    if (source === this.textureSource) return true;
    const texture =
      source.type === 'text'
        ? applySampling(this.assets.resources.rasterizeText(source.layout), {
            ...source,
            usesMipmaps: true,
          })
        : this.assets.getTexture(source);
    if (texture === LOADING) return false;
    // Multisampling smooths the edges of shapes here.
    this.replaceMap(source === EDGE_TEXTURE ? null : texture, source);
    return true;
  }

  private replaceMap(texture: Texture | null, source: TextureSource | undefined): void {
    if (this.textureSource?.type === 'text') this.material.map?.dispose();
    this.textureSource = source;
    this.material.map = texture;
    this.material.needsUpdate = true;
  }
}
