import type { Vector2 } from '../project/primitives';

export function isSameVector(first: Vector2, second: Vector2): boolean {
  return first.x === second.x && first.y === second.y;
}
