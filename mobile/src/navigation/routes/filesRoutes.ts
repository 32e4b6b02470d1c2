import { deferComponent } from '~/components/deferComponent';

import type { RouteScreens } from '../RouteScreens';

export type FilesRouteParams = {
  Asset: { assetId: string };
  /** With `animationId`, the frames of that animation are replaced. */
  SheetSlicer: { imageId: string; animationId?: string };
};

export const filesRoutes: RouteScreens<FilesRouteParams> = {
  Asset: deferComponent(
    (): typeof import('~/views/files/details/AssetScreen') =>
      require('~/views/files/details/AssetScreen'),
    'AssetScreen',
  ),
  SheetSlicer: deferComponent(
    (): typeof import('~/views/files/sheets/SheetSlicerScreen') =>
      require('~/views/files/sheets/SheetSlicerScreen'),
    'SheetSlicerScreen',
  ),
};
