import type { Dialect } from '../classModel/dialect';
import { listDeclaredMethods } from '../classModel/symbols/overrides';
import type { TypeDefinition } from '../classModel/symbols/TypeDefinition';
import type { Type } from '../classModel/symbols/types';
import { hasCategory } from '../classModel/symbols/types';
import { createStarterScript } from './createStarterScript';
import { REQUIRED_PARAMETER_NAMES } from './prelude/arguments';
import { getPreludeTrees } from './prelude/getPreludeTrees';
import { KEYWORDS } from './syntax/lexicalGrammar';
import { parseFile } from './syntax/parseFile';
import { ROLES_BY_KEYWORD } from './syntax/parseType';
import { synthesizeMembers } from './synthesizeMembers';

const ARRAY_SUFFIXES = new Map([
  ['arrayObject', '[]'],
  ['array2', '[,]'],
  ['array3', '[,,]'],
  ['array4', '[,,,]'],
]);

function getDefinitionName(definition: TypeDefinition): string {
  const { name, outer, namespace, ownTypeParameters } = definition;
  const prefix = outer
    ? `${getDefinitionName(outer)}+`
    : namespace.parent
      ? `${namespace.qualifiedName}.`
      : '';
  const isAnonymous = namespace.qualifiedName === 'System.Anonymous';
  // The prelude refuses to print a name with this mark, because .NET has another class there.
  const mark = definition.isLibrary && !definition.modifiers.has('public') ? '?' : '';
  return (
    (isAnonymous ? '<>f__' : mark + prefix) +
    name +
    (ownTypeParameters.length > 0 ? `\`${ownTypeParameters.length}` : '')
  );
}

function getRuntimeTypeName(type: Type): string {
  if (type.kind === 'array') return `${getRuntimeTypeName(type.element)}[]`;
  if (type.kind !== 'named') return '';
  const typeArguments = type.typeArguments.map(getRuntimeTypeName).join();
  const arraySuffix = ARRAY_SUFFIXES.get(type.definition.role ?? '');
  return arraySuffix
    ? typeArguments + arraySuffix
    : getDefinitionName(type.definition) + (typeArguments && `[${typeArguments}]`);
}

export const csharpDialect: Dialect = {
  parseFile,
  createStarterScript,
  getPreludeTrees,
  synthesizeMembers,
  getRuntimeTypeName,
  typeNamesByRole: {
    object: 'System.Object',
    string: 'System.String',
    boolean: 'System.Boolean',
    char: 'System.Char',
    decimal: 'System.Decimal',
    int8: 'System.SByte',
    uint8: 'System.Byte',
    int16: 'System.Int16',
    uint16: 'System.UInt16',
    int32: 'System.Int32',
    uint32: 'System.UInt32',
    int64: 'System.Int64',
    uint64: 'System.UInt64',
    float32: 'System.Single',
    float64: 'System.Double',
    bigInteger: 'System.Numerics.BigInteger',
    exception: 'System.Exception',
    disposable: 'System.IDisposable',
    helpers: 'System.Helpers',
    valueType: 'System.ValueType',
    delegate: 'System.Delegate',
    enumBase: 'System.EnumObject',
    arrayObject: 'System.ArrayObject',
    array2: 'System.Array2',
    array3: 'System.Array3',
    array4: 'System.Array4',
    nullable: 'System.Nullable',
    tuple: 'System.ValueTuple',
    function: 'System.Func',
    action: 'System.Action',
    enumerable: 'System.Collections.Generic.IEnumerable',
    iterator: 'System.Iterator',
    list: 'System.Collections.Generic.List',
    element: 'Glowsmith.Element',
    script: 'Glowsmith.Script',
    vector: 'Glowsmith.Vector3',
    color: 'Glowsmith.Color',
    gameList: 'Glowsmith.GameList',
    gameValue: 'Glowsmith.GameValue',
  },
  rolesByKeyword: ROLES_BY_KEYWORD,
  keywords: [...KEYWORDS, 'var', 'get', 'set', 'record', 'yield', 'when', 'with', 'nameof'],
  implicitImports: [
    'System',
    'System.Collections',
    'System.Collections.Generic',
    'System.Linq',
    'System.IO',
    'System.Threading',
    'System.Threading.Tasks',
    'Glowsmith',
  ],
  libraryNamespace: 'System',
  mainMethodName: 'Main',
  iteration: {
    getIterator: 'GetEnumerator',
    advance: 'MoveNext',
    current: 'Current',
    dispose: 'Dispose',
  },
  hasErasedGenerics: false,
  allowsSwitchFallThrough: false,
  narrowsCompoundAssignment: false,
  prefersDerivedOverloads: true,
  checksConstantArithmetic: true,
  checksDivisionOverflow: true,
  checksArrayStores: true,
  requiredParameterNames: REQUIRED_PARAMETER_NAMES,
  initializesFieldsFirst: true,
  findFunctionalMethod: (type) =>
    type.kind === 'named' && hasCategory(type, 'delegate')
      ? listDeclaredMethods(type, 'Invoke')[0]
      : null,
  createFunctionalValue: (_binder, _type, closure) => closure,
};
