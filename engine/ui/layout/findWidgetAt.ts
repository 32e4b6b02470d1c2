import type { WidgetNode } from '../WidgetNode';
import { containsPoint } from './rectangles';

/** Returns the frontmost visible descendant of `parent` at a point that `isCandidate` accepts. */
export function findWidgetAt(
  parent: WidgetNode,
  x: number,
  y: number,
  isCandidate: (node: WidgetNode) => boolean,
): WidgetNode | null {
  for (let index = parent.stackedChildren.length - 1; index >= 0; index -= 1) {
    const node = parent.stackedChildren[index];
    if (!node.isVisible || !containsPoint(node.clip, x, y)) continue;
    const descendant = findWidgetAt(node, x, y, isCandidate);
    if (descendant) return descendant;
    if (containsPoint(node.frame, x, y) && isCandidate(node)) return node;
  }
  return null;
}
