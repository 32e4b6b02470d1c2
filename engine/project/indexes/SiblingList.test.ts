import fc from 'fast-check';

import { compareOrder } from '../primitives';
import { MAX_PAGE_LENGTH, SiblingList } from './SiblingList';

/** Each number adds its sibling, or removes it if it is present. Ten siblings share each order. */
const togglesArbitrary = fc.array(fc.nat(8 * MAX_PAGE_LENGTH), {
  maxLength: 20 * MAX_PAGE_LENGTH,
  size: 'max',
});

function applyToggles(numbers) {
  const list = new SiblingList();
  const siblingsById = new Map();
  for (const number of numbers) {
    const sibling = { id: `id${number}`, order: `a${Math.floor(number / 10)}` };
    if (siblingsById.delete(sibling.id)) {
      list.removeSibling(sibling);
    } else {
      list.addSibling(sibling);
      siblingsById.set(sibling.id, sibling);
    }
  }
  return { list, expectedSiblings: [...siblingsById.values()].sort(compareOrder) };
}

test('the ids are in tree order after any additions and removals', () => {
  fc.assert(
    fc.property(togglesArbitrary, (numbers) => {
      const { list, expectedSiblings } = applyToggles(numbers);
      expect(list.listIds()).toEqual(expectedSiblings.map(({ id }) => id));
    }),
    { seed: 1 },
  );
});

test.each([-1, 1])('the adjacent id in direction %i is found across pages', (direction) => {
  fc.assert(
    fc.property(togglesArbitrary, (numbers) => {
      const { list, expectedSiblings } = applyToggles(numbers);
      expect(expectedSiblings.map((sibling) => list.findAdjacentId(sibling, direction))).toEqual(
        expectedSiblings.map((_, index) => expectedSiblings[index + direction]?.id ?? null),
      );
    }),
    { seed: 2 },
  );
});

test('emptying a middle page leaves the order of the others', () => {
  const numbers = Array.from({ length: 4 * MAX_PAGE_LENGTH }, (_, index) => index);
  const { list, expectedSiblings } = applyToggles([...numbers, ...numbers.slice(20, -20), 100]);
  expect(list.listIds()).toEqual(expectedSiblings.map(({ id }) => id));
});
