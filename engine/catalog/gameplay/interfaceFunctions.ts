import { defineFunctionGroup, ELEMENT, NUMBER_VALUE } from './functionGroups';

export const interfaceFunctions = defineFunctionGroup({
  category: 'interface',
  className: 'Element',
  icon: 'panels-top-left',
  functions: {
    setText: {
      parameters: [ELEMENT, { name: 'text', type: 'text', default: '' }],
      isAccessor: true,
      icon: 'type',
    },
    setWidgetValue: {
      memberName: 'setValue',
      parameters: [ELEMENT, NUMBER_VALUE],
      isAccessor: true,
      icon: 'sliders-horizontal',
    },
    openPanel: { parameters: [ELEMENT], icon: 'panel-top-open' },
    closePanel: { parameters: [ELEMENT], icon: 'panel-top-close' },
    getText: { parameters: [ELEMENT], returns: 'text', isAccessor: true, icon: 'type' },
    getWidgetValue: {
      memberName: 'getValue',
      parameters: [ELEMENT],
      returns: 'number',
      isAccessor: true,
      icon: 'sliders-horizontal',
    },
  },
});
