import { useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { useServices } from '~/contexts/ServicesContext';
import { useToast } from '~/contexts/ToastContext';
import type { Preference } from '~/services/storedPreferences';
import { readPreference, writePreference } from '~/services/storedPreferences';

const MAX_RECENT_COUNT = 24;
const RECENT_BLOCKS: Preference<string[]> = {
  key: 'recentBlocks',
  schema: z.array(z.string()),
  defaultValue: [],
};
const QUERY_KEY = [RECENT_BLOCKS.key];

/** The ids of the palette entries that were chosen last on this device, the latest first. */
export function useRecentBlocks(): { recentIds: readonly string[]; addRecentId(id: string): void } {
  const { preferences } = useServices();
  const { showError } = useToast();
  const queryClient = useQueryClient();
  const { data: recentIds = [] } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readPreference(preferences, RECENT_BLOCKS),
    networkMode: 'always',
    staleTime: Infinity,
  });
  return {
    recentIds,
    addRecentId(id) {
      const ids = [id, ...recentIds.filter((recentId) => recentId !== id)].slice(
        0,
        MAX_RECENT_COUNT,
      );
      queryClient.setQueryData(QUERY_KEY, ids);
      writePreference(preferences, RECENT_BLOCKS, ids).catch(showError);
    },
  };
}
