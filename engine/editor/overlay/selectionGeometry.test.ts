import { jest } from '@jest/globals';

import { removeElement } from '../../project/edits/elementEdits';
import { startPendingEdit } from '../../project/testing/startPendingEdit';
import { nudgeSelection } from '../commands/selectionCommands';
import { MIN_LARGE_SELECTION_COUNT } from '../largeSelection';
import { createTestEditor } from '../testing/createTestEditor';
import { buildOverlay } from './buildOverlay';
import {
  getDisplayedSelectionGeometry,
  getSelectionGeometry,
  MAX_OUTLINED_ELEMENT_COUNT,
} from './selectionGeometry';

/** Selects a row of sprites, one metre apart from x = 0. */
function selectSprites(spriteCount) {
  const { editor, add } = createTestEditor();
  editor.selection.setIds(
    Array.from(
      { length: spriteCount },
      (_, x) => add({ transform: { pos: { x, y: 0, z: 0 } } }).id,
    ),
  );
  return editor;
}

test('each element of a small selection has an outline', () => {
  expect(getSelectionGeometry(selectSprites(3)).outlines).toHaveLength(3);
});

test('a large selection has one outline around all of its elements', () => {
  const { outlines } = getSelectionGeometry(selectSprites(MAX_OUTLINED_ELEMENT_COUNT + 1));
  const [left, right] = [-0.5, MAX_OUTLINED_ELEMENT_COUNT + 0.5];
  expect(outlines.map((outline) => outline.map(({ x }) => x))).toEqual([
    [left, right, right, left, left],
  ]);
});

test('a camera move reuses the geometry', () => {
  const editor = selectSprites(2);
  const geometry = getSelectionGeometry(editor);
  editor.state.setState(({ camera }) => ({ camera: { ...camera, pixelsPerMeter: 10 } }));
  expect(getSelectionGeometry(editor)).toBe(geometry);
});

test('the gizmo follows an edit of the selection', () => {
  const editor = selectSprites(1);
  getSelectionGeometry(editor);
  editor.state.setState({ isSnapping: true, gridStep: 2 });
  nudgeSelection(editor, { x: 1, y: 0, z: 0 });
  expect(getSelectionGeometry(editor).gizmoFrame.origin.x).toBe(2);
});

test('the overlay has no selection outline while an edit is pending', async () => {
  const editor = selectSprites(1);
  const completion = startPendingEdit(editor.history, () => undefined);
  const roles = buildOverlay(editor).map(({ role }) => role);
  await completion;
  expect(roles).not.toContain('selection');
});

test('the end of a pending edit invalidates the canvas', async () => {
  const editor = selectSprites(1);
  const completion = startPendingEdit(editor.history, () => undefined);
  let invalidationCount = 0;
  editor.events.on('invalidate', () => (invalidationCount += 1));
  await completion;
  expect(invalidationCount).toBe(1);
});

describe('a large selection whose geometry takes several slices', () => {
  function startLoading() {
    const editor = selectSprites(MIN_LARGE_SELECTION_COUNT);
    let time = Date.now();
    jest.spyOn(Date, 'now').mockImplementation(() => (time += 1));
    return { editor, initialGeometry: getDisplayedSelectionGeometry(editor) };
  }
  const waitForInvalidation = (editor) =>
    new Promise((resolve) => editor.events.once('invalidate', resolve));

  afterEach(() => jest.restoreAllMocks());

  test('has no outline until the canvas is invalidated', async () => {
    const { editor, initialGeometry } = startLoading();
    expect(initialGeometry.outlines).toEqual([]);
    await waitForInvalidation(editor);
    expect(getDisplayedSelectionGeometry(editor).outlines).toHaveLength(1);
  });

  test('is outlined without an element that is removed meanwhile', async () => {
    const { editor } = startLoading();
    const [firstId] = editor.selection.getIds();
    editor.history.applyEdit((transaction) => removeElement(transaction, firstId));
    buildOverlay(editor);
    await waitForInvalidation(editor);
    expect(getDisplayedSelectionGeometry(editor).outlines[0][0].x).toBe(0.5);
  });
});
