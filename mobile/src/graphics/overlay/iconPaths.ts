import type { OverlayIcon } from '@glowsmith/engine/editor/overlay/overlayShapes';
import iconNodes from 'lucide-static/icon-nodes.json';

import type { IconName } from '~/atoms/Icon';

const ICON_NAMES: Record<OverlayIcon, IconName> = {
  light: 'lightbulb',
  sun: 'sun',
  camera: 'video',
  particles: 'sparkles',
  empty: 'crosshair',
};

type IconNode = [tagName: string, attributes: Record<string, string>];

function convertToPathData([
  tagName,
  { d, cx, cy, r, x, y, width, height, x1, y1, x2, y2 },
]: IconNode): string {
  if (tagName === 'circle')
    return `M${cx} ${cy}m-${r} 0a${r} ${r} 0 1 0 ${2 * Number(r)} 0a${r} ${r} 0 1 0 -${2 * Number(r)} 0`;
  if (tagName === 'rect') return `M${x} ${y}h${width}v${height}h-${width}z`;
  if (tagName === 'line') return `M${x1} ${y1}L${x2} ${y2}`;
  // A path can begin with a relative move, which counts from the origin.
  return `M0 0${d}`;
}

/** Returns a Lucide outline as SVG path data in a square of 24 units. */
export function getIconPathData(icon: OverlayIcon): string {
  return (iconNodes[ICON_NAMES[icon]] as unknown as IconNode[]).map(convertToPathData).join('');
}
