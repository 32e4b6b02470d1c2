import { getAssetName } from '@glowsmith/engine/assets/assetPaths';
import type { ProjectReader } from '@glowsmith/engine/project/ProjectReader';
import type { ReactElement } from 'react';

import { ChoiceField } from '~/components/choices/ChoiceField';
import { useProjectSelector } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { inspectorMessages } from '~/locales/inspector';
import { AssetThumbnail } from '~/views/files/thumbnails/AssetThumbnail';

import { RECORD_REFERENCE_TYPES } from './referenceChoices';
import type { ReferenceType } from './useReferencePicker';
import { isAssetType, useReferencePicker } from './useReferencePicker';

interface ReferenceControlProps {
  label: string;
  referenceType: ReferenceType;
  elementId?: string;
  /** Undefined for mixed values. */
  value: string | null | undefined;
  onChange(value: string | null): void;
}

/** Returns undefined if the record that `value` names was deleted. */
export function findReferenceName(
  reader: ProjectReader,
  type: ReferenceType,
  value: string,
): string | undefined {
  if (isAssetType(type)) {
    const asset = reader.findRecord('asset', value);
    return asset && getAssetName(asset);
  }
  const recordType = RECORD_REFERENCE_TYPES.find((candidate) => candidate === type);
  return recordType ? reader.findRecord(recordType, value)?.name : value;
}

export function ReferenceControl({
  label,
  referenceType,
  elementId,
  value,
  onChange,
}: ReferenceControlProps): ReactElement {
  const translate = useTranslator(inspectorMessages);
  const translateCommon = useTranslator(commonMessages);
  const pickReference = useReferencePicker();
  const name = useProjectSelector((store) =>
    value ? findReferenceName(store, referenceType, value) : undefined,
  );

  async function changeReference(): Promise<void> {
    const pickedValue = await pickReference({
      title: label,
      referenceType,
      elementId,
      selectedValue: value,
      isOptional: true,
    });
    if (pickedValue !== undefined) onChange(pickedValue);
  }

  const fieldProps = { label, onPress: changeReference };
  if (!value)
    return (
      <ChoiceField
        {...fieldProps}
        color="mutedText"
        valueText={value === undefined ? translate('mixed') : translateCommon('none')}
      />
    );
  if (name === undefined)
    return <ChoiceField {...fieldProps} color="error" valueText={translate('missing')} />;
  return (
    <ChoiceField
      {...fieldProps}
      valueText={name}
      leading={isAssetType(referenceType) && <AssetThumbnail assetId={value} size={30} />}
    />
  );
}
