import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '~/contexts/ServicesContext';
import type { AiProvider } from '~/services/assistant/providerStorage';
import { readProviders } from '~/services/assistant/providerStorage';

const PROVIDERS_QUERY_KEY = ['aiProviders'];

/** The provider in use comes first. Undefined while the list loads. */
export function useProviders(): AiProvider[] | undefined {
  const services = useServices();
  return useQuery({ queryKey: PROVIDERS_QUERY_KEY, queryFn: () => readProviders(services) }).data;
}

export function useRefreshProviders(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: PROVIDERS_QUERY_KEY });
}
