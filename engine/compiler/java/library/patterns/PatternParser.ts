import { throwFault } from '../../../library/faults';
import type { Anchor } from './anchors';
import { ANCHORS, isBeforeLineEnd, isLineStart } from './anchors';
import type { CharacterSet } from './characterSets';
import { addOtherCases, findNamedSet, isLineEnd, negateSet } from './characterSets';

export type PatternNode =
  | { kind: 'set'; set: CharacterSet }
  | { kind: 'anchor'; anchor: Anchor }
  | { kind: 'sequence' | 'choice'; parts: PatternNode[] }
  | { kind: 'group'; groupIndex: number; body: PatternNode }
  | { kind: 'atomic'; body: PatternNode }
  | { kind: 'lookaround'; isBehind: boolean; isNegated: boolean; body: PatternNode }
  | { kind: 'repeat'; minimum: number; maximum: number; isLazy: boolean; body: PatternNode }
  | { kind: 'backreference'; groupIndex: number; ignoresCase: boolean };

/** The values of the constants of `Pattern`, by the letters of the inline flags. */
const FLAGS = { i: 2, x: 4, m: 8, s: 32, u: 64 };
const LITERAL_FLAG = 16;
const CONTROL_CODES: Record<string, number> = { a: 7, e: 27, f: 12, n: 10, r: 13, t: 9 };

function quoteText(text: string): string {
  return text.replace(/[^]/gu, (character) => `\\x{${character.codePointAt(0)?.toString(16)}}`);
}

/** Parses the syntax of `java.util.regex.Pattern`. A malformed pattern raises `invalidFormat`. */
export class PatternParser {
  groupCount = 0;
  readonly groupIndexesByName = new Map<string, number>();
  private rest: string;

  constructor(
    private readonly source: string,
    private flags: number,
  ) {
    this.rest =
      flags & LITERAL_FLAG
        ? quoteText(source)
        : source.replace(/\\Q([^]*?)(?:\\E|$)|\\[^]/g, (escape, quoted?: string) =>
            quoted === undefined ? escape : quoteText(quoted),
          );
  }

  parsePattern(): PatternNode {
    const node = this.parseChoice();
    return this.rest === '' ? node : throwFault('invalidFormat');
  }

