import { DEFAULT_BRANCH } from '@glowsmith/engine/git/remote/remoteAddress';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { SegmentedControl } from '~/atoms/SegmentedControl';
import { Columns } from '~/components/Columns';
import { EmptyState } from '~/components/EmptyState';
import { ErrorState } from '~/components/ErrorState';
import { LoadingState } from '~/components/LoadingState';
import { Screen } from '~/components/Screen';
import { Section } from '~/components/Section';
import { useDialogs } from '~/contexts/DialogContext';
import { useDiscardConfirmation } from '~/hooks/useDiscardConfirmation';
import { useProjectSelector } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { gitMessages } from '~/locales/git';
import { ChangesPanel } from '~/views/git/ChangesPanel';
import { ConflictsPanel } from '~/views/git/ConflictsPanel';
import { HistoryPanel } from '~/views/git/HistoryPanel';
import { RemoteCard } from '~/views/git/RemoteCard';
import { RemoteDialog } from '~/views/git/RemoteDialog';
import { SetupCard } from '~/views/git/SetupCard';
import {
  type GitActions,
  type RepositoryState,
  useGitRepository,
} from '~/views/git/useGitRepository';

export function GitScreen(): ReactElement {
  const translate = useTranslator(gitMessages);
  const projectName = useProjectSelector((reader) => reader.getProject().name);
  const { showDialog } = useDialogs();
  const { state, actions } = useGitRepository();

  const startRepository = () =>
    showDialog<void>((close) => (
      <RemoteDialog
        purpose="start"
        initialRemote={{ url: '', branch: DEFAULT_BRANCH }}
        onSubmit={actions.initialize}
        onClose={close}
      />
    ));

  function renderContent(): ReactElement {
    if (state.isError) return <ErrorState error={state.error} onRetry={actions.refresh} />;
    if (state.isPending) return <LoadingState />;
    if (state.data) return <RepositoryContent state={state.data} actions={actions} />;
    return (
      <EmptyState
        icon="git-branch"
        title={translate('emptyTitle')}
        message={translate('emptyMessage')}
        action={{ label: translate('startRepository'), icon: 'plus', onPress: startRepository }}
      />
    );
  }

  return (
    <Screen isWide title={translate('title')} subtitle={projectName}>
      {renderContent()}
    </Screen>
  );
}

function RepositoryContent({
  state,
  actions,
}: {
  state: RepositoryState;
  actions: GitActions;
}): ReactElement {
  const translate = useTranslator(gitMessages);
  const [panel, setPanel] = useState<'changes' | 'history'>('changes');
  const commitForm = useForm({ defaultValues: { message: '' } });
  const changeCount = state.changes.length;
  useDiscardConfirmation(commitForm.formState.isDirty && changeCount > 0);
  return (
    <Columns
      start={
        <>
          <RemoteCard state={state} actions={actions} />
          {state.conflicts && <ConflictsPanel conflicts={state.conflicts} actions={actions} />}
        </>
      }
      end={
        <>
          <SegmentedControl<typeof panel>
            accessibilityLabel={translate('title')}
            value={panel}
            onChange={setPanel}
            options={[
              {
                value: 'changes',
                label:
                  changeCount > 0
                    ? `${translate('changes')} · ${changeCount}`
                    : translate('changes'),
              },
              { value: 'history', label: translate('history') },
            ]}
          />
          {panel === 'changes' ? (
            <ChangesPanel state={state} actions={actions} commitForm={commitForm} />
          ) : (
            <HistoryPanel commits={state.commits} />
          )}
        </>
      }
      secondary={
        <Section title={translate('setup')}>
          <SetupCard remoteUrl={state.remote.url} onWorkflowAdded={actions.refresh} />
        </Section>
      }
    />
  );
}
