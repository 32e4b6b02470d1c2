import {
  duplicateScene,
  removeScene,
  renameScene,
  setMainScene,
} from '@glowsmith/engine/project/edits/sceneEdits';
import { removePrefabInSteps, renamePrefab } from '@glowsmith/engine/project/prefabs/prefabEdits';
import type { Transaction } from '@glowsmith/engine/project/ProjectReader';
import type { PrefabRecord, SceneRecord } from '@glowsmith/engine/project/records/scene';
import type { Steps } from '@glowsmith/engine/tasks/steps';

import type { MenuAction } from '~/components/overlays/ActionMenu';
import { useDialogs } from '~/contexts/DialogContext';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useApplyEdit, useApplyEditInSlices } from '~/hooks/useApplyEdit';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { sceneMessages } from '~/locales/scene';

type Container = SceneRecord | PrefabRecord;

/** Returns the function that opens the menu of a scene or a prefab. */
export function useContainerMenu(): (container: Container) => void {
  const translate = useTranslator(sceneMessages);
  const translateCommon = useTranslator(commonMessages);
  const { promptText, confirm, showActionMenu } = useDialogs();
  const { store, history } = useProjectSession();
  const applyEdit = useApplyEdit();
  const applyEditInSlices = useApplyEditInSlices();

  function createRenameAction(
    { id, name }: Container,
    rename: (transaction: Transaction, id: string, name: string) => void,
  ): MenuAction {
    const onSubmit = (newName: string): void =>
      history.applyEdit((transaction) => rename(transaction, id, newName));
    return {
      label: translateCommon('rename'),
      icon: 'pencil',
      onPress: () =>
        promptText({
          title: translateCommon('rename'),
          label: translateCommon('name'),
          initialValue: name,
          onSubmit,
        }),
    };
  }
  function createDeleteAction(
    { id, name }: Container,
    message: string,
    remove: (transaction: Transaction, id: string) => Steps,
  ): MenuAction {
    const label = translateCommon('delete');
    async function confirmRemoval(): Promise<void> {
      if (
        await confirm({
          title: translate('deleteNamed', { name }),
          message,
          confirmLabel: label,
          isDestructive: true,
        })
      )
        await applyEditInSlices((transaction) => remove(transaction, id));
    }
    return { label, icon: 'trash', isDestructive: true, onPress: confirmRemoval };
  }
  function listSceneActions(scene: SceneRecord): MenuAction[] {
    return [
      {
        label: translate('setMainScene'),
        icon: 'flag',
        isSelected: scene.id === store.getProject().mainSceneId,
        onPress: () => applyEdit((transaction) => setMainScene(transaction, scene.id)),
      },
      createRenameAction(scene, renameScene),
      {
        label: translateCommon('duplicate'),
        icon: 'copy',
        onPress: () => applyEditInSlices((transaction) => duplicateScene(transaction, scene.id)),
      },
      {
        ...createDeleteAction(scene, translate('deleteSceneMessage'), removeScene),
        isDisabled: store.listRecords('scene').length === 1,
      },
    ];
  }
  return (container) =>
    showActionMenu({
      title: container.name,
      actions:
        container.recordType === 'scene'
          ? listSceneActions(container)
          : [
              createRenameAction(container, renamePrefab),
              createDeleteAction(container, translate('deletePrefabMessage'), removePrefabInSteps),
            ],
    });
}
