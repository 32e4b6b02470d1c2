import type { Mesh } from 'three';
import { MeshDepthMaterial, MeshDistanceMaterial } from 'three';

/**
 * The materials that draw one instanced, skinned or morphed mesh into shadow maps. With its shared
 * defaults, three.js looks up a shader program, which allocates kilobytes, between two such kinds.
 */
export class ShadowMaterials {
  private readonly depthMaterial = new MeshDepthMaterial();
  private readonly distanceMaterial = new MeshDistanceMaterial();

  assignTo(mesh: Mesh): void {
    mesh.customDepthMaterial = this.depthMaterial;
    mesh.customDistanceMaterial = this.distanceMaterial;
  }

  dispose(): void {
    this.depthMaterial.dispose();
    this.distanceMaterial.dispose();
  }
}
