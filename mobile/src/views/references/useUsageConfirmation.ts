import { getAssetName } from '@glowsmith/engine/assets/assetPaths';
import { listRecordUsages } from '@glowsmith/engine/assets/listRecordUsages';
import { getFileName } from '@glowsmith/engine/files/paths';
import type { ProjectReader } from '@glowsmith/engine/project/ProjectReader';
import type { AnyRecord } from '@glowsmith/engine/project/records/recordTypes';

import { useDialogs } from '~/contexts/DialogContext';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { variableMessages } from '~/locales/variables';

const MAX_LISTED_USAGE_COUNT = 8;

/** Names a record by where a creator finds it, such as "Level 1 › Hero". */
export function describeRecord(reader: ProjectReader, record: AnyRecord): string {
  if (record.recordType === 'asset') return getAssetName(record);
  if ('path' in record) return getFileName(record.path);
  if (record.recordType === 'uiTheme') return reader.getProject().name;
  if (!('containerId' in record)) return record.name;
  const container =
    reader.findRecord('scene', record.containerId) ??
    reader.findRecord('prefab', record.containerId);
  const elementId =
    record.recordType === 'element'
      ? record.id
      : record.recordType === 'joint'
        ? record.aId
        : record.ownerId;
  return [container?.name, reader.findRecord('element', elementId)?.name]
    .filter(Boolean)
    .join(' › ');
}

/** Returns a function that resolves to true if a record is unused, or the user confirms its uses. */
export function useUsageConfirmation(): (recordId: string, name: string) => Promise<boolean> {
  const { store } = useProjectSession();
  const { confirm } = useDialogs();
  const translate = useTranslator(variableMessages);
  const translateCommon = useTranslator(commonMessages);
  return async (recordId, name) => {
    const usages = [
      ...new Set(listRecordUsages(store, recordId).map((record) => describeRecord(store, record))),
    ];
    if (usages.length === 0) return true;
    const lines = usages.slice(0, MAX_LISTED_USAGE_COUNT).map((usage) => `• ${usage}`);
    if (usages.length > lines.length) lines.push(`+ ${usages.length - lines.length}`);
    return confirm({
      title: translate('deleteTitle', { name }),
      message: [translate('usedBy'), ...lines].join('\n'),
      confirmLabel: translateCommon('delete'),
      isDestructive: true,
    });
  };
}
