import type { Conflict, ConflictDetail, Resolution } from '@glowsmith/engine/git/merge/conflicts';
import type { ReactElement } from 'react';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { Banner } from '~/components/Banner';
import { ButtonRow } from '~/components/ButtonRow';
import { ModalSheet } from '~/components/overlays/ModalSheet';
import { useDialogs } from '~/contexts/DialogContext';
import { useToast } from '~/contexts/ToastContext';
import { useTranslator } from '~/hooks/useTranslator';
import { gitMessages } from '~/locales/git';

import { ComparisonCard } from './ComparisonCard';
import { DifferenceCard } from './DifferenceCard';
import { MergedTextSheet } from './MergedTextSheet';
import { PagedList } from './PagedList';
import { useFileDescriber } from './useFileDescriber';

interface ConflictSheetProps {
  conflict: Conflict;
  onResolve(resolution: Resolution): Promise<void>;
  onClose(): void;
}

export function ConflictSheet({ conflict, onResolve, onClose }: ConflictSheetProps): ReactElement {
  const translate = useTranslator(gitMessages);
  const { showDialog } = useDialogs();
  const { showError } = useToast();
  const { title, subtitle } = useFileDescriber()(conflict);
  const { detail, resolution } = conflict;

  async function editText(markedText: string): Promise<void> {
    const initialText = resolution && 'text' in resolution ? resolution.text : markedText;
    const isSaved = await showDialog<boolean>((close) => (
      <MergedTextSheet
        title={title}
        initialText={initialText}
        onSubmit={(text) => onResolve({ text })}
        onClose={close}
      />
    ));
    if (isSaved) onClose();
  }

  return (
    <ModalSheet
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      footer={
        <ButtonRow
          buttons={[
            {
              label: translate('keepMine'),
              onPress: () => onResolve({ side: 'mine' }).then(onClose, showError),
            },
            {
              label: translate('keepTheirs'),
              onPress: () => onResolve({ side: 'theirs' }).then(onClose, showError),
            },
          ]}
        />
      }
    >
      <ConflictContent detail={detail} />
      {detail.type === 'text' && (
        <Button
          variant="text"
          icon="pencil"
          label={translate('editText')}
          onPress={() => editText(detail.markedText)}
        />
      )}
    </ModalSheet>
  );
}

function ConflictContent({ detail }: { detail: ConflictDetail }): ReactElement {
  const translate = useTranslator(gitMessages);
  if (detail.type === 'binary')
    return <Banner tone="warning" message={translate('binaryConflict')} />;
  if (detail.type === 'deletion')
    return (
      <Banner
        tone="warning"
        message={translate(detail.deletedBy === 'mine' ? 'deletedByMine' : 'deletedByTheirs')}
      />
    );
  return (
    <>
      <AppText variant="caption" color="mutedText">
        {translate('conflictHint')}
      </AppText>
      {detail.type === 'records' ? (
        <PagedList
          items={detail.differences}
          renderItem={(difference) => <DifferenceCard difference={difference} isConflict />}
        />
      ) : (
        <PagedList
          items={detail.hunks}
          renderItem={({ mine, theirs }) => (
            <ComparisonCard
              isCode
              values={[
                { label: translate('mine'), text: mine, color: 'accent' },
                { label: translate('theirs'), text: theirs, color: 'warning' },
              ]}
            />
          )}
        />
      )}
    </>
  );
}
