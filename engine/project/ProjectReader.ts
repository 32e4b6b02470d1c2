import type { Steps } from '../tasks/steps';
import type { ElementRecord } from './records/element';
import type { JointRecord } from './records/joint';
import type { ProjectRecord } from './records/project';
import type {
  AnyRecord,
  ContainedRecordType,
  RecordOfType,
  RecordType,
} from './records/recordTypes';

/** Each query costs in proportion to its result. Only `listChildIds` has a defined order. */
export interface ProjectReader {
  getProject(): ProjectRecord;
  findAnyRecord(id: string): AnyRecord | undefined;
  findRecord<Type extends RecordType>(
    type: Type,
    id: string | null,
  ): RecordOfType<Type> | undefined;
  /** Throws if the record does not exist. */
  getRecord<Type extends RecordType>(type: Type, id: string): RecordOfType<Type>;
  listRecords<Type extends RecordType>(type: Type): RecordOfType<Type>[];
  listAllRecords(): AnyRecord[];
  listInContainer<Type extends ContainedRecordType>(
    type: Type,
    containerId: string,
  ): RecordOfType<Type>[];
  /** An `ownerId` of null lists the global variables. */
  listOwnedBy<Type extends 'variable' | 'eventBlock'>(
    type: Type,
    ownerId: string | null,
  ): RecordOfType<Type>[];
  /**
   * Lists an element's children, or the roots of a scene or prefab, in tree order. The array keeps
   * its identity until a child is added, removed or reordered, and is then built again, so an edit
   * that needs only a neighbour uses the queries below.
   */
  listChildIds(parentOrContainerId: string): readonly string[];
  hasChildren(parentOrContainerId: string): boolean;
  /** Ignores case. The first call for a parent reads all of its children. */
  hasChildNamed(parentOrContainerId: string, name: string): boolean;
  findLastChild(parentOrContainerId: string): ElementRecord | undefined;
  /** Returns the previous (`direction` -1) or the next (1) sibling in tree order. */
  findSibling(elementId: string, direction: -1 | 1): ElementRecord | undefined;
  hasInstances(templateElementId: string): boolean;
  listInstancesOf(templateElementId: string): ElementRecord[];
  listJointsOf(elementId: string): JointRecord[];
}

/** What an edit function receives. Reads see the writes made so far. */
export interface Transaction extends ProjectReader {
  /** Adds or replaces a record. Throws `project.invalidValue` if it violates its schema. */
  putRecord(record: AnyRecord): void;
  /** Removes this record alone. The functions in edits/ also remove what depends on it. */
  removeRecord(id: string): void;
}

export type Edit<Result = void> = (transaction: Transaction) => Result;

/** An edit of many records. The project must be valid at each `yield`, where it can be shown. */
export type SlicedEdit<Result = void> = Edit<Steps<Result>>;
