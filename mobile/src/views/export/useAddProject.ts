import { AppError, hasErrorCode } from '@glowsmith/engine/errors/AppError';
import { readProjectDirectory } from '@glowsmith/engine/project/storage/projectDirectory';
import type { PendingProject } from '@glowsmith/engine/project/storage/ProjectLibrary';

import { useDialogs } from '~/contexts/DialogContext';
import { useProjectLibrary } from '~/contexts/ProjectLibraryContext';
import { useServices } from '~/contexts/ServicesContext';
import { useOpenProject } from '~/hooks/useOpenProject';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { exportMessages } from '~/locales/export';
import { listProjectNames, suggestProjectName } from '~/views/home/projectNames';

/**
 * Returns a function that adds the project which `writeFiles` supplies, and opens it. It asks for
 * another name if the project's is taken. If it rejects, nothing is left on the device.
 */
export function useAddProject(): (
  writeFiles: (project: PendingProject) => Promise<void>,
) => Promise<void> {
  const { fileSystem } = useServices();
  const library = useProjectLibrary();
  const openProject = useOpenProject();
  const { promptText } = useDialogs();
  const translate = useTranslator(exportMessages);
  const translateCommon = useTranslator(commonMessages);

  async function finishWithNewName(project: PendingProject): Promise<string> {
    const { name: takenName } = (
      await readProjectDirectory(fileSystem, project.filesDirectory)
    ).getProject();
    const name = await promptText({
      title: translate('renameTitle'),
      message: translate('renameMessage'),
      label: translateCommon('name'),
      initialValue: suggestProjectName(takenName, listProjectNames(await library.listProjects())),
      onSubmit: (text) => library.requireAvailableName(text),
    });
    if (name === null) throw new AppError('cancelled');
    return project.finish(name);
  }

  return async (writeFiles) => {
    const project = await library.beginProject();
    try {
      await writeFiles(project);
      const localId = await project
        .finish()
        .catch((error) =>
          hasErrorCode(error, 'project.nameTaken')
            ? finishWithNewName(project)
            : Promise.reject(error),
        );
      await openProject(localId);
    } finally {
      // A finished project has moved out of the directory that this removes.
      await project.discard();
    }
  };
}
