import type { AssetRecord } from '../../project/records/asset';
import type { PackEntry } from '../packs/packManifest';

/** Values of the new record that do not come from the file's content. */
export type AssetSettings = Omit<PackEntry, 'path'> & Pick<AssetRecord, 'recipe'>;

/** A file to import. Its content is read only if its type and size are accepted. */
export interface SourceFile {
  /** The file name, with its directories if it comes from a pack. */
  path: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  settings?: AssetSettings;
}

export function createSourceFile(
  path: string,
  bytes: Uint8Array,
  settings?: AssetSettings,
): SourceFile {
  return { path, sizeBytes: bytes.length, readBytes: async () => bytes, settings };
}
