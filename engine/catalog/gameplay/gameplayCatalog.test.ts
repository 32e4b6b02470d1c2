import { createRequire } from 'node:module';

import { expect, test } from '@jest/globals';

import { BEHAVIOR_CATEGORIES, getBehaviorDefaults } from '../../behaviors/behaviorDeclarations';
import { BEHAVIORS } from '../../behaviors/behaviorRegistry';
import { behaviorMessages } from '../../locales/behaviors/behaviorMessages';
import { findOptionMessage, findPropertyMessage } from '../../locales/catalog/catalogLabels';
import { gameplayMessages } from '../../locales/gameplay/gameplayMessages';
import { createPartialValuesSchema } from '../propertySchemas';
import { GAMEPLAY_EVENTS, GAMEPLAY_FUNCTIONS } from './gameplayCatalog';

const iconNodes = createRequire(import.meta.url)('lucide-static/icon-nodes.json');
const DECLARATIONS = [...GAMEPLAY_FUNCTIONS, ...GAMEPLAY_EVENTS];
const listRepeated = (names) => names.filter((name, index) => names.indexOf(name) !== index);

test('no two blocks share a key', () => {
  expect(listRepeated(DECLARATIONS.map(({ key }) => key))).toEqual([]);
});

test('no two members of a class share a name', () => {
  expect(
    listRepeated(
      DECLARATIONS.map(({ className = 'Script', memberName }) => `${className}.${memberName}`),
    ),
  ).toEqual([]);
});

test('each sentence has a slot for each parameter or filter, in every language', () => {
  const mismatches = DECLARATIONS.flatMap(({ key, parameters, filters }) => {
    const expected = (parameters ?? filters)
      .map(({ name }) => `%{${name}}`)
      .sort()
      .join();
    return Object.values(gameplayMessages[key]).filter(
      (sentence) => (sentence.match(/%\{\w+\}/g) ?? []).sort().join() !== expected,
    );
  });
  expect(mismatches).toEqual([]);
});

test('each block has help, and labels for its payload and options', () => {
  const keys = DECLARATIONS.flatMap(({ key, parameters, filters, payload = [] }) => [
    `${key}.help`,
    ...payload.map(({ name }) => `parameter.${name}`),
    ...(parameters ?? filters).flatMap(({ options = [] }) =>
      options.map((option) => `option.${option}`),
    ),
  ]);
  expect(keys.filter((key) => !gameplayMessages[key])).toEqual([]);
});

test('each icon is a Lucide icon', () => {
  expect(
    [...DECLARATIONS, ...BEHAVIORS].map(({ icon }) => icon).filter((icon) => !iconNodes[icon]),
  ).toEqual([]);
});

test('the eight categories hold 56 behaviors', () => {
  expect(
    BEHAVIOR_CATEGORIES.map(
      (category) => BEHAVIORS.filter((behavior) => behavior.category === category).length,
    ),
  ).toEqual([8, 6, 8, 6, 7, 6, 7, 8]);
});

test('each behavior has a title, a description, and labels for its parameters and options', () => {
  const untranslatedKeys = BEHAVIORS.flatMap(({ key, properties }) => [
    ...[key, `${key}.description`].filter((messageKey) => !behaviorMessages[messageKey]),
    ...Object.keys(properties).filter((name) => !findPropertyMessage(key, name)),
    ...Object.values(properties).flatMap(({ options = [] }) =>
      options.filter((option) => !findOptionMessage(key, option)),
    ),
  ]);
  expect(untranslatedKeys).toEqual([]);
});

test.each(['2d', '3d'])("each behavior's defaults in %s are within its own limits", (dimension) => {
  const invalidBehaviors = BEHAVIORS.filter(
    (behavior) =>
      !createPartialValuesSchema(behavior).safeParse({
        ...getBehaviorDefaults(behavior, dimension),
      }).success,
  );
  expect(invalidBehaviors.map(({ key }) => key)).toEqual([]);
});
