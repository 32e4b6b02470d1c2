import type {
  ConstantValue,
  Expression,
  IrClass,
  IrFunction,
  Member,
  Place,
  Statement,
  Variable,
} from './nodes';

export const NULL: Expression = { kind: 'constant', value: null };
export const TRUE: Expression = { kind: 'constant', value: true };
export const FALSE: Expression = { kind: 'constant', value: false };

/** The aliased value of a reference, and the value of a `VariableSlot`. */
export const REFERENCE_VALUE: Member = { externalName: 'value' };
/** The length of an array or a string. */
export const LENGTH: Member = { externalName: 'length' };

export function createLocal(): Variable {
  return { storage: 'local' };
}

export function createTemporary(): Place {
  return readVariable({ storage: 'temporary' });
}

export function createClass(name: string, base: IrClass | null = null): IrClass {
  return { name, base, interfaces: [], fields: [], virtualMethods: new Map() };
}

/** Builds a function that returns one expression of its `parameterCount` parameters. */
export function createExpressionFunction(
  parameterCount: number,
  buildResult: (...parameters: Place[]) => Expression,
): IrFunction {
  const parameters = Array.from({ length: parameterCount }, createLocal);
  return {
    parameters,
    body: [{ kind: 'return', value: buildResult(...parameters.map(readVariable)) }],
  };
}

export function createConstant(value: ConstantValue): Expression {
  return { kind: 'constant', value };
}

export function readVariable(variable: Variable): Place {
  return { kind: 'variable', variable };
}

export function readField(object: Expression, member: Member): Place {
  return { kind: 'field', object, member };
}

export function readElement(array: Expression, index: Expression): Place {
  return { kind: 'element', array, index };
}

export function createAssignment(target: Place, value: Expression): Expression {
  return { kind: 'assign', target, value };
}

export function createReference(target: Place): Expression {
  if (target.kind === 'field' && target.member === REFERENCE_VALUE) return target.object;
  if (target.kind === 'variable') target.variable.isAddressTaken = true;
  return { kind: 'reference', target };
}

export function dereference(reference: Expression): Place {
  return readField(reference, REFERENCE_VALUE);
}

export function createSequence(effects: Expression[], result: Expression): Expression {
  return effects.length === 0 ? result : { kind: 'sequence', effects, result };
}

export function callFunction(target: IrFunction, ...values: Expression[]): Expression {
  return { kind: 'call', target, arguments: values };
}

export function callClosure(callee: Expression, ...values: Expression[]): Expression {
  return { kind: 'callClosure', callee, arguments: values };
}

export function callLibrary(name: string, ...values: Expression[]): Expression {
  return { kind: 'callLibrary', name, arguments: values };
}

export function callExternal(
  receiver: Expression,
  name: string,
  ...values: Expression[]
): Expression {
  return { kind: 'callExternal', receiver, name, arguments: values };
}

/** Gives `value`, or raises the fault `nullReference`. */
export function requireNonNull(value: Expression): Expression {
  if (value.kind === 'constant' && value.value !== null) return value;
  const failure = callLibrary('throwNullReference');
  // One comparison is cheaper than `??`, which also tests for undefined.
  return value.kind === 'variable'
    ? {
        kind: 'conditional',
        condition: { kind: 'compare', operator: '!=', left: value, right: NULL },
        whenTrue: value,
        whenFalse: failure,
      }
    : { kind: 'logical', operator: '??', left: value, right: failure };
}

export function evaluate(expression: Expression): Statement {
  return { kind: 'evaluate', expression };
}

export function declareVariable(variable: Variable, value: Expression): Statement {
  return { kind: 'declare', variable, value };
}

export function createIf(
  condition: Expression,
  whenTrue: Statement[],
  whenFalse: Statement[] = [],
): Statement {
  return { kind: 'if', condition, whenTrue, whenFalse };
}

export function isPlace(expression: Expression): expression is Place {
  return (
    expression.kind === 'variable' || expression.kind === 'field' || expression.kind === 'element'
  );
}

/** Appends to `effects` what evaluates `value` once, and returns an expression for the result. */
export function captureValue(value: Expression, effects: Expression[]): Expression {
  if (value.kind === 'constant' || (value.kind === 'variable' && value.variable.isNeverNull))
    return value;
  const temporary = createTemporary();
  effects.push(createAssignment(temporary, value));
  return temporary;
}

/** Like `captureValue`, for the operands of a place that is both read and written. */
export function capturePlace(place: Place, effects: Expression[]): Place {
  if (place.kind === 'variable') return place;
  if (place.kind === 'field') return { ...place, object: captureValue(place.object, effects) };
  return {
    ...place,
    array: captureValue(place.array, effects),
    index: captureValue(place.index, effects),
  };
}
