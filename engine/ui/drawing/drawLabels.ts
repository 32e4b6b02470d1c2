import type { BoxStyle, ButtonState } from '../../catalog/elements/boxStyle';
import type { WidgetProps } from '../../catalog/elements/widget';
import type { TextAlignment } from '../../render/2d/textLayout';
import { findAsset } from '../../render/findAsset';
import type { ScreenRectangle } from '../layout/rectangles';
import {
  centerRectangle,
  copyRectangle,
  createRectangle,
  insetRectangle,
  setRectangle,
} from '../layout/rectangles';
import { getMenuItemFrame, TEXT_PADDING } from '../layout/widgetParts';
import type { FontRole, ThemeStyles } from '../themes/ThemeStyles';
import type { WidgetNode } from '../WidgetNode';
import type { WidgetCanvas } from './WidgetCanvas';
import { WHITE } from './WidgetCanvas';

/** As multiples of the font size. */
const ICON_SIZE = 1.15;
const ICON_GAP = 0.4;
/** As a fraction of the short side of a button without a label. */
const LONE_ICON_SIZE = 0.48;
const PLACEHOLDER_OPACITY = 0.55;

const boxFrame = createRectangle();
const labelFrame = createRectangle();
const iconFrame = createRectangle();

export function drawLabel(
  canvas: WidgetCanvas,
  styles: ThemeStyles,
  props: WidgetProps,
  text: string,
  role: FontRole,
  frame: ScreenRectangle,
  alignment: TextAlignment,
  color: string,
): void {
  const hasOwnColors = role === 'title' || role === 'outlined' || !!styles.findAssetFont(props);
  canvas.drawText(
    text,
    styles.getFont(props, role),
    props.fontSize,
    frame,
    alignment,
    hasOwnColors ? WHITE : color,
  );
}

/** Returns the colour that is legible on the nearest panel behind `node`, or null if it is directly above the game. */
export function findBackgroundContentColor(styles: ThemeStyles, node: WidgetNode): string | null {
  for (let ancestor = node.parent; ancestor; ancestor = ancestor.parent) {
    const { widget, variant } = ancestor.props;
    if (widget === 'panel' && variant !== 'overlay')
      return styles.surfaces[variant === 'primary' ? 'panel' : 'inset'].contentColor;
  }
  return null;
}

export function drawTextWidget(canvas: WidgetCanvas, styles: ThemeStyles, node: WidgetNode): void {
  const { props } = node;
  const color = props.tint === WHITE ? (findBackgroundContentColor(styles, node) ?? WHITE) : WHITE;
  drawLabel(
    canvas,
    styles,
    props,
    node.getLabel(),
    props.textRole,
    node.frame,
    props.textAlign,
    color,
  );
}

function drawPicture(
  canvas: WidgetCanvas,
  styles: ThemeStyles,
  props: WidgetProps,
  frame: ScreenRectangle,
  color: string,
): void {
  if (props.image)
    canvas.drawImage(
      findAsset(styles.reader, 'image', props.image),
      frame,
      props.imageFit,
      props.filtering,
    );
  else canvas.drawIcon(props.icon === 'none' ? 'picture' : props.icon, frame, color);
}

export function drawImageWidget(canvas: WidgetCanvas, styles: ThemeStyles, node: WidgetNode): void {
  const color =
    node.props.tint === WHITE ? (findBackgroundContentColor(styles, node) ?? WHITE) : WHITE;
  drawPicture(canvas, styles, node.props, node.frame, color);
}

/** Draws `box` at `boxFrame`, which sinks by the height that its shadow has lost against `restingBox`. */
function drawRaisedBox(canvas: WidgetCanvas, box: BoxStyle, restingBox: BoxStyle): void {
  boxFrame.y += restingBox.shadowOffset - box.shadowOffset;
  canvas.drawBox(box, boxFrame);
}

function getButtonState({ isDisabled }: WidgetProps, isPressed: boolean): ButtonState {
  if (isDisabled) return 'disabled';
  return isPressed ? 'pressed' : 'normal';
}

export function drawButton(canvas: WidgetCanvas, styles: ThemeStyles, node: WidgetNode): void {
  const { props } = node;
  const box = styles.getButtonBox(props, getButtonState(props, node.isPressed));
  const label = node.getLabel();
  const hasPicture = props.image !== null || props.icon !== 'none';
  copyRectangle(boxFrame, node.frame);
  drawRaisedBox(canvas, box, styles.getButtonBox(props, 'normal'));
  const centerX = boxFrame.x + boxFrame.width / 2;
  const centerY = boxFrame.y + boxFrame.height / 2;
  if (label === '') {
    centerRectangle(
      iconFrame,
      centerX,
      centerY,
      Math.min(boxFrame.width, boxFrame.height) * LONE_ICON_SIZE,
    );
    if (hasPicture) drawPicture(canvas, styles, props, iconFrame, box.contentColor);
    return;
  }
  const iconSpace = hasPicture ? props.fontSize * (ICON_SIZE + ICON_GAP) : 0;
  insetRectangle(
    labelFrame,
    boxFrame,
    Math.min(props.fontSize * TEXT_PADDING, boxFrame.width / 8),
    boxFrame.height / 8,
  );
  setRectangle(
    labelFrame,
    labelFrame.x + iconSpace,
    labelFrame.y,
    labelFrame.width - iconSpace,
    labelFrame.height,
  );
  drawLabel(canvas, styles, props, label, 'label', labelFrame, 'center', box.contentColor);
  if (!hasPicture) return;
  const labelWidth = canvas.measureText(
    label,
    styles.getFont(props, 'label'),
    props.fontSize,
    labelFrame,
  );
  const iconSize = props.fontSize * ICON_SIZE;
  centerRectangle(iconFrame, centerX - (labelWidth + iconSpace - iconSize) / 2, centerY, iconSize);
  drawPicture(canvas, styles, props, iconFrame, box.contentColor);
}

export function drawMenu(canvas: WidgetCanvas, styles: ThemeStyles, node: WidgetNode): void {
  const { props } = node;
  const items = node.listItems();
  for (let index = 0; index < items.length; index += 1) {
    const buttonStyle = styles.buttons[index + 1 === props.value ? 'primary' : 'secondary'];
    const box =
      buttonStyle[getButtonState(props, node.isPressed && index === node.pressedItemIndex)];
    getMenuItemFrame(boxFrame, node, index);
    drawRaisedBox(canvas, box, buttonStyle.normal);
    insetRectangle(labelFrame, boxFrame, props.fontSize * TEXT_PADDING, boxFrame.height / 8);
    drawLabel(canvas, styles, props, items[index], 'label', labelFrame, 'center', box.contentColor);
  }
}

export function drawTextInput(
  canvas: WidgetCanvas,
  styles: ThemeStyles,
  { props, frame, isEditing }: WidgetNode,
): void {
  const box = styles.surfaces[props.isDisabled ? 'disabled' : 'inset'];
  canvas.drawBox(box, frame);
  if (isEditing) return;
  if (props.text === '') canvas.setTint(props.tint, props.opacity * PLACEHOLDER_OPACITY);
  insetRectangle(labelFrame, frame, props.fontSize * TEXT_PADDING, frame.height / 8);
  drawLabel(
    canvas,
    styles,
    props,
    props.text || props.placeholder,
    'body',
    labelFrame,
    'left',
    box.contentColor,
  );
}
