import type { Binder } from '../../classModel/binding/Binder';
import type { Value } from '../../classModel/binding/operands';
import type { Compilation } from '../../classModel/Compilation';
import type { Generator } from '../../classModel/generation/Generator';
import { castValue, testType } from '../../classModel/generation/representation';
import type { MethodSymbol } from '../../classModel/symbols/members';
import type { Namespace, TypeDefinition } from '../../classModel/symbols/TypeDefinition';
import type { Type } from '../../classModel/symbols/types';
import { hasRole } from '../../classModel/symbols/types';
import type { ExpressionSyntax, TypeSyntax } from '../../classModel/syntaxTree';
import type { Span } from '../../diagnostics/SourceFile';
import { callFunction, callLibrary, createExpressionFunction, TRUE } from '../../ir/builders';
import type { Expression, IrFunction } from '../../ir/nodes';
import type { FileIndex } from '../syntax/javaNodes';
import { getFileIndex } from '../syntax/javaNodes';
import { checksGenericArrays } from './arrayTypes';

// A raw type or an unchecked cast can give generic code a value of the wrong class. The JVM casts
// each value that leaves generic code. Here only a program with such a construct pays for that.

const uncheckedCompilations = new WeakMap<Compilation, boolean>();
/** By the checked code: the value before its cast. */
const uncheckedCodes = new WeakMap<Expression, Expression>();

function listDefinitions(container: Namespace | TypeDefinition): TypeDefinition[] {
  const isNamespace = container.kind === 'namespace';
  const own = [...(isNamespace ? container.types : container.nestedTypes).values()].flat();
  const children = [...own, ...(isNamespace ? container.namespaces.values() : [])];
  return [...own, ...children.flatMap(listDefinitions)];
}

function isUncheckedCast(type: TypeSyntax, index: FileIndex): boolean {
  return (
    type.kind === 'name' &&
    (type.typeArguments.length > 0 || index.typeParameterNames.has(type.name.text))
  );
}

/** Judges by names, so it can be true of a program that has no such construct. */
function hasUncheckedCode(compilation: Compilation): boolean {
  if (!uncheckedCompilations.has(compilation)) {
    const genericNames = listDefinitions(compilation.globalNamespace)
      .filter(({ ownTypeParameters }) => ownTypeParameters.length > 0)
      .map(({ name }) => name);
    const isUnchecked = (index: FileIndex) =>
      genericNames.some((name) => index.bareTypeNames.has(name)) ||
      index.castTypes.some((type) => isUncheckedCast(type, index));
    uncheckedCompilations.set(
      compilation,
      compilation.userTrees.some(({ file }) => isUnchecked(getFileIndex(file))),
    );
  }
  return uncheckedCompilations.get(compilation) as boolean;
}

function isCheckable(type: Type): boolean {
  return type.kind === 'named' && !hasRole(type, 'object');
}

function castFromObject(generator: Generator, code: Expression, type: Type): Expression {
  const { compilation } = generator;
  return type.kind === 'named'
    ? castValue(generator, code, compilation.getRole('object'), compilation.eraseType(type))
    : code;
}

function isGenericArray(declaredType: Type, type: Type): boolean {
  return (
    declaredType.kind === 'array' &&
    declaredType.element.kind === 'parameter' &&
    type.kind === 'array' &&
    isCheckable(type.element)
  );
}

/** Whether a value of `type` that generic code declares as `declaredType` needs a cast. */
export function needsCast(binder: Binder, declaredType: Type, type: Type): boolean {
  if (isGenericArray(declaredType, type)) return checksGenericArrays(binder);
  return (
    declaredType.kind === 'parameter' &&
    isCheckable(type) &&
    !binder.context.isLibrary &&
    hasUncheckedCode(binder.compilation)
  );
}

/**
 * Reports a call of a `method` that returns `(T[]) new Object[n]` as an array `type` of a class. The
 * JVM's cast of that result fails, but an array's class is not always known here.
 */
export function checkArrayResult(
  binder: Binder,
  method: MethodSymbol,
  type: Type,
  span: Span,
): void {
  const { returnType, context, head } = method;
  if (!binder.dialect.isStrict || context.isLibrary) return;
  if (!isGenericArray(returnType, type)) return;
  const isInMethod = ({ start }: Span) => start > head.start && start < head.end;
  if (getFileIndex(context.file).objectArrayCasts.some(isInMethod))
    binder.failUnsupported(span, `(${binder.formatType(type)}) new Object[]`);
}

/** Binds the operand of a cast to `T[]`, so that `castGenericValue` recognizes an `Object[]` later. */
export function bindGenericArraySource(binder: Binder, syntax: ExpressionSyntax): Value {
  const value = binder.bindValue(syntax);
  const { type, code } = value;
  return checksGenericArrays(binder) && type.kind === 'array' && hasRole(type.element, 'object')
    ? { ...value, code: callLibrary('markJavaArray', code, TRUE) }
    : value;
}

function checkGenericArray(binder: Binder, { type, code }: Value): Expression {
  const target = createExpressionFunction(1, (array) =>
    testType(binder.generator, array, binder.getRole('object'), binder.getConcreteType(type)),
  );
  return callLibrary('checkJavaGenericArray', code, { kind: 'functionValue', target });
}

/** Casts `value`, which generic code gave, to its own type. */
export function castGenericValue(binder: Binder, value: Value): Value {
  const code =
    value.type.kind === 'array'
      ? checkGenericArray(binder, value)
      : castFromObject(binder.generator, value.code, value.type);
  if (code !== value.code) uncheckedCodes.set(code, value.code);
  return { ...value, code };
}

/** A generic value that is used as `supertype` is cast only to that. Other code stays as it is. */
export function relaxCast({ generator }: Binder, code: Expression, supertype: Type): Expression {
  const unchecked = uncheckedCodes.get(code);
  return unchecked ? castFromObject(generator, unchecked, supertype) : code;
}

/** Returns a generic value as the `Object` that it was before its cast, and any other as it is. */
export function removeCast(binder: Binder, value: Value): Value {
  const code = uncheckedCodes.get(value.code);
  return code ? { ...value, type: binder.getRole('object'), code } : value;
}

/**
 * Casts the arguments of an override whose parameters are narrower than the erased ones. Sorting
 * can compare objects of different classes without any unchecked code.
 */
export function findBridge(
  generator: Generator,
  method: MethodSymbol,
  implementation: MethodSymbol,
  target: IrFunction,
): IrFunction | null {
  const types = implementation.parameters.map(({ type }, index) =>
    method.parameters[index].type.kind === 'parameter' && isCheckable(type) ? type : null,
  );
  if (!types.some(Boolean)) return null;
  if (method.name !== 'compareTo' && !hasUncheckedCode(generator.compilation)) return null;
  return createExpressionFunction(types.length + 1, (self, ...values) =>
    callFunction(
      target,
      self,
      ...types.map((type, index) =>
        type ? castFromObject(generator, values[index], type) : values[index],
      ),
    ),
  );
}
