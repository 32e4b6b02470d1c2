import {
  BYTES_PER_MEGABYTE,
  checkFileSize,
  MAX_PACK_SIZE_BYTES,
} from '@glowsmith/engine/assets/assetLimits';
import { readResourcePack } from '@glowsmith/engine/assets/packs/readResourcePack';
import { translateMessage } from '@glowsmith/engine/i18n/createTranslator';
import type { AssetRecord } from '@glowsmith/engine/project/records/asset';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '~/atoms/Card';
import { Banner } from '~/components/Banner';
import { ListRow } from '~/components/ListRow';
import { ModalSheet } from '~/components/overlays/ModalSheet';
import { useDialogs } from '~/contexts/DialogContext';
import { useServices } from '~/contexts/ServicesContext';
import { useLanguage } from '~/contexts/SettingsContext';
import { useErrorText } from '~/hooks/useErrorText';
import { useTranslator } from '~/hooks/useTranslator';
import { assetImportMessages } from '~/locales/assetImport';
import { filesMessages } from '~/locales/files';
import { createZipWorker } from '~/services/worker/createExportWorker';
import { useWorkerTasks } from '~/services/worker/workerTasks';
import { RADII } from '~/theme/theme';

import { removePickedFiles } from '../import/importServices';
import { BUNDLED_PACKS } from './bundledPacks';
import { PackSheet } from './PackSheet';

interface LoadedPack {
  title: string;
  bytes: Uint8Array;
}

/** Lists the packs that ship with the app, and opens a pack from the device. */
export function ResourcePacksSheet({
  onClose,
}: {
  onClose(addedAssets: AssetRecord[]): void;
}): ReactElement {
  const translate = useTranslator(assetImportMessages);
  const translateFiles = useTranslator(filesMessages);
  const language = useLanguage();
  const getErrorText = useErrorText();
  const { fileSystem, filePicker, loadBundledFile } = useServices();
  const runWorkerTask = useWorkerTasks();
  const { showDialog } = useDialogs();
  const [{ isLoading, error }, setLoadState] = useState<{ isLoading?: boolean; error?: unknown }>(
    {},
  );

  async function pickPackFile(): Promise<LoadedPack | null> {
    const [file] = await filePicker.pickDocuments({ allowsMultiple: false });
    if (!file) return null;
    try {
      checkFileSize(file.sizeBytes, MAX_PACK_SIZE_BYTES);
      const bytes = await fileSystem.readBytes(file.path);
      const { manifest } = await readResourcePack(bytes, createZipWorker(runWorkerTask));
      return { title: manifest.title, bytes };
    } finally {
      await removePickedFiles(fileSystem, [file]);
    }
  }

  async function openPack(loadPack: () => Promise<LoadedPack | null>): Promise<void> {
    setLoadState({ isLoading: true });
    try {
      const pack = await loadPack();
      setLoadState({});
      const assets = pack
        ? await showDialog<AssetRecord[]>((close) => <PackSheet {...pack} onClose={close} />)
        : [];
      if (assets.length > 0) onClose(assets);
    } catch (loadError) {
      setLoadState({ error: loadError });
    }
  }

  return (
    <ModalSheet title={translateFiles('resourcePacks')} onClose={() => onClose([])}>
      {!!error && <Banner tone="error" message={getErrorText(error)} />}
      <Card isFlush>
        {BUNDLED_PACKS.map(({ fileName, picture, ...texts }) => {
          const title = translateMessage(texts.title, language);
          return (
            <ListRow
              key={fileName}
              hasChevron
              leading={<Image source={picture} style={styles.picture} />}
              title={title}
              subtitle={translateMessage(texts.description, language)}
              isDisabled={isLoading}
              onPress={() =>
                openPack(async () => ({ title, bytes: await loadBundledFile(fileName) }))
              }
            />
          );
        })}
        <ListRow
          hasChevron
          icon="file-archive"
          title={translate('openPackFile')}
          subtitle={translate('packFileHint', { limit: MAX_PACK_SIZE_BYTES / BYTES_PER_MEGABYTE })}
          isDisabled={isLoading}
          onPress={() => openPack(pickPackFile)}
        />
      </Card>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  picture: { width: 80, height: 60, borderRadius: RADII.control },
});
