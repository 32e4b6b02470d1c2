import { buildNewProject, PROJECT_TEMPLATES } from '@glowsmith/engine/templates/projectTemplates';

import { useProjectLibrary } from '~/contexts/ProjectLibraryContext';
import { useLanguage } from '~/contexts/SettingsContext';
import { useOpenProject } from '~/hooks/useOpenProject';

import type { NewProjectForm } from './newProjectForm';

/** Returns a function that writes a new project and opens it in the editor. */
export function useCreateProject(): (form: NewProjectForm) => Promise<void> {
  const library = useProjectLibrary();
  const language = useLanguage();
  const openProject = useOpenProject();
  return async ({ templateKey, ...options }) => {
    const template = PROJECT_TEMPLATES.find(({ key }) => key === templateKey);
    const { store, assetContents } = await buildNewProject({ ...options, language }, template);
    await openProject(await library.createProject(store, assetContents));
  };
}
