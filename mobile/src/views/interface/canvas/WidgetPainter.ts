import { DrawList } from '@glowsmith/engine/render/2d/DrawList';
import { WidgetDrawer } from '@glowsmith/engine/ui/drawing/WidgetDrawer';
import type { InterfaceScreen } from '@glowsmith/engine/ui/layout/interfaceScreen';
import type { ThemeStyles } from '@glowsmith/engine/ui/themes/ThemeStyles';
import type { WidgetNode } from '@glowsmith/engine/ui/WidgetNode';
import type { SkCanvas } from '@shopify/react-native-skia';

import { paintDrawList } from '~/graphics/skia/paintDrawList';
import type { TextureCache } from '~/graphics/skia/TextureCache';

import { rasterizeVector } from './rasterizeVector';

/** Paints laid-out widgets on Skia, from the same draw list as the player. */
export class WidgetPainter {
  private readonly list = new DrawList(1);
  private readonly drawer: WidgetDrawer;

  constructor(private readonly textures: TextureCache) {
    this.drawer = new WidgetDrawer({
      measureLine: textures.textRasterizer.measureLine,
      rasterizeVector,
    });
  }

  /**
   * The canvas's origin is the screen's top left corner, and `pixelRatio` is the number of bitmap pixels in
   * one of its units. Returns false if an image is still loading.
   */
  paintWidgets(
    canvas: SkCanvas,
    { root, screen }: { root: WidgetNode; screen: InterfaceScreen },
    styles: ThemeStyles,
    pixelRatio: number,
  ): boolean {
    const { list } = this;
    list.clear();
    list.view.pixelsPerUnit = pixelRatio;
    this.drawer.drawWidgets(list, root, screen, styles);
    canvas.save();
    canvas.translate(screen.viewport.x, screen.viewport.y + screen.viewport.height);
    canvas.scale(1, -1);
    const isComplete = paintDrawList(canvas, list, this.textures);
    canvas.restore();
    return isComplete;
  }
}
