import { formatProblem } from '../../diagnostics/describeProblem';
import { INTRINSIC_NAMES } from '../expressions/intrinsics';
import { NATIVE } from '../model/types';
import type { ParsedUnit } from '../syntax/parseFiles';
import { parseFiles } from '../syntax/parseFiles';
import { PRELUDE_PATH } from '../syntax/tokens';
import { ALGORITHMS } from './algorithms';
import { ASSOCIATIVE } from './associative';
import { C_LIBRARY } from './cLibrary';
import { ITERATORS } from './iterators';
import { LISTS } from './lists';
import { MACROS } from './macros';
import { MEMORY } from './memory';
import { RANDOM, MORE_RANDOM } from './random';
import { SEQUENCES } from './sequences';
import { SORTING } from './sorting';
import { NATIVE_STREAM, STREAMS } from './streams';
import { STRINGS } from './strings';
import { UTILITY } from './utility';
import { TYPE_TRAITS } from './typeTraits';
import { TUPLES } from './tuples';
import { C_MATH, GLOBAL_MATH, GLOBAL_ABS } from './cMath';
import { BITSET } from './bitset';
import { CHRONO, CALENDAR } from './chrono';
import { SYNCHRONIZATION, EXECUTION_POLICIES } from './synchronization';
import { VALARRAY } from './valarray';
import type { KnownNames } from '../syntax/Parser';
import { VARIANT, ANY } from './variant';
import { COMPLEX } from './complex';
import { REGEX } from './regex';

// The standard library is written in C++, with these extensions:
// - A free function without a body calls the function of library/ that has its name without `__`.
// - `inline` functions are bound at their call (expressions/inlineCall.ts).
// - `requires(condition)` removes a function from overload resolution, or makes a destructor trivial.
// - The fields of an `extern struct` have their own names at run time, in camelCase.
// - expressions/intrinsics.ts has the functions that the compiler implements.
// A declaration is resolved on first use, so only the parser depends on their order.
const SOURCES = [
  MACROS,
  TYPE_TRAITS,
  UTILITY,
  TUPLES,
  C_MATH,
  NATIVE_STREAM,
  ITERATORS,
  ALGORITHMS,
  STRINGS,
  SEQUENCES,
  SORTING,
  LISTS,
  ASSOCIATIVE,
  MEMORY,
  STREAMS,
  C_LIBRARY,
  RANDOM,
  VARIANT,
];

/** Parts that few programs use. Each is parsed only for a program whose text matches its pattern. */
const OPTIONAL_PARTS: [pattern: RegExp, source: string][] = [
  [/\bmath\.h/, GLOBAL_MATH],
  [/\bstdlib\.h/, GLOBAL_ABS],
  [/\bany(>|_cast)|std::any\b/, ANY],
  [/\bbitset\b/, BITSET],
  [/\b(chrono|ratio|this_thread|literals)\b|_literals/, CHRONO],
  [/\bcomplex/, COMPLEX],
  [/\b(tm|ctime|asctime|localtime|gmtime|strftime)\b/, CALENDAR],
  [/\b(mutex|atomic|once_flag)\b/, SYNCHRONIZATION],
  [
    /\b(seed_seq|mt19937_64|minstd_rand0?|generate_canonical|sample)\b|\b(?!uniform_)\w+_distribution\b/,
    MORE_RANDOM,
  ],
  [/\bexecution::/, EXECUTION_POLICIES],
  [/\bregex\b/, REGEX],
  [/\bvalarray\b/, VALARRAY],
];

/** A name that starts with two underscores, apart from g++'s extensions and what `assert` calls. */
const INTERNAL_NAME = /\b__(?!builtin_|u?int128|gcd\b|lg\b|fail_assertion\b)\w+/g;

/** Parses library code that follows `previous`. Throws if it has a syntax error. */
export function parseLibrary(
  source: string,
  previous: Pick<ParsedUnit, 'knownNames' | 'macros'>,
): ParsedUnit {
  const unit = parseFiles([{ path: PRELUDE_PATH, source }], previous);
  if (unit.diagnostics.length > 0)
    throw new Error(
      unit.diagnostics
        .map(
          (diagnostic) =>
            `${formatProblem(diagnostic, 'en')}: ${source.split('\n')[diagnostic.location.line - 1]}`,
        )
        .join('\n'),
    );
  const reserved = new Set([...unit.knownNames.reserved, ...(source.match(INTERNAL_NAME) ?? [])]);
  return { ...unit, knownNames: { ...unit.knownNames, reserved } };
}

let prelude: ParsedUnit | undefined;

export function getPrelude(): ParsedUnit {
  const knownNames = {
    types: new Set([NATIVE.key]),
    memberTypes: new Set<string>(),
    templates: new Set(INTRINSIC_NAMES),
    reserved: new Set(INTRINSIC_NAMES),
  };
  return (prelude ??= parseLibrary(SOURCES.join('\n'), { knownNames, macros: new Map() }));
}

const partsBySource = new Map<string, ParsedUnit>();

/** The library units that the program with the text `programSource` needs. */
export function listStandardLibraries(programSource: string, isGame: boolean): ParsedUnit[] {
  const parts = OPTIONAL_PARTS.filter(
    ([pattern, source]) => pattern.test(programSource) && !(isGame && source === REGEX),
  ).map(([, source]) => {
    const part = partsBySource.get(source) ?? parseLibrary(source, getPrelude());
    partsBySource.set(source, part);
    return part;
  });
  return [getPrelude(), ...parts];
}

/** What the parser must know of `libraries` to parse the code that follows them. */
export function joinLibraries(
  libraries: readonly ParsedUnit[],
): Pick<ParsedUnit, 'knownNames' | 'macros'> {
  const join = (key: keyof KnownNames) =>
    new Set(libraries.flatMap(({ knownNames }) => [...knownNames[key]]));
  return {
    knownNames: {
      types: join('types'),
      memberTypes: join('memberTypes'),
      templates: join('templates'),
      reserved: join('reserved'),
    },
    macros: getPrelude().macros,
  };
}
