import type { DrawBatch, DrawList } from './DrawList';
import { INSTANCE_LENGTH, TRIANGLE_FLAG } from './DrawList';

export interface Triangles {
  /** x and y of each vertex. */
  positions: number[];
  /** u and v of each vertex. Beyond 0 to 1 the texture is clamped, unless it repeats. */
  uvs: number[];
  /** The packed colour of each vertex. */
  colors: number[];
  indices: number[];
}

/** Expands a batch of one texture, for a painter that cannot draw instances. */
export function triangulateBatch(
  { floats, integers }: DrawList,
  { start, count }: Pick<DrawBatch, 'start' | 'count'>,
): Triangles {
  const triangles: Triangles = { positions: [], uvs: [], colors: [], indices: [] };
  for (let index = start; index < start + count; index += 1) {
    const offset = index * INSTANCE_LENGTH;
    const isTriangle = (integers[offset + 11] & TRIANGLE_FLAG) !== 0;
    const firstVertex = triangles.colors.length;
    for (let corner = 0; corner < (isTriangle ? 3 : 4); corner += 1) {
      const alongFirst = corner & 1;
      const alongSecond = corner >> 1;
      triangles.positions.push(
        floats[offset] + alongFirst * floats[offset + 2] + alongSecond * floats[offset + 4],
        floats[offset + 1] + alongFirst * floats[offset + 3] + alongSecond * floats[offset + 5],
      );
      triangles.uvs.push(floats[offset + 6 + 2 * alongFirst], floats[offset + 7 + 2 * alongSecond]);
      triangles.colors.push(integers[offset + 10]);
    }
    triangles.indices.push(firstVertex, firstVertex + 1, firstVertex + 2);
    if (!isTriangle) triangles.indices.push(firstVertex + 2, firstVertex + 1, firstVertex + 3);
  }
  return triangles;
}
