import { runAllSteps } from '../../tasks/steps';
import { formatJson } from './formatJson';
import { parseJsonInSteps } from './parseJsonInSteps';

const items = Array.from({ length: 3000 }, (_, id) => ({ id, text: '\n  ]', parts: [{}, {}] }));
const file = { id: 'scene', items, other: [{ id: 0 }] };
const text = formatJson(file);

const parseText = (json) => runAllSteps(parseJsonInSteps(json, 'items'));

test('a long formatted array takes several steps', () => {
  expect([...parseJsonInSteps(text, 'items')].length).toBeGreaterThan(3);
});

test.each([
  ['the formatted text', text],
  ['a byte-order mark', `\uFEFF${text}`],
  ['CRLF', text.replace(/\n/g, '\r\n')],
  ['one line', JSON.stringify(file)],
  ['nested items at the indentation of the top-level ones', text.replace(/\n {4,}/g, '\n    ')],
  ['every line at one indentation', text.replace(/\n +/g, '\n  ')],
])('the whole value is returned for %s', (_, json) => {
  expect(parseText(json)).toEqual(file);
});

test('a nested array with the same key and layout stays nested', () => {
  expect(parseText(`{"items": [], "nested": ${text}}`)).toEqual({ items: [], nested: file });
});

test.each([
  ['a truncated text', text.slice(0, -100)],
  ['a missing comma between items', text.replace('},\n    {\n      "id": 2000', '}{"id": 2000')],
  ['a trailing comma', text.replace('}\n  ]', '},\n  ]')],
])('%s throws', (_, json) => {
  expect(() => parseText(json)).toThrow(/JSON/);
});
