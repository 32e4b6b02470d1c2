import type { DrawBatch, DrawList } from './DrawList';
import { INSTANCE_LENGTH, TRIANGLE_FLAG } from './DrawList';

/** The corners of a quad's two triangles. */
const QUAD_INDICES = [0, 1, 2, 2, 1, 3];

export interface Triangles {
  /** x and y of each vertex. */
  positions: number[];
  /** u and v of each vertex. Beyond 0 to 1 the texture is clamped, unless it repeats. */
  uvs: number[];
  /** The packed colour of each vertex. */
  colors: number[];
  indices: number[];
  /** The arrays of a reused object may hold more than these counts. */
  vertexCount: number;
  indexCount: number;
}

export function createTriangles(): Triangles {
  return { positions: [], uvs: [], colors: [], indices: [], vertexCount: 0, indexCount: 0 };
}

/** Expands a batch of one texture, for a painter that cannot draw instances. Writes and returns `result`. */
export function triangulateBatch(
  { floats, integers }: DrawList,
  { start, count }: Pick<DrawBatch, 'start' | 'count'>,
  result = createTriangles(),
): Triangles {
  const { positions, uvs, colors, indices } = result;
  let vertexCount = 0;
  let indexCount = 0;
  for (let index = start; index < start + count; index += 1) {
    const offset = index * INSTANCE_LENGTH;
    const isTriangle = (integers[offset + 11] & TRIANGLE_FLAG) !== 0;
    for (let step = 0; step < (isTriangle ? 3 : 6); step += 1)
      indices[indexCount++] = vertexCount + QUAD_INDICES[step];
    for (let corner = 0; corner < (isTriangle ? 3 : 4); corner += 1) {
      const alongFirst = corner & 1;
      const alongSecond = corner >> 1;
      positions[2 * vertexCount] =
        floats[offset] + alongFirst * floats[offset + 2] + alongSecond * floats[offset + 4];
      positions[2 * vertexCount + 1] =
        floats[offset + 1] + alongFirst * floats[offset + 3] + alongSecond * floats[offset + 5];
      uvs[2 * vertexCount] = floats[offset + 6 + 2 * alongFirst];
      uvs[2 * vertexCount + 1] = floats[offset + 7 + 2 * alongSecond];
      colors[vertexCount++] = integers[offset + 10];
    }
  }
  result.vertexCount = vertexCount;
  result.indexCount = indexCount;
  return result;
}
