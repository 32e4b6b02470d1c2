import type { CancellationSignal } from '../../errors/cancellation';
import type { AssetRecord } from '../../project/records/asset';
import type { ProjectSession } from '../../project/storage/ProjectSession';
import type { AssetConverter } from './decodeAssetFile';
import type { SourceFile } from './SourceFile';

export type ImportTarget = Pick<
  ProjectSession,
  'store' | 'history' | 'addAssetContent' | 'readAssetContent'
>;

export interface ImportProgress {
  fileName: string;
  completedCount: number;
  totalCount: number;
}

export interface MissingFileRequest {
  missingName: string;
  referrerName: string;
}

export interface ImportOptions {
  converter: AssetConverter;
  /** Returns the SHA-256 of `bytes` in lower-case hexadecimal. */
  hashBytes(bytes: Uint8Array): Promise<string>;
  /** A directory at or below `assets`, which is the default. */
  directory?: string;
  /** Files that are used only if an imported file refers to them. */
  companionFiles?: readonly SourceFile[];
  storeListingId?: string;
  signal?: CancellationSignal;
  onProgress?(progress: ImportProgress): void;
  /** Asks the user for a file that is neither among the files nor in the project. Null declines. */
  requestMissingFile?(request: MissingFileRequest): Promise<SourceFile | null>;
}

/** Something that import did which the user may not expect. */
export type ImportNotice =
  | { code: 'imageScaled'; width: number; height: number }
  | { code: 'texturesScaled'; size: number }
  | { code: 'modelScaled'; scale: number }
  | { code: 'renamed'; name: string }
  | { code: 'projectImageUsed'; name: string };

export interface ImportedFile {
  fileName: string;
  asset: AssetRecord;
  notices: ImportNotice[];
}

export interface ImportReport {
  /** An image comes before the animation that uses it. */
  importedFiles: ImportedFile[];
  failedFiles: { fileName: string; error: unknown }[];
}
