import type { Camera, Material, Mesh, Scene, Texture, WebGLRenderer } from 'three';
import { MeshStandardMaterial } from 'three';

import type { Steps } from '../../tasks/steps';
import { runSlice } from '../../tasks/steps';
import { listTextures } from './loadModel';

type PreparedResources = WeakSet<Material | Texture>;

const preparedResourcesByRenderer = new WeakMap<WebGLRenderer, PreparedResources>();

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

/** Builds the shader program and uploads the textures of each PBR material that is new to `renderer`. */
function* prepareMaterials(renderer: WebGLRenderer, scene: Scene, camera: Camera): Steps {
  const prepared = preparedResourcesByRenderer.get(renderer) ?? new WeakSet();
  preparedResourcesByRenderer.set(renderer, prepared);
  for (const [material, mesh] of findUnpreparedMeshes(scene, prepared)) {
    for (const texture of listTextures(material)) {
      if (prepared.has(texture)) continue;
      renderer.initTexture(texture);
      prepared.add(texture);
      yield;
    }
    renderer.compile(mesh, camera, scene);
    prepared.add(material);
    yield;
  }
}

/**
 * Spends at most one slice on the new materials of `scene`, which three.js would all prepare during
 * one render. Renders and returns true if none is left. Otherwise the caller asks for another frame.
 */
export function renderWhenPrepared(renderer: WebGLRenderer, scene: Scene, camera: Camera): boolean {
  const { done = false } = runSlice(prepareMaterials(renderer, scene, camera));
  if (done) renderer.render(scene, camera);
  return done;
}
