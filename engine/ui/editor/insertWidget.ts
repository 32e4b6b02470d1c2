import { updateElement } from '../../project/edits/elementEdits';
import { createUniqueName } from '../../project/edits/recordNames';
import { listAncestors } from '../../project/elementTree';
import { placePrefab } from '../../project/prefabs/prefabEdits';
import { getDefaultParentId } from '../../project/prefabs/prefabRules';
import type { Vector2 } from '../../project/primitives';
import type { ProjectReader, Transaction } from '../../project/ProjectReader';
import type { ElementRecord } from '../../project/records/element';
import type { WidgetDescription } from '../edits/widgetEdits';
import { addWidget } from '../edits/widgetEdits';
import { getLayout, isGroup } from '../layout/anchors';
import { isWidgetRecord } from './WidgetTree';

/** In interface units. */
const CASCADE_STEP = 150;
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

/** Returns an offset below the centred siblings, so that a new widget does not hide one. */
function findFreeOffset(
  reader: ProjectReader,
  containerId: string,
  parentId: string | null,
): Vector2 {
  const parent = reader.findRecord('element', parentId);
  if (isWidgetRecord(parent) && getLayout(parent.props) !== 'free') return { x: 0, y: 0 };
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
