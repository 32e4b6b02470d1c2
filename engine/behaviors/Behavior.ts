import type { FunctionSignatures } from '../catalog/gameplay/functionGroups';
import type { PropertyValues } from '../catalog/propertyDeclarations';
import type { Vector3 } from '../project/primitives';
import type { Implementations } from '../runtime/api/implementationTypes';
import type { Pointer } from '../runtime/input/Pointer';
import { memoize } from '../runtime/memoize';
import type { EventKey } from '../runtime/scripts/EventDispatcher';
import type { Variable } from '../runtime/Variable';
import type { Entity } from '../runtime/world/Entity';
import type { SteadyMotion } from '../runtime/world/TransformStore';
import type { World } from '../runtime/world/World';
import type { BehaviorDeclaration } from './behaviorDeclarations';

export interface BehaviorClass<Instance extends Behavior = Behavior> {
  readonly declaration: BehaviorDeclaration;
  new (entity: Entity, params: never, isEnabled: boolean): Instance;
}

/** The methods that a declaration's `functions` require of its class. */
export type BehaviorFunctions<Declaration extends { functions: FunctionSignatures }> =
  Implementations<Declaration['functions']>;

const getEventKeysOfBehavior = memoize((behaviorKey: string) =>
  memoize((eventName: string): EventKey => `${behaviorKey}.${eventName}`),
);

/**
 * One behavior on one entity. A subclass has a static `declaration` and implements the hooks that
 * it needs. Hooks other than `start` and `stop` run only while the behavior and its entity are enabled.
 */
export abstract class Behavior<Declaration extends BehaviorDeclaration = BehaviorDeclaration> {
  isStarted = false;
  /** The object that the copies of a prefab share. It and its vectors never change. */
  private readonly initialParams: Readonly<Record<string, unknown>>;

  /** Read `params` when they are needed: scripts can change them. */
  constructor(
    readonly entity: Entity,
    public params: Readonly<PropertyValues<Declaration>>,
    public isEnabled: boolean,
  ) {
    this.initialParams = params;
  }

  /** Runs once, when the behavior is first enabled and every entity of its scene or prefab exists. */
  start?(): void;
  /** Runs when it is disabled, or its entity is removed. */
  stop?(): void;
  /** Runs when it is enabled again. */
  resume?(): void;
  /** Runs before physics in each step. */
  update?(deltaSeconds: number): void;
  /** If all that `update` does now is a constant motion, adds it to `motion` and returns true. `update` then stops running. */
  addSteadyMotion?(motion: SteadyMotion): boolean;
  /** Runs after physics and scripts in each step. */
  lateUpdate?(deltaSeconds: number): void;
  /** Runs last in each step, once the camera has moved. */
  updateForView?(deltaSeconds: number): void;
  /** A collision or overlap began. `normal` points at this entity, and is zero for an overlap. */
  onTouch?(other: Entity, normal: Vector3, impulse: number): void;
  onParameterChange?(name: string): void;
  onPress?(pointer: Pointer): void;
  onRelease?(pointer: Pointer): void;
  /** Receives the events of its entity and the broadcast ones, with the first value of the payload. */
  onEvent?(eventKey: string, subject: unknown): void;

  get world(): World {
    return this.entity.world;
  }

  get declaration(): BehaviorDeclaration {
    return (this.constructor as BehaviorClass).declaration;
  }

  isRunning(): boolean {
    return this.isStarted && this.isEnabled && this.entity.isActive;
  }

  /** Whether a press on the entity should pick it. */
  acceptsPointers(): boolean {
    return this.onPress !== undefined;
  }

  setParameter(name: string, value: unknown): void {
    if (!this.canChangeInPlace(this.params, this.initialParams)) this.params = { ...this.params };
    (this.params as Record<string, unknown>)[name] = value;
    this.onParameterChange?.(name);
    this.world.behaviors.refreshSteadyMotion(this.entity);
  }

  /** Sets one number of a vector or range parameter. */
  setParameterComponent(name: string, component: string, value: number): void {
    const current = (this.params as Record<string, Record<string, number>>)[name];
    const changed = this.canChangeInPlace(current, this.initialParams[name])
      ? current
      : { ...current };
    changed[component] = value;
    this.setParameter(name, changed);
  }

  protected raiseEvent(
    name: Declaration extends { events: infer Events } ? keyof Events & string : never,
    first?: unknown,
    second?: unknown,
  ): void {
    this.world.events.raise(
      getEventKeysOfBehavior(this.declaration.key)(name),
      this.entity,
      first,
      second,
    );
  }

  /** Resolves an element parameter. Returns null if the element is absent or disabled. */
  protected findElement(elementId: string | null): Entity | null {
    const entity = this.entity.scope.findEntity(elementId);
    return entity?.isActive ? entity : null;
  }

  protected findVariable(variableId: string | null): Variable | undefined {
    return this.world.variables.findVariable(variableId, this.entity);
  }

  /** A hook that raises an event goes on with the `params` that it has read, whatever the handlers set. */
  private canChangeInPlace(current: unknown, initial: unknown): boolean {
    return current !== initial && this.world.events.depth === 0;
  }
}
