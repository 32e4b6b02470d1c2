import { ProjectLibrary } from '@glowsmith/engine/project/storage/ProjectLibrary';
import { loadAsync as loadFonts } from 'expo-font';

import type { DeviceServices } from '~/services/DeviceServices';
import type { Settings } from '~/services/settings';
import { SETTINGS_PREFERENCE } from '~/services/settings';
import { readPreference } from '~/services/storedPreferences';
import { FONT_ASSETS } from '~/theme/fontAssets';

import type { OpenProject } from './openProject';
import { restoreProject } from './openProject';

export interface StartupState {
  library: ProjectLibrary;
  settings: Settings;
  restoredProject: OpenProject | null;
}

/** Never rejects: the app is usable with default settings and system fonts, on the home screen. */
export async function loadStartupState({
  fileSystem,
  documentDirectory,
  preferences,
}: DeviceServices): Promise<StartupState> {
  const library = new ProjectLibrary(fileSystem, documentDirectory);
  const [settings, restoredProject] = await Promise.allSettled([
    readPreference(preferences, SETTINGS_PREFERENCE),
    restoreProject(library, preferences),
    loadFonts(FONT_ASSETS),
    library.removeTemporaryFiles(),
  ]);
  return {
    library,
    settings: settings.status === 'fulfilled' ? settings.value : SETTINGS_PREFERENCE.defaultValue,
    restoredProject: restoredProject.status === 'fulfilled' ? restoredProject.value : null,
  };
}
