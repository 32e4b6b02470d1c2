import { useMemo } from 'react';

import { useServices } from '~/contexts/ServicesContext';
import { ServerClient } from '~/services/server/ServerClient';

import { useSetSession } from './account/useSession';

export function useServerClient(): ServerClient {
  const services = useServices();
  const setSession = useSetSession();
  return useMemo(
    () => new ServerClient(services, () => void setSession(null)),
    [services, setSession],
  );
}
