import iconNodes from 'lucide-static/icon-nodes.json';

export type IconName = keyof typeof iconNodes;
type Attributes = Record<string, string>;
type IconNode = [tagName: string, attributes: Attributes];

/** Narrows a name from a catalog declaration or a project file. An unknown name gives a square. */
export function toIconName(name: string): IconName {
  return Object.hasOwn(iconNodes, name) ? (name as IconName) : 'square-dashed';
}

function convertEllipse({ cx, cy, r, rx = r, ry = r, fill }: Attributes): string {
  const arc = `a${rx} ${ry} 0 1 0`;
  const width = 2 * Number(rx);
  // A filled circle is a small dot, whose middle a round line cap covers.
  const dot = fill ? `M${cx} ${cy}h.01` : '';
  return `${dot}M${cx} ${cy}m-${rx} 0${arc} ${width} 0${arc} -${width} 0z`;
}

function convertRectangle({ x, y, width, height, rx, ry }: Attributes): string {
  // As in SVG, one radius stands for both, and neither exceeds half of its side.
  const radiusX = Math.min(Number(rx ?? ry ?? 0), Number(width) / 2);
  const radiusY = Math.min(Number(ry ?? rx ?? 0), Number(height) / 2);
  const innerWidth = Number(width) - 2 * radiusX;
  const innerHeight = Number(height) - 2 * radiusY;
  const arc = `a${radiusX} ${radiusY} 0 0 1`;
  return [
    `M${Number(x) + radiusX} ${y}`,
    `h${innerWidth}${arc} ${radiusX} ${radiusY}`,
    `v${innerHeight}${arc} ${-radiusX} ${radiusY}`,
    `h${-innerWidth}${arc} ${-radiusX} ${-radiusY}`,
    `v${-innerHeight}${arc} ${radiusX} ${-radiusY}z`,
  ].join('');
}

function convertToPathData([tagName, attributes]: IconNode): string {
  const { d, points, x1, y1, x2, y2 } = attributes;
  switch (tagName) {
    case 'circle':
    case 'ellipse':
      return convertEllipse(attributes);
    case 'rect':
      return convertRectangle(attributes);
    case 'line':
      return `M${x1} ${y1}L${x2} ${y2}`;
    case 'polyline':
      return `M${points}`;
    case 'polygon':
      return `M${points}z`;
    default:
      // A path can begin with a relative move, which counts from the origin.
      return `M0 0${d}`;
  }
}

/** Returns a Lucide outline as the data of one SVG path, in a square of 24 units. */
export function getIconPathData(name: IconName): string {
  return (iconNodes[name] as unknown as IconNode[]).map(convertToPathData).join('');
}
