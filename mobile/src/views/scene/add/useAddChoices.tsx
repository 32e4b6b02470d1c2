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

import { useSceneEditor } from '../SceneWorkspace';
import { PrefabThumbnail } from '../thumbnails/PrefabThumbnail';
import { SubjectThumbnail } from '../thumbnails/SubjectThumbnail';
import { useRunCommand } from '../useRunCommand';
import type { Choice } from './ChoiceTile';
import { listPresetChoices } from './elementPresets';

export interface AddChoices {
  elements: Choice[];
  assets: Choice[];
  prefabs: Choice[];
  /** If the import gave exactly one asset that a scene can show, adds it. */
  addImportedAssets(assets: AssetRecord[]): void;
}

function sortByLabel(choices: Choice[]): Choice[] {
  return choices.sort((first, second) => first.label.localeCompare(second.label));
}

/** Each choice adds its element at the centre of the view, after calling `onChoose`. */
export function useAddChoices(onChoose: () => void): AddChoices {
  const translate = useTranslator(sceneMessages);
  const labels = useCatalogLabels();
  const runCommand = useRunCommand();
  const { store, dimension } = useSceneEditor();
  const { importPhotos } = useAssetSources();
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
    const presets = importedAssets.flatMap((asset) => createAssetPreset(store, asset) ?? []);
    if (presets.length === 1) choosePreset(presets[0]);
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
        <SubjectThumbnail subject={createPresetSubject(store, preset)} icon={icon} size={size} />
      ),
      onPress: () => choosePreset(preset),
    }),
  );
  const assetChoices = assets.flatMap((asset): Choice[] => {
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
    elements: [pictureChoice, ...presetChoices, widgetChoice],
    assets: sortByLabel(assetChoices),
    prefabs: sortByLabel(prefabChoices),
    addImportedAssets,
  };
}
