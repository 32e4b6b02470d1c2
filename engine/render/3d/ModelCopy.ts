import type { Material, Object3D, SkinnedMesh } from 'three';
import { Color, Group, Matrix4, Mesh, PropertyBinding } from 'three';
import { clone as cloneWithSkeletons } from 'three/addons/utils/SkeletonUtils.js';

import { addAmbientReflection } from './ambientReflection';
import type { Model, ModelPart } from './loadModel';
import { listMeshes } from './loadModel';
import type { ModelPose } from './ModelAnimator';
import { ModelAnimator } from './ModelAnimator';
import { ShadowMaterials } from './ShadowMaterials';

type ColoredMaterial = Material & { color: Color };

const scratchMatrix = new Matrix4();
/** A search walks the model and builds strings, so each name is looked up once. A holder's nodes never change. */
const nodesByHolder = new WeakMap<Object3D, Map<string, Object3D | undefined>>();

function findNode(holder: Object3D, nodeName: string): Object3D | undefined {
  return (
    holder.getObjectByName(nodeName) ??
    holder.getObjectByName(PropertyBinding.sanitizeNodeName(nodeName))
  );
}

/** Writes the matrix of a node in the space of its ancestor `holder`. Returns false if there is no such node. */
export function readNodeMatrix(holder: Object3D, nodeName: string, target: Float64Array): boolean {
  const nodesByName = nodesByHolder.get(holder) ?? new Map<string, Object3D | undefined>();
  nodesByHolder.set(holder, nodesByName);
  if (!nodesByName.has(nodeName)) nodesByName.set(nodeName, findNode(holder, nodeName));
  let node = nodesByName.get(nodeName);
  if (!node) return false;
  for (scratchMatrix.identity(); node !== holder; node = node.parent!) {
    node.updateMatrix();
    scratchMatrix.premultiply(node.matrix);
  }
  target.set(scratchMatrix.elements);
  return true;
}

function createPartGroup(parts: readonly ModelPart[]): Group {
  const group = new Group();
  for (const { geometry, material } of parts) group.add(new Mesh(geometry, material));
  return group;
}

/** A model with its own meshes and materials, for an element that cannot be drawn as an instance. */
export class ModelCopy {
  readonly object = new Group();
  private readonly materialCopies = new Map<ColoredMaterial, ColoredMaterial>();
  private readonly shadowMaterials: ShadowMaterials[] = [];
  private readonly animator: ModelAnimator;
  private readonly tint = new Color();
  private opacity = 1;

  /** Without `hasNodes`, the copy draws the model's baked parts, which are fewer and cannot be posed. */
  constructor(
    { root, clips, parts }: Model,
    shadows: { castShadow: boolean; receiveShadow: boolean },
    readonly hasNodes: boolean,
  ) {
    const rootCopy = hasNodes ? cloneWithSkeletons(root) : createPartGroup(parts ?? []);
    for (const mesh of listMeshes(rootCopy)) {
      Object.assign(mesh, shadows);
      if ('skeleton' in mesh || mesh.morphTargetInfluences) this.addShadowMaterials(mesh);
      mesh.material = Array.isArray(mesh.material)
        ? mesh.material.map((material) => this.copyMaterial(material))
        : this.copyMaterial(mesh.material);
    }
    this.object.add(rootCopy);
    this.animator = new ModelAnimator(rootCopy, clips);
  }

  setTint(tint: Color, opacity: number): void {
    this.tint.copy(tint);
    this.opacity = opacity;
    this.materialCopies.forEach(this.applyTint);
  }

  applyPose(pose: ModelPose): void {
    this.animator.applyPose(pose);
  }

  /** Writes the posed matrix of a node in the model's space. Returns false if there is no such node. */
  readNodeMatrix(nodeName: string, target: Float64Array): boolean {
    return readNodeMatrix(this.object, nodeName, target);
  }

  dispose(): void {
    this.object.removeFromParent();
    for (const copy of this.materialCopies.values()) copy.dispose();
    for (const materials of this.shadowMaterials) materials.dispose();
    for (const mesh of listMeshes(this.object)) (mesh as Partial<SkinnedMesh>).skeleton?.dispose();
  }

  private readonly applyTint = (copy: ColoredMaterial, original: ColoredMaterial): void => {
    const { tint, opacity } = this;
    const isTransparent = original.transparent || opacity < 1;
    if (copy.transparent !== isTransparent) copy.needsUpdate = true;
    copy.transparent = isTransparent;
    copy.opacity = original.opacity * opacity;
    copy.alphaTest = original.alphaTest * opacity;
    copy.color.copy(original.color).multiply(tint);
  };

  private addShadowMaterials(mesh: Mesh): void {
    const materials = new ShadowMaterials();
    materials.assignTo(mesh);
    this.shadowMaterials.push(materials);
  }

  private copyMaterial(material: Material): Material {
    const original = material as ColoredMaterial;
    const copy = this.materialCopies.get(original) ?? addAmbientReflection(original.clone());
    this.materialCopies.set(original, copy);
    return copy;
  }
}
