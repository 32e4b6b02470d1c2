import { addElement, removeElement } from '../../project/edits/elementEdits';
import { startPendingEdit } from '../../project/testing/startPendingEdit';
import { expectVector } from '../../runtime/testing/matchers';
import { containsPoint } from '../geometry/screenPoints';
import { createTestEditor } from '../testing/createTestEditor';
import { addPreset } from './addCommands';
import {
  copySelection,
  dropSelectionToSurface,
  duplicateSelection,
  nudgeSelection,
} from './selectionCommands';
import {
  getFocusCamera,
  getOpeningCamera,
  getRevealCamera,
  isSelectionInView,
} from './viewCommands';
import { listBoundsCorners } from '../geometry/boxes';

const at = (x, y, z = 0) => ({ transform: { pos: { x, y, z } } });

test('repeated duplicates of a tile form a row without gaps', async () => {
  const { editor, store, sceneId, add } = createTestEditor();
  editor.selection.setIds([add({ props: { size: { x: 1.5, y: 1 } } }).id]);
  await duplicateSelection(editor);
  await duplicateSelection(editor);
  expect(
    store.listChildIds(sceneId).map((id) => store.getRecord('element', id).transform.pos.x),
  ).toEqual([0, 1.5, 3]);
});

test('duplicating does nothing if a pending edit deletes the selection', async () => {
  const { editor, store, add } = createTestEditor();
  const { id } = add();
  editor.selection.setIds([id]);
  void startPendingEdit(editor.history, (transaction) => removeElement(transaction, id));
  await duplicateSelection(editor);
  expect(store.listRecords('element')).toEqual([]);
});

test('a duplicate that an undo has removed meanwhile is not selected', async () => {
  const { editor, add } = createTestEditor();
  editor.selection.setIds([add().id]);
  const duplication = duplicateSelection(editor);
  editor.history.undo();
  await duplication;
  expect(editor.selection.getIds()).toEqual([]);
});

test('a copy includes the children that a pending edit adds', async () => {
  const { editor, sceneId, add } = createTestEditor();
  const { id } = add();
  editor.selection.setIds([id]);
  void startPendingEdit(editor.history, (transaction) =>
    addElement(transaction, { kind: 'sprite', name: 'Child', containerId: sceneId, parentId: id }),
  );
  expect((await copySelection(editor)).descendants).toHaveLength(1);
});

test('a nudge moves by one grid step while snapping', () => {
  const { editor, add, getElement } = createTestEditor();
  const sprite = add();
  editor.selection.setIds([sprite.id]);
  editor.state.setState({ isSnapping: true, gridStep: 0.25 });
  nudgeSelection(editor, { x: 0, y: -1, z: 0 });
  expect(getElement(sprite).transform.pos).toEqual({ x: 0, y: -0.25, z: 0 });
});

test.each([
  ['the top of the cube below', 0.3, 3],
  ['the ground when nothing is below', 5, 0.5],
])('a dropped cube rests on %s', (_surface, x, expectedY) => {
  const { editor, add, getElement } = createTestEditor({ dimension: '3d' });
  add({ kind: 'mesh', ...at(0, 2) });
  const cube = add({ kind: 'mesh', ...at(x, 9) });
  editor.selection.setIds([cube.id]);
  dropSelectionToSurface(editor);
  expect(getElement(cube).transform.pos.y).toBe(expectedY);
});

test('a new mesh rests on the floor', () => {
  const { editor, add, getElement } = createTestEditor({ dimension: '3d' });
  add({ kind: 'mesh', transform: { scale: { x: 30, y: 1, z: 30 } } });
  const id = addPreset(editor, { kind: 'mesh', name: 'Cube' });
  expect(getElement({ id }).transform.pos.y).toBe(1);
});

test('a second element of one preset gets a numbered name', () => {
  const { editor, getElement } = createTestEditor();
  const ids = [0, 1].map(() => addPreset(editor, { kind: 'sprite', name: 'Star' }));
  expect(ids.map((id) => getElement({ id }).name)).toEqual(['Star', 'Star 2']);
});

describe.each(['2d', '3d'])('in %s', (dimension) => {
  test.each([
    ['focusing', getFocusCamera],
    ['revealing', getRevealCamera],
  ])('%s brings a distant selection into the area above the sheet', (_action, getCamera) => {
    const { editor, add } = createTestEditor({ dimension });
    const { id } = add({ kind: dimension === '2d' ? 'sprite' : 'mesh', ...at(-30, -20) });
    editor.selection.setIds([id]);
    editor.state.setState({ coveredHeight: 250 });
    editor.state.setState({ camera: getCamera(editor) });
    const corners = listBoundsCorners(editor.index.findEntry(id).worldBounds).map((corner) =>
      editor.projection.projectPoint(corner),
    );
    expect(
      corners.every((corner) =>
        containsPoint({ left: 0, top: 0, right: 400, bottom: 350 }, corner),
      ),
    ).toBe(true);
  });
});

describe('a 3D scene with a camera', () => {
  function openScene(pitch) {
    const { editor, add } = createTestEditor({ dimension: '3d' });
    add({ kind: 'mesh', ...at(-300, 0) });
    add({
      kind: 'camera',
      transform: { pos: { x: 8, y: 5, z: 2 }, rot: { x: pitch, y: 90, z: 0 } },
    });
    return getOpeningCamera(editor);
  }

  test('opens on the ground that the camera looks at, from its side', () => {
    const { target, yaw } = openScene(-45);
    expectVector(target, [3, 0, 2]);
    expect(yaw).toBeCloseTo(90);
  });

  test('opens 20 m ahead of a camera that looks at the horizon', () => {
    expectVector(openScene(0).target, [-12, 5, 2]);
  });
});

describe('a selection whose centre is beyond the edge of the view', () => {
  function isSpriteInView(widthInPixels) {
    const { editor, add } = createTestEditor();
    const { x, y } = editor.projection.unprojectPoint({ x: editor.visibleArea.right + 10, y: 300 });
    const width = widthInPixels / editor.projection.camera.pixelsPerMeter;
    editor.selection.setIds([add({ props: { size: { x: width, y: 1 } }, ...at(x, y) }).id]);
    return isSelectionInView(editor);
  }

  test('is out of view if it would fit', () => {
    expect(isSpriteInView(100)).toBe(false);
  });

  test('is in view if it is wider than the viewport', () => {
    expect(isSpriteInView(2000)).toBe(true);
  });
});
