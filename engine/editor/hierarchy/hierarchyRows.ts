import { matchesQuery } from '../../i18n/matchesQuery';
import type { ChangeSet } from '../../project/changeSet';
import type { TreePosition } from '../../project/edits/hierarchyEdits';
import { findNextSiblingId } from '../../project/edits/hierarchyEdits';
import { listDescendants } from '../../project/elementTree';
import type { ProjectReader } from '../../project/ProjectReader';
import type { ElementRecord } from '../../project/records/element';

export interface HierarchyRow {
  id: string;
  depth: number;
  hasChildren: boolean;
  isExpanded: boolean;
}

export interface HierarchyOptions {
  collapsedIds: ReadonlySet<string>;
  /** If not blank, the rows are the matching elements, without nesting. */
  query: string;
  /** Whether the tree shows this root and its descendants. */
  includesRoot(element: ElementRecord): boolean;
}

/** A search matches names and tags. */
export function listHierarchyRows(
  reader: ProjectReader,
  containerId: string,
  options: HierarchyOptions,
): HierarchyRow[] {
  const roots = reader
    .listChildIds(containerId)
    .map((id) => reader.getRecord('element', id))
    .filter(options.includesRoot);
  if (options.query.trim()) {
    return roots
      .flatMap((root) => [root, ...listDescendants(reader, root.id)])
      .filter(({ name, tags }) => matchesQuery(options.query, [name, ...tags].join(' ')))
      .map(({ id }) => ({ id, depth: 0, hasChildren: false, isExpanded: false }));
  }
  const rows: HierarchyRow[] = [];
  function appendRow(id: string, depth: number): void {
    const childIds = reader.listChildIds(id);
    const hasChildren = childIds.length > 0;
    const isExpanded = hasChildren && !options.collapsedIds.has(id);
    rows.push({ id, depth, hasChildren, isExpanded });
    if (isExpanded) for (const childId of childIds) appendRow(childId, depth + 1);
  }
  for (const { id } of roots) appendRow(id, 0);
  return rows;
}

/** Whether `changes` can alter the result of `listHierarchyRows`. A transform edit cannot. */
export function changesHierarchy(changes: ChangeSet): boolean {
  return changes.some(({ before, after }) =>
    before?.recordType === 'element' && after?.recordType === 'element'
      ? before.parentId !== after.parentId ||
        before.order !== after.order ||
        before.name !== after.name ||
        before.tags !== after.tags
      : (before ?? after)?.recordType === 'element',
  );
}

export interface DropTarget {
  rowIndex: number;
  placement: 'before' | 'inside' | 'after';
  /** The depth that the dropped element gets. */
  depth: number;
  position: TreePosition;
}

/** The fraction of a row's height, at its top and at its bottom, that means "between rows". */
const EDGE_FRACTION = 0.28;

/** `rowOffset` is the pointer's distance from the top of the list, in row heights. `rows` must not be empty. */
export function findDropTarget(
  reader: ProjectReader,
  rows: readonly HierarchyRow[],
  rowOffset: number,
): DropTarget {
  if (rowOffset >= rows.length) {
    return {
      rowIndex: rows.length - 1,
      placement: 'after',
      depth: 0,
      position: { parentId: null, nextSiblingId: null },
    };
  }
  const rowIndex = Math.max(0, Math.floor(rowOffset));
  const { id, depth, isExpanded } = rows[rowIndex];
  const element = reader.getRecord('element', id);
  const fraction = rowOffset - rowIndex;
  if (fraction < EDGE_FRACTION) {
    return {
      rowIndex,
      placement: 'before',
      depth,
      position: { parentId: element.parentId, nextSiblingId: id },
    };
  }
  if (fraction <= 1 - EDGE_FRACTION) {
    return {
      rowIndex,
      placement: 'inside',
      depth: depth + 1,
      position: { parentId: id, nextSiblingId: null },
    };
  }
  // The gap below an expanded row is above its first child.
  return isExpanded
    ? {
        rowIndex,
        placement: 'after',
        depth: depth + 1,
        position: { parentId: id, nextSiblingId: rows[rowIndex + 1].id },
      }
    : {
        rowIndex,
        placement: 'after',
        depth,
        position: { parentId: element.parentId, nextSiblingId: findNextSiblingId(reader, element) },
      };
}
