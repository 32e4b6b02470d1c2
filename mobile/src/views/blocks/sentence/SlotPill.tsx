import type { BlockScope } from '@glowsmith/engine/blocks/blockScope';
import { getTextConstant } from '@glowsmith/engine/blocks/blockTree';
import type { ResolvedSlot } from '@glowsmith/engine/blocks/expressions/expressionDraft';
import { isSameSlot } from '@glowsmith/engine/blocks/expressions/expressionDraft';
import { findConstantType } from '@glowsmith/engine/blocks/valueTypes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Touchable } from '~/atoms/Touchable';
import { BLOCK_COLORS, MIN_TOUCH_SIZE } from '~/theme/theme';

import { PILL_COLORS } from '../blockAppearance';
import { useBlockTexts } from '../useBlockTexts';
import type { SlotInteraction } from './SlotInteraction';

const TEXT_COLORS = {
  value: PILL_COLORS.value,
  name: PILL_COLORS.name,
  unset: PILL_COLORS.unset,
  empty: BLOCK_COLORS.text,
  missing: PILL_COLORS.value,
};

interface SlotPillProps {
  scope: BlockScope;
  slot: ResolvedSlot;
  interaction?: SlotInteraction;
}

/** A slot that holds a constant, a variable, a local or nothing. */
export function SlotPill({ scope, slot, interaction }: SlotPillProps): ReactElement {
  const texts = useBlockTexts();
  const { text, tone } = texts.getPillText(scope, slot);
  const isFocused = isSameSlot(slot, interaction?.focus);
  const constant = getTextConstant(slot.block, slot.slotName);
  const pill = (
    <View
      style={[
        styles.pill,
        tone === 'empty' && styles.emptyPill,
        tone === 'missing' && styles.missingPill,
        isFocused && styles.focusedPill,
      ]}
    >
      {findConstantType(constant, slot.type) === 'color' ? (
        <View style={[styles.swatch, { backgroundColor: constant }]} />
      ) : (
        <AppText
          variant="label"
          align="center"
          numberOfLines={3}
          style={[
            styles.text,
            /^-\d/.test(text) && styles.negativeNumber,
            { color: TEXT_COLORS[tone] },
          ]}
        >
          {(isFocused && interaction?.focusText) || text}
        </AppText>
      )}
    </View>
  );
  if (!interaction) return <View style={styles.picture}>{pill}</View>;
  return (
    <Touchable
      {...interaction.holdProps}
      accessibilityLabel={`${texts.getSlotLabel(slot.slot)}: ${tone === 'empty' ? '?' : text}`}
      aria-selected={isFocused}
      onPress={() => interaction.onSlotPress(slot)}
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: 4,
  },
  picture: { maxWidth: '100%', padding: 2 },
  pill: {
    minWidth: 34,
    minHeight: 32,
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: 16,
    borderWidth: 1.5,
    borderColor: PILL_COLORS.fill,
    backgroundColor: PILL_COLORS.fill,
  },
  emptyPill: { borderStyle: 'dashed', backgroundColor: '#FFFFFF66' },
  missingPill: { borderColor: PILL_COLORS.errorFill, backgroundColor: PILL_COLORS.errorFill },
  focusedPill: { boxShadow: `0 0 0 3px ${PILL_COLORS.focus}` },
  text: { fontSize: 13.5 },
  negativeNumber: { writingDirection: 'ltr' },
  swatch: {
    width: 26,
    height: 18,
    borderRadius: 9,
    borderWidth: 1,
    borderColor: PILL_COLORS.value,
  },
});
