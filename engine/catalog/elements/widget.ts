import type { PropertyValues } from '../propertyDeclarations';
import { definePropertySet } from '../propertyDeclarations';
import { buttonStyleSchema } from './boxStyle';
import { FONT_FAMILIES, FRACTION, LENGTH_LIMITS } from './sharedProperties';

export const WIDGET_TYPES = [
  'container',
  'panel',
  'text',
  'image',
  'button',
  'menu',
  'toggle',
  'slider',
  'textInput',
  'progressBar',
  'joystick',
  'minimap',
] as const;
export type WidgetType = (typeof WIDGET_TYPES)[number];

/** In reading order: three rows of three. */
export const ANCHORS = [
  'topLeft',
  'top',
  'topRight',
  'left',
  'center',
  'right',
  'bottomLeft',
  'bottom',
  'bottomRight',
] as const;
export type Anchor = (typeof ANCHORS)[number];

const WIDGET_ICONS = [
  'none',
  'play',
  'pause',
  'restart',
  'home',
  'settings',
  'close',
  'check',
  'plus',
  'arrowUp',
  'arrowDown',
  'arrowLeft',
  'arrowRight',
  'crosshair',
  'bolt',
  'sword',
  'shield',
  'heart',
  'star',
  'gem',
  'trophy',
  'clock',
  'speaker',
  'picture',
] as const;
export type WidgetIcon = (typeof WIDGET_ICONS)[number];

export const MIN_WIDGET_LENGTH = 8;
export const MAX_WIDGET_LENGTH = 4000;

const WHEN_GROUP = { widget: ['container', 'panel'] } as const;
const WHEN_ARRANGED = { ...WHEN_GROUP, layout: ['row', 'column', 'grid', 'scroll'] } as const;
const WHEN_BUTTON = { widget: ['button'] } as const;
const WHEN_PICTURE = { widget: ['image', 'button'] } as const;
const WHEN_LETTERED = { widget: ['text', 'button', 'menu', 'toggle', 'textInput'] } as const;
const WHEN_RANGED = { widget: ['slider', 'progressBar'] } as const;
const WHEN_MINIMAP = { widget: ['minimap'] } as const;
const SPACE = { type: 'number', min: 0, max: MAX_WIDGET_LENGTH, step: 1 } as const;

