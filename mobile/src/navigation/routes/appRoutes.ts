import { deferComponent } from '~/components/deferComponent';
import { HomeScreen } from '~/screens/HomeScreen';

import type { RouteScreens } from '../RouteScreens';

export type AppRouteParams = {
  Home: undefined;
  NewProject: undefined;
  Editor: undefined;
  Settings: undefined;
  Credits: undefined;
};

export const appRoutes: RouteScreens<AppRouteParams> = {
  Home: HomeScreen,
  NewProject: deferComponent(
    (): typeof import('~/screens/NewProjectScreen') => require('~/screens/NewProjectScreen'),
    'NewProjectScreen',
  ),
  Editor: deferComponent(
    (): typeof import('~/screens/EditorScreen') => require('~/screens/EditorScreen'),
    'EditorScreen',
  ),
  Settings: deferComponent(
    (): typeof import('~/screens/SettingsScreen') => require('~/screens/SettingsScreen'),
    'SettingsScreen',
  ),
  Credits: deferComponent(
    (): typeof import('~/screens/CreditsScreen') => require('~/screens/CreditsScreen'),
    'CreditsScreen',
  ),
};
