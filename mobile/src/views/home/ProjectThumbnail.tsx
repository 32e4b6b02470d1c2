import type { ProjectSummary } from '@glowsmith/engine/project/storage/projectSummary';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';

import { Icon } from '~/atoms/Icon';
import { useServices } from '~/contexts/ServicesContext';
import { PROJECT_LIST_QUERY_KEY } from '~/hooks/useProjectList';
import { createThemedStyles } from '~/theme/ThemeContext';

import { DimensionArtwork } from './DimensionArtwork';

export function ProjectThumbnail({
  summary,
  style,
}: {
  summary: ProjectSummary;
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const styles = useStyles();
  const { fileSystem, getFileUri } = useServices();
  const { project, thumbnailPath, updatedAt } = summary;
  const { data: image } = useQuery({
    queryKey: [...PROJECT_LIST_QUERY_KEY, 'thumbnail', thumbnailPath, updatedAt],
    queryFn: async () =>
      thumbnailPath && {
        uri: await getFileUri(thumbnailPath),
        status: await fileSystem.getStatus(thumbnailPath),
      },
  });
  return (
    <View style={[styles.frame, !project && styles.damagedFrame, style]}>
      {!project && <Icon name="file-x" size={28} color="error" />}
      {project && !thumbnailPath && <DimensionArtwork dimension={project.dimension} />}
      {/* The path stays the same when the picture changes, so a cached copy would be stale. */}
      {project && !!image && (
        <Image
          key={image.status?.modifiedAt}
          source={image.uri}
          cachePolicy="none"
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.selectedFill,
  },
  damagedFrame: { backgroundColor: colors.errorFill },
}));
