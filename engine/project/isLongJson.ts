/** Hermes formats or validates this many values in about 2 ms. */
const MAX_STEP_VALUE_COUNT = 256;

/** Whether `value` holds too many values, at any depth, for one step. It visits no more than that. */
export function isLongJson(value: unknown): value is object {
  const values = [value];
  for (const member of values) {
    if (typeof member !== 'object' || member === null) continue;
    const children = Array.isArray(member) ? member : Object.values(member);
    if (values.length + children.length > MAX_STEP_VALUE_COUNT) return true;
    values.push(...children);
  }
  return false;
}
