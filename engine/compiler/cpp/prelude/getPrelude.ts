import { formatProblem } from '../../diagnostics/describeProblem';
import { INTRINSIC_NAMES } from '../expressions/intrinsics';
import { NATIVE } from '../model/types';
import type { ParsedUnit } from '../syntax/parseFiles';
import { parseFiles } from '../syntax/parseFiles';
import { PRELUDE_PATH } from '../syntax/tokens';
import { ALGORITHMS } from './algorithms';
import { ASSOCIATIVE } from './associative';
import { C_LIBRARY, C_MATH } from './cLibrary';
import { ITERATORS } from './iterators';
import { LISTS } from './lists';
import { MACROS } from './macros';
import { MEMORY } from './memory';
import { RANDOM } from './random';
import { SEQUENCES } from './sequences';
import { SORTING } from './sorting';
import { NATIVE_STREAM, STREAMS } from './streams';
import { STRINGS } from './strings';
import { UTILITY } from './utility';
import { VOCABULARY_TYPES } from './vocabularyTypes';

// The standard library is written in C++, with these extensions:
// - A free function without a body calls the function of library/ that has its name without `__`.
// - `inline` functions are bound at their call (expressions/inlineCall.ts).
// - `requires(condition)` removes a function from overload resolution, or makes a destructor trivial.
// - The fields of an `extern struct` have their own names at run time.
// - expressions/intrinsics.ts has the functions that the compiler implements.
// A declaration is resolved on first use, so only the parser depends on their order.
const SOURCES = [
  MACROS,
  UTILITY,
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
  VOCABULARY_TYPES,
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
