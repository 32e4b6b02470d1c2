import { getHost, getOrigin } from '@glowsmith/engine/git/remote/remoteAddress';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Card } from '~/atoms/Card';
import { ListRow } from '~/components/ListRow';
import { useDialogs } from '~/contexts/DialogContext';
import { useServices } from '~/contexts/ServicesContext';
import { useToast } from '~/contexts/ToastContext';
import { useTranslator } from '~/hooks/useTranslator';
import { gitMessages } from '~/locales/git';
import { getCredentialsPreference, TOKEN_QUERY_KEY } from '~/services/git/gitCredentials';

import { TokenDialog } from './TokenDialog';
import { useGitAuthor } from './useGitAuthor';
import { WorkflowDialog } from './WorkflowDialog';

export function SetupCard({
  remoteUrl,
  onWorkflowAdded,
}: {
  remoteUrl: string;
  onWorkflowAdded(): void;
}): ReactElement {
  const translate = useTranslator(gitMessages);
  const { showDialog } = useDialogs();
  const { showToast } = useToast();
  const { author, editAuthor } = useGitAuthor();

  async function addWorkflow(): Promise<void> {
    if (
      !(await showDialog<boolean>((close) => (
        <WorkflowDialog remoteUrl={remoteUrl} onClose={close} />
      )))
    )
      return;
    showToast({ tone: 'success', message: translate('workflowAdded') });
    onWorkflowAdded();
  }

  return (
    <Card isFlush>
      <ListRow
        icon="workflow"
        title={translate('addWorkflow')}
        subtitle={translate('workflowSummary')}
        hasChevron
        onPress={addWorkflow}
      />
      <ListRow
        icon="user-round"
        title={translate('author')}
        subtitle={author ? `${author.name} · ${author.email}` : translate('notSet')}
        hasChevron
        onPress={editAuthor}
      />
      {remoteUrl !== '' && <TokenRow origin={getOrigin(remoteUrl)} />}
    </Card>
  );
}

function TokenRow({ origin }: { origin: string }): ReactElement {
  const translate = useTranslator(gitMessages);
  const { secureStore } = useServices();
  const { showActionMenu, showDialog } = useDialogs();
  const { showError } = useToast();
  const { key } = getCredentialsPreference(origin);
  const { data: hasToken, refetch } = useQuery({
    queryKey: [...TOKEN_QUERY_KEY, origin],
    queryFn: async () => (await secureStore.getItem(key)) !== null,
  });

  const editToken = () =>
    showDialog<boolean>((close) => <TokenDialog origin={origin} onClose={close} />);
  function showTokenMenu(): void {
    showActionMenu({
      title: translate('token'),
      actions: [
        { label: translate('replaceToken'), icon: 'pencil', onPress: editToken },
        {
          label: translate('forgetToken'),
          icon: 'trash',
          isDestructive: true,
          onPress: () => secureStore.removeItem(key).then(() => refetch(), showError),
        },
      ],
    });
  }

  return (
    <ListRow
      icon="key-round"
      title={translate('token')}
      subtitle={hasToken ? translate('tokenSaved', { host: getHost(origin) }) : translate('notSet')}
      hasChevron
      onPress={hasToken ? showTokenMenu : editToken}
    />
  );
}
