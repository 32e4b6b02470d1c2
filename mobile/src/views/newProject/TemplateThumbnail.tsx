import type { ProjectTemplate } from '@glowsmith/engine/templates/ProjectTemplate';
import type { ReactElement } from 'react';

import { DimensionArtwork } from '~/views/home/DimensionArtwork';

export function TemplateThumbnail({ template }: { template: ProjectTemplate }): ReactElement {
  return <DimensionArtwork dimension={template.dimension} />;
}
