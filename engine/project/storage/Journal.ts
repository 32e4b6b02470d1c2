import { z } from 'zod';

import { hasErrorCode } from '../../errors/AppError';
import type { FileSystem } from '../../files/FileSystem';
import { getParentPath, joinPath } from '../../files/paths';
import { parseJsonFile } from '../format/parseJsonFile';
import { LOCAL_LAYOUT } from './localLayout';

type FileContent = { text: string } | { bytes: Uint8Array } | { sourcePath: string };

/**
 * `path` is relative to the journal's directory. A `content` of null removes the file. Operations
 * that share one `content` object write it once, and the file system copies it for the others.
 */
export interface FileOperation {
  path: string;
  content: FileContent | null;
}

const manifestSchema = z.object({
  removedPaths: z.array(z.string()),
  writtenPaths: z.array(z.string()),
});
type Manifest = z.infer<typeof manifestSchema>;

/**
 * Changes several files all-or-nothing. New contents are staged first; a complete manifest then
 * commits them, and `recover` finishes moving them if the process ends or a write fails.
 */
export class Journal {
  private readonly stagingDirectory: string;
  private readonly manifestPath: string;

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly directory: string,
  ) {
    this.stagingDirectory = joinPath(directory, LOCAL_LAYOUT.staging);
    this.manifestPath = joinPath(this.stagingDirectory, 'manifest.json');
  }

  async commit(operations: readonly FileOperation[]): Promise<void> {
    await this.recover();
    await this.fileSystem.makeDirectory(this.stagingDirectory);
    const manifest: Manifest = { removedPaths: [], writtenPaths: [] };
    const stagedPathsByContent = new Map<FileContent, string>();
    for (const { path, content } of operations) {
      const stagedPath = this.getStagedPath(manifest.writtenPaths.length);
      (content ? manifest.writtenPaths : manifest.removedPaths).push(path);
      if (!content) continue;
      const sourcePath = stagedPathsByContent.get(content);
      await this.writeContent(stagedPath, sourcePath ? { sourcePath } : content);
      stagedPathsByContent.set(content, stagedPath);
    }
    await this.fileSystem.writeText(this.manifestPath, JSON.stringify(manifest));
    await this.applyManifest(manifest);
  }

  /** Completes or discards an interrupted commit. Returns whether there was one. */
  async recover(): Promise<boolean> {
    if (!(await this.fileSystem.getStatus(this.stagingDirectory))) return false;
    const manifest = await this.readManifest();
    if (manifest) await this.applyManifest(manifest);
    else await this.fileSystem.remove(this.stagingDirectory);
    return true;
  }

  private writeContent(path: string, content: FileContent): Promise<void> {
    if ('text' in content) return this.fileSystem.writeText(path, content.text);
    if ('bytes' in content) return this.fileSystem.writeBytes(path, content.bytes);
    return this.fileSystem.copyFile(content.sourcePath, path);
  }

  private getStagedPath(index: number): string {
    return joinPath(this.stagingDirectory, String(index));
  }

  private async readManifest(): Promise<Manifest | null> {
    if (!(await this.fileSystem.getStatus(this.manifestPath))) return null;
    try {
      return parseJsonFile(
        this.manifestPath,
        await this.fileSystem.readText(this.manifestPath),
        manifestSchema,
      );
    } catch (error) {
      if (hasErrorCode(error, 'project.fileDamaged')) return null;
      throw error;
    }
  }

  /** Can be repeated after a failure at any step. */
  private async applyManifest({ removedPaths, writtenPaths }: Manifest): Promise<void> {
    for (const path of removedPaths) await this.fileSystem.remove(joinPath(this.directory, path));
    for (const [index, path] of writtenPaths.entries()) {
      const stagedPath = this.getStagedPath(index);
      if (!(await this.fileSystem.getStatus(stagedPath))) continue;
      const destinationPath = joinPath(this.directory, path);
      await this.fileSystem.makeDirectory(getParentPath(destinationPath));
      await this.fileSystem.remove(destinationPath);
      await this.fileSystem.move(stagedPath, destinationPath);
    }
    await this.fileSystem.remove(this.stagingDirectory);
  }
}
