import fc from 'fast-check';
import { strToU8 } from 'fflate';

import { runAllSteps } from '../tasks/steps';
import { parseJsonBytesInSteps } from './parseJsonBytesInSteps';

const LONG_TEXT = `"${'x'.repeat(20_000)}"`;
const parseText = (text) => runAllSteps(parseJsonBytesInSteps(strToU8(text)));

test('long and short members at any depth parse as JSON.parse reads them', () => {
  const member = fc.jsonValue({ stringUnit: 'grapheme' });
  fc.assert(
    fc.property(member, fc.string(), fc.constantFrom(0, 2), (value, key, indentation) => {
      const list = Array(1500).fill([value, '\\"],}é']);
      const text = JSON.stringify(
        { [key]: { list, value }, last: [value, list] },
        null,
        indentation,
      );
      expect(JSON.stringify(parseText(text))).toBe(JSON.stringify(JSON.parse(text)));
    }),
    { numRuns: 30 },
  );
});

test('a byte-order mark is ignored', () => {
  expect(parseText(`\uFEFF[1,${LONG_TEXT}]`)[0]).toBe(1);
});

test('a key named __proto__ is an own property', () => {
  expect(Object.keys(parseText(`{"__proto__":[${LONG_TEXT}]}`))).toEqual(['__proto__']);
});

test.each([
  ['a trailing comma', `[${LONG_TEXT},]`],
  ['a leading comma', `[,${LONG_TEXT}]`],
  ['two commas', `[${LONG_TEXT},,${LONG_TEXT}]`],
  ['a member without a value', `{${LONG_TEXT}}`],
  ['a key that is no string', `{1:${LONG_TEXT}}`],
  ['unmatched brackets', `[${LONG_TEXT}}`],
  ['two top-level values', `[${LONG_TEXT}],[1]`],
  ['a truncated file', `{"a":[${LONG_TEXT}]`],
])('a long text with %s is refused', (_name, text) => {
  expect(() => parseText(text)).toThrow(expect.objectContaining({ code: 'assets.invalidJson' }));
});
