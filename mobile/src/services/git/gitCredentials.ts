import type { GitCredentials } from '@glowsmith/engine/git/remote/GitTransport';
import { bytesToHex } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';
import { z } from 'zod';

import type { Preference } from '~/services/storedPreferences';

/** The prefix of the queries that report whether a token is saved. */
export const TOKEN_QUERY_KEY = ['gitToken'];

const credentialsSchema = z.object({ username: z.string(), token: z.string() });

/** For the secure store, whose keys allow no `:` or `/`. Hexadecimal keeps every origin distinct. */
export function getCredentialsPreference(origin: string): Preference<GitCredentials | null> {
  return {
    key: `gitCredentials.${bytesToHex(strToU8(origin))}`,
    schema: credentialsSchema,
    defaultValue: null,
  };
}
