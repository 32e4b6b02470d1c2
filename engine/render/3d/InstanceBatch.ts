import type { Color, Object3D } from 'three';
import { DynamicDrawUsage, InstancedBufferAttribute, InstancedMesh } from 'three';

import type { Matrix4 } from '../../math/matrix4';
import { MATRIX_LENGTH } from '../../math/matrix4';
import type { ModelPart } from './loadModel';
import { ShadowMaterials } from './ShadowMaterials';

const INITIAL_CAPACITY = 16;

export interface BatchMember {
  /** The batch changes it when another member leaves. */
  instanceIndex: number;
}

function createAttribute(
  capacity: number,
  itemSize: number,
  previous?: InstancedBufferAttribute,
): InstancedBufferAttribute {
  const values = new Float32Array(capacity * itemSize);
  if (previous) values.set(previous.array);
  return new InstancedBufferAttribute(values, itemSize).setUsage(DynamicDrawUsage);
}

/** Draws every copy of a primitive or model with one call for each of its parts. */
export class InstanceBatch {
  readonly members: BatchMember[] = [];
  private matrices = createAttribute(INITIAL_CAPACITY, MATRIX_LENGTH);
  private colors = createAttribute(INITIAL_CAPACITY, 3);
  private meshes: InstancedMesh[] = [];
  /** By part. They outlive the meshes, so that growing compiles no shader. */
  private readonly shadowMaterials: ShadowMaterials[];

  constructor(
    private readonly parent: Object3D,
    private readonly parts: readonly ModelPart[],
    private readonly shadows: { castShadow: boolean; receiveShadow: boolean },
  ) {
    this.shadowMaterials = parts.map(() => new ShadowMaterials());
    this.createMeshes();
  }

  addMember(member: BatchMember): void {
    if (this.members.length === this.matrices.count) {
      this.matrices = createAttribute(2 * this.members.length, MATRIX_LENGTH, this.matrices);
      this.colors = createAttribute(2 * this.members.length, 3, this.colors);
      this.removeMeshes();
      this.createMeshes();
    }
    member.instanceIndex = this.members.push(member) - 1;
    for (const mesh of this.meshes) mesh.count = this.members.length;
  }

  removeMember({ instanceIndex }: BatchMember): void {
    const lastMember = this.members.pop()!;
    if (instanceIndex < this.members.length) {
      for (const attribute of [this.matrices, this.colors])
        attribute.copyAt(instanceIndex, attribute, lastMember.instanceIndex).needsUpdate = true;
      this.members[instanceIndex] = lastMember;
      lastMember.instanceIndex = instanceIndex;
    }
    for (const mesh of this.meshes) mesh.count = this.members.length;
  }

  setMatrix({ instanceIndex }: BatchMember, matrices: Matrix4, offset: number): void {
    const values = this.matrices.array;
    const start = instanceIndex * MATRIX_LENGTH;
    for (let index = 0; index < MATRIX_LENGTH; index += 1)
      values[start + index] = matrices[offset + index];
    this.matrices.needsUpdate = true;
  }

  setColor({ instanceIndex }: BatchMember, { r, g, b }: Color): void {
    this.colors.setXYZ(instanceIndex, r, g, b).needsUpdate = true;
  }

  /** The parts stay the caller's. */
  dispose(): void {
    this.removeMeshes();
    for (const materials of this.shadowMaterials) materials.dispose();
  }

  private removeMeshes(): void {
    for (const mesh of this.meshes) mesh.removeFromParent().dispose();
  }

  private createMeshes(): void {
    this.meshes = this.parts.map(({ geometry, material }, index) => {
      const mesh = Object.assign(new InstancedMesh(geometry, material, 0), this.shadows);
      this.shadowMaterials[index].assignTo(mesh);
      mesh.instanceMatrix = this.matrices;
      mesh.instanceColor = this.colors;
      // Bounds around moving instances would cost more each frame than the GPU spends on clipping.
      mesh.frustumCulled = false;
      mesh.matrixAutoUpdate = false;
      this.parent.add(mesh);
      return mesh;
    });
  }
}
