import {
  callLibrary,
  captureValue,
  createAssignment,
  createConstant,
  createSequence,
  NULL,
  readField,
} from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import { createConditional } from '../../ir/operations';
import { completeClass } from '../declarations/classes';
import { createHelperFunction } from '../declarations/functionBodies';
import { containsAuto, resolveType } from '../declarations/resolveType';
import { allocateObject } from '../declarations/virtualFunctions';
import type { Context } from '../model/Compilation';
import { fail, failUnsupported } from '../model/Compilation';
import { getLayout } from '../model/layout';
import { findName } from '../model/lookup';
import type { Operand } from '../model/operands';
import { createResult, createValue, getArrayStorage, getZero } from '../model/operands';
import type { TemplateSymbol, ClassSymbol } from '../model/symbols';
import type { Type, TypeOf } from '../model/types';
import {
  formatType,
  hasIdentity,
  removeReference,
  setConst,
  VOID,
  createReferenceType,
  BOOL,
} from '../model/types';
import type { ExpressionOf, Initializer, TypeNode } from '../syntax/syntaxTree';
import { deduceAuto, deduceClass } from '../templates/functionTemplates';
import { bindArguments, bindExpression, callPreludeFunction } from './bindExpression';
import {
  failConversion,
  findBaseDistance,
  findConversion,
  getPointeeKey,
  isInheritedMember,
} from './conversions';
import { initialize } from './initialization';
import { materialize } from './lifetimes';
import { convertArithmetic } from './numbers';
import { decayOperand } from './pointers';
import { isPublicBase } from '../model/inheritance';
import { recordTypeComparison } from '../model/noexceptTypes';

/** The memory of `malloc`, on which no constructor runs. */
function createBlankValue(context: Context, type: Type): Expression {
  if (type.kind === 'array')
    return createBlankArray(context, type.target, type.length ?? createConstant(0));
  if (type.kind !== 'class') return getZero(type);
  const effects: Expression[] = [];
  const object = captureValue(allocateObject(context, type.symbol), effects);
  for (const field of [type.symbol, ...type.symbol.ancestors.keys()].flatMap(
    ({ fields }) => fields,
  ))
    if (hasIdentity(field.type))
      effects.push(
        createAssignment(readField(object, field.member), createBlankValue(context, field.type)),
      );
  return createSequence(effects, object);
}

function createBlankArray(context: Context, elementType: Type, length: Expression): Expression {
  return {
    kind: 'newArray',
    storage: getArrayStorage(elementType),
    length,
    fill: createBlankValue(context, elementType),
  };
}

function castVoidPointer(context: Context, code: Expression, target: Type): Expression {
  const allocate = createHelperFunction(context, 1, (inner, count) =>
    createBlankArray(inner, target, count),
  );
  return callLibrary(
    'castVoidPointer',
    code,
    getPointeeKey(target),
    createConstant(getLayout(context, target).size),
    { kind: 'functionValue', target: allocate },
    createConstant(hasIdentity(target)),
  );
}

function isRelated(context: Context, first: Type, second: Type): boolean {
  return (
    first.key.replace(/ const/g, '') === second.key.replace(/ const/g, '') ||
    findBaseDistance(context, first, second) !== null ||
    findBaseDistance(context, second, first) !== null
  );
}

function castPointer(
  context: Context,
  keyword: string,
  source: TypeOf<'pointer'>,
  code: Expression,
  type: TypeOf<'pointer'>,
): Expression | null {
  const [from, to] = [source.target, type.target];
  if (from.isConst && !to.isConst && keyword === 'static_cast') return null;
  if (isRelated(context, from, to) || isInheritedMember(context, to, from)) return code;
  if (from.kind === 'void') return castVoidPointer(context, code, to);
  if (to.kind === 'void') return callLibrary('createVoidPointer', code, getPointeeKey(from));
  if (keyword === 'static_cast') return null;
  const storages = [from, to].map(getArrayStorage);
  if (!storages.includes('any'))
    return callLibrary('reinterpretNumbers', code, ...storages.map(createConstant));
  let element = from;
  while (element.kind === 'array') element = element.target;
  // The elements of a multidimensional array can be addressed in one run.
  if (element.key === to.key && !hasIdentity(to)) return callLibrary('flattenPointer', code);
  failUnsupported(context, `reinterpret_cast<${formatType(type)}>(${formatType(source)})`);
}

function createCastCondition(
  { compilation }: Context,
  object: Expression,
  source: ClassSymbol,
  target: ClassSymbol,
): Expression {
  if (source.ancestors.has(target) || isPublicBase(target, source))
    return { kind: 'isInstance', class: target.irClass, operand: object };
  const classKeys: Expression[] = [];
  compilation.crossCasts.push({ source, target, classKeys });
  return callLibrary('isOfListedClass', object, {
    kind: 'arrayLiteral',
    storage: 'any',
    elements: classKeys,
  });
}

