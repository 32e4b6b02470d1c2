import { jest } from '@jest/globals';

import { updateElement } from '../../project/edits/elementEdits';
import { makePrefab } from '../../project/prefabs/prefabEdits';
import { LONG_PRESS_MILLISECONDS } from '../input/PointerController';
import { createTestEditor } from '../testing/createTestEditor';

const at = (x, y, z = 0) => ({ transform: { pos: { x, y, z } } });
const shift = (point, x, y) => ({ x: point.x + x, y: point.y + y });

describe('selecting', () => {
  test('a tap selects the element on the higher layer, whatever the tree order', () => {
    const { editor, add, tap, toScreen } = createTestEditor();
    const front = add({ layer: 1 });
    add();
    tap(toScreen(0, 0));
    expect(editor.selection.getIds()).toEqual([front.id]);
  });

  test('repeated taps cycle through the elements beneath, from the last in tree order', () => {
    const { editor, add, tap, toScreen } = createTestEditor();
    const [back, front] = [add(), add()];
    const selectedIds = [0, 1, 2].map(() => {
      tap(toScreen(0, 0));
      return editor.selection.getIds()[0];
    });
    expect(selectedIds).toEqual([front.id, back.id, front.id]);
  });

  test.each([{ locked: true }, { visible: false }])(
    'a child of a parent with %j cannot be picked',
    (flags) => {
      const { editor, add, tap, toScreen } = createTestEditor();
      add({ parentId: add({ kind: 'empty', ...flags }).id });
      tap(toScreen(0, 0));
      expect(editor.selection.getIds()).toEqual([]);
    },
  );

  test('a child is picked where its moved parent has taken it', () => {
    const { editor, history, add, tap, toScreen } = createTestEditor();
    const parent = add({ kind: 'empty' });
    const child = add({ parentId: parent.id, ...at(1, 0) });
    history.applyEdit((transaction) => updateElement(transaction, parent.id, at(0, 3)));
    tap(toScreen(1, 3));
    expect(editor.selection.getIds()).toEqual([child.id]);
  });

  test('a tap 15 dp beside a tiny sprite selects it instead of the background', () => {
    const { editor, add, tap, toScreen } = createTestEditor();
    add({ props: { size: { x: 20, y: 20 } } });
    const sprite = add({ props: { size: { x: 0.08, y: 0.08 } } });
    tap(shift(toScreen(0, 0), 15, 0));
    expect(editor.selection.getIds()).toEqual([sprite.id]);
  });

  test('a tap on a part of a prefab instance selects the instance', () => {
    const { editor, history, add, tap, toScreen } = createTestEditor();
    const root = add({ kind: 'empty' });
    add({ parentId: root.id, ...at(2, 0) });
    history.applyEdit((transaction) => makePrefab(transaction, root.id));
    tap(toScreen(2, 0));
    expect(editor.selection.getIds()).toEqual([root.id]);
  });

  test('in 3D a tap selects the nearer of two meshes', () => {
    const { editor, add, tap, toScreen } = createTestEditor({ dimension: '3d' });
    const { x, y, z } = editor.projection.forward;
    const near = add({ kind: 'mesh' });
    add({ kind: 'mesh', ...at(2 * x, 2 * y, 2 * z) });
    tap(toScreen(0, 0));
    expect(editor.selection.getIds()).toEqual([near.id]);
  });

  test('a tap through the hole of a torus selects nothing', () => {
    const { editor, add, tap, toScreen } = createTestEditor({ dimension: '3d' });
    add({
      kind: 'mesh',
      props: { primitive: 'torus' },
      transform: { scale: { x: 6, y: 1, z: 6 } },
    });
    tap(toScreen(0, 0));
    expect(editor.selection.getIds()).toEqual([]);
  });

  test('in multi-select mode a drag selects the elements inside its rectangle', () => {
    const { editor, add, drag, toScreen } = createTestEditor();
    const inside = [add(at(-1, 0)), add(at(1, 0))];
    add(at(2.2, 0));
    editor.state.setState({ isMultiSelecting: true });
    drag(toScreen(-2, 2), toScreen(2, -2));
    expect(editor.selection.getIds()).toEqual(inside.map(({ id }) => id));
  });

  test('a long press selects the element and asks for its menu', () => {
    jest.useFakeTimers();
    const { editor, add, toScreen } = createTestEditor();
    const sprite = add();
    const openMenu = jest.fn(() => editor.selection.getIds());
    editor.events.on('contextMenu', openMenu);
    editor.pointers.handlePointerDown({ id: 0, ...toScreen(0, 0) });
    jest.advanceTimersByTime(LONG_PRESS_MILLISECONDS);
    jest.useRealTimers();
    expect(openMenu).toHaveReturnedWith([sprite.id]);
  });
});

