/** Strings among `children` become text nodes, so a script's text is never parsed as HTML. */
export function createElement(
  tagName: 'div' | 'span' | 'button',
  className: string,
  ...children: (Node | string)[]
): HTMLElement {
  const element = document.createElement(tagName);
  element.className = className;
  element.append(...children);
  return element;
}

export function createHelpText(text: string): HTMLElement {
  const element = createElement('div', 'help-text', text);
  element.dir = 'auto';
  return element;
}
