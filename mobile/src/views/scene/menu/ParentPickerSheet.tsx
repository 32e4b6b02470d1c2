import { moveElementsInSteps } from '@glowsmith/engine/project/edits/hierarchyEdits';
import type { ElementRecord } from '@glowsmith/engine/project/records/element';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '~/atoms/SearchField';
import { ListRow } from '~/components/ListRow';
import { ModalSheet } from '~/components/overlays/ModalSheet';
import { useApplyEditInSlices } from '~/hooks/useApplyEdit';
import { useTranslator } from '~/hooks/useTranslator';
import { sceneMessages } from '~/locales/scene';

import { getIndent } from '../hierarchy/rowMetrics';
import { useHierarchyRows } from '../hierarchy/useHierarchyRows';
import { useSceneEditor } from '../SceneWorkspace';
import { ElementThumbnail } from '../thumbnails/ElementThumbnail';

/** Reparents elements by taps, as a drag in the hierarchy does. */
export function ParentPickerSheet({
  elementIds,
  onClose,
}: {
  elementIds: readonly string[];
  onClose(): void;
}): ReactElement {
  const translate = useTranslator(sceneMessages);
  const applyEditInSlices = useApplyEditInSlices();
  const { store, containerId } = useSceneEditor();
  const [query, setQuery] = useState('');
  const movesWidgets = store.findRecord('element', elementIds[0])?.kind === 'ui';
  const movedIds = useMemo(() => new Set(elementIds), [elementIds]);
  const includesRoot = useCallback(
    ({ kind }: ElementRecord) => (kind === 'ui') === movesWidgets,
    [movesWidgets],
  );
  const rows = useHierarchyRows(containerId, { query, collapsedIds: movedIds, includesRoot });

  function chooseParent(parentId: string | null): void {
    onClose();
    void applyEditInSlices((transaction) =>
      moveElementsInSteps(transaction, elementIds, { parentId, nextSiblingId: null }),
    );
  }
  return (
    <ModalSheet layout="fill" title={translate('moveInto')} onClose={onClose}>
      <View style={styles.search}>
        <SearchField label={translate('searchElements')} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={rows.filter(({ id }) => !movedIds.has(id))}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <ListRow
            icon="arrow-up-to-line"
            title={translate('topLevel')}
            onPress={() => chooseParent(null)}
          />
        }
        renderItem={({ item: { id, depth } }) => (
          <View style={{ paddingStart: getIndent(depth) }}>
            <ListRow
              leading={<ElementThumbnail elementId={id} size={32} />}
              title={store.findRecord('element', id)?.name ?? ''}
              onPress={() => chooseParent(id)}
            />
          </View>
        )}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: 16, paddingVertical: 6 } });
