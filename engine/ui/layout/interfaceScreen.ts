import type { Viewport, ViewSettings } from '../../math/CameraView';
import type { ScreenRectangle } from './rectangles';
import { createRectangle, intersectRectangles } from './rectangles';

/** The length in interface units of the design resolution's short side. */
const DESIGN_SHORT_SIDE = 900;

/** The strips of the screen that a notch or a system bar covers, in screen pixels. */
export interface SafeInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}
export const NO_INSETS: SafeInsets = { top: 0, right: 0, bottom: 0, left: 0 };

/** The space that widgets are laid out in. Its rectangles are in interface units from the viewport's top left. */
export interface InterfaceScreen {
  viewport: Viewport;
  /** Screen pixels in one interface unit. */
  scale: number;
  bounds: ScreenRectangle;
  safeArea: ScreenRectangle;
}

/** The whole design resolution always fits, even if the game's scaling mode crops the world. */
export function createInterfaceScreen(
  { designResolution }: ViewSettings,
  viewport: Viewport,
  insets: SafeInsets,
): InterfaceScreen {
  const { width, height } = designResolution;
  const scale =
    (Math.min(viewport.width / width, viewport.height / height) * Math.min(width, height)) /
    DESIGN_SHORT_SIDE;
  const bounds = createRectangle(0, 0, viewport.width / scale, viewport.height / scale);
  const safeArea = createRectangle(
    (insets.left - viewport.x) / scale,
    (insets.top - viewport.y) / scale,
    (viewport.width + 2 * viewport.x - insets.left - insets.right) / scale,
    (viewport.height + 2 * viewport.y - insets.top - insets.bottom) / scale,
  );
  return { viewport, scale, bounds, safeArea: intersectRectangles(safeArea, safeArea, bounds) };
}

/** Writes `frame` in screen pixels. */
export function convertToScreenPixels(
  result: ScreenRectangle,
  { viewport, scale }: InterfaceScreen,
  frame: ScreenRectangle,
): ScreenRectangle {
  result.x = viewport.x + frame.x * scale;
  result.y = viewport.y + frame.y * scale;
  result.width = frame.width * scale;
  result.height = frame.height * scale;
  return result;
}
