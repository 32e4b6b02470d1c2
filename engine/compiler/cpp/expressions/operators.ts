import {
  callLibrary,
  captureValue,
  createAssignment,
  createConstant,
  createSequence,
  isPlace,
  readElement,
} from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import type { ArithmeticType } from '../../ir/numericTypes';
import { createLogical, createNot, createUnary } from '../../ir/operations';
import { createHelperFunction } from '../declarations/functionBodies';
import type { Context } from '../model/Compilation';
import { fail } from '../model/Compilation';
import {
  findInScope,
  findUnqualified,
  getTypeScope,
  listAssociatedFunctions,
  getStandardScope,
} from '../model/lookup';
import type { Operand } from '../model/operands';
import { captureLvalue, createLvalue, createValue, hasSideEffects } from '../model/operands';
import type { FunctionSymbol } from '../model/symbols';
import { listOverloads, Scope } from '../model/symbols';
import {
  BOOL,
  findArithmeticType,
  hasIdentity,
  INT,
  isFloating,
  promoteType,
  LONG_DOUBLE,
} from '../model/types';
import { isPreludeToken } from '../syntax/tokens';
import { emitCall, formatOperandTypes } from './calls';
import { convert, convertToBoolean, convertToScalar } from './conversions';
import { resolveFunctionOperand } from './functionValues';
import { materialize } from './lifetimes';
import {
  applyArithmetic,
  convertArithmetic,
  convertToIndex,
  isComparison,
  wrapResult,
  wrapBitField,
} from './numbers';
import { findBestOverload } from './overloadResolution';
import { applyPointerOperator, dereferencePointer, takeAddress } from './pointers';
import { rejectVolatile } from './volatileOperands';

const ONE = createValue(INT, createConstant(1));
const MEMBER_ONLY_OPERATORS = new Set(['=', '[]', '()', '->']);
const LEFT_TO_RIGHT_OPERATORS = new Set(['<<', '>>', '[]', ',', '&&', '||']);

function failOperands(context: Context, operator: string, operands: Operand[]): never {
  fail(context, 'invalidOperands', { operator, types: formatOperandTypes(operands) });
}

function listFreeOperators(context: Context, name: string, operands: Operand[]): FunctionSymbol[] {
  const scope = new Scope(context.scope.namespace);
  for (let inner: Scope | null = context.scope; inner && !inner.isNamespace; inner = inner.parent)
    scope.usedNamespaces.push(...inner.usedNamespaces);
  const functions = new Set([
    ...listOverloads(findUnqualified({ ...context, scope }, name)),
    ...listAssociatedFunctions(
      context,
      name,
      operands.map(({ type }) => type),
    ),
  ]);
  const hasClass = operands.some(({ type }) => type.kind === 'class');
  const isByte =
    operands[0].type.kind === 'enum' &&
    operands[0].type.symbol.isScoped &&
    operands[0].type.symbol.scope.parent === getStandardScope(context);
  return [...functions].filter(
    ({ node, template }) => hasClass || !isPreludeToken(node.token) || (isByte && !template),
  );
}

/** Calls the overloaded operator that applies to `operands`, or returns null. */
export function findOperatorCall(
  context: Context,
  operator: string,
  operands: Operand[],
): Operand | null {
  if (!operands.some(({ type }) => type.kind === 'class' || type.kind === 'enum')) return null;
  const name = `operator${operator}`;
  const [{ type }] = operands;
  const members =
    type.kind === 'class'
      ? listOverloads(findInScope(context, getTypeScope(context, type), name))
      : [];
  const candidates = MEMBER_ONLY_OPERATORS.has(operator)
    ? members
    : [...members, ...listFreeOperators(context, name, operands)];
  const match = findBestOverload(context, candidates, {
    operands,
    isOperator: true,
    isLeftToRight: LEFT_TO_RIGHT_OPERATORS.has(operator),
  });
  const isBuiltinBetter =
    match &&
    !operands.some(
      (operand, index) =>
        operand.type.kind === 'class' ||
        (operand.type.kind === 'enum' && match.ranking[index]?.rank === 0),
    );
  return match && !isBuiltinBetter ? emitCall(context, match) : null;
}

