import fc from 'fast-check';

import { updateElement } from '../../project/edits/elementEdits';
import { editListArbitrary } from '../../project/testing/randomEdits';
import { createBounds, overlapsInPlane } from '../geometry/boxes';
import { LooseOctree } from '../geometry/LooseOctree';
import { findDropTarget, listHierarchyRows } from '../hierarchy/hierarchyRows';
import { createTestEditor } from '../testing/createTestEditor';
import { createId } from '../../project/primitives';
import { DrawPlan } from './DrawPlan';
import { SceneIndex } from './SceneIndex';

const VIEW = createBounds({ x: 0, y: 0, z: 0 }, { x: 10, y: 10, z: 0 });
const at = (x, y) => ({ transform: { pos: { x, y, z: 0 } } });

test('after any edits and undos, an index that followed them equals one built anew', () => {
  const listEntries = (index) => index.listEntries(index.listAllIds().sort());
  fc.assert(
    fc.property(editListArbitrary, fc.nat(10), (edits, undoCount) => {
      const { editor, store, history, sceneId } = createTestEditor();
      for (const edit of edits) history.applyEdit(edit);
      for (let count = 0; count < undoCount; count += 1) history.undo();
      expect(listEntries(editor.index)).toEqual(listEntries(new SceneIndex(store, sceneId)));
    }),
    { seed: 4, numRuns: 25 },
  );
});

test('an octree query finds what a search of every box finds', () => {
  const createVector = (max) =>
    fc.record(
      Object.fromEntries(['x', 'y', 'z'].map((axis) => [axis, fc.integer({ min: 0, max })])),
    );
  const boxArbitrary = fc
    .tuple(fc.oneof(createVector(60), createVector(30_000)), createVector(40))
    .map(([center, size]) => createBounds(center, size));
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.nat(30), fc.option(boxArbitrary)), { maxLength: 120, size: 'max' }),
      boxArbitrary,
      (updates, query) => {
        const tree = new LooseOctree();
        for (const [item, box] of updates) {
          if (box) tree.setItem(item, box);
          else tree.removeItem(item);
        }
        const expectedItems = [...new Map(updates)]
          .filter(([, box]) => box && overlapsInPlane(box, query))
          .map(([item]) => item);
        expect(tree.queryItems((box) => overlapsInPlane(box, query)).sort()).toEqual(
          expectedItems.sort(),
        );
      },
    ),
    { seed: 4 },
  );
});

describe('a draw plan', () => {
  test('orders by layer, then by tree order, and leaves out what is far from the view', () => {
    const { editor, add } = createTestEditor();
    const front = add({ layer: 1 });
    const parent = add();
    const sibling = add();
    const child = add({ parentId: parent.id });
    add(at(100, 0));
    expect(new DrawPlan(editor.index, VIEW).runs.flatMap(({ ids }) => ids)).toEqual([
      parent.id,
      child.id,
      sibling.id,
      front.id,
    ]);
  });

  test.each([
    [{}, [-104, -96, -88]],
    [{ repeatAxes: 'none' }, []],
  ])('draws a distant parallax sprite with %j at the offsets %j', (params, expectedOffsets) => {
    const { editor, add } = createTestEditor();
    add({
      transform: { pos: { x: 96, y: 0, z: 0 } },
      props: { size: { x: 8, y: 2 } },
      behaviors: [{ id: createId(), behaviorKey: 'parallax', params }],
    });
    const plan = new DrawPlan(editor.index, VIEW);
    const entries = editor.index.listEntries(plan.runs.flatMap(({ ids }) => ids));
    expect(entries.flatMap((entry) => plan.findCopyOffsets(entry)).map(({ x }) => x)).toEqual(
      expectedOffsets,
    );
  });

  test.each([
    ['survives a move', at(1, 1), true],
    ['ends with a change of layer', { layer: 2 }, false],
    ['ends when an element is hidden', { visible: false }, false],
  ])('%s', (_title, overrides, expectedResult) => {
    const { editor, history, add } = createTestEditor();
    const { id } = add();
    const plan = new DrawPlan(editor.index, VIEW);
    history.applyEdit((transaction) => updateElement(transaction, id, overrides));
    expect(plan.acceptsUpdate(id)).toBe(expectedResult);
  });
});

describe('hierarchy rows', () => {
  function createTree() {
    const { store, sceneId, add } = createTestEditor();
    const parent = add({ name: 'Château' });
    const child = add({ name: 'Door', parentId: parent.id, tags: ['pickup'] });
    const last = add({ name: 'Tree' });
    const listRows = (options) =>
      listHierarchyRows(store, sceneId, {
        collapsedIds: new Set(),
        query: '',
        includesRoot: () => true,
        ...options,
      });
    return { store, parent, child, last, listRows };
  }

  test('a collapsed element hides its children', () => {
    const { parent, last, listRows } = createTree();
    expect(listRows({ collapsedIds: new Set([parent.id]) }).map(({ id }) => id)).toEqual([
      parent.id,
      last.id,
    ]);
  });

  test.each([
    [' CHATEAU', 'parent'],
    ['pickup', 'child'],
  ])('a search for "%s" finds the %s', (query, role) => {
    const tree = createTree();
    expect(tree.listRows({ query }).map(({ id }) => id)).toEqual([tree[role].id]);
  });

  test.each([
    ['the top of a row is before it', 2.1, null, 'last'],
    ['the middle of a row is inside it', 2.5, 'last', null],
    ['the bottom of an expanded row is before its first child', 0.9, 'parent', 'child'],
    ['the space below the rows is the end of the top level', 5, null, null],
  ])('%s', (_title, rowOffset, parentRole, nextRole) => {
    const tree = createTree();
    expect(findDropTarget(tree.store, tree.listRows(), rowOffset).position).toEqual({
      parentId: tree[parentRole]?.id ?? null,
      nextSiblingId: tree[nextRole]?.id ?? null,
    });
  });
});
