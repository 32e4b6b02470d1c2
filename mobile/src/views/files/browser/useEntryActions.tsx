import {
  ASSET_ROOT,
  isInsideDirectory,
  listAssetDirectories,
} from '@glowsmith/engine/assets/assetPaths';
import type { TreeEntry } from '@glowsmith/engine/assets/projectTree';
import { useNavigation } from '@react-navigation/native';

import type { MenuAction } from '~/components/overlays/ActionMenu';
import { useDialogs } from '~/contexts/DialogContext';
import { useEditorStore } from '~/contexts/EditorStateContext';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useToast } from '~/contexts/ToastContext';
import { useApplyEdit, useApplyEditInSlices } from '~/hooks/useApplyEdit';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { filesMessages } from '~/locales/files';
import { storeMessages } from '~/locales/store';
import { isPublishable } from '~/views/store/publishDraft';

import { useAssetPlacement } from '../useAssetPlacement';
import { useAssetTools } from '../useAssetTools';
import { DeleteEntryDialog } from './DeleteEntryDialog';
import type { EntryEdits } from './entryEdits';
import { findEntryEdits } from './entryEdits';
import { useFileBrowserState } from './fileBrowserState';

export interface EntryActions {
  openEntry(entry: TreeEntry): void;
  showEntryMenu(entry: TreeEntry): void;
  /** Lists rename, move, publish and delete, as far as the entry allows them. */
  listEditActions(entry: TreeEntry, onDelete?: () => void): MenuAction[];
}

export function useEntryActions(): EntryActions {
  const translate = useTranslator(filesMessages);
  const translateCommon = useTranslator(commonMessages);
  const translateStore = useTranslator(storeMessages);
  const navigation = useNavigation();
  const { store, history } = useProjectSession();
  const editorStore = useEditorStore();
  const applyEdit = useApplyEdit();
  const applyEditInSlices = useApplyEditInSlices();
  const { showActionMenu, showDialog, promptText } = useDialogs();
  const { showToast } = useToast();
  const { openDirectory } = useFileBrowserState();
  const { canAddToScene, addToScene } = useAssetPlacement();
  const { findEditAction } = useAssetTools();

  function openEntry({ key, record }: TreeEntry): void {
    const { navigateTo, openContainer, setTab } = editorStore.getState();
    if (!record) return openDirectory(key);
    if (record.recordType === 'asset') return navigation.navigate('Asset', { assetId: key });
    if (record.recordType === 'script') return navigateTo({ type: 'script', scriptId: key });
    openContainer(key);
    setTab('scene');
  }

  function promptName({ key, name }: TreeEntry, { rename }: EntryEdits): void {
    promptText({
      title: translateCommon('rename'),
      label: translateCommon('name'),
      initialValue: name,
      confirmLabel: translateCommon('rename'),
      onSubmit: (newName) => history.applyEdit((transaction) => rename(transaction, key, newName)),
    });
  }

  function chooseDirectory({ key, name, parentPath }: TreeEntry, { move }: EntryEdits): void {
    const directories = [ASSET_ROOT, ...listAssetDirectories(store)].filter(
      (path) => !isInsideDirectory(`${path}/`, key),
    );
    showActionMenu({
      title: translate('moveTitle', { name }),
      actions: directories.map((path) => ({
        label: path === ASSET_ROOT ? translate('assets') : path.split('/').slice(1).join(' / '),
        icon: 'folder',
        isSelected: path === parentPath,
        onPress: () =>
          path !== parentPath && applyEdit((transaction) => move?.(transaction, key, path)),
      })),
    });
  }

  async function confirmDeletion(
    entry: TreeEntry,
    { remove }: EntryEdits,
    onDelete?: () => void,
  ): Promise<void> {
    if (
      !(await showDialog<boolean>((close) => <DeleteEntryDialog entry={entry} onClose={close} />))
    )
      return;
    const previousRevision = store.revision;
    if (!(await applyEditInSlices((transaction) => remove(transaction, entry.key)))) return;
    const { revision } = store;
    if (revision === previousRevision) return;
    onDelete?.();
    // After a later edit, undo would revert that edit and not the deletion.
    const undoDeletion = (): unknown => store.revision === revision && history.undo();
    showToast({
      message: translate('deleted', { name: entry.name }),
      icon: 'trash',
      action: { label: translateCommon('undo'), onPress: undoDeletion },
    });
  }

  function listEditActions(entry: TreeEntry, onDelete?: () => void): MenuAction[] {
    const edits = findEntryEdits(entry);
    if (!edits) return [];
    const moveAction: MenuAction = {
      label: translate('move'),
      icon: 'folder-input',
      onPress: () => chooseDirectory(entry, edits),
    };
    const publishAction: MenuAction = {
      label: translateStore('publishInStore'),
      icon: 'store',
      onPress: () => navigation.navigate('Publish', { assetId: entry.key }),
    };
    const canPublish = entry.record?.recordType === 'asset' && isPublishable(entry.record);
    return [
      { label: translateCommon('rename'), icon: 'pencil', onPress: () => promptName(entry, edits) },
      ...(edits.move ? [moveAction] : []),
      ...(canPublish ? [publishAction] : []),
      {
        label: translateCommon('delete'),
        icon: 'trash',
        isDestructive: true,
        onPress: () => confirmDeletion(entry, edits, onDelete),
      },
    ];
  }

  function showEntryMenu(entry: TreeEntry): void {
    const asset = entry.record?.recordType === 'asset' ? entry.record : null;
    const actions: (MenuAction | null)[] = [
      entry.record && {
        label: translateCommon('open'),
        icon: 'eye',
        onPress: () => openEntry(entry),
      },
      asset && canAddToScene(asset)
        ? { label: translate('addToScene'), icon: 'plus', onPress: () => addToScene(asset) }
        : null,
      asset && findEditAction(asset),
      ...listEditActions(entry),
    ];
    showActionMenu({ title: entry.name, actions: actions.filter((action) => action !== null) });
  }

  return { openEntry, showEntryMenu, listEditActions };
}
