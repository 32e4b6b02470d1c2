import { toSnakeCase } from '../../../cpp/game/cppNames';
import type { ClassSource, Dialect, MethodSource } from '../Dialect';
import { indentLines, joinParagraphs, printBraces } from '../sourceLayout';

function printSection(label: string, fields: string[], methods: MethodSource[]): string[] {
  const members = joinParagraphs([
    fields,
    ...methods.map(({ isHandler, signature, body }) =>
      printBraces(isHandler ? `${signature} override` : signature, body, false),
    ),
  ]);
  return members.length > 0 ? [label, ...indentLines(members)] : [];
}

function printClass({ name, publicFields, privateFields, methods }: ClassSource): string[] {
  const sections = joinParagraphs([
    printSection(
      'public:',
      publicFields,
      methods.filter(({ isHandler }) => isHandler),
    ),
    printSection(
      'private:',
      privateFields,
      methods.filter(({ isHandler }) => !isHandler),
    ),
  ]);
  const hasLine = (pattern: RegExp) => sections.some((line) => pattern.test(line));
  const headers = [
    hasLine(/std::(?!string)/) && 'cmath',
    hasLine(/std::string/) && 'string',
    'glowsmith.h',
  ].filter(Boolean);
  return [
    ...headers.map((header) => `#include <${header}>`),
    '',
    'using namespace glowsmith;',
    '',
    `class ${name} : public Script {`,
    ...sections,
    '};',
  ];
}

export const cppDialect: Dialect = {
  extension: 'cpp',
  typeNames: {
    number: 'double',
    integer: 'int',
    boolean: 'bool',
    text: 'std::string',
    vector: 'Vector3',
    color: 'Color',
    element: 'Element',
    list: 'GameList',
    elementList: 'std::vector<Element>',
    any: 'GameValue',
  },
  payloadTypeNames: { text: 'const std::string&' },
  formatMemberName: toSnakeCase,
  formatVariableName: toSnakeCase,
  scopeOperator: '::',
  hasBraceOnOwnLine: false,
  hasProperties: false,
  self: 'element()',
  nullElement: 'Element()',
  wait: 'wait($0)',
  waitFrame: 'wait_frame()',
  cast: 'static_cast<$0>($1)',
  textObject: 'std::string($0)',
  forEach: 'for ($0 $1 : $2)',
  operators: {
    remainder: 'std::fmod($0, $1)',
    power: 'std::pow($0, $1)',
    min: 'std::fmin($0, $1)',
    max: 'std::fmax($0, $1)',
    abs: 'std::abs($0)',
    floor: 'std::floor($0)',
    ceil: 'std::ceil($0)',
    sqrt: 'std::sqrt($0)',
    getTextLength: 'static_cast<int>($0.size())',
    textContains: '($0.find($1) != std::string::npos)',
    makeColor: 'Color($0, $1, $2, $3)',
    makeVector: 'Vector3($0, $1, $2)',
    getVectorX: '$0.x',
    getVectorY: '$0.y',
    getVectorZ: '$0.z',
    getVectorLength: '$0.length()',
    normalizeVector: '$0.normalized()',
    addItem: '$0.push_back($1)',
    insertItem: '$0.insert($1, $2)',
    replaceItem: '$0.set($1, $2)',
    removeItem: '$0.erase($1)',
    clearList: '$0.clear()',
    getItem: '$0.at($1)',
    getListLength: '$0.size()',
    listContains: '$0.contains($1)',
    findItem: '$0.index_of($1)',
  },
  componentType: 'double',
  getNumberType: () => 'double',
  printClass,
};
