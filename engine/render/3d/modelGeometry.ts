import type { Mesh } from 'three';
import { InstancedMesh, Matrix4, Vector3 } from 'three';

import type { Model } from './loadModel';
import { listMeshes } from './loadModel';

export interface ModelTriangles {
  positions: Float32Array;
  indices: Uint32Array;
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
