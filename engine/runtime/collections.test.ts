import { describe, expect, jest, test } from '@jest/globals';

import { memoize } from './memoize';
import { PooledList } from './PooledList';
import { ReusableList } from './ReusableList';
import { SmallSet } from './SmallSet';

describe('a reusable list', () => {
  function createList(...items: string[]) {
    const list = new ReusableList<string>();
    for (const item of items) list.push(item);
    return list;
  }

  test('inserts before the item at an index', () => {
    const list = createList('a', 'c');
    list.insert(1, 'b');
    list.insert(3, 'd');
    expect(list.toArray()).toEqual(['a', 'b', 'c', 'd']);
  });

  test('pops its items last first, and then undefined', () => {
    const list = createList('a', 'b');
    expect([list.pop(), list.pop(), list.pop()]).toEqual(['b', 'a', undefined]);
  });
});

describe('a small set', () => {
  test('holds each item once, in the order of its latest insertion', () => {
    const set = new SmallSet<string>();
    for (const item of ['a', 'b', 'a', 'c']) set.add(item);
    set.delete('a');
    set.add('a');
    expect(set.toArray()).toEqual(['b', 'c', 'a']);
  });
});

describe('a pooled list', () => {
  function createFilteredList() {
    let createdCount = 0;
    const list = new PooledList(() => ({ id: createdCount++ }));
    for (let index = 0; index < 4; index += 1) list.append();
    list.retain(({ id }) => id % 2 === 1);
    return list;
  }

  test('keeps the order of the items that it retains', () => {
    const list = createFilteredList();
    expect([list.length, list.get(0).id, list.get(1).id]).toEqual([2, 1, 3]);
  });

  test('hands out each removed item once before it creates another', () => {
    const list = createFilteredList();
    const ids = [list.append().id, list.append().id, list.append().id];
    expect(ids.sort()).toEqual([0, 2, 4]);
  });
});

describe('a memoized function', () => {
  test('computes a repeated key once', () => {
    const compute = jest.fn((key: number) => key * 2);
    expect([0, 0, 1, 0].map(memoize(compute))).toEqual([0, 0, 2, 0]);
    expect(compute).toHaveBeenCalledTimes(2);
  });

  test('forgets its results when it has the maximum number', () => {
    const compute = jest.fn((key: number) => key);
    [1, 2, 3, 1].forEach(memoize(compute, 2));
    expect(compute).toHaveBeenCalledTimes(4);
  });
});
