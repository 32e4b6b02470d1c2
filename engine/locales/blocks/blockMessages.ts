import type { Message, MessageTable } from '../../i18n/messages';
import { LANGUAGES } from '../../i18n/messages';
import { controlMessages } from './controlMessages';
import { dataMessages } from './dataMessages';
import { operatorMessages } from './operatorMessages';

/** Sentences that are the same in every language. */
const FORMULAS = {
  getVariable: '%{variable}',
  getLocal: '%{local}',
  add: '%{left} + %{right}',
  subtract: '%{left} − %{right}',
  multiply: '%{left} × %{right}',
  divide: '%{left} ÷ %{right}',
  power: '%{left} ^ %{right}',
  equal: '%{left} = %{right}',
  notEqual: '%{left} ≠ %{right}',
  less: '%{left} < %{right}',
  lessOrEqual: '%{left} ≤ %{right}',
  greater: '%{left} > %{right}',
  greaterOrEqual: '%{left} ≥ %{right}',
  makeVector: 'x %{x} y %{y} z %{z}',
  addVectors: '%{left} + %{right}',
  subtractVectors: '%{left} − %{right}',
  scaleVector: '%{vector} × %{factor}',
};

function createFormulaMessage(formula: string): Message {
  return Object.fromEntries(LANGUAGES.map((language) => [language, formula])) as Message;
}

/** The sentence (`<key>`) and the help (`<key>.help`) of each block that is not in the gameplay catalog. */
export const blockMessages: MessageTable = {
  ...Object.fromEntries(
    Object.entries(FORMULAS).map(([key, formula]) => [key, createFormulaMessage(formula)]),
  ),
  ...controlMessages,
  ...dataMessages,
  ...operatorMessages,
};
