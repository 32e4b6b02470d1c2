import type { GitCommit } from '@glowsmith/engine/git/GitClient';
import type { ReactElement } from 'react';

import { Badge } from '~/atoms/Badge';
import { Card } from '~/atoms/Card';
import { EmptyState } from '~/components/EmptyState';
import { ListRow } from '~/components/ListRow';
import { useLanguage } from '~/contexts/SettingsContext';
import { useTranslator } from '~/hooks/useTranslator';
import { gitMessages } from '~/locales/git';
import { formatRelativeTime } from '~/utils/formatRelativeTime';

import { PagedList } from './PagedList';

export function HistoryPanel({ commits }: { commits: GitCommit[] }): ReactElement {
  const translate = useTranslator(gitMessages);
  const language = useLanguage();
  function renderCommit({ message, authorName, createdAt, isPushed }: GitCommit): ReactElement {
    return (
      <ListRow
        icon="git-commit-vertical"
        title={message.split('\n')[0]}
        subtitle={`${authorName} · ${formatRelativeTime(createdAt, language)}`}
        trailing={!isPushed && <Badge label={translate('notPushed')} color="accent" />}
      />
    );
  }
  return (
    <Card isFlush>
      {commits.length > 0 ? (
        <PagedList items={commits} renderItem={renderCommit} />
      ) : (
        <EmptyState
          icon="git-commit-vertical"
          title={translate('noCommits')}
          message={translate('noCommitsMessage')}
        />
      )}
    </Card>
  );
}
