import type { z } from 'zod';

import type { FileSystem } from '../files/FileSystem';
import { getParentPath } from '../files/paths';

/** A JSON file that stays readable if the app ends during a write. */
export class DraftFile<Document> {
  private readonly temporaryPath: string;

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly path: string,
    private readonly schema: z.ZodType<Document>,
  ) {
    this.temporaryPath = `${path}.tmp`;
  }

  /** Returns the newest complete document, or null if there is none. */
  async readDocument(): Promise<Document | null> {
    return (await this.readCandidate(this.temporaryPath)) ?? this.readCandidate(this.path);
  }

  async writeDocument(document: Document): Promise<void> {
    await this.fileSystem.makeDirectory(getParentPath(this.path));
    await this.fileSystem.writeText(this.temporaryPath, JSON.stringify(document));
    await this.fileSystem.remove(this.path);
    await this.fileSystem.move(this.temporaryPath, this.path);
  }

  async removeDocument(): Promise<void> {
    await this.fileSystem.remove(this.path);
    await this.fileSystem.remove(this.temporaryPath);
  }

  private async readCandidate(path: string): Promise<Document | null> {
    if (!(await this.fileSystem.getStatus(path))) return null;
    const text = await this.fileSystem.readText(path);
    try {
      return this.schema.parse(JSON.parse(text));
    } catch {
      // An interrupted write leaves truncated JSON.
      return null;
    }
  }
}
