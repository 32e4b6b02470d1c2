import type { ExportFormat } from '@glowsmith/engine/export/exportFormats';

import { deferComponent } from '~/components/deferComponent';
import type { RouteScreens } from '~/navigation/RouteScreens';

export type ExportRouteParams = {
  Git: undefined;
  Export: undefined;
  AndroidExport: { format: ExportFormat };
};

export const exportRoutes: RouteScreens<ExportRouteParams> = {
  Git: deferComponent(
    (): typeof import('~/screens/GitScreen') => require('~/screens/GitScreen'),
    'GitScreen',
  ),
  Export: deferComponent(
    (): typeof import('~/screens/ExportScreen') => require('~/screens/ExportScreen'),
    'ExportScreen',
  ),
  AndroidExport: deferComponent(
    (): typeof import('~/screens/AndroidExportScreen') => require('~/screens/AndroidExportScreen'),
    'AndroidExportScreen',
  ),
};
