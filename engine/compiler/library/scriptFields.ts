import { parseColor } from '../../math/color';
import type { JsonObject } from '../../project/primitives';

/**
 * Returns a stored field value in its gameplay representation. Returns null if it was not set, or
 * was set while the field had another type.
 */
export function readScriptField(
  fieldValues: JsonObject,
  name: string,
  type: 'number' | 'boolean' | 'string' | 'vector' | 'color',
): unknown {
  const value = Object.prototype.hasOwnProperty.call(fieldValues, name) ? fieldValues[name] : null;
  if (type === 'color')
    return typeof value === 'string' && /^#[\da-f]{6}([\da-f]{2})?$/i.test(value)
      ? parseColor(value)
      : null;
  if (type !== 'vector') return typeof value === type ? value : null;
  const { x, y, z = 0 } = (value ?? {}) as JsonObject;
  return [x, y, z].every((component) => typeof component === 'number') ? { x, y, z } : null;
}
