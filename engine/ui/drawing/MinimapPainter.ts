import type { BoxStyle } from '../../catalog/elements/boxStyle';
import { boxStyleProperties } from '../../catalog/elements/boxStyle';
import { getDefaultValues } from '../../catalog/propertyDeclarations';
import {
  centerRectangle,
  createRectangle,
  insetRectangle,
  intersectRectangles,
} from '../layout/rectangles';
import type { ThemeStyles } from '../themes/ThemeStyles';
import type { MarkerKind, MarkerPainter, WidgetNode } from '../WidgetNode';
import type { WidgetCanvas } from './WidgetCanvas';

const MARKER_COLORS: Record<MarkerKind, string> = {
  terrain: '#7C8BA1',
  danger: '#FF4D5E',
  goal: '#FFC933',
  target: '#FFFFFF',
};

const DOT: BoxStyle = {
  ...getDefaultValues(boxStyleProperties),
  shape: 'capsule',
  borderWidth: 2,
  borderColor: '#10141F',
};
const DOT_SIZE = 16;
const TARGET_DOT_SIZE = 22;
const MIN_TERRAIN_SIZE = 3;
const MAP_PADDING = 10;

export class MinimapPainter {
  private readonly mapFrame = createRectangle();
  private readonly markerFrame = createRectangle();

  constructor(private readonly canvas: WidgetCanvas) {}

  drawMinimap(styles: ThemeStyles, node: WidgetNode): void {
    const { inset } = styles.surfaces;
    this.canvas.drawBox(inset, node.frame);
    insetRectangle(this.mapFrame, node.frame, inset.borderWidth + MAP_PADDING);
    this.canvas.setClip(intersectRectangles(this.markerFrame, this.mapFrame, node.clip));
    node.paintMarkers(this.paintMarker);
  }

  private readonly paintMarker: MarkerPainter = (kind, x, y, width, height) => {
    const { canvas, mapFrame, markerFrame } = this;
    const scale = mapFrame.width;
    const centerX = mapFrame.x + mapFrame.width / 2 + x * scale;
    const centerY = mapFrame.y + mapFrame.height / 2 + y * scale;
    if (kind === 'terrain') {
      centerRectangle(
        markerFrame,
        centerX,
        centerY,
        Math.max(MIN_TERRAIN_SIZE, width * scale),
        Math.max(MIN_TERRAIN_SIZE, height * scale),
      );
      canvas.fillRectangle(markerFrame, MARKER_COLORS.terrain);
    } else {
      centerRectangle(
        markerFrame,
        centerX,
        centerY,
        kind === 'target' ? TARGET_DOT_SIZE : DOT_SIZE,
      );
      canvas.drawBox(DOT, markerFrame, MARKER_COLORS[kind]);
    }
  };
}
