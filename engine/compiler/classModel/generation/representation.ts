import {
  callLibrary,
  captureValue,
  createAssignment,
  createConstant,
  createSequence,
  createTemporary,
  FALSE,
  NULL,
  readField,
  requireNonNull,
} from '../../ir/builders';
import type { ArrayStorage, Expression } from '../../ir/nodes';
import { compareWithNull, createConditional, createLogical } from '../../ir/operations';
import type { Compilation } from '../Compilation';
import { derivesFrom, getObjectType, isSubtype } from '../symbols/typeRelations';
import type { NamedType, Type } from '../symbols/types';
import {
  findNumericType,
  hasCategory,
  hasRole,
  isPrimitive,
  isValueType,
  stripNullable,
} from '../symbols/types';
import type { Generator } from './Generator';
import { BOXED_VALUE, hasNativeBox } from './Generator';

// How values of concrete types are stored. A nullable value is null or the value itself. As an
// `object`, a struct is its own box, an array gets a class, and most primitives get a box.

export function getArrayStorage(element: Type): ArrayStorage {
  const numericType = findNumericType(element);
  return numericType === null || numericType === 'bigInteger' ? 'any' : numericType;
}

/** Gives `whenNull` if `code` is null, and otherwise what `transform` builds from its value. */
export function mapNonNull(
  code: Expression,
  transform: (value: Expression) => Expression,
  whenNull = NULL,
): Expression {
  const effects: Expression[] = [];
  const value = captureValue(code, effects);
  const transformed = transform(value);
  if (transformed === value && whenNull === NULL) return code;
  return createSequence(
    effects,
    createConditional(compareWithNull('==', value), whenNull, transformed),
  );
}

export function copyValue(generator: Generator, code: Expression, type: Type): Expression {
  const valueClass = generator.findValueClass(type);
  if (!valueClass) return code;
  const copy = (operand: Expression): Expression => ({ kind: 'copy', class: valueClass, operand });
  return hasRole(type, 'nullable') ? mapNonNull(code, copy) : copy(code);
}

/** Whether a value of this reference type can be a primitive, an array, a closure or an element. */
export function mayBeNative(compilation: Compilation, type: Type): boolean {
  if (type.kind !== 'named') return true;
  const { definition } = type;
  if (definition.category === 'delegate' || hasNativeBox(type)) return true;
  if (!definition.isLibrary) return false;
  if (definition.role === 'object' || definition.role === 'arrayObject') return true;
  if (!compilation.dialect.hasErasedGenerics) return definition.isAbstract;
  const nativeTypes = [
    compilation.getRole('string'),
    compilation.getRole('boxedInt32'),
    compilation.constructRole('arrayObject', [type]),
  ];
  return nativeTypes.some((native) => derivesFrom(native.definition, definition));
}

/** The type whose class the values of `type` have. All delegates share one. */
export function getClassType(generator: Generator, type: Type): NamedType {
  const { compilation } = generator;
  if (hasCategory(type, 'delegate')) return compilation.getRole('delegate');
  const objectType = getObjectType(compilation, stripNullable(type));
  return objectType.kind === 'named' ? objectType : compilation.getRole('object');
}

/** Converts to a supertype. */
export function widenValue(
  generator: Generator,
  code: Expression,
  from: Type,
  to: Type,
): Expression {
  if (from === to || isValueType(to)) return code;
  if (hasRole(from, 'nullable'))
    return mapNonNull(code, (value) => widenValue(generator, value, stripNullable(from), to));
  if (from.kind !== 'array' && !isPrimitive(from)) return code;
  // With erased generics `from` can stand for an array of any class, so the language tags it.
  if (from.kind === 'array' && generator.compilation.dialect.hasErasedGenerics) return code;
  const irClass = generator.getClass(getClassType(generator, from));
  if (from.kind === 'array')
    return callLibrary('tagArray', code, { kind: 'classValue', class: irClass });
  // A box is no constant, even where it is represented as one.
  if (hasNativeBox(from)) return code.kind === 'constant' ? createSequence([NULL], code) : code;
  const box = createTemporary();
  return createSequence(
    [
      createAssignment(box, { kind: 'newObject', class: irClass }),
      createAssignment(readField(box, BOXED_VALUE), code),
    ],
    box,
  );
}

/** Tests whether `code` is not null and is a `to`. `code` must have no side effect. */
export function testType(generator: Generator, code: Expression, from: Type, to: Type): Expression {
  const [source, target] = [stripNullable(from), stripNullable(to)];
  if (isSubtype(generator.compilation, source, target)) return compareWithNull('!=', code);
  if (isValueType(source) || source.kind === 'null') return FALSE;
  const operand = widenValue(generator, code, source, generator.compilation.getRole('object'));
  return {
    kind: 'isInstance',
    class: generator.getTestedClass(getClassType(generator, target)),
    operand,
    mayBeNative: mayBeNative(generator.compilation, source),
  };
}

/** Converts a value for which `testType` holds. A struct is not copied. */
export function narrowValue(
  generator: Generator,
  code: Expression,
  from: Type,
  to: Type,
): Expression {
  const [source, target] = [stripNullable(from), stripNullable(to)];
  if (isValueType(source) || !isValueType(target))
    return widenValue(generator, code, source, target);
  return isPrimitive(target) && !hasNativeBox(target) ? readField(code, BOXED_VALUE) : code;
}

/** A boxed enum unboxes as an `int` too, and a boxed `int` as an enum. */
function unboxAcrossEnum(
  generator: Generator,
  box: Expression,
  to: Type,
  failure: Expression,
): Expression {
  const { compilation } = generator;
  const enumType = compilation.findRoleDefinition('enumBase', 1)?.supertypes.baseType;
  if (!enumType || findNumericType(to) !== 'int32') return failure;
  const isToEnum = hasCategory(to, 'enum');
  const test = testType(
    generator,
    box,
    compilation.getRole('object'),
    isToEnum ? compilation.getRole('int32') : enumType,
  );
  return createConditional(
    test,
    isToEnum
      ? box
      : callLibrary('convertChecked', readField(box, BOXED_VALUE), createConstant('int32')),
    failure,
  );
}

/** Converts with a check that raises `invalidCast`. Null stays null if `to` can hold it. */
export function castValue(
  generator: Generator,
  code: Expression,
  from: Type,
  to: Type,
): Expression {
  if (isSubtype(generator.compilation, from, to)) return widenValue(generator, code, from, to);
  const objectType = generator.compilation.getRole('object');
  const acceptsNull = !isValueType(to) || hasRole(to, 'nullable');
  const effects: Expression[] = [];
  const value = captureValue(acceptsNull ? code : requireNonNull(code), effects);
  const targetClass = generator.getClass(getClassType(generator, to));
  const invalidCast = callLibrary(
    'throwInvalidCast',
    widenValue(generator, value, from, objectType),
    {
      kind: 'classValue',
      class: targetClass,
    },
  );
  const failure = unboxAcrossEnum(generator, value, to, invalidCast);
  const narrowed = narrowValue(generator, value, from, to);
  const isNull = compareWithNull('==', value);
  const test = testType(generator, value, from, to);
  if (narrowed === value)
    return createSequence(
      effects,
      createConditional(acceptsNull ? createLogical('||', test, isNull) : test, value, failure),
    );
  return createSequence(
    effects,
    createConditional(
      test,
      narrowed,
      acceptsNull ? createConditional(isNull, NULL, failure) : failure,
    ),
  );
}
