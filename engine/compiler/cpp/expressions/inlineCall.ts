import { captureValue, createSequence, NULL } from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import {
  declareParameters,
  getReturnType,
  getSignature,
  isPassedByValue,
} from '../declarations/functions';
import type { Context } from '../model/Compilation';
import { enterScope } from '../model/Compilation';
import type { Operand } from '../model/operands';
import { captureOperand, createLvalue, createValue, hasSideEffects } from '../model/operands';
import type { Type } from '../model/types';
import { hasIdentity, removeReference, setConst, VOID, BOOL } from '../model/types';
import { selectConstexprBranch } from '../statements/bindStatement';
import type { StatementNode } from '../syntax/syntaxTree';
import { bindExpression } from './bindExpression';
import { convertOperand } from './conversions';
import type { Match } from './overloadResolution';

/** Returns the operand of the `return` statement that is reached, or null. */
function bindInlineStatements(
  context: Context,
  statements: readonly StatementNode[],
  effects: Expression[],
): Operand | null {
  for (const node of statements) {
    if (node.kind === 'return') return node.value && bindExpression(context, node.value);
    if (node.kind === 'expression') {
      effects.push(bindExpression(context, node.expression).code);
      continue;
    }
    if (node.kind !== 'block' && !(node.kind === 'if' && node.isConstexpr))
      throw new Error(`An inline library function cannot contain the statement kind: ${node.kind}`);
    const result = bindInlineStatements(
      context,
      node.kind === 'block' ? node.body : selectConstexprBranch(context, node),
      effects,
    );
    if (result) return result;
  }
  return null;
}

function convertResult(context: Context, result: Operand | null, type: Type): Operand {
  if (!result || type.kind === 'void') return createValue(VOID, result?.code ?? NULL);
  const converted = convertOperand(context, result, type);
  return type.kind === 'reference'
    ? { type: type.target, code: converted.code, category: type.isRvalue ? 'xvalue' : 'lvalue' }
    : converted;
}

/**
 * Binds the body of an `inline` library function at its call, so that `items[index]` is an element
 * access and a reference parameter needs no cell. The body has only expressions, `if constexpr`
 * and `return`, and assigns to no parameter that is passed by value.
 */
export function inlineCall(
  outer: Context,
  { symbol, call }: Match,
  receiver: Operand | null,
  operands: Operand[],
): Operand {
  const signature = getSignature(outer, symbol);
  const effects: Expression[] = [];
  const self =
    receiver && symbol.membership
      ? createLvalue(
          setConst(symbol.membership.owner.type, symbol.node.type.qualifiers.has('const')),
          captureOperand(receiver, effects).code,
        )
      : null;
  const isOrderObservable = operands.some(({ code }) => hasSideEffects(code));
  // `std::max` returns a reference to one of its arguments.
  const mayReturnArgument = !symbol.membership && signature.returns?.kind === 'reference';
  const captureArgument = (operand: Operand, index: number): Operand => {
    const type = signature.parameters[index];
    const isValue =
      !hasIdentity(removeReference(type)) &&
      (type.kind !== 'reference' || (isPassedByValue(symbol, type) && !mayReturnArgument));
    const isStable = operand.code.kind === 'variable' && !isOrderObservable;
    return createLvalue(
      removeReference(type),
      isStable
        ? operand.code
        : isValue
          ? captureValue(operand.code, effects)
          : captureOperand(operand, effects).code,
    );
  };
  const captured: Operand[] = [];
  const indexes = [...operands.keys()];
  for (const index of call.isLeftToRight ? indexes : indexes.reverse())
    captured[index] = captureArgument(operands[index], index);

  const context = enterScope({ ...outer, scope: symbol.scope, self });
  context.scope.function = symbol;
  declareParameters(context, symbol.node, signature, (_type, index) => captured[index]);
  const result = convertResult(
    context,
    bindInlineStatements(context, symbol.node.body ?? [], effects),
    getReturnType(outer, symbol),
  );
  const isProxy =
    result.type.key === BOOL.key &&
    result.category === 'lvalue' &&
    !result.type.isConst &&
    /^(vector|bitset)$/.test(symbol.membership?.owner.name ?? '');
  return { ...result, isProxy, code: createSequence(effects, result.code) };
}
