import type { ChangeSet, RecordChange } from '../../project/changeSet';
import { getChangedRecord } from '../../project/changeSet';
import { appendTreeKey, listAncestors } from '../../project/elementTree';
import { findPartitionIndex } from '../../project/indexes/findPartitionIndex';
import type { ProjectReader } from '../../project/ProjectReader';
import type { ElementRecord } from '../../project/records/element';
import { runAllSteps } from '../../tasks/steps';
import type { HierarchyOptions, HierarchyRow } from './hierarchyRows';
import { createRow, isSearching, listHierarchyRows, listSubtreeRows } from './hierarchyRows';

interface ElementChange {
  before: ElementRecord | null;
  after: ElementRecord | null;
}

/** Replaces the rows from index `start` up to `end`. */
interface RowSplice {
  start: number;
  end: number;
  rows: HierarchyRow[];
}

/** Sorts after every character of a tree key. */
const KEY_END = '~';
/** With more changes, listing all rows takes less time. */
const MAX_SPLICED_CHANGE_COUNT = 1000;

function changesRows({ before, after }: ElementChange, options: HierarchyOptions): boolean {
  if (!before || !after || before.parentId !== after.parentId || before.order !== after.order)
    return true;
  return isSearching(options) && (before.name !== after.name || before.tags !== after.tags);
}

function getTreeKey(
  element: ElementRecord | null | undefined,
  findElement: (id: string) => ElementRecord | null | undefined,
): string {
  if (!element) return '';
  const parent = element.parentId === null ? null : findElement(element.parentId);
  return appendTreeKey(getTreeKey(parent, findElement), element);
}

function applySplices(rows: readonly HierarchyRow[], splices: RowSplice[]): HierarchyRow[] {
  const getKey = (splice: RowSplice): string => splice.rows[0]?.treeKey ?? KEY_END;
  splices.sort(
    (first, second) => first.start - second.start || (getKey(first) < getKey(second) ? -1 : 1),
  );
  const parts: HierarchyRow[][] = [];
  let index = 0;
  for (const splice of splices) {
    parts.push(rows.slice(index, splice.start), splice.rows);
    index = Math.max(index, splice.end);
  }
  // On Hermes, `slice` and `concat` copy four times as fast as a loop does.
  return ([] as HierarchyRow[]).concat(...parts, rows.slice(index));
}

/**
 * Returns what `listHierarchyRows` gives after `changes`, from its `rows` before them. It reads
 * only the subtrees that changed, and returns `rows` itself if there are none.
 */
export function updateHierarchyRows(
  reader: ProjectReader,
  containerId: string,
  options: HierarchyOptions,
  rows: HierarchyRow[],
  changes: ChangeSet,
): HierarchyRow[] {
  const changesById = new Map<string, ElementChange>();
  for (const change of changes) {
    const record = getChangedRecord(change);
    if (record.recordType !== 'element' || record.containerId !== containerId) continue;
    const elementChange = change as RecordChange & ElementChange;
    if (changesRows(elementChange, options)) changesById.set(change.id, elementChange);
  }
  if (changesById.size === 0) return rows;
  if (changesById.size > MAX_SPLICED_CHANGE_COUNT)
    return listHierarchyRows(reader, containerId, options);

  const findCurrent = (id: string): ElementRecord | undefined => reader.findRecord('element', id);
  const findPrevious = (id: string): ElementRecord | undefined =>
    changesById.get(id)?.before ?? findCurrent(id);
  const findRowIndex = (treeKey: string): number =>
    findPartitionIndex(rows, (row) => row.treeKey < treeKey);
  const hasChangedAncestor = (element: ElementRecord): boolean =>
    listAncestors(reader, element).some(({ id }) => changesById.has(id));

  function removeSubtree(element: ElementRecord): RowSplice {
    const treeKey = getTreeKey(element, findPrevious);
    return { start: findRowIndex(treeKey), end: findRowIndex(treeKey + KEY_END), rows: [] };
  }

  function insertSubtree(element: ElementRecord): RowSplice | null {
    const ancestors = listAncestors(reader, element);
    const isCollapsed =
      !isSearching(options) && ancestors.some(({ id }) => options.collapsedIds.has(id));
    if (isCollapsed || !options.includesRoot(ancestors.at(-1) ?? element)) return null;
    const treeKey = getTreeKey(element, findCurrent);
    const start = findRowIndex(treeKey);
    const subtreeRows = runAllSteps(
      listSubtreeRows(reader, element, ancestors.length, treeKey, options),
    );
    return { start, end: start, rows: subtreeRows };
  }

  /** A parent's row shows whether it has children. */
  function refreshParent(parentId: string | null): RowSplice | null {
    const parent = reader.findRecord('element', parentId);
    if (!parent || changesById.has(parent.id) || hasChangedAncestor(parent)) return null;
    const start = findRowIndex(getTreeKey(parent, findCurrent));
    if (rows[start]?.id !== parent.id) return null;
    const { depth, treeKey } = rows[start];
    return { start, end: start + 1, rows: [createRow(reader, parent.id, depth, treeKey, options)] };
  }

  const splices: (RowSplice | null)[] = [];
  const parentIds = new Set<string | null>();
  for (const { before, after } of changesById.values()) {
    if (before) splices.push(removeSubtree(before));
    if (after && !hasChangedAncestor(after)) splices.push(insertSubtree(after));
    parentIds.add(before?.parentId ?? null).add(after?.parentId ?? null);
  }
  for (const parentId of parentIds) splices.push(refreshParent(parentId));
  return applySplices(
    rows,
    splices.filter((splice) => splice !== null),
  );
}
