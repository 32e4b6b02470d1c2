import type { Object3D } from 'three';
import type { GLTFLoaderPlugin, GLTFParser } from 'three/addons/loaders/GLTFLoader.js';

import type { SliceLimiter } from '../../tasks/createSliceLimiter';

/**
 * GLTFLoader builds a whole model in one task. This plugin requests the same objects first, one at a
 * time and children before parents, so that the loader then finds them in its cache.
 */
export class IncrementalLoadingPlugin implements GLTFLoaderPlugin {
  readonly name = 'incremental_loading';
  private readonly nodeNames = new Map<number, string>();
  private readonly loadedMeshIndices = new Set<number>();

  constructor(
    private readonly parser: GLTFParser,
    private readonly limitSlice: SliceLimiter,
  ) {}

  async beforeRoot(): Promise<void> {
    const { scenes = [], animations = [] } = this.parser.json;
    const rootIndices: number[] = scenes.flatMap(({ nodes = [] }) => nodes);
    for (const nodeIndex of rootIndices) await this.reserveNames(nodeIndex);
    for (const nodeIndex of rootIndices) await this.loadSubtree(nodeIndex);
    for (const [animationIndex, { samplers }] of animations.entries()) {
      for (const { output } of samplers) await this.loadDependency('accessor', output);
      await this.loadDependency('animation', animationIndex);
    }
  }

  /**
   * The loader numbers a repeated name in loading order, and a mesh often has the name of its node.
   * Elements attach to nodes by name, so nodes take theirs before any mesh, and parents first.
   */
  private async reserveNames(nodeIndex: number): Promise<void> {
    const node = this.parser.json.nodes[nodeIndex];
    if (node.name) {
      this.nodeNames.set(nodeIndex, this.parser.createUniqueName(node.name));
      delete node.name;
    }
    await this.limitSlice();
    for (const childIndex of node.children ?? []) await this.reserveNames(childIndex);
  }

  private async loadSubtree(nodeIndex: number): Promise<void> {
    const { children = [], mesh: meshIndex } = this.parser.json.nodes[nodeIndex];
    for (const childIndex of children) await this.loadSubtree(childIndex);
    if (meshIndex !== undefined) await this.loadPrimitives(meshIndex);
    const node: Object3D = await this.loadDependency('node', nodeIndex);
    node.name = this.nodeNames.get(nodeIndex) ?? node.name;
  }

  private async loadPrimitives(meshIndex: number): Promise<void> {
    if (this.loadedMeshIndices.has(meshIndex)) return;
    this.loadedMeshIndices.add(meshIndex);
    for (const primitive of this.parser.json.meshes[meshIndex].primitives) {
      await this.loadDependency('material', primitive.material);
      await this.parser.loadGeometries([primitive]);
    }
  }

  private async loadDependency<Value>(type: string, index: number): Promise<Value> {
    await this.limitSlice();
    return this.parser.getDependency(type, index);
  }
}
