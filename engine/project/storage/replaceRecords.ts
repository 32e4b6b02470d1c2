import isDeepEqual from 'fast-deep-equal';

import type { Steps } from '../../tasks/steps';
import type { RecordChange } from '../changeSet';
import type { ProjectStore } from '../ProjectStore';
import type { AnyRecord } from '../records/recordTypes';

/** On Hermes, the store and its subscribers take about 15 ms for this many changes. */
export const CHANGE_BATCH_SIZE = 100;

// A record links only to records of a lower rank, or of `STRUCTURE_RANK` if that is its own.
const RESOURCE_RANK = 0;
/** The project, scenes, prefabs and prefab roots. A prefab and its root need each other. */
const STRUCTURE_RANK = 1;

type FindRecord = (id: string) => AnyRecord | undefined;

function listLinkedIds(record: AnyRecord): (string | null)[] {
  if (record.recordType === 'element') return [record.parentId, record.templateElementId];
  if (record.recordType === 'joint') return [record.aId, record.bId];
  return 'ownerId' in record ? [record.ownerId] : [];
}

/** Returns the function that ranks the records of one version of the project. */
function createRankGetter(findRecord: FindRecord): (record: AnyRecord) => number {
  const ranksById = new Map<string, number>();

  function computeRank(record: AnyRecord): number {
    if (['project', 'scene', 'prefab'].includes(record.recordType)) return STRUCTURE_RANK;
    if (!('containerId' in record)) return RESOURCE_RANK;
    const isRoot = record.recordType === 'element' && record.parentId === null;
    if (isRoot && findRecord(record.containerId)?.recordType === 'prefab') return STRUCTURE_RANK;
    let linkedRank = STRUCTURE_RANK;
    for (const id of listLinkedIds(record)) {
      const linkedRecord = id === null ? undefined : findRecord(id);
      if (linkedRecord) linkedRank = Math.max(linkedRank, getRank(linkedRecord));
    }
    return linkedRank + 1;
  }

  function getRank(record: AnyRecord): number {
    const rank = ranksById.get(record.id) ?? computeRank(record);
    ranksById.set(record.id, rank);
    return rank;
  }
  return getRank;
}

/** The changes of one rank. A batch never ends inside an atomic group. */
interface ChangeGroup {
  changes: RecordChange[];
  isAtomic: boolean;
}

/** `groups` is indexed by rank, and has holes. */
function addChange(groups: ChangeGroup[], rank: number, change: RecordChange): void {
  (groups[rank] ??= { changes: [], isAtomic: rank === STRUCTURE_RANK }).changes.push(change);
}

/** Lists additions and updates by rising rank, and then removals by falling rank. */
function* listChangeGroups(
  store: ProjectStore,
  records: readonly AnyRecord[],
): Steps<ChangeGroup[]> {
  const recordsById = new Map<string, AnyRecord>();
  for (const record of records) {
    recordsById.set(record.id, record);
    yield;
  }

  const updates: ChangeGroup[] = [];
  const getNewRank = createRankGetter((id) => recordsById.get(id));
  for (const after of records) {
    const before = store.findAnyRecord(after.id) ?? null;
    if (!isDeepEqual(before, after))
      addChange(updates, getNewRank(after), { id: after.id, before, after });
    yield;
  }

  const removals: ChangeGroup[] = [];
  const getOldRank = createRankGetter((id) => store.findAnyRecord(id));
  for (const before of store.listAllRecords()) {
    if (!recordsById.has(before.id))
      addChange(removals, getOldRank(before), { id: before.id, before, after: null });
    yield;
  }
  return [...updates, ...removals.reverse()].filter(Boolean);
}

function* listBatches(groups: readonly ChangeGroup[]): Generator<RecordChange[]> {
  let batch: RecordChange[] = [];
  for (const { changes, isAtomic } of groups) {
    for (const [index, change] of changes.entries()) {
      if (batch.length >= CHANGE_BATCH_SIZE && (!isAtomic || index === 0)) {
        yield batch;
        batch = [];
      }
      batch.push(change);
    }
  }
  yield batch;
}

/**
 * Makes the store hold exactly `records`. Equal records keep their identity, and the differences
 * are applied in batches. After each batch, every record's container, parent, template and owner
 * exist. Nothing else may write to the store between the steps.
 */
export function* replaceRecords(store: ProjectStore, records: readonly AnyRecord[]): Steps {
  const subscriberErrors: unknown[] = [];
  for (const batch of listBatches(yield* listChangeGroups(store, records))) {
    // A subscriber that throws must not leave the store between two versions.
    try {
      store.applyChanges(batch);
    } catch (error) {
      subscriberErrors.push(error);
    }
    yield;
  }
  if (subscriberErrors.length > 0) throw subscriberErrors[0];
}
