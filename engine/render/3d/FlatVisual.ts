import type { Object3D, Texture } from 'three';
import { AdditiveBlending, DoubleSide, Group, MeshBasicMaterial, NormalBlending } from 'three';

import type { Matrix4 } from '../../math/matrix4';
import { ReusableList } from '../../runtime/ReusableList';
import type { QuadGeometry } from '../2d/quadGeometry';
import type { SpriteModel } from '../2d/SpriteModel';
import type { SpriteModelCache } from '../2d/SpriteModelCache';
import type { TextureSource } from '../2d/textureSources';
import { EDGE_TEXTURE } from '../2d/textureSources';
import { TilemapDrawable } from '../2d/TilemapDrawable';
import type { AssetCache3d } from './AssetCache3d';
import { applySampling, LOADING } from './AssetCache3d';
import type { ElementVisual, VisibleElementOfKind } from './ElementVisual';
import { setObjectMatrix } from './ElementVisual';
import { QuadMesh } from './QuadMesh';
import { setHexColor } from './setHexColor';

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
  private readonly meshes = new Map<QuadGeometry, QuadMesh>();
  private readonly shownMeshes = new ReusableList<QuadMesh>();
  /** Holds a sprite's one geometry. */
  private readonly spriteGeometries: QuadGeometry[] = [];
  private spriteModel: SpriteModel | undefined;
  private tilemap: TilemapDrawable | undefined;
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

  setAppearance(element: FlatElement): boolean {
    const { material } = this;
    const previousModel = this.spriteModel;
    const geometries = this.listGeometries(element);
    material.opacity = setHexColor(material.color, element.props.tint) * element.props.opacity;
    material.blending =
      element.kind === 'sprite' && element.props.blendMode === 'additive'
        ? AdditiveBlending
        : NormalBlending;
    this.showGeometries(
      geometries,
      element.kind === 'sprite' ? element.layer : element.layer - 0.5,
    );
    // A sheet keeps the meshes of its other frames.
    if (element.kind !== 'sprite' || this.spriteModel !== previousModel) this.removeHiddenMeshes();
    this.group.visible = geometries.length === 0 || this.setTexture(geometries[0].texture);
    return this.group.visible;
  }

  setMatrix(matrices: Matrix4, offset: number): void {
    setObjectMatrix(this.group, matrices, offset);
  }

  dispose(): void {
    this.showGeometries([], 0);
    this.removeHiddenMeshes();
    this.replaceMap(null, undefined);
    this.material.dispose();
    this.group.removeFromParent();
  }

  private listGeometries({ kind, props }: FlatElement): readonly QuadGeometry[] {
    if (kind === 'tilemap') {
      this.tilemap ??= new TilemapDrawable(this.spriteModels.reader, props);
      this.tilemap.update(this.spriteModels.reader, props);
      return this.tilemap.listGeometries();
    }
    const model = (this.spriteModel = this.spriteModels.getModel(props, this.spriteModel));
    this.spriteGeometries[0] = model.hasDetailLevels
      ? model.getDetailedGeometry(DETAIL_LEVEL, true)
      : model.getFrameGeometry(props.frame);
    return this.spriteGeometries;
  }

  /** Hides the meshes of all other geometries. */
  private showGeometries(geometries: readonly QuadGeometry[], renderOrder: number): void {
    const { shownMeshes } = this;
    for (let index = 0; index < shownMeshes.length; index += 1)
      shownMeshes.get(index).visible = false;
    shownMeshes.truncate(0);
    for (let index = 0; index < geometries.length; index += 1) {
      const mesh = this.meshes.get(geometries[index]) ?? this.addMesh(geometries[index]);
      mesh.updateBuffers(geometries[index]);
      mesh.visible = true;
      mesh.renderOrder = renderOrder;
      mesh.matrixWorldNeedsUpdate = true;
      shownMeshes.push(mesh);
    }
  }

  private addMesh(geometry: QuadGeometry): QuadMesh {
    const mesh = new QuadMesh(undefined, this.material);
    this.group.add(mesh);
    this.meshes.set(geometry, mesh);
    return mesh;
  }

  private removeHiddenMeshes(): void {
    if (this.meshes.size === this.shownMeshes.length) return;
    for (const [geometry, mesh] of this.meshes) {
      if (mesh.visible) continue;
      mesh.removeFromParent().geometry.dispose();
      this.meshes.delete(geometry);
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
