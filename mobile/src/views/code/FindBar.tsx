import type {
  CodeSearchQuery,
  EditorCommand,
  MatchCount,
} from '@glowsmith/engine/codeEditor/codeEditorProtocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { IconButton } from '~/atoms/IconButton';
import { TextField } from '~/atoms/TextField';
import { useBackButton } from '~/hooks/useBackButton';
import { useTranslator } from '~/hooks/useTranslator';
import { codeMessages } from '~/locales/code';
import { commonMessages } from '~/locales/common';

interface FindBarProps {
  query: CodeSearchQuery;
  matchCount: MatchCount;
  /** Null closes the bar. */
  onChange(query: CodeSearchQuery | null): void;
  onRunCommand(command: EditorCommand): void;
}

export function FindBar({ query, matchCount, onChange, onRunCommand }: FindBarProps): ReactElement {
  const translate = useTranslator(codeMessages);
  const translateCommon = useTranslator(commonMessages);
  useBackButton(true, () => onChange(null));
  const isDisabled = matchCount.total === 0;
  const counter = query.search !== '' && (
    <AppText
      variant="caption"
      color={isDisabled ? 'error' : 'mutedText'}
      aria-live="polite"
      style={styles.counter}
    >
      {`${matchCount.currentNumber}/${matchCount.total}`}
    </AppText>
  );
  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <TextField
          label={translate('find')}
          placeholder={translate('find')}
          isLabelHidden
          isCode
          autoFocus
          enterKeyHint="search"
          submitBehavior="submit"
          value={query.search}
          onChangeText={(search) => onChange({ ...query, search })}
          onSubmitEditing={() => onRunCommand('findNext')}
          trailing={counter}
          style={styles.field}
        />
        <IconButton
          icon="chevron-up"
          accessibilityLabel={translate('previousMatch')}
          isDisabled={isDisabled}
          onPress={() => onRunCommand('findPrevious')}
        />
        <IconButton
          icon="chevron-down"
          accessibilityLabel={translate('nextMatch')}
          isDisabled={isDisabled}
          onPress={() => onRunCommand('findNext')}
        />
        <IconButton
          icon="x"
          color="mutedText"
          accessibilityLabel={translateCommon('close')}
          onPress={() => onChange(null)}
        />
      </View>
      <View style={styles.row}>
        <TextField
          label={translate('replaceWith')}
          placeholder={translate('replaceWith')}
          isLabelHidden
          isCode
          value={query.replace}
          onChangeText={(replace) => onChange({ ...query, replace })}
          style={styles.field}
        />
        <IconButton
          icon="replace"
          accessibilityLabel={translate('replace')}
          isDisabled={isDisabled}
          onPress={() => onRunCommand('replaceNext')}
        />
        <IconButton
          icon="replace-all"
          accessibilityLabel={translate('replaceAll')}
          isDisabled={isDisabled}
          onPress={() => onRunCommand('replaceAll')}
        />
        <IconButton
          icon="case-sensitive"
          accessibilityLabel={translate('matchCase')}
          isSelected={query.caseSensitive}
          onPress={() => onChange({ ...query, caseSensitive: !query.caseSensitive })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 6, padding: 8, paddingEnd: 4 },
  row: { flexDirection: 'row', alignItems: 'center' },
  field: { flex: 1, marginEnd: 4 },
  counter: { paddingRight: 10 },
});
