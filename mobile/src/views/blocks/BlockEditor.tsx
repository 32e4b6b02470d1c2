import { getPositionAfterSelection } from '@glowsmith/engine/blocks/edits/addPaletteBlock';
import type { BlockPosition } from '@glowsmith/engine/blocks/edits/blockEdits';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { EmptyState } from '~/components/EmptyState';
import { useDialogs } from '~/contexts/DialogContext';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useStableCallback } from '~/hooks/useStableCallback';
import { useTranslator } from '~/hooks/useTranslator';
import { blockEditorMessages } from '~/locales/blocks';
import { MAX_CONTENT_WIDTH } from '~/theme/theme';
import { LogicLayout } from '~/views/logic/LogicLayout';
import { ProblemPanel } from '~/views/logic/ProblemPanel';
import type { BlockOwner } from '~/views/logic/useBlockOwner';

import { InheritedBlocksBanner } from './InheritedBlocksBanner';
import { AddBlockButton } from './list/AddBlockButton';
import { BlockList } from './list/BlockList';
import { MissingBodyBanner } from './MissingBodyBanner';
import { PaletteBar } from './palette/PaletteBar';
import type { PaletteChoice, PaletteStart } from './palette/PaletteSheet';
import { PaletteSheet } from './palette/PaletteSheet';
import { SelectionBar } from './SelectionBar';
import { useBlockCommands } from './useBlockCommands';
import { useBlockMenu } from './useBlockMenu';
import { useBlockRows } from './useBlockRows';
import { useSlotEditor } from './values/useSlotEditor';

export function BlockEditor({
  owner,
  segments,
}: {
  owner: BlockOwner;
  segments: ReactNode;
}): ReactElement {
  const translate = useTranslator(blockEditorMessages);
  const { store } = useProjectSession();
  const { showDialog } = useDialogs();
  const { rows, selectedRow } = useBlockRows(owner.id);
  const commands = useBlockCommands(owner);
  const { editSlot, fillEmptySlot } = useSlotEditor();
  const openMenu = useBlockMenu(commands, openPalette);
  const hasEvents = owner.recordType !== 'customBlock';

  async function openPalette(position: BlockPosition | null, start?: PaletteStart): Promise<void> {
    const choice = await showDialog<PaletteChoice | null>((close) => (
      <PaletteSheet ownerId={owner.id} start={start} onClose={close} />
    ));
    if (!choice) return;
    if ('copiedBlocks' in choice) return commands.pasteBlocks(choice.copiedBlocks, position);
    const address = commands.addBlock(choice.block, position);
    if (address) await fillEmptySlot(address);
  }
  const addEvent = () => openPalette(null, 'event');
  const addAfterSelection = useStableCallback((start: PaletteStart) =>
    openPalette(selectedRow ? getPositionAfterSelection(store, selectedRow.address) : null, start),
  );

  const tools = (
    <>
      {selectedRow && (
        <SelectionBar
          rows={rows}
          row={selectedRow}
          commands={commands}
          onOpenMenu={() => openMenu(selectedRow)}
        />
      )}
      <PaletteBar hasEvents={hasEvents} onOpen={addAfterSelection} />
    </>
  );
  const footer = (
    <View style={styles.footer}>
      {hasEvents && <AddBlockButton label={translate('addEvent')} onPress={addEvent} />}
      <AppText variant="caption" color="mutedText" align="center">
        {translate('dragHint')}
      </AppText>
    </View>
  );
  return (
    <LogicLayout segments={segments} tools={tools}>
      {owner.recordType === 'element' && (
        <View style={styles.banners}>
          <InheritedBlocksBanner element={owner} />
          <MissingBodyBanner element={owner} />
        </View>
      )}
      {rows.length === 0 ? (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <EmptyState
            icon="puzzle"
            title={translate('emptyTitle')}
            message={translate('emptyMessage', { name: owner.name })}
            action={{ label: translate('addEvent'), icon: 'plus', onPress: addEvent }}
          />
        </ScrollView>
      ) : (
        <BlockList
          rows={rows}
          selectedRow={selectedRow}
          footer={footer}
          onPress={(row) => commands.selectBlock(row === selectedRow ? null : row.address)}
          onSlotPress={editSlot}
          onExpand={(row) => commands.toggleOption(row, 'isCollapsed')}
          onAdd={openPalette}
          onDrop={commands.moveBlock}
          onOpenMenu={openMenu}
        />
      )}
      <ProblemPanel isInitiallyExpanded={false} />
    </LogicLayout>
  );
}

const styles = StyleSheet.create({
  footer: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: 12,
    paddingTop: 14,
  },
  banners: { gap: 6, paddingHorizontal: 12, paddingTop: 6 },
  emptyContent: { flexGrow: 1 },
});
