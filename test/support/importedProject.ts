import { openImportSession } from '@glowsmith/engine/assets/testing/openImportSession';
import { isFileAsset } from '@glowsmith/engine/project/records/asset';

/** Returns a project for `openApp` into which the files, given by name, have been imported. */
export async function createImportedProject(bytesByName: Record<string, Uint8Array>) {
  const { session, importBytes } = await openImportSession();
  await importBytes(bytesByName);
  await session.close();
  const assetContents = new Map();
  for (const asset of session.store.listRecords('asset').filter(isFileAsset))
    assetContents.set(asset.contentHash, await session.readAssetContent(asset));
  return { store: session.store, assetContents };
}
