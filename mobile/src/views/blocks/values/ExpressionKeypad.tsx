import type { ExpressionDraft } from '@glowsmith/engine/blocks/expressions/expressionDraft';
import { focusNextSlot } from '@glowsmith/engine/blocks/expressions/expressionDraft';
import type { KeypadOperator } from '@glowsmith/engine/blocks/expressions/keypadEdits';
import {
  applyOperator,
  closeGroup,
  deleteBackward,
  negateCondition,
  openGroup,
  pressMinus,
  toggleSign,
  typeCharacter,
} from '@glowsmith/engine/blocks/expressions/keypadEdits';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { DirectionView } from '~/atoms/DirectionView';
import type { IconName } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import { KeypadKey } from '~/components/numbers/KeypadKey';
import { useTranslator } from '~/hooks/useTranslator';
import { blockEditorMessages } from '~/locales/blocks';
import { commonMessages } from '~/locales/common';
import { MIN_TOUCH_SIZE, RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

const COMPARISON_KEYS: [string, KeypadOperator][] = [
  ['=', 'equal'],
  ['≠', 'notEqual'],
  ['<', 'less'],
  ['≤', 'lessOrEqual'],
  ['>', 'greater'],
  ['≥', 'greaterOrEqual'],
];

interface KeypadProps {
  draft: ExpressionDraft;
  onChange(draft: ExpressionDraft): void;
}

/** The keys that compare and combine conditions. They appear where they would give a value of the right type. */
export function ConditionKeys({ draft, onChange }: KeypadProps): ReactElement | null {
  const styles = useStyles();
  const translate = useTranslator(blockEditorMessages);
  const negated = negateCondition(draft);
  if (!negated) return null;
  const keys: [string, ExpressionDraft | undefined][] = [
    ...COMPARISON_KEYS.map(([label, operator]): [string, ExpressionDraft | undefined] => [
      label,
      applyOperator(draft, operator),
    ]),
    [translate('and'), applyOperator(draft, 'and')],
    [translate('or'), applyOperator(draft, 'or')],
    [translate('not'), negated],
  ];
  return (
    <DirectionView direction="ltr" style={styles.conditionKeys}>
      {keys.map(([label, result], index) => (
        <Touchable
          key={label}
          accessibilityLabel={label}
          isDisabled={!result}
          onPress={() => result && onChange(result)}
          style={styles.conditionKey}
        >
          <AppText
            variant="heading"
            color="accent"
            style={index < COMPARISON_KEYS.length && styles.symbol}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </DirectionView>
  );
}

/** Types numbers, and builds nested arithmetic with the usual precedence. A key that does not apply is dimmed. */
export function NumberKeys({
  draft,
  onChange,
  onDone,
}: KeypadProps & { onDone(): void }): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(blockEditorMessages);
  const translateCommon = useTranslator(commonMessages);

  function renderKey(
    label: string,
    result: ExpressionDraft | undefined,
    icon?: IconName,
  ): ReactElement {
    return (
      <View key={label} style={[styles.cell, !result && styles.unavailable]}>
        <KeypadKey
          label={label}
          icon={icon}
          tone={/^[\d.]$/.test(label) ? 'digit' : 'operator'}
          onPress={() => result && onChange(result)}
        />
      </View>
    );
  }
  const renderDigits = (characters: string) =>
    [...characters].map((character) => renderKey(character, typeCharacter(draft, character)));

  return (
    <DirectionView direction="ltr" style={styles.numberKeys}>
      <View style={styles.keyRow}>
        {renderDigits('789')}
        {renderKey('÷', applyOperator(draft, 'divide'))}
        {renderKey('(', openGroup(draft))}
        {renderKey(')', closeGroup(draft))}
      </View>
      <View style={styles.keyRow}>
        {renderDigits('456')}
        {renderKey('×', applyOperator(draft, 'multiply'))}
        <View style={styles.wideCell}>
          {renderKey(translateCommon('backspace'), deleteBackward(draft), 'delete')}
        </View>
      </View>
      <View style={styles.keyRow}>
        {renderDigits('123')}
        {renderKey('−', pressMinus(draft))}
        <View style={styles.wideCell}>
          {renderKey(translate('nextSlot'), focusNextSlot(draft), 'arrow-right-to-line')}
        </View>
      </View>
      <View style={styles.keyRow}>
        {renderDigits('0.')}
        {renderKey('±', toggleSign(draft))}
        {renderKey('+', applyOperator(draft, 'add'))}
        <View style={styles.wideCell}>
          <View style={styles.cell}>
            <KeypadKey
              label={translateCommon('done')}
              icon="check"
              tone="confirm"
              onPress={onDone}
            />
          </View>
        </View>
      </View>
    </DirectionView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  conditionKeys: { flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
  conditionKey: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE + 4,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADII.control,
    backgroundColor: colors.card,
  },
  symbol: { fontSize: 22, lineHeight: 28 },
  numberKeys: { margin: -2.5 },
  keyRow: { height: MIN_TOUCH_SIZE + 7, flexDirection: 'row' },
  cell: { flex: 1, padding: 2.5 },
  wideCell: { width: '33.333%' },
  unavailable: { opacity: 0.38, pointerEvents: 'none' },
}));
