import { DocumentHistory } from '../DocumentHistory';
import {
  addColor,
  addFrame,
  flipFrame,
  moveFrame,
  removeFrame,
  resizeCanvas,
} from './spriteCommands';
import { createEmptyFrame, renderFrames } from './spriteDocument';
import { SpriteEditor } from './SpriteEditor';
import { spriteTool } from './spriteTool';

const SIZE = 8;

/** `rows` are the top rows of the only frame. */
function createEditor(rows = [], state = {}) {
  const frame = rows.join('').padEnd(SIZE * SIZE, '.');
  const editor = new SpriteEditor(
    new DocumentHistory({ ...spriteTool.initialDocument, size: SIZE, frames: [frame] }),
  );
  editor.state.setState({ viewportSize: { width: 400, height: 400 }, ...state });
  return editor;
}

/** Presses on the first cell, and moves through the others. */
function touchCells(editor, ...cells) {
  const { left, top, cellSize } = editor.layout;
  const [start, ...samples] = cells.map(([column, row]) => ({
    id: 0,
    x: left + (column + 0.5) * cellSize,
    y: top + (row + 0.5) * cellSize,
  }));
  editor.pointers.handlePointerDown(start);
  for (const sample of samples) editor.pointers.handlePointerMove([sample]);
}

function drawStroke(editor, ...cells) {
  touchCells(editor, ...cells);
  editor.pointers.handlePointerUp(0);
}

const getRows = (editor, rowCount) => editor.frame.match(/.{8}/g).slice(0, rowCount);

test.each([
  {
    title: 'the pencil leaves no gap between samples',
    state: {},
    cells: [
      [0, 0],
      [3, 0],
      [3, 1],
    ],
    expected: ['0000....', '...0....'],
  },
  {
    title: 'a stroke past the edge does not wrap',
    state: {},
    cells: [
      [6, 0],
      [10, 0],
    ],
    expected: ['......00', '........'],
  },
  {
    title: 'the mirror repeats a stroke',
    state: { isMirrored: true },
    cells: [[1, 0]],
    expected: ['.0....0.'],
  },
  {
    title: 'a line joins only its two ends',
    state: { tool: 'line' },
    cells: [
      [0, 0],
      [5, 0],
      [2, 2],
    ],
    expected: ['0.......', '.0......', '..0.....'],
  },
  {
    title: 'the eraser clears pixels',
    rows: ['11111111'],
    state: { tool: 'eraser' },
    cells: [
      [1, 0],
      [2, 0],
    ],
    expected: ['1..11111'],
  },
  {
    title: 'a fill stops at a diagonal border',
    rows: ['..1.....', '.1......', '1.......'],
    state: { tool: 'fill' },
    cells: [[0, 0]],
    expected: ['001.....', '01......', '1.......'],
  },
  {
    title: 'a shift moves the drawing',
    rows: ['12......'],
    state: { tool: 'shift' },
    cells: [
      [0, 0],
      [2, 1],
    ],
    expected: ['........', '..12....'],
  },
])('$title', ({ rows, state, cells, expected }) => {
  const editor = createEditor(rows, state);
  drawStroke(editor, ...cells);
  expect(getRows(editor, expected.length)).toEqual(expected);
});

test('the picker selects a colour and returns to the pencil', () => {
  const editor = createEditor(['.5'], { tool: 'picker' });
  drawStroke(editor, [1, 0]);
  expect(editor.state.getState()).toMatchObject({ colorIndex: 5, tool: 'pencil' });
});

test('a second finger cancels the stroke', () => {
  const editor = createEditor();
  touchCells(editor, [0, 0], [3, 0]);
  editor.pointers.handlePointerDown({ id: 1, x: 200, y: 200 });
  expect(editor.frame).toBe(createEmptyFrame(SIZE));
});

test('a pinch keeps the cell below the fingers', () => {
  const editor = createEditor();
  const center = { x: 90, y: 130 };
  const cell = editor.getCell(center);
  const listSamples = (distance) =>
    [-1, 1].map((side, id) => ({ id, x: center.x + side * distance, y: center.y }));
  for (const sample of listSamples(20)) editor.pointers.handlePointerDown(sample);
  editor.pointers.handlePointerMove(listSamples(60));
  expect([editor.state.getState().zoom, editor.getCell(center)]).toEqual([3, cell]);
});

test('a flip reverses each row', () => {
  const editor = createEditor(['12']);
  flipFrame(editor, 'x');
  expect(getRows(editor, 1)).toEqual(['......21']);
});

test('a frame moves to another index', () => {
  const editor = createEditor(['1']);
  addFrame(editor);
  moveFrame(editor, 0);
  expect(editor.history.document.frames.map((frame) => frame[0])).toEqual(['.', '1']);
});

test('removing the only frame clears it', () => {
  const editor = createEditor(['1']);
  removeFrame(editor);
  expect(editor.history.document.frames).toEqual([createEmptyFrame(SIZE)]);
});

test('undoing a new colour selects one that exists', () => {
  const editor = createEditor();
  addColor(editor, '#123456');
  editor.history.undo();
  expect(editor.colorIndex).toBe(15);
});

test('a larger canvas keeps the drawing centred', () => {
  const editor = createEditor(['1']);
  resizeCanvas(editor, 16);
  expect(editor.frame.indexOf('1')).toBe(4 * 16 + 4);
});

test('a canvas that would crop the drawing is refused', () => {
  const editor = createEditor();
  resizeCanvas(editor, 16);
  drawStroke(editor, [0, 0]);
  expect(() => resizeCanvas(editor, 8)).toThrow(
    expect.objectContaining({ code: 'tools.drawingTooLarge' }),
  );
});

test('frames are rendered side by side', () => {
  const [clear, red, blue] = [
    [0, 0, 0, 0],
    [255, 0, 0, 255],
    [0, 0, 255, 128],
  ];
  expect([...renderFrames(['0...', '...1'], 2, ['#FF0000', '#0000FF80'])]).toEqual(
    [red, clear, clear, clear, clear, clear, clear, blue].flat(),
  );
});
