import type { ProjectSummary } from '@glowsmith/engine/project/storage/projectSummary';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { MenuAction } from '~/components/overlays/ActionMenu';
import { useDialogs } from '~/contexts/DialogContext';
import { useProjectLibrary } from '~/contexts/ProjectLibraryContext';
import { useToast } from '~/contexts/ToastContext';
import { useOpenProject } from '~/hooks/useOpenProject';
import { PROJECT_LIST_QUERY_KEY } from '~/hooks/useProjectList';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { homeMessages } from '~/locales/home';
import type { NavigationTarget } from '~/state/editorState';

import { listProjectNames, suggestProjectName } from './projectNames';

export interface ProjectActions {
  /** The project that is being opened, if any. */
  openingLocalId: string | null;
  openProject(localId: string, target?: NavigationTarget): void;
  showProjectMenu(summary: ProjectSummary): void;
}

export function useProjectActions(summaries: readonly ProjectSummary[]): ProjectActions {
  const translate = useTranslator(homeMessages);
  const translateCommon = useTranslator(commonMessages);
  const library = useProjectLibrary();
  const queryClient = useQueryClient();
  const { confirm, promptText, showActionMenu } = useDialogs();
  const { showError } = useToast();
  const openProject = useOpenProject();
  const opening = useMutation({
    mutationFn: ({ localId, target }: { localId: string; target?: NavigationTarget }) =>
      openProject(localId, target),
    onError: showError,
  });
  const refreshList = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: PROJECT_LIST_QUERY_KEY });

  function listCopyActions(localId: string, name: string): MenuAction[] {
    const label = translateCommon('name');
    return [
      {
        icon: 'pencil',
        label: translateCommon('rename'),
        onPress: () =>
          promptText({
            title: translate('renameTitle'),
            label,
            initialValue: name,
            onSubmit: (newName) => library.renameProject(localId, newName).then(refreshList),
          }),
      },
      {
        icon: 'copy',
        label: translateCommon('duplicate'),
        onPress: () =>
          promptText({
            title: translate('duplicateTitle'),
            label,
            confirmLabel: translateCommon('duplicate'),
            initialValue: suggestProjectName(name, listProjectNames(summaries)),
            onSubmit: (copyName) => library.duplicateProject(localId, copyName).then(refreshList),
          }),
      },
    ];
  }

  async function deleteProject(localId: string, name: string): Promise<void> {
    const isConfirmed = await confirm({
      title: translate('deleteTitle', { name }),
      message: translate('deleteMessage'),
      confirmLabel: translateCommon('delete'),
      isDestructive: true,
    });
    if (isConfirmed) await library.deleteProject(localId).catch(showError).then(refreshList);
  }

  return {
    openingLocalId: opening.isPending ? opening.variables.localId : null,
    openProject(localId, target) {
      if (!opening.isPending) opening.mutate({ localId, target });
    },
    showProjectMenu({ localId, project }) {
      const name = project?.name ?? translate('damagedProject');
      showActionMenu({
        title: name,
        actions: [
          ...(project ? listCopyActions(localId, name) : []),
          {
            icon: 'trash',
            label: translateCommon('delete'),
            isDestructive: true,
            onPress: () => deleteProject(localId, name),
          },
        ],
      });
    },
  };
}