function requireModifiable(context: Context, operator: string, target: Operand): void {
  if (target.type.isConst) fail(context, 'notAssignable');
  if (hasIdentity(target.type)) failOperands(context, operator, [target]);
  if (target.category !== 'lvalue') fail(context, 'cppLvalueRequired', { operator });
}

function applyBuiltinBinary(
  context: Context,
  operator: string,
  left: Operand,
  right: Operand,
): Operand {
  const [first, second] = [left, right].map((operand) =>
    convertToScalar(context, resolveFunctionOperand(context, operand)),
  );
  // g++ reads a variable after the other operand of a commutative operator, which may change it.
  const isSwapped =
    (operator === '+' || operator === '*') &&
    first.code.kind === 'variable' &&
    first.type.key === second.type.key &&
    hasSideEffects(second.code);
  return (
    (isSwapped
      ? applyArithmetic(operator, second, first)
      : applyArithmetic(operator, first, second)) ??
    applyPointerOperator(context, operator, first, second) ??
    failOperands(context, operator, [left, right])
  );
}

/** The right operand is evaluated first, as C++17 requires. */
function assignScalar(
  context: Context,
  operator: string,
  target: Operand,
  source: Operand,
): Operand {
  if (target.type.kind === 'class' || target.type.kind === 'array')
    failOperands(context, operator, [target, source]);
  requireModifiable(context, operator, target);
  const effects: Expression[] = [];
  const isCompound = operator !== '=';
  const right = isCompound
    ? convertToScalar(context, source)
    : createValue(target.type, convert(context, source, target.type));
  const isOrderObservable =
    (isCompound || target.code.kind !== 'variable') &&
    (hasSideEffects(right.code) ||
      (target.code.kind !== 'conditional' && hasSideEffects(target.code)));
  const value = isOrderObservable ? captureValue(right.code, effects) : right.code;
  const place =
    !isCompound && isPlace(target.code) ? target.code : captureLvalue(target.code, effects);
  const result = isCompound
    ? convert(
        context,
        applyBuiltinBinary(
          context,
          operator.slice(0, -1),
          { ...target, code: place },
          { ...right, code: value },
        ),
        target.type,
      )
    : value;
  const assigned = createLvalue(
    target.type,
    createSequence(
      effects,
      createAssignment(place, wrapBitField(result, target.type, target.bitWidth)),
    ),
  );
  return { ...assigned, isVolatile: target.isVolatile };
}

function applySubscript(context: Context, left: Operand, right: Operand): Operand {
  if (
    findArithmeticType(left.type) &&
    (right.type.kind === 'array' || right.type.kind === 'pointer')
  )
    return applySubscript(context, right, left);
  if (left.type.kind === 'array')
    return {
      type: left.type.target,
      category: left.category === 'lvalue' ? 'lvalue' : 'xvalue',
      code: readElement(materialize(context, left).code, convertToIndex(context, right)),
    };
  const { type, code } = convertToScalar(context, left);
  return type.kind === 'pointer'
    ? dereferencePointer(context, type, code, convertToIndex(context, right))
    : failOperands(context, '[]', [left, right]);
}

export function applyBinary(
  context: Context,
  operator: string,
  left: Operand,
  right: Operand,
): Operand {
  const overloaded = findOperatorCall(context, operator, [left, right]);
  if (overloaded) return overloaded;
  if (operator === '[]') return applySubscript(context, left, right);
  if (operator === ',')
    return {
      ...right,
      isLiteral: false,
      code: createSequence([materialize(context, left).code], right.code),
    };
  if (operator === '&&' || operator === '||')
    return createValue(
      BOOL,
      createLogical(operator, convertToBoolean(context, left), convertToBoolean(context, right)),
    );
  if (/^[-+]=$/.test(operator) && isTemporaryIterator(left))
    return applyBuiltinBinary(context, operator[0], left, right);
  return operator.endsWith('=') && !isComparison(operator)
    ? assignScalar(context, operator, left, right)
    : applyBuiltinBinary(context, operator, left, right);
}