describe('dragging', () => {
  function createSelectedElement(element = {}, projectOptions = {}) {
    const fixture = createTestEditor(projectOptions);
    const { id } = fixture.add(element);
    fixture.editor.selection.setIds([id]);
    return { ...fixture, read: () => fixture.getElement({ id }) };
  }

  test('dragging a selected sprite moves the sprite and not the camera', () => {
    const { editor, drag, toScreen, read } = createSelectedElement();
    const { camera } = editor.projection;
    drag(toScreen(0, 0), toScreen(1, 1), toScreen(2, -1));
    expect(read().transform.pos).toEqual({ x: 2, y: -1, z: 0 });
    expect(editor.projection.camera).toBe(camera);
  });

  test('a whole drag is one undo entry', () => {
    const { history, drag, toScreen, read } = createSelectedElement();
    drag(toScreen(0, 0), toScreen(1, 1), toScreen(2, -1));
    history.undo();
    expect(read().transform.pos).toEqual({ x: 0, y: 0, z: 0 });
  });

  test('a second finger cancels the drag and starts a pinch', () => {
    const { editor, read } = createSelectedElement();
    editor.pointers.handlePointerDown({ id: 0, x: 200, y: 300 });
    editor.pointers.handlePointerMove([{ id: 0, x: 250, y: 300 }]);
    editor.pointers.handlePointerDown({ id: 1, x: 150, y: 300 });
    editor.pointers.handlePointerMove([
      { id: 0, x: 300, y: 300 },
      { id: 1, x: 100, y: 300 },
    ]);
    editor.pointers.handlePointerUp(1);
    editor.pointers.handlePointerMove([{ id: 0, x: 380, y: 300 }]);
    editor.pointers.handlePointerUp(0);
    expect(read().transform.pos).toEqual({ x: 0, y: 0, z: 0 });
    expect(editor.projection.camera.pixelsPerMeter).toBe(100);
  });

  test('on an 8 px sprite at 25% zoom, a touch 20 dp from the x arrow takes it', () => {
    const { editor, drag, toScreen, read } = createSelectedElement({
      props: { size: { x: 0.08, y: 0.08 } },
    });
    editor.state.setState({ camera: { ...editor.projection.camera, pixelsPerMeter: 25 } });
    const start = shift(toScreen(0, 0), 80, 20);
    drag(start, shift(start, 50, 50));
    expect(read().transform.pos).toEqual({ x: 2, y: 0, z: 0 });
  });

  test('with snapping on, the position lands on the grid', () => {
    const { editor, drag, toScreen, read } = createSelectedElement(at(0.1, 0.1));
    editor.state.setState({ isSnapping: true, gridStep: 0.5 });
    drag(toScreen(0.1, 0.1), toScreen(1.4, -0.9));
    expect(read().transform.pos).toEqual({ x: 1.5, y: -1, z: 0 });
  });

  test('a child of a turned and scaled parent follows the finger', () => {
    const { editor, add, drag, toScreen, getElement } = createTestEditor();
    const parent = add({
      kind: 'empty',
      transform: { rot: { x: 0, y: 0, z: 90 }, scale: { x: 2, y: 2, z: 1 } },
    });
    const child = add({ parentId: parent.id });
    editor.selection.setIds([child.id]);
    drag(toScreen(0, 0), toScreen(0, 2));
    expect(getElement(child).transform.pos).toEqual({ x: 1, y: 0, z: 0 });
  });

  test('a drag on empty space pans so that the scene follows the finger', () => {
    const { drag, toScreen } = createTestEditor();
    drag({ x: 100, y: 100 }, { x: 160, y: 70 });
    expect(toScreen(0, 0)).toEqual({ x: 260, y: 270 });
  });

  test('three quarters of a turn around the ring rotate by 270 degrees', () => {
    const { editor, drag, toScreen, read } = createSelectedElement();
    editor.state.setState({ gizmoMode: 'rotate' });
    const [start, ...points] = [
      [72, 0],
      [0, -72],
      [-72, 0],
      [0, 72],
    ].map(([x, y]) => shift(toScreen(0, 0), x, y));
    drag(start, ...points);
    expect(read().transform.rot).toEqual({ x: 0, y: 0, z: 270 });
  });

  test('stretching the right side of a shape keeps its left side', () => {
    const { editor, drag, toScreen, read } = createSelectedElement({
      props: { size: { x: 2, y: 2 } },
    });
    editor.state.setState({ gizmoMode: 'scale' });
    drag(toScreen(1, 0), toScreen(3, 0));
    expect(read()).toMatchObject({
      props: { size: { x: 4, y: 2 } },
      transform: { pos: { x: 1, y: 0 } },
    });
  });

  test('the corner handle scales several elements about their centre', () => {
    const { editor, add, drag, toScreen, getElement } = createTestEditor();
    const [left, right] = [add(at(-1, 0)), add(at(1, 0))];
    editor.selection.setIds([left.id, right.id]);
    editor.state.setState({ gizmoMode: 'scale' });
    drag(toScreen(1.5, 0.5), toScreen(3, 1));
    expect(getElement(left).transform).toMatchObject({
      pos: { x: -2, y: 0 },
      scale: { x: 2, y: 2, z: 1 },
    });
  });

  test('in 3D the y arrow moves along y alone', () => {
    const { drag, toScreen, read } = createSelectedElement({ kind: 'mesh' }, { dimension: '3d' });
    drag(toScreen(0, 1.5, 0), toScreen(0, 3.5, 0));
    expect(read().transform.pos).toEqual({ x: 0, y: 2, z: 0 });
  });

  test('in 3D a free drag slides along the ground', () => {
    const { drag, toScreen, read } = createSelectedElement({ kind: 'mesh' }, { dimension: '3d' });
    drag(toScreen(0, 0, 0), toScreen(2, 0, -3));
    expect(read().transform.pos).toEqual({ x: 2, y: 0, z: -3 });
  });

  test('in a top view a quarter turn counter-clockwise adds 90 degrees around y', () => {
    const { editor, drag, toScreen, read } = createSelectedElement(
      { kind: 'mesh' },
      { dimension: '3d' },
    );
    editor.state.setState({
      gizmoMode: 'rotate',
      camera: { ...editor.projection.camera, yaw: 0, pitch: -90 },
    });
    drag(shift(toScreen(0, 0), 51, -51), shift(toScreen(0, 0), -51, -51));
    expect(read().transform.rot).toEqual({ x: 0, y: 90, z: 0 });
  });
});
