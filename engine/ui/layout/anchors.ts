import type { Anchor, WidgetProps } from '../../catalog/elements/widget';
import { ANCHORS } from '../../catalog/elements/widget';

export type Axis = 'x' | 'y';

export const LENGTH_KEYS = { x: 'width', y: 'height' } as const;

/** Returns 0 at the left or top edge, 0.5 in the middle and 1 at the opposite edge. */
export function getAnchorFraction(anchor: Anchor, axis: Axis): number {
  const index = ANCHORS.indexOf(anchor);
  return (axis === 'x' ? index % 3 : Math.floor(index / 3)) / 2;
}

export function fillsAxis({ fill }: WidgetProps, axis: Axis): boolean {
  return fill === 'both' || fill === (axis === 'x' ? 'width' : 'height');
}

export function isGroup({ widget }: WidgetProps): boolean {
  return widget === 'container' || widget === 'panel';
}

/** Returns how a widget places its children. Only containers and panels arrange them. */
export function getLayout(props: WidgetProps): WidgetProps['layout'] {
  return isGroup(props) ? props.layout : 'free';
}

/** Returns the axis along which a widget stacks its children, or null for a free layout or a grid. */
export function getStackAxis(props: WidgetProps): Axis | null {
  const layout = getLayout(props);
  if (layout === 'row') return 'x';
  return layout === 'column' || layout === 'scroll' ? 'y' : null;
}
