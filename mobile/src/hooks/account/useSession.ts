import type { Session } from '@glowsmith/engine/store/responses';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '~/contexts/ServicesContext';
import { readSession, writeSession } from '~/services/server/storedSession';

const SESSION_QUERY_KEY = ['session'];

/** Returns null when signed out, and undefined until secure storage has been read. */
export function useSession(): Session | null | undefined {
  const { secureStore } = useServices();
  return useQuery({ queryKey: SESSION_QUERY_KEY, queryFn: () => readSession(secureStore) }).data;
}

/** Returns a function that signs in with a session, or signs out with null. */
export function useSetSession(): (session: Session | null) => Promise<void> {
  const { secureStore } = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    async (session) => {
      await writeSession(secureStore, session);
      queryClient.setQueryData(SESSION_QUERY_KEY, session);
    },
    [secureStore, queryClient],
  );
}
