import type { Span } from '../../diagnostics/SourceFile';
import {
  callLibrary,
  createConstant,
  createExpressionFunction,
  createSequence,
  readElement,
} from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import type { NumericType } from '../../ir/numericTypes';
import { isBigIntType } from '../../ir/numericTypes';
import { getArrayStorage } from '../generation/representation';
import { listDeclaredMethods } from '../symbols/overrides';
import { findSupertype } from '../symbols/typeRelations';
import type { NamedType, Type } from '../symbols/types';
import { findNumericType, getArrayType, hasCategory, hasRole } from '../symbols/types';
import type { ExpressionOf, ExpressionSyntax } from '../syntaxTree';
import type { Binder } from './Binder';
import { bindArguments } from './callArguments';
import { bindIndexer, callNamedMethod } from './calls';
import { canConvert, canConvertType, findCommonType } from './conversions';
import { emitCall } from './emitCall';
import type { Argument, Operand, TargetTyped, Value } from './operands';
import { createTargetTyped, createValue, ERROR_VALUE, isError } from './operands';
import { createObject } from './objectCreation';
import { captureOperand } from './operators';

const INDEX_ROLES = ['int32', 'uint32', 'int64', 'uint64'] as const;

/** Returns the rank of an array type, or 0. */
function getRank(type: Type): number {
  if (type.kind === 'array') return 1;
  return type.kind === 'named'
    ? Number(/^array(\d)$/.exec(type.definition.role ?? '')?.[1] ?? 0)
    : 0;
}

function getElementType(type: Type): Type {
  return type.kind === 'array' ? type.element : (type as NamedType).typeArguments[0];
}

function convertIndex(binder: Binder, { operand, span }: Argument): Value {
  const role =
    INDEX_ROLES.find(
      (candidate) =>
        binder.compilation.findRoleDefinition(candidate) &&
        canConvert(binder, operand, binder.getRole(candidate)),
    ) ?? 'int32';
  const index = binder.convert(operand, binder.getRole(role), span);
  const isWide = isBigIntType(findNumericType(binder.getRole(role)) as NumericType);
  return createValue(
    binder.getRole('int32'),
    isWide ? callLibrary('convertChecked', index.code, createConstant('int32')) : index.code,
  );
}

export function bindElementAccess(binder: Binder, syntax: ExpressionOf<'index'>): Operand {
  const target = binder.bindValue(syntax.target);
  const indexes = bindArguments(binder, syntax.arguments);
  if (isError(target)) return ERROR_VALUE;
  const rank = getRank(target.type);
  const isIndexObject = indexes.some(
    ({ operand }) =>
      operand.kind === 'value' &&
      hasCategory(operand.type, 'struct') &&
      findNumericType(operand.type) === null,
  );
  if (rank === 0 || (rank === 1 && isIndexObject))
    return bindIndexer(binder, target, indexes, syntax);
  if (indexes.length !== rank) return binder.fail(syntax, 'wrongElementCount', { expected: rank });
  const codes = indexes.map((index) => convertIndex(binder, index).code);
  if (rank === 1)
    return createValue(getElementType(target.type), readElement(target.code, codes[0]), 'variable');

  // A rectangular array keeps its elements in its first field, and `GetOffset` checks the indexes.
  const arrayType = target.type as NamedType;
  const effects: Expression[] = [];
  const array = captureOperand(target, effects);
  const items: Expression = {
    kind: 'field',
    object: createSequence(effects, array.code),
    member: arrayType.definition.members.fields[0].member,
  };
  const offset = emitCall(
    binder,
    { ...listDeclaredMethods(arrayType, 'GetOffset')[0], typeArguments: [] },
    { ...array, isThis: true },
    codes,
  );
  return createValue(
    getElementType(arrayType),
    { kind: 'element', array: items, index: offset, isUnchecked: true },
    'variable',
  );
}

export function createArrayLiteral(
  binder: Binder,
  elementType: Type,
  elements: readonly Argument[],
): Value {
  const codes = elements.map(
    ({ operand, span }) => binder.convert(operand, elementType, span).code,
  );
  return createValue(getArrayType(elementType), {
    kind: 'arrayLiteral',
    storage: getArrayStorage(binder.getConcreteType(elementType)),
    elements: codes,
  });
}

function bindElements(binder: Binder, elements: readonly ExpressionSyntax[]): Argument[] {
  return elements.map((element) => ({ operand: binder.bindOperand(element), span: element }));
}

/** Returns the innermost elements of nested braces, and the length of each dimension. */
function flattenInitializer(
  binder: Binder,
  elements: ExpressionSyntax[],
  rank: number,
): { leaves: ExpressionSyntax[]; lengths: number[] } {
  const lengths = [elements.length];
  let leaves = elements;
  for (let dimension = 1; dimension < rank; dimension++) {
    const rows = leaves.map((row) => (row.kind === 'arrayInitializer' ? row.elements : null));
    lengths.push(rows[0]?.length ?? 0);
    const raggedIndex = rows.findIndex((row) => row?.length !== lengths[dimension]);
    if (raggedIndex >= 0)
      binder.fail(leaves[raggedIndex], 'wrongElementCount', { expected: lengths[dimension] });
    leaves = rows.flatMap((row) => row ?? []);
  }
  return { leaves, lengths };
}

