import type { AssetRecord } from '@glowsmith/engine/project/records/asset';
import { findEditingTool, TOOL_KEYS } from '@glowsmith/engine/tools/assetTool';
import { useNavigation } from '@react-navigation/native';

import type { MenuAction } from '~/components/overlays/ActionMenu';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { toolsMessages } from '~/locales/tools';
import { TOOL_ENTRIES } from '~/views/tools/toolEntries';

const MESSAGES = { ...commonMessages, ...toolsMessages };

/** Where the tools that make assets join the file manager. */
export interface AssetTools {
  /** Entries of the add menu. A new asset goes into `directory`. */
  listCreateActions(directory: string): MenuAction[];
  /** Opens the tool that made `asset`, which its `recipe` names. */
  findEditAction(asset: AssetRecord): MenuAction | null;
}

export function useAssetTools(): AssetTools {
  const translate = useTranslator(MESSAGES);
  const navigation = useNavigation();
  return {
    listCreateActions: (directory) =>
      TOOL_KEYS.map((key) => ({
        label: translate(`${key}Create`),
        icon: TOOL_ENTRIES[key].icon,
        onPress: () => navigation.navigate(TOOL_ENTRIES[key].routeName, { directory }),
      })),
    findEditAction(asset) {
      const target = findEditingTool(asset);
      if (!target) return null;
      const { icon, routeName } = TOOL_ENTRIES[target.toolKey];
      return {
        label: translate('edit'),
        icon,
        onPress: () => navigation.navigate(routeName, { assetId: target.assetId }),
      };
    },
  };
}
