import { collectUsedPaths, reserveAssetPath } from '../assets/assetPaths';
import { createId } from '../project/primitives';
import type { Transaction } from '../project/ProjectReader';
import type { AssetRecord } from '../project/records/asset';
import type { ToolOutput } from './assetTool';

interface ToolAssetOptions {
  /** The asset to replace. If it is null or has been removed, an asset is added at `path`. */
  assetId: string | null;
  path: string;
  /** Null if the output has no file. */
  contentHash: string | null;
  recipe: AssetRecord['recipe'];
}

/** Returns the values that the user sets in the file manager, which a replacement keeps. */
function getUserSettings(asset: AssetRecord | undefined): Partial<AssetRecord> {
  if (asset?.type === 'image') return { pixelsPerUnit: asset.pixelsPerUnit };
  return asset?.type === 'glb' ? { defaultScale: asset.defaultScale } : {};
}

/** A replaced asset keeps its id and path, so that elements, blocks and scripts use the new content. */
export function putToolAsset(
  transaction: Transaction,
  output: ToolOutput,
  { assetId, path, contentHash, recipe }: ToolAssetOptions,
): AssetRecord {
  const existingAsset = transaction.findRecord('asset', assetId);
  const asset = {
    ...(existingAsset ?? {
      recordType: 'asset',
      id: createId(),
      path: reserveAssetPath(path, collectUsedPaths(transaction)),
      storeListingId: null,
    }),
    ...output.fields,
    ...getUserSettings(existingAsset),
    ...(contentHash && { contentHash }),
    sizeBytes: output.bytes?.length ?? 0,
    recipe,
  } as AssetRecord;
  transaction.putRecord(asset);
  output.updateDependents?.(transaction, asset);
  return asset;
}
