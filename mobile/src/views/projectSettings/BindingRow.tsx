import type { ReactElement } from 'react';
import { useState } from 'react';

import { Chip } from '~/atoms/Chip';
import { ChipRow } from '~/components/ChipRow';
import { ChoiceField } from '~/components/choices/ChoiceField';
import { ModalSheet } from '~/components/overlays/ModalSheet';
import { PropertyRow } from '~/components/properties/PropertyRow';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';

interface BindingRowProps<Code> {
  label: string;
  labelsByCode: ReadonlyMap<Code, string>;
  codes: readonly Code[];
  onChange(codes: Code[]): void;
}

/** The keys or gamepad buttons that are bound to an action. */
export function BindingRow<Code extends string | number>({
  label,
  labelsByCode,
  codes,
  onChange,
}: BindingRowProps<Code>): ReactElement {
  const translateCommon = useTranslator(commonMessages);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const valueText = codes.map((code) => labelsByCode.get(code) ?? code).join(', ');
  return (
    <PropertyRow label={label}>
      <ChoiceField
        label={label}
        valueText={valueText || translateCommon('none')}
        color={valueText ? 'text' : 'mutedText'}
        onPress={() => setIsSheetOpen(true)}
      />
      <ModalSheet isOpen={isSheetOpen} title={label} onClose={() => setIsSheetOpen(false)}>
        <ChipRow>
          {[...labelsByCode].map(([code, codeLabel]) => (
            <Chip
              key={code}
              label={codeLabel}
              isSelected={codes.includes(code)}
              onPress={() =>
                onChange(
                  codes.includes(code) ? codes.filter((other) => other !== code) : [...codes, code],
                )
              }
            />
          ))}
        </ChipRow>
      </ModalSheet>
    </PropertyRow>
  );
}
