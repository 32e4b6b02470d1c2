import { ChildIndex, getParentKey } from './indexes/ChildIndex';
import { IdIndex } from './indexes/IdIndex';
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

type OwnedRecord = RecordOfType<'variable' | 'eventBlock'>;

const NO_IDS: readonly string[] = [];

/** The records of one project, with the indexes behind `ProjectReader`. */
export class RecordTable implements ProjectReader {
  private readonly recordsById = new Map<string, AnyRecord>();
  private readonly typeIndex = new IdIndex();
  private readonly containerIndexes: Record<ContainedRecordType, IdIndex> = {
    element: new IdIndex(),
    joint: new IdIndex(),
    variable: new IdIndex(),
    eventBlock: new IdIndex(),
  };
  private readonly ownerIndexes = { variable: new IdIndex(), eventBlock: new IdIndex() };
  private readonly jointIndex = new IdIndex();
  private readonly instanceIndex = new IdIndex();
  private readonly childIndex = new ChildIndex((id) => this.getRecord('element', id));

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
    return this.listIndexed(this.typeIndex, type);
  }

  listAllRecords(): AnyRecord[] {
    return [...this.recordsById.values()];
  }

  listInContainer<Type extends ContainedRecordType>(
    type: Type,
    containerId: string,
  ): RecordOfType<Type>[] {
    return this.listIndexed(this.containerIndexes[type], containerId);
  }

  listOwnedBy<Type extends 'variable' | 'eventBlock'>(
    type: Type,
    ownerId: string | null,
  ): RecordOfType<Type>[] {
    return this.listIndexed(this.ownerIndexes[type], ownerId);
  }

  listChildIds(parentOrContainerId: string): readonly string[] {
    return this.childIndex.findChildren(parentOrContainerId)?.listIds() ?? NO_IDS;
  }

  hasChildren(parentOrContainerId: string): boolean {
    return this.childIndex.findChildren(parentOrContainerId) !== undefined;
  }

  hasChildNamed(parentOrContainerId: string, name: string): boolean {
    return this.childIndex.hasChildNamed(parentOrContainerId, name);
  }

  findLastChild(parentOrContainerId: string): ElementRecord | undefined {
    const children = this.childIndex.findChildren(parentOrContainerId);
    return children && this.findRecord('element', children.findLastId());
  }

  findSibling(elementId: string, direction: -1 | 1): ElementRecord | undefined {
    const element = this.findRecord('element', elementId);
    const siblings = element && this.childIndex.findChildren(getParentKey(element));
    return siblings && this.findRecord('element', siblings.findAdjacentId(element, direction));
  }

  hasInstances(templateElementId: string): boolean {
    return this.instanceIndex.findIds(templateElementId) !== undefined;
  }

  listInstancesOf(templateElementId: string): ElementRecord[] {
    return this.listIndexed(this.instanceIndex, templateElementId);
  }

  listJointsOf(elementId: string): JointRecord[] {
    return this.listIndexed(this.jointIndex, elementId);
  }

  /** Sets the record with `id`, or removes it if `record` is undefined. */
  protected writeRecord(id: string, record: AnyRecord | undefined): void {
    const previous = this.recordsById.get(id);
    if (record) this.recordsById.set(id, record);
    else this.recordsById.delete(id);
    if (previous && record && previous.recordType !== record.recordType) {
      this.updateIndexes(id, previous, undefined);
      this.updateIndexes(id, undefined, record);
    } else {
      this.updateIndexes(id, previous, record);
    }
  }

  /** If both records are given, they have the same type. */
  private updateIndexes(id: string, previous?: AnyRecord, record?: AnyRecord): void {
    this.typeIndex.moveId(id, previous?.recordType, record?.recordType);
    const type = (record ?? previous)?.recordType;
    if (type === 'element')
      this.indexElement(id, previous as ElementRecord, record as ElementRecord);
    else if (type === 'joint') this.indexJoint(id, previous as JointRecord, record as JointRecord);
    else if (type === 'variable' || type === 'eventBlock')
      this.indexOwnedRecord(type, id, previous as OwnedRecord, record as OwnedRecord);
  }

  private indexElement(id: string, previous?: ElementRecord, element?: ElementRecord): void {
    this.containerIndexes.element.moveId(id, previous?.containerId, element?.containerId);
    this.instanceIndex.moveId(
      id,
      previous?.templateElementId ?? undefined,
      element?.templateElementId ?? undefined,
    );
    this.childIndex.updateElement(previous, element);
  }

  private indexJoint(id: string, previous?: JointRecord, joint?: JointRecord): void {
    this.containerIndexes.joint.moveId(id, previous?.containerId, joint?.containerId);
    const elementIds = joint ? [joint.aId, joint.bId] : [];
    for (const elementId of previous ? [previous.aId, previous.bId] : []) {
      if (!elementIds.includes(elementId)) this.jointIndex.removeId(id, elementId);
    }
    for (const elementId of elementIds) this.jointIndex.addId(id, elementId);
  }

  private indexOwnedRecord(
    type: OwnedRecord['recordType'],
    id: string,
    previous?: OwnedRecord,
    record?: OwnedRecord,
  ): void {
    this.containerIndexes[type].moveId(id, previous?.containerId, record?.containerId);
    this.ownerIndexes[type].moveId(id, previous?.ownerId, record?.ownerId);
  }

  private listIndexed<Result extends AnyRecord>(index: IdIndex, key: string | null): Result[] {
    const records: Result[] = [];
    index.findIds(key)?.forEach((id) => records.push(this.recordsById.get(id) as Result));
    return records;
  }
}
