import type { WidgetProps, WidgetType } from '../../catalog/elements/widget';
import { addElement } from '../../project/edits/elementEdits';
import type { Transaction } from '../../project/ProjectReader';
import type { ElementOfKind } from '../../project/records/element';

export type WidgetRecord = ElementOfKind<'ui'>;

/** A widget and its descendants, before they are added to a project. */
export interface WidgetDescription {
  name: string;
  props: Partial<WidgetProps> & { widget: WidgetType };
  visible?: boolean;
  layer?: number;
  children?: readonly WidgetDescription[];
}

/** What a widget of each type starts with. */
const INITIAL_PROPS: Record<WidgetType, Partial<WidgetProps>> = {
  container: { size: { x: 600, y: 480 } },
  panel: { size: { x: 680, y: 560 }, padding: 48 },
  text: { size: { x: 520, y: 80 } },
  image: { size: { x: 200, y: 200 } },
  button: { size: { x: 520, y: 124 } },
  menu: { size: { x: 520, y: 380 }, value: 1 },
  toggle: { size: { x: 520, y: 100 }, isOn: true },
  slider: { size: { x: 520, y: 100 }, value: 60 },
  textInput: { size: { x: 560, y: 112 } },
  progressBar: { size: { x: 440, y: 52 }, value: 70 },
  joystick: { size: { x: 300, y: 300 } },
  minimap: { size: { x: 280, y: 280 } },
};

export function getInitialProps(props: WidgetDescription['props']): Partial<WidgetProps> {
  return { ...INITIAL_PROPS[props.widget], ...props };
}

/** Adds a widget with its descendants after its siblings. Absent props suit the widget's type. */
export function addWidget(
  transaction: Transaction,
  containerId: string,
  { props, children = [], ...fields }: WidgetDescription,
  parentId: string | null = null,
): WidgetRecord {
  const widget = addElement(transaction, {
    kind: 'ui',
    containerId,
    parentId,
    ...fields,
    props: getInitialProps(props),
  });
  for (const child of children) addWidget(transaction, containerId, child, widget.id);
  return widget;
}
