import { getAssetName } from '@glowsmith/engine/assets/assetPaths';
import { propertiesByKind } from '@glowsmith/engine/catalog/elements/elementKinds';
import {
  duplicateSelection,
  removeSelection,
} from '@glowsmith/engine/editor/commands/selectionCommands';
import { listShownAssets } from '@glowsmith/engine/editor/scene/thumbnailSubjects';
import { isTemplateRoot } from '@glowsmith/engine/project/prefabs/prefabRules';
import type { ElementRecord } from '@glowsmith/engine/project/records/element';
import type { ReactElement } from 'react';

import { IconButton } from '~/atoms/IconButton';
import { useEditorState } from '~/contexts/EditorStateContext';
import { useCatalogLabels } from '~/hooks/useCatalogLabels';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { interfaceMessages } from '~/locales/interface';
import { sceneMessages } from '~/locales/scene';

import { useSceneEditor } from '../SceneWorkspace';
import { ElementThumbnail } from '../thumbnails/ElementThumbnail';
import { SubjectThumbnail } from '../thumbnails/SubjectThumbnail';
import { useElementMenu } from '../useElementMenu';
import { useRunCommand } from '../useRunCommand';
import { useSettledRevision } from '../useSettledRevision';
import { HEADER_THUMBNAIL_SIZE, PanelHeader } from './PanelHeader';

/** More names than this would not fit in the subtitle. */
const MAX_LISTED_NAME_COUNT = 8;

interface SelectionHeaderProps {
  /** Whether there is room for Delete beside Duplicate and the menu. */
  isWide: boolean;
  onPress?(): void;
}

/** Names the selected elements, or the scene if there are none, and offers the most common actions. */
export function SelectionHeader({ isWide, onPress }: SelectionHeaderProps): ReactElement {
  const translate = useTranslator(sceneMessages);
  const translateCommon = useTranslator(commonMessages);
  const translateInterface = useTranslator(interfaceMessages);
  const isInterfaceTab = useEditorState(({ tab }) => tab === 'interface');
  const labels = useCatalogLabels();
  const runCommand = useRunCommand();
  const openMenu = useElementMenu();
  const { store, containerId } = useSceneEditor();
  const elements = useEditorState((state) => state.selectedElementIds).flatMap(
    (id) => store.findRecord('element', id) ?? [],
  );
  useSettledRevision();

  function describeElement(element: ElementRecord): string {
    const asset = listShownAssets(store, [element]).at(0);
    const origin = element.templateElementId
      ? translate(element.prefabId ? 'prefabInstance' : 'prefabPart')
      : asset && getAssetName(asset);
    const states = [!element.visible && translate('hidden'), element.locked && translate('locked')];
    return [
      element.kind === 'ui'
        ? labels.getOptionLabel('widget', element.props.widget)
        : labels.getSetLabel(propertiesByKind[element.kind].key),
      ...states,
      origin !== element.name && origin,
    ]
      .filter(Boolean)
      .join(' · ');
  }

  if (elements.length === 0 && isInterfaceTab) {
    const leading = <SubjectThumbnail subject={null} icon="palette" size={HEADER_THUMBNAIL_SIZE} />;
    return (
      <PanelHeader
        leading={leading}
        title={translateInterface('theme')}
        subtitle={translateInterface('themeHint')}
        onPress={onPress}
      />
    );
  }
  if (elements.length === 0) {
    const isPrefab = store.findRecord('prefab', containerId) !== undefined;
    const leading = (
      <SubjectThumbnail
        subject={null}
        icon={isPrefab ? 'package' : 'settings-2'}
        size={HEADER_THUMBNAIL_SIZE}
      />
    );
    return (
      <PanelHeader
        leading={leading}
        title={translate(isPrefab ? 'editingPrefab' : 'sceneSettings')}
        subtitle={translate('nothingSelected')}
        onPress={onPress}
      />
    );
  }
  const [element] = elements;
  const isSingle = elements.length === 1;
  const isRemovable = !elements.some((candidate) => isTemplateRoot(store, candidate));
  return (
    <PanelHeader
      leading={
        isSingle ? (
          <ElementThumbnail elementId={element.id} size={HEADER_THUMBNAIL_SIZE} />
        ) : (
          <SubjectThumbnail subject={null} icon="layers" size={HEADER_THUMBNAIL_SIZE} />
        )
      }
      title={isSingle ? element.name : translate('selectedCount', { total: elements.length })}
      subtitle={
        isSingle
          ? describeElement(element)
          : elements
              .slice(0, MAX_LISTED_NAME_COUNT)
              .map(({ name }) => name)
              .join(' · ')
      }
      onPress={onPress}
    >
      {isRemovable && (
        <IconButton
          icon="copy"
          accessibilityLabel={translateCommon('duplicate')}
          onPress={() => runCommand(duplicateSelection)}
        />
      )}
      {isRemovable && isWide && (
        <IconButton
          icon="trash"
          accessibilityLabel={translateCommon('delete')}
          onPress={() => runCommand(removeSelection)}
        />
      )}
      <IconButton
        icon="ellipsis-vertical"
        accessibilityLabel={translateCommon('moreActions')}
        onPress={openMenu}
      />
    </PanelHeader>
  );
}
