import { createId } from '@glowsmith/engine/project/primitives';
import { CATEGORIES, LICENCES } from '@glowsmith/engine/store/listingRules';
import { z } from 'zod';

import type { Preference } from '~/services/storedPreferences';

const publishDraftSchema = z.object({
  /** Stays the same for every attempt, so that a retry makes no second listing. */
  uploadKey: z.string(),
  assetIds: z.array(z.string()),
  fields: z.object({
    title: z.string(),
    description: z.string(),
    price: z.string(),
    category: z.enum(CATEGORIES),
    licence: z.enum(LICENCES),
  }),
});
export type PublishDraft = z.infer<typeof publishDraftSchema>;

/** The form of a project's last upload attempt, kept until an upload succeeds. */
export function createDraftPreference(localId: string): Preference<PublishDraft> {
  return {
    key: `publishDraft.${localId}`,
    schema: publishDraftSchema,
    defaultValue: {
      uploadKey: createId(),
      assetIds: [],
      fields: { title: '', description: '', price: '0', category: 'models', licence: 'standard' },
    },
  };
}
