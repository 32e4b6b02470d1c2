import type { VariableRecord, VariableValue } from '@glowsmith/engine/project/records/variable';
import type { ReactElement } from 'react';

import { Switch } from '~/atoms/Switch';
import { ChoiceField } from '~/components/choices/ChoiceField';
import { NumberField } from '~/components/numbers/NumberField';
import { TextControl } from '~/components/properties/TextControl';
import { useDialogs } from '~/contexts/DialogContext';
import { useGestureCallbacks } from '~/hooks/useGestureCallbacks';
import { useTranslator } from '~/hooks/useTranslator';
import { variableMessages } from '~/locales/variables';

/** A line becomes a number or a boolean only if that loses nothing, so `007` stays text. */
function parseListItem(line: string): string | number | boolean {
  if (line === 'true' || line === 'false') return line === 'true';
  return Number.isFinite(Number(line)) && String(Number(line)) === line ? Number(line) : line;
}

export function InitialValueControl({
  variable: { name, initial },
  onChange,
}: {
  variable: VariableRecord;
  onChange(value: VariableValue): void;
}): ReactElement {
  const translate = useTranslator(variableMessages);
  const gestureCallbacks = useGestureCallbacks();
  const { promptText } = useDialogs();
  if (typeof initial === 'number')
    return (
      <NumberField
        {...gestureCallbacks}
        label={name}
        value={initial}
        step={1}
        onChange={onChange}
      />
    );
  if (typeof initial === 'boolean')
    return <Switch accessibilityLabel={name} value={initial} onChange={onChange} />;
  if (typeof initial === 'string')
    return <TextControl label={name} value={initial} onChange={onChange} />;
  return (
    <ChoiceField
      label={name}
      icon="pencil"
      color={initial.length > 0 ? 'text' : 'mutedText'}
      valueText={initial.join(', ') || translate('emptyList')}
      onPress={() =>
        promptText({
          title: name,
          label: translate('listItems'),
          multiline: true,
          initialValue: initial.join('\n'),
          onSubmit: (text) =>
            onChange(
              text
                .split('\n')
                .map((line) => line.trim())
                .filter(Boolean)
                .map(parseListItem),
            ),
        })
      }
    />
  );
}
