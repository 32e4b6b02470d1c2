import type { ReactElement } from 'react';
import { useCallback } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ListingsQuery } from '~/hooks/store/storeQueries';

import { ListingCard } from './ListingCard';
import { ListingSkeletons } from './ListingSkeletons';
import { StoreErrorState } from './StoreErrorState';

const MIN_COLUMN_WIDTH = 190;

interface ListingGridProps {
  query: ListingsQuery;
  header?: ReactElement;
  emptyState: ReactElement;
}

export function ListingGrid({ query, header, emptyState }: ListingGridProps): ReactElement {
  const columnCount = Math.max(2, Math.floor(useWindowDimensions().width / MIN_COLUMN_WIDTH));
  const {
    data,
    error,
    isPending,
    isFetching,
    isFetchingNextPage,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = query;
  const reloadListings = useCallback(() => void refetch(), [refetch]);
  const isLoading = isPending || isFetchingNextPage;
  return (
    <FlatList
      key={columnCount}
      data={error && !query.isFetchNextPageError ? [] : data}
      numColumns={columnCount}
      renderItem={({ item }) => (
        <View style={{ width: `${100 / columnCount}%` }}>
          <ListingCard listing={item} />
        </View>
      )}
      onEndReached={() => hasNextPage && !isFetching && !error && fetchNextPage()}
      onRefresh={reloadListings}
      refreshing={false}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListFooterComponent={
        isLoading ? (
          <ListingSkeletons columnCount={columnCount} />
        ) : error ? (
          <StoreErrorState error={error} onRetry={reloadListings} />
        ) : data?.length === 0 ? (
          emptyState
        ) : null
      }
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: 10, paddingBottom: 16 },
  footer: { flexGrow: 1 },
});
