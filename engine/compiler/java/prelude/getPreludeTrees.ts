import type { SyntaxTree, TypeDeclarationSyntax } from '../../classModel/syntaxTree';
import { writeEach } from '../../classModel/writeRepeated';
import { SourceFile } from '../../diagnostics/SourceFile';
import type { CompilationInput } from '../../languageFrontEnd';
import { parseFile } from '../syntax/parseFile';
import { ARRAYS } from './arrays';
import { BIG_DECIMAL } from './bigDecimal';
import { BIG_INTEGER } from './bigInteger';
import { BIT_SET } from './bitSet';
import { CALENDAR_FORMATS, CALENDARS } from './calendars';
import { CHARACTERS } from './characters';
import { COLLECTION_INTERFACES } from './collectionInterfaces';
import { COLLECTIONS } from './collections';
import { COLLECTORS } from './collectors';
import { ATOMICS, CONCURRENCY, THREAD } from './concurrency';
import { CONCURRENT_MAPS } from './concurrentMaps';
import { DATE_FORMATS } from './dateFormats';
import { DATE_UNITS, DATES } from './dates';
import { DECIMAL_FORMAT } from './decimalFormat';
import { BASE_64, CHARSETS } from './encodings';
import { EXCEPTIONS, IO_EXCEPTIONS, UTILITY_EXCEPTIONS } from './exceptions';
import { FORMAT_STRING } from './formatString';
import { FUNCTIONS } from './functions';
import { GAME_HELPERS, GAME_TYPES } from './gameScripts';
import { HASH_MAPS } from './hashMaps';
import { HASHTABLE } from './hashtable';
import { writeHelpers } from './helpers';
import { IO } from './io';
import { LISTS } from './lists';
import { MAPS } from './maps';
import { writeMath } from './math';
import { NATIVE } from './native';
import { NUMBERS } from './numbers';
import { OBJECTS } from './objects';
import { OBSERVERS } from './observers';
import { OPTIONALS } from './optionals';
import { GEOMETRY, POINTS } from './points';
import { PRIMITIVE_TYPES } from './primitives';
import { PRIMITIVE_STREAMS } from './primitiveStreams';
import { QUEUES } from './queues';
import { RANDOM } from './random';
import { REGEX } from './regex';
import { SEARCH_TREE } from './searchTree';
import { SORTED_MAPS } from './sortedMaps';
import { STREAMS } from './streams';
import { STRING } from './string';
import { STRING_BUILDERS } from './stringBuilders';
import { TEXT_UTILITIES } from './textUtilities';
import { TIMES } from './times';
import { writeCustomBlocks, writeGameplayApi } from './writeGameplayApi';

const STANDARD_SOURCES = {
  ARRAYS,
  ATOMICS,
  BASE_64,
  BIG_DECIMAL,
  BIG_INTEGER,
  BIT_SET,
  CALENDARS,
  CALENDAR_FORMATS,
  CHARACTERS,
  CHARSETS,
  COLLECTIONS,
  COLLECTION_INTERFACES,
  COLLECTORS,
  CONCURRENCY,
  CONCURRENT_MAPS,
  DATES,
  DATE_FORMATS,
  DATE_UNITS,
  DECIMAL_FORMAT,
  EXCEPTIONS,
  FORMAT_STRING,
  FUNCTIONS,
  GEOMETRY,
  HASHTABLE,
  HASH_MAPS,
  IO,
  IO_EXCEPTIONS,
  LISTS,
  MAPS,
  NATIVE,
  NUMBERS,
  OBJECTS,
  OBSERVERS,
  OPTIONALS,
  POINTS,
  PRIMITIVE_STREAMS,
  QUEUES,
  RANDOM,
  REGEX,
  SEARCH_TREE,
  SORTED_MAPS,
  STREAMS,
  STRING,
  STRING_BUILDERS,
  TEXT_UTILITIES,
  TIMES,
  UTILITY_EXCEPTIONS,
};

const IMPORTS = writeEach(
  ['io', 'math', 'nio.charset', 'util', 'util.function', 'util.regex', 'util.stream'],
  (name) => `import java.${name}.*;`,
  ' ',
);

let standardTrees: SyntaxTree[] | undefined;
let consoleTrees: SyntaxTree[] | undefined;
let gameTrees: SyntaxTree[] | undefined;

function parseSources(sources: Record<string, string>): SyntaxTree[] {
  return Object.entries(sources).map(([path, source]) =>
    parseFile({ path, source: IMPORTS + source }, true),
  );
}

/** Java cannot declare its primitive types. `NativeInteger` is an integer of any size. */
function createPrimitiveTree(): SyntaxTree {
  const span = { start: 0, end: 0 };
  const types = [...PRIMITIVE_TYPES, 'NativeInteger'].map((text): TypeDeclarationSyntax => ({
    kind: 'type',
    category: 'struct',
    ...span,
    name: { ...span, text },
    modifiers: new Set(['internal']),
    attributes: [],
    typeParameters: [],
    baseTypes: [],
    members: [],
  }));
  const namespace = { path: ['java', 'lang'], imports: [], namespaces: [], types };
  return {
    file: new SourceFile({ path: 'PRIMITIVES', source: '' }),
    root: { path: [], imports: [], namespaces: [namespace], types: [] },
    diagnostics: [],
  };
}

export function getPreludeTrees({ target, customBlocks = [] }: CompilationInput): SyntaxTree[] {
  standardTrees ??= [createPrimitiveTree(), ...parseSources(STANDARD_SOURCES)];
  if (target === 'console')
    return [
      ...standardTrees,
      ...(consoleTrees ??= parseSources({
        THREAD,
        MATH: writeMath(true),
        HELPERS: writeHelpers(''),
      })),
    ];
  gameTrees ??= parseSources({
    GAME_TYPES,
    MATH: writeMath(false),
    HELPERS: writeHelpers(GAME_HELPERS),
    GAMEPLAY_API: writeGameplayApi(),
  });
  return [
    ...standardTrees,
    ...gameTrees,
    ...parseSources({ CUSTOM_BLOCKS: writeCustomBlocks(customBlocks) }),
  ];
}
