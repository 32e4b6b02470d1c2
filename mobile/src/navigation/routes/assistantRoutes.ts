import type { RouteScreens } from '../RouteScreens';

export type AssistantRouteParams = Record<never, never>;

export const assistantRoutes: RouteScreens<AssistantRouteParams> = {};
