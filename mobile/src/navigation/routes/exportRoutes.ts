import type { RouteScreens } from '../RouteScreens';

export type ExportRouteParams = Record<never, never>;

export const exportRoutes: RouteScreens<ExportRouteParams> = {};
