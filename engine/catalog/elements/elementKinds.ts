import type { PropertyValues } from '../propertyDeclarations';
import { definePropertySet } from '../propertyDeclarations';
import { cameraProperties } from './camera';
import { lightProperties } from './light';
import { meshProperties } from './mesh';
import { particleProperties } from './particles';
import { spriteProperties } from './sprite';
import { tilemapProperties } from './tilemap';
import { widgetProperties } from './widget';

export const propertiesByKind = {
  sprite: spriteProperties,
  mesh: meshProperties,
  light: lightProperties,
  camera: cameraProperties,
  particles: particleProperties,
  ui: widgetProperties,
  tilemap: tilemapProperties,
  empty: definePropertySet({ key: 'empty', icon: 'group', properties: {} }),
};

export type ElementKind = keyof typeof propertiesByKind;
export type ElementProps<Kind extends ElementKind> = PropertyValues<
  (typeof propertiesByKind)[Kind]
>;

export const ELEMENT_KINDS = Object.keys(propertiesByKind) as ElementKind[];
