import { lazy } from 'react';

import type { RouteScreens } from '../RouteScreens';

export type FilesRouteParams = {
  Asset: { assetId: string };
  /** With `animationId`, the frames of that animation are replaced. */
  SheetSlicer: { imageId: string; animationId?: string };
};

export const filesRoutes: RouteScreens<FilesRouteParams> = {
  Asset: lazy(async () => ({
    default: (await import('~/views/files/details/AssetScreen')).AssetScreen,
  })),
  SheetSlicer: lazy(async () => ({
    default: (await import('~/views/files/sheets/SheetSlicerScreen')).SheetSlicerScreen,
  })),
};
