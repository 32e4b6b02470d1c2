import { animationProperties } from '../../catalog/elements/animation';
import { bodyProperties } from '../../catalog/elements/body';
import type { ElementKind, ElementProps } from '../../catalog/elements/elementKinds';
import { propertiesByKind } from '../../catalog/elements/elementKinds';
import { transformProperties } from '../../catalog/elements/transform';
import type { PropertyValues } from '../../catalog/propertyDeclarations';
import { getDefaultValues } from '../../catalog/propertyDeclarations';
import type { JsonObject } from '../primitives';

export type Transform = PropertyValues<typeof transformProperties>;
export type PhysicsBody = PropertyValues<typeof bodyProperties>;
export type ElementAnimation = PropertyValues<typeof animationProperties>;

export interface BehaviorInstance {
  id: string;
  behaviorKey: string;
  enabled: boolean;
  /** Only the parameters that were set. The behavior's declaration has the defaults. */
  params: JsonObject;
}

export interface ScriptAttachment {
  id: string;
  /** The file whose `Script` subclass runs on the element, such as `scripts/Hero.cs`. */
  path: string;
  enabled: boolean;
  /** Only the public fields that were set. */
  params: JsonObject;
}

/** Where an element is, and what it is an instance of. A prefab passes none of these on. */
export interface ElementIdentity {
  id: string;
  /** The scene, or the prefab whose template holds the element. */
  containerId: string;
  parentId: string | null;
  order: string;
  /** Set on the root of a prefab instance. */
  prefabId: string | null;
  /**
   * Set on every element of a prefab instance. The element holds its resolved values, and shares
   * the template element's event blocks, variables and joints without copying them. An element id
   * inside a template means the corresponding element of the same instance.
   */
  templateElementId: string | null;
}

export interface ElementContent<Kind extends ElementKind = ElementKind> {
  kind: Kind;
  name: string;
  /** A higher layer draws later. Within a layer, tree order applies. */
  layer: number;
  /** A hidden element hides its descendants, in the editor and in play. */
  visible: boolean;
  /** A locked element cannot be picked on the canvas. */
  locked: boolean;
  tags: readonly string[];
  transform: Transform;
  props: ElementProps<Kind>;
  body: PhysicsBody | null;
  animation: ElementAnimation | null;
  behaviors: readonly BehaviorInstance[];
  scripts: readonly ScriptAttachment[];
}

export type ElementOfKind<Kind extends ElementKind> = { recordType: 'element' } & ElementIdentity &
  ElementContent<Kind>;
export type ElementRecord = { [Kind in ElementKind]: ElementOfKind<Kind> }[ElementKind];

export const DEFAULT_TRANSFORM: Transform = getDefaultValues(transformProperties);
export const DEFAULT_BODY: PhysicsBody = getDefaultValues(bodyProperties);
export const DEFAULT_ANIMATION: ElementAnimation = getDefaultValues(animationProperties);

const defaultContentByKind = new Map<ElementKind, ElementContent>();

export function getDefaultContent(kind: ElementKind): ElementContent {
  const content = defaultContentByKind.get(kind) ?? {
    kind,
    name: '',
    layer: 0,
    visible: true,
    locked: false,
    tags: [],
    transform: DEFAULT_TRANSFORM,
    props: getDefaultValues(propertiesByKind[kind]),
    body: null,
    animation: null,
    behaviors: [],
    scripts: [],
  };
  defaultContentByKind.set(kind, content);
  return content;
}
