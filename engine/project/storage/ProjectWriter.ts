import type { FileSystem } from '../../files/FileSystem';
import { joinPath } from '../../files/paths';
import type { Steps } from '../../tasks/steps';
import type { ChangeSet } from '../changeSet';
import { listChangedFilePaths } from '../format/filePaths';
import { ProjectSerializer } from '../format/serializeProject';
import type { ProjectReader } from '../ProjectReader';
import type { FileAsset } from '../records/asset';
import { isFileAsset } from '../records/asset';
import type { AnyRecord } from '../records/recordTypes';
import { AssetContentStore } from './AssetContentStore';
import type { FileOperation } from './Journal';
import { Journal } from './Journal';
import { LOCAL_LAYOUT } from './localLayout';

function asFileAsset(record: AnyRecord | null): FileAsset | undefined {
  return record?.recordType === 'asset' && isFileAsset(record) ? record : undefined;
}

/** Tracks which files the edits have outdated, and writes those files in one commit. */
export class ProjectWriter {
  readonly assetContents: AssetContentStore;
  private readonly journal: Journal;
  private changedTextPaths = new Set<string>();
  private changedAssetPaths = new Set<string>();
  private readonly serializer: ProjectSerializer;

  constructor(
    fileSystem: FileSystem,
    directory: string,
    private readonly reader: ProjectReader,
  ) {
    this.journal = new Journal(fileSystem, directory);
    this.assetContents = new AssetContentStore(fileSystem, directory);
    this.serializer = new ProjectSerializer(reader);
    this.assetContents.setSavedAssets(this.listFileAssets());
  }

  get hasChanges(): boolean {
    return this.changedTextPaths.size > 0;
  }

  markAllSaved(): void {
    this.changedTextPaths.clear();
    this.changedAssetPaths.clear();
  }

  markChanged(changes: ChangeSet): void {
    this.serializer.markChanged(changes);
    for (const path of listChangedFilePaths(this.reader, changes)) this.changedTextPaths.add(path);
    for (const change of changes) {
      const before = asFileAsset(change.before);
      const after = asFileAsset(change.after);
      if (before?.path === after?.path && before?.contentHash === after?.contentHash) continue;
      if (before) this.changedAssetPaths.add(before.path);
      if (after) this.changedAssetPaths.add(after.path);
    }
  }

  /** Formats the changed records in advance. The first write of a scene formats all of its records. */
  *prepareChanges(): Steps {
    for (const path of this.changedTextPaths) yield* this.serializer.prepareFile(path);
  }

  /** If it fails, the same files are written by the next call. Calls must not overlap. */
  async writeChanges(): Promise<void> {
    const textPaths = this.changedTextPaths;
    const assetPaths = this.changedAssetPaths;
    this.changedTextPaths = new Set();
    this.changedAssetPaths = new Set();
    try {
      // Everything is read from the project before the first await, so the files agree.
      const assets = assetPaths.size > 0 ? this.listFileAssets() : null;
      const textOperations = [...textPaths].flatMap((path) => this.listTextOperations(path));
      await this.journal.recover();
      await this.journal.commit([
        ...(assets ? await this.assetContents.prepareOperations(assets, assetPaths) : []),
        ...textOperations,
        { path: LOCAL_LAYOUT.lastEdit, content: { text: String(Date.now()) } },
      ]);
      if (assets) this.assetContents.setSavedAssets(assets);
    } catch (error) {
      for (const path of textPaths) this.changedTextPaths.add(path);
      for (const path of assetPaths) this.changedAssetPaths.add(path);
      throw error;
    }
  }

  private listTextOperations(path: string): FileOperation[] {
    const bytes = this.serializer.encodeFile(path);
    const content = bytes && { bytes };
    return [LOCAL_LAYOUT.files, LOCAL_LAYOUT.lastGood].map((directory) => ({
      path: joinPath(directory, path),
      content,
    }));
  }

  private listFileAssets(): FileAsset[] {
    return this.reader.listRecords('asset').filter(isFileAsset);
  }
}
