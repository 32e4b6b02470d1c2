import type { WidgetProps } from '../catalog/elements/widget';
import { splitLines } from '../math/textMetrics';
import type { VariableValue } from '../project/records/variable';
import { convertToText } from '../runtime/Variable';
import { createRectangle } from './layout/rectangles';

const VALUE_PLACEHOLDER = '{value}';

export type MarkerKind = 'terrain' | 'danger' | 'goal' | 'target';

/** Draws one marker. Its centre and size are fractions of the minimap's width, from its middle, with y down. */
export type MarkerPainter = (
  kind: MarkerKind,
  x: number,
  y: number,
  width: number,
  height: number,
) => void;

function formatLabel(template: string, value: VariableValue): string {
  const valueText = convertToText(value);
  return template.includes(VALUE_PLACEHOLDER)
    ? template.split(VALUE_PLACEHOLDER).join(valueText)
    : `${template} ${valueText}`.trim();
}

/** A widget as layout, drawing and hit testing see it. The editor builds it from a record, and a game from an entity. */
export class WidgetNode {
  parent: WidgetNode | null = null;
  /** In layout order. */
  children: WidgetNode[] = [];
  /** `children` from the back to the front. */
  stackedChildren: WidgetNode[] = [];
  isVisible = true;
  layer = 0;
  /** The value of the bound variable, or undefined if there is none. A list must not change in place. */
  boundValue: VariableValue | undefined;

  // Layout writes these, in interface units.
  readonly frame = createRectangle();
  /** The rectangle that the anchor refers to. */
  readonly area = createRectangle();
  readonly clip = createRectangle();
  maxScrollOffset = 0;

  // Touches write these.
  scrollOffset = 0;
  isPressed = false;
  /** The index of the menu item that the press began on. */
  pressedItemIndex = -1;
  /** From -1 to 1, with y up. */
  readonly stick = { x: 0, y: 0 };
  /** Set while the page's own input element shows the text. */
  isEditing = false;

  private readonly formatted = {
    template: '',
    value: undefined as VariableValue | undefined,
    text: '',
  };
  private parsedItems = { text: '', labels: [] as string[] };

  constructor(public props: WidgetProps) {}

  /** Returns `text` with the bound value in place of `{value}`, or after it if it has no such placeholder. */
  getLabel(): string {
    const {
      boundValue: value,
      props: { text: template },
    } = this;
    if (value === undefined) return template;
    const { formatted } = this;
    if (formatted.template !== template || formatted.value !== value) {
      formatted.template = template;
      formatted.value = value;
      formatted.text = formatLabel(template, value);
    }
    return formatted.text;
  }

  listItems(): readonly string[] {
    const text = this.props.items;
    if (this.parsedItems.text !== text)
      this.parsedItems = { text, labels: splitLines(text).filter((line) => line.trim() !== '') };
    return this.parsedItems.labels;
  }

  /** Draws a minimap's markers. Without a running game they are examples of each kind. */
  paintMarkers(paintMarker: MarkerPainter): void {
    paintMarker('terrain', -0.15, 0.18, 0.7, 0.12);
    paintMarker('terrain', 0.28, -0.12, 0.3, 0.08);
    paintMarker('goal', 0.28, -0.26, 0, 0);
    paintMarker('danger', -0.32, 0.04, 0, 0);
    paintMarker('target', 0, 0, 0, 0);
  }

  setChildren(children: WidgetNode[]): void {
    for (const child of children) child.parent = this;
    this.children = children;
    this.stackedChildren = [...children].sort((first, second) => first.layer - second.layer);
  }
}
