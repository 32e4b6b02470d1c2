import { accountSchema, sessionSchema } from '@glowsmith/engine/store/responses';

import { useLanguage } from '~/contexts/SettingsContext';
import { ENDPOINTS } from '~/services/server/endpoints';

import { useServerClient } from '../useServerClient';
import { useSession, useSetSession } from './useSession';

interface AccountActions {
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<void>;
  setDisplayName(displayName: string): Promise<void>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function useAccountActions(): AccountActions {
  const client = useServerClient();
  const language = useLanguage();
  const session = useSession();
  const setSession = useSetSession();
  return {
    async requestCode(email) {
      await client.send({ method: 'POST', url: ENDPOINTS.requestCode, data: { email, language } });
    },
    async verifyCode(email, code) {
      await setSession(
        await client.request(sessionSchema, {
          method: 'POST',
          url: ENDPOINTS.verifyCode,
          data: { email, code },
        }),
      );
    },
    async setDisplayName(displayName) {
      const account = await client.request(accountSchema, {
        method: 'PATCH',
        url: ENDPOINTS.account,
        data: { displayName },
      });
      if (session) await setSession({ ...session, account });
    },
    signOut: () => setSession(null),
    async deleteAccount() {
      await client.send({ method: 'DELETE', url: ENDPOINTS.account });
      await setSession(null);
    },
  };
}
