import { ASSET_ROOT, getAssetName, parseAssetName } from '@glowsmith/engine/assets/assetPaths';
import { joinPath } from '@glowsmith/engine/files/paths';
import type { AssetRecord } from '@glowsmith/engine/project/records/asset';
import { findEditingTool } from '@glowsmith/engine/tools/assetTool';
import { StackActions, useNavigation } from '@react-navigation/native';

import { useDialogs } from '~/contexts/DialogContext';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useToast } from '~/contexts/ToastContext';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { filesMessages } from '~/locales/files';
import { toolsMessages } from '~/locales/tools';
import { useAssetPlacement } from '~/views/files/useAssetPlacement';

import type { WorkspaceProps } from './ToolScreen';

const MESSAGES = { ...commonMessages, ...filesMessages, ...toolsMessages };

/** Returns the function that saves, and that asks for a name the first time. It rejects if the save is refused. */
export function useSaveAsset<Document>({
  session,
  directory = ASSET_ROOT,
}: WorkspaceProps<Document>): () => Promise<void> {
  const translate = useTranslator(MESSAGES);
  const navigation = useNavigation();
  const { store } = useProjectSession();
  const { promptText } = useDialogs();
  const { showToast } = useToast();
  const { canAddToScene, addToScene } = useAssetPlacement();

  function placeAsset(asset: AssetRecord): void {
    // The toast that offers this can outlast the open project.
    if (!navigation.getState()?.routes.some(({ name }) => name === 'Editor')) return;
    const animation = store
      .listRecords('asset')
      .find((other) => other.type === 'animation' && findEditingTool(other)?.assetId === asset.id);
    addToScene(animation ?? asset);
    navigation.dispatch(StackActions.popTo('Editor'));
  }

  async function saveAs(name: string): Promise<void> {
    const asset = await session.saveAsset(joinPath(directory, name));
    showToast({
      tone: 'success',
      message: translate('savedNamed', { name: getAssetName(asset) }),
      action: canAddToScene(asset)
        ? { label: translate('addToScene'), onPress: () => placeAsset(asset) }
        : undefined,
    });
  }

  return async () => {
    const asset = store.findRecord('asset', session.state.getState().assetId);
    if (asset) return saveAs(getAssetName(asset));
    // An empty document is refused before the user has typed a name.
    session.tool.requireContent?.(session.history.document);
    await promptText({
      title: translate('saveTitle'),
      label: translate('name'),
      initialValue: translate(`${session.tool.key}Name`),
      confirmLabel: translate('save'),
      onSubmit: (text) => saveAs(parseAssetName(text)),
    });
  };
}
