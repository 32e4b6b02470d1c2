import type { ReactElement } from 'react';

import { ChoiceField } from '~/components/choices/ChoiceField';
import { useDialogs } from '~/contexts/DialogContext';
import { useTranslator } from '~/hooks/useTranslator';
import { inspectorMessages } from '~/locales/inspector';

interface TextControlProps {
  label: string;
  /** Undefined for mixed values. */
  value: string | undefined;
  isMultiline?: boolean;
  onChange(value: string): void;
}

/** Text is typed in a dialog, which stays above the keyboard and keeps its draft on rotation. */
export function TextControl({
  label,
  value,
  isMultiline,
  onChange,
}: TextControlProps): ReactElement {
  const translate = useTranslator(inspectorMessages);
  const { promptText } = useDialogs();
  return (
    <ChoiceField
      label={label}
      icon="pencil"
      color={value ? 'text' : 'mutedText'}
      valueText={value || translate(value === undefined ? 'mixed' : 'emptyText')}
      onPress={() =>
        promptText({
          title: label,
          label,
          initialValue: value,
          multiline: isMultiline,
          onSubmit: onChange,
        })
      }
    />
  );
}
