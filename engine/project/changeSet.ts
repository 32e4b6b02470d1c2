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

type RecordKey = keyof AnyRecord;

/** Most fields keep their identity, so this finds a difference sooner than `isDeepEqual` does. */
function findChangedKey(before: AnyRecord, after: AnyRecord): RecordKey | undefined {
  for (const field in after) {
    const key = field as RecordKey;
    if (before[key] !== after[key] && !isDeepEqual(before[key], after[key])) return key;
  }
  return undefined;
}

/**
 * Returns the function that tells whether a record differs in value. It first checks for the
 * difference that it found last, which the instances of a prefab have in common.
 */
function createEffectPredicate(): (change: RecordChange) => boolean {
  let lastDifference: { key: RecordKey; before: unknown; after: unknown } | undefined;
  return ({ before, after }) => {
    if (before === null || after === null) return before !== after;
    if (
      lastDifference &&
      before[lastDifference.key] === lastDifference.before &&
      after[lastDifference.key] === lastDifference.after
    )
      return true;
    const key = findChangedKey(before, after);
    if (key === undefined) return !isDeepEqual(before, after);
    lastDifference = { key, before: before[key], after: after[key] };
    return true;
  };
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
  const hasEffect = createEffectPredicate();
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
