import type { Object3D, Texture } from 'three';
import {
  BufferGeometry,
  DoubleSide,
  Float32BufferAttribute,
  FrontSide,
  Mesh,
  MeshStandardMaterial,
} from 'three';

import type { ElementProps } from '../../catalog/elements/elementKinds';
import { createPrimitiveGeometry } from '../../math/primitiveGeometry';
import type { ProjectReader } from '../../project/ProjectReader';
import type { TextureSampling } from '../2d/textureSources';
import { getImageTexture, PLACEHOLDER_TEXTURE } from '../2d/textureSources';
import { findAsset } from '../findAsset';
import { isSameVector } from '../isSameVector';
import { addAmbientReflection } from './ambientReflection';
import type { AssetCache3d } from './AssetCache3d';
import { LOADING } from './AssetCache3d';
import { InstanceBatch } from './InstanceBatch';
import type { Model } from './loadModel';
import { disposeModel } from './loadModel';
import { setHexColor } from './setHexColor';

type MeshProps = ElementProps<'mesh'>;
/** Of the model or the texture. Null without a texture, and undefined if the asset was deleted. */
type AssetHash = string | null | undefined;

/** What all mesh elements that differ only in tint and opacity share. */
export interface MeshTemplate {
  readonly key: string;
  /** A copy of the props that it was created from. */
  readonly props: MeshProps;
  readonly assetHash: AssetHash;
  readonly model: Model;
  readonly isInstanceable: boolean;
  readonly ownsModel: boolean;
  readonly shadows: { castShadow: boolean; receiveShadow: boolean };
  batch: InstanceBatch | null;
  userCount: number;
}

const SURFACE_SAMPLING: TextureSampling = {
  filtering: 'smooth',
  isRepeating: true,
  usesMipmaps: true,
};
/** Unused templates are kept up to this count, so that respawning an element compiles no shader. */
const MAX_UNUSED_TEMPLATE_COUNT = 32;

function createPrimitiveModel(props: MeshProps, texture: Texture | null): Model {
  const { positions, normals, uvs, indices } = createPrimitiveGeometry(
    props.source === 'model' ? 'box' : props.primitive,
    32,
  );
  const { textureRepeat, metalness, roughness } = props;
  const geometry = new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('normal', new Float32BufferAttribute(normals, 3))
    .setAttribute(
      'uv',
      new Float32BufferAttribute(
        uvs.map((value, index) => value * (index % 2 === 0 ? textureRepeat.x : textureRepeat.y)),
        2,
      ),
    )
    .setIndex(indices);
  const side = props.primitive === 'plane' ? DoubleSide : FrontSide;
  const material = new MeshStandardMaterial({
    map: texture?.clone() ?? null,
    alphaTest: texture ? 0.5 : 0,
    metalness,
    roughness,
    side,
  });
  setHexColor(material.emissive, props.emissive);
  addAmbientReflection(material);
  return {
    root: new Mesh(geometry, material),
    clips: [],
    lights: [],
    parts: [{ geometry, material }],
  };
}

function createTemplateKey(props: MeshProps, assetHash: AssetHash): string {
  const { primitive, textureRepeat, metalness, roughness, emissive } = props;
  const surface =
    props.source === 'model'
      ? 'model'
      : `${primitive} ${textureRepeat.x} ${textureRepeat.y} ${metalness} ${roughness} ${emissive}`;
  return `${surface} ${assetHash} ${props.castsShadow} ${props.receivesShadow}`;
}

/** Compares what `createTemplateKey` would write, without building a string. */
function hasSameKey(template: MeshTemplate, props: MeshProps, assetHash: AssetHash): boolean {
  const { props: templateProps } = template;
  return (
    template.assetHash === assetHash &&
    templateProps.source === props.source &&
    templateProps.castsShadow === props.castsShadow &&
    templateProps.receivesShadow === props.receivesShadow &&
    (props.source === 'model' ||
      (templateProps.primitive === props.primitive &&
        isSameVector(templateProps.textureRepeat, props.textureRepeat) &&
        templateProps.metalness === props.metalness &&
        templateProps.roughness === props.roughness &&
        templateProps.emissive === props.emissive))
  );
}

/** Creates and shares the templates of one scene. A missing model or texture gives a chequered placeholder. */
export class MeshLibrary {
  private readonly templates = new Map<string, MeshTemplate>();
  private readonly unusedTemplates = new Set<MeshTemplate>();

  constructor(
    private readonly parent: Object3D,
    private readonly reader: ProjectReader,
    private readonly assets: AssetCache3d,
  ) {}

  /** Pair each template that this returns with one `releaseTemplate`. It allocates nothing if `current` still fits. */
  acquireTemplate(props: MeshProps, current: MeshTemplate | null): MeshTemplate | typeof LOADING {
    const assetHash = this.findAssetHash(props);
    const key =
      current && hasSameKey(current, props, assetHash)
        ? current.key
        : createTemplateKey(props, assetHash);
    const template = this.templates.get(key) ?? this.createTemplate(key, props);
    if (template === LOADING) return LOADING;
    this.templates.set(key, template);
    this.unusedTemplates.delete(template);
    template.userCount += 1;
    return template;
  }

  releaseTemplate(template: MeshTemplate): void {
    if (--template.userCount > 0) return;
    this.unusedTemplates.add(template);
    if (this.unusedTemplates.size <= MAX_UNUSED_TEMPLATE_COUNT) return;
    const [oldestTemplate] = this.unusedTemplates;
    this.disposeTemplate(oldestTemplate);
  }

  getBatch(template: MeshTemplate): InstanceBatch {
    template.batch ??= new InstanceBatch(this.parent, template.model.parts ?? [], template.shadows);
    return template.batch;
  }

  dispose(): void {
    for (const template of this.templates.values()) this.disposeTemplate(template);
  }

  private findAssetHash({ source, model, texture }: MeshProps): AssetHash {
    if (source === 'model') return findAsset(this.reader, 'glb', model)?.contentHash;
    return texture && findAsset(this.reader, 'image', texture)?.contentHash;
  }

  private createTemplate(key: string, props: MeshProps): MeshTemplate | typeof LOADING {
    const modelAsset =
      props.source === 'model' ? findAsset(this.reader, 'glb', props.model) : undefined;
    const loadedModel = modelAsset ? this.assets.getModel(modelAsset) : null;
    const texture = loadedModel ? null : this.getSurfaceTexture(props);
    if (loadedModel === LOADING || texture === LOADING) return LOADING;
    const model = loadedModel ?? createPrimitiveModel(props, texture);
    const shadows = { castShadow: props.castsShadow, receiveShadow: props.receivesShadow };
    return {
      key,
      props: { ...props, textureRepeat: { ...props.textureRepeat } },
      assetHash: this.findAssetHash(props),
      model,
      isInstanceable: model.parts !== null,
      ownsModel: !loadedModel,
      shadows,
      batch: null,
      userCount: 0,
    };
  }

  private getSurfaceTexture({ source, texture }: MeshProps): Texture | null | typeof LOADING {
    if (source === 'primitive' && texture === null) return null;
    const image = source === 'primitive' ? findAsset(this.reader, 'image', texture) : undefined;
    return this.assets.getTexture(
      image ? getImageTexture(image, SURFACE_SAMPLING) : PLACEHOLDER_TEXTURE,
    );
  }

  private disposeTemplate(template: MeshTemplate): void {
    template.batch?.dispose();
    if (template.ownsModel) disposeModel(template.model);
    this.templates.delete(template.key);
    this.unusedTemplates.delete(template);
  }
}
