import type { ValueType } from '../../../catalog/gameplayDeclarations';
import type { Expression } from '../../ir/nodes';
import { callPreludeFunction } from '../expressions/bindExpression';
import { callOverloads } from '../expressions/calls';
import type { Context } from '../model/Compilation';
import { getStandardScope } from '../model/lookup';
import type { Operand } from '../model/operands';
import { createValue } from '../model/operands';
import type { ClassSymbol, Scope } from '../model/symbols';
import { createTypeSymbol, listOverloads } from '../model/symbols';
import type { Type } from '../model/types';
import { BOOL, decayType, isFloating, NATIVE, removeReference } from '../model/types';

const VALUE_TYPES_BY_CLASS = new Map(
  Object.entries<ValueType>({
    string: 'text',
    Vector3: 'vector',
    Color: 'color',
    Element: 'element',
    GameList: 'list',
    GameValue: 'any',
  }),
);

export function findGameScope({ compilation }: Context): Scope | undefined {
  const symbol = compilation.libraryScope.symbols.get('glowsmith');
  return symbol?.kind === 'namespace' ? symbol.scope : undefined;
}

export function findScriptBase(context: Context, symbol: ClassSymbol): ClassSymbol | undefined {
  return [...symbol.ancestors.keys()].find(
    ({ name, scope }) => name === 'Script' && scope.parent === findGameScope(context),
  );
}

/** Returns how the runtime and blocks see a value or a constant reference of `type`, or null if they cannot. */
export function findValueType(context: Context, type: Type): ValueType | null {
  if (type.kind === 'reference')
    return type.target.isConst ? findValueType(context, type.target) : null;
  if (type.kind === 'arithmetic')
    return type.key === BOOL.key
      ? 'boolean'
      : isFloating(type)
        ? 'number'
        : type.size > 1
          ? 'integer'
          : null;
  const isLibraryClass =
    type.kind === 'class' &&
    [findGameScope(context), getStandardScope(context)].includes(type.symbol.scope.namespace);
  return (isLibraryClass && VALUE_TYPES_BY_CLASS.get(type.symbol.name)) || null;
}

/** Converts from the representation that `ValueType` lists. */
export function importValue(context: Context, code: Expression, type: Type): Operand {
  const functions = listOverloads(context.compilation.libraryScope.symbols.get('__import'));
  return callOverloads(context, '__import', functions, {
    operands: [createValue(NATIVE, code)],
    templateArguments: [createTypeSymbol(decayType(removeReference(type)))],
  });
}

/** Converts to the representation that `ValueType` lists. */
export function exportValue(context: Context, operand: Operand): Expression {
  return operand.type.kind === 'void'
    ? operand.code
    : callPreludeFunction(context, '__export', [operand]).code;
}
