import { defineFunctionGroup } from './functionGroups';

/** Scripts and behaviors draw from one generator, so a seed and the input determine a whole game. */
export const randomFunctions = defineFunctionGroup({
  category: 'math',
  className: 'GameRandom',
  icon: 'dices',
  functions: {
    getRandomNumber: {
      memberName: 'range',
      parameters: [
        { name: 'min', type: 'number', default: 0 },
        { name: 'max', type: 'number', default: 1 },
      ],
      returns: 'number',
    },
    getRandomInteger: {
      memberName: 'rangeInt',
      parameters: [
        { name: 'min', type: 'integer', default: 1 },
        { name: 'max', type: 'integer', default: 6 },
      ],
      returns: 'integer',
    },
    rollChance: {
      memberName: 'chance',
      parameters: [{ name: 'percent', type: 'number', default: 50 }],
      returns: 'boolean',
    },
    setRandomSeed: {
      memberName: 'setSeed',
      parameters: [{ name: 'value', type: 'integer', default: 1 }],
    },
  },
});
