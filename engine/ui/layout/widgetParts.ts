import type { WidgetProps } from '../../catalog/elements/widget';
import { clamp } from '../../runtime/vectorMath';
import type { WidgetNode } from '../WidgetNode';
import type { ScreenRectangle } from './rectangles';
import { setRectangle } from './rectangles';

const MENU_GAP = 20;
/** As a fraction of the joystick's diameter. */
export const JOYSTICK_KNOB_SIZE = 0.44;
/** The space beside the text of a button or a text input, as a fraction of its font size. */
export const TEXT_PADDING = 0.55;

/** Returns where `value` lies between the minimum and the maximum, from 0 to 1. */
export function getValueFraction({ value, minValue, maxValue }: WidgetProps): number {
  return maxValue === minValue ? 0 : clamp((value - minValue) / (maxValue - minValue), 0, 1);
}

export function getMenuItemFrame(
  result: ScreenRectangle,
  node: WidgetNode,
  index: number,
): ScreenRectangle {
  const { x, y, width, height } = node.frame;
  const { isHorizontal } = node.props;
  const pitch = ((isHorizontal ? width : height) + MENU_GAP) / node.listItems().length;
  return isHorizontal
    ? setRectangle(result, x + index * pitch, y, pitch - MENU_GAP, height)
    : setRectangle(result, x, y + index * pitch, width, pitch - MENU_GAP);
}

/** Returns the distance from a joystick's centre at which it is fully deflected. */
export function getJoystickTravel({ width, height }: ScreenRectangle): number {
  return Math.min(width, height) * 0.35;
}

export function getSliderKnobSize({ width, height }: ScreenRectangle): number {
  return Math.min(height * 0.8, width / 2);
}
