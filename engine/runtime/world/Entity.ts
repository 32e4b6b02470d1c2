import type { Behavior } from '../../behaviors/Behavior';
import type { ElementKind, ElementProps } from '../../catalog/elements/elementKinds';
import type { Bounds, ElementAppearance } from '../../math/elementBounds';
import { getLocalBounds } from '../../math/elementBounds';
import type { Vector2 } from '../../project/primitives';
import type { ElementRecord } from '../../project/records/element';
import type { Animator } from '../animation/Animator';
import type { ParticleEmitter } from '../particles/ParticleEmitter';
import type { Body } from '../physics/Body';
import type { RunningScript, ScriptOwner, Subscription } from '../scripts/Subscription';
import type { Variable } from '../Variable';
import { createVector, setVector } from '../vectorMath';
import type { ElementPlan } from './InstantiationCache';
import type { ReferenceScope } from './ReferenceScope';
import { SceneNode } from './SceneNode';
import type { World } from './World';

/** The props that bounds and colliders depend on. */
const GEOMETRY_PROPS = new Set([
  'appearance',
  'size',
  'pivot',
  'flipX',
  'flipY',
  'shape',
  'cornerRadius',
  'text',
  'font',
  'fontSize',
  'source',
  'primitive',
  'model',
  'cellSize',
  'chunks',
  'solidTiles',
]);

const NO_ITEMS: readonly never[] = [];
const vector = createVector();

export type EntityOfKind<Kind extends ElementKind> = Entity & {
  kind: Kind;
  props: ElementProps<Kind>;
};

/** An element of a running game. */
export class Entity extends SceneNode implements ScriptOwner {
  // The fields that each step reads come first, and so share a line of the processor's cache.
  parent: Entity | null = null;
  /** Whether the entity and all of its ancestors are enabled, and it is not destroyed. */
  isActive = true;
  isDestroyed = false;
  readonly kind: ElementKind;
  /** The record's own object until the first `setProp`. */
  props: ElementRecord['props'];
  /** May hold destroyed entities until the end of the step. Only `EntityTree` changes it. */
  children: readonly Entity[] = NO_ITEMS;
  /** Whether it is active, and it and all of its ancestors are visible. */
  isShown = true;
  isEnabled = true;
  visible: boolean;
  readonly record: ElementRecord;
  /** The id of the record. Spawned copies of a prefab share it. */
  readonly id: string;
  readonly name: string;
  layer: number;
  /** Within a layer, a lower key draws first. */
  sortKey = 0;
  /** The world spacing at which copies fill the view. 0 means no copies along that axis. */
  repeat: Vector2 | null = null;
  tags: readonly string[];
  body: Body | null = null;
  animator: Animator | null = null;
  emitter: ParticleEmitter | null = null;
  behaviors: readonly Behavior[] = NO_ITEMS;
  firstScript: RunningScript | null = null;
  firstSubscription: Subscription | null = null;
  variables: readonly Variable[] = NO_ITEMS;
  private bounds: Bounds | null = null;

  constructor(
    readonly world: World,
    readonly plan: ElementPlan,
    readonly scope: ReferenceScope,
  ) {
    super(world.transforms, world.transforms.allocateSlot());
    const { record } = plan;
    this.record = record;
    this.id = record.id;
    this.name = record.name;
    this.kind = record.kind;
    this.props = record.props;
    this.layer = record.layer;
    this.visible = record.visible;
    this.tags = record.tags;
    const { pos, rot, scale } = record.transform;
    const { is2d } = world.transforms;
    this.setLocalPosition(setVector(vector, pos.x, pos.y, is2d ? 0 : pos.z));
    this.setRotation(setVector(vector, rot.x, rot.y, rot.z));
    this.setScale(setVector(vector, scale.x, scale.y, is2d ? 1 : scale.z));
    world.transforms.resetInterpolation(this.index);
  }

  is<Kind extends ElementKind>(kind: Kind): this is EntityOfKind<Kind> {
    return this.kind === kind;
  }

  /** An empty tag matches every entity. A child answers only to its own tags. */
  matchesTag(tag: string): boolean {
    return tag === '' || this.tags.includes(tag);
  }

  isWithin(ancestor: Entity): boolean {
    return this === ancestor || (this.parent?.isWithin(ancestor) ?? false);
  }

