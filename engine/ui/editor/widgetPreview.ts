import { widgetProperties } from '../../catalog/elements/widget';
import { getDefaultValues } from '../../catalog/propertyDeclarations';
import type { Vector2 } from '../../project/primitives';
import type { ProjectReader } from '../../project/ProjectReader';
import type { WidgetDescription, WidgetRecord } from '../edits/widgetEdits';
import { getInitialProps } from '../edits/widgetEdits';
import type { InterfaceScreen } from '../layout/interfaceScreen';
import { createRootNode, layOutWidgets } from '../layout/layOutWidgets';
import { createRectangle } from '../layout/rectangles';
import { WidgetNode } from '../WidgetNode';
import { isWidgetRecord } from './WidgetTree';

/** Widgets that are shown outside a scene, as in a thumbnail. */
export interface WidgetSample {
  widgets: readonly SampleWidget[];
  /** The least space that the widgets need, in interface units. */
  size: Vector2;
}

export interface SampleWidget extends Pick<WidgetDescription, 'props'> {
  isPressed?: boolean;
  children?: readonly SampleWidget[];
}

function createNode({ props, isPressed = false, children = [] }: SampleWidget): WidgetNode {
  const node = new WidgetNode({ ...getDefaultValues(widgetProperties), ...getInitialProps(props) });
  node.isPressed = isPressed;
  node.setChildren(children.map(createNode));
  return node;
}

export function describeWidgetRecord(
  reader: ProjectReader,
  { id, props }: WidgetRecord,
): SampleWidget {
  const children = reader
    .listChildIds(id)
    .map((childId) => reader.getRecord('element', childId))
    .filter(isWidgetRecord);
  return { props, children: children.map((child) => describeWidgetRecord(reader, child)) };
}

/** Lays a sample out so that it fills a view of `width` by `height` pixels. */
export function layOutSample(
  { widgets, size }: WidgetSample,
  width: number,
  height: number,
): { root: WidgetNode; screen: InterfaceScreen } {
  const scale = Math.min(width / size.x, height / size.y);
  const bounds = createRectangle(0, 0, width / scale, height / scale);
  const screen = {
    viewport: { x: 0, y: 0, width, height, scale },
    scale,
    bounds,
    safeArea: bounds,
  };
  const root = createRootNode();
  root.setChildren(widgets.map(createNode));
  layOutWidgets(root, screen);
  return { root, screen };
}
