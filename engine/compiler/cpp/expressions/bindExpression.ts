import { callLibrary, createConstant, NULL } from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import {
  convertNumber,
  createArithmetic,
  createConditional,
  createNumber,
  createLogical,
} from '../../ir/operations';
import { resolveType } from '../declarations/resolveType';
import type { Context } from '../model/Compilation';
import { fail, findEnclosingFunction } from '../model/Compilation';
import { getLayout } from '../model/layout';
import { findName } from '../model/lookup';
import type { Operand } from '../model/operands';
import { createValue } from '../model/operands';
import { listOverloads } from '../model/symbols';
import type { Type } from '../model/types';
import {
  BOOL,
  createPointerType,
  findArithmeticType,
  getCommonType,
  NATIVE,
  removeReference,
  setConst,
  SIZE,
  VOID,
} from '../model/types';
import { bindThrow } from '../statements/exceptions';
import type { ArgumentNode, ExpressionNode, ExpressionOf, TypeNode } from '../syntax/syntaxTree';
import { isTypeNode } from '../syntax/syntaxTree';
import { isPreludeToken } from '../syntax/tokens';
import { expandPack, findPack } from '../templates/packs';
import { bindDelete, bindNew } from './allocation';
import { bindCall, callOverloads, formatOperandTypes } from './calls';
import { bindCast, bindConstruction } from './casts';
import { convert, convertToBoolean, findConversion } from './conversions';
import { resolveFunctionOperand } from './functionValues';
import { bindLambda } from './lambdas';
import { createList } from './listInitialization';
import { bindLiteral, bindStringLiteral } from './literals';
import { findMemberPointer } from './memberPointers';
import { bindMember, bindName, getSelf } from './names';
import { applyBinary, applyPostfix, applyUnary } from './operators';
import { decayOperand, unifyPointers } from './pointers';
import { recordTypeComparison } from '../model/noexceptTypes';

export function bindArguments(context: Context, nodes: readonly ArgumentNode[]): Operand[] {
  return nodes.flatMap((node) =>
    node.kind === 'expansion'
      ? expandPack(context, node.names).map((inner) => bindExpression(inner, node.pattern))
      : [bindExpression(context, node)],
  );
}

/** Calls one of the library's global functions that implement a language feature. */
export function callPreludeFunction(context: Context, name: string, operands: Operand[]): Operand {
  return callOverloads(
    context,
    name,
    listOverloads(context.compilation.libraryScope.symbols.get(name)),
    { operands },
  );
}

function findBranchType(context: Context, first: Operand, second: Operand): Type | undefined {
  if (first.code.kind === 'throw' || second.code.kind === 'throw')
    return decayOperand(first.code.kind === 'throw' ? second : first).type;
  if (first.type.key === second.type.key) return decayOperand(first).type;
  const [firstNumber, secondNumber] = [
    findArithmeticType(first.type),
    findArithmeticType(second.type),
  ];
  if (firstNumber && secondNumber) return getCommonType(firstNumber, secondNumber);
  const [left, right] = [decayOperand(first), decayOperand(second)];
  if (first.type.kind !== 'class' && second.type.kind !== 'class')
    return unifyPointers(
      context,
      { ...left, isLiteral: first.isLiteral },
      { ...right, isLiteral: second.isLiteral },
    )?.[0].type;
  return findConversion(context, second, left.type)
    ? left.type
    : findConversion(context, first, right.type)
      ? right.type
      : undefined;
}

function bindConditional(context: Context, node: ExpressionOf<'conditional'>): Operand {
  const condition = convertToBoolean(context, bindExpression(context, node.condition));
  const [first, second] = [node.whenTrue, node.whenFalse].map((branch) =>
    resolveFunctionOperand(context, bindExpression(context, branch)),
  );
  if (
    first.type.key === second.type.key &&
    first.category === second.category &&
    first.type.kind !== 'list'
  ) {
    return {
      category: first.category,
      type: setConst(first.type, first.type.isConst || second.type.isConst),
      code: createConditional(condition, first.code, second.code),
      isVolatile: first.isVolatile || second.isVolatile,
    };
  }
  const type = setConst(
    findBranchType(context, first, second) ??
      fail(context, 'invalidOperands', {
        operator: '?:',
        types: formatOperandTypes([first, second]),
      }),
    false,
  );
  const [whenTrue, whenFalse] = [first, second].map((branch) =>
    branch.code.kind === 'throw' ? branch.code : convert(context, branch, type),
  );
  return createValue(type, createConditional(condition, whenTrue, whenFalse));
}

/** Returns the type that the operand of `sizeof` or `typeid` names, or null for an expression. */
function findNamedType(context: Context, node: TypeNode | ExpressionNode): Type | null {
  const inner = node.kind === 'parenthesized' ? node.operand : node;
  const name = inner.kind === 'name' || inner.kind === 'namedType' ? inner.name : null;
  const symbol = name && findName(context, name);
  if (name && symbol?.kind === 'type')
    return removeReference(resolveType(context, { kind: 'namedType', name }));
  if (name && (symbol?.kind === 'value' || symbol?.kind === 'field'))
    return inner.kind === 'namedType'
      ? bindName({ ...context, isUnevaluated: true }, name).type
      : null;
  return isTypeNode(inner) ? removeReference(resolveType(context, inner)) : null;
}

