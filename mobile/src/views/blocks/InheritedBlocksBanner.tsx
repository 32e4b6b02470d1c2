import { listTemplateElements } from '@glowsmith/engine/project/prefabs/instances';
import type { ElementRecord } from '@glowsmith/engine/project/records/element';
import type { ReactElement } from 'react';

import { Banner } from '~/components/Banner';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useProjectSelector } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { blockEditorMessages } from '~/locales/blocks';
import { commonMessages } from '~/locales/common';
import { useOpenBlocks } from '~/views/logic/useBlockOwner';

/** Points from a prefab instance to the blocks that all instances share. */
export function InheritedBlocksBanner({
  element,
}: {
  element: ElementRecord;
}): ReactElement | null {
  const { store } = useProjectSession();
  const translate = useTranslator(blockEditorMessages);
  const translateCommon = useTranslator(commonMessages);
  const openBlocks = useOpenBlocks();
  const template = useProjectSelector((reader) => {
    const templates = listTemplateElements(reader, element);
    return (
      templates.find(({ id }) => reader.listOwnedBy('eventBlock', id).length > 0) ?? templates.at(0)
    );
  });
  if (!template) return null;
  return (
    <Banner
      icon="package"
      message={translate('inheritedBlocks', {
        name: store.findRecord('prefab', template.containerId)?.name ?? '',
      })}
      action={{ label: translateCommon('open'), onPress: () => openBlocks(template.id) }}
    />
  );
}
