import type { FunctionDeclaration } from '../catalog/gameplayDeclarations';

/** Numbers are single precision in the API of a language, except in these classes, which hold data. */
const DOUBLE_PRECISION_CLASSES = new Set([
  'Variables',
  'SaveData',
  'GameRandom',
  'Values',
  'GameMath',
]);

export function hasDoublePrecision({ className }: FunctionDeclaration): boolean {
  return DOUBLE_PRECISION_CLASSES.has(className);
}

export function capitalize(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/**
 * Returns a distinct PascalCase identifier for each name that a creator typed: `add score!` gives
 * `AddScore`. Only the letters that the lexer accepts are kept.
 */
export function createIdentifiers(names: readonly string[], fallback: string): string[] {
  const usedIdentifiers = new Set<string>();
  return names.map((name) => {
    const joined = name
      .split(/[^\w\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u1fff\u3040-\ud7ff]+/)
      .map(capitalize)
      .join('');
    const base = /^\D/.test(joined) ? joined : fallback + joined;
    let identifier = base;
    for (let suffix = 2; usedIdentifiers.has(identifier); suffix++) identifier = base + suffix;
    usedIdentifiers.add(identifier);
    return identifier;
  });
}
