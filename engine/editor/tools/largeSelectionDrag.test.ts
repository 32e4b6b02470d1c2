import { startPendingEdit } from '../../project/testing/startPendingEdit';
import { listGizmoHandles } from '../gizmos/gizmoHandles';
import { MIN_LARGE_SELECTION_COUNT } from '../largeSelection';
import { buildOverlay } from '../overlay/buildOverlay';
import { getSelectionGeometry } from '../overlay/selectionGeometry';
import { createTestEditor } from '../testing/createTestEditor';

/** Selects sprites of 1 by 1 metre that alternate between x = -1 and x = 1. */
function selectSprites(spriteCount = MIN_LARGE_SELECTION_COUNT) {
  const context = createTestEditor();
  const { editor, add, getElement, toScreen } = context;
  const sprites = Array.from({ length: spriteCount }, (_, index) =>
    add({ transform: { pos: { x: index % 2 ? 1 : -1, y: 0, z: 0 } } }),
  );
  editor.selection.setIds(sprites.map(({ id }) => id));
  editor.history.clear();
  return {
    ...context,
    listXValues: () => [...new Set(sprites.map((sprite) => getElement(sprite).transform.pos.x))],
    listTransforms: () => sprites.slice(0, 2).map((sprite) => getElement(sprite).transform),
    beginDrag(startPoint = toScreen(0, 0), endPoint = toScreen(2, 0)) {
      editor.pointers.handlePointerDown({ id: 0, ...startPoint });
      editor.pointers.handlePointerMove([{ id: 0, ...endPoint }]);
    },
    releaseDrag() {
      editor.pointers.handlePointerUp(0);
      return editor.history.waitForPendingEdit();
    },
  };
}

function listOutlineCorners(editor) {
  // The overlay has no outline until the geometry has been computed.
  getSelectionGeometry(editor);
  const [polyline] = buildOverlay(editor).find(({ role }) => role === 'selection').polylines;
  return new Set(polyline.map(({ x, y }) => `${Math.round(x)},${Math.round(y)}`));
}

function beginGizmoDrag({ editor, beginDrag }, gizmoMode) {
  editor.state.setState({ gizmoMode, isSnapping: true });
  const { gizmoFrame } = getSelectionGeometry(editor);
  const [start] = listGizmoHandles(editor.projection, gizmoFrame, gizmoMode)[0].points;
  const center = editor.projection.projectPoint(gizmoFrame.origin);
  const [x, y] = [start.x - center.x, start.y - center.y];
  const offset = gizmoMode === 'rotate' ? { x: y, y: -x } : { x: 2 * x, y: 2 * y };
  beginDrag(start, { x: center.x + offset.x, y: center.y + offset.y });
}

test('a large selection is not edited before the release', () => {
  const { beginDrag, listXValues } = selectSprites();
  beginDrag();
  expect(listXValues()).toEqual([-1, 1]);
});

test('a selection just below the limit is edited before the release', () => {
  const { beginDrag, listXValues } = selectSprites(MIN_LARGE_SELECTION_COUNT - 1);
  beginDrag();
  expect(listXValues()).toEqual([1, 3]);
});

test('the release moves every element', async () => {
  const { beginDrag, releaseDrag, listXValues } = selectSprites();
  beginDrag();
  await releaseDrag();
  expect(listXValues()).toEqual([1, 3]);
});

test.each(['move', 'rotate', 'scale'])(
  'the outline during a drag in %s mode is the outline after it',
  async (gizmoMode) => {
    const context = selectSprites();
    const initialCorners = listOutlineCorners(context.editor);
    beginGizmoDrag(context, gizmoMode);
    const previewCorners = listOutlineCorners(context.editor);
    await context.releaseDrag();
    expect(previewCorners).not.toEqual(initialCorners);
    expect(previewCorners).toEqual(listOutlineCorners(context.editor));
  },
);

test.each(['rotate', 'scale'])('%s gives the result of a small selection', async (gizmoMode) => {
  const [small, large] = [selectSprites(2), selectSprites()];
  for (const context of [small, large]) {
    beginGizmoDrag(context, gizmoMode);
    await context.releaseDrag();
  }
  expect(large.listTransforms()).toEqual(small.listTransforms());
});

test('one undo reverts the drag', async () => {
  const { history, beginDrag, releaseDrag, listXValues } = selectSprites();
  beginDrag();
  await releaseDrag();
  history.undo();
  await history.waitForPendingEdit();
  expect([listXValues(), history.canUndo]).toEqual([[-1, 1], false]);
});

test('a cancelled drag changes nothing', () => {
  const { editor, history, beginDrag, listXValues } = selectSprites();
  const corners = listOutlineCorners(editor);
  beginDrag();
  editor.pointers.cancelPointers();
  expect([listXValues(), history.canUndo]).toEqual([[-1, 1], false]);
  expect(listOutlineCorners(editor)).toEqual(corners);
});

test('an undo during the drag discards it', async () => {
  const { history, beginDrag, releaseDrag, listXValues } = selectSprites();
  beginDrag();
  history.undo();
  await releaseDrag();
  expect(listXValues()).toEqual([-1, 1]);
});

test('a drag that starts during a pending edit moves the camera', async () => {
  const { editor, history, beginDrag, releaseDrag, listXValues } = selectSprites();
  const { camera } = editor.state.getState();
  void startPendingEdit(history, () => undefined);
  beginDrag();
  await releaseDrag();
  expect(editor.state.getState().camera).not.toEqual(camera);
  expect(listXValues()).toEqual([-1, 1]);
});

test('a refused release emits editError', async () => {
  const { editor, history, beginDrag, releaseDrag } = selectSprites();
  const errorCodes = [];
  editor.events.on('editError', ({ code }) => errorCodes.push(code));
  beginDrag();
  await history.runLocked(releaseDrag);
  expect(errorCodes).toEqual(['project.updating']);
});
