import { ZERO_VECTOR } from '../../catalog/gameplay/functionGroups';
import type { SlotDeclaration } from './BlockDeclaration';
import { declareBlocks } from './BlockDeclaration';
import { LIST_BLOCKS } from './dataBlocks';

function declareOperands(
  type: SlotDeclaration['type'],
  defaultValue?: SlotDeclaration['default'],
): SlotDeclaration[] {
  return ['left', 'right'].map((name) => ({ name, type, default: defaultValue }));
}

function declareNumbers(defaultValue: number, ...names: string[]): SlotDeclaration[] {
  return names.map((name) => ({ name, type: 'number', default: defaultValue }));
}

const EXPRESSION = { shape: 'expression', category: 'math' } as const;
const VECTOR: SlotDeclaration = { name: 'vector', type: 'vector' };
const TEXT: SlotDeclaration = { name: 'text', type: 'text', default: '' };

export const ARITHMETIC_BLOCKS = declareBlocks(
  { ...EXPRESSION, icon: 'calculator', slots: declareOperands('number', 1), returns: 'number' },
  { add: {}, subtract: {}, multiply: {}, divide: {}, remainder: {}, power: {}, min: {}, max: {} },
);

export const COMPARISON_BLOCKS = declareBlocks(
  { ...EXPRESSION, icon: 'equal', slots: declareOperands('number', 0), returns: 'boolean' },
  {
    equal: { slots: declareOperands('storable', 0) },
    notEqual: { slots: declareOperands('storable', 0) },
    less: {},
    lessOrEqual: {},
    greater: {},
    greaterOrEqual: {},
  },
);

export const CONNECTIVE_BLOCKS = declareBlocks(
  { ...EXPRESSION, icon: 'ampersand', slots: declareOperands('boolean'), returns: 'boolean' },
  { and: {}, or: {} },
);

const FUNCTION_BLOCKS = declareBlocks(
  { ...EXPRESSION, icon: 'square-function', slots: declareNumbers(1, 'value'), returns: 'number' },
  {
    not: { icon: 'ban', slots: [{ name: 'condition', type: 'boolean' }], returns: 'boolean' },
    abs: {},
    floor: {},
    ceil: {},
    sqrt: {},
    join: { icon: 'type', slots: declareOperands('text', ''), returns: 'text' },
    getTextLength: { icon: 'type', slots: [TEXT], returns: 'integer' },
    textContains: { icon: 'type', slots: [TEXT, { ...TEXT, name: 'part' }], returns: 'boolean' },
    makeColor: {
      icon: 'palette',
      slots: declareNumbers(1, 'red', 'green', 'blue'),
      returns: 'color',
    },
  },
);

const VECTOR_BLOCKS = declareBlocks(
  { ...EXPRESSION, icon: 'move-3d', slots: [VECTOR], returns: 'vector' },
  {
    makeVector: { slots: declareNumbers(0, 'x', 'y', 'z') },
    getVectorX: { returns: 'number' },
    getVectorY: { returns: 'number' },
    getVectorZ: { returns: 'number' },
    getVectorLength: { returns: 'number' },
    addVectors: { slots: declareOperands('vector', ZERO_VECTOR) },
    subtractVectors: { slots: declareOperands('vector', ZERO_VECTOR) },
    scaleVector: { slots: [VECTOR, ...declareNumbers(2, 'factor')] },
    normalizeVector: {},
  },
);

/** The blocks whose result or effect depends on the values of their slots alone. */
export const OPERATOR_BLOCKS = [
  ...LIST_BLOCKS,
  ...COMPARISON_BLOCKS,
  ...CONNECTIVE_BLOCKS,
  ...ARITHMETIC_BLOCKS,
  ...FUNCTION_BLOCKS,
  ...VECTOR_BLOCKS,
];

export type OperatorKey = (typeof OPERATOR_BLOCKS)[number]['key'];

const OPERATOR_KEYS = new Set<string>(OPERATOR_BLOCKS.map(({ key }) => key));

export function isOperatorKey(key: string): key is OperatorKey {
  return OPERATOR_KEYS.has(key);
}
