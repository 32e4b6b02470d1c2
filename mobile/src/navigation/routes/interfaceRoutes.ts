import { lazy } from 'react';

import type { RouteScreens } from '../RouteScreens';

export type InterfaceRouteParams = { ButtonMaker: { prefabId: string } | undefined };

export const interfaceRoutes: RouteScreens<InterfaceRouteParams> = {
  ButtonMaker: lazy(async () => ({
    default: (await import('~/screens/ButtonMakerScreen')).ButtonMakerScreen,
  })),
};
