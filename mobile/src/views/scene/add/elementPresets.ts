import { meshProperties } from '@glowsmith/engine/catalog/elements/mesh';
import type { ElementPreset } from '@glowsmith/engine/editor/commands/addCommands';
import type { CatalogLabels } from '@glowsmith/engine/locales/catalog/catalogLabels';
import type { ElementProps } from '@glowsmith/engine/catalog/elements/elementKinds';
import type { Dimension } from '@glowsmith/engine/project/primitives';

import type { IconName } from '~/atoms/Icon';

export interface PresetChoice {
  preset: ElementPreset;
  /** For an element that draws nothing, where its kind's icon is not specific enough. */
  icon?: IconName;
}

/** Each shape starts in its own colour, so that a first level is easy to read. */
const SHAPE_COLORS = [
  '#7C5CFF',
  '#FF6B8B',
  '#2FBF9B',
  '#FF9F45',
  '#3D8BFF',
  '#FFC83D',
  '#E879F9',
  '#B8C4CE',
];
const FLOOR_COLOR = '#6CCB63';

const SHAPES: Partial<ElementProps<'sprite'>>[] = [
  { shape: 'rectangle', cornerRadius: 0.1 },
  { shape: 'circle' },
  { shape: 'capsule', size: { x: 0.8, y: 1.4 } },
  { shape: 'triangle' },
  { shape: 'hexagon', size: { x: 1, y: 1.15 } },
  { shape: 'star' },
];

function listShapes(labels: CatalogLabels): ElementPreset[] {
  return SHAPES.map((props, index) => ({
    kind: 'sprite',
    name: labels.getOptionLabel('sprite', props.shape ?? ''),
    props: { ...props, tint: SHAPE_COLORS[index] },
  }));
}

function listPrimitives(labels: CatalogLabels): ElementPreset[] {
  return meshProperties.properties.primitive.options.map((primitive, index) => ({
    kind: 'mesh',
    name: labels.getOptionLabel('mesh', primitive),
    props: { primitive, tint: SHAPE_COLORS[index] },
  }));
}

function createFloor(dimension: Dimension, name: string): ElementPreset {
  const body = { type: 'static' } as const;
  return dimension === '2d'
    ? {
        kind: 'sprite',
        name,
        body,
        props: { size: { x: 6, y: 1 }, cornerRadius: 0.2, tint: FLOOR_COLOR },
      }
    : {
        kind: 'mesh',
        name,
        body,
        props: { tint: FLOOR_COLOR },
        transform: { scale: { x: 16, y: 0.5, z: 16 } },
      };
}

function listLights(dimension: Dimension, labels: CatalogLabels): PresetChoice[] {
  const pointLight: PresetChoice = { preset: { kind: 'light', name: labels.getSetLabel('light') } };
  if (dimension === '2d') return [pointLight];
  const createLight = (
    lightType: 'spot' | 'directional',
    rot: { x: number; y: number; z: number },
  ): ElementPreset => ({
    kind: 'light',
    name: labels.getOptionLabel('light', lightType),
    props: { lightType },
    transform: { rot },
  });
  return [
    pointLight,
    { icon: 'lamp-ceiling', preset: createLight('spot', { x: -90, y: 0, z: 0 }) },
    { icon: 'sun', preset: createLight('directional', { x: -50, y: 30, z: 0 }) },
  ];
}

/** Lists what the Add sheet offers, named in the creator's language. */
export function listPresetChoices(
  dimension: Dimension,
  labels: CatalogLabels,
  floorName: string,
): PresetChoice[] {
  const textName = labels.getOptionLabel('sprite', 'text');
  const drawnPresets: ElementPreset[] = [
    createFloor(dimension, floorName),
    ...(dimension === '2d' ? listShapes(labels) : listPrimitives(labels)),
  ];
  return [
    ...drawnPresets.map((preset) => ({ preset })),
    {
      icon: 'type',
      preset: { kind: 'sprite', name: textName, props: { appearance: 'text', text: textName } },
    },
    { preset: { kind: 'tilemap', name: labels.getSetLabel('tilemap') } },
    { preset: { kind: 'particles', name: labels.getSetLabel('particles') } },
    ...listLights(dimension, labels),
    { preset: { kind: 'camera', name: labels.getSetLabel('camera') } },
    { preset: { kind: 'empty', name: labels.getSetLabel('empty') } },
  ];
}
