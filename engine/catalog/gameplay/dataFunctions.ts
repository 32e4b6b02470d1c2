import { ANY_VALUE, defineFunctionGroup, ELEMENT } from './functionGroups';

/** A name finds the running script's element variable first, then the scene's, then the global. */
const VARIABLE = { name: 'variable', type: 'variable' } as const;
const SAVE_KEY = { name: 'name', type: 'text', default: 'best' } as const;
const FOR_SAVED_DATA = { className: 'SaveData', icon: 'save' } as const;

export const dataFunctions = defineFunctionGroup({
  category: 'data',
  className: 'Variables',
  icon: 'variable',
  functions: {
    writeVariable: { memberName: 'set', parameters: [VARIABLE, ANY_VALUE] },
    addToVariable: {
      memberName: 'add',
      parameters: [VARIABLE, { name: 'value', type: 'number', default: 1 }],
    },
    readNumberVariable: { memberName: 'getNumber', parameters: [VARIABLE], returns: 'number' },
    readTextVariable: { memberName: 'getText', parameters: [VARIABLE], returns: 'text' },
    readBooleanVariable: { memberName: 'getBoolean', parameters: [VARIABLE], returns: 'boolean' },
    readListVariable: { memberName: 'getList', parameters: [VARIABLE], returns: 'list' },
    setElementVariable: {
      className: 'Element',
      memberName: 'setVariable',
      parameters: [ELEMENT, VARIABLE, ANY_VALUE],
    },
    getElementVariable: {
      className: 'Element',
      memberName: 'getVariable',
      parameters: [ELEMENT, VARIABLE],
      returns: 'any',
    },
    saveValue: { ...FOR_SAVED_DATA, memberName: 'set', parameters: [SAVE_KEY, ANY_VALUE] },
    loadNumber: {
      ...FOR_SAVED_DATA,
      memberName: 'getNumber',
      parameters: [
        SAVE_KEY,
        { name: 'defaultValue', type: 'number', default: 0, isOptional: true },
      ],
      returns: 'number',
    },
    loadText: {
      ...FOR_SAVED_DATA,
      memberName: 'getText',
      parameters: [SAVE_KEY, { name: 'defaultValue', type: 'text', default: '', isOptional: true }],
      returns: 'text',
    },
    hasSavedValue: {
      ...FOR_SAVED_DATA,
      memberName: 'has',
      parameters: [SAVE_KEY],
      returns: 'boolean',
    },
    saveVariables: FOR_SAVED_DATA,
    loadVariables: FOR_SAVED_DATA,
    clearSavedData: { ...FOR_SAVED_DATA, memberName: 'clear', icon: 'eraser' },
  },
});
