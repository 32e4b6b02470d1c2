import { z } from 'zod';

import { usePreference } from '~/hooks/usePreference';
import type { Preference } from '~/services/storedPreferences';

const MAX_RECENT_COUNT = 24;
const RECENT_BLOCKS: Preference<string[]> = {
  key: 'recentBlocks',
  schema: z.array(z.string()),
  defaultValue: [],
};

/** The ids of the palette entries that were chosen last on this device, the latest first. */
export function useRecentBlocks(): { recentIds: readonly string[]; addRecentId(id: string): void } {
  const [recentIds, setRecentIds] = usePreference(RECENT_BLOCKS);
  return {
    recentIds,
    addRecentId: (id) =>
      setRecentIds(
        [id, ...recentIds.filter((recentId) => recentId !== id)].slice(0, MAX_RECENT_COUNT),
      ),
  };
}
