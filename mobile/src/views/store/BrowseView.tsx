import type { Category } from '@glowsmith/engine/store/listingRules';
import { CATEGORIES } from '@glowsmith/engine/store/listingRules';
import type { ListingSortOrder } from '@glowsmith/engine/store/responses';
import { LISTING_SORT_ORDERS } from '@glowsmith/engine/store/responses';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '~/atoms/Chip';
import { IconButton } from '~/atoms/IconButton';
import { SearchField } from '~/atoms/SearchField';
import { ChipScroller } from '~/components/ChipScroller';
import { EmptyState } from '~/components/EmptyState';
import { useDialogs } from '~/contexts/DialogContext';
import { useListingSearch } from '~/hooks/store/storeQueries';
import { useDebouncedValue } from '~/hooks/useDebouncedValue';
import { useTranslator } from '~/hooks/useTranslator';
import { useIsCompactWidth } from '~/hooks/useWindowClass';
import { storeMessages } from '~/locales/store';

import { CATEGORY_ICONS } from './categoryIcons';
import { ListingGrid } from './ListingGrid';

const SEARCH_DELAY_MILLISECONDS = 250;
const MAX_QUERY_LENGTH = 100;

export function BrowseView(): ReactElement {
  const translate = useTranslator(storeMessages);
  const { showActionMenu } = useDialogs();
  const isCompact = useIsCompactWidth();
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<Category>();
  const [sort, setSort] = useState<ListingSortOrder>('newest');
  const q = useDebouncedValue(
    searchText.trim().slice(0, MAX_QUERY_LENGTH),
    SEARCH_DELAY_MILLISECONDS,
  );
  const query = useListingSearch({ q, category, sort });

  function showSortMenu(): void {
    showActionMenu({
      title: translate('sort'),
      actions: LISTING_SORT_ORDERS.map((order) => ({
        label: translate(order),
        isSelected: order === sort,
        onPress: () => setSort(order),
      })),
    });
  }

  const header = (
    <View style={[styles.header, !isCompact && styles.wideHeader]}>
      <View style={[styles.searchRow, !isCompact && styles.wideSearchRow]}>
        <View style={styles.fill}>
          <SearchField
            label={translate('search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
        <IconButton
          icon="arrow-down-wide-narrow"
          accessibilityLabel={translate('sort')}
          onPress={showSortMenu}
        />
      </View>
      <View style={!isCompact && styles.fill}>
        <ChipScroller>
          <Chip
            label={translate('all')}
            isSelected={!category}
            onPress={() => setCategory(undefined)}
          />
          {CATEGORIES.map((value) => (
            <Chip
              key={value}
              label={translate(value)}
              icon={CATEGORY_ICONS[value]}
              isSelected={value === category}
              onPress={() => setCategory(value)}
            />
          ))}
        </ChipScroller>
      </View>
    </View>
  );
  return (
    <ListingGrid
      query={query}
      header={header}
      emptyState={
        <EmptyState
          icon="search-x"
          title={translate('noListings')}
          message={translate('noListingsHint')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: -10, paddingTop: 6 },
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingStart: 16,
    paddingEnd: 10,
  },
  wideHeader: { flexDirection: 'row', paddingTop: 0 },
  wideSearchRow: { width: '36%', paddingEnd: 0 },
  fill: { flex: 1 },
});
