import { capitalize, hasDoublePrecision } from '../../../gameplayNames';
import type { ClassSource, Dialect } from '../Dialect';
import { joinParagraphs, printBraces } from '../sourceLayout';

function printClass({ name, publicFields, privateFields, methods }: ClassSource): string[] {
  const members = joinParagraphs([
    publicFields.map((field) => `public ${field}`),
    privateFields.map((field) => `private ${field}`),
    ...methods.map(({ isHandler, signature, body }) =>
      printBraces(`${isHandler ? 'public override' : 'private'} ${signature}`, body, true),
    ),
  ]);
  const usesMath = members.some((line) => /\bMath\./.test(line));
  return [
    ...(usesMath ? ['using System;'] : []),
    'using Glowsmith;',
    '',
    ...printBraces(`public class ${name} : Script`, members, true),
  ];
}

export const csharpDialect: Dialect = {
  extension: 'cs',
  typeNames: {
    number: 'double',
    integer: 'int',
    boolean: 'bool',
    text: 'string',
    vector: 'Vector3',
    color: 'Color',
    element: 'Element',
    list: 'GameList',
    elementList: 'Element[]',
    any: 'GameValue',
  },
  payloadTypeNames: { number: 'float' },
  formatMemberName: capitalize,
  formatVariableName: (name) => name,
  scopeOperator: '.',
  hasBraceOnOwnLine: true,
  hasProperties: true,
  self: 'Element',
  nullElement: 'null',
  wait: 'Wait($0)',
  waitFrame: 'WaitFrame()',
  cast: '($0)$1',
  textObject: '$0',
  forEach: 'foreach ($0 $1 in $2)',
  operators: {
    power: 'Math.Pow($0, $1)',
    min: 'Math.Min($0, $1)',
    max: 'Math.Max($0, $1)',
    abs: 'Math.Abs($0)',
    floor: 'Math.Floor($0)',
    ceil: 'Math.Ceiling($0)',
    sqrt: 'Math.Sqrt($0)',
    getTextLength: '$0.Length',
    textContains: '$0.Contains($1)',
    makeColor: 'new Color($0, $1, $2, $3)',
    makeVector: 'new Vector3($0, $1, $2)',
    getVectorX: '$0.X',
    getVectorY: '$0.Y',
    getVectorZ: '$0.Z',
    getVectorLength: '$0.Length',
    normalizeVector: '$0.Normalized',
    addItem: '$0.Add($1)',
    insertItem: '$0.Insert($1, $2)',
    replaceItem: '$0[$1] = $2',
    removeItem: '$0.RemoveAt($1)',
    clearList: '$0.Clear()',
    getItem: '$0[$1]',
    getListLength: '$0.Count',
    listContains: '$0.Contains($1)',
    findItem: '$0.IndexOf($1)',
  },
  componentType: 'float',
  getNumberType: (declaration) => (hasDoublePrecision(declaration) ? 'double' : 'float'),
  printClass,
};
