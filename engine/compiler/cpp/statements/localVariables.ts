import {
  callLibrary,
  createAssignment,
  createConstant,
  createIf,
  createLocal,
  declareVariable,
  evaluate,
  readElement,
  readVariable,
  TRUE,
  readField,
} from '../../ir/builders';
import type { Statement } from '../../ir/nodes';
import { createNot } from '../../ir/operations';
import { addSymbol, declare } from '../declarations/declare';
import { getSignature } from '../declarations/functions';
import {
  createGlobalStorage,
  findConstantOperand,
  registerStaticObject,
  recordConstant,
} from '../declarations/globalVariables';
import { allocateObject } from '../declarations/virtualFunctions';
import { destroyObject, needsDestruction } from '../expressions/lifetimes';
import { getFieldOperand } from '../expressions/names';
import type { Context, Frame } from '../model/Compilation';
import { fail, failUnsupported } from '../model/Compilation';
import { isStandardInstance, findTemplate, getStandardScope } from '../model/lookup';
import type { Operand } from '../model/operands';
import { createLvalue, createVariableOperand, getZero } from '../model/operands';
import type { ValueSymbol, NameSymbol } from '../model/symbols';
import { createValueSymbol } from '../model/symbols';
import type { Type, TypeOf } from '../model/types';
import { BOOL, findArrayLength, formatType } from '../model/types';
import type { VariableNode, DeclarationNode, TypeNode, ExpressionNode } from '../syntax/syntaxTree';
import { prepareVariable } from './prepareVariable';
import { createNameExpression, createHiddenVariable, isTypeNode } from '../syntax/syntaxTree';
import { isPreludeToken } from '../syntax/tokens';
import { mentionsName } from '../declarations/specialMembers';
import { recordStaticVariable } from '../model/noexceptTypes';

export interface LocalDeclaration {
  statements: Statement[];
  /** Runs when the variable goes out of scope. */
  finalizer: Statement[];
}

/** Tests whether the program has specialized `std::tuple_size` for the class. */
function hasTupleInterface(context: Context, { symbol }: TypeOf<'class'>): boolean {
  const specializations =
    findTemplate(getStandardScope(context).symbols.get('tuple_size'))?.specializations ?? [];
  return specializations.some(({ node }) => {
    const [pattern] = node.name.last.templateArguments ?? [];
    return (
      !isPreludeToken(node.token) &&
      pattern &&
      isTypeNode(pattern) &&
      mentionsName(pattern, symbol.name)
    );
  });
}

function listComponents(context: Context, operand: Operand): Operand[] {
  const { type, code } = operand;
  if (type.kind === 'array')
    return Array.from({ length: Math.min(findArrayLength(type) ?? 0, 256) }, (_item, index) =>
      createLvalue(type.target, readElement(code, createConstant(index))),
    );
  if (type.kind !== 'class')
    fail(context, 'invalidOperands', { operator: '[]', types: formatType(type) });
  if (hasTupleInterface(context, type))
    failUnsupported(context, `std::tuple_size<${formatType(type)}>`);
  const fields = type.symbol.fields.map((field) => getFieldOperand(operand, field));
  if (isStandardInstance(context, type, 'array')) return listComponents(context, fields[0]);
  return isStandardInstance(context, type, 'tuple') && fields.length > 0
    ? [fields[1], ...listComponents(context, fields[0])]
    : fields;
}

/** `frame` is undefined for a variable with static storage. */
export function declareStructuredBindings(
  context: Context,
  { bindings = [] }: VariableNode,
  object: Operand,
  frame: Frame | undefined,
): void {
  const components = listComponents(context, object);
  if (components.length !== bindings.length)
    fail(context, 'wrongElementCount', { expected: components.length });
  bindings.forEach((token, index) =>
    addSymbol(context, token.text, {
      ...createValueSymbol(components[index], token),
      frame,
    }),
  );
}

/** g++ constructs the returned variable in place of the result if it belongs to the outermost block. */
function isNamedResult(context: Context, node: VariableNode, type: Type): boolean {
  const { namedResult, symbol } = context.frame;
  if (
    !symbol ||
    namedResult?.name !== node.token.text ||
    !context.scope.function ||
    type.kind !== 'class'
  )
    return false;
  return (getSignature(context, symbol).returns ?? type).key === type.key;
}

function declareStaticLocal(
  context: Context,
  node: VariableNode,
  symbol: ValueSymbol,
): Statement[] {
  recordStaticVariable(context, node);
  const variable = prepareVariable(context, node, false);
  const [storage, isInitialized] = [createGlobalStorage(variable.type), createGlobalStorage(BOOL)];
  symbol.getOperand = () => createVariableOperand(variable.type, storage);
  addSymbol(context, node.name.last.text, symbol);
  const value = variable.bindValue();
  recordConstant(context, node, storage, value);
  if (node.bindings) declareStructuredBindings(context, node, symbol.getOperand(), undefined);
  const constant = findConstantOperand(context, variable, value);
  if (constant) symbol.getOperand = () => constant;
  return [
    createIf(createNot(isInitialized), [
      evaluate(createAssignment(storage, registerStaticObject(context, variable.ownedType, value))),
      evaluate(createAssignment(isInitialized, TRUE)),
    ]),
  ];
}

