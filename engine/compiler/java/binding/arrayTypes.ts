import type { Binder } from '../../classModel/binding/Binder';
import { createValue } from '../../classModel/binding/operands';
import {
  castValue,
  getArrayStorage,
  getClassType,
  testType,
} from '../../classModel/generation/representation';
import { isSubtype } from '../../classModel/symbols/typeRelations';
import type { ArrayType, Type } from '../../classModel/symbols/types';
import { hasCategory, hasRole } from '../../classModel/symbols/types';
import type { Span } from '../../diagnostics/SourceFile';
import { callLibrary, createConstant, createExpressionFunction, TRUE } from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import { getFileIndex } from '../syntax/javaNodes';

// An array of numbers is a typed array, which knows its type. Any other array gets its class when it
// is first converted to a supertype, since until then its static type is its class.

function getInnermostElement(type: Type): Type {
  return type.kind === 'array' ? getInnermostElement(type.element) : type;
}

/** Whether the storage of an array alone decides that it is a `type`. */
function isDecidedByStorage({ element }: ArrayType): boolean {
  return getArrayStorage(element) !== 'any' || hasRole(element, 'object');
}

/** Only a console program with a cast to `T[]` pays for tracking the arrays that generic code exposes. */
export function checksGenericArrays({ dialect, context, compilation }: Binder): boolean {
  return (
    !!dialect.isStrict &&
    !context.isLibrary &&
    compilation.userTrees.some(({ file }) => getFileIndex(file).hasGenericArrayCast)
  );
}

/** Returns `code`, a value of `type`, for use as a supertype. */
export function attachArrayClass(binder: Binder, code: Expression, type: Type): Expression {
  if (type.kind !== 'array' || binder.context.isLibrary || isDecidedByStorage(type)) return code;
  if (getInnermostElement(type).kind === 'parameter')
    return checksGenericArrays(binder)
      ? callLibrary('markJavaArray', code, createConstant(false))
      : code;
  const { generator } = binder;
  const element = binder.getConcreteType(type.element);
  const testElement = createExpressionFunction(1, (value) =>
    hasCategory(element, 'class') || hasCategory(element, 'interface')
      ? testType(generator, value, binder.getRole('object'), element)
      : TRUE,
  );
  return callLibrary(
    'tagJavaArray',
    code,
    {
      kind: 'classValue',
      class: generator.getClass(getClassType(generator, binder.getConcreteType(type))),
    },
    { kind: 'functionValue', target: testElement },
  );
}

function requireArrayClass(binder: Binder, code: Expression, type: Type): Expression {
  return callLibrary('requireJavaArrayClass', attachArrayClass(binder, code, type));
}

/** Tests whether `code`, a value of `from` without side effects, is a `to`. */
export function testArrayType(
  binder: Binder,
  code: Expression,
  from: Type,
  to: ArrayType,
): Expression {
  if (isDecidedByStorage(to))
    return callLibrary('isJavaArray', code, createConstant(getArrayStorage(to.element)));
  const { generator } = binder;
  const target = binder.getConcreteType(to);
  return testType(
    generator,
    requireArrayClass(binder, code, from),
    binder.getRole('object'),
    target,
  );
}

export function castArray(binder: Binder, code: Expression, from: Type, to: ArrayType): Expression {
  const target = binder.getConcreteType(to) as ArrayType;
  if (isSubtype(binder.compilation, binder.getConcreteType(from), target))
    return attachArrayClass(binder, code, from);
  if (isDecidedByStorage(target) || binder.context.isLibrary)
    return callLibrary('castJavaArray', code, createConstant(getArrayStorage(target.element)));
  const operand = requireArrayClass(binder, code, from);
  return castValue(binder.generator, operand, binder.getRole('object'), target);
}

/** Whether an array whose elements are declared as `type` can be an array of a subclass. */
export function needsStoreCheck({ compilation, context }: Binder, type: Type): boolean {
  if (context.isLibrary || type.kind !== 'named' || type.definition.isSealed) return false;
  const { name, isLibrary, category } = type.definition;
  return (
    isLibrary ||
    category === 'interface' ||
    compilation.userTrees.some(({ file }) => getFileIndex(file).subclasses.has(name))
  );
}

/** Gives `value`, or throws an `ArrayStoreException` if `array` cannot hold it. */
export function checkStore(
  binder: Binder,
  array: Expression,
  value: Expression,
  span: Span,
): Expression {
  const operands = [array, value].map((code) => createValue(binder.getRole('object'), code));
  return binder.callHelper('checkArrayStore', [], operands, span).code;
}