  /** Returns the first behavior of a class that is enabled. */
  findBehavior<Instance extends object>(
    behaviorClass: abstract new (...values: never[]) => Instance,
  ): Instance | undefined {
    for (let index = 0; index < this.behaviors.length; index += 1) {
      const behavior = this.behaviors[index];
      if (behavior instanceof behaviorClass && behavior.isEnabled) return behavior;
    }
    return undefined;
  }

  /** Returns undefined if the entity's kind has no such prop. */
  getProp(name: string): unknown {
    return Object.hasOwn(this.props, name)
      ? (this.props as Record<string, unknown>)[name]
      : undefined;
  }

  /** Does nothing if the entity's kind has no such prop. `value` must fit the declaration. */
  setProp(name: string, value: unknown): void {
    const currentValue = this.getProp(name);
    if (currentValue === undefined || currentValue === value || this.isDestroyed) return;
    if (this.props === this.record.props) this.props = { ...this.props };
    (this.props as Record<string, unknown>)[name] = value;
    this.notifyPropChange(name);
  }

  /** Sets one number of a vector or range prop. The record's object is copied once, and the copy changes in place. */
  setPropComponent(name: string, component: string, value: number): void {
    const currentValue = this.getProp(name) as Record<string, number>;
    if (currentValue === (this.record.props as Record<string, unknown>)[name])
      return this.setProp(name, { ...currentValue, [component]: value });
    if (this.isDestroyed) return;
    currentValue[component] = value;
    this.notifyPropChange(name);
  }

  /** Returns the box that the entity itself covers, in its own space. It must not be changed. */
  getBounds(): Bounds {
    return (this.bounds ??=
      this.props === this.record.props
        ? (this.plan.bounds ??= this.computeBounds())
        : this.computeBounds());
  }

  setVisible(visible: boolean): void {
    this.visible = visible;
    this.updateInheritedState();
  }

  /** A disabled entity and its descendants are hidden, and their bodies, behaviors and scripts pause. */
  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    this.updateInheritedState();
  }

  setDrawOrder(layer: number, sortKey: number): void {
    if (layer === this.layer && sortKey === this.sortKey) return;
    this.layer = layer;
    this.sortKey = sortKey;
    this.world.listener?.onOrderChange?.(this);
  }

  /** Recomputes `isActive` and `isShown` for the subtree. */
  updateInheritedState(): void {
    const isActive = this.isEnabled && !this.isDestroyed && (this.parent?.isActive ?? true);
    const isShown = isActive && this.visible && (this.parent?.isShown ?? true);
    if (isActive === this.isActive && isShown === this.isShown) return;
    const hasActivityChanged = isActive !== this.isActive;
    this.isActive = isActive;
    this.isShown = isShown;
    if (hasActivityChanged) {
      this.body?.markActivityChanged();
      this.world.scripts.refreshListening(this);
      this.world.behaviors.refreshSteadyMotion(this);
    }
    if (this.kind === 'camera') this.world.camera.markCamerasChanged();
    if (!this.isDestroyed) this.world.listener?.onAppearanceChange(this);
    for (let index = 0; index < this.children.length; index += 1)
      this.children[index].updateInheritedState();
  }

  markCarriesBody(): void {
    if (!this.carriesBody) {
      this.carriesBody = true;
      this.world.behaviors.refreshSteadyMotion(this);
    }
    this.parent?.markCarriesBody();
  }

  private computeBounds(): Bounds {
    return getLocalBounds(this.world.game.project, this as ElementAppearance);
  }

  private notifyPropChange(name: string): void {
    if (GEOMETRY_PROPS.has(name)) {
      if (!this.isSymmetricFlip(name)) this.bounds = null;
      this.body?.markDefinitionChanged();
    }
    if (this.kind === 'camera' && name === 'isActive') this.world.camera.markCamerasChanged();
    this.world.listener?.onAppearanceChange(this);
  }

  /** Whether the prop `name` mirrors a sprite about its centre, which leaves its bounds as they are. */
  private isSymmetricFlip(name: string): boolean {
    if (!this.is('sprite')) return false;
    const { pivot } = this.props;
    return (name === 'flipX' && pivot.x === 0.5) || (name === 'flipY' && pivot.y === 0.5);
  }

  protected notifyBodies(change: 'move' | 'teleport' | 'scale'): void {
    if (change === 'scale') this.body?.markDefinitionChanged();
    this.body?.markMoved(change === 'teleport');
    for (let index = 0; index < this.children.length; index += 1) {
      if (this.children[index].carriesBody) this.children[index].notifyBodies(change);
    }
  }
}
