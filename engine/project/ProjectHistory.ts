import { AppError } from '../errors/AppError';
import type { ChangeSet } from './changeSet';
import { invertChangeSet, squashChanges } from './changeSet';
import type { Edit } from './ProjectReader';
import type { ProjectStore } from './ProjectStore';

export const MAX_UNDO_ENTRY_COUNT = 200;

/** Edits a project so that each edit, or each whole gesture, is one undo entry. */
export class ProjectHistory {
  private undoEntries: ChangeSet[] = [];
  private redoEntries: ChangeSet[] = [];
  private gestureChanges: ChangeSet | null = null;
  /** The entry that the latest edit added. An undo clears it. */
  private amendableEntry: ChangeSet | null = null;
  private isLocked = false;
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

  /** Calls `listener` when an entry is added, undone or redone, and when a gesture ends. */
  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** If `edit` throws, nothing changes. An edit that changes nothing adds no entry. */
  applyEdit<Result>(edit: Edit<Result>): Result {
    this.requireUnlocked();
    const { result, changes } = this.store.runEdit(edit);
    this.recordChanges(changes);
    return result;
  }

  /** Adds `edit` to the entry of the latest edit, or to a new entry if that one has been undone. */
  amendLastEdit(edit: Edit): void {
    this.requireUnlocked();
    const { changes } = this.store.runEdit(edit);
    const entry = this.amendableEntry;
    if (!entry || this.gestureChanges) return this.recordChanges(changes);
    this.undoEntries.pop();
    this.recordChanges(squashChanges([...entry, ...changes]));
  }

  /** Applies a previewed change set. Check `store.canApplyChanges` first. */
  applyChanges(changes: ChangeSet): void {
    this.requireUnlocked();
    this.store.applyChanges(changes);
    this.recordChanges(changes);
  }

  /** Collects the following edits into one entry, until `commitGesture` or `cancelGesture`. */
  beginGesture(): void {
    this.commitGesture();
    this.gestureChanges = [];
  }

  commitGesture(): void {
    const changes = this.gestureChanges;
    if (!changes) return;
    this.gestureChanges = null;
    this.recordChanges(changes);
  }

  cancelGesture(): void {
    const changes = this.gestureChanges;
    if (!changes) return;
    this.store.applyChanges(invertChangeSet(changes));
    this.gestureChanges = null;
    this.notifyListeners();
  }

  undo(): void {
    this.requireUnlocked();
    this.commitGesture();
    const changes = this.undoEntries.pop();
    if (!changes) return;
    this.amendableEntry = null;
    this.redoEntries.push(changes);
    this.store.applyChanges(invertChangeSet(changes));
    this.notifyListeners();
  }

  redo(): void {
    this.requireUnlocked();
    this.commitGesture();
    const changes = this.redoEntries.pop();
    if (!changes) return;
    this.undoEntries.push(changes);
    this.store.applyChanges(changes);
    this.notifyListeners();
  }

  clear(): void {
    this.undoEntries = [];
    this.redoEntries = [];
    this.gestureChanges = null;
    this.amendableEntry = null;
    this.notifyListeners();
  }

  /** Until `task` ends, every edit, undo and redo throws `project.updating`. */
  async runLocked(task: () => Promise<void>): Promise<void> {
    this.isLocked = true;
    try {
      await task();
    } finally {
      this.isLocked = false;
    }
  }

  private requireUnlocked(): void {
    if (this.isLocked) throw new AppError('project.updating');
  }

  private recordChanges(changes: ChangeSet): void {
    if (this.gestureChanges) {
      this.gestureChanges = squashChanges([...this.gestureChanges, ...changes]);
      return;
    }
    this.amendableEntry = changes.length > 0 ? changes : null;
    if (changes.length > 0) {
      this.undoEntries = [...this.undoEntries, changes].slice(-MAX_UNDO_ENTRY_COUNT);
      this.redoEntries = [];
    }
    this.notifyListeners();
  }

  private notifyListeners(): void {
    for (const listener of [...this.listeners]) listener();
  }
}
