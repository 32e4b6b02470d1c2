import type { BufferGeometry, Material, Mesh } from 'three';
import { Float32BufferAttribute, InstancedMesh, Matrix4, Vector3 } from 'three';

import type { Model } from './loadModel';
import { listMeshes } from './loadModel';

export interface ModelPart {
  geometry: BufferGeometry;
  material: Material | Material[];
}

export interface ModelTriangles {
  positions: Float32Array;
  indices: Uint32Array;
}

/** Returns a copy of the geometry in the model's space. */
function bakeGeometry(mesh: Mesh): BufferGeometry {
  const geometry = mesh.geometry.clone();
  // Quantized attributes cannot hold transformed values.
  for (const name of ['position', 'normal', 'tangent']) {
    const attribute = geometry.getAttribute(name);
    if (!attribute) continue;
    const { count, itemSize } = attribute;
    const values = new Float32Array(count * itemSize);
    for (let index = 0; index < values.length; index += 1)
      values[index] = attribute.getComponent(Math.floor(index / itemSize), index % itemSize);
    geometry.setAttribute(name, new Float32BufferAttribute(values, itemSize));
  }
  return geometry.applyMatrix4(mesh.matrixWorld);
}

/** Whether copies of the model in its rest pose can be drawn as instances. */
export function isInstanceable({ root }: Model): boolean {
  let isRigid = true;
  root.traverse((object) => {
    if (!('geometry' in object)) return;
    const mesh = object as Mesh;
    isRigid &&=
      mesh.type === 'Mesh' &&
      !(mesh instanceof InstancedMesh) &&
      !mesh.morphTargetInfluences &&
      mesh.matrixWorld.determinant() > 0;
  });
  return isRigid;
}

/** Returns the meshes of an instanceable model. The caller owns the geometries. */
export function createModelParts({ root }: Model): ModelPart[] {
  return listMeshes(root).map((mesh) => ({
    geometry: bakeGeometry(mesh),
    material: mesh.material,
  }));
}

function listPlacements(mesh: Mesh): Matrix4[] {
  if (!(mesh instanceof InstancedMesh)) return [mesh.matrixWorld];
  return Array.from({ length: mesh.count }, (_, index) =>
    new Matrix4().fromArray(mesh.instanceMatrix.array, index * 16).premultiply(mesh.matrixWorld),
  );
}

/** Returns the triangles of the rest pose in the model's space, for a collider. */
export function extractTriangles({ root }: Model): ModelTriangles {
  const positions: number[] = [];
  const indices: number[] = [];
  const vertex = new Vector3();
  for (const mesh of listMeshes(root)) {
    const { index, attributes } = mesh.geometry;
    for (const matrix of listPlacements(mesh)) {
      const firstVertex = positions.length / 3;
      for (let vertexIndex = 0; vertexIndex < attributes.position.count; vertexIndex += 1) {
        mesh.getVertexPosition(vertexIndex, vertex).applyMatrix4(matrix);
        positions.push(vertex.x, vertex.y, vertex.z);
      }
      for (let corner = 0; corner < (index ?? attributes.position).count; corner += 1) {
        indices.push(firstVertex + (index ? index.getX(corner) : corner));
      }
    }
  }
  return { positions: new Float32Array(positions), indices: new Uint32Array(indices) };
}
