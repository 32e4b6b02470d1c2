import type { Object3D } from 'three';
import { Color, Matrix4 as ThreeMatrix4 } from 'three';

import type { Matrix4 } from '../../math/matrix4';
import { getDeterminant } from '../../math/matrix4';
import { LOADING } from './AssetCache3d';
import type { ElementVisual, VisibleElementOfKind } from './ElementVisual';
import { setObjectMatrix } from './ElementVisual';
import type { BatchMember, InstanceBatch } from './InstanceBatch';
import type { MeshLibrary, MeshTemplate } from './MeshLibrary';
import type { ModelPose } from './ModelAnimator';
import { ModelCopy } from './ModelCopy';
import type { ModelLighting, ModelLightSource } from './ModelLighting';
import type { ModelLight } from './modelLights';
import { setHexColor } from './setHexColor';

/** A mesh element. It is an instance of a batch unless it is translucent, mirrored, posed or deformable. */
export class MeshVisual implements ElementVisual<VisibleElementOfKind<'mesh'>>, BatchMember {
  readonly kind = 'mesh';
  instanceIndex = 0;
  private template: MeshTemplate | null = null;
  private batch: InstanceBatch | null = null;
  private copy: ModelCopy | null = null;
  private lightSource: ModelLightSource | null = null;
  private readonly tint = new Color();
  private opacity = 1;
  private isMirrored = false;
  private needsNodes = false;

  constructor(
    private readonly parent: Object3D,
    private readonly library: MeshLibrary,
    private readonly lighting: ModelLighting,
  ) {}

  setAppearance({ props }: VisibleElementOfKind<'mesh'>): boolean {
    const template = this.library.acquireTemplate(props, this.template);
    if (template !== this.template) this.detach();
    if (this.template) this.library.releaseTemplate(this.template);
    this.template = template === LOADING ? null : template;
    this.opacity = setHexColor(this.tint, props.tint) * props.opacity;
    this.attach();
    this.setLights(props.usesModelLights ? this.template?.model.lights : undefined);
    return template !== LOADING;
  }

  setMatrix(matrices: Matrix4, offset: number): void {
    if (getDeterminant(matrices, offset) < 0 !== this.isMirrored) {
      this.isMirrored = !this.isMirrored;
      this.attach();
    }
    this.lightSource?.matrix.fromArray(matrices, offset);
    if (this.batch) this.batch.setMatrix(this, matrices, offset);
    else if (this.copy) setObjectMatrix(this.copy.object, matrices, offset);
  }

  /** Call `setMatrix` afterwards. */
  applyPose(pose: ModelPose): void {
    if (this.copy?.hasNodes || (pose.clipName !== '' && this.template?.model.clips.length))
      this.getCopy()?.applyPose(pose);
  }

  /** Writes the posed matrix of a node in the element's space. Returns false if there is no such node. */
  readNodeMatrix(nodeName: string, target: Float64Array): boolean {
    return this.getCopy()?.readNodeMatrix(nodeName, target) ?? false;
  }

  dispose(): void {
    this.setLights(undefined);
    this.detach();
    if (this.template) this.library.releaseTemplate(this.template);
  }

  private setLights(lights: readonly ModelLight[] | undefined): void {
    if (lights === this.lightSource?.lights) return;
    if (this.lightSource) this.lighting.removeSource(this.lightSource);
    this.lightSource = lights?.length ? this.createLightSource(lights) : null;
    if (this.lightSource) this.lighting.addSource(this.lightSource);
  }

  private createLightSource(lights: readonly ModelLight[]): ModelLightSource {
    return {
      lights,
      matrix: new ThreeMatrix4(),
      readPosedMatrix: (nodeName, target) => this.copy?.readNodeMatrix(nodeName, target) ?? false,
    };
  }

  private getCopy(): ModelCopy | null {
    if (!this.needsNodes) {
      this.needsNodes = true;
      this.attach();
    }
    return this.copy;
  }

  private attach(): void {
    const { template } = this;
    if (!template) return;
    // Translucent meshes are sorted by depth one by one, so merged parts would blend differently.
    const canUseParts = template.isInstanceable && this.opacity === 1 && !this.needsNodes;
    const isInstance = canUseParts && !this.isMirrored;
    const hasUsableCopy = this.copy !== null && (canUseParts || this.copy.hasNodes);
    if (isInstance && !this.batch) {
      this.detach();
      this.batch = this.library.getBatch(template);
      this.batch.addMember(this);
    } else if (!isInstance && !hasUsableCopy) {
      this.detach();
      this.copy = new ModelCopy(template.model, template.shadows, !canUseParts);
      this.parent.add(this.copy.object);
    }
    this.batch?.setColor(this, this.tint);
    this.copy?.setTint(this.tint, this.opacity);
  }

  private detach(): void {
    this.batch?.removeMember(this);
    this.copy?.dispose();
    this.batch = this.copy = null;
  }
}
