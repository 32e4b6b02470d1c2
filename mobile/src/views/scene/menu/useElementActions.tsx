import {
  copySelection,
  dropSelectionToSurface,
  duplicateSelection,
  groupSelection,
  removeSelection,
  ungroupSelection,
  updateSelection,
} from '@glowsmith/engine/editor/commands/selectionCommands';
import { moveAmongSiblings, renameElement } from '@glowsmith/engine/project/edits/hierarchyEdits';
import { findInstanceRoot } from '@glowsmith/engine/project/prefabs/instances';
import { makePrefab } from '@glowsmith/engine/project/prefabs/prefabEdits';
import { isTemplateRoot } from '@glowsmith/engine/project/prefabs/prefabRules';
import { unpackInstance } from '@glowsmith/engine/project/prefabs/unpackInstance';
import type { ElementRecord } from '@glowsmith/engine/project/records/element';

import { useDialogs } from '~/contexts/DialogContext';
import { useEditorStore } from '~/contexts/EditorStateContext';
import { useToast } from '~/contexts/ToastContext';
import { useApplyEdit } from '~/hooks/useApplyEdit';
import { useCatalogLabels } from '~/hooks/useCatalogLabels';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { sceneMessages } from '~/locales/scene';

import { useSceneEditor, useSceneWorkspace } from '../SceneWorkspace';
import { useRunCommand } from '../useRunCommand';
import type { GridAction } from './ActionGrid';
import { ParentPickerSheet } from './ParentPickerSheet';

/** False stands for an action that does not apply. */
type ActionCandidates = (GridAction | false)[];

function usePrefabActions([element, otherElement]: readonly ElementRecord[]): ActionCandidates {
  const translate = useTranslator(sceneMessages);
  const applyEdit = useApplyEdit();
  const { showToast } = useToast();
  const { store } = useSceneEditor();
  const { openContainer } = useEditorStore().getState();
  if (otherElement) return [];
  const instanceRoot = findInstanceRoot(store, element);
  const prefabId = instanceRoot?.prefabId;
  if (instanceRoot && prefabId) {
    return [
      { label: translate('editPrefab'), icon: 'package', onPress: () => openContainer(prefabId) },
      {
        label: translate('unpackPrefab'),
        icon: 'package-open',
        onPress: () => applyEdit((transaction) => unpackInstance(transaction, instanceRoot.id)),
      },
    ];
  }
  function convertToPrefab(): void {
    const prefab = applyEdit((transaction) => makePrefab(transaction, element.id));
    if (prefab)
      showToast({ tone: 'success', message: translate('prefabMade', { name: prefab.name }) });
  }
  return [
    !isTemplateRoot(store, element) && {
      label: translate('makePrefab'),
      icon: 'package-plus',
      onPress: convertToPrefab,
    },
  ];
}

function useTreeActions(elements: readonly ElementRecord[]): ActionCandidates {
  const translate = useTranslator(sceneMessages);
  const groupName = useCatalogLabels().getSetLabel('empty');
  const { showDialog } = useDialogs();
  const applyEdit = useApplyEdit();
  const runCommand = useRunCommand();
  const { store } = useSceneEditor();
  if (elements.some((element) => isTemplateRoot(store, element))) return [];
  const [{ id, kind }] = elements;
  const canMove = (direction: -1 | 1): boolean =>
    elements.length === 1 && store.findSibling(id, direction) !== undefined;
  const isGroup = elements.every(
    (element) =>
      element.kind === 'empty' &&
      element.templateElementId === null &&
      store.hasChildren(element.id),
  );
  return [
    kind !== 'ui' && {
      label: translate('group'),
      icon: 'group',
      onPress: () => runCommand((editor) => groupSelection(editor, groupName)),
    },
    isGroup && {
      label: translate('ungroup'),
      icon: 'ungroup',
      onPress: () => runCommand(ungroupSelection),
    },
    {
      label: translate('moveInto'),
      icon: 'folder-input',
      onPress: () =>
        showDialog<void>((close) => (
          <ParentPickerSheet elementIds={elements.map((element) => element.id)} onClose={close} />
        )),
    },
    canMove(-1) && {
      label: translate('moveUp'),
      icon: 'arrow-up',
      onPress: () => applyEdit((transaction) => moveAmongSiblings(transaction, id, -1)),
    },
    canMove(1) && {
      label: translate('moveDown'),
      icon: 'arrow-down',
      onPress: () => applyEdit((transaction) => moveAmongSiblings(transaction, id, 1)),
    },
  ];
}

/** Lists the actions that apply to the selected `elements`, of which there is at least one. */
export function useElementActions(elements: readonly ElementRecord[]): GridAction[] {
  const translate = useTranslator(sceneMessages);
  const translateCommon = useTranslator(commonMessages);
  const { promptText } = useDialogs();
  const { showToast } = useToast();
  const runCommand = useRunCommand();
  const workspace = useSceneWorkspace();
  const { store, history, dimension } = useSceneEditor();
  const { navigateTo } = useEditorStore().getState();
  const [element] = elements;
  const isSingle = elements.length === 1;
  const isRemovable = !elements.some((candidate) => isTemplateRoot(store, candidate));
  const isVisible = elements.every(({ visible }) => visible);
  const isLocked = elements.every(({ locked }) => locked);

  async function copyToClipboard(): Promise<void> {
    workspace.state.setState({ clipboard: await copySelection(workspace.editor) });
    showToast({ message: translate('copied') });
  }
  function promptName(): void {
    promptText({
      title: translateCommon('rename'),
      label: translateCommon('name'),
      initialValue: element.name,
      onSubmit: (name) =>
        history.applyEdit((transaction) => renameElement(transaction, element.id, name)),
    });
  }
  const candidates: ActionCandidates = [
    ...usePrefabActions(elements),
    isRemovable && {
      label: translateCommon('duplicate'),
      icon: 'copy-plus',
      onPress: () => runCommand(duplicateSelection),
    },
    {
      label: translateCommon('copy'),
      icon: 'clipboard-copy',
      onPress: () => runCommand(copyToClipboard),
    },
    isSingle && { label: translateCommon('rename'), icon: 'pencil', onPress: promptName },
    isSingle && {
      label: translate('editLogic'),
      icon: 'puzzle',
      onPress: () => navigateTo({ type: 'block', ownerId: element.id }),
    },
    dimension === '3d' &&
      element.kind !== 'ui' && {
        label: translate('dropToSurface'),
        icon: 'arrow-down-to-line',
        onPress: () => runCommand(dropSelectionToSurface),
      },
    {
      label: translate(isVisible ? 'hide' : 'show'),
      icon: isVisible ? 'eye-off' : 'eye',
      onPress: () => runCommand((editor) => updateSelection(editor, { visible: !isVisible })),
    },
    {
      label: translate(isLocked ? 'unlock' : 'lock'),
      icon: isLocked ? 'lock-open' : 'lock',
      onPress: () => runCommand((editor) => updateSelection(editor, { locked: !isLocked })),
    },
    ...useTreeActions(elements),
    isRemovable && {
      label: translateCommon('delete'),
      icon: 'trash',
      isDestructive: true,
      onPress: () => runCommand(removeSelection),
    },
  ];
  return candidates.filter((action) => action !== false);
}
