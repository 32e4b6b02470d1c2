import { CreditsScreen } from '~/screens/CreditsScreen';
import { EditorScreen } from '~/screens/EditorScreen';
import { HomeScreen } from '~/screens/HomeScreen';
import { NewProjectScreen } from '~/screens/NewProjectScreen';
import { SettingsScreen } from '~/screens/SettingsScreen';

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
  NewProject: NewProjectScreen,
  Editor: EditorScreen,
  Settings: SettingsScreen,
  Credits: CreditsScreen,
};
