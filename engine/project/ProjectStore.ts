import isDeepEqual from 'fast-deep-equal';

import type { Steps } from '../tasks/steps';
import type { ChangeSet, RecordChange } from './changeSet';
import { squashChanges } from './changeSet';
import { propagateTemplateChange } from './prefabs/propagateTemplateChange';
import type { Edit, Transaction } from './ProjectReader';
import type { AnyRecord } from './records/recordTypes';
import { validateRecord } from './records/validateRecord';
import { RecordTable } from './RecordTable';

export interface EditOutcome<Result> {
  result: Result;
  changes: ChangeSet;
}

/** The current state of a project. The editor changes it only through `ProjectHistory`. */
export class ProjectStore extends RecordTable implements Transaction {
  /** Increases with every change set that is applied. */
  revision = 0;
  private pendingChanges: RecordChange[] | null = null;
  /** The pending changes of elements outside any scene that have yet to reach their instances. */
  private readonly templateChanges: RecordChange[] = [];
  private isPropagating = false;
  private readonly listeners = new Set<(changes: ChangeSet) => void>();

  /** Like the constructor, with one step for each record. */
  static *createInSteps(records: readonly AnyRecord[]): Steps<ProjectStore> {
    const store = new ProjectStore([]);
    for (const record of records) {
      store.writeRecord(record.id, record);
      yield;
    }
    return store;
  }

  /** Returns the function that unsubscribes. */
  subscribe = (listener: (changes: ChangeSet) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /**
   * Runs `edit` and updates prefab instances. If it throws, nothing changes. `onCommit` is called
   * before the subscribers, so it has the changes even if one of them throws.
   */
  runEdit<Result>(
    edit: Edit<Result>,
    onCommit?: (changes: ChangeSet) => void,
  ): EditOutcome<Result> {
    const outcome = this.runTransaction(edit);
    onCommit?.(outcome.changes);
    this.notifyListeners(outcome.changes);
    return outcome;
  }

  /** Returns what `runEdit` would change, and leaves the project as it is. */
  previewEdit<Result>(edit: Edit<Result>): EditOutcome<Result> {
    const outcome = this.runTransaction(edit);
    this.revertChanges(outcome.changes);
    return outcome;
  }

  /** Whether every record that `changes` touches is still as the change set found it. */
  canApplyChanges(changes: ChangeSet): boolean {
    return changes.every(({ id, before }) => isDeepEqual(this.findAnyRecord(id) ?? null, before));
  }

  /** Writes a change set that an earlier edit produced. */
  applyChanges(changes: ChangeSet): void {
    for (const { id, after } of changes) this.writeRecord(id, after ?? undefined);
    this.notifyListeners(changes);
  }

  putRecord(record: AnyRecord): void {
    // What an instance takes from its template was validated there.
    if (!this.isPropagating) validateRecord(record, this.findAnyRecord(record.id) ?? null);
    this.recordChange(record.id, record);
  }

  removeRecord(id: string): void {
    this.recordChange(id, null);
  }

  private recordChange(id: string, after: AnyRecord | null): void {
    if (!this.pendingChanges) throw new Error(`Record ${id} was written outside an edit`);
    const change = { id, before: this.findAnyRecord(id) ?? null, after };
    this.pendingChanges.push(change);
    const record = after ?? change.before;
    if (record?.recordType === 'element' && !this.findRecord('scene', record.containerId))
      this.templateChanges.push(change);
    this.writeRecord(id, after ?? undefined);
  }

  private runTransaction<Result>(edit: Edit<Result>): EditOutcome<Result> {
    if (this.pendingChanges) throw new Error('An edit was started inside another edit');
    const changes: RecordChange[] = [];
    const { templateChanges } = this;
    this.pendingChanges = changes;
    try {
      const result = edit(this);
      this.isPropagating = true;
      // An instance inside another prefab's template causes a further round of changes.
      while (templateChanges.length > 0) {
        for (const change of squashChanges(templateChanges.splice(0)))
          propagateTemplateChange(this, change);
      }
      return { result, changes: squashChanges(changes) };
    } catch (error) {
      this.revertChanges(changes);
      throw error;
    } finally {
      this.pendingChanges = null;
      this.isPropagating = false;
      templateChanges.length = 0;
    }
  }

  private revertChanges(changes: readonly RecordChange[]): void {
    for (const { id, before } of [...changes].reverse()) this.writeRecord(id, before ?? undefined);
  }

  private notifyListeners(changes: ChangeSet): void {
    if (changes.length === 0) return;
    this.revision += 1;
    for (const listener of [...this.listeners]) listener(changes);
  }
}
