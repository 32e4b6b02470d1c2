import { createHelperFunction } from '../declarations/functionBodies';
import { getReturnType, getSignature } from '../declarations/functions';
import type { Context } from '../model/Compilation';
import { failUnsupported } from '../model/Compilation';
import { checkAccess, findName } from '../model/lookup';
import type { Operand } from '../model/operands';
import { createResult, createValue } from '../model/operands';
import { hasReceiver, listOverloads } from '../model/symbols';
import type { Type } from '../model/types';
import {
  createFunctionType,
  createPointerType,
  createReferenceType,
  setConst,
} from '../model/types';
import type { ExpressionNode } from '../syntax/syntaxTree';
import { callOverloads } from './calls';
import { getStoredValue } from './conversions';
import { getFieldOperand } from './names';
import type { FieldSymbol, FunctionSymbol, Membership } from '../model/symbols';
import { recordFunctionType } from '../model/noexceptTypes';

// A pointer to a member is a pointer to a function whose first parameter is the object. For a
// field, that function returns a reference. The parser rewrites the types and `.*` to match.

function createAccessor(
  context: Context,
  member: FieldSymbol | FunctionSymbol,
  returns: Type,
  parameters: Type[],
  access: (context: Context, operands: Operand[]) => Operand,
): Operand {
  const { memberAccessors } = context.compilation;
  const existing = memberAccessors.get(member);
  if (existing) return existing;
  const target = createHelperFunction(
    { ...context, self: null },
    parameters.length,
    (inner, ...values) =>
      getStoredValue(
        returns,
        access(
          inner,
          values.map((value, index) => createResult(parameters[index], value)),
        ),
      ),
  );
  const type = createFunctionType(returns, parameters);
  if (!('member' in member)) recordFunctionType(context, member.node.type, type);
  const accessor = createValue(
    {
      ...createPointerType(type),
      isToMethod: !('member' in member),
    },
    {
      kind: 'functionValue',
      target,
    },
  );
  if (!context.isUnevaluated) memberAccessors.set(member, accessor);
  return accessor;
}

/** Binds `&Class::member`, given the operand of `&`. Returns null if that is anything else. */
export function findMemberPointer(context: Context, node: ExpressionNode): Operand | null {
  const symbol =
    node.kind === 'name' && node.name.qualifiers.length > 0
      ? findName(context, node.name)
      : undefined;
  if (symbol?.kind === 'field') {
    checkAccess(context, symbol.name, symbol.membership);
    if (symbol.node?.specifiers.has('volatile')) failUnsupported(context, 'volatile T*');
    return createAccessor(
      context,
      symbol,
      createReferenceType(symbol.type),
      [createReferenceType(setConst(symbol.membership.owner.type, true))],
      (_inner, [object]) => getFieldOperand(object, symbol),
    );
  }
  const [method, overload] = listOverloads(symbol);
  // A conversion selects among overloads.
  return method && hasReceiver(method) && !overload && !method.template
    ? createMethodPointer(context, method)
    : null;
}

export function createMethodPointer(context: Context, method: FunctionSymbol): Operand {
  const receiverType = createReferenceType(
    setConst(
      (method.membership as Membership).owner.type,
      method.node.type.qualifiers.has('const'),
    ),
  );
  return createAccessor(
    context,
    method,
    getReturnType(context, method),
    [receiverType, ...getSignature(context, method).parameters],
    (inner, [receiver, ...operands]) =>
      callOverloads(inner, method.name, [method], { receiver, operands }),
  );
}
