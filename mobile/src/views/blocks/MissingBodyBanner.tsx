import { findRequiredBody } from '@glowsmith/engine/blocks/findRequiredBody';
import { updateElement } from '@glowsmith/engine/project/edits/elementEdits';
import type { ElementRecord } from '@glowsmith/engine/project/records/element';
import type { ReactElement } from 'react';

import { Banner } from '~/components/Banner';
import { useApplyEdit } from '~/hooks/useApplyEdit';
import { useProjectSelector } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { blockEditorMessages } from '~/locales/blocks';

/** Offers the body without which the element's collision, overlap or force blocks do nothing. */
export function MissingBodyBanner({ element }: { element: ElementRecord }): ReactElement | null {
  const translate = useTranslator(blockEditorMessages);
  const applyEdit = useApplyEdit();
  const body = useProjectSelector((reader) => findRequiredBody(reader, element));
  if (!body) return null;
  return (
    <Banner
      tone="warning"
      message={translate('bodyMissing', { name: element.name })}
      action={{
        label: translate(body.sensor ? 'addSensor' : 'addBody'),
        onPress: () => applyEdit((transaction) => updateElement(transaction, element.id, { body })),
      }}
    />
  );
}
