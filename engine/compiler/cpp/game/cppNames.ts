import { KEYWORDS } from '../syntax/tokens';

/** Spells a camelCase or PascalCase name in snake_case. A keyword gets a trailing underscore. */
export function toSnakeCase(name: string): string {
  const spelling = name.replace(
    /[A-Z]/g,
    (letter, index: number) => (index > 0 ? '_' : '') + letter.toLowerCase(),
  );
  return KEYWORDS.has(spelling) ? `${spelling}_` : spelling;
}
