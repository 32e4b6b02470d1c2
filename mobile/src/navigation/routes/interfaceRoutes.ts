import { deferComponent } from '~/components/deferComponent';

import type { RouteScreens } from '../RouteScreens';

export type InterfaceRouteParams = { ButtonMaker: { prefabId: string } | undefined };

export const interfaceRoutes: RouteScreens<InterfaceRouteParams> = {
  ButtonMaker: deferComponent(
    (): typeof import('~/screens/ButtonMakerScreen') => require('~/screens/ButtonMakerScreen'),
    'ButtonMakerScreen',
  ),
};
