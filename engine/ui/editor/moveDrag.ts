import { createEditDrag } from '../../editor/input/createEditDrag';
import type { Drag } from '../../editor/input/pointerTool';
import { updateElement } from '../../project/edits/elementEdits';
import { findNextSiblingId, moveElements } from '../../project/edits/hierarchyEdits';
import type { Vector2 } from '../../project/primitives';
import type { Transaction } from '../../project/ProjectReader';
import { fillsAxis, getLayout, isGroup } from '../layout/anchors';
import { findWidgetAt } from '../layout/findWidgetAt';
import type { ScreenRectangle } from '../layout/rectangles';
import { containsPoint } from '../layout/rectangles';
import type { WidgetNode } from '../WidgetNode';
import type { InterfaceEditor } from './InterfaceEditor';
import { findNearestAnchor, findSnap, getAnchorOffset, SCREEN_AXES } from './placement';
import type { EditorWidget } from './WidgetTree';

/** In dp. */
const SNAP_DISTANCE = 6;

export function isArranged({ parent }: WidgetNode): boolean {
  return parent !== null && getLayout(parent.props) !== 'free';
}

/** The structure of a prefab instance changes only in its prefab. */
function isPrefabPart({ record }: EditorWidget): boolean {
  return record.templateElementId !== null && record.prefabId === null;
}

function isWithin(node: WidgetNode | null, elementId: string): boolean {
  return (
    !!node?.parent &&
    ((node as EditorWidget).record.id === elementId || isWithin(node.parent, elementId))
  );
}

export function isMovable(widget: EditorWidget): boolean {
  return (
    !widget.record.locked &&
    (isArranged(widget) ? !isPrefabPart(widget) : widget.props.fill !== 'both')
  );
}

function placeWidget(
  editor: InterfaceEditor,
  transaction: Transaction,
  widget: EditorWidget,
  frame: ScreenRectangle,
): void {
  const anchor = editor.state.getState().picksAnchors
    ? findNearestAnchor(frame, widget.area)
    : widget.props.anchor;
  updateElement(transaction, widget.record.id, {
    props: { anchor, offset: getAnchorOffset(frame, widget.area, anchor) },
  });
}

/** Returns the panel or container that a drop at `point` moves the widget into. One that spans the screen takes no drops. */
function findDropTarget(
  editor: InterfaceEditor,
  widget: EditorWidget,
  { x, y }: Vector2,
): EditorWidget | null {
  const { id, parentId } = widget.record;
  if (isPrefabPart(widget)) return null;
  const target = findWidgetAt(
    editor.tree.root,
    x,
    y,
    (node) => isGroup(node.props) && node.props.fill !== 'both' && !isWithin(node, id),
  ) as EditorWidget | null;
  const acceptsDrop =
    target &&
    target.record.id !== parentId &&
    !target.record.locked &&
    target.record.templateElementId === null;
  return acceptsDrop ? target : null;
}

function dropInto(editor: InterfaceEditor, elementId: string, parentId: string): void {
  const { frame } = editor.getWidget(elementId);
  editor.history.applyEdit((transaction) =>
    moveElements(transaction, [elementId], { parentId, nextSiblingId: null }),
  );
  const widget = editor.getWidget(elementId);
  editor.history.applyEdit((transaction) =>
    isArranged(widget)
      ? updateElement(transaction, elementId, {
          props: { anchor: 'center', offset: { x: 0, y: 0 } },
        })
      : placeWidget(editor, transaction, widget, frame),
  );
}

function createFreeDrag(editor: InterfaceEditor, widget: EditorWidget, startPoint: Vector2): Drag {
  const { id } = widget.record;
  const start = editor.convertToUnits(startPoint);
  const siblingFrames = (widget.parent?.children ?? [])
    .filter((sibling) => sibling !== widget && sibling.isVisible)
    .map(({ frame }) => frame);
  const drag = createEditDrag(editor.history, (transaction, point) => {
    const position = editor.convertToUnits(point);
    const frame = { ...widget.frame };
    const guides: Partial<Vector2> = {};
    for (const axis of SCREEN_AXES.filter((candidate) => !fillsAxis(widget.props, candidate))) {
      frame[axis] += position[axis] - start[axis];
      const snap = editor.state.getState().isSnapping
        ? findSnap(
            frame,
            [widget.area, ...siblingFrames],
            axis,
            SNAP_DISTANCE / editor.getUnitScale(),
          )
        : undefined;
      frame[axis] += snap?.shift ?? 0;
      guides[axis] = snap?.line;
    }
    placeWidget(editor, transaction, widget, frame);
    editor.dragFeedback = {
      elementId: id,
      guides,
      dropTargetId: findDropTarget(editor, widget, position)?.record.id,
    };
  });
  return {
    ...drag,
    finish() {
      const dropTargetId = editor.dragFeedback?.dropTargetId;
      if (dropTargetId && editor.history.isGestureActive) dropInto(editor, id, dropTargetId);
      drag.finish();
    },
  };
}

/** In a row, column or grid, the widget takes the position of the sibling below the finger. */
function createReorderDrag(editor: InterfaceEditor, widget: EditorWidget): Drag {
  const { id, parentId } = widget.record;
  // The slots are those from before the drag, so that siblings of unequal size do not swap back and forth.
  const slots = widget.parent!.children as EditorWidget[];
  const otherIds = slots.filter((slot) => slot !== widget).map(({ record }) => record.id);
  return createEditDrag(editor.history, (transaction, point) => {
    const { x, y } = editor.convertToUnits(point);
    const index = slots.findIndex(({ area, isVisible }) => isVisible && containsPoint(area, x, y));
    const nextSiblingId = otherIds[index] ?? null;
    if (
      index >= 0 &&
      nextSiblingId !== findNextSiblingId(transaction, transaction.getRecord('element', id))
    )
      moveElements(transaction, [id], { parentId, nextSiblingId });
  });
}

export function createMoveDrag(
  editor: InterfaceEditor,
  widget: EditorWidget,
  startPoint: Vector2,
): Drag {
  return isArranged(widget)
    ? createReorderDrag(editor, widget)
    : createFreeDrag(editor, widget, startPoint);
}
