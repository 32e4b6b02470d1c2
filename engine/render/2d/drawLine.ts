import type { DrawList, DrawStyle } from './DrawList';
import { INSTANCE_LENGTH } from './DrawList';
import { EDGE_TEXTURE, SOLID_V } from './textureSources';

/** Adds a solid segment. A segment as thick as the view fills it. */
export function drawLine(
  list: DrawList,
  style: DrawStyle,
  startX: number,
  startY: number,
  endX: number,
  endY: number,
  thickness: number,
): void {
  const scale = thickness / (Math.sqrt((endX - startX) ** 2 + (endY - startY) ** 2) || 1);
  const normalX = (startY - endY) * scale;
  const normalY = (endX - startX) * scale;
  const target = list.instanceCount * INSTANCE_LENGTH;
  const flags = list.reserveInstances(1, EDGE_TEXTURE, style);
  const { floats, integers } = list;
  floats[target] = startX - normalX / 2;
  floats[target + 1] = startY - normalY / 2;
  floats[target + 2] = endX - startX;
  floats[target + 3] = endY - startY;
  floats[target + 4] = normalX;
  floats[target + 5] = normalY;
  floats.fill(SOLID_V, target + 6, target + 10);
  integers[target + 10] = style.color;
  integers[target + 11] = flags;
}
