import type { SymbolDescription } from '../compiler/languageFrontEnd';

/** Splits `void Move(Vector3 offset)` into `void ` and `(Vector3 offset)`. */
export function splitSignature({
  name,
  signature,
}: Pick<SymbolDescription, 'name' | 'signature'>): { prefix: string; suffix: string } {
  const parenthesisIndex = signature.indexOf(`${name}(`);
  const index = parenthesisIndex >= 0 ? parenthesisIndex : signature.lastIndexOf(name);
  return index < 0
    ? { prefix: `${signature} `, suffix: '' }
    : { prefix: signature.slice(0, index), suffix: signature.slice(index + name.length) };
}
