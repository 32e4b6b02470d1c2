import { createUniqueName } from '@glowsmith/engine/project/edits/recordNames';
import { addScene, listSceneNames, listScenes } from '@glowsmith/engine/project/edits/sceneEdits';
import type { PrefabRecord, SceneRecord } from '@glowsmith/engine/project/records/scene';
import type { ReactElement } from 'react';

import { Button } from '~/atoms/Button';
import { Card } from '~/atoms/Card';
import { IconButton } from '~/atoms/IconButton';
import { ListRow } from '~/components/ListRow';
import { ModalSheet } from '~/components/overlays/ModalSheet';
import { Section } from '~/components/Section';
import { useDialogs } from '~/contexts/DialogContext';
import { useEditorState } from '~/contexts/EditorStateContext';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useProjectSelector } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { sceneMessages } from '~/locales/scene';

import { PrefabThumbnail } from '../thumbnails/PrefabThumbnail';
import { SceneThumbnail } from '../thumbnails/SceneThumbnail';
import { useContainerMenu } from './useContainerMenu';

function ContainerRow({
  container,
  onOpen,
}: {
  container: SceneRecord | PrefabRecord;
  onOpen(id: string): void;
}): ReactElement {
  const translate = useTranslator(sceneMessages);
  const openMenu = useContainerMenu();
  const { id, name } = container;
  const isOpen = useEditorState((state) => state.containerId === id);
  const isMain = useProjectSelector((reader) => reader.getProject().mainSceneId === id);
  return (
    <ListRow
      title={name}
      subtitle={isMain ? translate('mainScene') : undefined}
      leading={
        container.recordType === 'scene' ? (
          <SceneThumbnail scene={container} />
        ) : (
          <PrefabThumbnail prefabId={id} size={40} />
        )
      }
      isSelected={isOpen}
      onPress={() => onOpen(id)}
      trailing={
        <IconButton
          icon="ellipsis-vertical"
          color="mutedText"
          accessibilityLabel={translate('actionsFor', { name })}
          onPress={() => openMenu(container)}
        />
      }
    />
  );
}

/** Opens, adds and manages the project's scenes and prefabs. */
export function SceneSwitcherSheet({ onClose }: { onClose(): void }): ReactElement {
  const translate = useTranslator(sceneMessages);
  const translateCommon = useTranslator(commonMessages);
  const { promptText } = useDialogs();
  const { store, history } = useProjectSession();
  const openContainer = useEditorState((state) => state.openContainer);
  const scenes = useProjectSelector(listScenes);
  const prefabs = useProjectSelector((reader) =>
    reader.listRecords('prefab').sort((first, second) => first.name.localeCompare(second.name)),
  );

  function openAndClose(containerId: string): void {
    onClose();
    openContainer(containerId);
  }
  function promptNewScene(): void {
    promptText({
      title: translate('newScene'),
      label: translateCommon('name'),
      initialValue: createUniqueName(
        `${translate('newSceneName')} ${scenes.length + 1}`,
        listSceneNames(store),
      ),
      confirmLabel: translateCommon('create'),
      onSubmit: (name) =>
        openAndClose(history.applyEdit((transaction) => addScene(transaction, name)).id),
    });
  }
  return (
    <ModalSheet title={translate('scenes')} onClose={onClose}>
      <Card isFlush>
        {scenes.map((scene) => (
          <ContainerRow key={scene.id} container={scene} onOpen={openAndClose} />
        ))}
      </Card>
      <Button icon="plus" label={translate('newScene')} onPress={promptNewScene} />
      {prefabs.length > 0 && (
        <Section title={translate('prefabs')}>
          <Card isFlush>
            {prefabs.map((prefab) => (
              <ContainerRow key={prefab.id} container={prefab} onOpen={openAndClose} />
            ))}
          </Card>
        </Section>
      )}
    </ModalSheet>
  );
}
