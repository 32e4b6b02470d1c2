import type { WidgetIcon } from '../../catalog/elements/widget';
import type { ProjectReader, Transaction } from '../../project/ProjectReader';
import type { WidgetDescription, WidgetRecord } from './widgetEdits';
import { addWidget } from './widgetEdits';

export interface ScreenControl {
  widget: 'joystick' | 'button';
  inputAction: string;
  /** The element's name. By default it is the name of the input action. */
  name?: string;
  icon?: WidgetIcon;
}

const MARGIN = { x: 60, y: 60 };
const BUTTON_SIZE = 200;
const BUTTON_PITCH = 230;
/** The height that a joystick takes in its corner. */
const JOYSTICK_PITCH = 340;
const ICONS_BY_ACTION: Record<string, WidgetIcon | undefined> = {
  jump: 'arrowUp',
  fire: 'crosshair',
};

/**
 * `others` are the controls that exist. The first joystick goes to the bottom left corner and the
 * second to the bottom right. Buttons fill the bottom right in rows of two, above any joystick there.
 */
export function describeScreenControl(
  { widget, inputAction, name = inputAction, icon }: ScreenControl,
  others: readonly WidgetDescription['props'][],
): WidgetDescription {
  const joystickCount = others.filter((other) => other.widget === 'joystick').length;
  const buttonCount = others.length - joystickCount;
  const common = { widget, inputAction, margin: MARGIN };
  if (widget === 'joystick') {
    const buttonRowsHeight = Math.ceil(buttonCount / 2) * BUTTON_PITCH;
    return {
      name,
      props:
        joystickCount === 0
          ? { ...common, anchor: 'bottomLeft' }
          : {
              ...common,
              anchor: 'bottomRight',
              offset: { x: 0, y: 0 - buttonRowsHeight - (joystickCount - 1) * JOYSTICK_PITCH },
            },
    };
  }
  const joysticksHeight = Math.max(0, joystickCount - 1) * JOYSTICK_PITCH;
  const offset = {
    x: 0 - (buttonCount % 2) * BUTTON_PITCH,
    y: 0 - Math.floor(buttonCount / 2) * BUTTON_PITCH - joysticksHeight,
  };
  return {
    name,
    props: {
      ...common,
      variant: 'overlay',
      icon: icon ?? ICONS_BY_ACTION[inputAction] ?? 'bolt',
      anchor: 'bottomRight',
      size: { x: BUTTON_SIZE, y: BUTTON_SIZE },
      offset,
    },
  };
}

function listScreenControls(reader: ProjectReader, sceneId: string): WidgetRecord[] {
  return reader
    .listInContainer('element', sceneId)
    .filter(
      (element): element is WidgetRecord =>
        element.kind === 'ui' && element.props.inputAction !== '',
    );
}

/** Adds each control whose input action has no widget in the scene yet, and returns the new widgets. */
export function addScreenControls(
  transaction: Transaction,
  sceneId: string,
  controls: readonly ScreenControl[],
): WidgetRecord[] {
  const existingProps = listScreenControls(transaction, sceneId).map(({ props }) => props);
  return controls.flatMap((control) => {
    if (
      control.inputAction === '' ||
      existingProps.some(({ inputAction }) => inputAction === control.inputAction)
    )
      return [];
    const widget = addWidget(transaction, sceneId, describeScreenControl(control, existingProps));
    existingProps.push(widget.props);
    return widget;
  });
}
