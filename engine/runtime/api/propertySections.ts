import type { Behavior } from '../../behaviors/Behavior';
import { animationProperties } from '../../catalog/elements/animation';
import { bodyProperties } from '../../catalog/elements/body';
import { propertiesByKind } from '../../catalog/elements/elementKinds';
import { transformProperties } from '../../catalog/elements/transform';
import type { PropertySet } from '../../catalog/propertyDeclarations';
import type { Vector3 } from '../../project/primitives';
import type { ElementAnimation, PhysicsBody } from '../../project/records/element';
import type { Axis } from '../vectorMath';
import { createVector, setComponent } from '../vectorMath';
import type { Entity } from '../world/Entity';
import { findDescendant, getSubtreeProp, hasProp, setSubtreeProp } from '../world/EntityTree';

/** Reads and writes the values of one property set on an entity or a behavior. */
export interface PropertySection<Owner> {
  /** Returns null if `owner` lacks the section. */
  findPropertySet(owner: Owner, name: string): PropertySet | null;
  getValue(owner: Owner, name: string): unknown;
  setValue(owner: Owner, name: string, value: unknown): void;
  /** Sets one number of the vector or range `name`. A section that has neither lacks it. */
  setComponent?(owner: Owner, name: string, component: string, value: number): void;
}

const INHERITED_PROPS = ['tint', 'opacity'];
const vector = createVector();

export const propsSection: PropertySection<Entity> = {
  findPropertySet(entity, name) {
    const isInherited = INHERITED_PROPS.includes(name) && !hasProp(entity, name);
    const descendant = isInherited ? findDescendant(entity, hasProp, name) : null;
    return propertiesByKind[(descendant ?? entity).kind];
  },
  getValue: (entity, name) =>
    INHERITED_PROPS.includes(name) ? getSubtreeProp(entity, name) : entity.getProp(name),
  setValue: (entity, name, value) =>
    INHERITED_PROPS.includes(name)
      ? setSubtreeProp(entity, name, value)
      : entity.setProp(name, value),
  setComponent: (entity, name, component, value) => entity.setPropComponent(name, component, value),
};

const transformSection: PropertySection<Entity> = {
  findPropertySet: () => transformProperties,
  getValue(entity, name) {
    if (name === 'pos') return entity.getLocalPosition(vector);
    return name === 'rot' ? entity.getRotation(vector) : entity.getScale(vector);
  },
  setValue(entity, name, value) {
    if (name === 'pos') entity.setLocalPosition(value as Vector3);
    else if (name === 'rot') entity.setRotation(value as Vector3);
    else entity.setScale(value as Vector3);
  },
  setComponent(entity, name, component, value) {
    const current = this.getValue(entity, name) as Vector3;
    this.setValue(entity, name, setComponent(current, component as Axis, value));
  },
};

const bodySection: PropertySection<Entity> = {
  findPropertySet: ({ body }) => body && bodyProperties,
  getValue: ({ body }, name) => body?.settings[name as keyof PhysicsBody],
  setValue: ({ body }, name, value) => body?.setSetting(name as keyof PhysicsBody, value),
  setComponent(entity, name, component, value) {
    const current = this.getValue(entity, name) as Vector3;
    const isChanged = current[component as Axis] !== value;
    this.setValue(entity, name, isChanged ? { ...current, [component]: value } : current);
  },
};

const animationSection: PropertySection<Entity> = {
  findPropertySet: () => animationProperties,
  getValue(entity, name) {
    const animator = entity.world.animations.requireAnimator(entity);
    return name === 'clip'
      ? animator.getClipName()
      : animator.settings[name as keyof ElementAnimation];
  },
  setValue(entity, name, value) {
    const animator = entity.world.animations.requireAnimator(entity);
    animator.setSetting(name, value);
    if (name === 'clip') entity.world.animations.playInitialClip(entity);
    if (name === 'loopMode') animator.setLoopMode(animator.settings.loopMode);
  },
};

/** By the first segment of a path. */
export const ENTITY_SECTIONS: ReadonlyMap<string, PropertySection<Entity>> = new Map([
  ['props', propsSection],
  ['transform', transformSection],
  ['body', bodySection],
  ['animation', animationSection],
]);

export const parameterSection: PropertySection<Behavior> = {
  findPropertySet: ({ declaration }) => declaration,
  getValue: ({ params }, name) => (params as Record<string, unknown>)[name],
  setValue: (behavior, name, value) => behavior.setParameter(name, value),
  setComponent: (behavior, name, component, value) =>
    behavior.setParameterComponent(name, component, value),
};
