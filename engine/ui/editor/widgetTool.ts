import { getScreenDistance } from '../../editor/geometry/screenPoints';
import type { Drag, PointerTool } from '../../editor/input/pointerTool';
import type { Vector2 } from '../../project/primitives';
import { findWidgetAt } from '../layout/findWidgetAt';
import { containsPoint, createRectangle, insetRectangle } from '../layout/rectangles';
import type { InterfaceEditor } from './InterfaceEditor';
import { createMoveDrag, isMovable } from './moveDrag';
import type { ResizeHandle } from './resizeDrag';
import { createResizeDrag, listResizeHandles } from './resizeDrag';
import { EditorWidget } from './WidgetTree';

/** In dp. */
const HANDLE_TOUCH_RADIUS = 22;

/** An invisible container that spans the screen would take every touch, so only the hierarchy selects it. */
function pickWidget(editor: InterfaceEditor, point: Vector2): EditorWidget | null {
  const { x, y } = editor.convertToUnits(point);
  return findWidgetAt(editor.tree.root, x, y, (node) => {
    const { props, locked } = (node as EditorWidget).record;
    return !locked && !(props.widget === 'container' && props.fill === 'both');
  }) as EditorWidget | null;
}

/** The middle of a widget always moves it, however small the widget is. */
function findTouchedHandle(
  editor: InterfaceEditor,
  widget: EditorWidget,
  point: Vector2,
): ResizeHandle | undefined {
  const frame = editor.convertToCanvas(widget.frame);
  if (
    containsPoint(
      insetRectangle(createRectangle(), frame, frame.width / 5, frame.height / 5),
      point.x,
      point.y,
    )
  )
    return undefined;
  const getDistance = ({ center }: ResizeHandle): number => getScreenDistance(center, point);
  return listResizeHandles(editor, widget)
    .filter((handle) => getDistance(handle) <= HANDLE_TOUCH_RADIUS)
    .sort((first, second) => getDistance(first) - getDistance(second))
    .at(0);
}

function createPanDrag(editor: InterfaceEditor, startPoint: Vector2): Drag {
  let from = startPoint;
  return {
    update(to) {
      editor.applyPinch({ from, to, zoomFactor: 1 });
      from = to;
    },
    finish() {},
    cancel() {},
  };
}

/** The widget is selected only when the drag ends, because a selection raises the sheet. */
function trackWidgetDrag(
  editor: InterfaceEditor,
  { record: { id } }: EditorWidget,
  drag: Drag,
): Drag {
  editor.dragFeedback = { elementId: id, guides: {} };
  function endDrag(end: () => void): void {
    end();
    editor.dragFeedback = null;
    editor.selection.setIds(editor.store.findRecord('element', id) ? [id] : []);
    editor.requestRedraw();
  }
  return {
    update: drag.update,
    finish: () => endDrag(drag.finish),
    cancel: () => endDrag(drag.cancel),
  };
}

export function createWidgetTool(editor: InterfaceEditor, onContextMenu: () => void): PointerTool {
  return {
    beginDrag(point) {
      const selected = editor.findSelectedWidget();
      const handle = selected && findTouchedHandle(editor, selected, point);
      if (selected && handle)
        return trackWidgetDrag(editor, selected, createResizeDrag(editor, selected, handle, point));
      const isOnSelection =
        selected &&
        isMovable(selected) &&
        containsPoint(editor.convertToCanvas(selected.frame), point.x, point.y);
      const widget = isOnSelection ? selected : pickWidget(editor, point);
      return widget && isMovable(widget)
        ? trackWidgetDrag(editor, widget, createMoveDrag(editor, widget, point))
        : createPanDrag(editor, point);
    },
    /** A second tap on the selected widget selects its parent. */
    handleTap(point) {
      const picked = pickWidget(editor, point);
      const widget =
        picked === editor.findSelectedWidget() && picked.parent instanceof EditorWidget
          ? picked.parent
          : picked;
      editor.selection.setIds(widget ? [widget.record.id] : []);
    },
    handleLongPress(point) {
      const widget = pickWidget(editor, point);
      if (!widget) return false;
      editor.selection.setIds([widget.record.id]);
      onContextMenu();
      return true;
    },
  };
}
