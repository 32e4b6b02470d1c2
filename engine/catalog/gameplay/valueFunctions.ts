import { ANY_VALUE, defineFunctionGroup, NUMBER_VALUE } from './functionGroups';

const DEGREES = { name: 'degrees', type: 'number', default: 45 } as const;

/** The conversions that blocks make implicitly, so that code can follow the same rules. */
export const conversionFunctions = defineFunctionGroup({
  category: 'math',
  className: 'Values',
  icon: 'arrow-left-right',
  functions: {
    convertToNumber: {
      memberName: 'toNumber',
      parameters: [{ ...ANY_VALUE, default: '' }],
      returns: 'number',
    },
    convertToText: { memberName: 'toText', parameters: [ANY_VALUE], returns: 'text' },
    convertToBoolean: { memberName: 'toBoolean', parameters: [ANY_VALUE], returns: 'boolean' },
    formatNumber: {
      memberName: 'format',
      parameters: [NUMBER_VALUE, { name: 'decimals', type: 'integer', default: 2 }],
      returns: 'text',
      icon: 'type',
    },
  },
});

/** What the languages' own libraries lack or do differently. Angles are in degrees, and a half rounds up. */
export const mathFunctions = defineFunctionGroup({
  category: 'math',
  className: 'GameMath',
  icon: 'square-function',
  functions: {
    round: { parameters: [NUMBER_VALUE], returns: 'number' },
    clamp: {
      parameters: [
        NUMBER_VALUE,
        { name: 'min', type: 'number', default: 0 },
        { name: 'max', type: 'number', default: 1 },
      ],
      returns: 'number',
    },
    lerp: {
      parameters: [
        { name: 'from', type: 'number', default: 0 },
        { name: 'to', type: 'number', default: 10 },
        { name: 'fraction', type: 'number', default: 0.5 },
      ],
      returns: 'number',
    },
    sin: { parameters: [DEGREES], returns: 'number', icon: 'triangle-right' },
    cos: { parameters: [DEGREES], returns: 'number', icon: 'triangle-right' },
    tan: { parameters: [DEGREES], returns: 'number', icon: 'triangle-right' },
    atan2: {
      parameters: [
        { name: 'y', type: 'number', default: 1 },
        { name: 'x', type: 'number', default: 1 },
      ],
      returns: 'number',
      icon: 'triangle-right',
    },
  },
});
