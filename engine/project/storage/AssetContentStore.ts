import type { FileSystem } from '../../files/FileSystem';
import { joinPath } from '../../files/paths';
import { createId } from '../primitives';
import type { FileAsset } from '../records/asset';
import type { FileOperation } from './Journal';
import { LOCAL_LAYOUT } from './localLayout';

/**
 * Finds asset contents by hash. Contents that are not saved yet, or that only the undo history
 * refers to, are kept as blobs until the project closes.
 */
export class AssetContentStore {
  private readonly blobDirectory: string;
  private savedAssets: readonly FileAsset[] = [];

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly directory: string,
  ) {
    this.blobDirectory = joinPath(directory, LOCAL_LAYOUT.blobs);
  }

  setSavedAssets(assets: readonly FileAsset[]): void {
    this.savedAssets = assets;
  }

  /** Stores the blob through `writeFile`, unless it is stored already. */
  async addBlob(contentHash: string, writeFile: (path: string) => Promise<void>): Promise<void> {
    const blobPath = this.getBlobPath(contentHash);
    if (await this.fileSystem.getStatus(blobPath)) return;
    const temporaryPath = joinPath(this.blobDirectory, createId());
    await this.fileSystem.makeDirectory(this.blobDirectory);
    try {
      await writeFile(temporaryPath);
      if (!(await this.fileSystem.getStatus(blobPath)))
        await this.fileSystem.move(temporaryPath, blobPath);
    } finally {
      await this.fileSystem.remove(temporaryPath);
    }
  }

  async findContentPath(contentHash: string): Promise<string | null> {
    const savedPaths = this.savedAssets
      .filter((asset) => asset.contentHash === contentHash)
      .map((asset) => joinPath(this.directory, LOCAL_LAYOUT.files, asset.path));
    for (const path of [this.getBlobPath(contentHash), ...savedPaths]) {
      if (await this.fileSystem.getStatus(path)) return path;
    }
    return null;
  }

  /** Returns the operations that make `changedPaths` match `assets`, and keeps what they replace. */
  async prepareOperations(
    assets: readonly FileAsset[],
    changedPaths: ReadonlySet<string>,
  ): Promise<FileOperation[]> {
    for (const { path, contentHash } of this.savedAssets) {
      const sourcePath = changedPaths.has(path) && (await this.findContentPath(contentHash));
      if (sourcePath)
        await this.addBlob(contentHash, (blobPath) =>
          this.fileSystem.copyFile(sourcePath, blobPath),
        );
    }
    const hashByPath = new Map(assets.map((asset) => [asset.path, asset.contentHash]));
    const operations: FileOperation[] = [];
    for (const path of changedPaths) {
      const contentHash = hashByPath.get(path);
      const sourcePath = contentHash && (await this.findContentPath(contentHash));
      operations.push({
        path: joinPath(LOCAL_LAYOUT.files, path),
        content: sourcePath ? { sourcePath } : null,
      });
    }
    return operations;
  }

  removeBlobs(): Promise<void> {
    return this.fileSystem.remove(this.blobDirectory);
  }

  private getBlobPath(contentHash: string): string {
    return joinPath(this.blobDirectory, contentHash);
  }
}
