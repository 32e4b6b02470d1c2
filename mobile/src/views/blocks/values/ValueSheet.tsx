import { findConstant } from '@glowsmith/engine/blocks/blockTree';
import type {
  ExpressionDraft,
  ResolvedSlot,
} from '@glowsmith/engine/blocks/expressions/expressionDraft';
import {
  chooseArgument,
  findArgumentType,
  findNestedBlock,
  focusSlot,
  getFocusedSlot,
  setFocusedArgument,
} from '@glowsmith/engine/blocks/expressions/expressionDraft';
import { deleteBackward } from '@glowsmith/engine/blocks/expressions/keypadEdits';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '~/atoms/Button';
import { IconButton } from '~/atoms/IconButton';
import { SegmentedControl } from '~/atoms/SegmentedControl';
import { TextField } from '~/atoms/TextField';
import { ModalSheet } from '~/components/overlays/ModalSheet';
import { useTranslator } from '~/hooks/useTranslator';
import { useIsCompactHeight } from '~/hooks/useWindowClass';
import { blockEditorMessages } from '~/locales/blocks';
import { commonMessages } from '~/locales/common';

import { BlockFace } from '../sentence/BlockFace';
import { useBlockTexts } from '../useBlockTexts';
import { ConditionKeys, NumberKeys } from './ExpressionKeypad';
import type { PickedArgument } from './useArgumentPicker';
import { hasPicker, useArgumentPicker } from './useArgumentPicker';
import { ValueChips } from './ValueChips';

const INITIAL_CONSTANTS = { number: 0, text: '', boolean: true } as const;
type ConstantKind = keyof typeof INITIAL_CONSTANTS;
const CONSTANT_KINDS = Object.keys(INITIAL_CONSTANTS) as ConstantKind[];

interface ValueSheetProps {
  initialDraft: ExpressionDraft;
  /** Closing the sheet in any way keeps the draft. */
  onClose(draft: ExpressionDraft): void;
}

function takesAnyKind({ type }: ResolvedSlot): boolean {
  return type === 'any' || type === 'storable';
}

function findConstantKind(draft: ExpressionDraft, slot: ResolvedSlot): ConstantKind | undefined {
  const type = takesAnyKind(slot) ? findArgumentType(draft.scope, slot) : slot.type;
  return (
    CONSTANT_KINDS.find((kind) => kind === type) ??
    (takesAnyKind(slot) || type === 'integer' ? 'number' : undefined)
  );
}

/** Edits the slots of one statement. The block at the top shows the result, and a tap on it moves the focus. */
export function ValueSheet({ initialDraft, onClose }: ValueSheetProps): ReactElement {
  const translate = useTranslator(blockEditorMessages);
  const translateCommon = useTranslator(commonMessages);
  const texts = useBlockTexts();
  const isSideBySide = useIsCompactHeight();
  const { pickArgument } = useArgumentPicker();
  const [draft, setDraft] = useState(initialDraft);
  const { scope } = draft;
  const slot = getFocusedSlot(draft);
  const kind = findConstantKind(draft, slot);
  const constant = findConstant(slot.block, slot.slotName);
  const saveDraft = () => onClose(draft);

  function choose(argument: PickedArgument): void {
    if (argument !== undefined) setDraft(chooseArgument(draft, argument ?? undefined));
  }

  async function pressSlot(pressed: ResolvedSlot): Promise<void> {
    if (pressed.type === 'localName') return;
    if (!hasPicker(pressed.type) || findNestedBlock(pressed.argument)) {
      setDraft(focusSlot(draft, pressed));
      return;
    }
    const argument = await pickArgument(scope, pressed);
    if (argument !== undefined)
      setDraft(
        focusSlot(
          setFocusedArgument(focusSlot(draft, pressed), argument ?? undefined),
          draft.focus,
        ),
      );
  }

  return (
    <ModalSheet title={translate('chooseValue')} onClose={saveDraft}>
      <View style={isSideBySide ? styles.columns : styles.column}>
        <View style={[styles.column, isSideBySide && styles.half]}>
          <BlockFace
            scope={scope}
            block={draft.root}
            interaction={{
              onSlotPress: pressSlot,
              focus: draft.focus,
              focusText: draft.numberText,
            }}
          />
          {!slot.slot.isConstant && <ValueChips scope={scope} slot={slot} onChoose={choose} />}
          <ConditionKeys draft={draft} onChange={setDraft} />
        </View>
        <View style={[styles.column, isSideBySide && styles.half]}>
          {takesAnyKind(slot) && (
            <SegmentedControl
              accessibilityLabel={translate('valueKind')}
              options={CONSTANT_KINDS.map((value) => ({ value, label: translate(value) }))}
              value={kind ?? null}
              onChange={(value) =>
                setDraft(setFocusedArgument(draft, { value: INITIAL_CONSTANTS[value] }))
              }
            />
          )}
          {kind === 'text' && (
            <TextField
              key={`${slot.blockId} ${slot.slotName}`}
              isLabelHidden
              label={translate('text')}
              placeholder={translate('text')}
              multiline
              autoFocus={constant !== undefined}
              autoCapitalize="none"
              value={constant === undefined ? '' : String(constant)}
              onChangeText={(value) => setDraft(setFocusedArgument(draft, { value }))}
            />
          )}
          {kind === 'boolean' && (
            <SegmentedControl
              accessibilityLabel={translate('boolean')}
              options={(['true', 'false'] as const).map((value) => ({
                value,
                label: texts.translate(value),
              }))}
              value={typeof constant === 'boolean' ? String(constant) : null}
              onChange={(value) => choose({ value: value === 'true' })}
            />
          )}
          {kind === 'number' ? (
            <NumberKeys draft={draft} onChange={setDraft} onDone={saveDraft} />
          ) : (
            <View style={styles.buttons}>
              <IconButton
                icon="delete"
                variant="outline"
                accessibilityLabel={translateCommon('clear')}
                onPress={() => setDraft(deleteBackward(draft))}
              />
              <Button
                variant="filled"
                label={translateCommon('done')}
                onPress={saveDraft}
                style={styles.half}
              />
            </View>
          )}
        </View>
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: 20 },
  column: { gap: 10 },
  half: { flex: 1 },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