  /** Consumes the match of `pattern`, which must begin with `^`. */
  private accept(pattern: RegExp): RegExpExecArray | null {
    if (this.flags & FLAGS.x) this.rest = this.rest.replace(/^(?:\s|#.*)+/, '');
    const match = pattern.exec(this.rest);
    if (match) this.rest = this.rest.slice(match[0].length);
    return match;
  }

  private require(pattern: RegExp): RegExpExecArray {
    return this.accept(pattern) ?? throwFault('invalidFormat');
  }

  private failUnsupported(construct: string): never {
    throwFault('unsupported', `'${construct}' in the pattern ${this.source}`);
  }

  private parseChoice(): PatternNode {
    const alternatives: PatternNode[] = [];
    do {
      const parts: PatternNode[] = [];
      while (!this.accept(/^(?=[|)]|$)/)) parts.push(this.parseQuantifier(this.parseAtom()));
      alternatives.push(parts.length === 1 ? parts[0] : { kind: 'sequence', parts });
    } while (this.accept(/^\|/));
    return alternatives.length === 1 ? alternatives[0] : { kind: 'choice', parts: alternatives };
  }

  private parseQuantifier(body: PatternNode): PatternNode {
    const match = this.accept(/^(?:([*+?])|\{(\d+)(,?)(\d*)\})([?+]?)/);
    if (!match) return body;
    const [, symbol, least, comma, most, mode] = match;
    const minimum = symbol ? Number(symbol === '+') : Number(least);
    const isBounded = symbol ? symbol === '?' : !comma || most !== '';
    const maximum = !isBounded ? Infinity : symbol ? 1 : Number(most || least);
    if (maximum < minimum) throwFault('invalidFormat');
    const node: PatternNode = { kind: 'repeat', minimum, maximum, isLazy: mode === '?', body };
    return mode === '+' ? { kind: 'atomic', body: node } : node;
  }

  private parseAtom(): PatternNode {
    if (this.accept(/^\(/)) return this.parseGroup();
    if (this.accept(/^\./))
      return { kind: 'set', set: this.flags & FLAGS.s ? () => true : negateSet(isLineEnd) };
    const [, boundary, letter] = this.accept(/^(?:([$^])|\\([AbBGzZ]))/) ?? [];
    if (boundary && this.flags & FLAGS.m)
      return { kind: 'anchor', anchor: boundary === '^' ? isLineStart : isBeforeLineEnd };
    if (boundary || letter)
      return {
        kind: 'anchor',
        anchor: ANCHORS.get(letter ?? (boundary === '^' ? 'A' : 'Z')) as Anchor,
      };
    if (this.accept(/^\\R/)) return new PatternParser('\\r\\n|\\v', 0).parsePattern();
    if (/^[*+?{]/.test(this.rest)) throwFault('invalidFormat');
    return this.parseBackreference() ?? { kind: 'set', set: this.parseMember(false) };
  }

  private parseBackreference(): PatternNode | null {
    const [, digit, name] = this.accept(/^\\(?:([1-9])|k<(\w+)>)/) ?? [];
    if (!digit && !name) return null;
    let groupIndex = digit
      ? Number(digit)
      : (this.groupIndexesByName.get(name) ?? throwFault('invalidFormat'));
    while (
      digit &&
      /^\d/.test(this.rest) &&
      10 * groupIndex + Number(this.rest[0]) <= this.groupCount
    )
      groupIndex = 10 * groupIndex + Number(this.require(/^\d/)[0]);
    return { kind: 'backreference', groupIndex, ignoresCase: !!(this.flags & FLAGS.i) };
  }

  private parseGroup(): PatternNode {
    const { flags } = this;
    const [, enabled, disabled = '', end] = this.accept(/^\?([a-zU]*)(?:-([a-zU]*))?([:)])/) ?? [];
    if (end) this.flags = (flags | this.decodeFlags(enabled)) & ~this.decodeFlags(disabled);
    if (end === ')') return { kind: 'sequence', parts: [] };
    const [, operator, name] =
      (!end && this.accept(/^\?(?:(>|<?[=!])|<([a-zA-Z][a-zA-Z\d]*)>)/)) || [];
    const groupIndex = end || operator ? 0 : ++this.groupCount;
    if (name) this.groupIndexesByName.set(name, groupIndex);
    const body = this.parseChoice();
    this.require(/^\)/);
    this.flags = flags;
    if (!operator) return end ? body : { kind: 'group', groupIndex, body };
    if (operator === '>') return { kind: 'atomic', body };
    return {
      kind: 'lookaround',
      isBehind: operator[0] === '<',
      isNegated: operator.endsWith('!'),
      body,
    };
  }

  private decodeFlags(letters: string): number {
    return [...letters].reduce(
      (bits, letter) =>
        bits | (FLAGS[letter as keyof typeof FLAGS] ?? this.failUnsupported(`(?${letter})`)),
      0,
    );
  }

  /** Parses what follows `[`. */
  private parseClass(): CharacterSet {
    const isNegated = !!this.accept(/^\^/);
    const unions: CharacterSet[][] = [[this.parseMember(true)]];
    while (!this.accept(/^\]/)) {
      if (this.accept(/^&&/)) unions.push([]);
      unions[unions.length - 1].push(this.parseMember(true));
    }
    const asciiMembers: boolean[] = [];
    const test: CharacterSet = (codePoint) =>
      unions.every((sets) => sets.some((set) => set(codePoint))) !== isNegated;
    return (codePoint) =>
      codePoint < 128 ? (asciiMembers[codePoint] ??= test(codePoint)) : test(codePoint);
  }

  /** Parses a class, a named set, a character, or inside a class a range. */
  private parseMember(isInClass: boolean): CharacterSet {
    if (this.accept(/^\[/)) return this.parseClass();
    const named = this.accept(/^\\(?:[dhsvw]|p(?:\{([\w=]+)\}|(\w)))/i);
    if (named) {
      const [escape, longName, shortName] = named;
      const set =
        findNamedSet(longName ?? shortName ?? escape[1].toLowerCase()) ??
        this.failUnsupported(escape);
      const cased = /Lower|Upper|^L[lu]$/.test(longName) ? this.applyCaseFlags(set) : set;
      return /[A-Z]/.test(escape[1]) ? negateSet(cased) : cased;
    }
    const first = this.parseCodePoint();
    const last = isInClass && this.accept(/^-(?![[\]])/) ? this.parseCodePoint() : first;
    if (last < first) throwFault('invalidFormat');
    return this.applyCaseFlags((codePoint) => codePoint >= first && codePoint <= last);
  }

  private applyCaseFlags(set: CharacterSet): CharacterSet {
    return this.flags & FLAGS.i ? addOtherCases(set, !!(this.flags & FLAGS.u)) : set;
  }

  private parseCodePoint(): number {
    const [, digits] =
      this.accept(/^\\(?:x(?=\{)|(?=[xu]))(\{[\da-fA-F]+\}|x[\da-fA-F]{2}|u[\da-fA-F]{4})/) ?? [];
    if (digits) return parseInt(digits.slice(1), 16);
    const [, octal, control, letter] =
      this.accept(/^\\(?:0([0-3]?[0-7]{1,2})|c([^])|([a-zA-Z\d]))/) ?? [];
    if (octal) return parseInt(octal, 8);
    if (control) return control.charCodeAt(0) ^ 64;
    if (letter === 'N' || letter === 'X') this.failUnsupported(`\\${letter}`);
    if (letter) return CONTROL_CODES[letter] ?? throwFault('invalidFormat');
    const [, escaped, plain] = this.require(/^(?:\\([^])|([^\\]))/u);
    return (escaped ?? plain).codePointAt(0) as number;
  }
}
