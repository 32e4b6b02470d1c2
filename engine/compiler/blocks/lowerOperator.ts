import type { OperatorKey } from '../../blocks/declarations/operatorBlocks';
import {
  callExternal,
  callLibrary,
  captureValue,
  createAssignment,
  createConstant,
  createSequence,
  LENGTH,
  readField,
} from '../ir/builders';
import type { ArithmeticOperator, ComparisonOperator, Expression } from '../ir/nodes';
import {
  createArithmetic,
  createComparison,
  createConcatenation,
  createLogical,
  createNot,
} from '../ir/operations';

type Lowering = (...operands: Expression[]) => Expression;

const VECTOR_COMPONENTS = ['x', 'y', 'z'];

function createRecord(names: string[], values: Expression[]): Expression {
  return {
    kind: 'record',
    fields: names.map((externalName, index) => ({
      member: { externalName },
      value: values[index],
    })),
  };
}

function readComponent(vector: Expression, externalName: string): Expression {
  return readField(vector, { externalName });
}

function lowerArithmetic(operator: ArithmeticOperator): Lowering {
  return (left, right) => createArithmetic(operator, 'float64', left, right);
}

function lowerComparison(operator: ComparisonOperator): Lowering {
  return (left, right) => createComparison(operator, left, right);
}

function lowerLibraryCall(name: string): Lowering {
  return (...operands) => callLibrary(name, ...operands);
}

/** Lets `lower` use each operand several times. */
function captureOperands(lower: Lowering): Lowering {
  return (...operands) => {
    const effects: Expression[] = [];
    const values = operands.map((operand) => captureValue(operand, effects));
    return createSequence(effects, lower(...values));
  };
}

function mapComponents(createComponent: (name: string) => Expression): Expression {
  return createRecord(VECTOR_COMPONENTS, VECTOR_COMPONENTS.map(createComponent));
}

function lowerVectorArithmetic(operator: ArithmeticOperator): Lowering {
  return captureOperands((left, right) =>
    mapComponents((name) =>
      lowerArithmetic(operator)(readComponent(left, name), readComponent(right, name)),
    ),
  );
}

function lowerVectorScaling(operator: ArithmeticOperator): Lowering {
  return captureOperands((vector, factor) =>
    mapComponents((name) => lowerArithmetic(operator)(readComponent(vector, name), factor)),
  );
}

const lowerVectorLength = captureOperands((vector) => {
  const squares = VECTOR_COMPONENTS.map((name) =>
    lowerArithmetic('*')(readComponent(vector, name), readComponent(vector, name)),
  );
  return callLibrary(
    'sqrt',
    squares.reduce((sum, square) => lowerArithmetic('+')(sum, square)),
  );
});

export const copyVector = captureOperands((vector) =>
  mapComponents((name) => readComponent(vector, name)),
);

const LOWERINGS: Record<OperatorKey, Lowering> = {
  add: lowerArithmetic('+'),
  subtract: lowerArithmetic('-'),
  multiply: lowerArithmetic('*'),
  divide: lowerArithmetic('/'),
  remainder: lowerArithmetic('%'),
  power: lowerLibraryCall('pow'),
  min: lowerLibraryCall('min'),
  max: lowerLibraryCall('max'),
  abs: lowerLibraryCall('abs'),
  floor: lowerLibraryCall('floor'),
  ceil: lowerLibraryCall('ceil'),
  sqrt: lowerLibraryCall('sqrt'),
  equal: lowerComparison('=='),
  notEqual: lowerComparison('!='),
  less: lowerComparison('<'),
  lessOrEqual: lowerComparison('<='),
  greater: lowerComparison('>'),
  greaterOrEqual: lowerComparison('>='),
  and: (left, right) => createLogical('&&', left, right),
  or: (left, right) => createLogical('||', left, right),
  not: createNot,
  join: (left, right) => createConcatenation([left, right]),
  getTextLength: (text) => readField(text, LENGTH),
  textContains: (text, part) => callExternal(text, 'includes', part),
  makeColor: (...components) => createRecord(['r', 'g', 'b', 'a'], components),
  makeVector: (...components) => createRecord(VECTOR_COMPONENTS, components),
  getVectorX: (vector) => readComponent(vector, 'x'),
  getVectorY: (vector) => readComponent(vector, 'y'),
  getVectorZ: (vector) => readComponent(vector, 'z'),
  getVectorLength: lowerVectorLength,
  addVectors: lowerVectorArithmetic('+'),
  subtractVectors: lowerVectorArithmetic('-'),
  scaleVector: lowerVectorScaling('*'),
  // The zero vector is divided by 1, and stays zero.
  normalizeVector: captureOperands((vector) =>
    lowerVectorScaling('/')(vector, {
      kind: 'logical',
      operator: '||',
      left: lowerVectorLength(vector),
      right: createConstant(1),
    }),
  ),
  addItem: lowerLibraryCall('addBlockListItem'),
  insertItem: lowerLibraryCall('insertBlockListItem'),
  replaceItem: lowerLibraryCall('replaceBlockListItem'),
  removeItem: lowerLibraryCall('removeBlockListItem'),
  getItem: lowerLibraryCall('getBlockListItem'),
  clearList: (list) => createAssignment(readField(list, LENGTH), createConstant(0)),
  getListLength: (list) => readField(list, LENGTH),
  listContains: (list, item) => callExternal(list, 'includes', item),
  findItem: (list, item) => callExternal(list, 'indexOf', item),
};

export function lowerOperator(key: OperatorKey, operands: Expression[]): Expression {
  return LOWERINGS[key](...operands);
}
