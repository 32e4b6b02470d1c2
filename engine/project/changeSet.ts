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

/** Whether the record differs in value. */
function hasEffect({ before, after }: RecordChange): boolean {
  if (before === null || after === null) return before !== after;
  // Most fields keep their identity, so this finds a difference sooner than `isDeepEqual` does.
  for (const field in after) {
    const key = field as keyof AnyRecord;
    if (before[key] !== after[key] && !isDeepEqual(before[key], after[key])) return true;
  }
  return !isDeepEqual(before, after);
}

/** Adds later `changes` to `changesById`, which keeps one change for each record. */
export function mergeChanges(
  changesById: Map<string, RecordChange>,
  changes: readonly RecordChange[],
): void {
  for (const change of changes) {
    const { id, after } = change;
    const earlierChange = changesById.get(id);
    changesById.set(id, earlierChange ? { id, before: earlierChange.before, after } : change);
  }
}

export function listEffectiveChanges(changesById: ReadonlyMap<string, RecordChange>): ChangeSet {
  const changes: RecordChange[] = [];
  changesById.forEach((change) => {
    if (hasEffect(change)) changes.push(change);
  });
  return changes;
}

/** Reduces consecutive changes to one for each record, and drops those with no net effect. */
export function squashChanges(changes: readonly RecordChange[]): ChangeSet {
  const changesById = new Map<string, RecordChange>();
  mergeChanges(changesById, changes);
  return listEffectiveChanges(changesById);
}
