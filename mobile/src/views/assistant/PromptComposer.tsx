import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '~/atoms/IconButton';
import { TextField } from '~/atoms/TextField';
import { useTranslator } from '~/hooks/useTranslator';
import { assistantMessages } from '~/locales/assistant';

const MAX_PROMPT_LENGTH = 20_000;

interface PromptComposerProps {
  text: string;
  isPending: boolean;
  onChangeText(text: string): void;
  onSend(): void;
  onStop(): void;
}

export function PromptComposer({
  text,
  isPending,
  onChangeText,
  onSend,
  onStop,
}: PromptComposerProps): ReactElement {
  const translate = useTranslator(assistantMessages);
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          label={translate('message')}
          isLabelHidden
          placeholder={translate('placeholder')}
          maxLength={MAX_PROMPT_LENGTH}
          enterKeyHint="send"
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={onSend}
        />
      </View>
      {isPending ? (
        <IconButton
          icon="square"
          variant="outline"
          accessibilityLabel={translate('stop')}
          onPress={onStop}
        />
      ) : (
        <IconButton
          icon="arrow-up"
          variant="filled"
          accessibilityLabel={translate('send')}
          isDisabled={text.trim() === ''}
          onPress={onSend}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  field: { flex: 1 },
});
