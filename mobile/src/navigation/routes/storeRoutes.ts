import type { Listing } from '@glowsmith/engine/store/responses';
import { lazy } from 'react';

import type { RouteScreens } from '../RouteScreens';

export type StoreRouteParams = {
  Store: undefined;
  Listing: { listingId: string };
  EditListing: { listing: Listing };
  /** `assetId` starts the form with that asset chosen. */
  Publish: { assetId: string } | undefined;
  SignIn: undefined;
};

export const storeRoutes: RouteScreens<StoreRouteParams> = {
  Store: lazy(async () => ({ default: (await import('~/screens/StoreScreen')).StoreScreen })),
  Listing: lazy(async () => ({ default: (await import('~/screens/ListingScreen')).ListingScreen })),
  EditListing: lazy(async () => ({
    default: (await import('~/screens/EditListingScreen')).EditListingScreen,
  })),
  Publish: lazy(async () => ({ default: (await import('~/screens/PublishScreen')).PublishScreen })),
  SignIn: lazy(async () => ({ default: (await import('~/screens/SignInScreen')).SignInScreen })),
};
