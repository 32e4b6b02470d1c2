import isDeepEqual from 'fast-deep-equal';

import type { TileChunks } from '../chunkTables';
import { areChunksEqual } from '../chunkTables';
import type { JsonObject } from '../primitives';
import type {
  BehaviorInstance,
  ElementAnimation,
  ElementContent,
  PhysicsBody,
  ScriptAttachment,
  Transform,
} from './element';
import { DEFAULT_ANIMATION, DEFAULT_BODY } from './element';

interface Attachment {
  id: string;
  enabled: boolean;
  params: JsonObject;
}

/** A whole attachment that the base lacks, the changed fields of one that it has, or a removal. */
export type AttachmentOverride<Item extends Attachment> = Partial<Item> & {
  id: string;
  isRemoved?: true;
};

/** How an element differs from a base: its template element, or the defaults of its kind. */
export interface ElementOverrides<Props = Record<string, unknown>> {
  name?: string;
  layer?: number;
  visible?: boolean;
  locked?: boolean;
  tags?: readonly string[];
  transform?: Partial<Transform>;
  props?: Partial<Props>;
  body?: Partial<PhysicsBody> | null;
  animation?: Partial<ElementAnimation> | null;
  behaviors?: readonly AttachmentOverride<BehaviorInstance>[];
  scripts?: readonly AttachmentOverride<ScriptAttachment>[];
}

/** Returns undefined if no field differs. */
export function diffFields<Fields extends object>(
  base: Fields,
  value: Fields,
): Partial<Fields> | undefined {
  if (base === value) return undefined;
  let changedFields: Partial<Fields> | undefined;
  for (const key in value) {
    if (base[key] === value[key] || isDeepEqual(base[key], value[key])) continue;
    changedFields ??= {};
    changedFields[key] = value[key];
  }
  return changedFields;
}

/** Like `diffFields`. A tile map's `chunks` differ only if their cells do, in whichever form they are kept. */
function diffProps<Props extends object>(base: Props, props: Props): Partial<Props> | undefined {
  const { chunks: baseChunks } = base as { chunks?: TileChunks };
  const { chunks } = props as { chunks?: TileChunks };
  // Validation also calls this, with `chunks` of any type.
  const isReplaced = baseChunks && chunks && typeof chunks === 'object' && chunks !== baseChunks;
  const hasSameCells = isReplaced && areChunksEqual(baseChunks, chunks);
  return diffFields(base, hasSameCells ? { ...props, chunks: baseChunks } : props);
}

function diffSection<Section extends object>(
  base: Section | null,
  value: Section | null,
  defaults: Section,
): Partial<Section> | null | undefined {
  if (value === null) return base === null ? undefined : null;
  return base === null ? (diffFields(defaults, value) ?? {}) : diffFields(base, value);
}

function diffAttachments<Item extends Attachment>(
  baseItems: readonly Item[],
  items: readonly Item[],
): AttachmentOverride<Item>[] | undefined {
  if (baseItems === items) return undefined;
  const overrides: AttachmentOverride<Item>[] = [];
  for (const { id } of baseItems) {
    if (!items.some((item) => item.id === id))
      overrides.push({ id, isRemoved: true } as AttachmentOverride<Item>);
  }
  for (const item of items) {
    const baseItem = baseItems.find(({ id }) => id === item.id);
    const changedFields = baseItem && diffFields(baseItem, item);
    if (!baseItem) overrides.push(item);
    else if (changedFields)
      overrides.push({
        ...changedFields,
        id: item.id,
        params: diffFields(baseItem.params, item.params) ?? {},
      });
  }
  return overrides.length > 0 ? overrides : undefined;
}

export function diffElement(base: ElementContent, element: ElementContent): ElementOverrides {
  const overrides: ElementOverrides = {
    name: base.name === element.name ? undefined : element.name,
    layer: base.layer === element.layer ? undefined : element.layer,
    visible: base.visible === element.visible ? undefined : element.visible,
    locked: base.locked === element.locked ? undefined : element.locked,
    tags: isDeepEqual(base.tags, element.tags) ? undefined : element.tags,
    transform: diffFields(base.transform, element.transform),
    props: diffProps(base.props, element.props),
    body: diffSection(base.body, element.body, DEFAULT_BODY),
    animation: diffSection(base.animation, element.animation, DEFAULT_ANIMATION),
    behaviors: diffAttachments(base.behaviors, element.behaviors),
    scripts: diffAttachments(base.scripts, element.scripts),
  };
  return diffFields<ElementOverrides>({}, overrides) ?? {};
}

