import type { WidgetType } from '../../catalog/elements/widget';
import { getLayout } from '../../ui/layout/anchors';
import { containsPoint, createRectangle, insetRectangle } from '../../ui/layout/rectangles';
import {
  getJoystickTravel,
  getMenuItemFrame,
  getSliderKnobSize,
} from '../../ui/layout/widgetParts';
import type { WidgetNode } from '../../ui/WidgetNode';
import { clamp } from '../vectorMath';
import { clickButton } from './clickButton';
import type { GameWidget } from './GameWidget';

/** In interface units. A finger may stray this far from a pressed widget. */
const TOUCH_SLOP = 30;
const JOYSTICK_DEAD_ZONE = 0.12;
/** The significant digits of a slider's value. */
const SLIDER_DIGIT_COUNT = 12;
/** 10^22 is the largest power of ten that a double holds exactly. */
const MAX_EXACT_EXPONENT = 22;
const DISPLAY_WIDGETS: readonly WidgetType[] = ['text', 'image', 'progressBar', 'minimap'];

const scratchFrame = createRectangle();

/** One finger on one widget. Positions are in interface units. */
export interface WidgetTouch {
  /** Also called for the press itself. */
  move(x: number, y: number): void;
  finish(isCanceled: boolean): void;
}

/** Whether the widget keeps a touch from reaching what is behind it. */
export function blocksTouches({ props }: WidgetNode): boolean {
  if (props.widget === 'container') return props.layout === 'scroll';
  return !DISPLAY_WIDGETS.includes(props.widget);
}

/** Returns the widget itself or its nearest ancestor that has content to scroll. */
export function findScroller(node: WidgetNode | null): WidgetNode | null {
  if (!node) return null;
  return getLayout(node.props) === 'scroll' && node.maxScrollOffset > 0
    ? node
    : findScroller(node.parent);
}

function playClickSound({ entity }: GameWidget): void {
  entity.world.game.playSound(entity.props.sound);
}

/** A touch that activates the widget if it lifts on `frame`. */
function createTapTouch(
  widget: GameWidget,
  getFrame: () => WidgetNode['frame'],
  activate: () => void,
): WidgetTouch {
  return {
    move(x, y) {
      widget.isPressed = containsPoint(insetRectangle(scratchFrame, getFrame(), -TOUCH_SLOP), x, y);
    },
    finish(isCanceled) {
      const isActivated = widget.isPressed && !isCanceled;
      widget.isPressed = false;
      if (!isActivated) return;
      playClickSound(widget);
      activate();
    },
  };
}

function createButtonTouch(widget: GameWidget): WidgetTouch {
  const { entity } = widget;
  const { input } = entity.world.game;
  const { inputAction } = entity.props;
  const tap = createTapTouch(
    widget,
    () => widget.frame,
    () => clickButton(entity),
  );
  input.setVirtualButton(inputAction, tap, true);
  return {
    move: tap.move,
    finish(isCanceled) {
      input.setVirtualButton(inputAction, tap, false);
      tap.finish(isCanceled);
    },
  };
}

function createMenuTouch(widget: GameWidget, x: number, y: number): WidgetTouch | null {
  const items = widget.listItems();
  const index = items.findIndex((_, itemIndex) =>
    containsPoint(getMenuItemFrame(scratchFrame, widget, itemIndex), x, y),
  );
  if (index < 0) return null;
  widget.pressedItemIndex = index;
  return createTapTouch(
    widget,
    () => getMenuItemFrame(scratchFrame, widget, index),
    () => {
      widget.entity.setProp('text', items[index]);
      widget.changeValue(index + 1);
    },
  );
}

/** Hides the binary rounding error of a step such as 0.1. Unlike `toPrecision`, it builds no string. */
function roundSliderValue(value: number): number {
  const integerDigitCount = Math.floor(Math.log10(Math.abs(value))) + 1;
  const scale = 10 ** clamp(SLIDER_DIGIT_COUNT - integerDigitCount, 0, MAX_EXACT_EXPONENT);
  return Math.round(value * scale) / scale;
}

function createSliderTouch(widget: GameWidget): WidgetTouch {
  return {
    move(x) {
      const {
        frame,
        props: { minValue, maxValue, valueStep },
      } = widget;
      const knobSize = getSliderKnobSize(frame);
      const fraction = clamp((x - frame.x - knobSize / 2) / (frame.width - knobSize), 0, 1);
      const distance = fraction * (maxValue - minValue);
      const steppedDistance =
        valueStep > 0 && fraction < 1 ? Math.round(distance / valueStep) * valueStep : distance;
      const value = roundSliderValue(
        clamp(
          minValue + steppedDistance,
          Math.min(minValue, maxValue),
          Math.max(minValue, maxValue),
        ),
      );
      widget.isPressed = true;
      if (value !== widget.props.value) widget.changeValue(value);
    },
    finish() {
      widget.isPressed = false;
    },
  };
}

function createJoystickTouch({ entity, frame, stick }: GameWidget): WidgetTouch {
  const { input } = entity.world.game;
  const { inputAction } = entity.props;
  return {
    move(x, y) {
      const travel = getJoystickTravel(frame);
      const offsetX = (x - frame.x - frame.width / 2) / travel;
      const offsetY = (frame.y + frame.height / 2 - y) / travel;
      const distance = Math.hypot(offsetX, offsetY);
      stick.x = offsetX / Math.max(1, distance);
      stick.y = offsetY / Math.max(1, distance);
      if (distance < JOYSTICK_DEAD_ZONE) input.setVirtualStick(inputAction, 0, 0);
      else input.setVirtualStick(inputAction, stick.x, stick.y);
    },
    finish() {
      stick.x = stick.y = 0;
      input.setVirtualStick(inputAction, 0, 0);
    },
  };
}

/** Returns null if the widget does not react to a press at this point. */
export function createWidgetTouch(widget: GameWidget, x: number, y: number): WidgetTouch | null {
  if (widget.props.isDisabled) return null;
  switch (widget.props.widget) {
    case 'button':
      return createButtonTouch(widget);
    case 'menu':
      return createMenuTouch(widget, x, y);
    case 'toggle':
      return createTapTouch(
        widget,
        () => widget.frame,
        () => widget.changeValue(!widget.props.isOn),
      );
    case 'slider':
      return createSliderTouch(widget);
    case 'joystick':
      return createJoystickTouch(widget);
    default:
      return null;
  }
}
