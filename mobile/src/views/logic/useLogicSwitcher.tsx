import { listDescendants } from '@glowsmith/engine/project/elementTree';

import type { Choice } from '~/components/choices/ChoiceSheet';
import { ChoiceSheet } from '~/components/choices/ChoiceSheet';
import { useDialogs } from '~/contexts/DialogContext';
import { useCurrentProject } from '~/contexts/ProjectContext';
import { useTranslator } from '~/hooks/useTranslator';
import { blockEditorMessages } from '~/locales/blocks';
import { logicMessages } from '~/locales/logic';
import { useCustomBlockSheet } from '~/views/blocks/custom/useCustomBlockSheet';
import { ElementThumbnail } from '~/views/scene/thumbnails/ElementThumbnail';
import { PrefabThumbnail } from '~/views/scene/thumbnails/PrefabThumbnail';

import { useLogicStore } from './logicState';
import { useBlockOwner, useOpenBlocks } from './useBlockOwner';

const CODE_CHOICE = 'code';
const THUMBNAIL_SIZE = 36;

/** Returns a function that asks what the Logic tab should show: code, or the blocks of one owner. */
export function useLogicSwitcher(): () => Promise<void> {
  const {
    session: { store },
    editorStore,
  } = useCurrentProject();
  const logicStore = useLogicStore();
  const { showDialog } = useDialogs();
  const translate = useTranslator(logicMessages);
  const translateBlocks = useTranslator(blockEditorMessages);
  const owner = useBlockOwner();
  const openBlocks = useOpenBlocks();
  const editCustomBlock = useCustomBlockSheet();

  function listChoices(): Choice[] {
    const { sceneId, containerId } = editorStore.getState();
    const countEvents = (ownerId: string) => store.listOwnedBy('eventBlock', ownerId).length;
    const describeEvents = (count: number, kind?: string) =>
      [kind, count > 0 && translate('eventCount', { count })].filter(Boolean).join(' · ');
    const elements = listDescendants(store, containerId);
    const toElementChoice = ({ id, name }: (typeof elements)[number]): Choice => ({
      value: id,
      title: name,
      subtitle: describeEvents(countEvents(id)),
      leading: <ElementThumbnail elementId={id} size={THUMBNAIL_SIZE} />,
    });
    return [
      {
        value: CODE_CHOICE,
        title: translate('scripts'),
        subtitle: translate('scriptsHint'),
        icon: 'code',
      },
      {
        value: sceneId,
        title: store.getRecord('scene', sceneId).name,
        subtitle: describeEvents(countEvents(sceneId), translate('scene')),
        icon: 'clapperboard',
      },
      ...elements.filter(({ id }) => countEvents(id) > 0).map(toElementChoice),
      ...store.listRecords('customBlock').map(({ id, name }): Choice => ({
        value: id,
        title: name,
        subtitle: translateBlocks('customBlock'),
        icon: 'blocks',
      })),
      ...store
        .listRecords('prefab')
        .filter(({ id }) => id !== containerId)
        .map(({ id, name }) => ({
          value: id,
          title: name,
          subtitle: describeEvents(
            store.listInContainer('eventBlock', id).length,
            translate('prefab'),
          ),
          leading: <PrefabThumbnail prefabId={id} size={THUMBNAIL_SIZE} />,
        })),
      ...elements.filter(({ id }) => countEvents(id) === 0).map(toElementChoice),
    ];
  }

  return async () => {
    const choice = await showDialog<string | null | undefined>((close) => (
      <ChoiceSheet
        title={translate('switcherTitle')}
        choices={listChoices()}
        selectedValue={logicStore.getState().editor === 'code' ? CODE_CHOICE : owner.id}
        creation={{ label: translateBlocks('newCustomBlock'), create: editCustomBlock }}
        onClose={close}
      />
    ));
    if (choice === CODE_CHOICE) logicStore.setState({ editor: 'code' });
    else if (choice) openBlocks(choice);
  };
}
