import type { RouteScreens } from '../RouteScreens';

export type StoreRouteParams = Record<never, never>;

export const storeRoutes: RouteScreens<StoreRouteParams> = {};