/** Lists the classes for which each cross cast succeeds. Call it after all functions are bound. */
export function resolveCrossCasts({ compilation }: Context): void {
  for (const { source, target, classKeys } of compilation.crossCasts)
    for (const symbol of compilation.allocatedClasses)
      if (isPublicBase(symbol, source) && isPublicBase(symbol, target))
        classKeys.push(createConstant(symbol.type.key));
}

function castDynamically(context: Context, operand: Operand, type: Type): Operand {
  recordTypeComparison(context, type.key);
  const source =
    type.kind === 'pointer' && operand.type.kind === 'pointer' ? operand.type.target : operand.type;
  const target = 'target' in type ? type.target : VOID;
  if (
    source.kind !== 'class' ||
    target.kind !== 'class' ||
    (type.kind === 'pointer') !== (operand.type.kind === 'pointer')
  )
    failConversion(context, operand, type);
  completeClass(context, target.symbol);
  if (findBaseDistance(context, source, target) === null && source.symbol.overriders.size === 0)
    failConversion(context, operand, type);
  const effects: Expression[] = [];
  const object = captureValue(operand.code, effects);
  const failure =
    type.kind === 'pointer' ? NULL : callPreludeFunction(context, '__throw_bad_cast', []).code;
  return createResult(
    type,
    createSequence(
      effects,
      createConditional(
        createCastCondition(context, object, source.symbol, target.symbol),
        object,
        failure,
      ),
    ),
  );
}

/** `keyword` is `(` for a C cast and a functional cast. */
function castOperand(context: Context, keyword: string, operand: Operand, type: Type): Operand {
  if (type.kind === 'void') return createValue(VOID, materialize(context, operand).code);
  if (keyword === 'dynamic_cast') return castDynamically(context, operand, type);
  if (type.kind === 'reference' && isRelated(context, operand.type, type.target))
    return {
      type: type.target,
      code: materialize(context, operand).code,
      category: type.isRvalue ? 'xvalue' : 'lvalue',
    };
  const { type: source, code } = decayOperand(operand);
  const [from, to] = [source, type].map((candidate) =>
    candidate.kind === 'enum' ? candidate.symbol.underlyingType : candidate,
  );
  if (from.kind === 'arithmetic' && to.kind === 'arithmetic' && keyword !== 'reinterpret_cast')
    return createValue(type, convertArithmetic(code, from, to));
  if (source.kind === 'class' || type.kind === 'class' || findConversion(context, operand, type))
    return createResult(type, initialize(context, type, [operand], 'direct'));
  const pointer =
    source.kind === 'pointer' && type.kind === 'pointer'
      ? castPointer(context, keyword, source, code, type)
      : null;
  if (pointer) return createValue(type, pointer);
  if (
    keyword !== 'static_cast' &&
    [source, type].some(({ kind }) => kind === 'pointer' || kind === 'reference')
  )
    failUnsupported(context, `reinterpret_cast<${formatType(type)}>(${formatType(source)})`);
  failConversion(context, operand, type);
}

export function bindCast(
  context: Context,
  { keyword, type, operand }: ExpressionOf<'cast'>,
): Operand {
  return castOperand(
    context,
    keyword,
    bindExpression(context, operand),
    resolveType(context, type),
  );
}

function findBareTemplate(context: Context, node: TypeNode): TemplateSymbol | null {
  if (node.kind === 'constType') return findBareTemplate(context, node.target);
  const symbol =
    node.kind === 'namedType' && !node.name.last.templateArguments
      ? findName(context, node.name, true)
      : undefined;
  return symbol?.kind === 'template' ? symbol : null;
}

/** Tests whether `node` has `auto`, or is a class template without arguments. */
export function isDeduced(context: Context, node: TypeNode): boolean {
  return containsAuto(node) || findBareTemplate(context, node) !== null;
}

export function resolveInitializedType(
  context: Context,
  node: TypeNode,
  operands: Operand[],
  style: Initializer['style'],
): Type {
  const template = findBareTemplate(context, node);
  if (template)
    return setConst(deduceClass(context, template, operands, style), node.kind === 'constType');
  if (!containsAuto(node)) return resolveType(context, node);
  const list = style === 'list' ? operands[0].type : null;
  const sources = list?.kind === 'list' ? list.items : operands;
  if (node.kind === 'autoType' && sources[0]?.isProxy) return createReferenceType(BOOL);
  return sources.length === 1
    ? deduceAuto(context, node, sources[0])
    : fail(context, 'cannotInferType');
}

/** Binds `Type(arguments)` and `Type{items}`. */
export function bindConstruction(
  context: Context,
  node: TypeNode,
  { style, arguments: argumentNodes }: Initializer,
): Operand {
  const operands = bindArguments(context, argumentNodes);
  const type = resolveInitializedType(context, node, operands, style);
  if (style === 'direct' && operands.length === 1 && removeReference(type).kind !== 'class')
    return castOperand(context, '(', operands[0], type);
  return type.kind === 'void'
    ? createValue(VOID, NULL)
    : createResult(type, initialize(context, type, operands, style));
}
