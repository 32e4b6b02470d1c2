import type { Listing } from '@glowsmith/engine/store/responses';

import { deferComponent } from '~/components/deferComponent';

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
  Store: deferComponent(
    (): typeof import('~/screens/StoreScreen') => require('~/screens/StoreScreen'),
    'StoreScreen',
  ),
  Listing: deferComponent(
    (): typeof import('~/screens/ListingScreen') => require('~/screens/ListingScreen'),
    'ListingScreen',
  ),
  EditListing: deferComponent(
    (): typeof import('~/screens/EditListingScreen') => require('~/screens/EditListingScreen'),
    'EditListingScreen',
  ),
  Publish: deferComponent(
    (): typeof import('~/screens/PublishScreen') => require('~/screens/PublishScreen'),
    'PublishScreen',
  ),
  SignIn: deferComponent(
    (): typeof import('~/screens/SignInScreen') => require('~/screens/SignInScreen'),
    'SignInScreen',
  ),
};
