import { getBundledPackPath } from '@glowsmith/engine/assets/packs/bundledPackKeys';
import { buildNewProject, PROJECT_TEMPLATES } from '@glowsmith/engine/templates/projectTemplates';

import { useProjectLibrary } from '~/contexts/ProjectLibraryContext';
import { useServices } from '~/contexts/ServicesContext';
import { useLanguage } from '~/contexts/SettingsContext';
import { useOpenProject } from '~/hooks/useOpenProject';
import { useWorkerTasks } from '~/services/worker/workerTasks';
import { createAssetConverter } from '~/views/files/import/importServices';

import type { NewProjectForm } from './newProjectForm';

/** Returns a function that writes a new project and opens it in the editor. */
export function useCreateProject(): (form: NewProjectForm) => Promise<void> {
  const library = useProjectLibrary();
  const language = useLanguage();
  const openProject = useOpenProject();
  const { loadBundledFile, cryptography } = useServices();
  const runWorkerTask = useWorkerTasks();
  return async ({ templateKey, ...options }) => {
    const template = PROJECT_TEMPLATES.find(({ key }) => key === templateKey);
    const { store, assetContents } = await buildNewProject({ ...options, language }, template, {
      loadPack: (packKey) => loadBundledFile(getBundledPackPath(packKey)),
      converter: createAssetConverter(runWorkerTask),
      hashBytes: cryptography.computeSha256,
    });
    await openProject(await library.createProject(store, assetContents));
  };
}