/** Assigns a field in a defaulted `operator=`, where an array is assigned element by element. */
export function assignMemberwise(context: Context, target: Operand, source: Operand): Expression {
  if (target.type.kind !== 'array' || source.type.kind !== 'array')
    return applyBinary(context, '=', target, source).code;
  if (!hasIdentity(target.type.target))
    return callLibrary(
      'copyElements',
      source.code,
      createConstant(0),
      target.code,
      createConstant(0),
      target.type.length as Expression,
    );
  const [targetType, sourceType] = [target.type.target, source.type.target];
  const assign = createHelperFunction(context, 2, (inner, element, value) =>
    assignMemberwise(inner, createLvalue(targetType, element), {
      ...source,
      type: sourceType,
      code: value,
    }),
  );
  return callLibrary('assignElements', target.code, source.code, {
    kind: 'functionValue',
    target: assign,
  });
}

/** `++items.begin()` is valid, because the iterator that is a pointer here is a class in g++. */
function isTemporaryIterator({ type, category }: Operand): boolean {
  return type.kind === 'pointer' && category === 'prvalue';
}

export function applyPostfix(context: Context, operator: string, operand: Operand): Operand {
  if (isTemporaryIterator(operand)) return operand;
  const overloaded = findOperatorCall(context, operator, [
    operand,
    createValue(INT, createConstant(0)),
  ]);
  if (overloaded) return overloaded;
  requireModifiable(context, operator, operand);
  const effects: Expression[] = [];
  const place = captureLvalue(operand.code, effects);
  const previous = createValue(operand.type, captureValue(place, effects));
  effects.push(
    createAssignment(
      place,
      wrapBitField(
        convert(context, applyBuiltinBinary(context, operator[0], previous, ONE), operand.type),
        operand.type,
        operand.bitWidth,
      ),
    ),
  );
  return { ...previous, code: createSequence(effects, previous.code) };
}

export function applyUnary(context: Context, operator: string, operand: Operand): Operand {
  const overloaded = findOperatorCall(context, operator, [operand]);
  if (overloaded) return overloaded;
  if (operator === '!' || (operator === '~' && operand.isProxy))
    return createValue(BOOL, createNot(convertToBoolean(context, operand)));
  if (operator === '++' || operator === '--') {
    if (isTemporaryIterator(operand)) return applyBuiltinBinary(context, operator[0], operand, ONE);
    requireModifiable(context, operator, operand);
    return assignScalar(context, `${operator[0]}=`, operand, ONE);
  }
  if (operator === '&') rejectVolatile(context, operand, 'volatile T*');
  if (operator === '&')
    return operand.type.kind === 'overloads' && operand.type.functions.length > 1
      ? operand
      : takeAddress(context, resolveFunctionOperand(context, operand));
  const scalar = convertToScalar(context, resolveFunctionOperand(context, operand));
  if (scalar.type.kind === 'pointer' && operator === '*')
    return dereferencePointer(context, scalar.type, scalar.code);
  if (scalar.type.kind === 'pointer' && operator === '+')
    return createValue(scalar.type, scalar.code);
  if (scalar.type.key === LONG_DOUBLE.key && operator === '-')
    return createValue(LONG_DOUBLE, callLibrary('negateLongDouble', scalar.code));
  const type = findArithmeticType(scalar.type);
  if (!type || operator === '*' || (operator === '~' && isFloating(type)))
    failOperands(context, operator, [operand]);
  const promoted = promoteType(type);
  const value = convertArithmetic(scalar.code, type, promoted);
  return createValue(
    promoted,
    operator === '+'
      ? value
      : wrapResult(
          createUnary(operator as '-' | '~', promoted.numeric as ArithmeticType, value),
          promoted,
        ),
  );
}
