import { expect, test } from '@jest/globals';
import fc from 'fast-check';

import { Pointer } from './pointers';
import { sortIntegers } from './sortIntegers';

test('a long range of 32-bit integers is sorted as by comparison', () => {
  const ranges = fc.constantFrom({ min: 7, max: 7 }, { min: -1024, max: 1024 }, {});
  const arrays = ranges.chain((range) => fc.array(fc.integer(range), { minLength: 600 }));
  fc.assert(
    fc.property(arrays, (values) => {
      const expected = [...values].sort((first, second) => first - second);
      sortIntegers(new Pointer(values, 0), values.length, false);
      expect(values).toEqual(expected);
    }),
    { numRuns: 20, seed: 1 },
  );
});
