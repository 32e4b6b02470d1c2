import { AppError } from '@glowsmith/engine/errors/AppError';
import type { GitAuthor } from '@glowsmith/engine/git/GitClient';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from '~/components/FormTextField';
import { FormDialog } from '~/components/overlays/FormDialog';
import { useDialogs } from '~/contexts/DialogContext';
import { useServices } from '~/contexts/ServicesContext';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { gitMessages } from '~/locales/git';
import { type Preference, readPreference, writePreference } from '~/services/storedPreferences';

const authorPreference: Preference<GitAuthor | null> = {
  key: 'gitAuthor',
  schema: z.object({ name: z.string(), email: z.string() }),
  defaultValue: null,
};

/** Angle brackets delimit the email in a commit, so Git drops them too. */
const cleanText = (text: string): string => text.replace(/[<>\n]/g, '').trim();

interface GitAuthorState {
  author: GitAuthor | null;
  /** Asks for the author and stores it. Resolves to null if the user cancels. */
  editAuthor(): Promise<GitAuthor | null>;
}

export function useGitAuthor(): GitAuthorState {
  const { preferences } = useServices();
  const { showDialog } = useDialogs();
  const { data: author = null, refetch } = useQuery({
    queryKey: ['gitAuthor'],
    queryFn: () => readPreference(preferences, authorPreference),
  });

  async function editAuthor(): Promise<GitAuthor | null> {
    const editedAuthor = await showDialog<GitAuthor | null>((close) => (
      <AuthorDialog initialAuthor={author} onClose={close} />
    ));
    await refetch();
    return editedAuthor;
  }
  return { author, editAuthor };
}

function AuthorDialog({
  initialAuthor,
  onClose,
}: {
  initialAuthor: GitAuthor | null;
  onClose(author: GitAuthor | null): void;
}): ReactElement {
  const translate = useTranslator(gitMessages);
  const translateCommon = useTranslator(commonMessages);
  const { preferences } = useServices();
  const form = useForm({ defaultValues: initialAuthor ?? { name: '', email: '' } });

  async function saveAuthor({ name, email }: GitAuthor): Promise<void> {
    const author = { name: cleanText(name), email: cleanText(email) };
    await writePreference(preferences, authorPreference, author);
    onClose(author);
  }

  return (
    <FormDialog
      form={form}
      title={translate('author')}
      message={translate('authorMessage')}
      onSubmit={saveAuthor}
      onCancel={() => onClose(null)}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={translateCommon('name')}
        autoFocus
        findError={(text) => (cleanText(text) ? null : new AppError('project.nameEmpty'))}
      />
      <FormTextField
        control={form.control}
        name="email"
        label={translate('email')}
        isCode
        inputMode="email"
        findError={(text) =>
          /^[^\s@]+@[^\s@]+$/.test(cleanText(text)) ? null : new AppError('git.emailInvalid')
        }
      />
    </FormDialog>
  );
}
