/** An SVG shape as Lucide lists it. */
export type IconNode = readonly [tagName: string, attributes: Record<string, string>];

function createRoundedRectanglePath(
  x: number,
  y: number,
  width: number,
  height: number,
  radiusX: number,
  radiusY: number,
): string {
  const corner = (offsetX: number, offsetY: number): string =>
    `a${radiusX} ${radiusY} 0 0 1 ${offsetX} ${offsetY}`;
  const [sideX, sideY] = [width - 2 * radiusX, height - 2 * radiusY];
  return [
    `M${x + radiusX} ${y}`,
    `h${sideX}${corner(radiusX, radiusY)}`,
    `v${sideY}${corner(-radiusX, radiusY)}`,
    `h${-sideX}${corner(-radiusX, -radiusY)}`,
    `v${-sideY}${corner(radiusX, -radiusY)}z`,
  ].join('');
}

/** Returns SVG path data with the outline of the shape. */
export function convertIconNodeToPath([tagName, attributes]: IconNode): string {
  const readNumber = (...names: string[]): number =>
    Number(names.map((name) => attributes[name]).find(Boolean) ?? 0);
  switch (tagName) {
    case 'path':
      return attributes.d;
    case 'line':
      return `M${readNumber('x1')} ${readNumber('y1')}L${readNumber('x2')} ${readNumber('y2')}`;
    case 'polyline':
      return `M${attributes.points}`;
    case 'polygon':
      return `M${attributes.points}z`;
    case 'rect': {
      const [width, height] = [readNumber('width'), readNumber('height')];
      return createRoundedRectanglePath(
        readNumber('x'),
        readNumber('y'),
        width,
        height,
        Math.min(readNumber('rx', 'ry'), width / 2),
        Math.min(readNumber('ry', 'rx'), height / 2),
      );
    }
    case 'circle':
    case 'ellipse': {
      const [radiusX, radiusY] = [readNumber('r', 'rx'), readNumber('r', 'ry')];
      return createRoundedRectanglePath(
        readNumber('cx') - radiusX,
        readNumber('cy') - radiusY,
        2 * radiusX,
        2 * radiusY,
        radiusX,
        radiusY,
      );
    }
    default:
      throw new Error(`tagName is not an SVG shape: ${tagName}`);
  }
}
