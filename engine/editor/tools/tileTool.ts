import { invertMatrix } from '../../math/matrix4';
import type { Vector2 } from '../../project/primitives';
import { updateElement } from '../../project/edits/elementEdits';
import type { Transaction } from '../../project/ProjectReader';
import type { ElementOfKind } from '../../project/records/element';
import type { TileChunks } from '../../project/chunkTables';
import { EMPTY_TILE, getTile, setTiles } from '../../project/tileChunks';
import { intersectPlane, transformRay } from '../geometry/rays';
import { listRectangleCorners } from '../geometry/screenPoints';
import { UNIT_VECTORS, ZERO_VECTOR } from '../geometry/vectors';
import { createEditDrag } from '../input/createEditDrag';
import type { Drag, PointerTool } from '../input/pointerTool';
import type { SceneEntry } from '../scene/SceneIndex';
import type { SceneEditor } from '../SceneEditor';
import type { Cell, CellRange } from '../tiles/tileSelections';
import {
  clampCellRange,
  createCellRange,
  listConnectedCells,
  listLineCells,
  listRangeCells,
} from '../tiles/tileSelections';
import { beginNavigationDrag } from './navigationDrag';

export type TilemapEntry = SceneEntry & { element: ElementOfKind<'tilemap'> };

/** One rectangle, fill or brush segment reaches at most this many cells from where it starts. */
export const MAX_PAINT_RADIUS = 128;

export function findPaintedTilemap({ requests, index }: SceneEditor): TilemapEntry | undefined {
  const { handleTarget } = requests.getState();
  const entry =
    handleTarget?.type === 'tiles' ? index.findEntry(handleTarget.elementId) : undefined;
  return entry?.element.kind === 'tilemap' ? (entry as TilemapEntry) : undefined;
}

function findCell(
  { projection }: SceneEditor,
  { worldMatrix, element }: TilemapEntry,
  point: Vector2,
): Cell | null {
  const position = intersectPlane(
    transformRay(invertMatrix(worldMatrix), projection.getRay(point)),
    ZERO_VECTOR,
    UNIT_VECTORS.z,
  );
  const { cellSize } = element.props;
  return (
    position && {
      column: Math.floor(position.x / cellSize.x),
      row: Math.floor(position.y / cellSize.y),
    }
  );
}

/** Returns the cells in the viewport that are within `MAX_PAINT_RADIUS` of the cell at `point`. */
export function findVisibleCells(
  editor: SceneEditor,
  tilemap: TilemapEntry,
  point: Vector2,
): CellRange | null {
  const { width, height } = editor.projection.size;
  const center = findCell(editor, tilemap, point);
  const corners = listRectangleCorners({ left: 0, top: 0, right: width, bottom: height }).flatMap(
    (corner) => findCell(editor, tilemap, corner) ?? [],
  );
  return center && clampCellRange(createCellRange([center, ...corners]), center, MAX_PAINT_RADIUS);
}

function beginStroke(editor: SceneEditor, tilemap: TilemapEntry, startPoint: Vector2): Drag {
  const startCell = findCell(editor, tilemap, startPoint);
  const visibleCells = findVisibleCells(editor, tilemap, startPoint);
  if (!startCell || !visibleCells) return beginNavigationDrag(editor, startPoint);
  const { tileTool, brushTile } = editor.state.getState();
  const tile = tileTool === 'erase' ? EMPTY_TILE : brushTile;
  const startChunks = tilemap.element.props.chunks;
  let chunks = startChunks;
  let previousCell: Cell | null = null;

  function paintCells(transaction: Transaction, baseChunks: TileChunks, cells: Cell[]): void {
    chunks = setTiles(
      baseChunks,
      cells.map(({ column, row }) => ({ column, row, tile })),
    );
    updateElement(transaction, tilemap.id, { props: { chunks } });
  }
  return createEditDrag(editor.history, (transaction, point) => {
    const cell = findCell(editor, tilemap, point);
    if (!cell || (cell.column === previousCell?.column && cell.row === previousCell.row)) return;
    const lineStart = previousCell ?? startCell;
    if (tileTool === 'rectangle') {
      paintCells(
        transaction,
        startChunks,
        listRangeCells(
          clampCellRange(createCellRange([startCell, cell]), startCell, MAX_PAINT_RADIUS),
        ),
      );
    } else if (tileTool === 'fill') {
      if (!previousCell)
        paintCells(
          transaction,
          startChunks,
          listConnectedCells(startChunks, startCell, visibleCells),
        );
    } else if (
      Math.hypot(cell.column - lineStart.column, cell.row - lineStart.row) <= MAX_PAINT_RADIUS
    ) {
      paintCells(transaction, chunks, listLineCells(lineStart, cell));
    }
    previousCell = cell;
  });
}

function pickTile(editor: SceneEditor, tilemap: TilemapEntry, point: Vector2): void {
  const cell = findCell(editor, tilemap, point);
  const tile = cell ? getTile(tilemap.element.props.chunks, cell.column, cell.row) : EMPTY_TILE;
  if (tile !== EMPTY_TILE) editor.state.setState({ brushTile: tile, tileTool: 'brush' });
}

/** Paints a tile map. One stroke is one undo entry, and a fill stays inside the viewport. */
export function createTileTool(editor: SceneEditor, tilemap: TilemapEntry): PointerTool {
  const isPicking = editor.state.getState().tileTool === 'pick';
  return {
    beginDrag: (startPoint) =>
      isPicking
        ? beginNavigationDrag(editor, startPoint)
        : beginStroke(editor, tilemap, startPoint),
    handleTap(point) {
      if (isPicking) return pickTile(editor, tilemap, point);
      const stroke = beginStroke(editor, tilemap, point);
      stroke.update(point);
      stroke.finish();
    },
    handleLongPress: () => false,
  };
}
