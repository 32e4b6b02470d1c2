import type { ProjectSummary } from '@glowsmith/engine/project/storage/projectSummary';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { IconButton } from '~/atoms/IconButton';
import { SearchField } from '~/atoms/SearchField';
import { EmptyState } from '~/components/EmptyState';
import { useBackButton } from '~/hooks/useBackButton';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { homeMessages } from '~/locales/home';
import { MIN_TOUCH_SIZE } from '~/theme/theme';

import { ProjectRow } from './ProjectRow';
import type { ProjectActions } from './useProjectActions';

interface ProjectListProps {
  summaries: readonly ProjectSummary[];
  actions: ProjectActions;
  /** Null while the search field is closed. */
  query: string | null;
  onQueryChange(query: string | null): void;
  /** Scrolls with the list, and gives way to the search field. */
  header?: ReactNode;
}

export function ProjectList({
  summaries,
  actions,
  query,
  onQueryChange,
  header,
}: ProjectListProps): ReactElement {
  const translate = useTranslator(homeMessages);
  const translateCommon = useTranslator(commonMessages);
  const isSearching = query !== null;
  useBackButton(isSearching, () => onQueryChange(null));

  const listHeader = (
    <View style={styles.header}>
      {header}
      {summaries.length > 0 && (
        <View style={styles.titleRow}>
          <AppText variant="section" color="mutedText" role="heading">
            {translate('projects')}
          </AppText>
          <IconButton
            icon="search"
            color="mutedText"
            accessibilityLabel={translate('searchProjects')}
            onPress={() => onQueryChange('')}
          />
        </View>
      )}
    </View>
  );

  return (
    <View style={styles.fill}>
      {isSearching && (
        <View style={styles.searchRow}>
          <SearchField
            autoFocus
            label={translate('searchProjects')}
            value={query}
            onChangeText={onQueryChange}
            style={styles.fill}
          />
          <Button
            variant="text"
            label={translateCommon('cancel')}
            onPress={() => onQueryChange(null)}
          />
        </View>
      )}
      <FlashList
        data={summaries}
        extraData={actions}
        keyExtractor={({ localId }) => localId}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <ProjectRow summary={item} actions={actions} />
          </View>
        )}
        ListHeaderComponent={isSearching ? null : listHeader}
        ListEmptyComponent={
          isSearching ? (
            <EmptyState
              icon="search-x"
              title={translateCommon('noResults')}
              message={translate('noMatchHint')}
            />
          ) : null
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: 10, paddingHorizontal: 16 },
  titleRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -6,
    marginEnd: -8,
  },
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 16,
    paddingEnd: 4,
    paddingBottom: 12,
  },
  row: { paddingHorizontal: 16, paddingBottom: 10 },
});
