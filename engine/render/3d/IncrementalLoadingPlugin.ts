import type { BufferGeometry, Object3D } from 'three';
import { Float32BufferAttribute } from 'three';
import type { GLTF, GLTFLoaderPlugin, GLTFParser } from 'three/addons/loaders/GLTFLoader.js';

import type { SliceLimiter } from '../../tasks/createSliceLimiter';

/**
 * GLTFLoader builds a whole model in one task. This plugin requests the same objects first, one at a
 * time and children before parents, so that the loader then finds them in its cache.
 */
export class IncrementalLoadingPlugin implements GLTFLoaderPlugin {
  readonly name = 'incremental_loading';
  private readonly namesByDefinition = new Map<object, string>();
  private readonly loadedMeshIndices = new Set<number>();
  private readonly skinWeightsByGeometry = new Map<
    BufferGeometry,
    BufferGeometry['attributes'][string]
  >();

  constructor(
    private readonly parser: GLTFParser,
    private readonly limitSlice: SliceLimiter,
  ) {}

  async beforeRoot(): Promise<void> {
    const { scenes = [], animations = [] } = this.parser.json;
    for (const scene of scenes) await this.reserveNames(scene, scene.nodes);
    for (const { nodes = [] } of scenes) for (const index of nodes) await this.loadSubtree(index);
    for (const [animationIndex, { samplers }] of animations.entries()) {
      for (const { output } of samplers) await this.loadDependency('accessor', output);
      await this.loadDependency('animation', animationIndex);
    }
  }

  afterRoot({ scenes }: GLTF): null {
    scenes.forEach((scene, index) => this.assignName(scene, this.parser.json.scenes[index]));
    for (const [geometry, weights] of this.skinWeightsByGeometry)
      geometry.setAttribute('skinWeight', weights);
    return null;
  }

  /**
   * The loader numbers a repeated name in loading order, and a mesh often has the name of its node.
   * Elements attach to nodes by name, so scenes and nodes take theirs before any mesh, and parents first.
   */
  private async reserveNames(
    definition: { name?: string },
    childIndices: number[] = [],
  ): Promise<void> {
    if (definition.name) {
      this.namesByDefinition.set(definition, this.parser.createUniqueName(definition.name));
      delete definition.name;
    }
    await this.limitSlice();
    for (const childIndex of childIndices) {
      const child = this.parser.json.nodes[childIndex];
      await this.reserveNames(child, child.children);
    }
  }

  private assignName(object: Object3D, definition: object): void {
    object.name = this.namesByDefinition.get(definition) ?? object.name;
  }

  private async loadSubtree(nodeIndex: number): Promise<void> {
    const definition = this.parser.json.nodes[nodeIndex];
    for (const childIndex of definition.children ?? []) await this.loadSubtree(childIndex);
    if (definition.mesh !== undefined) await this.loadPrimitives(definition.mesh);
    this.assignName(await this.loadDependency('node', nodeIndex), definition);
  }

  private async loadPrimitives(meshIndex: number): Promise<void> {
    if (this.loadedMeshIndices.has(meshIndex)) return;
    this.loadedMeshIndices.add(meshIndex);
    for (const primitive of this.parser.json.meshes[meshIndex].primitives) {
      await this.loadDependency('material', primitive.material);
      const [geometry] = await this.parser.loadGeometries([primitive]);
      this.detachSkinWeights(geometry);
    }
  }

  /** The loader would normalize a mesh's weights in one task. It gets none, and `loadModel` normalizes them in steps. */
  private detachSkinWeights(geometry: BufferGeometry): void {
    if (!geometry.hasAttribute('skinWeight') || this.skinWeightsByGeometry.has(geometry)) return;
    this.skinWeightsByGeometry.set(geometry, geometry.getAttribute('skinWeight'));
    geometry.setAttribute('skinWeight', new Float32BufferAttribute([], 4));
  }

  private async loadDependency<Value>(type: string, index: number): Promise<Value> {
    await this.limitSlice();
    return this.parser.getDependency(type, index);
  }
}
