import type { ReactElement } from 'react';

import { SegmentedControl } from '~/atoms/SegmentedControl';
import { ChoiceField } from '~/components/choices/ChoiceField';
import { ChoiceSheet } from '~/components/choices/ChoiceSheet';
import { useDialogs } from '~/contexts/DialogContext';
import { useTranslator } from '~/hooks/useTranslator';
import { inspectorMessages } from '~/locales/inspector';

import type { PropertyRowProps } from './PropertyRow';
import { PropertyRow } from './PropertyRow';

/** The label characters that fit beside a row's label, and across the whole row. */
const MAX_INLINE_CHARACTER_COUNT = 18;
const MAX_SEGMENTED_CHARACTER_COUNT = 32;
const MAX_SEGMENT_COUNT = 4;

interface OptionRowProps<Value> extends Pick<PropertyRowProps, 'label' | 'onOverridePress'> {
  options: readonly { value: Value; label: string }[];
  /** Undefined for mixed values. */
  value: Value | undefined;
  /** Leaves out the label above full-width segments, where the section's title says enough. */
  isLeading?: boolean;
  onChange(value: NoInfer<Value>): void;
}

/** Shows a few short options as segments, and the others as a field that opens a sheet. */
export function OptionRow<Value extends string>({
  options,
  value,
  isLeading,
  onChange,
  ...rowProps
}: OptionRowProps<Value>): ReactElement {
  const translate = useTranslator(inspectorMessages);
  const { showDialog } = useDialogs();
  const characterCount = options.reduce((count, option) => count + option.label.length, 0);

  if (options.length <= MAX_SEGMENT_COUNT && characterCount <= MAX_SEGMENTED_CHARACTER_COUNT) {
    const isInline = characterCount <= MAX_INLINE_CHARACTER_COUNT;
    return (
      <PropertyRow
        {...rowProps}
        layout={isLeading ? 'unlabelled' : isInline ? 'inline' : 'stacked'}
      >
        <SegmentedControl
          accessibilityLabel={rowProps.label}
          options={options}
          value={value ?? null}
          onChange={onChange}
        />
      </PropertyRow>
    );
  }

  async function pickOption(): Promise<void> {
    const choices = options.map((option) => ({ value: option.value, title: option.label }));
    const choice = await showDialog<string | null | undefined>((close) => (
      <ChoiceSheet title={rowProps.label} choices={choices} selectedValue={value} onClose={close} />
    ));
    if (choice) onChange(choice as Value);
  }
  return (
    <PropertyRow {...rowProps}>
      <ChoiceField
        label={rowProps.label}
        valueText={options.find((option) => option.value === value)?.label ?? translate('mixed')}
        onPress={pickOption}
      />
    </PropertyRow>
  );
}
