import { createConstant, createLocal, declareVariable, readVariable } from '../../ir/builders';
import type { Expression, Statement, Member } from '../../ir/nodes';
import { resolveType } from '../declarations/resolveType';
import { bindArguments } from '../expressions/bindExpression';
import { isDeduced, resolveInitializedType } from '../expressions/casts';
import { findBaseDistance } from '../expressions/conversions';
import { initialize, isCharacterLiteralFor } from '../expressions/initialization';
import {
  bindFullExpression,
  needsDestruction,
  isPartOfTemporary,
  failTemporaryMember,
} from '../expressions/lifetimes';
import { countElements, isAggregate } from '../expressions/listInitialization';
import type { Context } from '../model/Compilation';
import { fail, failUnsupported } from '../model/Compilation';
import type { Operand } from '../model/operands';
import type { Type } from '../model/types';
import {
  createArrayType,
  formatType,
  hasIdentity,
  setConst,
  removeReference,
} from '../model/types';
import type { VariableNode, Initializer } from '../syntax/syntaxTree';
import { isStandardInstance } from '../model/lookup';
import { completeClass } from '../declarations/classes';
import { listChildExpressions } from '../../ir/traversal';

export interface PreparedVariable {
  type: Type;
  /** What the variable destroys: `type`, or the temporary whose lifetime a reference extends. */
  ownedType: Type;
  /** Set on an `initializer_list` whose elements live as long as the variable. */
  ownedElements?: { type: Type; member: Member };
  /** The declarations of a variable-length array's lengths. */
  lengths: Statement[];
  /** Call it once the variable is in scope, because its initializer can name it. */
  bindValue(): Expression;
}

function captureLengths(
  context: Context,
  type: Type,
  lengths: Statement[],
  isLocal: boolean,
): Type {
  if (type.kind !== 'array' || !type.length) return type;
  let { length } = type;
  if (length.kind !== 'constant') {
    if (!isLocal) fail(context, 'constantRequired');
    const variable = createLocal();
    lengths.push(declareVariable(variable, length));
    length = readVariable(variable);
  }
  return createArrayType(captureLengths(context, type.target, lengths, isLocal), length);
}

function deduceArrayLength(context: Context, type: Type, [first]: Operand[]): Type {
  if (type.kind !== 'array' || type.length || !first) return type;
  const [literal] = first.type.kind === 'list' ? first.type.items : [first];
  if (literal && isCharacterLiteralFor(type, literal) && literal.type.kind === 'array')
    return createArrayType(type.target, literal.type.length);
  return first.type.kind === 'list'
    ? createArrayType(
        type.target,
        createConstant(countElements(context, type.target, first.type.items)),
      )
    : type;
}

/** Lists the reference members of `type` and its subobjects that aggregate initialization binds. */
function listReferenceMembers(type: Type): Member[] {
  if (type.kind === 'array') return listReferenceMembers(type.target);
  if (type.kind !== 'class' || !isAggregate(type.symbol)) return [];
  return [type.symbol, ...type.symbol.ancestors.keys()]
    .flatMap(({ fields }) => fields)
    .flatMap((field) =>
      field.type.kind === 'reference' ? [field.member] : listReferenceMembers(field.type),
    );
}

function assignsTemporary(code: Expression, members: Member[]): boolean {
  return (
    (code.kind === 'assign' &&
      code.target.kind === 'field' &&
      members.includes(code.target.member) &&
      isPartOfTemporary(code.value)) ||
    listChildExpressions(code).some((child) => assignsTemporary(child, members))
  );
}

/** Fails if a reference member would have to extend the lifetime of a temporary with a destructor. */
function initializeVariable(
  context: Context,
  type: Type,
  operands: Operand[],
  style: Initializer['style'],
): Expression {
  const value = initialize(context, type, operands, style);
  const members = listReferenceMembers(type);
  if (members.length > 0 && assignsTemporary(value, members)) failTemporaryMember(context);
  return value;
}

function findExtendedType(context: Context, type: Type, operands: Operand[]): Type | null {
  const [first] = operands;
  if (
    type.kind !== 'reference' ||
    type.target.kind !== 'class' ||
    !(type.isRvalue || type.target.isConst) ||
    operands.length !== 1
  )
    return null;
  if (findBaseDistance(context, first.type, type.target) !== null)
    return first.category === 'prvalue' ? first.type : null;
  return first.type.kind === 'class' || first.type.kind === 'list' ? null : type.target;
}

function findOwnedElements(
  context: Context,
  declaredType: Type,
  [first]: Operand[],
): PreparedVariable['ownedElements'] {
  const type = removeReference(declaredType);
  if (
    first?.type.kind !== 'list' ||
    type.kind !== 'class' ||
    !isStandardInstance(context, type, 'initializer_list')
  )
    return undefined;
  const [element] = type.symbol.instanceOf?.arguments ?? [];
  if (element.kind !== 'type' || !needsDestruction(context, element.getType())) return undefined;
  completeClass(context, type.symbol);
  return { type: createArrayType(element.getType(), null), member: type.symbol.fields[0].member };
}

export function prepareVariable(
  context: Context,
  node: VariableNode,
  isLocal: boolean,
): PreparedVariable {
  const { initializer, specifiers } = node;
  const style = initializer?.style ?? 'direct';
  const lengths: Statement[] = [];
  const declaredType = isDeduced(context, node.type) ? null : resolveType(context, node.type);
  const finishType = (type: Type) =>
    captureLengths(
      context,
      setConst(type, type.isConst || specifiers.has('constexpr')),
      lengths,
      isLocal,
    );
  const bindOperands = () => bindArguments(context, initializer?.arguments ?? []);

  if (
    declaredType &&
    declaredType.kind !== 'reference' &&
    !isStandardInstance(context, declaredType, 'initializer_list') &&
    !(declaredType.kind === 'array' && !declaredType.length)
  ) {
    const type = finishType(declaredType);
    if (!initializer && type.isConst && !hasIdentity(type))
      fail(context, 'cppInitializerRequired', { type: formatType(type) });
    return {
      type,
      ownedType: type,
      lengths,
      bindValue: () =>
        bindFullExpression(context, () => initializeVariable(context, type, bindOperands(), style)),
    };
  }
  const variable = { lengths } as PreparedVariable;
  const value = bindFullExpression(context, () => {
    const operands = bindOperands();
    variable.type = finishType(
      deduceArrayLength(
        context,
        declaredType ?? resolveInitializedType(context, node.type, operands, style),
        operands,
      ),
    );
    if (
      variable.type.kind === 'reference' &&
      operands.some(({ category, code }) => category === 'xvalue' && isPartOfTemporary(code))
    )
      failUnsupported(context, 'A reference to a part or a cast of a temporary with a destructor');
    variable.ownedType = findExtendedType(context, variable.type, operands) ?? variable.type;
    variable.ownedElements = findOwnedElements(context, variable.type, operands);
    const ownedListKey = variable.ownedElements && removeReference(variable.type).key;
    return initializeVariable({ ...context, ownedListKey }, variable.ownedType, operands, style);
  });
  return { ...variable, bindValue: () => value };
}
