import type { Session } from '@glowsmith/engine/store/responses';
import { sessionSchema } from '@glowsmith/engine/store/responses';
import { jwtDecode } from 'jwt-decode';

import type { KeyValueStore } from '../KeyValueStore';
import type { Preference } from '../storedPreferences';
import { readPreference, writePreference } from '../storedPreferences';

export const SESSION_PREFERENCE: Preference<Session | null> = {
  key: 'session',
  schema: sessionSchema.refine(({ token }) => (jwtDecode(token).exp ?? 0) * 1000 > Date.now()),
  defaultValue: null,
};

/** Returns null if the user is signed out or the token has expired. */
export function readSession(secureStore: KeyValueStore): Promise<Session | null> {
  return readPreference(secureStore, SESSION_PREFERENCE);
}

export function writeSession(secureStore: KeyValueStore, session: Session | null): Promise<void> {
  return session
    ? writePreference(secureStore, SESSION_PREFERENCE, session)
    : secureStore.removeItem(SESSION_PREFERENCE.key);
}
