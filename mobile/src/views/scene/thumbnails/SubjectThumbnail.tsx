import { propertiesByKind } from '@glowsmith/engine/catalog/elements/elementKinds';
import type { ThumbnailSubject } from '@glowsmith/engine/editor/scene/thumbnailSubjects';
import {
  createSubjectIndex,
  downsampleSubject,
  getSubjectKey,
  hasPicture,
} from '@glowsmith/engine/editor/scene/thumbnailSubjects';
import { createFittedProjection } from '@glowsmith/engine/editor/viewport/thumbnailProjections';
import type { ProjectSession } from '@glowsmith/engine/project/storage/ProjectSession';
import { runInSlices } from '@glowsmith/engine/tasks/steps';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '~/atoms/Icon';
import { Icon, toIconName } from '~/atoms/Icon';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useServices } from '~/contexts/ServicesContext';
import type { OffscreenServices } from '~/graphics/gl/renderOffscreen';
import { loadTextRasterizer } from '~/graphics/skia/loadTextRasterizer';
import { convertToDataUri } from '~/graphics/skia/skiaImages';
import { createThemedStyles } from '~/theme/ThemeContext';

import { enqueueRender } from './enqueueRender';
import { renderSceneImage } from './renderSceneImage';

const IMAGE_SIZE = { width: 160, height: 160 };
const UNUSED_CACHE_MILLISECONDS = 120_000;

async function renderSubject(
  services: OffscreenServices,
  session: ProjectSession,
  subject: ThumbnailSubject,
): Promise<string> {
  const index = createSubjectIndex(
    session.store,
    await runInSlices(downsampleSubject(subject)),
    (await loadTextRasterizer()).measureLine,
  );
  const projection = createFittedProjection(index, IMAGE_SIZE);
  return convertToDataUri(
    await renderSceneImage({ services, session, index, projection, hasBackground: false }),
  );
}

interface SubjectThumbnailProps {
  subject: ThumbnailSubject | null;
  size: number;
  /** Replaces the icon of the root's kind, which stands for a subject that draws nothing. */
  icon?: IconName;
}

export function SubjectThumbnail({ subject, size, icon }: SubjectThumbnailProps): ReactElement {
  const styles = useStyles();
  const services = useServices();
  const session = useProjectSession();
  const pictureSubject = subject && hasPicture(subject) ? subject : null;
  const { data: uri } = useQuery({
    queryKey: [
      'elementThumbnail',
      session.store.getProject().dimension,
      pictureSubject && getSubjectKey(pictureSubject),
    ],
    queryFn: ({ signal }) =>
      pictureSubject &&
      enqueueRender(signal, () => renderSubject(services, session, pictureSubject)),
    staleTime: Infinity,
    gcTime: UNUSED_CACHE_MILLISECONDS,
    networkMode: 'always',
    retry: false,
  });
  const pictureSize = Math.round(size * 0.74);
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size, borderRadius: Math.min(12, size / 4) }]}
    >
      {uri ? (
        <Image
          source={uri}
          cachePolicy="memory"
          style={{ width: pictureSize, height: pictureSize }}
        />
      ) : (
        <Icon
          name={icon ?? toIconName(propertiesByKind[subject?.parts[0].kind ?? 'empty'].icon)}
          size={Math.min(28, size * 0.55)}
          color={pictureSubject ? 'outline' : 'accent'}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.raised },
}));
