import type { DrawList } from '../../render/2d/DrawList';
import type { InterfaceScreen } from '../layout/interfaceScreen';
import type { ThemeStyles } from '../themes/ThemeStyles';
import type { WidgetNode } from '../WidgetNode';
import { drawJoystick, drawProgressBar, drawSlider, drawToggle } from './drawGauges';
import {
  drawButton,
  drawImageWidget,
  drawMenu,
  drawTextInput,
  drawTextWidget,
  findBackgroundContentColor,
} from './drawLabels';
import { MinimapPainter } from './MinimapPainter';
import type { WidgetRasterizer } from './vectorImage';
import { WHITE, WidgetCanvas } from './WidgetCanvas';
import { createRectangle, setRectangle } from '../layout/rectangles';

const SCROLL_BAR_WIDTH = 7;
const SCROLL_BAR_INSET = 24;
const SCROLL_BAR_OPACITY = 0.4;

const scrollBarFrame = createRectangle();

/** Draws laid-out widgets into a draw list, for the editor and the player alike. It keeps their bitmaps between frames. */
export class WidgetDrawer {
  private readonly canvas: WidgetCanvas;
  private readonly minimaps: MinimapPainter;

  constructor(rasterizer: WidgetRasterizer) {
    this.canvas = new WidgetCanvas(rasterizer);
    this.minimaps = new MinimapPainter(this.canvas);
  }

  /** The list's units are screen pixels from the viewport's bottom left, as `beginOverlay` sets them. */
  drawWidgets(
    list: DrawList,
    root: WidgetNode,
    screen: InterfaceScreen,
    styles: ThemeStyles,
  ): void {
    this.canvas.begin(list, screen);
    this.drawChildren(root, styles);
  }

  private drawChildren(parent: WidgetNode, styles: ThemeStyles): void {
    for (let index = 0; index < parent.stackedChildren.length; index += 1) {
      const node = parent.stackedChildren[index];
      if (!node.isVisible) continue;
      this.canvas.setClip(node.clip);
      this.canvas.setTint(node.props.tint, node.props.opacity);
      this.drawWidget(node, styles);
      this.drawChildren(node, styles);
      if (node.maxScrollOffset > 0) this.drawScrollBar(node, styles);
    }
  }

  private drawWidget(node: WidgetNode, styles: ThemeStyles): void {
    const { canvas } = this;
    const { widget, variant } = node.props;
    switch (widget) {
      case 'container':
        return;
      case 'panel':
        if (variant === 'overlay')
          return canvas.fillRectangle(node.frame, styles.theme.text.backdropColor);
        return canvas.drawBox(
          styles.surfaces[variant === 'primary' ? 'panel' : 'inset'],
          node.frame,
        );
      case 'text':
        return drawTextWidget(canvas, styles, node);
      case 'image':
        return drawImageWidget(canvas, styles, node);
      case 'button':
        return drawButton(canvas, styles, node);
      case 'menu':
        return drawMenu(canvas, styles, node);
      case 'toggle':
        return drawToggle(canvas, styles, node);
      case 'slider':
        return drawSlider(canvas, styles, node);
      case 'textInput':
        return drawTextInput(canvas, styles, node);
      case 'progressBar':
        return drawProgressBar(canvas, styles, node);
      case 'joystick':
        return drawJoystick(canvas, styles, node);
      case 'minimap':
        return this.minimaps.drawMinimap(styles, node);
    }
  }

  private drawScrollBar(node: WidgetNode, styles: ThemeStyles): void {
    const { frame, scrollOffset, maxScrollOffset } = node;
    const scale = (frame.height - 2 * SCROLL_BAR_INSET) / (frame.height + maxScrollOffset);
    const x = frame.x + frame.width - SCROLL_BAR_WIDTH - node.props.padding / 2;
    setRectangle(
      scrollBarFrame,
      x,
      frame.y + SCROLL_BAR_INSET + scrollOffset * scale,
      SCROLL_BAR_WIDTH,
      frame.height * scale,
    );
    this.canvas.setClip(node.clip);
    this.canvas.setTint(WHITE, node.props.opacity * SCROLL_BAR_OPACITY);
    this.canvas.fillRectangle(
      scrollBarFrame,
      findBackgroundContentColor(styles, node.children[0]) ?? WHITE,
    );
  }
}
