import { BufferGeometry, Float32BufferAttribute, Mesh, Sphere, Uint16BufferAttribute } from 'three';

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
    const positionValues = position.array;
    const uvValues = uv.array;
    const indexValues = indexAttribute.array;
    const { centerX, centerY } = quadGeometry;
    let squaredRadius = 0;
    for (let vertex = 0; vertex < vertexCount; vertex += 1) {
      const x = (positionValues[3 * vertex] = positions[2 * vertex]) - centerX;
      const y = (positionValues[3 * vertex + 1] = positions[2 * vertex + 1]) - centerY;
      if (x * x + y * y > squaredRadius) squaredRadius = x * x + y * y;
    }
    for (let index = 0; index < 2 * vertexCount; index += 1) uvValues[index] = uvs[index];
    for (let index = 0; index < indexCount; index += 1) indexValues[index] = indices[index];
    position.needsUpdate = uv.needsUpdate = indexAttribute.needsUpdate = true;
    geometry.setDrawRange(0, indexCount);
    // `computeBoundingSphere` would read every vertex twice more, through several calls each.
    const sphere = (geometry.boundingSphere ??= new Sphere());
    sphere.center.x = centerX;
    sphere.center.y = centerY;
    sphere.radius = Math.sqrt(squaredRadius);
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
