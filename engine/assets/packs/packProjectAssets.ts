import { getFileName } from '../../files/paths';
import type { AssetRecord } from '../../project/records/asset';
import { reserveAssetPath } from '../assetPaths';
import type { ImportTarget } from '../import/importContract';
import { writeSheetFile } from '../sheets/writeSheetFile';
import type { PackDetails, PackFile } from './writeResourcePack';
import { writeResourcePack } from './writeResourcePack';
import { PACK_MANIFEST_PATH } from './packManifest';

/** Returns a pack of `assets` and the images of their animations. Fonts have no file and are left out. */
export async function packProjectAssets(
  session: Pick<ImportTarget, 'store' | 'readAssetContent'>,
  assets: readonly AssetRecord[],
  details: PackDetails,
): Promise<Uint8Array> {
  const usedPaths = new Set([PACK_MANIFEST_PATH]);
  const fileById = new Map<string, PackFile>();

  async function addAsset(asset: AssetRecord): Promise<void> {
    if (asset.type === 'font' || fileById.has(asset.id)) return;
    const path = reserveAssetPath(getFileName(asset.path), usedPaths);
    if (asset.type === 'animation') {
      const image = session.store.findRecord('asset', asset.imageId);
      if (image) await addAsset(image);
      const imagePath = fileById.get(asset.imageId)?.path;
      if (imagePath) fileById.set(asset.id, { path, bytes: writeSheetFile(asset, imagePath) });
      return;
    }
    fileById.set(asset.id, {
      path,
      bytes: await session.readAssetContent(asset),
      ...(asset.type === 'image' && { pixelsPerUnit: asset.pixelsPerUnit }),
      ...(asset.type === 'glb' && {
        defaultScale: asset.defaultScale,
        colliderShape: asset.colliderShape,
      }),
    });
  }

  for (const asset of assets) await addAsset(asset);
  return writeResourcePack(details, [...fileById.values()]);
}
