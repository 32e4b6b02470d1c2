import { LinkedSet } from './LinkedSet';

function createSet(items) {
  const set = new LinkedSet();
  for (const item of items) set.add(item);
  return set;
}

function listItems(set) {
  const items = [];
  for (let node = set.first; node; node = node.next) items.push(node.item);
  return items;
}

test('An item that is added twice keeps its first position', () => {
  expect(listItems(createSet('aba'))).toEqual(['a', 'b']);
});

test.each(['a', 'b', 'c', 'x', 'ab', 'cb', 'bac'])(
  'After deleting each of "%s" and adding it again, the order is that of a Set',
  (changedItems) => {
    const set = createSet('abc');
    const expectedSet = new Set('abc');
    for (const target of [set, expectedSet]) {
      for (const item of changedItems) target.delete(item);
      for (const item of changedItems) target.add(item);
    }
    expect(listItems(set)).toEqual([...expectedSet]);
  },
);
