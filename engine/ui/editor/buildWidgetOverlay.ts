import type { LineRole, OverlayShape } from '../../editor/overlay/overlayShapes';
import { getAnchorFraction } from '../layout/anchors';
import type { ScreenRectangle } from '../layout/rectangles';
import { createRectangle } from '../layout/rectangles';
import type { InterfaceEditor } from './InterfaceEditor';
import { isArranged } from './moveDrag';
import { getCoordinate, mapScreenAxes } from './placement';
import { listResizeHandles } from './resizeDrag';
import type { EditorWidget } from './WidgetTree';

function outlineFrame(
  editor: InterfaceEditor,
  role: LineRole,
  frame: ScreenRectangle,
): OverlayShape {
  const { x, y, width, height } = editor.convertToCanvas(frame);
  const corners = [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
  return { type: 'lines', role, polylines: [[...corners, corners[0]]] };
}

/** A line from the parent's anchor to the point of the widget that keeps its distance from it. */
function listAnchorShapes(
  editor: InterfaceEditor,
  { props, area, frame }: EditorWidget,
): OverlayShape[] {
  const [anchor, pivot] = [area, frame].map((rectangle) =>
    mapScreenAxes((axis) =>
      getCoordinate(editor.convertToCanvas(rectangle), axis, getAnchorFraction(props.anchor, axis)),
    ),
  );
  return [
    { type: 'lines', role: 'joint', polylines: [[anchor, pivot]] },
    { type: 'handle', role: 'joint', form: 'dot', center: anchor },
  ];
}

function listDragShapes(editor: InterfaceEditor): OverlayShape[] {
  if (!editor.dragFeedback) return [];
  const {
    guides: { x, y },
    dropTargetId,
  } = editor.dragFeedback;
  const { width, height } = editor.screen.bounds;
  return [
    ...(x === undefined
      ? []
      : [outlineFrame(editor, 'collider', createRectangle(x, 0, 0, height))]),
    ...(y === undefined ? [] : [outlineFrame(editor, 'collider', createRectangle(0, y, width, 0))]),
    ...(dropTargetId
      ? [outlineFrame(editor, 'marquee', editor.getWidget(dropTargetId).frame)]
      : []),
  ];
}

/** Lists what the canvas draws above the widgets: the safe area, the selection, its anchor and its handles. */
export function buildWidgetOverlay(editor: InterfaceEditor): OverlayShape[] {
  const activeIds = editor.dragFeedback
    ? [editor.dragFeedback.elementId]
    : editor.selection.getIds();
  const widgets = activeIds.flatMap((id) => editor.tree.widgetsById.get(id) ?? []);
  const shapes = [
    ...listDragShapes(editor),
    ...widgets.map(({ frame }) => outlineFrame(editor, 'selection', frame)),
  ];
  if (widgets.length !== 1) return shapes;
  const [widget] = widgets;
  return [
    outlineFrame(
      editor,
      'camera',
      widget.parent === editor.tree.root ? editor.screen.safeArea : widget.parent!.frame,
    ),
    ...shapes,
    ...(isArranged(widget) || widget.props.fill === 'both' ? [] : listAnchorShapes(editor, widget)),
    ...listResizeHandles(editor, widget).map(({ center }): OverlayShape => ({
      type: 'handle',
      role: 'selection',
      form: 'square',
      center,
    })),
  ];
}
