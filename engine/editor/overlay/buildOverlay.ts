import { transformPoint } from '../../math/matrix4';
import type { Vector3 } from '../../project/primitives';
import { getRectangleCenter, listRectangleCorners } from '../geometry/screenPoints';
import { listGizmoHandles } from '../gizmos/gizmoHandles';
import { findHandleSet } from '../handles/findHandleSet';
import type { HandleSet } from '../handles/handleSet';
import { getGameCameraView, listViewCorners } from '../scene/gameCamera';
import type { SceneEditor } from '../SceneEditor';
import type { TilemapEntry } from '../tools/tileTool';
import { findPaintedTilemap, findVisibleCells } from '../tools/tileTool';
import { listDetailShapes, listIconShapes } from './elementShapes';
import { createGizmoShape } from './gizmoShapes';
import { listGridShapes } from './gridShapes';
import type { OverlayShape } from './overlayShapes';
import { projectLines } from './overlayShapes';
import { getDisplayedSelectionGeometry } from './selectionGeometry';

const HANDLE_FORMS = {
  vertex: 'circle',
  anchor: 'circle',
  insertion: 'plus',
  face: 'square',
} as const;
/** In dp. Smaller cells get no grid. */
const MIN_CELL_SIZE = 6;

function listSelectionShapes(editor: SceneEditor): OverlayShape[] {
  const { projection, index, selection, history } = editor;
  // Each batch of a sliced edit would compute the geometry of the whole selection again.
  if (history.hasPendingEdit) return [];
  const { gizmoMode, marquee } = editor.state.getState();
  const { outlines, gizmoFrame } = getDisplayedSelectionGeometry(editor);
  const selectedIds = selection.getIds();
  const singleEntry = selectedIds.length === 1 ? index.findEntry(selectedIds[0]) : undefined;
  const shapes = singleEntry ? listDetailShapes(editor, singleEntry) : [];
  shapes.push(projectLines(projection, 'selection', outlines));
  if (marquee) {
    const corners = listRectangleCorners(marquee);
    shapes.push({ type: 'lines', role: 'marquee', polylines: [[...corners, corners[0]]] });
  } else if (gizmoFrame) {
    shapes.push(...listGizmoHandles(projection, gizmoFrame, gizmoMode).map(createGizmoShape));
  }
  return shapes;
}

function listHandleShapes(
  { projection, state }: SceneEditor,
  { subject, handles, outlines }: HandleSet,
): OverlayShape[] {
  const handleShapes = handles
    .filter(({ position }) => projection.isInFront(position))
    .map(({ role, position, pointIndex }): OverlayShape => ({
      type: 'handle',
      role: subject,
      center: projection.projectPoint(position),
      form: HANDLE_FORMS[role],
      isActive: role === 'vertex' && pointIndex === state.getState().activePointIndex,
    }));
  return [projectLines(projection, subject, outlines), ...handleShapes];
}

function listCellGridShapes(editor: SceneEditor, tilemap: TilemapEntry): OverlayShape[] {
  const { cellSize } = tilemap.element.props;
  const range = findVisibleCells(editor, tilemap, getRectangleCenter(editor.visibleArea));
  if (!range || cellSize.x * editor.projection.camera.pixelsPerMeter < MIN_CELL_SIZE) return [];
  const { min, max } = range;
  const getCorner = (column: number, row: number): Vector3 =>
    transformPoint(tilemap.worldMatrix, { x: column * cellSize.x, y: row * cellSize.y, z: 0 });
  const lines: Vector3[][] = [];
  for (let column = min.column; column <= max.column + 1; column += 1)
    lines.push([getCorner(column, min.row), getCorner(column, max.row + 1)]);
  for (let row = min.row; row <= max.row + 1; row += 1)
    lines.push([getCorner(min.column, row), getCorner(max.column + 1, row)]);
  return [projectLines(editor.projection, 'gridAxis', lines)];
}

/** Lists what the canvas draws over the scene, from the back to the front. A perspective view draws its own grid. */
export function buildOverlay(editor: SceneEditor): OverlayShape[] {
  const tilemap = findPaintedTilemap(editor);
  if (tilemap) return listCellGridShapes(editor, tilemap);
  const { projection, dimension, store, containerId, index } = editor;
  const { showsGrid, gridStep } = editor.state.getState();
  const hasGameFrame = dimension === '2d' && store.findRecord('scene', containerId) !== undefined;
  const handleSet = findHandleSet(editor);
  return [
    ...(showsGrid && projection.camera.isOrthographic ? listGridShapes(projection, gridStep) : []),
    ...(hasGameFrame
      ? [projectLines(projection, 'camera', [listViewCorners(getGameCameraView(index), 0)])]
      : []),
    ...(handleSet
      ? listHandleShapes(editor, handleSet)
      : [...listIconShapes(editor), ...listSelectionShapes(editor)]),
  ];
}
