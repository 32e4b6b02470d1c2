import type { FileAsset } from '@glowsmith/engine/project/records/asset';

/** The contents of a project's files, by content hash. */
export class FileCache {
  private readonly contents = new Map<string, Uint8Array>();
  private readonly damagedHashes = new Set<string>();

  /** `onDamagedFile` is called when a file turns out not to decode. */
  constructor(private readonly onDamagedFile: (asset: FileAsset) => void) {}

  hasFile(contentHash: string): boolean {
    return this.contents.has(contentHash);
  }

  isUsable({ contentHash }: FileAsset): boolean {
    return this.hasFile(contentHash) && !this.damagedHashes.has(contentHash);
  }

  listUsableHashes(): Set<string> {
    return new Set(
      [...this.contents.keys()].filter((contentHash) => !this.damagedHashes.has(contentHash)),
    );
  }

  storeFile(contentHash: string, bytes: Uint8Array): void {
    this.contents.set(contentHash, bytes);
  }

  /** Drops every file that none of `assets` has as its content. */
  retainFiles(assets: readonly FileAsset[]): void {
    const keptHashes = new Set(assets.map(({ contentHash }) => contentHash));
    for (const contentHash of this.contents.keys())
      if (!keptHashes.has(contentHash)) this.contents.delete(contentHash);
  }

  async readFile(asset: FileAsset): Promise<Uint8Array> {
    const bytes = this.contents.get(asset.contentHash);
    if (!bytes) throw new Error(`The content of ${asset.path} was not received`);
    return bytes;
  }

  /** Resolves with null if the file is missing or `decode` fails. */
  async decodeFile<Value>(
    asset: FileAsset,
    decode: (bytes: Uint8Array) => Promise<Value>,
  ): Promise<Value | null> {
    try {
      return await decode(await this.readFile(asset));
    } catch {
      this.markDamaged(asset);
      return null;
    }
  }

  markDamaged(asset: FileAsset): void {
    if (this.hasFile(asset.contentHash)) this.damagedHashes.add(asset.contentHash);
    this.onDamagedFile(asset);
  }
}
