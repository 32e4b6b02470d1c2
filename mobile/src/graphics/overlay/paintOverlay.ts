import { getPointTowards } from '@glowsmith/engine/editor/geometry/screenPoints';
import type {
  HandleRole,
  LineRole,
  OverlayIcon,
  OverlayShape,
} from '@glowsmith/engine/editor/overlay/overlayShapes';
import type { Vector2 } from '@glowsmith/engine/project/primitives';
import type { SkCanvas } from '@shopify/react-native-skia';
import { PaintStyle, Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';

import type { IconName } from '~/atoms/iconPaths';
import { getIconPathData } from '~/atoms/iconPaths';

import { withDisposal } from '../skia/skiaImages';

const ICON_NAMES: Record<OverlayIcon, IconName> = {
  light: 'lightbulb',
  sun: 'sun',
  camera: 'video',
  particles: 'sparkles',
  empty: 'crosshair',
};

interface PathStyle {
  color: string;
  /** A fill has no width. */
  width?: number;
  isDashed?: boolean;
}

// The overlay lies on game art, not on the app's surfaces, so its colours are the same in both themes.
const ACCENT = '#87FBFF';
const DARK = '#0B1218';
/** A dark edge keeps a bright line visible on a bright scene. */
const HALO = `${DARK}73`;

const LINE_STYLES: Record<HandleRole, PathStyle & { width: number }> = {
  x: { color: '#FF4D62', width: 3 },
  y: { color: '#17C673', width: 3 },
  z: { color: '#3D8BFF', width: 3 },
  selection: { color: ACCENT, width: 1.5 },
  marquee: { color: ACCENT, width: 1.5, isDashed: true },
  collider: { color: '#5EE6A3', width: 1.5 },
  joint: { color: '#FFC857', width: 2, isDashed: true },
  path: { color: '#C3A2FF', width: 2.5 },
  light: { color: '#FFE9A8', width: 1, isDashed: true },
};

const ARROW_HEAD_LENGTH = 18;
const HANDLE_RADIUS = 9;
const ICON_RADIUS = 15;

function formatPolyline(points: readonly Vector2[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;
}

function formatCircle({ x, y }: Vector2, radius: number): string {
  return `${formatPolyline([{ x: x - radius, y }])}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;
}

/** Paints SVG path data once with each style, in order. */
function paintPath(canvas: SkCanvas, pathData: string, styles: readonly PathStyle[]): void {
  const path = Skia.Path.MakeFromSVGString(pathData);
  if (!path) return;
  for (const { color, width, isDashed } of styles) {
    withDisposal(Skia.Paint(), (paint) => {
      paint.setAntiAlias(true);
      paint.setColor(Skia.Color(color));
      paint.setStyle(width ? PaintStyle.Stroke : PaintStyle.Fill);
      paint.setStrokeWidth(width ?? 0);
      paint.setStrokeJoin(StrokeJoin.Round);
      paint.setStrokeCap(isDashed ? StrokeCap.Butt : StrokeCap.Round);
      if (isDashed)
        withDisposal(Skia.PathEffect.MakeDash([7, 5]), (effect) => paint.setPathEffect(effect));
      canvas.drawPath(path, paint);
    });
  }
  path.dispose();
}

function listLineStyles(role: LineRole, gridColor: string): PathStyle[] {
  if (role === 'grid' || role === 'gridAxis')
    return [{ color: gridColor + (role === 'grid' ? '12' : '33'), width: 1 }];
  if (role === 'camera') return [{ color: `${gridColor}99`, width: 1.25, isDashed: true }];
  const style = LINE_STYLES[role];
  const fill = role === 'marquee' ? [{ color: `${ACCENT}26` }] : [];
  return [...fill, { ...style, color: HALO, width: style.width + 1.5 }, style];
}

function paintArrow(
  canvas: SkCanvas,
  start: Vector2,
  end: Vector2,
  { color, width }: PathStyle,
): void {
  const base = getPointTowards(end, start, ARROW_HEAD_LENGTH);
  const [sideX, sideY] = [(end.y - base.y) / 2, (base.x - end.x) / 2];
  const head = formatPolyline([
    end,
    { x: base.x + sideX, y: base.y + sideY },
    { x: base.x - sideX, y: base.y - sideY },
  ]);
  paintPath(canvas, `${formatPolyline([start, base])}${head}z`, [
    { color: '#FFFFFF99', width: 5 },
    { color, width },
    { color },
  ]);
}

function paintHandle(
  canvas: SkCanvas,
  { center, form, isActive }: Extract<OverlayShape, { type: 'handle' }>,
  color: string,
): void {
  const start = formatPolyline([center]);
  if (form === 'dot')
    return paintPath(canvas, formatCircle(center, 2.5), [
      { color: HALO, width: 2 },
      { color: '#FFFFFF' },
    ]);
  if (form === 'plus') {
    paintPath(canvas, formatCircle(center, HANDLE_RADIUS), [{ color: `${DARK}CC` }]);
    return paintPath(canvas, `${start}m-4 0h8m-4 -4v8`, [{ color, width: 2 }]);
  }
  const outline =
    form === 'square'
      ? `${start}m-7 -7h14v14h-14z`
      : formatCircle(center, isActive ? HANDLE_RADIUS + 3 : HANDLE_RADIUS);
  paintPath(canvas, outline, [
    { color: HALO, width: 6 },
    { color: '#FFFFFF', width: 4 },
    { color: isActive ? DARK : color },
  ]);
}

function paintIcon(
  canvas: SkCanvas,
  { icon, center, isSelected }: Extract<OverlayShape, { type: 'icon' }>,
): void {
  const color = isSelected ? ACCENT : '#E9F3F7';
  paintPath(canvas, formatCircle(center, ICON_RADIUS), [
    { color: `${DARK}D9` },
    { color: isSelected ? ACCENT : '#FFFFFF40', width: isSelected ? 2 : 1 },
  ]);
  canvas.save();
  canvas.translate(center.x - 9, center.y - 9);
  canvas.scale(0.75, 0.75);
  paintPath(canvas, getIconPathData(ICON_NAMES[icon]), [{ color, width: 2 }]);
  canvas.restore();
}

/** `gridColor` is `#RRGGBB`. */
export function paintOverlay(
  canvas: SkCanvas,
  shapes: readonly OverlayShape[],
  gridColor: string,
): void {
  for (const shape of shapes) {
    if (shape.type === 'icon') paintIcon(canvas, shape);
    else if (shape.type === 'arrow')
      paintArrow(canvas, shape.start, shape.end, LINE_STYLES[shape.role]);
    else if (shape.type === 'handle') paintHandle(canvas, shape, LINE_STYLES[shape.role].color);
    else if (shape.polylines.length > 0)
      paintPath(
        canvas,
        shape.polylines.map(formatPolyline).join(''),
        listLineStyles(shape.role, gridColor),
      );
  }
}
