import type { GameInterface } from '@glowsmith/engine/runtime/ui/GameInterface';
import type { GameWidget } from '@glowsmith/engine/runtime/ui/GameWidget';
import type { ThemeStyles } from '@glowsmith/engine/ui/themes/ThemeStyles';

import { TextInputElement } from './TextInputElement';

function isEditable(gameInterface: GameInterface, widget: GameWidget): boolean {
  const { props, frame } = widget;
  if (props.widget !== 'textInput' || props.isDisabled) return false;
  return (
    gameInterface.findTouchedWidget(frame.x + frame.width / 2, frame.y + frame.height / 2) ===
    widget
  );
}

/** Keeps a `TextInputElement` above each text input widget that a touch can reach. */
export class TextInputElements {
  private readonly elements: TextInputElement[] = [];

  update(gameInterface: GameInterface, styles: ThemeStyles): void {
    const { elements } = this;
    for (let index = 0; index < gameInterface.widgets.length; index += 1) {
      const widget = gameInterface.widgets[index];
      if (isEditable(gameInterface, widget) && !this.hasElement(widget))
        elements.push(new TextInputElement(widget, styles));
    }
    for (let index = elements.length - 1; index >= 0; index -= 1) {
      const element = elements[index];
      if (isEditable(gameInterface, element.widget)) element.update(gameInterface.getScreen());
      else elements.splice(index, 1)[0].remove();
    }
  }

  clear(): void {
    for (const element of this.elements.splice(0)) element.remove();
  }

  private hasElement(widget: GameWidget): boolean {
    for (let index = 0; index < this.elements.length; index += 1)
      if (this.elements[index].widget === widget) return true;
    return false;
  }
}
