import type { SlotDeclaration } from './BlockDeclaration';
import { declareBlocks } from './BlockDeclaration';

const VARIABLE: SlotDeclaration = { name: 'variable', type: 'variable', isConstant: true };
const LOCAL: SlotDeclaration = { name: 'local', type: 'local', isConstant: true };
const NEW_VALUE: SlotDeclaration = { name: 'value', type: 'storable', default: 0 };
const INCREMENT: SlotDeclaration = { name: 'value', type: 'number', default: 1 };
const LIST: SlotDeclaration = { name: 'list', type: 'list' };
const INDEX: SlotDeclaration = { name: 'index', type: 'integer', default: 0 };
const ITEM: SlotDeclaration = { name: 'value', type: 'any', default: 0 };

export const VARIABLE_BLOCKS = declareBlocks(
  { shape: 'action', category: 'data', icon: 'variable' },
  {
    setVariable: { slots: [{ ...VARIABLE, variableTypes: ['number', 'text', 'bool'] }, NEW_VALUE] },
    changeVariable: { slots: [{ ...VARIABLE, variableTypes: ['number'] }, INCREMENT] },
    getVariable: { shape: 'expression', slots: [VARIABLE] },
    setLocal: { icon: 'square-pen', slots: [LOCAL, NEW_VALUE] },
    changeLocal: { icon: 'square-pen', slots: [LOCAL, INCREMENT] },
    getLocal: { shape: 'expression', icon: 'square-dot', slots: [LOCAL] },
    getElement: {
      shape: 'expression',
      category: 'world',
      icon: 'box',
      slots: [{ name: 'element', type: 'element', isConstant: true }],
      returns: 'element',
    },
  },
);

/** Indices start at 0, as in the three code languages. */
export const LIST_BLOCKS = declareBlocks(
  { shape: 'action', category: 'data', icon: 'list' },
  {
    addItem: { icon: 'list-plus', slots: [LIST, ITEM] },
    insertItem: { icon: 'list-plus', slots: [LIST, INDEX, ITEM] },
    replaceItem: { slots: [LIST, INDEX, ITEM] },
    removeItem: { icon: 'list-minus', slots: [LIST, INDEX] },
    clearList: { icon: 'list-x', slots: [LIST] },
    getItem: { shape: 'expression', slots: [LIST, INDEX], returns: 'any' },
    getListLength: { shape: 'expression', slots: [LIST], returns: 'integer' },
    listContains: { shape: 'expression', slots: [LIST, ITEM], returns: 'boolean' },
    findItem: { shape: 'expression', slots: [LIST, ITEM], returns: 'integer' },
  },
);
