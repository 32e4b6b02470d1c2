import type { ReactElement } from 'react';

import { useProjectSelector } from '~/hooks/useProjectSelector';

import { ElementThumbnail } from './ElementThumbnail';

export function PrefabThumbnail({
  prefabId,
  size,
}: {
  prefabId: string;
  size: number;
}): ReactElement {
  const rootId = useProjectSelector((reader) => reader.listChildIds(prefabId).at(0) ?? null);
  return <ElementThumbnail elementId={rootId} size={size} />;
}
