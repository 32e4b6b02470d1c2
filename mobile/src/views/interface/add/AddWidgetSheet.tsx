import { insertWidget, insertWidgetPrefab } from '@glowsmith/engine/ui/editor/insertWidget';
import { listWidgetPrefabRoots } from '@glowsmith/engine/ui/edits/savedButtons';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SegmentedControl } from '~/atoms/SegmentedControl';
import { ModalSheet } from '~/components/overlays/ModalSheet';
import { useDialogs } from '~/contexts/DialogContext';
import { useEditorStore } from '~/contexts/EditorStateContext';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useApplyEdit } from '~/hooks/useApplyEdit';
import { useCatalogLabels } from '~/hooks/useCatalogLabels';
import { useTranslator } from '~/hooks/useTranslator';
import { interfaceMessages } from '~/locales/interface';
import { TileGrid } from '~/views/files/thumbnails/TileGrid';

import { createRecordSample, createWidgetSample } from '../previews/samples';
import type { SampleChoice } from '../previews/SampleTile';
import { SampleTile } from '../previews/SampleTile';
import type { AddEdit } from './useLayoutChoices';
import { useLayoutChoices } from './useLayoutChoices';
import { listWidgetPresets } from './widgetPresets';

const PAGES = {
  widgets: { minTileWidth: 104, aspectRatio: 1.4 },
  layouts: { minTileWidth: 160, aspectRatio: 1.1 },
  saved: { minTileWidth: 160, aspectRatio: 2 },
};
type Page = keyof typeof PAGES;

const NEW_BUTTON_SAMPLE = createWidgetSample({
  props: { widget: 'button', variant: 'overlay', icon: 'plus', size: { x: 124, y: 124 } },
});

function AddWidgetSheet({
  initialPage,
  onClose,
}: {
  initialPage: Page;
  onClose(): void;
}): ReactElement {
  const translate = useTranslator(interfaceMessages);
  const labels = useCatalogLabels();
  const navigation = useNavigation();
  const applyEdit = useApplyEdit();
  const { store } = useProjectSession();
  const { containerId, prefabId, selectedElementIds, selectElements } = useEditorStore().getState();
  const [page, setPage] = useState(initialPage);
  const point = { containerId, selectedId: selectedElementIds.at(0) ?? null };
  const stickAction =
    store.getProject().inputActions.find(({ type }) => type === 'stick')?.name ?? '';

  function add(edit: AddEdit): void {
    onClose();
    const element = applyEdit(edit);
    if (element) selectElements([element.id]);
  }
  function openButtonMaker(): void {
    onClose();
    navigation.navigate('ButtonMaker');
  }
  const choices: Record<Page, SampleChoice[]> = {
    widgets: listWidgetPresets(labels, translate, stickAction).map(({ description, sample }) => ({
      key: description.name,
      label: description.name,
      sample,
      onPress: () => add((transaction) => insertWidget(transaction, point, description)),
    })),
    layouts: useLayoutChoices(add),
    saved: [
      {
        key: 'new',
        label: translate('newButton'),
        sample: NEW_BUTTON_SAMPLE,
        onPress: openButtonMaker,
      },
      ...listWidgetPrefabRoots(store).map((root) => ({
        key: root.id,
        label: store.getRecord('prefab', root.containerId).name,
        sample: createRecordSample(store, root),
        onPress: () =>
          add((transaction) => insertWidgetPrefab(transaction, point, root.containerId)),
      })),
    ],
  };
  // A prefab has one root, so it cannot take a whole screen of widgets.
  const pages = (Object.keys(PAGES) as Page[]).filter(
    (value) => value !== 'layouts' || prefabId === null,
  );
  return (
    <ModalSheet layout="fill" title={translate('addWidget')} onClose={onClose}>
      <SegmentedControl<Page>
        accessibilityLabel={translate('addWidget')}
        options={pages.map((value) => ({ value, label: translate(value) }))}
        value={page}
        onChange={setPage}
        style={styles.pages}
      />
      <TileGrid
        key={page}
        items={choices[page]}
        minTileWidth={PAGES[page].minTileWidth}
        getKey={({ key }) => key}
        renderTile={(choice, width) => (
          <SampleTile
            key={choice.key}
            choice={choice}
            width={width}
            aspectRatio={PAGES[page].aspectRatio}
          />
        )}
      />
    </ModalSheet>
  );
}

/** Returns the function that opens the sheet of widgets, ready-made screens and saved buttons. */
export function useAddWidgetSheet(): (page: Page) => void {
  const { showDialog } = useDialogs();
  return (page) =>
    void showDialog<void>((close) => <AddWidgetSheet initialPage={page} onClose={() => close()} />);
}

const styles = StyleSheet.create({ pages: { marginHorizontal: 16, marginVertical: 6 } });