function declareAutomaticLocal(
  context: Context,
  node: VariableNode,
  symbol: ValueSymbol,
): LocalDeclaration {
  const prepared = prepareVariable(context, node, true);
  const { type, ownedType } = prepared;
  const variable = createLocal();
  const storage = readVariable(variable);
  const operand = createVariableOperand(type, storage);
  let isSelfReferential = false;
  Object.assign(symbol, { declaredType: type, frame: context.frame });
  symbol.getOperand = () => {
    isSelfReferential = true;
    return operand;
  };
  addSymbol(context, node.name.last.text, symbol);
  const value = prepared.bindValue();
  const result = findConstantOperand(context, prepared, value) ?? operand;
  symbol.getOperand = () => result;
  recordConstant(context, node, storage, value);
  if (node.bindings) declareStructuredBindings(context, node, operand, context.frame);

  // An initializer can capture the variable, as a recursive `std::function` does, so it exists first.
  const initialization = !isSelfReferential
    ? [declareVariable(variable, value)]
    : type.kind === 'class'
      ? [
          declareVariable(variable, allocateObject(context, type.symbol)),
          evaluate(callLibrary('adoptFields', storage, value)),
        ]
      : [declareVariable(variable, getZero(type)), evaluate(createAssignment(storage, value))];
  let finalizer = needsDestruction(context, ownedType)
    ? [evaluate(destroyObject(context, ownedType, storage))]
    : [];
  if (prepared.ownedElements)
    finalizer = [
      evaluate(
        destroyObject(
          context,
          prepared.ownedElements.type,
          readField(storage, prepared.ownedElements.member),
        ),
      ),
    ];
  const { namedResult } = context.frame;
  if (namedResult && isNamedResult(context, node, type)) {
    namedResult.symbol = symbol;
    if (finalizer.length > 0) finalizer = [createIf(createNot(namedResult.isReturned), finalizer)];
  }
  return { statements: [...prepared.lengths, ...initialization], finalizer };
}

export function declareLocal(context: Context, node: VariableNode): LocalDeclaration {
  const name = node.name.last.text;
  const symbol: ValueSymbol = {
    kind: 'value',
    token: node.token,
    isVolatile: node.specifiers.has('volatile'),
    getOperand: () => fail(context, null),
  };
  context.compilation.moveSite(node.token);
  try {
    return node.specifiers.has('static')
      ? { statements: declareStaticLocal(context, node, symbol), finalizer: [] }
      : declareAutomaticLocal(context, node, symbol);
  } finally {
    // After an error the name exists without a value, so that its uses are not reported too.
    if (!context.scope.symbols.has(name)) context.scope.symbols.set(name, symbol);
  }
}

/** Returns `make()` for `make().a.b`, and null if `node` is not such a chain of members. */
function findTemporaryOwner(node: ExpressionNode): ExpressionNode | null {
  if (node.kind !== 'member' || node.isArrow) return null;
  return /^(call|construct)$/.test(node.object.kind)
    ? node.object
    : findTemporaryOwner(node.object);
}

function replaceOwner(node: ExpressionNode, owner: ExpressionNode): ExpressionNode {
  return node.kind === 'member' ? { ...node, object: replaceOwner(node.object, owner) } : owner;
}

/** A reference to a member of a temporary keeps the whole temporary alive, so that gets a variable of its own. */
export function splitMemberBinding(node: DeclarationNode): DeclarationNode[] {
  if (
    node.kind !== 'variable' ||
    !node.initializer ||
    !node.type.kind.endsWith('ReferenceType') ||
    node.specifiers.has('static')
  )
    return [node];
  const [value, other] = node.initializer.arguments;
  if (other || value?.kind !== 'member') return [node];
  const temporary = findTemporaryOwner(value);
  if (!temporary) return [node];
  const { token } = node;
  const ownerName = `(owner of ${node.name.last.text})`;
  const ownerType: TypeNode = { kind: 'rvalueReferenceType', target: { kind: 'autoType' } };
  const owner = createNameExpression(token, ownerName);
  const object: ExpressionNode = {
    kind: 'cast',
    token,
    keyword: 'static_cast',
    type: { kind: 'decltypeType', operand: owner, spelling: ownerName },
    operand: owner,
  };
  return [
    createHiddenVariable(token, ownerName, ownerType, temporary),
    { ...node, initializer: { ...node.initializer, arguments: [replaceOwner(value, object)] } },
  ];
}

export function declareExternalVariable(context: Context, node: VariableNode): void {
  const { namespace } = context.scope;
  declare({ ...context, scope: namespace }, node);
  addSymbol(context, node.token.text, namespace.symbols.get(node.token.text) as NameSymbol);
}
