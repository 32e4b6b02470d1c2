import { AppError } from '../../errors/AppError';
import type { FileSystem } from '../../files/FileSystem';
import { joinPath } from '../../files/paths';
import { runInSlices, runSlice } from '../../tasks/steps';
import { parseProjectInSteps } from '../format/parseProject';
import { ProjectHistory } from '../ProjectHistory';
import type { ProjectStore } from '../ProjectStore';
import type { FileAsset } from '../records/asset';
import { isFileAsset } from '../records/asset';
import type { AnyRecord } from '../records/recordTypes';
import { updateLastGoodCopy } from './lastGoodCopy';
import { LOCAL_LAYOUT } from './localLayout';
import { readProjectTexts } from './projectDirectory';
import { ProjectWriter } from './ProjectWriter';
import { replaceRecords } from './replaceRecords';

export const AUTOSAVE_DELAY_MILLISECONDS = 600;

export type SaveState = 'saved' | 'saving' | 'failed';

/** An open project: its records, its undo history and its autosave. */
export class ProjectSession {
  readonly history: ProjectHistory;
  /** The Git working tree. */
  readonly filesDirectory: string;
  /** For device-local state, which stays out of Git and exports. */
  readonly localDirectory: string;
  saveState: SaveState = 'saved';

  private readonly writer: ProjectWriter;
  private readonly saveStateListeners = new Set<() => void>();
  private autosaveTimer: ReturnType<typeof setTimeout> | undefined;
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly directory: string,
    readonly localId: string,
    readonly store: ProjectStore,
    /** What was repaired while the project opened. */
    readonly notices: readonly AppError[],
  ) {
    this.filesDirectory = joinPath(directory, LOCAL_LAYOUT.files);
    this.localDirectory = joinPath(directory, LOCAL_LAYOUT.local);
    this.history = new ProjectHistory(store);
    this.writer = new ProjectWriter(fileSystem, directory, store);
    store.subscribe((changes) => this.writer.markChanged(changes));
    this.history.subscribe(() => this.scheduleAutosave());
  }

  subscribeToSaveState = (listener: () => void): (() => void) => {
    this.saveStateListeners.add(listener);
    return () => this.saveStateListeners.delete(listener);
  };

  /** Formats all changes in slices, and writes them. Rejects with `project.saveFailed`, and keeps them for a retry. */
  async save(): Promise<void> {
    if (this.history.hasPendingEdit) await this.history.waitForPendingEdit();
    await runInSlices(this.writer.prepareChanges());
    await this.saveImmediately();
  }

  /**
   * Like `save`, for an app that goes to the background, where timers stop. It waits for no timer
   * and for no pending `save`, and blocks the thread while it formats.
   */
  saveImmediately(): Promise<void> {
    clearTimeout(this.autosaveTimer);
    return this.enqueueTask(async () => {
      // No file may hold a part of an edit.
      this.history.finishPendingEdit();
      try {
        if (this.writer.hasChanges) await this.writer.writeChanges();
      } catch (error) {
        this.setSaveState('failed');
        throw new AppError('project.saveFailed', {}, { cause: error });
      }
      this.setSaveState(this.writer.hasChanges ? 'saving' : 'saved');
    });
  }

  /** Call this before the edit that adds an asset record with `contentHash`. */
  addAssetContent(contentHash: string, bytes: Uint8Array): Promise<void> {
    return this.writer.assetContents.addBlob(contentHash, (path) =>
      this.fileSystem.writeBytes(path, bytes),
    );
  }

  /** Rejects with `project.fileMissing`. A blob's path has no file extension. */
  async getAssetContentPath(asset: FileAsset): Promise<string> {
    const path = await this.writer.assetContents.findContentPath(asset.contentHash);
    if (!path) throw new AppError('project.fileMissing', { path: asset.path });
    return path;
  }

  async readAssetContent(asset: FileAsset): Promise<Uint8Array> {
    return this.fileSystem.readBytes(await this.getAssetContentPath(asset));
  }

  saveThumbnail(pngBytes: Uint8Array): Promise<void> {
    const path = joinPath(this.directory, LOCAL_LAYOUT.thumbnail);
    return this.enqueueTask(() => this.fileSystem.writeBytes(path, pngBytes));
  }

  /**
   * Rereads the files after Git changed them, and clears the history. Call `save` before Git
   * runs. It works in slices, during which an edit throws `project.updating`. Throws as
   * `parseProject` does, and then leaves the open project as it is.
   */
  reload(): Promise<void> {
    return this.enqueueTask(() =>
      this.history.runLocked(async () => {
        const textByPath = await readProjectTexts(this.fileSystem, this.filesDirectory);
        await this.loadRecords(await runInSlices(parseProjectInSteps(textByPath)));
        await updateLastGoodCopy(this.fileSystem, this.directory, textByPath);
      }),
    );
  }

  /** Saves and clears the history. If the save fails, it rejects and the session stays usable. */
  async close(): Promise<void> {
    this.history.commitGesture();
    do await this.save();
    while (this.writer.hasChanges);
    this.history.clear();
    await this.writer.assetContents.removeBlobs();
  }

  private async loadRecords(records: readonly AnyRecord[]): Promise<void> {
    this.history.clear();
    // The store's subscribers load the new assets, whose files are already in place.
    this.writer.assetContents.setSavedAssets(
      records.filter((record) => record.recordType === 'asset').filter(isFileAsset),
    );
    try {
      await runInSlices(replaceRecords(this.store, records));
    } finally {
      this.writer.markAllSaved();
      this.setSaveState('saved');
    }
  }

  private scheduleAutosave(): void {
    if (!this.writer.hasChanges) return;
    if (this.saveState === 'saved') this.setSaveState('saving');
    clearTimeout(this.autosaveTimer);
    this.autosaveTimer = setTimeout(() => this.runAutosave(), AUTOSAVE_DELAY_MILLISECONDS);
  }

  private runAutosave(): void {
    // The end of the gesture or edit schedules the save again.
    if (this.history.isGestureActive || this.history.hasPendingEdit) return;
    // Touches are handled between slices. `saveState` reports a failure.
    if (!runSlice(this.writer.prepareChanges()).done)
      this.autosaveTimer = setTimeout(() => this.runAutosave(), 0);
    else this.saveImmediately().catch(() => undefined);
  }

  private enqueueTask(task: () => Promise<void>): Promise<void> {
    const result = this.lastTask.then(task, task);
    this.lastTask = result;
    return result;
  }

  private setSaveState(saveState: SaveState): void {
    if (saveState === this.saveState) return;
    this.saveState = saveState;
    for (const listener of [...this.saveStateListeners]) listener();
  }
}
