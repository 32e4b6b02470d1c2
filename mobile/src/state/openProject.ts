import type { ProjectLibrary } from '@glowsmith/engine/project/storage/ProjectLibrary';
import type { ProjectSession } from '@glowsmith/engine/project/storage/ProjectSession';
import { z } from 'zod';

import type { KeyValueStore } from '~/services/KeyValueStore';
import type { Preference } from '~/services/storedPreferences';
import { readPreference } from '~/services/storedPreferences';

import type { EditorStore } from './editorState';
import { createEditorStore, EDITOR_TABS } from './editorState';

export interface OpenProject {
  session: ProjectSession;
  editorStore: EditorStore;
}

const editorLocationSchema = z
  .object({ localId: z.string(), tab: z.enum(EDITOR_TABS), sceneId: z.string() })
  .nullable();

/** Where the user was when the system ended the app. Null while no project is open. */
export const EDITOR_LOCATION_PREFERENCE: Preference<z.infer<typeof editorLocationSchema>> = {
  key: 'editorLocation',
  schema: editorLocationSchema,
  defaultValue: null,
};

export async function loadProject(library: ProjectLibrary, localId: string): Promise<OpenProject> {
  const session = await library.openProject(localId);
  const editorStore = createEditorStore(session.store);
  session.store.subscribe((changes) => {
    if (changes.some(({ after }) => after === null)) editorStore.getState().pruneRemovedRecords();
  });
  return { session, editorStore };
}

/** Returns null if no project was open, or if it no longer opens: the home screen then lists it. */
export async function restoreProject(
  library: ProjectLibrary,
  preferences: KeyValueStore,
): Promise<OpenProject | null> {
  const location = await readPreference(preferences, EDITOR_LOCATION_PREFERENCE);
  if (!location) return null;
  // The editor stores the location again once it has rendered, so a project that crashes the app
  // while it loads cannot do so at every start.
  await preferences.removeItem(EDITOR_LOCATION_PREFERENCE.key);
  const project = await loadProject(library, location.localId).catch(() => null);
  project?.editorStore.getState().openContainer(location.sceneId);
  project?.editorStore.getState().setTab(location.tab);
  return project;
}
