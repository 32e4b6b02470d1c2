import { jest } from '@jest/globals';

import { makePrefab } from '../../project/prefabs/prefabEdits';
import { MIN_LARGE_SELECTION_COUNT } from '../largeSelection';
import { createTestEditor } from '../testing/createTestEditor';
import { copySelection, dropSelectionToSurface, nudgeSelection } from './selectionCommands';

const UP = { x: 0, y: 1, z: 0 };

/** Selects a row of unit boxes at y = 3. The clock then advances 1 ms for each reading, so a command takes several slices. */
function selectBoxes() {
  const { editor, add, getElement } = createTestEditor({ dimension: '3d' });
  const boxes = Array.from({ length: MIN_LARGE_SELECTION_COUNT }, (_, x) =>
    add({ kind: 'mesh', transform: { pos: { x, y: 3, z: 0 } } }),
  );
  editor.selection.setIds(boxes.map(({ id }) => id));
  editor.state.setState({ isSnapping: true, gridStep: 1 });
  let time = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => (time += 1));
  const listHeights = () => [...new Set(boxes.map((box) => getElement(box).transform.pos.y))];
  return { editor, listHeights };
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['a nudge', (editor) => nudgeSelection(editor, UP), 4],
  ['a drop', dropSelectionToSurface, 0.5],
])('%s', (_, runCommand, expectedHeight) => {
  test('moves every element, in slices', async () => {
    const { editor, listHeights } = selectBoxes();
    const completion = runCommand(editor);
    expect(editor.history.hasPendingEdit).toBe(true);
    await completion;
    expect(listHeights()).toEqual([expectedHeight]);
  });

  test('is one undo entry', async () => {
    const { editor, listHeights } = selectBoxes();
    await runCommand(editor);
    editor.history.undo();
    await editor.history.waitForPendingEdit();
    expect(listHeights()).toEqual([3]);
  });
});

test('a nudge during a drop starts from the result of the drop', async () => {
  const { editor, listHeights } = selectBoxes();
  await Promise.all([dropSelectionToSurface(editor), nudgeSelection(editor, UP)]);
  expect(listHeights()).toEqual([1.5]);
});

test('a copy holds the state from before a nudge that interrupts it', async () => {
  const { editor } = selectBoxes();
  const copying = copySelection(editor);
  expect(editor.history.hasPendingEdit).toBe(true);
  await nudgeSelection(editor, UP);
  const heights = (await copying).roots.map(({ worldTransform }) => worldTransform.pos.y);
  expect(heights).toEqual(Array(MIN_LARGE_SELECTION_COUNT).fill(3));
});

test('a copy adds no undo entry', async () => {
  const { editor } = selectBoxes();
  editor.history.clear();
  await copySelection(editor);
  expect(editor.history.canUndo).toBe(false);
});

test('a part of a prefab instance is copied as an ordinary element', async () => {
  const { editor, history, add } = createTestEditor();
  const root = add();
  const part = add({ parentId: root.id });
  history.applyEdit((transaction) => makePrefab(transaction, root.id));
  editor.selection.setIds([part.id]);
  const { roots } = await copySelection(editor);
  expect(roots[0].element).toMatchObject({ id: part.id, templateElementId: null });
});
