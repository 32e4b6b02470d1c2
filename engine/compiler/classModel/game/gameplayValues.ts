import type { ValueType } from '../../../catalog/gameplayDeclarations';
import type { Expression } from '../../ir/nodes';
import { convertNumber } from '../../ir/operations';
import type { Binder } from '../binding/Binder';
import { createValue } from '../binding/operands';
import type { TypeRole } from '../dialect';
import type { Type } from '../symbols/types';
import { findNumericType } from '../symbols/types';

const VALUE_TYPES_BY_ROLE: Partial<Record<TypeRole, ValueType>> = {
  float32: 'number',
  float64: 'number',
  int32: 'integer',
  boolean: 'boolean',
  string: 'text',
  vector: 'vector',
  color: 'color',
  element: 'element',
  gameList: 'list',
  gameValue: 'any',
};

/** Types that are not the runtime's own objects. The helper class has `Import…` and `Export…` for each. */
const HELPER_SUFFIXES: Partial<Record<ValueType, string>> = {
  vector: 'Vector',
  color: 'Color',
  list: 'List',
  any: 'Value',
};

const NO_SPAN = { start: 0, end: 0 };

/** Returns how the runtime and blocks see a `type`, or null if they cannot. */
export function findValueType(type: Type): ValueType | null {
  // A language without `gameValue` passes such a value as a boxed number, text or truth value.
  if (
    type.kind === 'named' &&
    type.definition.role === 'object' &&
    !type.definition.dialect.typeNamesByRole.gameValue
  )
    return 'any';
  return (
    (type.kind === 'named' && type.definition.role && VALUE_TYPES_BY_ROLE[type.definition.role]) ||
    null
  );
}

function findHelperSuffix(type: Type): string | undefined {
  const valueType = findValueType(type);
  return valueType ? HELPER_SUFFIXES[valueType] : undefined;
}

/** Converts from the representation that `ValueType` lists. */
export function importValue(binder: Binder, code: Expression, type: Type): Expression {
  const numericType = findNumericType(type);
  if (numericType) return convertNumber(code, 'float64', numericType);
  const suffix = findHelperSuffix(type);
  return suffix
    ? binder.callHelper(
        `Import${suffix}`,
        [],
        [createValue(binder.getRole('object'), code)],
        NO_SPAN,
      ).code
    : code;
}

/** Converts to the representation that `ValueType` lists. */
export function exportValue(binder: Binder, code: Expression, type: Type): Expression {
  const suffix = findHelperSuffix(type);
  return suffix
    ? binder.callHelper(`Export${suffix}`, [], [createValue(type, code)], NO_SPAN).code
    : code;
}
