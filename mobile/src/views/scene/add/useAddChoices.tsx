import { getAssetName } from '@glowsmith/engine/assets/assetPaths';
import type { ElementPreset } from '@glowsmith/engine/editor/commands/addCommands';
import { addInstance, addPreset } from '@glowsmith/engine/editor/commands/addCommands';
import { createAssetPreset } from '@glowsmith/engine/editor/commands/assetPresets';
import { createPresetSubject } from '@glowsmith/engine/editor/scene/thumbnailSubjects';
import type { SceneEditor } from '@glowsmith/engine/editor/SceneEditor';
import type { AssetRecord } from '@glowsmith/engine/project/records/asset';

import { useEditorState } from '~/contexts/EditorStateContext';
import { useCatalogLabels } from '~/hooks/useCatalogLabels';
import { useProjectSelector } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { sceneMessages } from '~/locales/scene';
import { AssetThumbnail } from '~/views/files/thumbnails/AssetThumbnail';
import { useAssetSources } from '~/views/files/useAssetSources';
import { useAddWidgetSheet } from '~/views/interface/add/AddWidgetSheet';

import { useSceneEditor, useSceneWorkspace } from '../SceneWorkspace';
import { PrefabThumbnail } from '../thumbnails/PrefabThumbnail';
import { SubjectThumbnail } from '../thumbnails/SubjectThumbnail';
import { useRunCommand } from '../useRunCommand';
import type { Choice } from './ChoiceTile';
import { listPresetChoices } from './elementPresets';

export interface AddChoices {
  elements: Choice[];
  assets: Choice[];
  prefabs: Choice[];
  /** Adds the imported asset to the scene if there is one, and shows the assets if there are several. */
  addImportedAssets(assets: AssetRecord[]): void;
}

function sortByLabel(choices: Choice[]): Choice[] {
  return choices.sort((first, second) => first.label.localeCompare(second.label));
}

/** An animation stands for its sheet image, which nobody places whole. */
function omitSheetImages(assets: readonly AssetRecord[]): AssetRecord[] {
  const sheetImageIds = new Set(
    assets.flatMap((asset) => (asset.type === 'animation' ? asset.imageId : [])),
  );
  return assets.filter(({ id }) => !sheetImageIds.has(id));
}

/** Each choice adds its element at the centre of the view, after calling `onChoose`. */
export function useAddChoices(onChoose: () => void): AddChoices {
  const translate = useTranslator(sceneMessages);
  const labels = useCatalogLabels();
  const runCommand = useRunCommand();
  const { store, dimension } = useSceneEditor();
  const { importDocuments, importPhotos, browsePacks } = useAssetSources();
  const workspace = useSceneWorkspace();
  const setTab = useEditorState((state) => state.setTab);
  const showWidgetSheet = useAddWidgetSheet();
  const assets = useProjectSelector((reader) => reader.listRecords('asset'));
  const prefabs = useProjectSelector((reader) => reader.listRecords('prefab'));

  function choose(command: (editor: SceneEditor) => void): void {
    onChoose();
    runCommand(command);
  }
  function choosePreset(preset: ElementPreset): void {
    choose((editor) => {
      const elementId = addPreset(editor, preset);
      if (preset.kind === 'tilemap')
        editor.requests.setState({ handleTarget: { type: 'tiles', elementId } });
    });
  }
  function addImportedAssets(importedAssets: AssetRecord[]): void {
    const presets = omitSheetImages(importedAssets).flatMap(
      (asset) => createAssetPreset(store, asset) ?? [],
    );
    if (presets.length === 1) choosePreset(presets[0]);
    else if (presets.length > 1) workspace.state.setState({ addPage: 'assets' });
  }

  const pictureChoice: Choice = {
    key: 'picture',
    label: translate('picture'),
    renderPicture: (size) => <SubjectThumbnail subject={null} icon="image-plus" size={size} />,
    async onPress() {
      for (const preset of (await importPhotos()).flatMap(
        (asset) => createAssetPreset(store, asset) ?? [],
      ))
        choosePreset(preset);
    },
  };
  const packChoice: Choice = {
    key: 'packs',
    label: translate('readyMadeArt'),
    renderPicture: (size) => <SubjectThumbnail subject={null} icon="package-open" size={size} />,
    onPress: async () => addImportedAssets(await browsePacks()),
  };
  const modelChoice: Choice = {
    key: 'model',
    label: translate('modelFile'),
    renderPicture: (size) => <SubjectThumbnail subject={null} icon="file-box" size={size} />,
    onPress: async () => addImportedAssets(await importDocuments()),
  };
  const widgetChoice: Choice = {
    key: 'widget',
    label: labels.getSetLabel('widget'),
    renderPicture: (size) => <SubjectThumbnail subject={null} icon="panels-top-left" size={size} />,
    onPress() {
      onChoose();
      setTab('interface');
      showWidgetSheet('widgets');
    },
  };
  const presetChoices = listPresetChoices(dimension, labels, translate('floor')).map(
    ({ preset, icon }, index): Choice => ({
      key: `preset ${index}`,
      label: preset.name,
      renderPicture: (size) => (
        <SubjectThumbnail
          subject={icon ? null : createPresetSubject(store, preset)}
          icon={icon}
          size={size}
        />
      ),
      onPress: () => choosePreset(preset),
    }),
  );
  const assetChoices = omitSheetImages(assets).flatMap((asset): Choice[] => {
    const preset = createAssetPreset(store, asset);
    const renderPicture: Choice['renderPicture'] = (size) => (
      <AssetThumbnail assetId={asset.id} size={size} />
    );
    return preset
      ? [
          {
            key: asset.id,
            label: getAssetName(asset),
            renderPicture,
            onPress: () => choosePreset(preset),
          },
        ]
      : [];
  });
  const prefabChoices = prefabs.map(({ id, name }): Choice => ({
    key: id,
    label: name,
    renderPicture: (size) => <PrefabThumbnail prefabId={id} size={size} />,
    onPress: () => choose((editor) => addInstance(editor, id)),
  }));
  return {
    elements: [
      packChoice,
      ...(dimension === '3d' ? [modelChoice] : []),
      pictureChoice,
      ...presetChoices,
      widgetChoice,
    ],
    assets: sortByLabel(assetChoices),
    prefabs: sortByLabel(prefabChoices),
    addImportedAssets,
  };
}
