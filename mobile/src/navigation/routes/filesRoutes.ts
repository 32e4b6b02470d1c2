import type { RouteScreens } from '../RouteScreens';

export type FilesRouteParams = Record<never, never>;

export const filesRoutes: RouteScreens<FilesRouteParams> = {};
