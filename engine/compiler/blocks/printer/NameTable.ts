import slugify from 'slugify';

import { GAMEPLAY_EVENTS, GAMEPLAY_FUNCTIONS } from '../../../catalog/gameplay/gameplayCatalog';
import { capitalize } from '../../gameplayNames';

const KEYWORDS = `abstract alignas alignof and as asm assert auto base bitand bitor bool boolean break byte case catch char checked class compl const constexpr continue decimal decltype default delegate delete do double dynamic else enum event explicit export extends extern false final finally fixed float for foreach friend goto if implements implicit import in inline instanceof int interface internal is lock long mutable namespace native new noexcept not null nullptr object operator or out override package params private protected public readonly record ref register return sbyte sealed short signed sizeof stackalloc static std strictfp string struct super switch synchronized template this throw throws transient true try typedef typeid typename typeof uint ulong unchecked union unsafe unsigned ushort using var virtual void volatile while xor yield`;

/** Types and members that a script can name without declaring them. */
const API_NAMES = [
  'Script',
  'Blocks',
  'Math',
  'Mathf',
  'Vector3',
  'Color',
  'GameValue',
  'GameList',
  'System',
  'wait',
  'waitSeconds',
  'waitFrame',
  'getElement',
];

const CYRILLIC_OR_ARABIC_WORD = /[\u0400-\u04ff\u0600-\u06ff]+/g;

const KEYWORD_SET = new Set(KEYWORDS.split(' '));
const API_NAME_SET = new Set(
  [
    ...API_NAMES,
    ...GAMEPLAY_FUNCTIONS.map(({ className }) => className),
    ...GAMEPLAY_EVENTS.map(({ memberName }) => memberName),
  ].map((name) => name.toLowerCase()),
);

/** Transliterates a creator's name into ASCII camelCase. `fallback` names one that is left with no letter. */
function toCamelCase(text: string, fallback: string): string {
  const words =
    text
      .replace(CYRILLIC_OR_ARABIC_WORD, (word) => slugify(word))
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .match(/[A-Za-z\d]+/g) ?? [];
  const name = words
    .map((word) => capitalize(word === word.toUpperCase() ? word.toLowerCase() : word))
    .join('');
  return /^[A-Z]/.test(name) ? name[0].toLowerCase() + name.slice(1) : fallback + name;
}

/** Gives out camelCase identifiers that differ in more than case, and that no language reserves. */
export class NameTable {
  private readonly takenNames = new Set<string>();
  /** The names of inner scopes, which would hide or, in C#, clash with a name that this one gives out later. */
  private readonly innerNames = new Set<string>();

  constructor(private readonly outerTable?: NameTable) {}

  private hasName(name: string): boolean {
    return this.takenNames.has(name.toLowerCase()) || !!this.outerTable?.hasName(name);
  }

  reserveName(name: string): void {
    this.takenNames.add(name.toLowerCase());
    for (let table = this.outerTable; table; table = table.outerTable)
      table.innerNames.add(name.toLowerCase());
  }

  /** `kind`, such as `value` or `script`, replaces an unusable name and is appended to a reserved one. */
  createName(text: string, kind: string): string {
    const plainName = toCamelCase(text, kind);
    const stem =
      KEYWORD_SET.has(plainName) || API_NAME_SET.has(plainName.toLowerCase())
        ? plainName + capitalize(kind)
        : plainName;
    let name = stem;
    for (let suffix = 2; this.hasName(name) || this.innerNames.has(name.toLowerCase()); suffix += 1)
      name = `${stem}${suffix}`;
    this.reserveName(name);
    return name;
  }
}
