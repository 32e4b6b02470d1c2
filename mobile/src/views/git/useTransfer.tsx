import { AppError, hasErrorCode } from '@glowsmith/engine/errors/AppError';
import type { TransferOptions } from '@glowsmith/engine/git/GitClient';

import { useDialogs } from '~/contexts/DialogContext';
import { useErrorText } from '~/hooks/useErrorText';
import { useProgressDialog } from '~/hooks/useProgressDialog';
import { useTranslator } from '~/hooks/useTranslator';
import { gitMessages } from '~/locales/git';

import { TokenDialog } from './TokenDialog';

export type RunTransfer = <Result>(
  title: string,
  transfer: (options: TransferOptions) => Promise<Result>,
) => Promise<Result>;

/** Returns a function that runs a transfer with progress. When the host asks for a token, it prompts and retries. */
export function useTransfer(): RunTransfer {
  const translate = useTranslator(gitMessages);
  const getErrorText = useErrorText();
  const { showDialog } = useDialogs();
  const runWithProgress = useProgressDialog();

  const runTransfer: RunTransfer = async (title, transfer) => {
    try {
      return await runWithProgress(
        { title, message: translate('connecting') },
        (signal, reportProgress) =>
          transfer({
            signal,
            onProgress: ({ phase, fraction }) =>
              reportProgress({ message: translate(phase), fraction }),
          }),
      );
    } catch (error) {
      if (!hasErrorCode(error, 'git.tokenRequired') && !hasErrorCode(error, 'git.tokenRejected'))
        throw error;
      const rejectionText = error.code === 'git.tokenRejected' ? getErrorText(error) : undefined;
      const isSaved = await showDialog<boolean>((close) => (
        <TokenDialog
          origin={String(error.parameters.origin)}
          rejectionText={rejectionText}
          onClose={close}
        />
      ));
      if (!isSaved) throw new AppError('cancelled');
      return runTransfer(title, transfer);
    }
  };
  return runTransfer;
}
