import { getAssetName } from '@glowsmith/engine/assets/assetPaths';
import { listRecordUsages } from '@glowsmith/engine/assets/listRecordUsages';
import { createFileEntry } from '@glowsmith/engine/assets/projectTree';
import type { AssetRecord } from '@glowsmith/engine/project/records/asset';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useState, useSyncExternalStore } from 'react';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { IconButton } from '~/atoms/IconButton';
import { EmptyState } from '~/components/EmptyState';
import { Screen } from '~/components/Screen';
import { SectionCard } from '~/components/SectionCard';
import { useDialogs } from '~/contexts/DialogContext';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useRecord } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { assetDetailsMessages } from '~/locales/assetDetails';
import { commonMessages } from '~/locales/common';
import { filesMessages } from '~/locales/files';
import type { FilesRouteParams } from '~/navigation/routes/filesRoutes';
import type { RouteProps } from '~/navigation/RouteScreens';

import { useEntryActions } from '../browser/useEntryActions';
import { AssetViewer } from '../previews/AssetViewer';
import { ClipEditor } from '../sheets/ClipEditor';
import { UsageList } from '../UsageList';
import { useAssetPlacement } from '../useAssetPlacement';
import { useAssetTools } from '../useAssetTools';
import { ImageDetails } from './ImageDetails';
import { ModelDetails } from './ModelDetails';
import { PreviewScreen } from './PreviewScreen';
import { SoundDetails } from './SoundDetails';

export function AssetScreen({ route }: RouteProps<FilesRouteParams, 'Asset'>): ReactElement {
  const translate = useTranslator(assetDetailsMessages);
  const translateFiles = useTranslator(filesMessages);
  const asset = useRecord('asset', route.params.assetId);
  if (asset) return <AssetDetails key={asset.id} asset={asset} />;
  return (
    <Screen title={translateFiles('title')} isScrollable={false}>
      <EmptyState icon="file-x" title={translate('missingTitle')} />
    </Screen>
  );
}

function AssetDetails({ asset }: { asset: AssetRecord }): ReactElement {
  const translate = useTranslator(filesMessages);
  const translateCommon = useTranslator(commonMessages);
  const navigation = useNavigation();
  const { store, history } = useProjectSession();
  const { showActionMenu } = useDialogs();
  const { listEditActions } = useEntryActions();
  const { canAddToScene, addToScene } = useAssetPlacement();
  const editAction = useAssetTools().findEditAction(asset);
  const canUndo = useSyncExternalStore(history.subscribe, () => history.canUndo);
  const sheetImage = useRecord('asset', asset.type === 'animation' ? asset.imageId : null);
  const [usages] = useState(() => listRecordUsages(store, asset.id));
  const [chosenClipIndex, setClipIndex] = useState(0);
  const clipIndex =
    asset.type === 'animation' ? Math.min(chosenClipIndex, asset.clips.length - 1) : 0;
  const name = getAssetName(asset);

  function addAndShowScene(): void {
    addToScene(asset);
    navigation.dispatch(StackActions.popTo('Editor'));
  }

  const actions = (
    <>
      <IconButton
        icon="undo-2"
        accessibilityLabel={translateCommon('undo')}
        isDisabled={!canUndo}
        onPress={() => history.undo()}
      />
      <IconButton
        icon="ellipsis-vertical"
        accessibilityLabel={translateCommon('moreActions')}
        onPress={() =>
          showActionMenu({
            title: name,
            actions: listEditActions(createFileEntry(asset), navigation.goBack),
          })
        }
      />
    </>
  );
  return (
    <PreviewScreen
      title={name}
      subtitle={translate(asset.type)}
      actions={actions}
      preview={<AssetViewer asset={asset} sheetImage={sheetImage} clipIndex={clipIndex} />}
      primaryAction={
        canAddToScene(asset) && (
          <Button
            variant="filled"
            icon="plus"
            label={translate('addToScene')}
            onPress={addAndShowScene}
          />
        )
      }
    >
      {editAction && (
        <Button icon={editAction.icon} label={editAction.label} onPress={editAction.onPress} />
      )}
      {asset.type === 'image' && <ImageDetails image={asset} />}
      {asset.type === 'sound' && <SoundDetails sound={asset} />}
      {asset.type === 'glb' && <ModelDetails model={asset} />}
      {asset.type === 'animation' && sheetImage?.type === 'image' && (
        <ClipEditor
          animation={asset}
          image={sheetImage}
          clipIndex={clipIndex}
          onClipIndexChange={setClipIndex}
        />
      )}
      <SectionCard icon="link" title={translate('usedIn')}>
        {usages.length > 0 ? (
          <UsageList usages={usages} />
        ) : (
          <AppText color="mutedText">{translate('unused')}</AppText>
        )}
      </SectionCard>
    </PreviewScreen>
  );
}
