import type { ReactElement } from 'react';

import { Chip } from '~/atoms/Chip';
import { ChipRow } from '~/components/ChipRow';
import { useProjectSelector } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { inspectorMessages } from '~/locales/inspector';

import { findReferenceName } from './ReferenceControl';
import type { ReferenceType } from './useReferencePicker';
import { useReferencePicker } from './useReferencePicker';

interface ReferenceChipsProps {
  label: string;
  referenceType: ReferenceType;
  values: readonly string[];
  onAdd(value: string): void;
  onRemove(value: string): void;
}

/** A set of references. A tap on one removes it. */
export function ReferenceChips({
  label,
  referenceType,
  values,
  onAdd,
  onRemove,
}: ReferenceChipsProps): ReactElement {
  const translate = useTranslator(inspectorMessages);
  const translateCommon = useTranslator(commonMessages);
  const pickReference = useReferencePicker();
  const names = useProjectSelector((store) =>
    values.map((value) => findReferenceName(store, referenceType, value)),
  );

  async function addReference(): Promise<void> {
    const value = await pickReference({
      title: label,
      referenceType,
      isChoiceAllowed: (choice) => !values.includes(choice),
    });
    if (value) onAdd(value);
  }

  return (
    <ChipRow>
      {values.map((value, index) => (
        <Chip
          key={value}
          label={names[index] ?? translate('missing')}
          icon="x"
          isSelected
          onPress={() => onRemove(value)}
        />
      ))}
      <Chip label={translateCommon('add')} icon="plus" onPress={addReference} />
    </ChipRow>
  );
}