function createFilledArray(
  binder: Binder,
  elementType: Type | null,
  rank: number,
  elements: ExpressionSyntax[],
  span: Span,
): Value {
  const { leaves, lengths } = flattenInitializer(binder, elements, rank);
  const operands = bindElements(binder, leaves);
  const type =
    elementType ??
    findCommonType(
      binder,
      operands.map(({ operand }) => operand),
    );
  if (!type) return binder.fail(span, 'cannotInferType');
  const items = createArrayLiteral(binder, type, operands);
  if (rank === 1) return items;
  const constructorArguments = [
    ...lengths.map((length) => createValue(binder.getRole('int32'), createConstant(length))),
    items,
  ];
  return createObject(
    binder,
    binder.resolver.createArrayType(type, rank, span),
    constructorArguments.map((operand) => ({ operand, span })),
    span,
  );
}

export function bindNewArray(binder: Binder, syntax: ExpressionOf<'newArray'>): Value {
  const { rank, elements } = syntax;
  const elementType = syntax.element && binder.resolveType(syntax.element);
  const lengths = bindElements(binder, syntax.lengths).map((length) => ({
    operand: convertIndex(binder, length),
    span: length.span,
  }));
  if (elements || !elementType) {
    const declaredLength = lengths[0]?.operand.code;
    if (declaredLength && declaredLength.kind !== 'constant')
      return binder.fail(lengths[0].span, 'constantRequired');
    if (declaredLength && declaredLength.value !== elements?.length)
      return binder.fail(syntax, 'wrongElementCount', { expected: Number(declaredLength.value) });
    return createFilledArray(binder, elementType, rank, elements ?? [], syntax);
  }
  if (rank > 1)
    return createObject(
      binder,
      binder.resolver.createArrayType(elementType, rank, syntax),
      lengths,
      syntax,
    );
  const storage = getArrayStorage(binder.getConcreteType(elementType));
  return createValue(getArrayType(elementType), {
    kind: 'newArray',
    storage,
    length: lengths[0].operand.code,
    fill: binder.getDefaultValue(elementType),
  });
}

export function bindArrayInitializer(
  binder: Binder,
  syntax: ExpressionOf<'arrayInitializer'>,
): TargetTyped {
  return createTargetTyped(
    '{ }',
    (type) =>
      createFilledArray(binder, getElementType(type), getRank(type), syntax.elements, syntax),
    (type) => getRank(type) > 0,
  );
}

/** Returns the element type of an array or of a generic sequence. */
export function findSequenceElementType(binder: Binder, type: Type): Type | undefined {
  const enumerable = binder.compilation.findRoleDefinition('enumerable', 1);
  return enumerable && findSupertype(binder.compilation, type, enumerable)?.typeArguments[0];
}

function addSpread(
  binder: Binder,
  collection: Value,
  elementType: Type,
  { operand, span }: Argument,
): Value {
  const items = binder.toValue(operand, span);
  const itemType = findSequenceElementType(binder, items.type);
  if (!itemType)
    return isError(items)
      ? items
      : binder.fail(span, 'notEnumerable', { type: binder.formatType(items.type) });
  const target = createExpressionFunction(
    1,
    (item) => binder.convert(createValue(itemType, item), elementType, span).code,
  );
  const convert = createValue(
    binder.compilation.constructRole('function', [itemType, elementType]),
    { kind: 'closure', target },
  );
  return binder.callHelper('AddAll', [itemType, elementType], [collection, items, convert], span);
}

/** Returns the array type that a struct of the library, such as a span, is a view of. */
function findViewedArrayType(binder: Binder, type: Type): Type | null {
  if (type.kind !== 'named' || !type.definition.isLibrary || !hasCategory(type, 'struct'))
    return null;
  const arrayType = type.typeArguments.length === 1 && getArrayType(type.typeArguments[0]);
  return arrayType && canConvertType(binder, arrayType, type) ? arrayType : null;
}

export function bindCollection(binder: Binder, syntax: ExpressionOf<'collection'>): TargetTyped {
  const elements = bindElements(
    binder,
    syntax.elements.map(({ value }) => value),
  );
  const isSpread = (index: number) => syntax.elements[index].isSpread;

  function canConvertTo(type: Type): boolean {
    const arrayType = findViewedArrayType(binder, type);
    if (arrayType) return canConvertTo(arrayType);
    const elementType = hasRole(type, 'string') ? undefined : findSequenceElementType(binder, type);
    return (
      !!elementType &&
      elements.every(
        ({ operand }, index) => isSpread(index) || canConvert(binder, operand, elementType),
      )
    );
  }

  function convertTo(type: Type): Value {
    const arrayType = findViewedArrayType(binder, type);
    if (arrayType) return binder.convert(convertTo(arrayType), type, syntax);
    const elementType = findSequenceElementType(binder, type) as Type;
    if (type.kind === 'array' && !elements.some((_element, index) => isSpread(index)))
      return createArrayLiteral(binder, elementType, elements);
    const isConcreteCollection = hasCategory(type, 'class');
    const effects: Expression[] = [];
    const collection = captureOperand(
      isConcreteCollection
        ? createObject(binder, type, [], syntax)
        : binder.callHelper('CreateList', [elementType], [], syntax),
      effects,
    );
    elements.forEach((element, index) => {
      const addition = isSpread(index)
        ? addSpread(binder, collection, elementType, element)
        : callNamedMethod(binder, collection, 'Add', [element], element.span);
      effects.push(addition.code);
    });
    return createValue(
      type,
      createSequence(
        effects,
        type.kind === 'array'
          ? callNamedMethod(binder, collection, 'ToArray', [], syntax).code
          : collection.code,
      ),
    );
  }

  return createTargetTyped('[ ]', convertTo, canConvertTo);
}
