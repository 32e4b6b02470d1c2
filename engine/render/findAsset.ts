import type { ProjectReader } from '../project/ProjectReader';
import type { AssetOfType, AssetRecord } from '../project/records/asset';

/** Returns undefined if `id` is null, was deleted, or names an asset of another type. */
export function findAsset<Type extends AssetRecord['type']>(
  reader: ProjectReader,
  type: Type,
  id: string | null,
): AssetOfType<Type> | undefined {
  const asset = reader.findRecord('asset', id);
  return asset?.type === type ? (asset as AssetOfType<Type>) : undefined;
}
