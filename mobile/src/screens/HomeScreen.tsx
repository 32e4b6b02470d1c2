import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useState } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '~/atoms/Button';
import { HeaderTraces } from '~/atoms/CircuitTraces';
import { EmptyState } from '~/components/EmptyState';
import { ErrorState } from '~/components/ErrorState';
import { LoadingState } from '~/components/LoadingState';
import { ScrollContent } from '~/components/ScrollContent';
import { useIsLandscape } from '~/hooks/useIsLandscape';
import { useProjectList } from '~/hooks/useProjectList';
import { useTranslator } from '~/hooks/useTranslator';
import { useIsTablet } from '~/hooks/useWindowClass';
import { homeMessages } from '~/locales/home';
import { MAX_CONTENT_WIDTH } from '~/theme/theme';
import { ImportProjectButtons } from '~/views/export/ImportProjectButtons';
import { HomeHeader } from '~/views/home/HomeHeader';
import { ProjectList } from '~/views/home/ProjectList';
import { filterProjects } from '~/views/home/projectNames';
import { RecentProjectCard } from '~/views/home/RecentProjectCard';
import { useProjectActions } from '~/views/home/useProjectActions';

export function HomeScreen(): ReactElement {
  const translate = useTranslator(homeMessages);
  const navigation = useNavigation();
  const isLandscape = useIsLandscape();
  const isTablet = useIsTablet();
  const { height } = useWindowDimensions();
  const { data: summaries = [], error, isPending, refetch } = useProjectList();
  const actions = useProjectActions(summaries);
  const [query, setQuery] = useState<string | null>(null);

  const isEmpty = !isPending && summaries.length === 0;
  const isSideBySide = isEmpty && isLandscape;
  const recentSummary = summaries.find((summary) => summary.error === null);
  const otherSummaries = summaries.filter((summary) => summary !== recentSummary);
  const hasRecentColumn =
    isLandscape && !!recentSummary && (!isTablet || otherSummaries.length > 0);
  const areButtonsBelowRecent = hasRecentColumn && isTablet;
  const recentCard = recentSummary && (
    <RecentProjectCard
      summary={recentSummary}
      actions={actions}
      thumbnailHeight={Math.round(height * (isLandscape ? 0.44 : isTablet ? 0.3 : 0.21))}
    />
  );
  const newProjectButton = (
    <Button
      variant="primary"
      icon="plus"
      label={translate('newProject')}
      onPress={() => navigation.navigate('NewProject')}
    />
  );
  const listedSummaries = query === null ? otherSummaries : filterProjects(summaries, query);

  function renderContent(): ReactElement {
    if (isPending) return <LoadingState />;
    if (error)
      return (
        <ScrollContent>
          <ErrorState error={error} onRetry={refetch} />
        </ScrollContent>
      );
    if (isEmpty)
      return (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <EmptyState
            icon="gamepad-2"
            title={translate('emptyTitle')}
            message={translate('emptyMessage')}
          />
        </ScrollView>
      );
    const header = (
      <>
        {!hasRecentColumn && recentCard}
        {!areButtonsBelowRecent && <ImportProjectButtons />}
      </>
    );
    return (
      <ProjectList
        summaries={listedSummaries}
        actions={actions}
        query={query}
        onQueryChange={setQuery}
        header={header}
      />
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <HeaderTraces style={styles.traces} />
      <SafeAreaView style={styles.fill}>
        <HomeHeader />
        <View style={styles.columns}>
          {hasRecentColumn && (
            <View style={styles.recentColumn}>
              {recentCard}
              {areButtonsBelowRecent && (
                <>
                  <ImportProjectButtons />
                  {newProjectButton}
                </>
              )}
            </View>
          )}
          <View style={isSideBySide ? styles.sideBySide : styles.listColumn}>
            <View style={styles.fill}>{renderContent()}</View>
            {query === null && !areButtonsBelowRecent && (
              <View style={[styles.footer, isSideBySide && styles.sideFooter]}>
                {isEmpty && <ImportProjectButtons />}
                {newProjectButton}
              </View>
            )}
          </View>
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  traces: { top: -16, end: -36 },
  columns: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  recentColumn: { flex: 1, maxWidth: MAX_CONTENT_WIDTH, gap: 12, paddingStart: 16 },
  listColumn: { flex: 1, maxWidth: MAX_CONTENT_WIDTH },
  sideBySide: { flex: 1, flexDirection: 'row', maxWidth: 880 },
  sideFooter: { flex: 1, justifyContent: 'center' },
  emptyContent: { flexGrow: 1, paddingHorizontal: 16 },
  footer: { gap: 10, padding: 16, paddingTop: 10 },
});