/** Lengths are in interface units, 900 of which span the short side of the design resolution. y points down. */
export const widgetProperties = definePropertySet({
  key: 'widget',
  icon: 'panels-top-left',
  properties: {
    widget: { type: 'option', default: 'panel', options: WIDGET_TYPES },
    // {value} stands for the value of `variable`.
    text: {
      type: 'text',
      default: '',
      isMultiline: true,
      visibleWhen: { widget: ['text', 'button', 'toggle', 'textInput'] },
    },
    placeholder: { type: 'text', default: '', visibleWhen: { widget: ['textInput'] } },
    // One item on each line.
    items: { type: 'text', default: '', isMultiline: true, visibleWhen: { widget: ['menu'] } },
    onClick: {
      type: 'option',
      default: 'none',
      options: [
        'none',
        'changeScene',
        'restartScene',
        'pause',
        'resume',
        'showPanel',
        'hidePanel',
        'togglePanel',
      ],
      visibleWhen: WHEN_BUTTON,
    },
    scene: {
      type: 'scene',
      default: null,
      visibleWhen: { ...WHEN_BUTTON, onClick: ['changeScene'] },
    },
    panel: {
      type: 'element',
      default: null,
      visibleWhen: {
        ...WHEN_BUTTON,
        onClick: ['pause', 'resume', 'showPanel', 'hidePanel', 'togglePanel'],
      },
    },
    inputAction: {
      type: 'inputAction',
      default: '',
      visibleWhen: { widget: ['button', 'joystick'] },
    },
    sound: {
      type: 'asset',
      assetType: 'sound',
      default: null,
      visibleWhen: { widget: ['button', 'menu', 'toggle'] },
    },
    variable: {
      type: 'variable',
      default: null,
      visibleWhen: {
        widget: ['text', 'button', 'menu', 'toggle', 'slider', 'textInput', 'progressBar'],
      },
    },
    isOn: { type: 'boolean', default: false, visibleWhen: { widget: ['toggle'] } },
    // A menu's value is the number of its selected item, from 1. A running toggle mirrors `isOn` as 0 or 1.
    value: {
      type: 'number',
      default: 0,
      step: 1,
      visibleWhen: { widget: ['slider', 'progressBar', 'menu'] },
    },
    minValue: { type: 'number', default: 0, step: 1, visibleWhen: WHEN_RANGED },
    maxValue: { type: 'number', default: 100, step: 1, visibleWhen: WHEN_RANGED },
    valueStep: { type: 'number', default: 1, min: 0, visibleWhen: { widget: ['slider'] } },
    isDisabled: {
      type: 'boolean',
      default: false,
      visibleWhen: { widget: ['button', 'menu', 'toggle', 'slider', 'textInput', 'joystick'] },
    },
    // Without a target, a minimap is centred on the camera.
    mapTarget: { type: 'element', default: null, visibleWhen: WHEN_MINIMAP },
    mapRange: { type: 'number', default: 20, ...LENGTH_LIMITS, step: 1, visibleWhen: WHEN_MINIMAP },
    terrainTag: { type: 'tag', default: 'ground', visibleWhen: WHEN_MINIMAP },
    dangerTag: { type: 'tag', default: 'enemy', visibleWhen: WHEN_MINIMAP },
    goalTag: { type: 'tag', default: 'pickup', visibleWhen: WHEN_MINIMAP },

    variant: {
      type: 'option',
      default: 'primary',
      options: ['primary', 'secondary', 'overlay'],
      visibleWhen: { widget: ['panel', 'button'] },
    },
    // Replaces the theme's look of a button.
    buttonStyle: {
      type: 'custom',
      default: null,
      schema: buttonStyleSchema.nullable(),
      editor: 'buttonStyle',
      visibleWhen: WHEN_BUTTON,
    },
    // An image replaces the icon.
    image: { type: 'asset', assetType: 'image', default: null, visibleWhen: WHEN_PICTURE },
    icon: { type: 'option', default: 'none', options: WIDGET_ICONS, visibleWhen: WHEN_PICTURE },
    imageFit: {
      type: 'option',
      default: 'contain',
      options: ['contain', 'cover', 'stretch'],
      visibleWhen: { widget: ['image'] },
    },
    filtering: {
      type: 'option',
      default: 'smooth',
      options: ['smooth', 'pixel'],
      visibleWhen: { widget: ['image'] },
    },
    textRole: {
      type: 'option',
      default: 'body',
      options: ['body', 'title', 'outlined'],
      visibleWhen: { widget: ['text'] },
    },
    fontFamily: {
      type: 'option',
      default: 'theme',
      options: ['theme', ...FONT_FAMILIES],
      visibleWhen: WHEN_LETTERED,
    },
    font: { type: 'asset', assetType: 'font', default: null, visibleWhen: WHEN_LETTERED },
    fontSize: {
      type: 'number',
      default: 44,
      min: 4,
      max: 600,
      step: 1,
      visibleWhen: WHEN_LETTERED,
    },
    textAlign: {
      type: 'option',
      default: 'center',
      options: ['left', 'center', 'right'],
      visibleWhen: { widget: ['text'] },
    },
    isHorizontal: { type: 'boolean', default: false, visibleWhen: { widget: ['menu'] } },
    // On a bar, a tint other than white replaces the theme's colour of the filled part.
    tint: { type: 'color', default: '#FFFFFF' },
    opacity: { ...FRACTION, default: 1 },

    layout: {
      type: 'option',
      default: 'free',
      options: ['free', 'row', 'column', 'grid', 'scroll'],
      visibleWhen: WHEN_GROUP,
    },
    padding: { ...SPACE, default: 0, visibleWhen: WHEN_GROUP },
    gap: { ...SPACE, default: 24, visibleWhen: WHEN_ARRANGED },
    columnCount: {
      type: 'number',
      default: 3,
      min: 1,
      max: 32,
      isInteger: true,
      visibleWhen: { ...WHEN_GROUP, layout: ['grid'] },
    },
    alignment: {
      type: 'option',
      default: 'center',
      options: ['start', 'center', 'end'],
      visibleWhen: { ...WHEN_GROUP, layout: ['row', 'column'] },
    },
    fitsContent: {
      type: 'boolean',
      default: false,
      visibleWhen: { ...WHEN_GROUP, layout: ['row', 'column'] },
    },

    anchor: { type: 'option', default: 'center', options: ANCHORS },
    offset: { type: 'vector2', default: { x: 0, y: 0 }, step: 1 },
    size: {
      type: 'vector2',
      default: { x: 400, y: 400 },
      min: MIN_WIDGET_LENGTH,
      max: MAX_WIDGET_LENGTH,
      step: 1,
    },
    fill: { type: 'option', default: 'none', options: ['none', 'width', 'height', 'both'] },
    margin: { type: 'vector2', default: { x: 0, y: 0 }, min: 0, max: MAX_WIDGET_LENGTH, step: 1 },
    usesSafeArea: { type: 'boolean', default: true },
  },
});
export type WidgetProps = PropertyValues<typeof widgetProperties>;
