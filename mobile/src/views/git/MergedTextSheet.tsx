import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { TextInput } from 'react-native';

import { Button } from '~/atoms/Button';
import { DirectionView } from '~/atoms/DirectionView';
import { Banner } from '~/components/Banner';
import { ModalSheet } from '~/components/overlays/ModalSheet';
import { useDiscardQuestion } from '~/hooks/useDiscardQuestion';
import { useErrorText } from '~/hooks/useErrorText';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { gitMessages } from '~/locales/git';
import { createThemedStyles } from '~/theme/ThemeContext';
import { MONOSPACE_FONT } from '~/theme/typography';

interface MergedTextSheetProps {
  title: string;
  initialText: string;
  onSubmit(text: string): Promise<void>;
  onClose(isSaved: boolean): void;
}

/** Edits a conflicted text that holds both versions between Git's markers. */
export function MergedTextSheet({
  title,
  initialText,
  onSubmit,
  onClose,
}: MergedTextSheetProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(gitMessages);
  const translateCommon = useTranslator(commonMessages);
  const getErrorText = useErrorText();
  const confirmDiscard = useDiscardQuestion();
  const [text, setText] = useState(initialText);
  const saving = useMutation({ mutationFn: () => onSubmit(text), onSuccess: () => onClose(true) });

  async function dismissSheet(): Promise<void> {
    if (text === initialText || (await confirmDiscard())) onClose(false);
  }

  return (
    <ModalSheet
      layout="fill"
      title={title}
      subtitle={translate('editText')}
      onClose={dismissSheet}
      actions={
        <Button
          variant="filled"
          label={translateCommon('save')}
          isBusy={saving.isPending}
          onPress={saving.mutate}
        />
      }
      footer={saving.error && <Banner tone="error" message={getErrorText(saving.error)} />}
    >
      <DirectionView direction="ltr" style={styles.editor}>
        <TextInput
          aria-label={translate('mergedText')}
          multiline
          defaultValue={initialText}
          onChangeText={setText}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          disableFullscreenUI
          style={styles.input}
        />
      </DirectionView>
    </ModalSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  editor: { flex: 1, marginTop: 8, backgroundColor: colors.field },
  input: {
    flex: 1,
    padding: 12,
    fontFamily: MONOSPACE_FONT,
    fontSize: 13,
    lineHeight: 21,
    color: colors.text,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
