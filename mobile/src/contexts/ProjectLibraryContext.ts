import type { ProjectLibrary } from '@glowsmith/engine/project/storage/ProjectLibrary';

import { createRequiredContext } from './createRequiredContext';

export const [ProjectLibraryContext, useProjectLibrary] =
  createRequiredContext<ProjectLibrary>('ProjectLibraryContext');
