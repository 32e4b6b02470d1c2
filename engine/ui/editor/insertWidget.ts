import { updateElement } from '../../project/edits/elementEdits';
import { createUniqueName } from '../../project/edits/recordNames';
import { listAncestors } from '../../project/elementTree';
import { placePrefab } from '../../project/prefabs/prefabEdits';
import { getDefaultParentId } from '../../project/prefabs/prefabRules';
import type { Vector2 } from '../../project/primitives';
import type { ProjectReader, Transaction } from '../../project/ProjectReader';
import type { ElementRecord } from '../../project/records/element';
import type { WidgetDescription, WidgetRecord } from '../edits/widgetEdits';
import { addWidget } from '../edits/widgetEdits';
import { fillsAxis, getAnchorFraction, getLayout, isGroup } from '../layout/anchors';
import { mapScreenAxes } from './placement';
import { isWidgetRecord } from './WidgetTree';

/** In interface units. */
const CASCADE_STEP = 150;
const DUPLICATE_OFFSET = 40;
const MAX_CASCADE_COUNT = 5;

export interface InsertionPoint {
  containerId: string;
  selectedId: string | null;
}

/** Returns the selected panel or container, or the one around the selection. A prefab instance takes no new children. */
function findParentId(
  reader: ProjectReader,
  { containerId, selectedId }: InsertionPoint,
): string | null {
  const selected = reader.findRecord('element', selectedId);
  const candidates = selected ? [selected, ...listAncestors(reader, selected)] : [];
  const parent = candidates.find(
    (element) =>
      isWidgetRecord(element) && isGroup(element.props) && element.templateElementId === null,
  );
  return parent?.id ?? getDefaultParentId(reader, containerId);
}

function arrangesChildren(reader: ProjectReader, parentId: string | null): boolean {
  const parent = reader.findRecord('element', parentId);
  return isWidgetRecord(parent) && getLayout(parent.props) !== 'free';
}

/** Returns an offset below the centred siblings, so that a new widget does not hide one. */
function findFreeOffset(
  reader: ProjectReader,
  containerId: string,
  parentId: string | null,
): Vector2 {
  if (arrangesChildren(reader, parentId)) return { x: 0, y: 0 };
  const centeredCount = reader
    .listChildIds(parentId ?? containerId)
    .map((id) => reader.getRecord('element', id))
    .filter(
      (sibling) =>
        isWidgetRecord(sibling) &&
        sibling.visible &&
        sibling.props.anchor === 'center' &&
        sibling.props.offset.x === 0,
    ).length;
  return { x: 0, y: (centeredCount % MAX_CASCADE_COUNT) * CASCADE_STEP };
}

export function insertWidget(
  transaction: Transaction,
  point: InsertionPoint,
  description: WidgetDescription,
): ElementRecord {
  const { containerId } = point;
  const parentId = findParentId(transaction, point);
  const names = transaction.listInContainer('element', containerId).map(({ name }) => name);
  const props = description.props.anchor
    ? description.props
    : { ...description.props, offset: findFreeOffset(transaction, containerId, parentId) };
  return addWidget(
    transaction,
    containerId,
    { ...description, name: createUniqueName(description.name, names), props },
    parentId,
  );
}

/** Adds an instance of a prefab whose root is a widget. */
export function insertWidgetPrefab(
  transaction: Transaction,
  point: InsertionPoint,
  prefabId: string,
): ElementRecord {
  const { containerId } = point;
  const parentId = findParentId(transaction, point);
  const offset = findFreeOffset(transaction, containerId, parentId);
  const instance = placePrefab(transaction, prefabId, { containerId, parentId });
  if (isWidgetRecord(instance) && instance.props.anchor === 'center')
    updateElement(transaction, instance.id, { props: { offset } });
  return instance;
}

/** Moves a duplicate off its original, unless its parent arranges it. */
export function offsetDuplicate(
  transaction: Transaction,
  { id, parentId, props }: WidgetRecord,
): void {
  if (arrangesChildren(transaction, parentId) || props.fill === 'both') return;
  const offset = mapScreenAxes((axis) => {
    const direction = getAnchorFraction(props.anchor, axis) === 1 ? -1 : 1;
    return props.offset[axis] + (fillsAxis(props, axis) ? 0 : direction * DUPLICATE_OFFSET);
  });
  updateElement(transaction, id, { props: { offset } });
}
