import { createRequire } from 'node:module';

import { BEHAVIORS } from '../behaviors/behaviorRegistry';
import {
  findOptionMessage,
  findPropertyMessage,
  findSetMessage,
} from '../locales/catalog/catalogLabels';
import { animationProperties } from './elements/animation';
import { bodyProperties } from './elements/body';
import { propertiesByKind } from './elements/elementKinds';
import { environmentProperties } from './elements/environment';
import { jointProperties } from './elements/joint';
import { transformProperties } from './elements/transform';
import { PARTICLE_PRESETS } from './particlePresets';
import { createValueSchema } from './propertySchemas';

const PROPERTY_SETS = [
  transformProperties,
  bodyProperties,
  jointProperties,
  animationProperties,
  environmentProperties,
  ...Object.values(propertiesByKind),
  ...BEHAVIORS,
];
const PROPERTIES = PROPERTY_SETS.flatMap((set) =>
  Object.entries(set.properties).map(([key, declaration]) => ({
    setKey: set.key,
    key,
    declaration,
  })),
);

function formatNames(properties) {
  return properties.map(({ setKey, key }) => `${setKey}.${key}`);
}

test('every property set has a title', () => {
  expect(PROPERTY_SETS.map(({ key }) => key).filter((key) => !findSetMessage(key))).toEqual([]);
});

test('every property has a label', () => {
  expect(
    formatNames(PROPERTIES.filter(({ setKey, key }) => !findPropertyMessage(setKey, key))),
  ).toEqual([]);
});

test('every option has a label', () => {
  const options = PROPERTIES.flatMap(({ setKey, declaration }) =>
    (declaration.options ?? []).map((key) => ({ setKey, key })),
  );
  expect(formatNames(options.filter(({ setKey, key }) => !findOptionMessage(setKey, key)))).toEqual(
    [],
  );
});

test('every default satisfies its own declaration', () => {
  expect(
    formatNames(
      PROPERTIES.filter(
        ({ declaration }) => !createValueSchema(declaration).safeParse(declaration.default).success,
      ),
    ),
  ).toEqual([]);
});

test('every icon is a Lucide icon', () => {
  const iconNodes = createRequire(import.meta.url)('lucide-static/icon-nodes.json');
  expect(
    [...PROPERTY_SETS, ...Object.values(PARTICLE_PRESETS)]
      .map(({ icon }) => icon)
      .filter((icon) => !iconNodes[icon]),
  ).toEqual([]);
});
