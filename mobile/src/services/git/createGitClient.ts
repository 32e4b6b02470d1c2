import './installBuffer';

import type { GitClient, RepositoryLocation } from '@glowsmith/engine/git/GitClient';
import { IsomorphicGitClient } from '@glowsmith/engine/git/IsomorphicGitClient';

import type { DeviceServices } from '~/services/DeviceServices';
import { readPreference } from '~/services/storedPreferences';
import { createGitWorker } from '~/services/worker/createGitWorker';
import type { RunWorkerTask } from '~/services/worker/WorkerTaskQueue';

import { createGitHttpClient } from './createGitHttpClient';
import { getCredentialsPreference } from './gitCredentials';

/** Loads isomorphic-git, so import this module only from code that loads on first use. */
export function createGitClient(
  { cryptography, fileSystem, secureStore }: DeviceServices,
  runTask: RunWorkerTask,
  location: RepositoryLocation,
): GitClient {
  const findCredentials = (origin: string) =>
    readPreference(secureStore, getCredentialsPreference(origin));
  return new IsomorphicGitClient(
    fileSystem,
    { createHttpClient: createGitHttpClient, findCredentials },
    location,
    createGitWorker(runTask, cryptography),
  );
}
