import { compareOrder } from './primitives';
import type { ProjectReader } from './ProjectReader';
import type { ElementRecord } from './records/element';
import type { JointRecord } from './records/joint';
import type { ProjectRecord } from './records/project';
import type {
  AnyRecord,
  ContainedRecordType,
  RecordOfType,
  RecordType,
} from './records/recordTypes';

function listIndexKeys(record: AnyRecord | undefined): string[] {
  if (!record) return [];
  const type = record.recordType;
  const keys: string[] = [type];
  if ('containerId' in record) keys.push(`${type} in ${record.containerId}`);
  if ('ownerId' in record) keys.push(`${type} of ${record.ownerId}`);
  if (type === 'joint') keys.push(`joint of ${record.aId}`, `joint of ${record.bId}`);
  if (type === 'element') {
    keys.push(`child of ${getParentKey(record)}`);
    if (record.templateElementId) keys.push(`instance of ${record.templateElementId}`);
  }
  return keys;
}

function getParentKey(element: ElementRecord): string {
  return element.parentId ?? element.containerId;
}

function hasSameTreePosition(first: AnyRecord | undefined, second: AnyRecord | undefined): boolean {
  return (
    first?.recordType === 'element' &&
    second?.recordType === 'element' &&
    first.order === second.order &&
    first.parentId === second.parentId &&
    first.containerId === second.containerId &&
    first.templateElementId === second.templateElementId
  );
}

/** The records of one project, with the indexes behind `ProjectReader`. */
export class RecordTable implements ProjectReader {
  private readonly recordsById = new Map<string, AnyRecord>();
  private readonly idsByIndexKey = new Map<string, Set<string>>();
  private readonly sortedChildIds = new Map<string, string[]>();
  /** The parents whose array in `sortedChildIds` a caller may hold, so that a write must copy it. */
  private readonly sharedParentKeys = new Set<string>();

  constructor(records: Iterable<AnyRecord>) {
    for (const record of records) this.writeRecord(record.id, record);
  }

  getProject(): ProjectRecord {
    return this.listRecords('project')[0];
  }

  findAnyRecord(id: string): AnyRecord | undefined {
    return this.recordsById.get(id);
  }

  findRecord<Type extends RecordType>(
    type: Type,
    id: string | null,
  ): RecordOfType<Type> | undefined {
    const record = id === null ? undefined : this.recordsById.get(id);
    return record?.recordType === type ? (record as RecordOfType<Type>) : undefined;
  }

  getRecord<Type extends RecordType>(type: Type, id: string): RecordOfType<Type> {
    const record = this.findRecord(type, id);
    if (!record) throw new Error(`No ${type} record has the id ${id}`);
    return record;
  }

  listRecords<Type extends RecordType>(type: Type): RecordOfType<Type>[] {
    return this.listIndexed(type);
  }

  listAllRecords(): AnyRecord[] {
    return [...this.recordsById.values()];
  }

  listInContainer<Type extends ContainedRecordType>(
    type: Type,
    containerId: string,
  ): RecordOfType<Type>[] {
    return this.listIndexed(`${type} in ${containerId}`);
  }

  listOwnedBy<Type extends 'variable' | 'eventBlock'>(
    type: Type,
    ownerId: string | null,
  ): RecordOfType<Type>[] {
    return this.listIndexed(`${type} of ${ownerId}`);
  }

  listChildIds(parentOrContainerId: string): readonly string[] {
    this.sharedParentKeys.add(parentOrContainerId);
    return this.getSortedChildIds(parentOrContainerId);
  }

  findLastChild(parentOrContainerId: string): ElementRecord | undefined {
    return this.findRecord('element', this.getSortedChildIds(parentOrContainerId).at(-1) ?? null);
  }

  listInstancesOf(templateElementId: string): ElementRecord[] {
    return this.listIndexed(`instance of ${templateElementId}`);
  }

  listJointsOf(elementId: string): JointRecord[] {
    return this.listIndexed(`joint of ${elementId}`);
  }

  /** Sets the record with `id`, or removes it if `record` is undefined. */
  protected writeRecord(id: string, record: AnyRecord | undefined): void {
    const previous = this.recordsById.get(id);
    if (record) this.recordsById.set(id, record);
    else this.recordsById.delete(id);
    if (hasSameTreePosition(previous, record)) return;

    const keys = listIndexKeys(record);
    for (const key of listIndexKeys(previous)) {
      if (!keys.includes(key)) this.idsByIndexKey.get(key)?.delete(id);
    }
    for (const key of keys) {
      const ids = this.idsByIndexKey.get(key);
      if (ids) ids.add(id);
      else this.idsByIndexKey.set(key, new Set([id]));
    }
    if (previous?.recordType === 'element') this.removeSortedChild(previous);
    if (record?.recordType === 'element') this.insertSortedChild(record);
  }

  private getSortedChildIds(parentKey: string): string[] {
    let childIds = this.sortedChildIds.get(parentKey);
    if (!childIds) {
      const children = this.listIndexed<ElementRecord>(`child of ${parentKey}`);
      childIds = children.sort(compareOrder).map((child) => child.id);
      this.sortedChildIds.set(parentKey, childIds);
    }
    return childIds;
  }

  /** Returns undefined if the element's siblings have never been sorted. */
  private findWritableSiblingIds(element: ElementRecord): string[] | undefined {
    const parentKey = getParentKey(element);
    const childIds = this.sortedChildIds.get(parentKey);
    if (childIds && this.sharedParentKeys.delete(parentKey))
      this.sortedChildIds.set(parentKey, childIds.slice());
    return this.sortedChildIds.get(parentKey);
  }

  private removeSortedChild(element: ElementRecord): void {
    const childIds = this.findWritableSiblingIds(element);
    childIds?.splice(childIds.lastIndexOf(element.id), 1);
  }

  private insertSortedChild(element: ElementRecord): void {
    const childIds = this.findWritableSiblingIds(element);
    if (!childIds) return;
    let low = 0;
    let high = childIds.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (compareOrder(this.getRecord('element', childIds[middle]), element) < 0) low = middle + 1;
      else high = middle;
    }
    childIds.splice(low, 0, element.id);
  }

  private listIndexed<Result extends AnyRecord>(key: string): Result[] {
    const records: Result[] = [];
    this.idsByIndexKey.get(key)?.forEach((id) => records.push(this.recordsById.get(id) as Result));
    return records;
  }
}
