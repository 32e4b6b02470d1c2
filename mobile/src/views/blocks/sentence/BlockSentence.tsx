import type { BlockScope } from '@glowsmith/engine/blocks/blockScope';
import { describeBlock, getSentence } from '@glowsmith/engine/blocks/blockSentence';
import type { ResolvedSlot } from '@glowsmith/engine/blocks/expressions/expressionDraft';
import {
  findNestedBlock,
  isNameBlock,
  isSameSlot,
} from '@glowsmith/engine/blocks/expressions/expressionDraft';
import { isRightToLeft } from '@glowsmith/engine/i18n/messages';
import type { Block } from '@glowsmith/engine/project/records/blocks';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { DirectionView } from '~/atoms/DirectionView';
import { Touchable } from '~/atoms/Touchable';
import { useLanguage } from '~/contexts/SettingsContext';
import { BLOCK_COLORS } from '~/theme/theme';

import { PILL_COLORS } from '../blockAppearance';
import { useBlockTexts } from '../useBlockTexts';
import type { SlotInteraction } from './SlotInteraction';
import { SlotPill } from './SlotPill';

const SYMBOL_PATTERN = /^[+−×÷^=≠<≤>≥]$/;

interface BlockSentenceProps {
  scope: BlockScope;
  block: Block;
  parent?: Block;
  interaction?: SlotInteraction;
}

/** A block's words and slots. They wrap like text, and touches between the slots reach what is behind. */
export function BlockSentence({
  scope,
  block,
  parent,
  interaction,
}: BlockSentenceProps): ReactElement {
  const { parts, isFormula } = getSentence(useBlockTexts(), scope, block, parent);
  const direction = isRightToLeft(useLanguage()) && !isFormula ? 'rtl' : 'ltr';
  return (
    <DirectionView direction={direction} style={styles.sentence}>
      {parts.map((part, index) => {
        if (typeof part === 'string') {
          return (
            <AppText
              key={index}
              aria-hidden
              variant="heading"
              style={[styles.word, SYMBOL_PATTERN.test(part) && styles.symbol]}
            >
              {part}
            </AppText>
          );
        }
        const nested = findNestedBlock(part.argument);
        const slotProps = { scope, slot: part, interaction };
        return nested && !isNameBlock(nested) ? (
          <NestedExpression key={index} {...slotProps} block={nested} />
        ) : (
          <SlotPill key={index} {...slotProps} />
        );
      })}
    </DirectionView>
  );
}

function NestedExpression({
  scope,
  slot,
  block,
  interaction,
}: BlockSentenceProps & { slot: ResolvedSlot }): ReactElement {
  const texts = useBlockTexts();
  return (
    <View style={[styles.group, isSameSlot(slot, interaction?.focus) && styles.focusedGroup]}>
      {interaction && (
        <Touchable
          {...interaction.holdProps}
          accessibilityLabel={describeBlock(texts, scope, block, slot.block)}
          onPress={() => interaction.onSlotPress(slot)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <BlockSentence scope={scope} block={block} parent={slot.block} interaction={interaction} />
    </View>
  );
}

const styles = StyleSheet.create({
  sentence: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 4,
    pointerEvents: 'box-none',
  },
  word: {
    maxWidth: '100%',
    paddingVertical: 4,
    fontSize: 14,
    color: BLOCK_COLORS.text,
    pointerEvents: 'none',
  },
  symbol: { fontSize: 19 },
  group: {
    maxWidth: '100%',
    minHeight: 38,
    justifyContent: 'center',
    marginVertical: 1,
    paddingHorizontal: 5,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: PILL_COLORS.groupBorder,
    backgroundColor: PILL_COLORS.groupFill,
    pointerEvents: 'box-none',
  },
  focusedGroup: { boxShadow: `0 0 0 3px ${PILL_COLORS.focus}` },
});