function mergeFields<Fields extends object>(
  base: Fields,
  override: Partial<Fields> | undefined,
): Fields {
  return override ? { ...base, ...override } : base;
}

function mergeSection<Section extends object>(
  base: Section | null,
  override: Partial<Section> | null | undefined,
  defaults: Section,
): Section | null {
  if (override === undefined) return base;
  return override && mergeFields(base ?? defaults, override);
}

function mergeAttachments<Item extends Attachment>(
  baseItems: readonly Item[],
  overrides: readonly AttachmentOverride<Item>[] | undefined,
  identifyingField: keyof Item,
): readonly Item[] {
  if (!overrides) return baseItems;
  const itemsById = new Map(baseItems.map((item) => [item.id, item]));
  for (const override of overrides) {
    const baseItem = itemsById.get(override.id);
    if (override.isRemoved) itemsById.delete(override.id);
    // Changed fields of an attachment that the base no longer has are dropped.
    else if (baseItem || override[identifyingField] !== undefined) {
      const params = { ...baseItem?.params, ...override.params };
      itemsById.set(override.id, {
        enabled: true,
        ...baseItem,
        ...override,
        params,
      } as unknown as Item);
    }
  }
  return [...itemsById.values()];
}

/** The inverse of `diffElement`. Values that are not overridden keep their identity. */
export function applyOverrides(base: ElementContent, overrides: ElementOverrides): ElementContent {
  return {
    kind: base.kind,
    name: overrides.name ?? base.name,
    layer: overrides.layer ?? base.layer,
    visible: overrides.visible ?? base.visible,
    locked: overrides.locked ?? base.locked,
    tags: overrides.tags ?? base.tags,
    transform: mergeFields(base.transform, overrides.transform),
    props: mergeFields(base.props, overrides.props),
    body: mergeSection(base.body, overrides.body, DEFAULT_BODY),
    animation: mergeSection(base.animation, overrides.animation, DEFAULT_ANIMATION),
    behaviors: mergeAttachments(base.behaviors, overrides.behaviors, 'behaviorKey'),
    scripts: mergeAttachments(base.scripts, overrides.scripts, 'path'),
  };
}

type ContentField = keyof ElementContent;
type Rebase<Value> = (value: Value, oldBase: Value, newBase: Value) => Value;

function rebaseWhole<Value>(value: Value, oldBase: Value, newBase: Value): Value {
  return isDeepEqual(value, oldBase) ? newBase : value;
}

const REBASE_BY_FIELD: { [Field in ContentField]: Rebase<ElementContent[Field]> } = {
  kind: rebaseWhole,
  name: rebaseWhole,
  layer: rebaseWhole,
  visible: rebaseWhole,
  locked: rebaseWhole,
  tags: rebaseWhole,
  transform: (value, oldBase, newBase) => mergeFields(newBase, diffFields(oldBase, value)),
  props: (value, oldBase, newBase) => mergeFields(newBase, diffProps(oldBase, value)),
  body: (value, oldBase, newBase) =>
    mergeSection(newBase, diffSection(oldBase, value, DEFAULT_BODY), DEFAULT_BODY),
  animation: (value, oldBase, newBase) =>
    mergeSection(newBase, diffSection(oldBase, value, DEFAULT_ANIMATION), DEFAULT_ANIMATION),
  behaviors: (value, oldBase, newBase) =>
    mergeAttachments(newBase, diffAttachments(oldBase, value), 'behaviorKey'),
  scripts: (value, oldBase, newBase) =>
    mergeAttachments(newBase, diffAttachments(oldBase, value), 'path'),
};

export function listChangedFields(before: ElementContent, after: ElementContent): ContentField[] {
  const fields = Object.keys(REBASE_BY_FIELD) as ContentField[];
  return fields.filter((field) => !isDeepEqual(before[field], after[field]));
}

/** Sets one field of `element` to the value of `newBase`, with the overrides that it had over `oldBase`. */
export function rebaseField<Field extends ContentField>(
  element: ElementContent,
  field: Field,
  oldBase: ElementContent,
  newBase: ElementContent,
): void {
  element[field] =
    element[field] === oldBase[field]
      ? newBase[field]
      : REBASE_BY_FIELD[field](element[field], oldBase[field], newBase[field]);
}
