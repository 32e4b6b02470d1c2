import { createConstant } from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import { bindExpression } from '../expressions/bindExpression';
import { findConstant } from '../expressions/constants';
import { resolveFunctionOperand } from '../expressions/functionValues';
import { convertToIndex } from '../expressions/numbers';
import { findDeclaredType } from '../expressions/names';
import { rejectVolatile } from '../expressions/volatileOperands';
import type { Context } from '../model/Compilation';
import { fail } from '../model/Compilation';
import { applyTemplateArguments, checkAccess, failUnknownName, findName } from '../model/lookup';
import { getExpressionType } from '../model/operands';
import type { Type } from '../model/types';
import {
  BUILTIN_TYPES,
  createArrayType,
  createFunctionType,
  createPointerType,
  createReferenceType,
  decayType,
  formatType,
  setConst,
} from '../model/types';
import type { ExpressionNode, ParameterNode, TypeNode } from '../syntax/syntaxTree';
import { isQualified } from '../syntax/syntaxTree';
import { expandPack } from '../templates/packs';
import { declareClassName } from './classes';
import { recordFunctionType } from '../model/noexceptTypes';

/** The name under which a deduced `auto` is bound, like a template parameter. */
export const AUTO_NAME = 'auto';

export function containsAuto(node: TypeNode): boolean {
  return node.kind === 'autoType' || ('target' in node && containsAuto(node.target));
}

function resolveNamedType(
  context: Context,
  { name, isElaborated }: TypeNode & { kind: 'namedType' },
): Type {
  const found = findName(context, name, true);
  if (!found && isElaborated && !isQualified(name))
    return declareClassName({ ...context, scope: context.scope.namespace }, name.last.token).type;
  if (!found) {
    context.compilation.moveSite(name.last.token);
    failUnknownName(context, name, 'unknownType');
  }
  if (isQualified(name) && !context.scope.isNamespace)
    checkAccess(context, name.last.text, found.membership);
  const symbol = applyTemplateArguments(context, found, name.last);
  if (symbol.kind !== 'type')
    fail(context, symbol.kind === 'template' ? 'wrongTypeArgumentCount' : 'unknownType', {
      name: name.last.text,
    });
  return symbol.getType();
}

function resolveArrayLength(context: Context, node: ExpressionNode): Expression {
  const code = convertToIndex(context, bindExpression(context, node));
  const length = findConstant(context, code);
  if (length === undefined) return code;
  if (Number(length) < 0) fail(context, 'constantOverflow', { type: 'size_t' });
  return createConstant(length);
}

/** Returns one type, or for a pack one for each of its elements. */
export function resolveParameterTypes(
  context: Context,
  { type, packNames }: ParameterNode,
): Type[] {
  return (packNames ? expandPack(context, packNames) : [context]).map((elementContext) => {
    const resolved = resolveType(elementContext, type);
    if (resolved.kind === 'void') fail(context, 'cppIncompleteType', { type: 'void' });
    return decayType(resolved);
  });
}

export function resolveType(context: Context, node: TypeNode): Type {
  switch (node.kind) {
    case 'builtinType':
      return BUILTIN_TYPES.get(node.name) ?? fail(context, 'unknownType', { name: node.name });
    case 'namedType':
      return resolveNamedType(context, node);
    case 'autoType': {
      const symbol = context.scope.symbols.get(AUTO_NAME);
      return symbol?.kind === 'type' ? symbol.getType() : fail(context, 'cannotInferType');
    }
    case 'decltypeType': {
      const unevaluated = { ...context, isUnevaluated: true, frame: {} };
      const operand = resolveFunctionOperand(
        unevaluated,
        bindExpression(unevaluated, node.operand),
      );
      rejectVolatile(context, operand, 'decltype(volatile T)');
      if (node.operand.kind === 'name')
        return findDeclaredType(context, node.operand.name) ?? operand.type;
      return node.operand.kind === 'member'
        ? (operand.declaredType ?? operand.type)
        : getExpressionType(operand);
    }
    case 'functionType': {
      const type = createFunctionType(
        resolveType(context, node.target),
        node.parameters.flatMap((parameter) => resolveParameterTypes(context, parameter)),
      );
      recordFunctionType(context, node, type);
      return type;
    }
    case 'constType':
      return setConst(resolveType(context, node.target), true);
  }
  const target = resolveType(context, node.target);
  const isInvalid =
    node.kind === 'pointerType'
      ? target.kind === 'reference'
      : target.kind === 'void' ||
        (node.kind === 'arrayType' &&
          (target.kind === 'reference' ||
            target.kind === 'function' ||
            (target.kind === 'array' && !target.length)));
  if (isInvalid) fail(context, 'cppIncompleteType', { type: formatType(target) });
  if (node.kind === 'arrayType')
    return createArrayType(target, node.length && resolveArrayLength(context, node.length));
  return node.kind === 'pointerType'
    ? { ...createPointerType(target), isToMethod: node.isToMethod }
    : createReferenceType(target, node.kind === 'rvalueReferenceType');
}
