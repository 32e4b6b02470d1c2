import type { PropertySet } from '@glowsmith/engine/catalog/propertyDeclarations';
import { getDefaultValues } from '@glowsmith/engine/catalog/propertyDeclarations';
import type { ScriptRecord } from '@glowsmith/engine/project/records/textFiles';
import type { ReactElement } from 'react';

import { AppText } from '~/atoms/AppText';
import { Banner } from '~/components/Banner';
import { LoadingState } from '~/components/LoadingState';
import { useErrorText } from '~/hooks/useErrorText';
import { useTranslator } from '~/hooks/useTranslator';
import { codeMessages } from '~/locales/code';

import { ElementProperties } from '../ElementProperties';
import { createAttachmentSection } from '../elementSections';
import { useScriptFields } from './useScriptFields';

export const SCRIPT_SECTION = { key: 'script', icon: 'file-code' };

interface ScriptFieldsProps {
  elementId: string;
  attachmentId: string;
  script: ScriptRecord;
}

/** Edits the values that one element gives to the public fields of a script. */
export function ScriptFields({ elementId, attachmentId, script }: ScriptFieldsProps): ReactElement {
  const translate = useTranslator(codeMessages);
  const getErrorText = useErrorText();
  const { data: fields, error } = useScriptFields(script);

  if (error) return <Banner tone="error" message={getErrorText(error)} />;
  if (fields === undefined) return <LoadingState isInline />;
  if (fields === null) return <Banner tone="warning" message={translate('notAttachable')} />;
  if (fields.length === 0)
    return (
      <AppText variant="caption" color="mutedText">
        {translate('noFields')}
      </AppText>
    );
  const propertySet: PropertySet = {
    ...SCRIPT_SECTION,
    properties: Object.fromEntries(fields.map(({ name, declaration }) => [name, declaration])),
  };
  return (
    <ElementProperties
      elementIds={[elementId]}
      propertySet={propertySet}
      section={createAttachmentSection('scripts', attachmentId)}
      defaultValues={getDefaultValues(propertySet)}
    />
  );
}
