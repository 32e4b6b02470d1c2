import { deferComponent } from '~/components/deferComponent';

import type { RouteScreens } from '../RouteScreens';

export type ProjectSettingsRouteParams = { ProjectSettings: undefined };

export const projectSettingsRoutes: RouteScreens<ProjectSettingsRouteParams> = {
  ProjectSettings: deferComponent(
    (): typeof import('~/screens/ProjectSettingsScreen') =>
      require('~/screens/ProjectSettingsScreen'),
    'ProjectSettingsScreen',
  ),
};
