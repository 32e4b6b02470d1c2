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
} from '../../ir/builders';
import type { Statement } from '../../ir/nodes';
import { createNot } from '../../ir/operations';
import { addSymbol } from '../declarations/declare';
import { getSignature } from '../declarations/functions';
import {
  createGlobalStorage,
  findConstantOperand,
  registerStaticObject,
} from '../declarations/globalVariables';
import { allocateObject } from '../declarations/virtualFunctions';
import { destroyObject, needsDestruction } from '../expressions/lifetimes';
import { getFieldOperand } from '../expressions/names';
import type { Context } from '../model/Compilation';
import { fail } from '../model/Compilation';
import { isStandardInstance } from '../model/lookup';
import type { Operand } from '../model/operands';
import { createLvalue, createVariableOperand, getZero } from '../model/operands';
import type { ValueSymbol } from '../model/symbols';
import { createValueSymbol } from '../model/symbols';
import type { Type } from '../model/types';
import { BOOL, findArrayLength, formatType } from '../model/types';
import type { VariableNode } from '../syntax/syntaxTree';
import { prepareVariable } from './prepareVariable';

export interface LocalDeclaration {
  statements: Statement[];
  /** Runs when the variable goes out of scope. */
  finalizer: Statement[];
}

function listComponents(context: Context, operand: Operand): Operand[] {
  const { type, code } = operand;
  if (type.kind === 'array')
    return Array.from({ length: Math.min(findArrayLength(type) ?? 0, 256) }, (_item, index) =>
      createLvalue(type.target, readElement(code, createConstant(index))),
    );
  if (type.kind !== 'class')
    fail(context, 'invalidOperands', { operator: '[]', types: formatType(type) });
  const fields = type.symbol.fields.map((field) => getFieldOperand(operand, field));
  if (isStandardInstance(context, type, 'array')) return listComponents(context, fields[0]);
  return isStandardInstance(context, type, 'tuple') && fields.length > 0
    ? [fields[0], ...listComponents(context, fields[1])]
    : fields;
}

function declareStructuredBindings(
  context: Context,
  { bindings = [] }: VariableNode,
  object: Operand,
): void {
  const components = listComponents(context, object);
  if (components.length !== bindings.length)
    fail(context, 'wrongElementCount', { expected: components.length });
  bindings.forEach((token, index) =>
    addSymbol(context, token.text, {
      ...createValueSymbol(components[index], token),
      frame: context.frame,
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
  const variable = prepareVariable(context, node, false);
  const [storage, isInitialized] = [createGlobalStorage(variable.type), createGlobalStorage(BOOL)];
  symbol.getOperand = () => createVariableOperand(variable.type, storage);
  addSymbol(context, node.token.text, symbol);
  const value = variable.bindValue();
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
  if (node.bindings) declareStructuredBindings(context, node, operand);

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
