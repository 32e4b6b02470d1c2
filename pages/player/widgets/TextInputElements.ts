import type { GameInterface } from '@glowsmith/engine/runtime/ui/GameInterface';
import type { GameWidget } from '@glowsmith/engine/runtime/ui/GameWidget';
import { convertToScreenPixels } from '@glowsmith/engine/ui/layout/interfaceScreen';
import { createRectangle } from '@glowsmith/engine/ui/layout/rectangles';
import { TEXT_PADDING } from '@glowsmith/engine/ui/layout/widgetParts';
import type { ThemeStyles } from '@glowsmith/engine/ui/themes/ThemeStyles';

import { getCssFont } from '../text/fonts';

const MAX_INPUT_LENGTH = 200;

const pixelFrame = createRectangle();

function isEditable(gameInterface: GameInterface, widget: GameWidget): boolean {
  const { props, frame } = widget;
  if (props.widget !== 'textInput' || props.isDisabled) return false;
  return (
    gameInterface.findTouchedWidget(frame.x + frame.width / 2, frame.y + frame.height / 2) ===
    widget
  );
}

function createInput(widget: GameWidget): HTMLInputElement {
  const input = Object.assign(document.createElement('input'), {
    maxLength: MAX_INPUT_LENGTH,
    dir: 'auto',
    enterKeyHint: 'done',
    autocomplete: 'off',
  });
  input.setAttribute('aria-label', widget.props.placeholder || widget.entity.name);
  // The page captures every pointer that reaches it, which would take the focus away.
  input.addEventListener('pointerdown', (event) => event.stopPropagation());
  input.addEventListener('input', () => widget.changeValue(input.value));
  input.addEventListener('keydown', ({ key }) => key === 'Enter' && input.blur());
  document.body.append(input);
  return input;
}

/**
 * Keeps a real input element above each text input widget, because a phone opens its keyboard only
 * for a touch on one. The element is transparent until it has the focus.
 */
export class TextInputElements {
  private readonly inputsByWidget = new Map<GameWidget, HTMLInputElement>();
  private readonly appliedCss = new WeakMap<HTMLInputElement, string>();

  update(gameInterface: GameInterface, styles: ThemeStyles): void {
    for (let index = 0; index < gameInterface.widgets.length; index += 1) {
      const widget = gameInterface.widgets[index];
      if (!this.inputsByWidget.has(widget) && isEditable(gameInterface, widget))
        this.inputsByWidget.set(widget, createInput(widget));
    }
    if (this.inputsByWidget.size === 0) return;
    for (const [widget, input] of this.inputsByWidget) {
      if (isEditable(gameInterface, widget)) this.placeInput(input, widget, gameInterface, styles);
      else this.removeInput(widget);
    }
  }

  clear(): void {
    for (const widget of this.inputsByWidget.keys()) this.removeInput(widget);
  }

  private removeInput(widget: GameWidget): void {
    this.inputsByWidget.get(widget)?.remove();
    this.inputsByWidget.delete(widget);
    widget.isEditing = false;
  }

  private placeInput(
    input: HTMLInputElement,
    widget: GameWidget,
    gameInterface: GameInterface,
    styles: ThemeStyles,
  ): void {
    const { props } = widget;
    const screen = gameInterface.getScreen();
    const { x, y, width, height } = convertToScreenPixels(pixelFrame, screen, widget.frame);
    widget.isEditing = document.activeElement === input;
    if (!widget.isEditing && input.value !== props.text) input.value = props.text;
    const css = `position: fixed; left: ${x}px; top: ${y}px; width: ${width}px; height: ${height}px; box-sizing: border-box;
      padding: 0 ${TEXT_PADDING}em; border: 0; outline: 0; background: none; user-select: text; -webkit-user-select: text;
      font: ${getCssFont(styles.getFont(props, 'body'), props.fontSize * screen.scale)};
      color: ${styles.surfaces.inset.contentColor}; opacity: ${Number(widget.isEditing)}`;
    if (this.appliedCss.get(input) === css) return;
    this.appliedCss.set(input, css);
    input.style.cssText = css;
  }
}
