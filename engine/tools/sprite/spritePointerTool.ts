import type { Drag, PointerTool } from '../../editor/input/pointerTool';
import type { Vector2 } from '../../project/primitives';
import { createDocumentDrag } from '../createDocumentDrag';
import { getPixel, listConnectedCells, listLineCells, paintCells, remapFrame } from './pixelEdits';
import { PIXEL_CHARACTERS, TRANSPARENT_PIXEL } from './spriteDocument';
import type { PixelTool, SpriteEditor } from './SpriteEditor';

/** Returns the frame after the pointer has reached `cell`. */
type Stroke = (cell: Vector2) => string;

function beginStroke(
  editor: SpriteEditor,
  tool: Exclude<PixelTool, 'picker'>,
  startCell: Vector2,
): Stroke {
  const { size } = editor.history.document;
  const startFrame = editor.frame;
  const pixel = tool === 'eraser' ? TRANSPARENT_PIXEL : PIXEL_CHARACTERS[editor.colorIndex];
  const addReflections = (cells: Vector2[]): Vector2[] =>
    editor.state.getState().isMirrored
      ? [...cells, ...cells.map(({ x, y }) => ({ x: size - 1 - x, y }))]
      : cells;

  switch (tool) {
    case 'pencil':
    case 'eraser': {
      let previousCell = startCell;
      return (cell) => {
        const cells = listLineCells(previousCell, cell);
        previousCell = cell;
        return paintCells(editor.frame, size, addReflections(cells), pixel);
      };
    }
    case 'line':
      return (cell) =>
        paintCells(startFrame, size, addReflections(listLineCells(startCell, cell)), pixel);
    case 'fill': {
      const cells = addReflections([startCell]).flatMap((cell) =>
        listConnectedCells(startFrame, size, cell),
      );
      return () => paintCells(startFrame, size, cells, pixel);
    }
    case 'shift':
      return (cell) =>
        remapFrame(startFrame, size, size, ({ x, y }) => ({
          x: x - cell.x + startCell.x,
          y: y - cell.y + startCell.y,
        }));
  }
}

/** The colour below the pointer when it lifts is picked. A transparent pixel picks the eraser. */
function beginPickerDrag(editor: SpriteEditor, startPoint: Vector2): Drag {
  let endPoint = startPoint;
  return {
    update(point) {
      endPoint = point;
    },
    finish() {
      const colorIndex = PIXEL_CHARACTERS.indexOf(
        getPixel(editor.frame, editor.history.document.size, editor.getCell(endPoint)),
      );
      if (colorIndex < 0) editor.state.setState({ tool: 'eraser' });
      else editor.selectColor(colorIndex);
    },
    cancel() {},
  };
}

function beginDrag(editor: SpriteEditor, startPoint: Vector2): Drag {
  const { tool } = editor.state.getState();
  if (tool === 'picker') return beginPickerDrag(editor, startPoint);
  const getFrame = beginStroke(editor, tool, editor.getCell(startPoint));
  return createDocumentDrag(editor.history, (point) =>
    editor.mergeFrame(getFrame(editor.getCell(point))),
  );
}

/** Applies the editor's current tool. A tap is a stroke of no length. */
export function createSpritePointerTool(editor: SpriteEditor): PointerTool {
  return {
    beginDrag: (startPoint) => beginDrag(editor, startPoint),
    handleTap(point) {
      const drag = beginDrag(editor, point);
      drag.update(point);
      drag.finish();
    },
    handleLongPress: () => false,
  };
}
