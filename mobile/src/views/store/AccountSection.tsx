import { accountUpdateSchema } from '@glowsmith/engine/store/accountRules';
import type { Account } from '@glowsmith/engine/store/responses';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '~/atoms/Card';
import { ListRow } from '~/components/ListRow';
import { Section } from '~/components/Section';
import { useDialogs } from '~/contexts/DialogContext';
import { useToast } from '~/contexts/ToastContext';
import { useAccountActions } from '~/hooks/account/useAccountActions';
import { useSession } from '~/hooks/account/useSession';
import { useFieldValidator } from '~/hooks/useFieldValidator';
import { useTranslator } from '~/hooks/useTranslator';
import { accountMessages } from '~/locales/account';

export function AccountSection(): ReactElement {
  const translate = useTranslator(accountMessages);
  const navigation = useNavigation();
  const session = useSession();
  return (
    <Section title={translate('account')}>
      <Card isFlush>
        {session ? (
          <AccountRows account={session.account} />
        ) : (
          <ListRow
            icon="log-in"
            title={translate('signIn')}
            subtitle={translate('signInReason')}
            hasChevron
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
      </Card>
    </Section>
  );
}

function AccountRows({ account }: { account: Account }): ReactElement {
  const translate = useTranslator(accountMessages);
  const validateField = useFieldValidator();
  const { promptText, confirm } = useDialogs();
  const { showError } = useToast();
  const { setDisplayName, signOut, deleteAccount } = useAccountActions();

  function promptDisplayName(): void {
    const label = translate('displayName');
    void promptText({
      title: label,
      label,
      initialValue: account.displayName,
      validate: (text) => validateField(accountUpdateSchema.shape.displayName, text),
      onSubmit: setDisplayName,
    });
  }

  async function confirmDeletion(): Promise<void> {
    const title = translate('deleteAccount');
    if (
      await confirm({
        title,
        message: translate('deleteAccountMessage'),
        confirmLabel: title,
        isDestructive: true,
      })
    )
      await deleteAccount().catch(showError);
  }

  return (
    <>
      <ListRow icon="mail" title={account.email} />
      <ListRow
        icon="user-round"
        title={translate('displayName')}
        valueText={account.displayName || translate('anonymous')}
        hasChevron
        onPress={promptDisplayName}
      />
      <ListRow
        icon="log-out"
        title={translate('signOut')}
        onPress={() => signOut().catch(showError)}
      />
      <ListRow
        icon="trash"
        title={translate('deleteAccount')}
        isDestructive
        onPress={confirmDeletion}
      />
    </>
  );
}
