import type { ReactElement } from 'react';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { DirectionView } from '~/atoms/DirectionView';
import { TextField } from '~/atoms/TextField';
import { ModalSheet } from '~/components/overlays/ModalSheet';
import { useServices } from '~/contexts/ServicesContext';
import { useErrorText } from '~/hooks/useErrorText';
import { useTranslator } from '~/hooks/useTranslator';
import { useIsCompactHeight } from '~/hooks/useWindowClass';
import { commonMessages } from '~/locales/common';
import { createThemedStyles } from '~/theme/ThemeContext';

import { KeypadKey } from './KeypadKey';
import type { NumberLimits } from './numberLimits';
import { parseLimitedNumber } from './numberLimits';
import { formatNumberText, parseNumberText } from './numberText';

const MAX_TEXT_LENGTH = 60;
const KEY_ROWS = [
  ['7', '8', '9', '÷'],
  ['4', '5', '6', '×'],
  ['1', '2', '3', '−'],
  ['0', '.', '±', '+'],
];
const OPERATORS = ['÷', '×', '+'];

export interface NumberKeypadOptions extends NumberLimits {
  title: string;
  /** Null starts empty, as for a selection with mixed values. */
  value: number | null;
  unit?: string;
  /** If this throws, the keypad stays open with the draft and shows the error. */
  onSubmit?(value: number): void;
}

function negateText(text: string): string {
  const value = parseNumberText(text);
  return value === null ? text || '−' : formatNumberText(-value);
}

export function NumberKeypad({
  title,
  value,
  unit,
  onSubmit,
  onClose,
  ...limits
}: NumberKeypadOptions & { onClose(value: number | null): void }): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(commonMessages);
  const getErrorText = useErrorText();
  const { haptics } = useServices();
  const isLandscape = useIsCompactHeight();
  // Until the first key, a digit or a minus replaces the current value and an operator extends it.
  const [draft, setDraft] = useState<string | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);
  const text = draft ?? (value === null ? '' : formatNumberText(value));
  const result = parseNumberText(text);
  const isExpression = result !== null && /\d\s*[-+*/−×÷]/.test(text);

  function changeText(changedText: string): void {
    setDraft(changedText.slice(0, MAX_TEXT_LENGTH));
    setErrorText(null);
  }

  function pressKey(key: string): void {
    if (key === '±') changeText(negateText(text));
    else changeText(draft === null && !OPERATORS.includes(key) ? key : text + key);
  }

  function submitText(): void {
    try {
      const submittedValue =
        draft === null && value !== null ? value : parseLimitedNumber(text, limits);
      onSubmit?.(submittedValue);
      onClose(submittedValue);
    } catch (error) {
      haptics.play('error');
      setErrorText(getErrorText(error));
    }
  }

  return (
    <ModalSheet title={title} onClose={() => onClose(null)}>
      <View style={isLandscape ? styles.landscapeBody : styles.portraitBody}>
        <TextField
          isCode
          isLabelHidden
          label={title}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={submitText}
          inputMode="none"
          showSoftInputOnFocus={false}
          selectTextOnFocus
          errorText={errorText}
          trailing={
            <AppText variant="mono" color="mutedText" style={styles.suffix}>
              {[isExpression && `= ${formatNumberText(result)}`, unit].filter(Boolean).join(' ')}
            </AppText>
          }
          style={isLandscape && styles.landscapeField}
        />
        <DirectionView direction="ltr" style={[styles.keys, isLandscape && styles.landscapeKeys]}>
          <View style={styles.characterKeys}>
            {KEY_ROWS.map((row) => (
              <View key={row[0]} style={styles.keyRow}>
                {row.map((key) => (
                  <KeypadKey
                    key={key}
                    label={key}
                    tone={/[\d.]/.test(key) ? 'digit' : 'operator'}
                    onPress={() => pressKey(key)}
                  />
                ))}
              </View>
            ))}
          </View>
          <View style={styles.commandKeys}>
            <KeypadKey
              label={translate('backspace')}
              icon="delete"
              tone="operator"
              onPress={() => changeText(text.slice(0, -1))}
              onLongPress={() => changeText('')}
            />
            <KeypadKey label={translate('done')} icon="check" tone="confirm" onPress={submitText} />
          </View>
        </DirectionView>
      </View>
    </ModalSheet>
  );
}

const useStyles = createThemedStyles(() => ({
  portraitBody: { gap: 12 },
  landscapeBody: { flexDirection: 'row', gap: 12 },
  landscapeField: { flex: 2 },
  landscapeKeys: { flex: 3 },
  suffix: { paddingHorizontal: 12 },
  keys: { flexDirection: 'row', height: 218, gap: 6 },
  characterKeys: { flex: 4.3, gap: 6 },
  commandKeys: { flex: 1, gap: 6 },
  keyRow: { flex: 1, flexDirection: 'row', gap: 6 },
}));
