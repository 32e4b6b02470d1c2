import {
  createAssignment,
  createConstant,
  createSequence,
  LENGTH,
  NULL,
  readField,
} from '../../ir/builders';
import type { Expression, Place } from '../../ir/nodes';
import { convertNumber, createComparison } from '../../ir/operations';
import type { Binder } from '../binding/Binder';
import { findAttribute } from '../symbols/members';
import { isSubtype } from '../symbols/typeRelations';
import type { Type } from '../symbols/types';
import { findNumericType, hasCategory, hasRole, isPrimitive, isValueType } from '../symbols/types';
import { copyValue, getArrayStorage, getClassType } from './representation';

/** Takes concrete type arguments. */
type Intrinsic = (
  binder: Binder,
  typeArguments: readonly Type[],
  values: Expression[],
) => Expression;

function listEnumMembers(type: Type) {
  return type.kind === 'named' && hasCategory(type, 'enum') ? type.definition.members.fields : [];
}

function getUncheckedElement([array, index]: Expression[]): Place {
  return { kind: 'element', array, index, isUnchecked: true };
}

/**
 * The static `extern` methods of a prelude that compile to IR, by external name. A test of a type
 * is a constant, and in a prelude the branch that a constant condition rules out is not compiled.
 */
export const INTRINSICS = new Map(
  Object.entries<Intrinsic>({
    /** `(from) -> to`, for types with the same representation. */
    reinterpret: (_binder, _types, [value]) =>
      value.kind === 'constant' ? createSequence([NULL], value) : value,
    convertNumber(_binder, [from, to], [value]) {
      const [source, target] = [findNumericType(from), findNumericType(to)];
      return source && target ? convertNumber(value, source, target) : value;
    },
    /** Waits for a number of seconds. `inferGenerators` then makes its callers wait. */
    suspend: (_binder, _types, [operand]) => ({ kind: 'yield', operand }),
    getLength: (_binder, _types, [value]) => readField(value, LENGTH),
    readUnchecked: ({ generator }, [type], values) =>
      copyValue(generator, getUncheckedElement(values), type),
    writeUnchecked: (_binder, _types, values) =>
      createAssignment(getUncheckedElement(values), values[2]),
    areIdentical: (_binder, _types, [left, right]) => createComparison('==', left, right),
    isLess: (_binder, _types, [left, right]) => createComparison('<', left, right),
    isGame: ({ compilation }) => createConstant(compilation.input.target === 'game'),
    isPrimitive: (_binder, [type]) => createConstant(isPrimitive(type)),
    isValueType: (_binder, [type]) => createConstant(isValueType(type)),
    isNullable: (_binder, [type]) => createConstant(hasRole(type, 'nullable')),
    hasTypedArray: (_binder, [type]) => createConstant(getArrayStorage(type) !== 'any'),
    isSubtype: ({ compilation }, [source, target]) =>
      createConstant(isSubtype(compilation, source, target)),
    getClass: ({ generator }, [type]) => ({
      kind: 'classValue',
      class: generator.getClass(
        type.kind === 'named' && hasRole(type, 'nullable') ? type : getClassType(generator, type),
      ),
    }),
    isFlagsEnum: (_binder, [type]) =>
      createConstant(type.kind === 'named' && !!findAttribute(type.definition.syntax, 'Flags')),
    listEnumNames: (_binder, [type]) => ({
      kind: 'arrayLiteral',
      storage: 'any',
      elements: listEnumMembers(type).map(({ name }) => createConstant(name)),
    }),
    listEnumValues: (binder, [type]) => ({
      kind: 'arrayLiteral',
      storage: getArrayStorage(type),
      elements: listEnumMembers(type).map((field) => binder.getConstantValue(field)),
    }),
  }),
);
