import { propertiesByKind } from '../../catalog/elements/elementKinds';
import { listPropertyKeys } from '../../catalog/listPropertyKeys';
import { IdIndex } from '../../project/indexes/IdIndex';
import type { ProjectReader } from '../../project/ProjectReader';
import type { ElementRecord } from '../../project/records/element';

function listAssetIds(element: ElementRecord | undefined): string[] {
  if (!element) return [];
  const props: Record<string, unknown> = element.props;
  const assetIds: string[] = [];
  for (const key of listPropertyKeys(propertiesByKind[element.kind], 'asset')) {
    const value = props[key];
    if (typeof value === 'string') assetIds.push(value);
  }
  return assetIds;
}

/** The elements that show each asset. */
export class AssetUserIndex {
  private readonly index = new IdIndex();

  constructor(private readonly reader: ProjectReader) {}

  /** `previous` is undefined for an addition, and `element` for a removal. */
  updateElement(id: string, previous?: ElementRecord, element?: ElementRecord): void {
    if (previous?.props === element?.props) return;
    for (const assetId of listAssetIds(previous)) this.index.removeId(id, assetId);
    for (const assetId of listAssetIds(element)) this.index.addId(id, assetId);
  }

  /** Lists the elements that show one of the assets, or a sheet whose image is one. */
  listUserIds(assetIds: readonly string[]): string[] {
    if (assetIds.length === 0) return [];
    const shownIds = new Set<string | null>(assetIds);
    for (const asset of this.reader.listRecords('asset')) {
      if (asset.type === 'animation' && shownIds.has(asset.imageId)) shownIds.add(asset.id);
    }
    return [...shownIds].flatMap((assetId) => [...(this.index.findIds(assetId) ?? [])]);
  }
}
