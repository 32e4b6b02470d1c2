import type { WidgetProps } from '../../catalog/elements/widget';
import { MAX_WIDGET_LENGTH, MIN_WIDGET_LENGTH } from '../../catalog/elements/widget';
import { createEditDrag } from '../../editor/input/createEditDrag';
import type { Drag } from '../../editor/input/pointerTool';
import { updateElement } from '../../project/edits/elementEdits';
import type { Vector2 } from '../../project/primitives';
import { clamp } from '../../runtime/vectorMath';
import { fillsAxis, LENGTH_KEYS } from '../layout/anchors';
import { fitsContentAlong } from '../layout/layOutWidgets';
import type { InterfaceEditor } from './InterfaceEditor';
import { isArranged } from './moveDrag';
import { getAnchorOffset, getCoordinate, mapScreenAxes, SCREEN_AXES } from './placement';
import type { EditorWidget } from './WidgetTree';

/** In dp. Handles stand off from the edge, so that a small widget can still be dragged by its middle. */
const HANDLE_CLEARANCE = 6;
/** In dp. A shorter side has handles at its corners only. */
const MIN_SIDE_FOR_EDGE_HANDLE = 72;
/** In interface units. */
const SNAP_STEP = 10;

export interface ResizeHandle {
  /** -1, 0 or 1 on each axis: the side that the handle moves. */
  side: Vector2;
  /** In dp on the canvas. */
  center: Vector2;
}

const SIDES = [-1, 0, 1]
  .flatMap((x) => [-1, 0, 1].map((y) => ({ x, y })))
  .filter(({ x, y }) => x !== 0 || y !== 0);

export function listResizeHandles(editor: InterfaceEditor, widget: EditorWidget): ResizeHandle[] {
  if (widget.record.locked || widget.props.fill === 'both') return [];
  const frame = editor.convertToCanvas(widget.frame);
  const isUsable = (side: Vector2): boolean =>
    SCREEN_AXES.every((axis) =>
      fitsContentAlong(widget, axis)
        ? side[axis] === 0
        : side[axis] !== 0 || frame[LENGTH_KEYS[axis]] >= MIN_SIDE_FOR_EDGE_HANDLE,
    );
  return SIDES.filter(isUsable).map((side) => ({
    side,
    center: mapScreenAxes(
      (axis) => getCoordinate(frame, axis, (side[axis] + 1) / 2) + side[axis] * HANDLE_CLEARANCE,
    ),
  }));
}

/** Resizing along an axis ends the stretching along it. */
function getRemainingFill(props: WidgetProps, side: Vector2): WidgetProps['fill'] {
  return SCREEN_AXES.some((axis) => side[axis] !== 0 && fillsAxis(props, axis))
    ? 'none'
    : props.fill;
}

/** The opposite edge stays where it is, except in a row, column or grid, where the widget grows around its centre. */
export function createResizeDrag(
  editor: InterfaceEditor,
  widget: EditorWidget,
  { side }: ResizeHandle,
  startPoint: Vector2,
): Drag {
  const { props, area, record } = widget;
  const start = editor.convertToUnits(startPoint);
  const growthFactor = isArranged(widget) ? 2 : 1;
  return createEditDrag(editor.history, (transaction, point) => {
    const position = editor.convertToUnits(point);
    const step = editor.state.getState().isSnapping ? SNAP_STEP : 1;
    const frame = { ...widget.frame };
    const size = { ...props.size };
    for (const axis of SCREEN_AXES.filter((candidate) => side[candidate] !== 0)) {
      const lengthKey = LENGTH_KEYS[axis];
      const length = frame[lengthKey] + growthFactor * side[axis] * (position[axis] - start[axis]);
      size[axis] = clamp(Math.round(length / step) * step, MIN_WIDGET_LENGTH, MAX_WIDGET_LENGTH);
      if (side[axis] < 0) frame[axis] -= size[axis] - frame[lengthKey];
      frame[lengthKey] = size[axis];
    }
    const offset = isArranged(widget) ? props.offset : getAnchorOffset(frame, area, props.anchor);
    updateElement(transaction, record.id, {
      props: { size, offset, fill: getRemainingFill(props, side) },
    });
  });
}
