import { ProjectSettingsScreen } from '~/screens/ProjectSettingsScreen';

import type { RouteScreens } from '../RouteScreens';

export type ProjectSettingsRouteParams = { ProjectSettings: undefined };

export const projectSettingsRoutes: RouteScreens<ProjectSettingsRouteParams> = {
  ProjectSettings: ProjectSettingsScreen,
};
