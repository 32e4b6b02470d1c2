import { AppError } from '../errors/AppError';
import { BackgroundSteps } from '../tasks/BackgroundSteps';
import type { Steps } from '../tasks/steps';
import type { ChangeBatches } from './changeBatches';
import { applyBatches, invertBatches, runEditInBatches } from './changeBatches';
import type { ChangeSet, RecordChange } from './changeSet';
import { invertChangeSet, listEffectiveChanges, mergeChanges, squashChanges } from './changeSet';
import type { Edit, SlicedEdit } from './ProjectReader';
import type { ProjectStore } from './ProjectStore';

export const MAX_UNDO_ENTRY_COUNT = 200;

/**
 * Edits a project so that each edit, or each whole gesture, is one undo entry. A sliced edit, and
 * its undo and redo, can be pending when its call returns. Any further change finishes it first.
 */
export class ProjectHistory {
  private undoEntries: ChangeBatches[] = [];
  private redoEntries: ChangeBatches[] = [];
  private gestureChanges: Map<string, RecordChange> | null = null;
  /** The entry that the latest edit added, unless it has several batches. An undo clears it. */
  private amendableEntry: ChangeSet | null = null;
  private isLocked = false;
  private readonly slicedWork = new BackgroundSteps();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly store: ProjectStore) {}

  get canUndo(): boolean {
    return this.undoEntries.length > 0;
  }

  get canRedo(): boolean {
    return this.redoEntries.length > 0;
  }

  get isGestureActive(): boolean {
    return this.gestureChanges !== null;
  }

  get hasPendingEdit(): boolean {
    return this.slicedWork.isPending;
  }

  /** Calls `listener` when an entry is added, undone or redone, and when a gesture ends. */
  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** If `edit` throws, nothing changes. An edit that changes nothing adds no entry. */
  applyEdit<Result>(edit: Edit<Result>): Result {
    this.prepareChange();
    const { result, changes } = this.store.runEdit(edit);
    this.recordChanges(changes);
    return result;
  }

  /** Like `applyEdit`, and handles touches meanwhile. A small edit is complete when the call returns. */
  async applyEditInSlices<Result>(edit: SlicedEdit<Result>): Promise<Result> {
    this.prepareChange();
    this.commitGesture();
    return this.slicedWork.start(this.runSlicedEdit(edit));
  }

  /** Completes a sliced edit, undo or redo in the current task. */
  finishPendingEdit(): void {
    this.slicedWork.finish();
  }

  waitForPendingEdit(): Promise<void> {
    return this.slicedWork.waitForCompletion();
  }

  /** Adds `edit` to the entry of the latest edit, or to a new entry if that one has been undone. */
  amendLastEdit(edit: Edit): void {
    this.prepareChange();
    const { changes } = this.store.runEdit(edit);
    const entry = this.amendableEntry;
    if (!entry || this.gestureChanges) return this.recordChanges(changes);
    this.undoEntries.pop();
    this.recordChanges(squashChanges([...entry, ...changes]));
  }

  /** Applies a previewed change set. Check `store.canApplyChanges` first. */
  applyChanges(changes: ChangeSet): void {
    this.prepareChange();
    this.store.applyChanges(changes);
    this.recordChanges(changes);
  }

  /** Collects the following edits into one entry, until `commitGesture` or `cancelGesture`. */
  beginGesture(): void {
    this.finishPendingEdit();
    this.commitGesture();
    this.gestureChanges = new Map();
  }

  commitGesture(): void {
    const changes = this.gestureChanges;
    if (!changes) return;
    this.gestureChanges = null;
    this.recordChanges(listEffectiveChanges(changes));
  }

  cancelGesture(): void {
    const changes = this.gestureChanges;
    if (!changes) return;
    this.store.applyChanges(invertChangeSet(listEffectiveChanges(changes)));
    this.gestureChanges = null;
    this.notifyListeners();
  }

  undo(): void {
    this.prepareChange();
    this.commitGesture();
    const entry = this.undoEntries.pop();
    if (!entry) return;
    this.amendableEntry = null;
    this.redoEntries.push(entry);
    this.applyEntry(invertBatches(entry));
  }

  redo(): void {
    this.prepareChange();
    this.commitGesture();
    const entry = this.redoEntries.pop();
    if (!entry) return;
    this.undoEntries.push(entry);
    this.applyEntry(entry);
  }

  clear(): void {
    this.finishPendingEdit();
    this.undoEntries = [];
    this.redoEntries = [];
    this.gestureChanges = null;
    this.amendableEntry = null;
    this.notifyListeners();
  }

  /** Until `task` ends, every edit, undo and redo throws `project.updating`. */
  async runLocked(task: () => Promise<void>): Promise<void> {
    this.finishPendingEdit();
    this.isLocked = true;
    try {
      await task();
    } finally {
      this.isLocked = false;
    }
  }

  private prepareChange(): void {
    if (this.isLocked) throw new AppError('project.updating');
    this.finishPendingEdit();
  }

  private *runSlicedEdit<Result>(edit: SlicedEdit<Result>): Steps<Result> {
    let batches: ChangeBatches = [];
    try {
      const outcome = yield* runEditInBatches(this.store, edit);
      batches = outcome.batches;
      return outcome.result;
    } finally {
      this.addEntry(batches);
    }
  }

  private applyEntry(batches: ChangeBatches): void {
    if (batches.length > 1) return void this.slicedWork.start(this.applyEntryInSteps(batches));
    this.store.applyChanges(batches[0]);
    this.notifyListeners();
  }

  private *applyEntryInSteps(batches: ChangeBatches): Steps {
    try {
      yield* applyBatches(this.store, batches);
    } finally {
      this.notifyListeners();
    }
  }

  private recordChanges(changes: ChangeSet): void {
    if (this.gestureChanges) mergeChanges(this.gestureChanges, changes);
    else this.addEntry(changes.length > 0 ? [changes] : []);
  }

  private addEntry(batches: ChangeBatches): void {
    this.amendableEntry = batches.length === 1 ? batches[0] : null;
    if (batches.length > 0) {
      this.undoEntries = [...this.undoEntries, batches].slice(-MAX_UNDO_ENTRY_COUNT);
      this.redoEntries = [];
    }
    this.notifyListeners();
  }

  private notifyListeners(): void {
    for (const listener of [...this.listeners]) listener();
  }
}
