import type { dataFunctions } from '../../catalog/gameplay/dataFunctions';
import type { randomFunctions } from '../../catalog/gameplay/randomFunctions';
import type { Game } from '../Game';
import type { Variable } from '../Variable';
import { convertToBoolean, convertToNumber, convertToText } from '../Variable';
import type { GroupImplementation } from './implementationTypes';

export function createDataApi(game: Game): GroupImplementation<typeof dataFunctions> {
  const { savedData } = game;
  const getVariable = (reference: string, viewer = game.world.scripts.currentEntity): Variable =>
    game.world.variables.getVariable(reference, viewer);
  return {
    writeVariable: (reference, value) => getVariable(reference).assign(value),
    addToVariable: (reference, amount) => getVariable(reference).add(amount),
    readNumberVariable: (reference) => getVariable(reference).getNumber(),
    readTextVariable: (reference) => convertToText(getVariable(reference).value),
    readBooleanVariable: (reference) => convertToBoolean(getVariable(reference).value),
    readListVariable(reference) {
      const { value } = getVariable(reference);
      return Array.isArray(value) ? value : [value];
    },
    setElementVariable: (entity, reference, value) => getVariable(reference, entity).assign(value),
    getElementVariable(entity, reference) {
      const { value } = getVariable(reference, entity);
      return Array.isArray(value) ? convertToText(value) : value;
    },
    saveValue: (name, value) => savedData.setValue('value', name, value),
    loadNumber: (name, defaultValue) =>
      convertToNumber(savedData.getValue('value', name) ?? defaultValue),
    loadText: (name, defaultValue) =>
      convertToText(savedData.getValue('value', name) ?? defaultValue),
    hasSavedValue: (name) => savedData.getValue('value', name) !== undefined,
    saveVariables() {
      for (const { record, value } of game.globalVariables)
        savedData.setValue('variable', record.name, Array.isArray(value) ? [...value] : value);
    },
    loadVariables() {
      for (const variable of game.globalVariables)
        variable.assign(savedData.getValue('variable', variable.record.name) ?? variable.value);
    },
    clearSavedData: () => savedData.clear(),
  };
}

export function createRandomApi({ random }: Game): GroupImplementation<typeof randomFunctions> {
  return {
    getRandomNumber: (min, max) => random.getBetween(min, max),
    getRandomInteger: (first, second) =>
      Math.floor(
        random.getBetween(
          Math.ceil(Math.min(first, second)),
          Math.floor(Math.max(first, second)) + 1,
        ),
      ),
    rollChance: (percent) => random.getFraction() * 100 < percent,
    setRandomSeed: (seed) => random.setSeed(seed),
  };
}
