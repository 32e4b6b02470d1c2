import type { GitRemote } from '@glowsmith/engine/git/GitClient';
import { normalizeRemoteUrl } from '@glowsmith/engine/git/remote/remoteAddress';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormTextField } from '~/components/FormTextField';
import { FormDialog } from '~/components/overlays/FormDialog';
import { useTranslator } from '~/hooks/useTranslator';
import { gitMessages } from '~/locales/git';

import { findBranchError, findUrlError } from './fieldErrors';

interface RemoteDialogProps {
  /** A clone needs an address, and the others need a branch. */
  purpose: 'clone' | 'start' | 'edit';
  initialRemote: GitRemote;
  onSubmit(remote: GitRemote): Promise<void>;
  onClose(): void;
}

export function RemoteDialog({
  purpose,
  initialRemote,
  onSubmit,
  onClose,
}: RemoteDialogProps): ReactElement {
  const translate = useTranslator(gitMessages);
  const form = useForm({ defaultValues: initialRemote });
  const isClone = purpose === 'clone';
  const { urlHint, branchHint, ...dialogTexts } = {
    clone: {
      title: translate('cloneRepo'),
      message: translate('cloneMessage'),
      confirmLabel: translate('clone'),
      urlHint: undefined,
      branchHint: translate('defaultBranchHint'),
    },
    start: {
      title: translate('startRepository'),
      confirmLabel: translate('start'),
      urlHint: translate('optionalUrlHint'),
      branchHint: undefined,
    },
    edit: {
      title: translate('remoteAndBranch'),
      urlHint: undefined,
      branchHint: translate('switchBranchHint'),
    },
  }[purpose];

  async function submitRemote({ url, branch }: GitRemote): Promise<void> {
    await onSubmit({ url: url.trim() && normalizeRemoteUrl(url), branch: branch.trim() });
    onClose();
  }

  return (
    <FormDialog form={form} {...dialogTexts} onSubmit={submitRemote} onCancel={onClose}>
      <FormTextField
        control={form.control}
        name="url"
        label={translate('remoteUrl')}
        placeholder="https://github.com/name/game"
        helperText={urlHint}
        isCode
        inputMode="url"
        autoFocus={isClone}
        findError={(text) => (text.trim() || isClone ? findUrlError(text) : null)}
      />
      <FormTextField
        control={form.control}
        name="branch"
        label={translate('branch')}
        helperText={branchHint}
        isCode
        findError={(text) => (text.trim() || !isClone ? findBranchError(text) : null)}
      />
    </FormDialog>
  );
}
