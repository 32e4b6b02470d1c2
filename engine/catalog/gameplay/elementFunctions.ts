import {
  ANY_VALUE,
  defineFunctionGroup,
  ELEMENT,
  IS_ENABLED,
  OPTIONAL_OTHER,
  POSITION,
  TAG,
} from './functionGroups';

const NAME = { name: 'name', type: 'text', default: '' } as const;
const BEHAVIOR = { name: 'behavior', type: 'behavior' } as const;
const PARAMETER = { name: 'property', type: 'property', default: 'speed' } as const;
const FOR_BEHAVIOR = { category: 'behavior', icon: 'puzzle' } as const;
const IN_SCENE = { className: 'Scene', icon: 'search' } as const;

export const elementFunctions = defineFunctionGroup({
  category: 'world',
  className: 'Element',
  icon: 'box',
  functions: {
    spawn: {
      className: 'Scene',
      parameters: [{ name: 'prefab', type: 'prefab' }, POSITION],
      returns: 'element',
      hasSideEffect: true,
      icon: 'copy-plus',
    },
    destroy: { parameters: [ELEMENT], icon: 'trash' },
    setEnabled: { parameters: [ELEMENT, IS_ENABLED], icon: 'power' },
    setParent: { parameters: [ELEMENT, OPTIONAL_OTHER], isAccessor: true, icon: 'list-tree' },
    addTag: { parameters: [ELEMENT, TAG], icon: 'tag' },
    removeTag: { parameters: [ELEMENT, TAG], icon: 'tag' },
    setTile: {
      parameters: [ELEMENT, POSITION, { name: 'tile', type: 'integer', default: 0 }],
      icon: 'grid-3x3',
    },
    exists: { ...IN_SCENE, parameters: [{ ...ELEMENT, isOptional: true }], returns: 'boolean' },
    isEnabled: { parameters: [ELEMENT], returns: 'boolean', icon: 'power' },
    hasTag: { parameters: [ELEMENT, TAG], returns: 'boolean', icon: 'tag' },
    getName: { parameters: [ELEMENT], returns: 'text', isAccessor: true },
    getParent: { parameters: [ELEMENT], returns: 'element', isAccessor: true, icon: 'list-tree' },
    findChild: { parameters: [ELEMENT, NAME], returns: 'element', icon: 'list-tree' },
    findByName: { ...IN_SCENE, memberName: 'find', parameters: [NAME], returns: 'element' },
    findByTag: { ...IN_SCENE, parameters: [TAG], returns: 'element' },
    listByTag: { ...IN_SCENE, parameters: [TAG], returns: 'elementList' },
    countByTag: { ...IN_SCENE, parameters: [TAG], returns: 'integer' },
    findNearest: { parameters: [ELEMENT, TAG], returns: 'element', icon: 'radar' },
    getTile: { parameters: [ELEMENT, POSITION], returns: 'integer', icon: 'grid-3x3' },
    setBehaviorEnabled: { ...FOR_BEHAVIOR, parameters: [ELEMENT, BEHAVIOR, IS_ENABLED] },
    setBehaviorParameter: {
      ...FOR_BEHAVIOR,
      parameters: [ELEMENT, BEHAVIOR, PARAMETER, ANY_VALUE],
    },
    isBehaviorEnabled: { ...FOR_BEHAVIOR, parameters: [ELEMENT, BEHAVIOR], returns: 'boolean' },
    getBehaviorParameter: {
      ...FOR_BEHAVIOR,
      parameters: [ELEMENT, BEHAVIOR, PARAMETER],
      returns: 'any',
    },
  },
});
