import type { WidgetProps, WidgetType } from '../catalog/elements/widget';
import type { VariableValue } from '../project/records/variable';
import { convertToBoolean, convertToNumber, convertToText } from '../runtime/Variable';

interface BoundProp {
  name: keyof WidgetProps;
  convertValue(value: VariableValue): boolean | number | string;
}

const NUMBER_PROP: BoundProp = {
  name: 'value',
  convertValue: (value) => (Array.isArray(value) ? value.length : convertToNumber(value)),
};

/** The prop that follows a bound variable. A text and a button have none: they format their label. */
export const BOUND_PROPS: Partial<Record<WidgetType, BoundProp>> = {
  toggle: { name: 'isOn', convertValue: convertToBoolean },
  textInput: { name: 'text', convertValue: convertToText },
  menu: NUMBER_PROP,
  slider: NUMBER_PROP,
  progressBar: NUMBER_PROP,
};

export function getBoundProps(widget: WidgetType, value: VariableValue): Partial<WidgetProps> {
  const boundProp = BOUND_PROPS[widget];
  return boundProp ? { [boundProp.name]: boundProp.convertValue(value) } : {};
}
