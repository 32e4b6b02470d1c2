import type { Listing } from '@glowsmith/engine/store/responses';

import { EditListingScreen } from '~/screens/EditListingScreen';
import { ListingScreen } from '~/screens/ListingScreen';
import { PublishScreen } from '~/screens/PublishScreen';
import { SignInScreen } from '~/screens/SignInScreen';
import { StoreScreen } from '~/screens/StoreScreen';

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
  Store: StoreScreen,
  Listing: ListingScreen,
  EditListing: EditListingScreen,
  Publish: PublishScreen,
  SignIn: SignInScreen,
};
