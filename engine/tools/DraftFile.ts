import type { FileSystem } from '../files/FileSystem';
import { getParentPath } from '../files/paths';
import type { Steps } from '../tasks/steps';
import { runInSlices } from '../tasks/steps';
import type { AssetTool } from './assetTool';
import { parseDocument } from './assetTool';

/** A JSON file that stays readable if the app ends during a write. */
export class DraftFile<Document> {
  private readonly temporaryPath: string;

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly path: string,
    private readonly tool: AssetTool<Document>,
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
    return runInSlices(this.parseText(await this.fileSystem.readText(path)));
  }

  private *parseText(text: string): Steps<Document | null> {
    try {
      const value: unknown = JSON.parse(text);
      yield;
      return yield* parseDocument(this.tool, value);
    } catch {
      // An interrupted write leaves truncated JSON.
      return null;
    }
  }
}