function getSize(context: Context, type: Type): Expression {
  if (type.kind !== 'array' || !type.length)
    return createNumber(getLayout(context, type).size, 'uint64');
  return createArithmetic(
    '*',
    'uint64',
    convertNumber(type.length, 'int32', 'uint64'),
    getSize(context, type.target),
  );
}

function bindSizeof(
  context: Context,
  { kind, operand }: ExpressionOf<'sizeof' | 'alignof' | 'typeid'>,
): Operand {
  const type =
    findNamedType(context, operand) ??
    bindExpression({ ...context, isUnevaluated: true }, operand as ExpressionNode).type;
  return createValue(
    SIZE,
    kind === 'sizeof'
      ? getSize(context, type)
      : createNumber(getLayout(context, type).alignment, 'uint64'),
  );
}

function bindTypeid(
  context: Context,
  node: ExpressionOf<'sizeof' | 'alignof' | 'typeid'>,
): Operand {
  const namedType = findNamedType(context, node.operand);
  const { type, code } = namedType
    ? createValue(namedType, NULL)
    : resolveFunctionOperand(context, bindExpression(context, node.operand as ExpressionNode));
  recordTypeComparison(context, type.key);
  const isDynamic = !namedType && type.kind === 'class' && type.symbol.overriders.size > 0;
  const key = isDynamic
    ? callLibrary(
        'getTypeName',
        createLogical('??', code, callPreludeFunction(context, '__throw_bad_typeid', []).code),
      )
    : createConstant(type.key);
  return callPreludeFunction(context, '__get_type_info', [createValue(NATIVE, key)]);
}

function bindFold(context: Context, { operator, left, right }: ExpressionOf<'fold'>): Operand {
  const isPack = (side: typeof left) => !!side?.names.some((name) => findPack(context.scope, name));
  const operands = [left, right].flatMap((side) =>
    side ? bindArguments(context, [isPack(side) ? side : side.pattern]) : [],
  );
  if (operands.length === 0)
    return operator === ','
      ? createValue(VOID, NULL)
      : /^(&&|\|\|)$/.test(operator)
        ? createValue(BOOL, createConstant(operator === '&&'))
        : fail(context, 'expectedExpression');
  return isPack(left)
    ? operands.reduceRight((result, operand) => applyBinary(context, operator, operand, result))
    : operands.reduce((result, operand) => applyBinary(context, operator, result, operand));
}

function bindNode(context: Context, node: ExpressionNode): Operand {
  switch (node.kind) {
    case 'literal':
      return bindLiteral(context, node.token);
    case 'this': {
      const { type, code } = getSelf(context);
      context.frame.exposesThis = true;
      return createValue(createPointerType(type), code);
    }
    case 'name':
      return /^__(func|FUNCTION)__$/.test(node.token.text)
        ? bindStringLiteral(context, findEnclosingFunction(context.scope)?.node.token.text ?? '')
        : bindName(context, node.name);
    case 'parenthesized':
      return bindExpression(context, node.operand);
    case 'list':
      return createList(bindArguments(context, node.items));
    case 'designated':
      return { ...bindExpression(context, node.operand), designator: node.token.text };
    case 'unary':
      return (
        (node.operator === '&' ? findMemberPointer(context, node.operand) : null) ??
        applyUnary(context, node.operator, bindExpression(context, node.operand))
      );
    case 'postfix':
      return applyPostfix(context, node.operator, bindExpression(context, node.operand));
    case 'binary':
      return applyBinary(
        context,
        node.operator,
        bindExpression(context, node.left),
        bindExpression(context, node.right),
      );
    case 'conditional':
      return bindConditional(context, node);
    case 'call':
      return bindCall(context, node);
    case 'member':
      return bindMember(context, node);
    case 'cast':
      return bindCast(context, node);
    case 'construct':
      return bindConstruction(context, node.type, node.initializer);
    case 'sizeof':
    case 'alignof':
      return bindSizeof(context, node);
    case 'typeid':
      return bindTypeid(context, node);
    case 'packSize':
      return createValue(
        SIZE,
        createNumber(expandPack(context, [node.token.text]).length, 'uint64'),
      );
    case 'fold':
      return bindFold(context, node);
    case 'new':
      return bindNew(context, node);
    case 'delete':
      return bindDelete(context, node);
    case 'throw':
      return bindThrow(context, node.operand && bindExpression(context, node.operand));
    case 'lambda':
      return bindLambda(context, node);
  }
}

/** Binds an expression whose value is not used. For a scalar, `i++` then is `++i`, which needs no temporary. */
export function bindDiscarded(context: Context, node: ExpressionNode): Operand {
  if (node.kind !== 'postfix') return bindExpression(context, node);
  const operand = bindExpression(context, node.operand);
  return (
    operand.type.kind === 'class' || operand.type.kind === 'enum' ? applyPostfix : applyUnary
  )(context, node.operator, operand);
}

export function bindExpression(context: Context, node: ExpressionNode): Operand {
  const { compilation } = context;
  const { site } = compilation;
  compilation.moveSite(node.token);
  const operand = bindNode(context, node);
  // A script must never hold a JavaScript value, which it could pass off as another type.
  if (operand.type.kind === 'opaque' && !isPreludeToken(node.token))
    fail(context, 'inaccessibleMember', { name: node.token.text });
  compilation.site = site;
  return operand;
}
