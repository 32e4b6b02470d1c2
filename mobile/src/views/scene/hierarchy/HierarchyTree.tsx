import type { HierarchyRow } from '@glowsmith/engine/editor/hierarchy/hierarchyRows';
import { toggleId } from '@glowsmith/engine/editor/tools/selectTool';
import { listAncestors } from '@glowsmith/engine/project/elementTree';
import type { ElementRecord } from '@glowsmith/engine/project/records/element';
import type { FlashListRef } from '@shopify/flash-list';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { SearchField } from '~/atoms/SearchField';
import { useEditorState } from '~/contexts/EditorStateContext';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { sceneMessages } from '~/locales/scene';

import { useSceneEditor, useSceneWorkspace, useWorkspaceState } from '../SceneWorkspace';
import { DropIndicator } from './DropIndicator';
import type { RowHandlers } from './HierarchyItem';
import { HierarchyItem } from './HierarchyItem';
import { ROW_HEIGHT } from './rowMetrics';
import { useHierarchyRows } from './useHierarchyRows';
import { useRowDrag } from './useRowDrag';

/** A shorter tree needs no search field. */
const MIN_SEARCHABLE_ROW_COUNT = 8;

interface HierarchyTreeProps {
  containerId: string;
  /** Chooses the root elements that the tree shows. It must keep its identity between renders. */
  includesRoot?(element: ElementRecord): boolean;
  /** Opens the menu of the selection, after a long press that did not become a drag. */
  onOpenMenu(): void;
  onSearchFocus?(): void;
}

const includesEveryRoot = (): boolean => true;

/** The virtualized element tree. It selects through the editor's shared state, so any tab can show it. */
export function HierarchyTree({
  containerId,
  includesRoot = includesEveryRoot,
  onOpenMenu,
  onSearchFocus,
}: HierarchyTreeProps): ReactElement {
  const translate = useTranslator(sceneMessages);
  const translateCommon = useTranslator(commonMessages);
  const { state } = useSceneWorkspace();
  const editor = useSceneEditor();
  const { selection, store } = editor;
  const collapsedIds = useWorkspaceState((current) => current.collapsedIds);
  const query = useWorkspaceState((current) => current.hierarchyQuery);
  const rows = useHierarchyRows(containerId, { collapsedIds, query, includesRoot });
  const listRef = useRef<FlashListRef<HierarchyRow>>(null);
  const frameRef = useRef<View>(null);
  const { heldItem, dragStore, holdItem, releaseItem, frameProps } = useRowDrag({
    rows,
    listRef,
    frameRef,
    onRelease: onOpenMenu,
  });

  const lastSelectedId = useEditorState((current) => current.selectedElementIds.at(-1) ?? null);
  function revealSelectedRow(): void {
    const element = store.findRecord('element', lastSelectedId);
    const ancestorIds = element ? listAncestors(store, element).map(({ id }) => id) : [];
    if (ancestorIds.some((id) => collapsedIds.has(id)))
      state.setState({
        collapsedIds: new Set([...collapsedIds].filter((id) => !ancestorIds.includes(id))),
      });
    const list = listRef.current;
    const rowTop = rows.findIndex(({ id }) => id === lastSelectedId) * ROW_HEIGHT;
    if (!list || rowTop < 0 || heldItem) return;
    const rowOffset = rowTop - list.getAbsoluteLastScrollOffset();
    if (rowOffset < -ROW_HEIGHT / 2 || rowOffset + ROW_HEIGHT / 2 > list.getWindowSize().height)
      list.scrollToOffset({ offset: Math.max(0, rowTop - ROW_HEIGHT), animated: false });
  }
  const revealAfterSelection = useEffectEvent(revealSelectedRow);
  useEffect(() => revealAfterSelection(), [lastSelectedId]);

  const handlers: RowHandlers = {
    onPress: (id) =>
      selection.setIds(
        editor.state.getState().isMultiSelecting ? toggleId(selection.getIds(), id) : [id],
      ),
    onToggle: (id) => state.setState({ collapsedIds: new Set(toggleId([...collapsedIds], id)) }),
    onLongPress(id, { nativeEvent }) {
      holdItem(id, nativeEvent.pageY);
      if (!selection.getIds().includes(id)) selection.setIds([id]);
    },
    onPressOut: releaseItem,
  };
  const note =
    rows.length === 0
      ? query
        ? translateCommon('noResults')
        : translate('noElements')
      : translate('hierarchyHint');
  return (
    <>
      {(rows.length >= MIN_SEARCHABLE_ROW_COUNT || query !== '' || collapsedIds.size > 0) && (
        <View style={styles.search}>
          <SearchField
            label={translate('searchElements')}
            value={query}
            onFocus={onSearchFocus}
            onChangeText={(hierarchyQuery) => state.setState({ hierarchyQuery })}
          />
        </View>
      )}
      <View ref={frameRef} collapsable={false} style={styles.frame} {...frameProps}>
        <FlashList
          ref={listRef}
          data={rows}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <HierarchyItem row={item} handlers={handlers} />}
          scrollEnabled={!heldItem}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          onLoad={revealSelectedRow}
          ListFooterComponent={
            <AppText variant="caption" color="mutedText" align="center" style={styles.note}>
              {note}
            </AppText>
          }
        />
        <DropIndicator dragStore={dragStore} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: 12, paddingTop: 4, paddingBottom: 6 },
  frame: { flex: 1, overflow: 'hidden' },
  note: { padding: 16 },
});
