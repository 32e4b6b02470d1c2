import type { GitCredentials } from '@glowsmith/engine/git/remote/GitTransport';
import { getHost } from '@glowsmith/engine/git/remote/remoteAddress';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Banner } from '~/components/Banner';
import { FormTextField } from '~/components/FormTextField';
import { FormDialog } from '~/components/overlays/FormDialog';
import { useServices } from '~/contexts/ServicesContext';
import { useTranslator } from '~/hooks/useTranslator';
import { gitMessages } from '~/locales/git';
import { getCredentialsPreference, TOKEN_QUERY_KEY } from '~/services/git/gitCredentials';
import { writePreference } from '~/services/storedPreferences';

interface TokenDialogProps {
  origin: string;
  /** Why the previous token failed. */
  rejectionText?: string;
  onClose(isSaved: boolean): void;
}

export function TokenDialog({ origin, rejectionText, onClose }: TokenDialogProps): ReactElement {
  const translate = useTranslator(gitMessages);
  const { secureStore } = useServices();
  const queryClient = useQueryClient();
  const form = useForm({ defaultValues: { token: '', username: '' } });

  async function saveCredentials({ token, username }: GitCredentials): Promise<void> {
    await writePreference(secureStore, getCredentialsPreference(origin), {
      token: token.trim(),
      username: username.trim(),
    });
    await queryClient.invalidateQueries({ queryKey: TOKEN_QUERY_KEY });
    onClose(true);
  }

  return (
    <FormDialog
      form={form}
      title={translate('token')}
      message={translate('tokenMessage', { host: getHost(origin) })}
      onSubmit={saveCredentials}
      onCancel={() => onClose(false)}
    >
      {!!rejectionText && <Banner tone="error" message={rejectionText} />}
      <FormTextField
        control={form.control}
        name="token"
        label={translate('token')}
        isSecret
        autoFocus
        findError={(text) => (text.trim() ? null : translate('tokenEmpty'))}
      />
      <FormTextField
        control={form.control}
        name="username"
        label={translate('username')}
        helperText={translate('usernameHint')}
        isCode
      />
    </FormDialog>
  );
}
