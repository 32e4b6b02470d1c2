import type { FileSystem } from '@glowsmith/engine/files/FileSystem';
import { joinPath } from '@glowsmith/engine/files/paths';
import { savedDataSchema } from '@glowsmith/engine/player/playerProtocol';
import type { JsonObject } from '@glowsmith/engine/project/primitives';

/** What a game saves during play tests. It stays on the device, outside the project's files. */
export class SavedGameFile {
  private readonly path: string;
  private data: JsonObject | null = null;
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly directory: string,
  ) {
    this.path = joinPath(directory, 'savedGame.json');
  }

  /** A file that is missing or damaged counts as no saved data. */
  async readData(): Promise<JsonObject> {
    return (this.data ??= await this.fileSystem
      .readText(this.path)
      .then((text) => savedDataSchema.parse(JSON.parse(text)))
      .catch(() => ({})));
  }

  writeData(data: JsonObject): Promise<void> {
    this.data = data;
    const writeFile = async (): Promise<void> => {
      if (this.data !== data) return;
      await this.fileSystem.makeDirectory(this.directory);
      await this.fileSystem.writeText(this.path, JSON.stringify(data));
    };
    const write = this.lastWrite.then(writeFile, writeFile);
    this.lastWrite = write;
    return write;
  }
}
