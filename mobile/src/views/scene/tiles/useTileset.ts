import type { ElementProps } from '@glowsmith/engine/catalog/elements/elementKinds';
import type { AssetOfType } from '@glowsmith/engine/project/records/asset';
import { findAsset } from '@glowsmith/engine/render/findAsset';

import { useProjectSession } from '~/contexts/ProjectContext';

import { useSettledRevision } from '../useSettledRevision';

export interface Tileset {
  props: ElementProps<'tilemap'>;
  image: AssetOfType<'image'>;
}

/** Returns null while the tile map has no image. It does not update during a stroke. */
export function useTileset(elementId: string): Tileset | null {
  const { store } = useProjectSession();
  useSettledRevision();
  const element = store.findRecord('element', elementId);
  if (element?.kind !== 'tilemap') return null;
  const image = findAsset(store, 'image', element.props.tileset);
  return image ? { props: element.props, image } : null;
}
