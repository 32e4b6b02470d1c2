import type { ReactElement } from 'react';

import type { SheetDetent } from '~/components/overlays/sheetDetents';

import { useSceneWorkspace } from '../SceneWorkspace';
import { TilePaletteHeader } from '../tiles/TilePaletteHeader';
import { usePaintedTilemapId } from './PanelContent';
import { SelectionHeader } from './SelectionHeader';

/** The panel's header in the vertical layout. Pressing it opens or collapses the inspector. */
export function SheetHeader({ detent }: { detent: SheetDetent }): ReactElement {
  const { state } = useSceneWorkspace();
  const tilemapId = usePaintedTilemapId();
  function toggleInspector(): void {
    const showsInspector = detent !== 'collapsed' && state.getState().panelTab === 'inspector';
    state.setState(
      showsInspector
        ? { chosenDetent: 'collapsed' }
        : { panelTab: 'inspector', chosenDetent: detent === 'full' ? 'full' : 'half' },
    );
  }
  return tilemapId ? (
    <TilePaletteHeader elementId={tilemapId} onPress={toggleInspector} />
  ) : (
    <SelectionHeader isWide onPress={toggleInspector} />
  );
}
