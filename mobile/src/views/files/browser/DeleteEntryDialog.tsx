import { listRecordUsages } from '@glowsmith/engine/assets/listRecordUsages';
import type { TreeEntry } from '@glowsmith/engine/assets/projectTree';
import type { ProjectReader } from '@glowsmith/engine/project/ProjectReader';
import type { AnyRecord } from '@glowsmith/engine/project/records/recordTypes';
import type { ReactElement } from 'react';
import { useState } from 'react';

import { Card } from '~/atoms/Card';
import { Dialog } from '~/components/overlays/Dialog';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { filesMessages } from '~/locales/files';

import { UsageList } from '../UsageList';
import { listEntryRecordIds } from './entryEdits';

/** An image's animations are deleted with it, so their uses count too. */
function findDeletionImpact(
  reader: ProjectReader,
  entry: TreeEntry,
): { fileCount: number; animations: AnyRecord[]; usages: AnyRecord[] } {
  const ids = listEntryRecordIds(reader, entry);
  const animations = reader
    .listRecords('asset')
    .filter(
      (asset) =>
        asset.type === 'animation' && ids.includes(asset.imageId) && !ids.includes(asset.id),
    );
  const usages = listRecordUsages(reader, [...ids, ...animations.map(({ id }) => id)]);
  return { fileCount: ids.length, animations, usages: [...animations, ...usages] };
}

export function DeleteEntryDialog({
  entry,
  onClose,
}: {
  entry: TreeEntry;
  onClose(isConfirmed: boolean): void;
}): ReactElement {
  const translate = useTranslator(filesMessages);
  const translateCommon = useTranslator(commonMessages);
  const { store } = useProjectSession();
  const [{ fileCount, animations, usages }] = useState(() => findDeletionImpact(store, entry));
  const sentences = [
    !entry.record && fileCount > 0 && translate('deleteContents', { count: fileCount }),
    animations.length > 0 && translate('deleteAnimations'),
    translate(usages.length > 0 ? 'deleteUsed' : 'deleteUnused'),
  ];
  return (
    <Dialog
      title={translate('deleteTitle', { name: entry.name })}
      message={sentences.filter(Boolean).join(' ')}
      onClose={() => onClose(false)}
      buttons={[
        { label: translateCommon('cancel'), onPress: () => onClose(false) },
        { label: translateCommon('delete'), variant: 'danger', onPress: () => onClose(true) },
      ]}
    >
      {usages.length > 0 && (
        <Card>
          <UsageList usages={usages} />
        </Card>
      )}
    </Dialog>
  );
}
