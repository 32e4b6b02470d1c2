import type { Dimension, Vector2 } from '../project/primitives';
import type { ScreenRectangle } from './geometry/screenPoints';
import type { GizmoMode } from './gizmos/gizmoHandles';
import type { TransformDelta } from './gizmos/transformDelta';
import { createDefaultCamera } from './viewport/cameraMoves';
import type { ViewportCamera, ViewportSize } from './viewport/Projection';

export const TILE_TOOLS = ['brush', 'rectangle', 'fill', 'erase', 'pick'] as const;
export type TileTool = (typeof TILE_TOOLS)[number];

/** The state of a canvas that is neither part of the project nor the selection. */
export interface EditorState {
  camera: ViewportCamera;
  viewportSize: ViewportSize;
  /** The height in dp that a panel covers at the bottom of the viewport. */
  coveredHeight: number;
  gizmoMode: GizmoMode;
  isSnapping: boolean;
  /** In metres. */
  gridStep: number;
  showsGrid: boolean;
  /** While set, a tap adds to or removes from the selection, and a drag beside it selects an area. */
  isMultiSelecting: boolean;
  marquee: ScreenRectangle | null;
  /** The change made by the gizmo drag in progress. */
  dragDelta: TransformDelta | null;
  lastTapPoint: Vector2 | null;
  /** The point of a polygon or path that was touched last. */
  activePointIndex: number | null;
  tileTool: TileTool;
  brushTile: number;
}

export function createEditorState(dimension: Dimension): EditorState {
  return {
    camera: createDefaultCamera(dimension),
    viewportSize: { width: 0, height: 0 },
    coveredHeight: 0,
    gizmoMode: 'move',
    isSnapping: false,
    gridStep: 0.5,
    showsGrid: true,
    isMultiSelecting: false,
    marquee: null,
    dragDelta: null,
    lastTapPoint: null,
    activePointIndex: null,
    tileTool: 'brush',
    brushTile: 0,
  };
}
