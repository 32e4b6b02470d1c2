import { getAssetName } from '@glowsmith/engine/assets/assetPaths';
import { createId } from '@glowsmith/engine/project/primitives';
import type { AssetRecord } from '@glowsmith/engine/project/records/asset';
import type { Category } from '@glowsmith/engine/store/listingRules';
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

function createEmptyDraft(): PublishDraft {
  return {
    uploadKey: createId(),
    assetIds: [],
    fields: { title: '', description: '', price: '0', category: 'models', licence: 'standard' },
  };
}

/** The form of a project's last upload attempt, kept until an upload succeeds. */
export function createDraftPreference(localId: string): Preference<PublishDraft> {
  return {
    key: `publishDraft.${localId}`,
    schema: publishDraftSchema,
    defaultValue: createEmptyDraft(),
  };
}

export function isPublishable({ type }: AssetRecord): boolean {
  return type !== 'font';
}

export function suggestCategory(assets: readonly AssetRecord[]): Category {
  const categories = new Set(
    assets.map(({ type }): Category =>
      type === 'glb' ? 'models' : type === 'sound' ? 'sounds' : 'sprites',
    ),
  );
  return categories.size === 1 ? [...categories][0] : 'packs';
}

/** Returns `storedDraft` if it was an attempt to publish `asset`, and a new draft otherwise. */
export function selectAssetDraft(storedDraft: PublishDraft, asset: AssetRecord): PublishDraft {
  if (storedDraft.assetIds.includes(asset.id)) return storedDraft;
  const draft = createEmptyDraft();
  return {
    ...draft,
    assetIds: [asset.id],
    fields: { ...draft.fields, title: getAssetName(asset), category: suggestCategory([asset]) },
  };
}
