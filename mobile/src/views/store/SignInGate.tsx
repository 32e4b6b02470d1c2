import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '~/components/EmptyState';
import { LoadingState } from '~/components/LoadingState';
import { ScrollContent } from '~/components/ScrollContent';
import { useSession } from '~/hooks/account/useSession';
import { useTranslator } from '~/hooks/useTranslator';
import { accountMessages } from '~/locales/account';

/** Shows its child to a signed-in user, and an invitation to sign in to anyone else. */
export function SignInGate({
  message,
  children,
}: {
  message: string;
  children: ReactElement;
}): ReactElement {
  const translate = useTranslator(accountMessages);
  const navigation = useNavigation();
  const session = useSession();
  if (session === undefined) return <LoadingState />;
  if (session) return children;
  return (
    <ScrollContent>
      <EmptyState
        icon="user-round"
        title={translate('signInTitle')}
        message={message}
        action={{
          label: translate('signIn'),
          icon: 'log-in',
          onPress: () => navigation.navigate('SignIn'),
        }}
      />
    </ScrollContent>
  );
}
