import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '~/atoms/Badge';
import { Card } from '~/atoms/Card';
import { ButtonRow } from '~/components/ButtonRow';
import { ListRow } from '~/components/ListRow';
import { useDialogs } from '~/contexts/DialogContext';
import { useToast } from '~/contexts/ToastContext';
import { useTranslator } from '~/hooks/useTranslator';
import { gitMessages } from '~/locales/git';

import { RemoteDialog } from './RemoteDialog';
import type { GitActions, RepositoryState } from './useGitRepository';

export function RemoteCard({
  state: { remote, commits, conflicts, unpushedCommitCount },
  actions,
}: {
  state: RepositoryState;
  actions: GitActions;
}): ReactElement {
  const translate = useTranslator(gitMessages);
  const { showError } = useToast();
  const { showDialog } = useDialogs();
  const isBlocked = remote.url === '' || conflicts !== null;
  const hasUnpushedCommits = remote.url !== '' && unpushedCommitCount > 0;
  const editRemote = () =>
    showDialog<void>((close) => (
      <RemoteDialog
        purpose="edit"
        initialRemote={remote}
        onSubmit={actions.updateRemote}
        onClose={close}
      />
    ));
  return (
    <Card isFlush>
      <ListRow
        icon="git-branch"
        title={remote.branch}
        subtitle={remote.url || translate('noRemote')}
        hasChevron={!hasUnpushedCommits}
        onPress={editRemote}
        trailing={
          hasUnpushedCommits && (
            <Badge label={translate('unpushed', { number: unpushedCommitCount })} color="accent" />
          )
        }
      />
      <View style={styles.buttons}>
        <ButtonRow
          buttons={[
            {
              label: translate('pull'),
              icon: 'arrow-down-to-line',
              isDisabled: isBlocked,
              onPress: () => actions.pull().catch(showError),
            },
            {
              label: translate('push'),
              icon: 'arrow-up-from-line',
              variant: hasUnpushedCommits && !isBlocked ? 'filled' : 'outline',
              isDisabled: isBlocked || commits.length === 0,
              onPress: () => actions.push().catch(showError),
            },
          ]}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ buttons: { padding: 12, paddingTop: 2 } });
