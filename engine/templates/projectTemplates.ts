import { translateMessage } from '../i18n/createTranslator';
import type { Language } from '../i18n/messages';
import { templateMessages } from '../locales/templates';
import type { ProjectOptions } from '../project/createProject';
import { createEmptyProject } from '../project/createProject';
import type { ProjectStore } from '../project/ProjectStore';
import type { AssetContents } from '../project/storage/projectDirectory';
import { fallingBoxTemplate } from './fallingBox';
import type { ProjectTemplate } from './ProjectTemplate';

export const PROJECT_TEMPLATES: readonly ProjectTemplate[] = [fallingBoxTemplate];

export interface NewProject {
  store: ProjectStore;
  assetContents: AssetContents;
}

/** Builds a project in memory. A template decides its own dimension and orientation. */
export async function buildNewProject(
  options: Omit<ProjectOptions, 'mainSceneName'> & { language: Language },
  template?: ProjectTemplate,
): Promise<NewProject> {
  const { language, scriptMode } = options;
  const store = createEmptyProject({
    name: options.name,
    scriptMode,
    dimension: template?.dimension ?? options.dimension,
    orientation: template?.orientation ?? options.orientation,
    mainSceneName: translateMessage(templateMessages.mainSceneName, language),
  });
  store.runEdit((transaction) => template?.populate(transaction, { language, scriptMode }));
  return { store, assetContents: new Map() };
}
