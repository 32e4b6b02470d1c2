import type { AssetRecord } from '@glowsmith/engine/project/records/asset';
import type { ReactElement } from 'react';
import { useState } from 'react';

import { Button } from '~/atoms/Button';
import { ModalSheet } from '~/components/overlays/ModalSheet';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useTranslator } from '~/hooks/useTranslator';
import { assetImportMessages } from '~/locales/assetImport';

import { useAssetImport } from '../import/useAssetImport';
import { PackPreview } from './PackPreview';

interface PackSheetProps {
  title: string;
  bytes: Uint8Array;
  onClose(addedAssets: AssetRecord[]): void;
}

/** Adds a pack to the open project, whole or entry by entry. */
export function PackSheet({ title, bytes, onClose }: PackSheetProps): ReactElement {
  const translate = useTranslator(assetImportMessages);
  const session = useProjectSession();
  const { importPack } = useAssetImport();
  const [selectedPaths, setSelectedPaths] = useState<string[]>([]);
  const [isAdding, setIsAdding] = useState(false);
  const hasSelection = selectedPaths.length > 0;

  async function addEntries(): Promise<void> {
    setIsAdding(true);
    const assets = await importPack(session, bytes, {
      entryPaths: hasSelection ? selectedPaths : undefined,
    });
    setIsAdding(false);
    if (assets.length > 0) onClose(assets);
  }

  const label = hasSelection
    ? translate('addSelected', { count: selectedPaths.length })
    : translate('addAll');
  return (
    <ModalSheet
      layout="fill"
      title={title}
      subtitle={translate('selectionHint')}
      onClose={() => onClose([])}
      footer={
        <Button
          variant="filled"
          icon="package-plus"
          label={label}
          isBusy={isAdding}
          onPress={addEntries}
        />
      }
    >
      <PackPreview
        bytes={bytes}
        selectedPaths={selectedPaths}
        onSelectionChange={setSelectedPaths}
      />
    </ModalSheet>
  );
}
