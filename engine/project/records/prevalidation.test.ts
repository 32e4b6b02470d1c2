import { z } from 'zod';

import { runAllSteps } from '../../tasks/steps';
import { defineLongArray, defineLongJson } from './prevalidation';

const createNumbers = () => Array.from({ length: 1000 }, (_, index) => index);

test('the items of a prevalidated array are checked once', () => {
  let checkCount = 0;
  const field = defineLongArray(z.number().refine(() => (checkCount += 1)));
  const numbers = createNumbers();
  runAllSteps(field.prevalidate(numbers));
  field.schema.parse(numbers);
  expect(checkCount).toBe(1000);
});

test('an invalid item is reported with its path after prevalidation', () => {
  const field = defineLongArray(z.number());
  const items = [...createNumbers(), 'text'];
  runAllSteps(field.prevalidate(items));
  expect(z.object({ items: field.schema }).safeParse({ items }).error.issues).toMatchObject([
    { path: ['items', 1000] },
  ]);
});

test('a missing field is invalid', () => {
  expect(z.object({ items: defineLongArray(z.number()).schema }).safeParse({}).success).toBe(false);
});

test.each([Infinity, undefined, new Date()])('long JSON that holds %s is invalid', (member) => {
  const field = defineLongJson();
  const value = { lists: [[...createNumbers(), member]] };
  runAllSteps(field.prevalidate(value));
  expect(field.schema.safeParse(value).success).toBe(false);
});
