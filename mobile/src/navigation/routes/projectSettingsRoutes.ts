import { lazy } from 'react';

import type { RouteScreens } from '../RouteScreens';

export type ProjectSettingsRouteParams = { ProjectSettings: undefined };

export const projectSettingsRoutes: RouteScreens<ProjectSettingsRouteParams> = {
  ProjectSettings: lazy(async () => ({
    default: (await import('~/screens/ProjectSettingsScreen')).ProjectSettingsScreen,
  })),
};
