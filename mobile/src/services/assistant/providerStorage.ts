import type { ProviderConnection } from '@glowsmith/engine/assistant/chatProtocol';
import { providerConnectionSchema } from '@glowsmith/engine/assistant/chatProtocol';
import { z } from 'zod';

import type { DeviceServices } from '../DeviceServices';
import type { Preference } from '../storedPreferences';
import { readPreference, writePreference } from '../storedPreferences';

type Stores = Pick<DeviceServices, 'preferences' | 'secureStore'>;

const providerSchema = providerConnectionSchema
  .omit({ apiKey: true })
  .extend({ id: z.string(), hasKey: z.boolean() });
export type AiProvider = z.infer<typeof providerSchema>;

/** The first provider is the one in use. */
const PROVIDERS_PREFERENCE: Preference<AiProvider[]> = {
  key: 'aiProviders',
  schema: z.array(providerSchema),
  defaultValue: [],
};

function getSecretKey(providerId: string): string {
  return `aiKey.${providerId}`;
}

export function readProviders({ preferences }: Stores): Promise<AiProvider[]> {
  return readPreference(preferences, PROVIDERS_PREFERENCE);
}

export async function readConnection(
  { secureStore }: Stores,
  { id, kind, endpoint, model }: AiProvider,
): Promise<ProviderConnection> {
  return { kind, endpoint, model, apiKey: (await secureStore.getItem(getSecretKey(id))) ?? '' };
}

async function readOtherProviders(stores: Stores, providerId: string): Promise<AiProvider[]> {
  return (await readProviders(stores)).filter(({ id }) => id !== providerId);
}

export async function selectProvider(stores: Stores, provider: AiProvider): Promise<void> {
  await writePreference(stores.preferences, PROVIDERS_PREFERENCE, [
    provider,
    ...(await readOtherProviders(stores, provider.id)),
  ]);
}

/** Adds or replaces a provider, and selects it. The key goes to secure storage alone. */
export async function saveProvider(
  stores: Stores,
  id: string,
  { apiKey, ...fields }: ProviderConnection,
): Promise<void> {
  await stores.secureStore.setItem(getSecretKey(id), apiKey);
  await selectProvider(stores, { ...fields, id, hasKey: apiKey !== '' });
}

export async function removeProvider(stores: Stores, providerId: string): Promise<void> {
  await stores.secureStore.removeItem(getSecretKey(providerId));
  await writePreference(
    stores.preferences,
    PROVIDERS_PREFERENCE,
    await readOtherProviders(stores, providerId),
  );
}
