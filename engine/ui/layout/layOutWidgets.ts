import { widgetProperties } from '../../catalog/elements/widget';
import { getDefaultValues } from '../../catalog/propertyDeclarations';
import { clamp } from '../../runtime/vectorMath';
import { WidgetNode } from '../WidgetNode';
import type { Axis } from './anchors';
import { fillsAxis, getAnchorFraction, getLayout, getStackAxis, isGroup } from './anchors';
import type { InterfaceScreen } from './interfaceScreen';
import {
  copyRectangle,
  createRectangle,
  insetRectangle,
  intersectRectangles,
  setRectangle,
} from './rectangles';

const ALIGNMENT_FRACTIONS = { start: 0, center: 0.5, end: 1 };

// Valid only until the layout descends to the children.
const content = createRectangle();

/** Returns the node that stands for the screen. The top-level widgets are its children. */
export function createRootNode(): WidgetNode {
  return new WidgetNode({
    ...getDefaultValues(widgetProperties),
    widget: 'container',
    fill: 'both',
  });
}

/** Whether the widget's length along `axis` comes from its children. */
export function fitsContentAlong({ props }: WidgetNode, axis: Axis): boolean {
  return props.fitsContent && getLayout(props) !== 'scroll' && getStackAxis(props) === axis;
}

function getOwnLength(node: WidgetNode, axis: Axis): number {
  return fitsContentAlong(node, axis)
    ? measureStack(node, axis, false) + 2 * node.props.padding
    : node.props.size[axis];
}

/** Returns the length of the visible children with their margins and gaps. */
function measureStack({ children, props }: WidgetNode, axis: Axis, skipsFilling: boolean): number {
  let length = -props.gap;
  for (let index = 0; index < children.length; index += 1) {
    const child = children[index];
    if (!child.isVisible) continue;
    const isSkipped = skipsFilling && fillsAxis(child.props, axis);
    length +=
      props.gap + 2 * child.props.margin[axis] + (isSkipped ? 0 : getOwnLength(child, axis));
  }
  return Math.max(0, length);
}

function assignStackAreas(node: WidgetNode, axis: Axis): void {
  const { props, children } = node;
  // V8 allocates for each number that it reads or writes by a computed key.
  const isRow = axis === 'x';
  const isScrolling = props.layout === 'scroll';
  // In a scrolling or content-sized stack there is no spare length to share.
  const sharesLength = !isScrolling && !props.fitsContent;
  let fillingCount = 0;
  for (let index = 0; index < children.length; index += 1) {
    const child = children[index];
    if (sharesLength && child.isVisible && fillsAxis(child.props, axis)) fillingCount += 1;
  }
  const spareLength =
    (isRow ? content.width : content.height) - measureStack(node, axis, sharesLength);
  if (isScrolling) node.maxScrollOffset = Math.max(0, -spareLength);
  node.scrollOffset = clamp(node.scrollOffset, 0, node.maxScrollOffset);

  let position = (isRow ? content.x : content.y) - node.scrollOffset;
  if (!isScrolling && fillingCount === 0)
    position += spareLength * ALIGNMENT_FRACTIONS[props.alignment];
  for (let index = 0; index < children.length; index += 1) {
    const child = children[index];
    if (!child.isVisible) continue;
    const length =
      sharesLength && fillsAxis(child.props, axis)
        ? Math.max(0, spareLength) / fillingCount
        : getOwnLength(child, axis);
    const area = copyRectangle(child.area, content);
    const areaLength = length + 2 * child.props.margin[axis];
    if (isRow) {
      area.x = position;
      area.width = areaLength;
    } else {
      area.y = position;
      area.height = areaLength;
    }
    position += areaLength + props.gap;
  }
}

function assignGridAreas({ children, props: { columnCount, gap } }: WidgetNode): void {
  let visibleCount = 0;
  for (let index = 0; index < children.length; index += 1) {
    const child = children[index];
    if (child.isVisible) visibleCount += 1;
  }
  const columnPitch = (content.width + gap) / columnCount;
  const rowPitch = (content.height + gap) / Math.ceil(visibleCount / columnCount);
  let cell = 0;
  for (let index = 0; index < children.length; index += 1) {
    const child = children[index];
    if (!child.isVisible) continue;
    const x = content.x + (cell % columnCount) * columnPitch;
    const y = content.y + Math.floor(cell / columnCount) * rowPitch;
    setRectangle(child.area, x, y, columnPitch - gap, rowPitch - gap);
    cell += 1;
  }
}

function assignFreeAreas({ children, props }: WidgetNode, { safeArea }: InterfaceScreen): void {
  for (let index = 0; index < children.length; index += 1) {
    const child = children[index];
    // Only a parent that spans the screen can reach below a notch.
    if (child.props.usesSafeArea && props.fill === 'both')
      intersectRectangles(child.area, content, safeArea);
    else copyRectangle(child.area, content);
  }
}

function placeInArea(node: WidgetNode): void {
  const { props, area, frame } = node;
  const { anchor, offset } = props;
  frame.width = fillsAxis(props, 'x') ? area.width : getOwnLength(node, 'x');
  frame.height = fillsAxis(props, 'y') ? area.height : getOwnLength(node, 'y');
  frame.x = area.x + (area.width - frame.width) * getAnchorFraction(anchor, 'x') + offset.x;
  frame.y = area.y + (area.height - frame.height) * getAnchorFraction(anchor, 'y') + offset.y;
}

function layOutChildren(node: WidgetNode, screen: InterfaceScreen): void {
  const { props } = node;
  const layout = getLayout(props);
  const stackAxis = getStackAxis(props);
  node.maxScrollOffset = 0;
  insetRectangle(content, node.frame, isGroup(props) ? props.padding : 0);
  if (stackAxis) assignStackAreas(node, stackAxis);
  else if (layout === 'grid') assignGridAreas(node);
  else assignFreeAreas(node, screen);

  for (let index = 0; index < node.children.length; index += 1) {
    const child = node.children[index];
    if (!child.isVisible) continue;
    insetRectangle(child.area, child.area, child.props.margin.x, child.props.margin.y);
    placeInArea(child);
    if (layout === 'scroll')
      intersectRectangles(
        child.clip,
        node.clip,
        insetRectangle(child.clip, node.frame, 0, props.padding / 2),
      );
    else copyRectangle(child.clip, node.clip);
    layOutChildren(child, screen);
  }
}

/**
 * Writes the `frame`, `area` and `clip` of every visible widget. It allocates nothing and measures
 * no text, so the editor, the player and a headless run get the same rectangles.
 */
export function layOutWidgets(root: WidgetNode, screen: InterfaceScreen): void {
  copyRectangle(root.frame, screen.bounds);
  copyRectangle(root.clip, screen.bounds);
  layOutChildren(root, screen);
}
