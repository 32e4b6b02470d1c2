import { getAssetName } from '@glowsmith/engine/assets/assetPaths';
import { listPrimaryEntries } from '@glowsmith/engine/assets/packs/listPrimaryEntries';
import { readResourcePack } from '@glowsmith/engine/assets/packs/readResourcePack';
import type { AssetRecord } from '@glowsmith/engine/project/records/asset';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { ErrorState } from '~/components/ErrorState';
import { LoadingState } from '~/components/LoadingState';
import { ModalSheet } from '~/components/overlays/ModalSheet';
import { useDialogs } from '~/contexts/DialogContext';
import { useServices } from '~/contexts/ServicesContext';
import { useTranslator } from '~/hooks/useTranslator';
import { assetImportMessages } from '~/locales/assetImport';
import { filesMessages } from '~/locales/files';
import { createZipWorker } from '~/services/worker/createExportWorker';
import { useWorkerTasks } from '~/services/worker/workerTasks';

import { createAssetConverter } from '../import/importServices';
import { AssetViewer } from '../previews/AssetViewer';
import { PreviewCache } from '../previews/PreviewCache';
import { PreviewFrame } from '../previews/PreviewFrame';
import { useBytesQuery } from '../previews/useBytesQuery';
import { useSoundPlayback } from '../previews/useSoundPlayback';
import { MIN_FILE_TILE_WIDTH } from '../thumbnails/FileTile';
import { TileGrid } from '../thumbnails/TileGrid';
import { PackEntryTile } from './PackEntryTile';
import { PackInspector } from './PackInspector';

const ENTRY_VIEWER_HEIGHT = 280;

interface PackPreviewProps {
  bytes: Uint8Array;
  selectedPaths?: readonly string[];
  /** With it a tap selects an entry. Without it a tap opens the entry's large preview. */
  onSelectionChange?(paths: string[]): void;
}

/** Fills its parent with a scrolling grid of a resource pack's entries. It needs no open project. */
export function PackPreview({
  bytes,
  selectedPaths = [],
  onSelectionChange,
}: PackPreviewProps): ReactElement {
  const translate = useTranslator(assetImportMessages);
  const translateFiles = useTranslator(filesMessages);
  const services = useServices();
  const runWorkerTask = useWorkerTasks();
  const { showDialog } = useDialogs();
  const playback = useSoundPlayback();
  const { data, error } = useBytesQuery('resourcePack', bytes, async () => {
    const pack = await readResourcePack(bytes, createZipWorker(runWorkerTask));
    const inspector = new PackInspector(pack, new PreviewCache(services), {
      converter: createAssetConverter(runWorkerTask),
      hashBytes: services.cryptography.computeSha256,
    });
    return { inspector, entryFiles: await listPrimaryEntries(pack) };
  });
  if (error) return <ErrorState error={error} />;
  if (!data) return <LoadingState />;
  const { inspector, entryFiles } = data;

  function toggleSelection(path: string): void {
    onSelectionChange?.(
      selectedPaths.includes(path)
        ? selectedPaths.filter((other) => other !== path)
        : [...selectedPaths, path],
    );
  }

  function openEntry(asset: AssetRecord, sheetImage?: AssetRecord): void {
    showDialog<void>((close) => (
      <ModalSheet title={getAssetName(asset)} onClose={() => close()}>
        <PreviewFrame style={styles.entryViewer}>
          <AssetViewer asset={asset} sheetImage={sheetImage} />
        </PreviewFrame>
      </ModalSheet>
    ));
  }

  const { manifest } = inspector.pack;
  const details = [
    translateFiles('itemCount', { count: entryFiles.length }),
    manifest.author,
    translate('license', { license: manifest.license }),
  ];
  return (
    <View style={styles.preview}>
      <AppText variant="caption" color="mutedText" numberOfLines={2} style={styles.details}>
        {details.filter(Boolean).join(' · ')}
      </AppText>
      <TileGrid
        items={entryFiles}
        minTileWidth={MIN_FILE_TILE_WIDTH}
        getKey={({ path }) => path}
        renderTile={(file, width) => (
          <PackEntryTile
            inspector={inspector}
            file={file}
            width={width}
            isSelected={selectedPaths.includes(file.path)}
            playback={playback}
            onSelect={onSelectionChange && (() => toggleSelection(file.path))}
            onOpen={openEntry}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
  details: { paddingHorizontal: 16, paddingVertical: 6 },
  entryViewer: { height: ENTRY_VIEWER_HEIGHT },
});
