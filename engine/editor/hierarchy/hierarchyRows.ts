import { matchesQuery } from '../../i18n/matchesQuery';
import type { TreePosition } from '../../project/edits/hierarchyEdits';
import { findNextSiblingId } from '../../project/edits/hierarchyEdits';
import { appendTreeKey } from '../../project/elementTree';
import type { ProjectReader } from '../../project/ProjectReader';
import type { ElementRecord } from '../../project/records/element';
import type { Steps } from '../../tasks/steps';
import { runAllSteps } from '../../tasks/steps';

export interface HierarchyRow {
  id: string;
  depth: number;
  hasChildren: boolean;
  isExpanded: boolean;
  /** Rows are sorted by this string. */
  treeKey: string;
}

export interface HierarchyOptions {
  collapsedIds: ReadonlySet<string>;
  /** If not blank, the rows are the matching elements, without nesting. */
  query: string;
  /** Whether the tree shows this root and its descendants. */
  includesRoot(element: ElementRecord): boolean;
}

export function isSearching({ query }: HierarchyOptions): boolean {
  return query.trim() !== '';
}

export function createRow(
  reader: ProjectReader,
  id: string,
  depth: number,
  treeKey: string,
  options: HierarchyOptions,
): HierarchyRow {
  if (isSearching(options)) return { id, depth: 0, hasChildren: false, isExpanded: false, treeKey };
  const hasChildren = reader.hasChildren(id);
  const isExpanded = hasChildren && !options.collapsedIds.has(id);
  return { id, depth, hasChildren, isExpanded, treeKey };
}

/** Appends the rows of `element` and its descendants to `rows`. A search matches names and tags. */
export function* listSubtreeRows(
  reader: ProjectReader,
  element: ElementRecord,
  depth: number,
  treeKey: string,
  options: HierarchyOptions,
  rows: HierarchyRow[] = [],
): Steps<HierarchyRow[]> {
  const { id, name, tags } = element;
  const row = createRow(reader, id, depth, treeKey, options);
  const isSearch = isSearching(options);
  if (!isSearch || matchesQuery(options.query, [name, ...tags].join(' '))) rows.push(row);
  yield;
  if (!isSearch && !row.isExpanded) return rows;
  for (const childId of reader.listChildIds(id)) {
    const child = reader.getRecord('element', childId);
    yield* listSubtreeRows(reader, child, depth + 1, appendTreeKey(treeKey, child), options, rows);
  }
  return rows;
}

/** Takes one step for each element. The project must not change between the steps. */
export function* listHierarchyRowsInSteps(
  reader: ProjectReader,
  containerId: string,
  options: HierarchyOptions,
): Steps<HierarchyRow[]> {
  const rows: HierarchyRow[] = [];
  for (const id of reader.listChildIds(containerId)) {
    const root = reader.getRecord('element', id);
    if (options.includesRoot(root))
      yield* listSubtreeRows(reader, root, 0, appendTreeKey('', root), options, rows);
    else yield;
  }
  return rows;
}

export function listHierarchyRows(
  reader: ProjectReader,
  containerId: string,
  options: HierarchyOptions,
): HierarchyRow[] {
  return runAllSteps(listHierarchyRowsInSteps(reader, containerId, options));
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
