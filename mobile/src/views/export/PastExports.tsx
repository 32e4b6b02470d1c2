import { AppError } from '@glowsmith/engine/errors/AppError';
import type { ExportJob } from '@glowsmith/engine/export/ExportHistory';
import type { ReactElement } from 'react';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { Icon } from '~/atoms/Icon';
import { IconButton } from '~/atoms/IconButton';
import { ErrorState } from '~/components/ErrorState';
import { ListRow } from '~/components/ListRow';
import { useDialogs } from '~/contexts/DialogContext';
import { useLanguage } from '~/contexts/SettingsContext';
import { useErrorText } from '~/hooks/useErrorText';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { exportMessages } from '~/locales/export';
import { formatByteCount } from '~/utils/formatByteCount';
import { formatRelativeTime } from '~/utils/formatRelativeTime';

import { FORMAT_ICONS } from './formatIcons';
import type { Exports } from './useExports';

export function PastExports({
  jobs,
  shareJob,
  removeJob,
}: Omit<Exports, 'exportProject'>): ReactElement {
  const translate = useTranslator(exportMessages);
  const translateCommon = useTranslator(commonMessages);
  const language = useLanguage();
  const getErrorText = useErrorText();
  const { confirm } = useDialogs();

  async function confirmRemoval(job: ExportJob): Promise<void> {
    const question = {
      title: translate('deleteFile', { fileName: job.fileName }),
      message: translate('deleteExportMessage'),
      confirmLabel: translateCommon('delete'),
      isDestructive: true,
    };
    if (job.error || (await confirm(question))) await removeJob(job);
  }

  function renderJob(job: ExportJob): ReactElement {
    const time = formatRelativeTime(job.createdAt, language);
    const removeButton = (
      <IconButton
        icon="trash"
        color="mutedText"
        accessibilityLabel={translate('deleteFile', { fileName: job.fileName })}
        onPress={() => confirmRemoval(job)}
      />
    );
    return job.error ? (
      <ListRow
        key={job.id}
        leading={<Icon name="circle-x" color="error" />}
        title={translate('failed', { format: translate(job.format) })}
        subtitle={`${time} · ${getErrorText(new AppError(job.error.code, job.error.parameters))}`}
        trailing={removeButton}
      />
    ) : (
      <ListRow
        key={job.id}
        icon={FORMAT_ICONS[job.format]}
        title={job.fileName}
        subtitle={`${formatByteCount(job.sizeBytes, language)} · ${time}`}
        trailing={
          <>
            <IconButton
              icon="share-2"
              color="accent"
              accessibilityLabel={`${translateCommon('share')} ${job.fileName}`}
              onPress={() => shareJob(job)}
            />
            {removeButton}
          </>
        }
      />
    );
  }

  if (jobs.isError) return <ErrorState error={jobs.error} onRetry={jobs.refetch} />;
  if (jobs.data?.length) return <Card isFlush>{jobs.data.map(renderJob)}</Card>;
  return (
    <Card>
      <AppText color="mutedText">
        {jobs.data ? translate('noExports') : translateCommon('loading')}
      </AppText>
    </Card>
  );
}
