import isDeepEqual from 'fast-deep-equal';

import type { AnyRecord } from './records/recordTypes';

/** An addition (`before` is null), a removal (`after` is null) or an update of one record. */
export interface RecordChange {
  id: string;
  before: AnyRecord | null;
  after: AnyRecord | null;
}

/** One edit, with at most one change for each record. */
export type ChangeSet = readonly RecordChange[];

/** Returns the record after the change, or the removed record. */
export function getChangedRecord(change: RecordChange): AnyRecord {
  return (change.after ?? change.before) as AnyRecord;
}

export function invertChangeSet(changes: ChangeSet): ChangeSet {
  return changes.map(({ id, before, after }) => ({ id, before: after, after: before })).reverse();
}

/** Reduces consecutive changes to one for each record, and drops those with no net effect. */
export function squashChanges(changes: readonly RecordChange[]): ChangeSet {
  const changesById = new Map<string, RecordChange>();
  for (const change of changes) {
    const earlierChange = changesById.get(change.id);
    changesById.set(change.id, earlierChange ? { ...earlierChange, after: change.after } : change);
  }
  return [...changesById.values()].filter(({ before, after }) => !isDeepEqual(before, after));
}
