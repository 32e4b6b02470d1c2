import type { FileDiff } from '@glowsmith/engine/git/diff/createFileDiff';
import type { FileChange } from '@glowsmith/engine/git/GitClient';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { ErrorState } from '~/components/ErrorState';
import { LoadingState } from '~/components/LoadingState';
import { ModalSheet } from '~/components/overlays/ModalSheet';
import { useLanguage } from '~/contexts/SettingsContext';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { gitMessages } from '~/locales/git';
import { gitDiffMessages } from '~/locales/gitDiff';
import { formatByteCount } from '~/utils/formatByteCount';

import { ChangeBadge } from './ChangeBadge';
import { ComparisonCard } from './ComparisonCard';
import { DifferenceCard } from './DifferenceCard';
import { DiffLines } from './DiffLines';
import { PagedList } from './PagedList';
import { useFileDescriber } from './useFileDescriber';

interface DiffSheetProps {
  change: FileChange;
  /** False before the first commit, when there is nothing to return to. */
  canDiscard: boolean;
  getFileDiff(path: string): Promise<FileDiff>;
  onClose(shouldDiscard: boolean): void;
}

export function DiffSheet({
  change,
  canDiscard,
  getFileDiff,
  onClose,
}: DiffSheetProps): ReactElement {
  const translate = useTranslator(gitMessages);
  const { title, subtitle } = useFileDescriber()(change);
  const {
    data: diff,
    error,
    refetch,
  } = useQuery({
    queryKey: ['gitDiff', change.path],
    gcTime: 0,
    queryFn: () => getFileDiff(change.path),
  });
  return (
    <ModalSheet
      title={title}
      subtitle={subtitle}
      layout={diff?.type === 'lines' && diff.lines.length > 0 ? 'fill' : 'scroll'}
      actions={<ChangeBadge kind={change.kind} />}
      onClose={() => onClose(false)}
      footer={
        canDiscard && (
          <Button
            variant="danger"
            icon="undo-2"
            label={translate('discardChanges')}
            onPress={() => onClose(true)}
          />
        )
      }
    >
      {diff ? (
        <DiffContent diff={diff} />
      ) : error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <LoadingState />
      )}
    </ModalSheet>
  );
}

function DiffContent({ diff }: { diff: FileDiff }): ReactElement {
  const translate = useTranslator(gitDiffMessages);
  const translateCommon = useTranslator(commonMessages);
  const language = useLanguage();
  if (diff.type === 'sizes') {
    const formatSize = (sizeBytes: number | null) =>
      sizeBytes === null ? translateCommon('none') : formatByteCount(sizeBytes, language);
    return (
      <ComparisonCard
        title={translate('fileSize')}
        values={[
          { label: translate('before'), text: formatSize(diff.sizeBytesBefore), color: 'error' },
          { label: translate('after'), text: formatSize(diff.sizeBytesAfter), color: 'success' },
        ]}
      />
    );
  }
  if (diff.type === 'lines' && diff.lines.length > 0) return <DiffLines lines={diff.lines} />;
  if (diff.type === 'records' && diff.differences.length > 0)
    return (
      <PagedList
        items={diff.differences}
        renderItem={(difference) => <DifferenceCard difference={difference} />}
      />
    );
  return <AppText color="mutedText">{translate('nothingToShow')}</AppText>;
}
