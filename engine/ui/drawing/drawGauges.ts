import type { BoxStyle } from '../../catalog/elements/boxStyle';
import type { ScreenRectangle } from '../layout/rectangles';
import {
  centerRectangle,
  copyRectangle,
  createRectangle,
  insetRectangle,
  intersectRectangles,
  setRectangle,
} from '../layout/rectangles';
import {
  getJoystickTravel,
  getSliderKnobSize,
  getValueFraction,
  JOYSTICK_KNOB_SIZE,
} from '../layout/widgetParts';
import type { ThemeStyles } from '../themes/ThemeStyles';
import type { WidgetNode } from '../WidgetNode';
import { drawLabel, findBackgroundContentColor } from './drawLabels';
import type { WidgetCanvas } from './WidgetCanvas';
import { WHITE } from './WidgetCanvas';

const DISABLED_OPACITY = 0.45;
const BAR_GAP = 3;
/** As fractions of the widget's height. */
const SLIDER_TRACK_HEIGHT = 0.42;
const SWITCH_HEIGHT = 0.8;
const SWITCH_ASPECT_RATIO = 1.8;

const trackFrame = createRectangle();
const partFrame = createRectangle();
const barClip = createRectangle();

function getOpacity({ props }: WidgetNode): number {
  return props.opacity * (props.isDisabled ? DISABLED_OPACITY : 1);
}

function getBarInset({ borderWidth }: BoxStyle, { height }: ScreenRectangle): number {
  return Math.min(borderWidth + BAR_GAP, height / 4);
}

/** Draws `trackFrame`, filled up to `fraction`. The bar is clipped, not resized, so that one bitmap serves every value. */
function drawTrack(
  canvas: WidgetCanvas,
  styles: ThemeStyles,
  node: WidgetNode,
  fraction: number,
): void {
  const { inset, bar } = styles.surfaces;
  const { tint } = node.props;
  canvas.setTint(WHITE, getOpacity(node));
  canvas.drawBox(inset, trackFrame);
  if (fraction === 0) return;
  insetRectangle(partFrame, trackFrame, getBarInset(inset, trackFrame));
  copyRectangle(barClip, node.clip);
  if (fraction < 1) barClip.width = partFrame.x + partFrame.width * fraction - barClip.x;
  canvas.setClip(intersectRectangles(barClip, barClip, node.clip));
  canvas.drawBox(tint === WHITE ? bar : styles.neutralBar, partFrame, tint);
  canvas.setClip(node.clip);
}

export function drawProgressBar(canvas: WidgetCanvas, styles: ThemeStyles, node: WidgetNode): void {
  copyRectangle(trackFrame, node.frame);
  drawTrack(canvas, styles, node, getValueFraction(node.props));
}

export function drawSlider(canvas: WidgetCanvas, styles: ThemeStyles, node: WidgetNode): void {
  const { frame } = node;
  const knobSize = getSliderKnobSize(frame);
  const knobOffset = knobSize / 2 + (frame.width - knobSize) * getValueFraction(node.props);
  insetRectangle(trackFrame, frame, 0, (frame.height * (1 - SLIDER_TRACK_HEIGHT)) / 2);
  drawTrack(canvas, styles, node, knobOffset / frame.width);
  centerRectangle(
    partFrame,
    frame.x + knobOffset,
    frame.y + frame.height / 2,
    knobSize * (node.isPressed ? 1.15 : 1),
  );
  canvas.drawBox(styles.surfaces.knob, partFrame);
}

export function drawToggle(canvas: WidgetCanvas, styles: ThemeStyles, node: WidgetNode): void {
  const { frame, props } = node;
  const height = Math.min(frame.height * SWITCH_HEIGHT, frame.width / SWITCH_ASPECT_RATIO);
  const width = height * SWITCH_ASPECT_RATIO;
  const centerY = frame.y + frame.height / 2;
  centerRectangle(trackFrame, frame.x + frame.width - width / 2, centerY, width, height);
  drawTrack(canvas, styles, node, props.isOn ? 1 : 0);
  const knobX = trackFrame.x + (props.isOn ? width - height / 2 : height / 2);
  canvas.drawBox(
    styles.surfaces.knob,
    centerRectangle(partFrame, knobX, centerY, height * (node.isPressed ? 0.84 : 0.72)),
  );
  setRectangle(partFrame, frame.x, frame.y, frame.width - width - height / 4, frame.height);
  drawLabel(
    canvas,
    styles,
    props,
    props.text,
    'body',
    partFrame,
    'left',
    findBackgroundContentColor(styles, node) ?? WHITE,
  );
}

export function drawJoystick(canvas: WidgetCanvas, styles: ThemeStyles, node: WidgetNode): void {
  const { frame, stick } = node;
  const diameter = Math.min(frame.width, frame.height);
  const travel = getJoystickTravel(frame);
  const centerX = frame.x + frame.width / 2;
  const centerY = frame.y + frame.height / 2;
  canvas.setTint(node.props.tint, getOpacity(node));
  canvas.drawBox(styles.surfaces.control, centerRectangle(partFrame, centerX, centerY, diameter));
  centerRectangle(
    partFrame,
    centerX + stick.x * travel,
    centerY - stick.y * travel,
    diameter * JOYSTICK_KNOB_SIZE,
  );
  canvas.drawBox(styles.surfaces.knob, partFrame);
}
