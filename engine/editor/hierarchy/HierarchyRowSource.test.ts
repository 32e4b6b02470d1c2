import fc from 'fast-check';

import { removeElement, updateElement } from '../../project/edits/elementEdits';
import { createTestProject } from '../../project/testing/createTestProject';
import { treeEditListArbitrary } from '../testing/randomTreeEdits';
import { listHierarchyRows } from './hierarchyRows';
import { HierarchyRowSource } from './HierarchyRowSource';

const DEFAULT_OPTIONS = { collapsedIds: new Set(), query: '', includesRoot: () => true };

function createSource(options = DEFAULT_OPTIONS) {
  const project = createTestProject();
  const elements = ['Hero', 'Coin', 'Tree'].map((name) => project.add({ name }));
  project.add({ name: 'Sword', parentId: elements[0].id });
  const source = new HierarchyRowSource(project.store, project.sceneId, options);
  source.getRows();
  return { ...project, elements, source };
}

test.each([
  ['expanded rows', {}],
  ['collapsed rows', { collapsedIds: { has: (id) => id < '8' } }],
  ['the rows of some roots', { includesRoot: ({ id }) => id < 'a' }],
  ['search results', { query: 'o' }],
])('after any edit and its undo, %s equal a new listing', (_, changedOptions) => {
  const options = { ...DEFAULT_OPTIONS, ...changedOptions };
  fc.assert(
    fc.property(treeEditListArbitrary, (edits) => {
      const { store, history, sceneId, source } = createSource(options);
      source.subscribe(() =>
        expect(source.getRows()).toEqual(listHierarchyRows(store, sceneId, options)),
      );
      edits.forEach((edit) => history.applyEdit(edit));
      while (history.canUndo) history.undo();
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('a renaming keeps the identity of the rows', () => {
  const { history, elements, source } = createSource();
  const rows = source.getRows();
  source.subscribe(() => undefined);
  history.applyEdit((transaction) => updateElement(transaction, elements[0].id, { name: 'Wolf' }));
  expect(source.getRows()).toBe(rows);
});

test('an addition keeps the identity of the other rows', () => {
  const { add, source } = createSource();
  const [firstRow] = source.getRows();
  source.subscribe(() => undefined);
  add();
  expect(source.getRows()[0]).toBe(firstRow);
});

test('an element that was added before the subscription has a row', () => {
  const { add, source } = createSource();
  const ids = [add().id];
  source.subscribe(() => undefined);
  ids.push(add().id);
  expect(source.getRows().slice(-2)).toMatchObject(ids.map((id) => ({ id })));
});

/** Starts a search whose first slice has one step, because the clock advances a second for each reading. */
function startSlowSearch(source, query) {
  const getTime = Date.now;
  let time = getTime();
  Date.now = () => (time += 1000);
  try {
    return source.setOptions({ ...DEFAULT_OPTIONS, query });
  } finally {
    Date.now = getTime;
  }
}

test('new options notify a subscriber of their rows', async () => {
  const { elements, source } = createSource();
  const notifiedRows = [];
  source.subscribe(() => notifiedRows.push(source.getRows()));
  await source.setOptions({ ...DEFAULT_OPTIONS, query: 'coin' });
  expect(notifiedRows).toMatchObject([[{ id: elements[1].id }]]);
});

test('the previous rows stay while a search is pending', async () => {
  const { source } = createSource();
  const search = startSlowSearch(source, 'coin');
  expect(source.getRows()).toHaveLength(4);
  await search;
});

test('a later search cancels a pending one', async () => {
  const { elements, source } = createSource();
  const search = startSlowSearch(source, 'coin');
  await Promise.all([search, source.setOptions({ ...DEFAULT_OPTIONS, query: 'tree' })]);
  expect(source.getRows()).toMatchObject([{ id: elements[2].id }]);
});

test('a pending search omits an element that is removed meanwhile', async () => {
  const { history, elements, source } = createSource();
  const search = startSlowSearch(source, 'hero');
  history.applyEdit((transaction) => removeElement(transaction, elements[0].id));
  await search;
  expect(source.getRows()).toEqual([]);
});
