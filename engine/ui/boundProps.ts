import type { WidgetProps, WidgetType } from '../catalog/elements/widget';
import type { VariableValue } from '../project/records/variable';
import { convertToBoolean, convertToNumber, convertToText } from '../runtime/Variable';

/** Returns the props that follow a bound variable. A text and a button have none: they format their label. */
export function getBoundProps(widget: WidgetType, value: VariableValue): Partial<WidgetProps> {
  switch (widget) {
    case 'toggle':
      return { isOn: convertToBoolean(value) };
    case 'textInput':
      return { text: convertToText(value) };
    case 'menu':
    case 'slider':
    case 'progressBar':
      return { value: Array.isArray(value) ? value.length : convertToNumber(value) };
    default:
      return {};
  }
}
