import { unzipSync } from 'fflate';

import { ImportBatch } from '../assets/import/ImportBatch';
import type { ImportOptions } from '../assets/import/importContract';
import { createSourceFile } from '../assets/import/SourceFile';
import type { BundledPackKey } from '../assets/packs/bundledPackKeys';
import { PACK_MANIFEST_PATH, parsePackManifest } from '../assets/packs/packManifest';
import type { ProjectReader, Transaction } from '../project/ProjectReader';
import type { AssetRecord } from '../project/records/asset';
import { isFileAsset } from '../project/records/asset';

export interface PackSource extends Pick<ImportOptions, 'converter' | 'hashBytes'> {
  loadPack(packKey: BundledPackKey): Promise<Uint8Array>;
}

/** The assets of some bundled packs. A project receives only those that its template uses. */
export class TemplateAssets {
  /** The files of the used assets, by content hash. */
  readonly usedContents = new Map<string, Uint8Array>();
  private readonly assets: AssetRecord[] = [];
  private readonly contentByHash = new Map<string, Uint8Array>();

  async loadPack(
    reader: ProjectReader,
    packKey: BundledPackKey,
    source: PackSource,
  ): Promise<void> {
    const bytesByPath = unzipSync(await source.loadPack(packKey));
    const { entries } = parsePackManifest(bytesByPath[PACK_MANIFEST_PATH]);
    const files = entries.map(({ path, ...settings }) =>
      createSourceFile(path, bytesByPath[path], settings),
    );
    const batch = new ImportBatch(
      {
        reader,
        readContent: async ({ contentHash }) => this.getContent(contentHash),
        storeContent: async ({ contentHash }, bytes) => this.contentByHash.set(contentHash, bytes),
      },
      files,
      { ...source, directory: `assets/${packKey}` },
    );
    for (const file of files) this.assets.push((await batch.prepareFile(file)).asset);
  }

  /** Adds the asset to the project if it is not there yet. `path` is such as `sounds/jump.wav`. */
  includeAsset(transaction: Transaction, path: string): AssetRecord {
    const asset = this.assets.find((candidate) => candidate.path === `assets/${path}`);
    if (!asset) throw new Error(`No loaded pack has an asset with path: ${path}`);
    const requiredAssets = this.assets.filter(
      ({ id }) => id === asset.id || (asset.type === 'animation' && id === asset.imageId),
    );
    for (const requiredAsset of requiredAssets) {
      transaction.putRecord(requiredAsset);
      if (isFileAsset(requiredAsset))
        this.usedContents.set(
          requiredAsset.contentHash,
          this.getContent(requiredAsset.contentHash),
        );
    }
    return asset;
  }

  private getContent(contentHash: string): Uint8Array {
    const content = this.contentByHash.get(contentHash);
    if (!content) throw new Error(`No loaded pack has a file with contentHash: ${contentHash}`);
    return content;
  }
}
