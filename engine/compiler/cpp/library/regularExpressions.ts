import { throwFault } from '../../library/faults';

// The default grammar of `std::regex` is that of JavaScript, with the character classes of POSIX.

const POSIX_CLASSES: Record<string, string> = {
  alnum: '0-9A-Za-z',
  alpha: 'A-Za-z',
  blank: ' \\t',
  d: '0-9',
  digit: '0-9',
  lower: 'a-z',
  punct: '!-/:-@[-`{-~',
  s: '\\s',
  space: '\\s',
  upper: 'A-Z',
  w: '\\w',
  xdigit: '0-9A-Fa-f',
};

function translatePattern(pattern: string): string {
  return pattern.replace(
    /\[:(\w+):\]/g,
    (text, name: string) =>
      POSIX_CLASSES[name] ?? throwFault('unsupported', `The character class ${text}`),
  );
}

/** Returns the number of capture groups, or -1 if `pattern` is invalid. */
export function countRegexGroups(pattern: string): number {
  const source = translatePattern(pattern);
  try {
    return (new RegExp(`${source}|`).exec('')?.length ?? 0) - 1;
  } catch {
    return -1;
  }
}

/**
 * Returns the start and the end of the first match from `start` on and of each group, with -1 for
 * a group that took no part. Returns an empty list if nothing matches.
 */
export function searchRegex(
  pattern: string,
  ignoresCase: boolean,
  text: string,
  start: number,
  isWhole: boolean,
): number[] {
  const source = translatePattern(pattern);
  const expression = new RegExp(isWhole ? `^(?:${source})$` : source, ignoresCase ? 'dgi' : 'dg');
  expression.lastIndex = start;
  return Array.from(expression.exec(text)?.indices ?? []).flatMap((range) => range ?? [-1, -1]);
}
