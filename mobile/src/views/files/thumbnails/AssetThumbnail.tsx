import type { ReactElement } from 'react';

import { Icon } from '~/atoms/Icon';
import { useRecord } from '~/hooks/useProjectSelector';

import { AssetPicture } from './AssetPicture';
import { getGlyphSize, ThumbnailFrame } from './ThumbnailFrame';

/** A square picture of an asset of the open project, or a mark if the asset was deleted. */
export function AssetThumbnail({ assetId, size }: { assetId: string; size: number }): ReactElement {
  const asset = useRecord('asset', assetId);
  const sheetImage = useRecord('asset', asset?.type === 'animation' ? asset.imageId : null);
  if (asset) return <AssetPicture asset={asset} sheetImage={sheetImage} size={size} />;
  return (
    <ThumbnailFrame size={size}>
      <Icon name="file-x" size={getGlyphSize(size)} color="error" />
    </ThumbnailFrame>
  );
}
