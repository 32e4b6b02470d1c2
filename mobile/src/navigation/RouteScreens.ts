import type { ComponentType } from 'react';

/** The props of the screen for route `Name`. */
export interface RouteProps<Params, Name extends keyof Params> {
  route: { params: Params[Name] };
}

/** One screen for each route of a feature. Every screen but Home is wrapped in `deferComponent`. */
export type RouteScreens<Params> = {
  [Name in keyof Params]: ComponentType<RouteProps<Params, Name>>;
};
