import { expect, test } from '@jest/globals';

import { formatJson } from './formatJson';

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
