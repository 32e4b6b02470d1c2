import type { Conflict } from '@glowsmith/engine/git/merge/conflicts';
import type { ReactElement } from 'react';

import { Badge } from '~/atoms/Badge';
import { Card } from '~/atoms/Card';
import { Banner } from '~/components/Banner';
import { ButtonRow } from '~/components/ButtonRow';
import { ListRow } from '~/components/ListRow';
import { Section } from '~/components/Section';
import { useDialogs } from '~/contexts/DialogContext';
import { useToast } from '~/contexts/ToastContext';
import { useTranslator } from '~/hooks/useTranslator';
import { gitMessages } from '~/locales/git';

import { ConflictSheet } from './ConflictSheet';
import { PagedList } from './PagedList';
import { useFileDescriber } from './useFileDescriber';
import type { GitActions } from './useGitRepository';

export function ConflictsPanel({
  conflicts,
  actions,
}: {
  conflicts: Conflict[];
  actions: GitActions;
}): ReactElement {
  const translate = useTranslator(gitMessages);
  const describeFile = useFileDescriber();
  const { showError } = useToast();
  const { showDialog } = useDialogs();

  function renderConflict(conflict: Conflict): ReactElement {
    const { path, resolution } = conflict;
    const badge = resolution ? (
      <Badge label={translate('side' in resolution ? resolution.side : 'edited')} color="success" />
    ) : (
      <Badge label={translate('unresolved')} color="error" />
    );
    const showConflict = () =>
      showDialog<void>((close) => (
        <ConflictSheet
          conflict={conflict}
          onResolve={(choice) => actions.resolveConflict(path, choice)}
          onClose={close}
        />
      ));
    return <ListRow {...describeFile(conflict)} trailing={badge} onPress={showConflict} />;
  }

  return (
    <Section title={translate('conflicts')}>
      <Banner tone="warning" message={translate('conflictsMessage')} />
      {conflicts.length > 0 && (
        <Card isFlush>
          <PagedList items={conflicts} renderItem={renderConflict} />
        </Card>
      )}
      <ButtonRow
        buttons={[
          { label: translate('abortMerge'), onPress: () => actions.abortMerge().catch(showError) },
          {
            label: translate('finishMerge'),
            variant: 'filled',
            isDisabled: conflicts.some(({ resolution }) => !resolution),
            onPress: () => actions.finishMerge().catch(showError),
          },
        ]}
      />
    </Section>
  );
}
