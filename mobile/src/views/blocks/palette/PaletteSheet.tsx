import type { PaletteRequest, PaletteSection } from '@glowsmith/engine/blocks/blockPalette';
import { PALETTE_SECTIONS } from '@glowsmith/engine/blocks/blockPalette';
import { resolveDeclaration } from '@glowsmith/engine/blocks/declarations/blockCatalog';
import { matchesQuery, normalizeSearchText } from '@glowsmith/engine/i18n/matchesQuery';
import type { Block } from '@glowsmith/engine/project/records/blocks';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { IconButton } from '~/atoms/IconButton';
import { SearchField } from '~/atoms/SearchField';
import { Touchable } from '~/atoms/Touchable';
import { EmptyState } from '~/components/EmptyState';
import { ModalSheet } from '~/components/overlays/ModalSheet';
import { useTranslator } from '~/hooks/useTranslator';
import { blockEditorMessages } from '~/locales/blocks';
import { commonMessages } from '~/locales/common';
import { useLogicState } from '~/views/logic/logicState';
import { useOpenBlocks } from '~/views/logic/useBlockOwner';

import { useCustomBlockSheet } from '../custom/useCustomBlockSheet';
import { BlockFace } from '../sentence/BlockFace';
import { SectionChips } from './SectionChips';
import type { PaletteItem } from './usePaletteItems';
import { usePaletteItems } from './usePaletteItems';
import { useRecentBlocks } from './useRecentBlocks';

export type PaletteStart = PaletteSection | 'search';

/** A block with its default arguments, or the copied blocks. Insert copies of either. */
export type PaletteChoice = { block: Block } | { copiedBlocks: readonly Block[] };

interface PaletteSheetProps extends Omit<PaletteRequest, 'codeFunctions'> {
  start?: PaletteStart;
  onClose(choice: PaletteChoice | null): void;
}

export function PaletteSheet({ start, onClose, ...request }: PaletteSheetProps): ReactElement {
  const translate = useTranslator(blockEditorMessages);
  const translateCommon = useTranslator(commonMessages);
  const { scope, items } = usePaletteItems(request);
  const { recentIds, addRecentId } = useRecentBlocks();
  const copiedBlocks = useLogicState((state) => state.copiedBlocks);
  const editCustomBlock = useCustomBlockSheet();
  const openBlocks = useOpenBlocks();
  const [query, setQuery] = useState('');
  const [chosenSection, setChosenSection] = useState<PaletteSection | 'recent' | undefined>(
    start === 'search' ? undefined : start,
  );

  const isForSlot = !!request.slotType;
  const recentItems = recentIds.flatMap((id) => items.filter((item) => item.id === id));
  const listedSections = PALETTE_SECTIONS.filter(
    (candidate) =>
      (candidate === 'custom' && !isForSlot) ||
      items.some(({ sections }) => sections.includes(candidate)),
  );
  // A gap in a script most often takes a statement, so the palette does not open at the events.
  const defaultSection = recentItems.some(({ declaration }) => declaration.shape !== 'event')
    ? 'recent'
    : listedSections.find((candidate) => candidate !== 'event');
  const section = chosenSection ?? defaultSection;
  const isSearching = query.trim() !== '';
  const shownItems = isSearching
    ? searchItems(items, query)
    : section === 'recent'
      ? recentItems
      : items.filter(({ sections }) => section && sections.includes(section));
  const canPaste =
    !isForSlot &&
    copiedBlocks &&
    (scope.script.recordType === 'eventBlock' ||
      resolveDeclaration(scope.reader, copiedBlocks[0])?.shape !== 'event');

  function chooseItem({ id, block }: PaletteItem): void {
    addRecentId(id);
    onClose({ block });
  }

  async function createCustomBlock(): Promise<void> {
    const customBlockId = await editCustomBlock();
    if (!customBlockId) return;
    onClose(null);
    openBlocks(customBlockId);
  }

  const isCustomSection = section === 'custom' && !isSearching && !isForSlot;
  return (
    <ModalSheet
      layout="fill"
      title={translate(isForSlot ? 'chooseValue' : 'addBlock')}
      onClose={() => onClose(null)}
      actions={
        canPaste && (
          <IconButton
            icon="clipboard-paste"
            color="accent"
            accessibilityLabel={translate('pasteBlock')}
            onPress={() => onClose({ copiedBlocks })}
          />
        )
      }
      footer={
        isCustomSection && (
          <Button label={translate('newCustomBlock')} icon="plus" onPress={createCustomBlock} />
        )
      }
    >
      <View style={styles.search}>
        <SearchField
          label={translate('searchBlocks')}
          autoFocus={start === 'search'}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {!isSearching && (
        <SectionChips
          sections={recentItems.length > 0 ? ['recent', ...listedSections] : listedSections}
          selectedSection={section}
          onSelect={setChosenSection}
        />
      )}
      <FlashList
        key={isSearching ? 'search' : section}
        data={shownItems}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <Touchable
            accessibilityLabel={item.label}
            accessibilityHint={item.help}
            onPress={() => chooseItem(item)}
            style={styles.item}
          >
            <BlockFace scope={scope} block={item.preview} style={styles.face} />
            <AppText variant="caption" color="mutedText" style={styles.help}>
              {item.help}
            </AppText>
          </Touchable>
        )}
        ListEmptyComponent={
          isCustomSection ? (
            <EmptyState
              icon="blocks"
              title={translate('custom')}
              message={translate('noCustomBlocks')}
            />
          ) : (
            <EmptyState icon="search-x" title={translateCommon('noResults')} />
          )
        }
      />
    </ModalSheet>
  );
}

/** Lists the sentences that start with `query`, then those that contain it, then matches in the help. */
function searchItems(items: PaletteItem[], query: string): PaletteItem[] {
  const prefix = normalizeSearchText(query.trim());
  const getRank = ({ label }: PaletteItem) =>
    normalizeSearchText(label).startsWith(prefix) ? 0 : matchesQuery(query, label) ? 1 : 2;
  const matches = items.filter(({ label, help }) => matchesQuery(query, `${label} ${help}`));
  return [0, 1, 2].flatMap((rank) => matches.filter((item) => getRank(item) === rank));
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: 16, paddingBottom: 8 },
  item: { gap: 3, paddingHorizontal: 16, paddingVertical: 6 },
  face: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    paddingVertical: 0,
    paddingEnd: 14,
    pointerEvents: 'none',
  },
  help: { paddingHorizontal: 4 },
});
