import type { Camera, Material, Mesh, Scene, Texture, WebGLRenderer } from 'three';
import { MeshStandardMaterial } from 'three';

import type { Steps } from '../../tasks/steps';
import { runSlice } from '../../tasks/steps';
import { listTextures } from './loadModel';

/** A frame that finds more new materials has spent its time on creating their meshes. */
export const MAX_IMMEDIATE_MATERIAL_COUNT = 16;

type PreparedResources = WeakSet<Material | Texture>;

interface RendererState {
  prepared: PreparedResources;
  /** `ready` follows `preparing`, and gives the first render of the new materials a frame of its own. */
  phase: 'idle' | 'preparing' | 'ready';
}

const statesByRenderer = new WeakMap<WebGLRenderer, RendererState>();

/** Leaves out a mesh with children, because `renderer.compile` would prepare them all in one step. */
function findUnpreparedMeshes(scene: Scene, prepared: PreparedResources): Map<Material, Mesh> {
  const meshesByMaterial = new Map<Material, Mesh>();
  scene.traverseVisible((object) => {
    const { material } = object as Partial<Mesh>;
    if (!(material instanceof MeshStandardMaterial) || prepared.has(material)) return;
    if (object.children.length === 0) meshesByMaterial.set(material, object as Mesh);
  });
  return meshesByMaterial;
}

function* uploadTextures(
  renderer: WebGLRenderer,
  material: Material,
  prepared: PreparedResources,
): Steps {
  for (const texture of listTextures(material)) {
    if (prepared.has(texture)) continue;
    renderer.initTexture(texture);
    prepared.add(texture);
    yield;
  }
}

/** Spends at most one slice on the PBR materials that are new to `renderer`. Returns true if none is left. */
function prepareMaterials(
  renderer: WebGLRenderer,
  scene: Scene,
  camera: Camera,
  { prepared, phase }: RendererState,
): boolean {
  const meshesByMaterial = findUnpreparedMeshes(scene, prepared);
  if (phase === 'idle' && meshesByMaterial.size > MAX_IMMEDIATE_MATERIAL_COUNT) return false;
  function* prepareInSteps(): Steps {
    for (const [material, mesh] of meshesByMaterial) {
      yield* uploadTextures(renderer, material, prepared);
      renderer.compile(mesh, camera, scene);
      prepared.add(material);
      yield;
    }
  }
  return runSlice(prepareInSteps()).done === true;
}

/**
 * Renders `scene`, unless its new shader programs and textures need more frames: three.js would
 * prepare them all during one render. Returns false if it drew nothing and needs another frame.
 */
export function renderWhenPrepared(renderer: WebGLRenderer, scene: Scene, camera: Camera): boolean {
  const state = statesByRenderer.get(renderer) ?? { prepared: new WeakSet(), phase: 'idle' };
  statesByRenderer.set(renderer, state);
  if (state.phase === 'ready') state.phase = 'idle';
  else if (!prepareMaterials(renderer, scene, camera, state)) state.phase = 'preparing';
  else if (state.phase === 'preparing') state.phase = 'ready';
  if (state.phase !== 'idle') return false;
  renderer.render(scene, camera);
  return true;
}
