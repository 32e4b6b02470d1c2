import { lazy } from 'react';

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
  NewProject: lazy(async () => ({
    default: (await import('~/screens/NewProjectScreen')).NewProjectScreen,
  })),
  Editor: lazy(async () => ({ default: (await import('~/screens/EditorScreen')).EditorScreen })),
  Settings: lazy(async () => ({
    default: (await import('~/screens/SettingsScreen')).SettingsScreen,
  })),
  Credits: lazy(async () => ({ default: (await import('~/screens/CreditsScreen')).CreditsScreen })),
};
