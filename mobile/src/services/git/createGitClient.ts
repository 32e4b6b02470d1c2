import './installBuffer';

import type { GitClient, RepositoryLocation } from '@glowsmith/engine/git/GitClient';
import { IsomorphicGitClient } from '@glowsmith/engine/git/IsomorphicGitClient';

import type { DeviceServices } from '~/services/DeviceServices';
import { readPreference } from '~/services/storedPreferences';

import { createGitHttpClient } from './createGitHttpClient';
import { getCredentialsPreference } from './gitCredentials';

/** Loads isomorphic-git, so import this module only from code that loads on first use. */
export function createGitClient(
  { cryptography, fileSystem, secureStore }: DeviceServices,
  location: RepositoryLocation,
): GitClient {
  const findCredentials = (origin: string) =>
    readPreference(secureStore, getCredentialsPreference(origin));
  return new IsomorphicGitClient(
    fileSystem,
    { createHttpClient: createGitHttpClient, findCredentials },
    location,
    cryptography.computeSha1,
  );
}
