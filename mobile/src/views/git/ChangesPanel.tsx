import { AppError } from '@glowsmith/engine/errors/AppError';
import type { FileChange } from '@glowsmith/engine/git/GitClient';
import { includeAssetChanges } from '@glowsmith/engine/git/includeAssetChanges';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { Button } from '~/atoms/Button';
import { Card } from '~/atoms/Card';
import { EmptyState } from '~/components/EmptyState';
import { FormTextField } from '~/components/FormTextField';
import { ListRow } from '~/components/ListRow';
import { useDialogs } from '~/contexts/DialogContext';
import { useToast } from '~/contexts/ToastContext';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { gitMessages } from '~/locales/git';

import { ChangeBadge } from './ChangeBadge';
import { DiffSheet } from './DiffSheet';
import { PagedList } from './PagedList';
import { useFileDescriber } from './useFileDescriber';
import type { GitActions, RepositoryState } from './useGitRepository';

interface ChangesPanelProps {
  state: RepositoryState;
  actions: GitActions;
  /** Held by the screen, so that the draft survives a look at the history. */
  commitForm: UseFormReturn<{ message: string }>;
}

export function ChangesPanel({
  state: { changes, commits },
  actions,
  commitForm,
}: ChangesPanelProps): ReactElement {
  const translate = useTranslator(gitMessages);
  const translateCommon = useTranslator(commonMessages);
  const describeFile = useFileDescriber();
  const { showError } = useToast();
  const { confirm, showDialog } = useDialogs();
  const changedPaths = changes.map(({ path }) => path);
  const canDiscard = commits.length > 0;

  async function confirmDiscard(requestedPaths: string[]): Promise<void> {
    const paths = includeAssetChanges(requestedPaths, changedPaths);
    const names = changes
      .filter(({ path }) => paths.includes(path))
      .map((change) => describeFile(change).title)
      .join(', ');
    const question = {
      title: translate('discardChanges'),
      message: translate('discardMessage', { names }),
      confirmLabel: translateCommon('discard'),
      isDestructive: true,
    };
    if (await confirm(question)) await actions.discardChanges(paths).catch(showError);
  }

  async function showDiff(change: FileChange): Promise<void> {
    const shouldDiscard = await showDialog<boolean>((close) => (
      <DiffSheet
        change={change}
        canDiscard={canDiscard}
        getFileDiff={actions.getFileDiff}
        onClose={close}
      />
    ));
    if (shouldDiscard) await confirmDiscard([change.path]);
  }

  const submitCommit = commitForm.handleSubmit(({ message }) =>
    actions.commit(message).then(() => commitForm.reset(), showError),
  );

  if (changes.length === 0)
    return (
      <Card isFlush>
        <EmptyState
          icon="check"
          title={translate('noChanges')}
          message={translate('noChangesMessage')}
        />
      </Card>
    );
  return (
    <>
      <Card>
        <FormTextField
          control={commitForm.control}
          name="message"
          label={translate('commitMessage')}
          placeholder={translate('commitPlaceholder')}
          enterKeyHint="done"
          findError={(text) => (text.trim() ? null : new AppError('git.messageEmpty'))}
        />
        <Button
          variant="filled"
          icon="git-commit-horizontal"
          label={translate('commit')}
          onPress={submitCommit}
        />
      </Card>
      <Card isFlush>
        <PagedList
          items={changes}
          renderItem={(change) => (
            <ListRow
              {...describeFile(change)}
              trailing={<ChangeBadge kind={change.kind} />}
              onPress={() => showDiff(change)}
            />
          )}
        />
        {canDiscard && changes.length > 1 && (
          <ListRow
            icon="undo-2"
            title={translate('discardAll')}
            isDestructive
            onPress={() => confirmDiscard(changedPaths)}
          />
        )}
      </Card>
    </>
  );
}
