import type { AssetRecord } from '@glowsmith/engine/project/records/asset';

import type { MenuAction } from '~/components/overlays/ActionMenu';

/** Where the tools that make assets join the file manager. */
export interface AssetTools {
  /** Entries of the add menu. A new asset goes into `directory`. */
  listCreateActions(directory: string): MenuAction[];
  /** Opens the tool that made `asset`, which its `recipe` names. */
  findEditAction(asset: AssetRecord): MenuAction | null;
}

export function useAssetTools(): AssetTools {
  return { listCreateActions: () => [], findEditAction: () => null };
}
