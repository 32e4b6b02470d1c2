import type { WidgetIcon, WidgetType } from '@glowsmith/engine/catalog/elements/widget';

import type { IconName } from '~/atoms/Icon';

export const ICONS_BY_WIDGET_TYPE: Record<WidgetType, IconName> = {
  container: 'square-dashed',
  panel: 'panel-top',
  text: 'type',
  image: 'image',
  button: 'mouse-pointer-click',
  menu: 'list',
  toggle: 'toggle-right',
  slider: 'sliders-horizontal',
  textInput: 'text-cursor-input',
  progressBar: 'battery-medium',
  joystick: 'joystick',
  minimap: 'map',
};

/** The app's icon for each icon that a game can draw. */
export const APP_ICON_NAMES: Record<WidgetIcon, IconName> = {
  none: 'ban',
  play: 'play',
  pause: 'pause',
  restart: 'rotate-ccw',
  home: 'house',
  settings: 'settings',
  close: 'x',
  check: 'check',
  plus: 'plus',
  arrowUp: 'arrow-up',
  arrowDown: 'arrow-down',
  arrowLeft: 'arrow-left',
  arrowRight: 'arrow-right',
  crosshair: 'crosshair',
  bolt: 'zap',
  sword: 'sword',
  shield: 'shield',
  heart: 'heart',
  star: 'star',
  gem: 'gem',
  trophy: 'trophy',
  clock: 'clock',
  speaker: 'volume-2',
  picture: 'image',
};
