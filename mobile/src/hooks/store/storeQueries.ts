import type { Category } from '@glowsmith/engine/store/listingRules';
import type {
  Listing,
  ListingDetail,
  ListingPage,
  ListingSortOrder,
  StoreSettings,
} from '@glowsmith/engine/store/responses';
import {
  listingDetailSchema,
  listingPageSchema,
  purchasePageSchema,
  storeSettingsSchema,
} from '@glowsmith/engine/store/responses';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import type { z } from 'zod';

import { ENDPOINTS } from '~/services/server/endpoints';

import { useSession } from '../account/useSession';
import { useServerClient } from '../useServerClient';

const STORE_QUERY_KEY = 'store';

export type ListingsQuery = UseInfiniteQueryResult<Listing[]>;

export interface StoreFilter {
  q: string;
  category?: Category;
  sort: ListingSortOrder;
}

/** The account is part of every key, so that no account sees what another one loaded. */
function useStoreQueryKey(...parts: unknown[]): unknown[] {
  return [STORE_QUERY_KEY, useSession()?.account.id, ...parts];
}

function usePagedListings(
  url: string,
  pageSchema: z.ZodType<ListingPage>,
  filter?: StoreFilter,
): ListingsQuery {
  const client = useServerClient();
  return useInfiniteQuery({
    queryKey: useStoreQueryKey(url, filter),
    queryFn: ({ pageParam, signal }) =>
      client.request(pageSchema, { url, params: { ...filter, cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

export function useListingSearch(filter: StoreFilter): ListingsQuery {
  return usePagedListings(ENDPOINTS.listings, listingPageSchema, filter);
}

export function useOwnListings(): ListingsQuery {
  return usePagedListings(ENDPOINTS.ownListings, listingPageSchema);
}

const purchasedListingsSchema = purchasePageSchema.transform(({ items, nextCursor }) => ({
  items: items.map(({ listing }) => listing),
  nextCursor,
}));

export function usePurchasedListings(): ListingsQuery {
  return usePagedListings(ENDPOINTS.purchases, purchasedListingsSchema);
}

function useStoreQuery<Result>(url: string, schema: z.ZodType<Result>): UseQueryResult<Result> {
  const client = useServerClient();
  return useQuery({
    queryKey: useStoreQueryKey(url),
    queryFn: ({ signal }) => client.request(schema, { url, signal }),
  });
}

export function useListing(listingId: string): UseQueryResult<ListingDetail> {
  return useStoreQuery(ENDPOINTS.listing(listingId), listingDetailSchema);
}

export function useStoreSettings(): UseQueryResult<StoreSettings> {
  return useStoreQuery(ENDPOINTS.storeSettings, storeSettingsSchema);
}

/** Returns the function to call after any change of a listing or a purchase. */
export function useRefreshStore(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [STORE_QUERY_KEY] });
}
