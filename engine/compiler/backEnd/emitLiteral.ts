import type { ConstantValue } from '../ir/nodes';

/**
 * The only way by which a script's text enters a program. The result is printable ASCII without
 * `<`, so it is also safe inside an HTML script element.
 */
export function emitLiteral(value: ConstantValue): string {
  if (typeof value === 'string') {
    const escapeUnit = (unit: string) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;
    return `"${value.replace(/[^ -~]|["\\<]/g, escapeUnit)}"`;
  }
  if (typeof value === 'bigint') return value < 0n ? `(${value}n)` : `${value}n`;
  if (Object.is(value, -0)) return '(-0)';
  return typeof value === 'number' && value < 0 ? `(${value})` : String(value);
}
