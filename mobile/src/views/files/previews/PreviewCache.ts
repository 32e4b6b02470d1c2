import type { FileSystem } from '@glowsmith/engine/files/FileSystem';
import { getExtension, joinPath } from '@glowsmith/engine/files/paths';
import { createId } from '@glowsmith/engine/project/primitives';
import type { FileAsset } from '@glowsmith/engine/project/records/asset';

import type { DeviceServices } from '~/services/DeviceServices';

/**
 * Files in the cache directory that are named by content hash. Unlike a project's own files they
 * keep their path through a rename or an undo, and have the extension that iOS players need.
 */
export class PreviewCache {
  private readonly fileSystem: FileSystem;
  private readonly directory: string;

  constructor({
    fileSystem,
    cacheDirectory,
  }: Pick<DeviceServices, 'fileSystem' | 'cacheDirectory'>) {
    this.fileSystem = fileSystem;
    this.directory = joinPath(cacheDirectory, 'previews');
  }

  /** Returns the path of `fileName`. If it is not cached, `createContent` gives its bytes or a file to copy. */
  async ensureFile(
    fileName: string,
    createContent: () => Promise<Uint8Array | string>,
  ): Promise<string> {
    const { fileSystem } = this;
    const path = joinPath(this.directory, fileName);
    if (await fileSystem.getStatus(path)) return path;

    const content = await createContent();
    const temporaryPath = joinPath(this.directory, createId());
    await fileSystem.makeDirectory(this.directory);
    await (typeof content === 'string'
      ? fileSystem.copyFile(content, temporaryPath)
      : fileSystem.writeBytes(temporaryPath, content));
    await ((await fileSystem.getStatus(path))
      ? fileSystem.remove(temporaryPath)
      : fileSystem.move(temporaryPath, path));
    return path;
  }

  ensureAssetFile(
    asset: FileAsset,
    createContent: () => Promise<Uint8Array | string>,
  ): Promise<string> {
    return this.ensureFile(`${asset.contentHash}.${getExtension(asset.path)}`, createContent);
  }
}
