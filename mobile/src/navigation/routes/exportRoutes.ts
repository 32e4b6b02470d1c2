import type { ExportFormat } from '@glowsmith/engine/export/exportFormats';
import { lazy } from 'react';

import type { RouteScreens } from '~/navigation/RouteScreens';

export type ExportRouteParams = {
  Git: undefined;
  Export: undefined;
  AndroidExport: { format: ExportFormat };
};

export const exportRoutes: RouteScreens<ExportRouteParams> = {
  Git: lazy(async () => ({ default: (await import('~/screens/GitScreen')).GitScreen })),
  Export: lazy(async () => ({ default: (await import('~/screens/ExportScreen')).ExportScreen })),
  AndroidExport: lazy(async () => ({
    default: (await import('~/screens/AndroidExportScreen')).AndroidExportScreen,
  })),
};
