import {
  CI_PROVIDERS,
  type CiProvider,
  createCiWorkflow,
  WORKFLOW_PATHS,
  type WorkflowOptions,
} from '@glowsmith/engine/git/ciWorkflows';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { SegmentedControl } from '~/atoms/SegmentedControl';
import { Banner } from '~/components/Banner';
import { FormTextField } from '~/components/FormTextField';
import { FormDialog } from '~/components/overlays/FormDialog';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { gitMessages } from '~/locales/git';

import { findUrlError } from './fieldErrors';

const PROVIDER_NAMES: Record<CiProvider, string> = {
  github: 'GitHub Actions',
  gitlab: 'GitLab CI',
};

export function WorkflowDialog({
  remoteUrl,
  onClose,
}: {
  remoteUrl: string;
  onClose(isAdded: boolean): void;
}): ReactElement {
  const translate = useTranslator(gitMessages);
  const translateCommon = useTranslator(commonMessages);
  const { store, history } = useProjectSession();
  const form = useForm<WorkflowOptions>({
    defaultValues: {
      provider: remoteUrl.includes('gitlab') ? 'gitlab' : 'github',
      glowsmithUrl: '',
    },
  });
  const {
    field: { value: provider, onChange: setProvider },
  } = useController({ control: form.control, name: 'provider' });
  const path = WORKFLOW_PATHS[provider];

  async function addWorkflow(options: WorkflowOptions): Promise<void> {
    history.applyEdit((transaction) => transaction.putRecord(createCiWorkflow(options)));
    onClose(true);
  }

  return (
    <FormDialog
      form={form}
      title={translate('addWorkflow')}
      message={translate('workflowSummary')}
      confirmLabel={translateCommon('add')}
      onSubmit={addWorkflow}
      onCancel={() => onClose(false)}
    >
      <SegmentedControl
        accessibilityLabel={translate('provider')}
        value={provider}
        onChange={setProvider}
        options={CI_PROVIDERS.map((value) => ({ value, label: PROVIDER_NAMES[value] }))}
      />
      <FormTextField
        control={form.control}
        name="glowsmithUrl"
        label={translate('glowsmithUrl')}
        helperText={translate('glowsmithUrlHint')}
        placeholder="https://…/glowsmith.git"
        isCode
        inputMode="url"
        findError={findUrlError}
      />
      {store.listRecords('workflow').some((workflow) => workflow.path === path) && (
        <Banner tone="warning" message={translate('workflowExists', { path })} />
      )}
    </FormDialog>
  );
}
