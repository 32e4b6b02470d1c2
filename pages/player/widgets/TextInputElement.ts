import type { FontStyle } from '@glowsmith/engine/project/records/interfaceStyles';
import type { GameWidget } from '@glowsmith/engine/runtime/ui/GameWidget';
import type { InterfaceScreen } from '@glowsmith/engine/ui/layout/interfaceScreen';
import { convertToScreenPixels } from '@glowsmith/engine/ui/layout/interfaceScreen';
import {
  copyRectangle,
  createRectangle,
  isSameRectangle,
} from '@glowsmith/engine/ui/layout/rectangles';
import { TEXT_PADDING } from '@glowsmith/engine/ui/layout/widgetParts';
import type { ThemeStyles } from '@glowsmith/engine/ui/themes/ThemeStyles';

import { getCssFont } from '../text/fonts';

const MAX_INPUT_LENGTH = 200;
const INPUT_STYLE = `position: fixed; box-sizing: border-box; padding: 0 ${TEXT_PADDING}em; border: 0; outline: 0;
  background: none; user-select: text; -webkit-user-select: text; opacity: 0`;

const pixelFrame = createRectangle();

/**
 * A real input element above a text input widget, because a phone opens its keyboard only for a
 * touch on one. It is transparent until it has the focus.
 */
export class TextInputElement {
  private readonly input = Object.assign(document.createElement('input'), {
    maxLength: MAX_INPUT_LENGTH,
    dir: 'auto',
    enterKeyHint: 'done',
    autocomplete: 'off',
  });
  // What the element shows. A frame that changes none of these builds no string.
  private readonly appliedFrame = createRectangle();
  private appliedFont: FontStyle | null = null;
  private appliedFontSize = 0;
  /** Null once the player has typed. */
  private appliedText: string | null = null;

  constructor(
    readonly widget: GameWidget,
    private readonly styles: ThemeStyles,
  ) {
    const { input } = this;
    input.style.cssText = INPUT_STYLE;
    input.style.color = styles.surfaces.inset.contentColor;
    input.setAttribute('aria-label', widget.props.placeholder || widget.entity.name);
    // The page captures every pointer that reaches it, which would take the focus away.
    input.addEventListener('pointerdown', (event) => event.stopPropagation());
    input.addEventListener('input', () => {
      this.appliedText = null;
      widget.changeValue(input.value);
    });
    input.addEventListener('keydown', ({ key }) => key === 'Enter' && input.blur());
    document.body.append(input);
  }

  update(screen: InterfaceScreen): void {
    const { input, widget } = this;
    const { props } = widget;
    const isEditing = document.activeElement === input;
    if (isEditing !== widget.isEditing) input.style.opacity = isEditing ? '1' : '0';
    widget.isEditing = isEditing;
    if (!isEditing && this.appliedText !== props.text) input.value = this.appliedText = props.text;

    convertToScreenPixels(pixelFrame, screen, widget.frame);
    if (!isSameRectangle(pixelFrame, this.appliedFrame)) this.applyFrame();
    const font = this.styles.getFont(props, 'body');
    const fontSize = props.fontSize * screen.scale;
    if (font === this.appliedFont && fontSize === this.appliedFontSize) return;
    this.appliedFont = font;
    this.appliedFontSize = fontSize;
    input.style.font = getCssFont(font, fontSize);
  }

  remove(): void {
    this.input.remove();
    this.widget.isEditing = false;
  }

  private applyFrame(): void {
    const { x, y, width, height } = copyRectangle(this.appliedFrame, pixelFrame);
    const { style } = this.input;
    style.left = `${x}px`;
    style.top = `${y}px`;
    style.width = `${width}px`;
    style.height = `${height}px`;
  }
}
