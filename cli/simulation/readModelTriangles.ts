import { NodeIO } from '@gltf-transform/core';
import { ALL_EXTENSIONS } from '@gltf-transform/extensions';
import { transformPoint } from '@glowsmith/engine/math/matrix4';
import type { TriangleMesh } from '@glowsmith/engine/runtime/GameHost';

const TRIANGLES_MODE = 4;

/** Returns the triangles of a stored GLB's scene, with the node transforms applied. */
export async function readModelTriangles(path: string): Promise<TriangleMesh> {
  const root = (await new NodeIO().registerExtensions(ALL_EXTENSIONS).read(path)).getRoot();
  const positions: number[] = [];
  const indices: number[] = [];
  (root.getDefaultScene() ?? root.listScenes()[0])?.traverse((node) => {
    const matrix = node.getWorldMatrix();
    for (const primitive of node.getMesh()?.listPrimitives() ?? []) {
      const vertices = primitive.getAttribute('POSITION');
      if (!vertices || primitive.getMode() !== TRIANGLES_MODE) continue;
      const firstIndex = positions.length / 3;
      for (let index = 0; index < vertices.getCount(); index += 1) {
        const [x, y, z] = vertices.getElement(index, [] as number[]);
        const point = transformPoint(matrix, { x, y, z });
        positions.push(point.x, point.y, point.z);
      }
      const corners = primitive.getIndices();
      for (let corner = 0; corner < (corners ?? vertices).getCount(); corner += 1)
        indices.push(firstIndex + (corners?.getScalar(corner) ?? corner));
    }
  });
  return { positions: Float32Array.from(positions), indices: Uint32Array.from(indices) };
}
