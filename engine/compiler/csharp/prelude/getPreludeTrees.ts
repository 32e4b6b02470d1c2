import type { SyntaxTree } from '../../classModel/syntaxTree';
import type { CompilationInput } from '../../languageFrontEnd';
import { createDeferringGrammar } from '../../syntax/deferredBodies';
import { createLexicalGrammar } from '../syntax/lexicalGrammar';
import { parseFile } from '../syntax/parseFile';
import { ARGUMENTS } from './arguments';
import { ARRAYS } from './arrays';
import { ARRAY_SEARCH } from './arraySearch';
import { COLLECTION_INTERFACES } from './collectionInterfaces';
import { COMPLEX } from './complex';
import { CONSOLE } from './console';
import { CONVERT } from './convert';
import { DATE_PARSING } from './dateParsing';
import { DECIMAL } from './decimal';
import { ENUMS } from './enums';
import { EXCEPTIONS } from './exceptions';
import { GAME_MATH } from './gameMath';
import { GAME_SCRIPTS } from './gameScripts';
import { writeGeometry } from './geometry';
import { HASH_COLLECTIONS } from './hashCollections';
import { HASHTABLE } from './hashtable';
import { HELPERS } from './helpers';
import { LINQ } from './linq';
import { LINQ_GROUPING } from './linqGrouping';
import { LINQ_PROJECTION } from './linqProjection';
import { LIST } from './list';
import { writeMath } from './math';
import { NATIVE } from './native';
import { NUMBERS } from './numbers';
import { OBJECTS } from './objects';
import { QUEUES } from './queues';
import { REGEX } from './regex';
import { REGEX_NODES } from './regexNodes';
import { REGEX_SYNTAX } from './regexSyntax';
import { SORTED_COLLECTIONS } from './sortedCollections';
import { SPANS } from './spans';
import { STRING } from './string';
import { GAME_THREAD, TASKS } from './tasks';
import { TEXT } from './text';
import { TEXT_STREAMS } from './textStreams';
import { TIME } from './time';
import { TUPLES } from './tuples';
import { WRAPPER_COLLECTIONS } from './wrapperCollections';
import { writeCustomBlocks, writeGameplayApi } from './writeGameplayApi';

const STANDARD_SOURCES = {
  ARGUMENTS,
  ARRAY_SEARCH,
  ARRAYS,
  COLLECTION_INTERFACES,
  COMPLEX,
  CONSOLE,
  CONVERT,
  DATE_PARSING,
  DECIMAL,
  ENUMS,
  EXCEPTIONS,
  HASH_COLLECTIONS,
  HASHTABLE,
  HELPERS,
  LINQ,
  LINQ_GROUPING,
  LINQ_PROJECTION,
  LIST,
  NATIVE,
  NUMBERS,
  OBJECTS,
  QUEUES,
  REGEX,
  REGEX_NODES,
  REGEX_SYNTAX,
  SORTED_COLLECTIONS,
  SPANS,
  STRING,
  TEXT,
  TEXT_STREAMS,
  TIME,
  TUPLES,
  WRAPPER_COLLECTIONS,
};

let standardTrees: SyntaxTree[] | undefined;
let consoleTrees: SyntaxTree[] | undefined;
let gameTrees: SyntaxTree[] | undefined;

function parseSources(sources: Record<string, string>): SyntaxTree[] {
  const imports =
    'using System.Collections; using System.Globalization; using System.Numerics; using System.Text;';
  return Object.entries(sources).map(([path, source]) =>
    parseFile({ path, source: imports + source }, createDeferringGrammar(createLexicalGrammar())),
  );
}

export function getPreludeTrees({ target, customBlocks = [] }: CompilationInput): SyntaxTree[] {
  standardTrees ??= parseSources(STANDARD_SOURCES);
  if (target === 'console') {
    consoleTrees ??= [
      ...standardTrees,
      ...parseSources({ MATH: writeMath(target), GEOMETRY: writeGeometry(), TASKS }),
    ];
    return consoleTrees;
  }
  gameTrees ??= parseSources({
    MATH: writeMath(target),
    GAME_SCRIPTS,
    GAME_MATH,
    GAME_THREAD,
    GAMEPLAY_API: writeGameplayApi(),
  });
  return [
    ...standardTrees,
    ...gameTrees,
    ...parseSources({ CUSTOM_BLOCKS: writeCustomBlocks(customBlocks) }),
  ];
}
