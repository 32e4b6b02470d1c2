import { BufferGeometry, Float32BufferAttribute, Mesh, Uint16BufferAttribute } from 'three';

import { createIdentityMatrix } from '../../math/matrix4';
import type { DrawStyle } from '../2d/DrawList';
import { DrawList } from '../2d/DrawList';
import type { QuadGeometry } from '../2d/quadGeometry';
import { createTriangles, triangulateBatch } from '../2d/triangulateBatch';

const IDENTITY_MATRIX = createIdentityMatrix();
/** The material supplies the colour and the blending. */
const UNUSED_STYLE: DrawStyle = { color: 0, isAdditive: false, isLit: false };

const list = new DrawList(1);
const triangles = createTriangles();

function createBufferGeometry(vertexCount: number, indexCount: number): BufferGeometry {
  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(3 * vertexCount, 3))
    .setAttribute('uv', new Float32BufferAttribute(2 * vertexCount, 2))
    .setIndex(new Uint16BufferAttribute(indexCount, 1));
}

/** Shows one `QuadGeometry` in the xy plane. */
export class QuadMesh extends Mesh {
  private quadVersion = -1;

  /** Rewrites the buffers in place if `quadGeometry` has changed. It allocates only to grow them. */
  updateBuffers(quadGeometry: QuadGeometry): void {
    if (quadGeometry.version === this.quadVersion) return;
    this.quadVersion = quadGeometry.version;
    list.clear();
    list.addGeometry(quadGeometry, UNUSED_STYLE, IDENTITY_MATRIX, 0);
    if (list.batchCount === 0) return this.geometry.setDrawRange(0, 0);
    const { positions, uvs, indices, vertexCount, indexCount } = triangulateBatch(
      list,
      list.batches[0],
      triangles,
    );
    this.ensureCapacity(vertexCount, indexCount);

    const { geometry } = this;
    const { position, uv } = geometry.attributes;
    const indexAttribute = geometry.index!;
    for (let vertex = 0; vertex < position.count; vertex += 1) {
      // Spare vertices repeat the last one, because the bounding sphere covers them too.
      const offset = 2 * Math.min(vertex, vertexCount - 1);
      position.array[3 * vertex] = positions[offset];
      position.array[3 * vertex + 1] = positions[offset + 1];
      uv.array[2 * vertex] = uvs[offset];
      uv.array[2 * vertex + 1] = uvs[offset + 1];
    }
    for (let index = 0; index < indexCount; index += 1)
      indexAttribute.array[index] = indices[index];
    position.needsUpdate = uv.needsUpdate = indexAttribute.needsUpdate = true;
    geometry.setDrawRange(0, indexCount);
    geometry.computeBoundingSphere();
  }

  private ensureCapacity(vertexCount: number, indexCount: number): void {
    const { index } = this.geometry;
    if (index && index.count >= indexCount) return;
    // Only a geometry that has grown once gets room to grow again.
    const factor = index ? 2 : 1;
    this.geometry.dispose();
    this.geometry = createBufferGeometry(factor * vertexCount, factor * indexCount);
  }
}
