import type { Builder, ExportRequest } from '@glowsmith/engine/export/Builder';
import type { FileSystem } from '@glowsmith/engine/files/FileSystem';

/** A Builder that writes a stub file, or rejects with `error`. */
export class FakeBuilder implements Builder {
  error: Error | null = null;

  constructor(private readonly fileSystem: FileSystem) {}

  async build({ format, outputPath }: ExportRequest) {
    if (this.error) throw this.error;
    await this.fileSystem.writeText(outputPath, format);
  }
}
