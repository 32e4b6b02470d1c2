import type { ReactElement } from 'react';

import { ButtonRow } from '~/components/ButtonRow';
import { useToast } from '~/contexts/ToastContext';
import { useTranslator } from '~/hooks/useTranslator';
import { exportMessages } from '~/locales/export';
import { gitMessages } from '~/locales/git';
import { useCloneRepository } from '~/views/git/useCloneRepository';

import { useImportZip } from './useImportZip';

export function ImportProjectButtons(): ReactElement {
  const translateExport = useTranslator(exportMessages);
  const translateGit = useTranslator(gitMessages);
  const { showError } = useToast();
  const importZip = useImportZip();
  const cloneRepository = useCloneRepository();
  return (
    <ButtonRow
      buttons={[
        {
          label: translateExport('importZip'),
          icon: 'file-archive',
          onPress: () => importZip().catch(showError),
        },
        { label: translateGit('cloneRepo'), icon: 'git-branch', onPress: cloneRepository },
      ]}
    />
  );
}
