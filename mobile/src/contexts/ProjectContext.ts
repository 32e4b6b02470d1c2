import type { ProjectSession } from '@glowsmith/engine/project/storage/ProjectSession';
import type { Dispatch, SetStateAction } from 'react';
import { useContext } from 'react';

import type { OpenProject } from '~/state/openProject';

import { createRequiredContext } from './createRequiredContext';

/** Provided above the navigator, so that screens and sheets opened from the editor share it. */
export const [ProjectContext, useCurrentProject] =
  createRequiredContext<OpenProject>('ProjectContext');

export const [ProjectSetterContext, useProjectSetter] =
  createRequiredContext<Dispatch<SetStateAction<OpenProject | null>>>('ProjectSetterContext');

/** Throws if no project is open. */
export function useProjectSession(): ProjectSession {
  return useCurrentProject().session;
}

/** For screens that also open from the home screen. */
export function useOptionalProjectSession(): ProjectSession | null {
  return useContext(ProjectContext)?.session ?? null;
}
