import { listFiles } from '@glowsmith/engine/files/listFiles';
import { getExtension, getFileName, joinPath } from '@glowsmith/engine/files/paths';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Chip } from '~/atoms/Chip';
import { useDialogs } from '~/contexts/DialogContext';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useServices } from '~/contexts/ServicesContext';
import { useToast } from '~/contexts/ToastContext';
import { useTranslator } from '~/hooks/useTranslator';
import { filesMessages } from '~/locales/files';

const VIDEO_EXTENSIONS = ['mp4', 'm4v', 'mov', 'webm'];
const LISTING_STALE_MILLISECONDS = 60_000;

/** Videos are not assets, but a cloned or imported project can hold some, such as a trailer. */
export function VideosChip(): ReactElement | null {
  const translate = useTranslator(filesMessages);
  const { fileSystem, getFileUri } = useServices();
  const { filesDirectory } = useProjectSession();
  const { showActionMenu, showDialog } = useDialogs();
  const { showError } = useToast();
  const { data: paths = [] } = useQuery({
    queryKey: ['projectVideos', filesDirectory],
    queryFn: async () =>
      (await listFiles(fileSystem, filesDirectory, ['.git'])).filter((path) =>
        VIDEO_EXTENSIONS.includes(getExtension(path)),
      ),
    staleTime: LISTING_STALE_MILLISECONDS,
  });
  if (paths.length === 0) return null;

  async function showVideo(path: string): Promise<void> {
    const [{ VideoSheet }, uri] = await Promise.all([
      import('../previews/VideoSheet'),
      getFileUri(joinPath(filesDirectory, path)),
    ]);
    await showDialog<void>((close) => (
      <VideoSheet title={getFileName(path)} uri={uri} onClose={() => close()} />
    ));
  }

  return (
    <Chip
      label={translate('videos')}
      onPress={() =>
        showActionMenu({
          title: translate('videos'),
          subtitle: translate('videosHint'),
          actions: paths.map((path) => ({
            label: path,
            icon: 'video',
            onPress: () => showVideo(path).catch(showError),
          })),
        })
      }
    />
  );
}
