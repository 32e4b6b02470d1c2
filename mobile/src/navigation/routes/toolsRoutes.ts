import type { RouteScreens } from '../RouteScreens';

export type ToolsRouteParams = Record<never, never>;

export const toolsRoutes: RouteScreens<ToolsRouteParams> = {};
