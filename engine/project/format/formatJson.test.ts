import { expect, test } from '@jest/globals';

import { runAllSteps } from '../../tasks/steps';
import { formatArrayItem, formatArrayItemInSteps, formatJson } from './formatJson';

test.each([
  [{}],
  [[1, { a: [] }]],
  [{ a: [], b: [{ c: [1, { d: 'x\ny' }] }, null, 'z'], e: { f: [2] }, g: undefined }],
])('%j has the layout of JSON.stringify', (value) => {
  expect(formatJson(value)).toBe(`${JSON.stringify(value, null, 2)}\n`);
});

test('id and name come first, and the other keys in alphabetical order', () => {
  const text = formatJson({ items: [{ b: 1, name: 'x', a: 2, id: 'y' }] });
  expect(Object.keys(JSON.parse(text).items[0])).toEqual(['id', 'name', 'a', 'b']);
});

test('a long item has the same text in steps as at once', () => {
  const numbers = Array.from({ length: 300 }, (_, index) => index / 7);
  const item = {
    recipe: { lists: [numbers, [], { z: 'x\ny', a: null }], '2': 1, '10': 1 },
    omitted: undefined,
    frames: numbers.map((y) => ({ y, x: 0 })),
    id: 'a',
  };
  expect(runAllSteps(formatArrayItemInSteps(item))).toBe(formatArrayItem(item));
});
