import { AppError } from '@glowsmith/engine/errors/AppError';
import type { ExportFormat } from '@glowsmith/engine/export/exportFormats';
import { readExportSettings, writeExportSettings } from '@glowsmith/engine/export/exportSettings';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';

import { useProjectSession } from '~/contexts/ProjectContext';
import { useServices } from '~/contexts/ServicesContext';
import { type Preference, readPreference, writePreference } from '~/services/storedPreferences';
import { useWorkerTasks } from '~/services/worker/workerTasks';

import { type AndroidForm, toExportSettings } from './androidForm';
import { useExports } from './useExports';
import { useKeystoreLibrary } from './useKeystores';

/** The key that last signed a project. An update must be signed by the same one. */
function getSigningPreference(
  localId: string,
): Preference<{ keystoreFileName: string; alias: string } | null> {
  return {
    key: `signingKey.${localId}`,
    schema: z.object({ keystoreFileName: z.string(), alias: z.string() }),
    defaultValue: null,
  };
}

/** Reads the form's first values anew for each visit, because a pull may change them. */
export function useInitialAndroidForm(): UseQueryResult<AndroidForm> {
  const { fileSystem, preferences } = useServices();
  const session = useProjectSession();
  const library = useKeystoreLibrary();
  return useQuery({
    queryKey: ['androidForm', session.localId],
    gcTime: 0,
    async queryFn() {
      const settings = await readExportSettings(
        fileSystem,
        session.filesDirectory,
        session.store.getProject(),
      );
      const fileNames = await library.listFileNames();
      const lastKey = await readPreference(preferences, getSigningPreference(session.localId));
      const key =
        lastKey && fileNames.includes(lastKey.keystoreFileName)
          ? lastKey
          : { keystoreFileName: fileNames[0] ?? '', alias: '' };
      return { ...settings, ...key, storePassword: '', keyPassword: '' };
    },
  });
}

/** Returns a function that saves the form's settings, checks its credentials, and then builds. */
export function useAndroidExport(format: ExportFormat): (form: AndroidForm) => Promise<void> {
  const { fileSystem, preferences } = useServices();
  const session = useProjectSession();
  const library = useKeystoreLibrary();
  const runWorkerTask = useWorkerTasks();
  const { exportProject } = useExports();
  return async (form) => {
    const { keystoreFileName, storePassword, alias, keyPassword } = form;
    await writeExportSettings(fileSystem, session.filesDirectory, toExportSettings(form));
    if (keystoreFileName === '') throw new AppError('export.keystoreRequired');
    const signing = {
      keystore: await library.readKeystore(keystoreFileName),
      credentials: { storePassword, alias, keyPassword },
    };
    // Checked here as well as in the build, so that a typo is not listed as a failed export.
    await runWorkerTask('unlockKeystore', signing);
    await writePreference(preferences, getSigningPreference(session.localId), {
      keystoreFileName,
      alias,
    });
    await exportProject(format, signing);
  };
}
