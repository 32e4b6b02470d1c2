import type { ProjectTemplate } from '@glowsmith/engine/templates/ProjectTemplate';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DimensionArtwork } from '~/views/home/DimensionArtwork';

// Rendered ahead of time, so that listing the templates builds none of them.
const thumbnails = require.context('../../../assets/templates', false, /\.webp$/);

export function TemplateThumbnail({ template }: { template: ProjectTemplate }): ReactElement {
  const fileKey = `./${template.key}.webp`;
  if (!thumbnails.keys().includes(fileKey))
    return <DimensionArtwork dimension={template.dimension} />;
  return (
    <Image
      source={thumbnails<number>(fileKey)}
      contentFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
