import fc from 'fast-check';

import { addElement, updateElement } from './edits/elementEdits';
import { ProjectStore } from './ProjectStore';
import { createTestProject } from './testing/createTestProject';
import { editListArbitrary, getRecordsById } from './testing/randomEdits';

function createMovableElement() {
  const project = createTestProject();
  const { id } = project.add();
  project.history.clear();
  return {
    ...project,
    id,
    createMove: (x) => (transaction) =>
      updateElement(transaction, id, { transform: { pos: { x, y: 0, z: 0 } } }),
    getX: () => project.store.getRecord('element', id).transform.pos.x,
  };
}

function countUndos(history) {
  let undoCount = 0;
  for (; history.canUndo; undoCount += 1) history.undo();
  return undoCount;
}

test('undoing any edits restores the project, and redoing them restores the result', () => {
  fc.assert(
    fc.property(editListArbitrary, (edits) => {
      const { store, history } = createTestProject();
      const original = getRecordsById(store);
      edits.forEach((edit) => history.applyEdit(edit));
      const edited = getRecordsById(store);
      countUndos(history);
      expect(getRecordsById(store)).toEqual(original);
      while (history.canRedo) history.redo();
      expect(getRecordsById(store)).toEqual(edited);
    }),
    { seed: 1 },
  );
});

test('the tree order after any edits equals the order of a freshly indexed project', () => {
  fc.assert(
    fc.property(editListArbitrary, (edits) => {
      const { store, history } = createTestProject();
      edits.forEach((edit) => history.applyEdit(edit));
      history.undo();
      const freshStore = new ProjectStore(store.listAllRecords());
      for (const { id } of store.listAllRecords())
        expect(store.listChildIds(id)).toEqual(freshStore.listChildIds(id));
    }),
    { seed: 2 },
  );
});

test('history keeps the last 200 entries', () => {
  const { history, createMove, getX } = createMovableElement();
  for (let x = 1; x <= 250; x += 1) history.applyEdit(createMove(x));
  expect([countUndos(history), getX()]).toEqual([200, 50]);
});

test('a gesture is one entry', () => {
  const { history, createMove, getX } = createMovableElement();
  history.beginGesture();
  [1, 2, 3].forEach((x) => history.applyEdit(createMove(x)));
  history.commitGesture();
  expect([countUndos(history), getX()]).toEqual([1, 0]);
});

test('a cancelled gesture leaves no change and no entry', () => {
  const { history, createMove, getX } = createMovableElement();
  history.beginGesture();
  history.applyEdit(createMove(4));
  history.cancelGesture();
  expect([history.canUndo, getX()]).toEqual([false, 0]);
});

test('an edit after an undo discards the redo entries', () => {
  const { history, createMove } = createMovableElement();
  history.applyEdit(createMove(1));
  history.undo();
  history.applyEdit(createMove(2));
  expect(history.canRedo).toBe(false);
});

test.each([
  ['a mass of 0', { body: { mass: 0 } }],
  ['a position that is not finite', { transform: { pos: { x: NaN, y: 0, z: 0 } } }],
  ['an undeclared property', { props: { wings: 2 } }],
])('an edit that sets %s changes nothing', (_, overrides) => {
  const { store, history, sceneId, id } = createMovableElement();
  const original = getRecordsById(store);
  const edit = (transaction) => {
    addElement(transaction, { kind: 'empty', name: 'Group', containerId: sceneId });
    updateElement(transaction, id, overrides);
  };
  expect(() => history.applyEdit(edit)).toThrow('project.invalidValue');
  expect(getRecordsById(store)).toEqual(original);
});

test('a previewed edit does not change the project', () => {
  const { store, createMove, getX } = createMovableElement();
  const { changes } = store.previewEdit(createMove(5));
  expect([changes.length, getX()]).toEqual([1, 0]);
});

test('a previewed edit is outdated once its record changes', () => {
  const { store, history, createMove } = createMovableElement();
  const { changes } = store.previewEdit(createMove(5));
  history.applyEdit(createMove(1));
  expect(store.canApplyChanges(changes)).toBe(false);
});

describe('amendLastEdit', () => {
  test('one undo reverts the edit and its amendment', () => {
    const { history, createMove, getX } = createMovableElement();
    history.applyEdit(createMove(1));
    history.amendLastEdit(createMove(2));
    history.undo();
    expect([getX(), history.canUndo]).toEqual([0, false]);
  });

  test('after an undo it leaves the earlier entry as it is', () => {
    const { history, createMove, getX } = createMovableElement();
    history.applyEdit(createMove(1));
    history.applyEdit(createMove(2));
    history.undo();
    history.amendLastEdit(createMove(3));
    history.undo();
    expect(getX()).toBe(1);
  });

  test('after an amendment cancels its entry, the next one starts a new entry', () => {
    const { history, createMove, getX } = createMovableElement();
    history.applyEdit(createMove(1));
    history.applyEdit(createMove(2));
    history.amendLastEdit(createMove(1));
    history.amendLastEdit(createMove(3));
    history.undo();
    expect(getX()).toBe(1);
  });
});
