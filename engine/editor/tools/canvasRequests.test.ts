import { jointProperties } from '../../catalog/elements/joint';
import { getDefaultValues } from '../../catalog/propertyDeclarations';
import { createId } from '../../project/primitives';
import { EMPTY_TILE, getTile } from '../../project/tileChunks';
import { getWorldPosition } from '../scene/SceneIndex';
import { createTestEditor } from '../testing/createTestEditor';
import { guessTileSize } from '../tiles/guessTileSize';

describe('painting tiles', () => {
  function createPainter() {
    const fixture = createTestEditor();
    const tilemap = fixture.add({ kind: 'tilemap' });
    fixture.editor.requests.setState({ handleTarget: { type: 'tiles', elementId: tilemap.id } });
    return {
      ...fixture,
      useTool: (tileTool, brushTile = 3) => fixture.editor.state.setState({ tileTool, brushTile }),
      cell: (column, row) => fixture.toScreen(column + 0.5, row + 0.5),
      readRow: (row) =>
        [-3, -2, -1, 0, 1, 2].map((column) =>
          getTile(fixture.getElement(tilemap).props.chunks, column, row),
        ),
    };
  }
  const _ = EMPTY_TILE;

  test('a fast brush stroke leaves no gap', () => {
    const { useTool, drag, cell, readRow } = createPainter();
    useTool('brush');
    drag(cell(-2, 0), cell(1, 0));
    expect(readRow(0)).toEqual([_, 3, 3, 3, 3, _]);
  });

  test('one stroke is one undo entry', () => {
    const { useTool, drag, cell, readRow, history } = createPainter();
    useTool('brush');
    drag(cell(-2, 0), cell(-1, 0), cell(1, 0));
    history.undo();
    expect(readRow(0)).toEqual([_, _, _, _, _, _]);
  });

  test('a rectangle that shrinks during the drag keeps only its final cells', () => {
    const { useTool, drag, cell, readRow } = createPainter();
    useTool('rectangle');
    drag(cell(-2, 0), cell(2, 2), cell(0, 1));
    expect([readRow(2), readRow(1)]).toEqual([
      [_, _, _, _, _, _],
      [_, 3, 3, 3, _, _],
    ]);
  });

  test('a fill replaces the connected cells of one tile', () => {
    const { useTool, drag, tap, cell, readRow } = createPainter();
    useTool('brush');
    drag(cell(-3, 0), cell(2, 0));
    useTool('erase');
    tap(cell(0, 0));
    useTool('fill', 7);
    tap(cell(-2, 0));
    expect(readRow(0)).toEqual([7, 7, 7, _, 3, 3]);
  });

  test('a fill of empty space stops at the edge of the viewport', () => {
    const { useTool, tap, cell, readRow } = createPainter();
    useTool('fill');
    tap(cell(0, 0));
    // The viewport shows 6 m above the origin.
    expect([readRow(5)[0], readRow(8)[0]]).toEqual([3, _]);
  });

  test('picking a cell makes its tile the brush', () => {
    const { editor, useTool, tap, cell } = createPainter();
    useTool('brush', 5);
    tap(cell(0, 0));
    useTool('pick', 0);
    tap(cell(0, 0));
    expect(editor.state.getState()).toMatchObject({ tileTool: 'brush', brushTile: 5 });
  });
});

describe('dragging handles', () => {
  test('dragging the side of a fitted collider gives it its own size and offset', () => {
    const { editor, add, drag, toScreen, getElement } = createTestEditor();
    const sprite = add({ body: {}, props: { size: { x: 2, y: 2 } } });
    editor.requests.setState({ handleTarget: { type: 'collider', elementId: sprite.id } });
    drag(toScreen(1, 0), toScreen(2, 0.7));
    expect(getElement(sprite).body).toMatchObject({
      fitsElement: false,
      size: { x: 3, y: 2 },
      offset: { x: 0.5, y: 0 },
    });
  });

  test('dragging the middle of a polygon edge inserts a point', () => {
    const { editor, add, drag, toScreen, getElement } = createTestEditor();
    const points = [
      { x: -2, y: 0, z: 0 },
      { x: 2, y: 0, z: 0 },
      { x: 0, y: 3, z: 0 },
    ];
    const sprite = add({ body: { shape: 'polygon', points } });
    editor.requests.setState({ handleTarget: { type: 'collider', elementId: sprite.id } });
    drag(toScreen(0, 0), toScreen(0, -0.5), toScreen(0, -1));
    expect(getElement(sprite).body.points).toEqual([
      points[0],
      { x: 0, y: -1, z: 0 },
      points[1],
      points[2],
    ]);
  });

  test('a path point is stored relative to its element', () => {
    const { editor, add, drag, toScreen, getElement } = createTestEditor();
    const behaviorId = createId();
    const sprite = add({
      transform: { pos: { x: 1, y: 1, z: 0 } },
      behaviors: [{ id: behaviorId, behaviorKey: 'followPath' }],
    });
    const defaultPoints = [
      { x: 0, y: 0, z: 0 },
      { x: 2, y: 0, z: 0 },
    ];
    editor.requests.setState({
      handleTarget: {
        type: 'points',
        elementId: sprite.id,
        behaviorId,
        property: 'waypoints',
        defaultPoints,
      },
    });
    drag(toScreen(3, 1), toScreen(3, 4));
    expect(getElement(sprite).behaviors[0].params.waypoints).toEqual([
      defaultPoints[0],
      { x: 2, y: 3, z: 0 },
    ]);
  });

  test('a joint anchor is stored in the space of element A', () => {
    const { editor, store, history, sceneId, add, drag, toScreen } = createTestEditor();
    const [first, second] = [add({ transform: { scale: { x: 2, y: 2, z: 1 } } }), add()];
    const joint = {
      recordType: 'joint',
      id: createId(),
      containerId: sceneId,
      aId: first.id,
      bId: second.id,
      type: 'revolute',
      params: getDefaultValues(jointProperties),
    };
    history.applyEdit((transaction) => transaction.putRecord(joint));
    editor.requests.setState({ handleTarget: { type: 'jointAnchors', jointId: joint.id } });
    drag(toScreen(0, 0), toScreen(1, 2));
    expect(store.getRecord('joint', joint.id).params.anchorA).toEqual({ x: 0.5, y: 1, z: 0 });
  });

  test('a change of selection ends the request', () => {
    const { editor, add } = createTestEditor();
    editor.requests.setState({
      handleTarget: { type: 'collider', elementId: add({ body: {} }).id },
    });
    editor.selection.setIds([add().id]);
    expect(editor.requests.getState().handleTarget).toBeNull();
  });
});

test('a preview pose carries the children along without editing the project', () => {
  const { editor, store, add } = createTestEditor();
  const parent = add();
  const child = add({ parentId: parent.id });
  const { revision } = store;
  editor.requests.setState({
    previewPose: { elementId: parent.id, transform: { pos: { x: 4, y: 0, z: 0 } } },
  });
  expect(getWorldPosition(editor.index.findEntry(child.id))).toEqual({ x: 4, y: 0, z: 0 });
  expect(store.revision).toBe(revision);
});

test.each([
  [128, 32, 32],
  [96, 64, 16],
  [1024, 512, 64],
  [8, 8, 8],
])('a tile set of %i by %i pixels is taken to have tiles of %i', (width, height, size) => {
  expect(guessTileSize({ width, height })).toEqual({ x: size, y: size });
});
