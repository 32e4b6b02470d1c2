import { ImportBatch } from '@glowsmith/engine/assets/import/ImportBatch';
import type { ImportOptions } from '@glowsmith/engine/assets/import/importContract';
import type { SourceFile } from '@glowsmith/engine/assets/import/SourceFile';
import type { ResourcePack } from '@glowsmith/engine/assets/packs/readResourcePack';
import { createId } from '@glowsmith/engine/project/primitives';
import type { AssetRecord } from '@glowsmith/engine/project/records/asset';
import { RecordTable } from '@glowsmith/engine/project/RecordTable';

import { createSerialQueue } from '~/utils/createSerialQueue';

import type { PreviewCache } from '../previews/PreviewCache';

/** Runs the importer on the entries of a pack as they come into view, with the preview cache as its target. */
export class PackInspector {
  readonly id = createId();
  private readonly batch: ImportBatch;
  private readonly enqueueInspection = createSerialQueue();

  constructor(
    readonly pack: ResourcePack,
    cache: PreviewCache,
    options: Pick<ImportOptions, 'converter' | 'hashBytes'>,
  ) {
    this.batch = new ImportBatch(
      {
        reader: new RecordTable([]),
        readContent: () => Promise.reject(new Error('A pack preview has no project assets')),
        storeContent: (asset, bytes) => cache.ensureAssetFile(asset, async () => bytes),
      },
      [...pack.entryFiles, ...pack.unlistedFiles],
      options,
    );
  }

  inspectEntry(
    file: SourceFile,
    signal: AbortSignal,
  ): Promise<{ asset: AssetRecord; sheetImage?: AssetRecord }> {
    return this.enqueueInspection(async () => {
      const { asset } = await this.batch.prepareFile(file);
      const imageId = asset.type === 'animation' && asset.imageId;
      return {
        asset,
        sheetImage: this.batch.preparedFiles.find((other) => other.asset.id === imageId)?.asset,
      };
    }, signal);
  }
}
