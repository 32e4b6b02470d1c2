import type { KeystoreOptions } from '@glowsmith/engine/export/keystore/createKeystore';
import {
  DEFAULT_KEY_ALIAS,
  validateNewPassword,
} from '@glowsmith/engine/export/keystore/keystoreRules';
import { findProjectNameError } from '@glowsmith/engine/project/createProject';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormTextField } from '~/components/FormTextField';
import { FormDialog } from '~/components/overlays/FormDialog';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { exportMessages } from '~/locales/export';

interface CreateKeystoreDialogProps {
  onSubmit(options: KeystoreOptions): Promise<void>;
  onCancel(): void;
}

export function CreateKeystoreDialog({
  onSubmit,
  onCancel,
}: CreateKeystoreDialogProps): ReactElement {
  const translate = useTranslator(exportMessages);
  const translateCommon = useTranslator(commonMessages);
  const form = useForm({ defaultValues: { ownerName: '', password: '', repeatedPassword: '' } });
  const { control } = form;
  return (
    <FormDialog
      form={form}
      title={translate('createKeystore')}
      message={translate('createKeystoreMessage')}
      confirmLabel={translateCommon('create')}
      onCancel={onCancel}
      onSubmit={({ ownerName, password }) =>
        onSubmit({ ownerName: ownerName.trim(), password, alias: DEFAULT_KEY_ALIAS })
      }
    >
      <FormTextField
        control={control}
        name="ownerName"
        label={translate('ownerName')}
        findError={(name) => findProjectNameError(name, [])}
      />
      <FormTextField
        control={control}
        name="password"
        label={translate('storePassword')}
        isSecret
        findError={validateNewPassword}
      />
      <FormTextField
        control={control}
        name="repeatedPassword"
        label={translate('repeatPassword')}
        isSecret
        findError={(text, { password }) =>
          text === password ? null : translate('passwordsDiffer')
        }
      />
    </FormDialog>
  );
}
