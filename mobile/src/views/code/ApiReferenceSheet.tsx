import type { ApiEntry } from '@glowsmith/engine/codeEditor/apiReference';
import {
  listApiEntries,
  searchApiEntries,
  sortApiSections,
} from '@glowsmith/engine/codeEditor/apiReference';
import { splitSignature } from '@glowsmith/engine/codeEditor/splitSignature';
import type { ScriptLanguage } from '@glowsmith/engine/project/primitives';
import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useMemo, useState } from 'react';
import { Text, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { DirectionView } from '~/atoms/DirectionView';
import { Icon } from '~/atoms/Icon';
import { SearchField } from '~/atoms/SearchField';
import { EmptyState } from '~/components/EmptyState';
import { ErrorState } from '~/components/ErrorState';
import { ListRow } from '~/components/ListRow';
import { LoadingState } from '~/components/LoadingState';
import { ModalSheet } from '~/components/overlays/ModalSheet';
import { useLanguage } from '~/contexts/SettingsContext';
import { useTranslator } from '~/hooks/useTranslator';
import { codeMessages } from '~/locales/code';
import { commonMessages } from '~/locales/common';
import { projectOptionMessages } from '~/locales/projectOptions';
import { useWorkerTasks } from '~/services/worker/workerTasks';
import { getSyntaxColors } from '~/theme/syntaxColors';
import { RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

import { getApiReferenceQuery } from './getApiReferenceQuery';

interface ApiReferenceSheetProps {
  scriptLanguage: ScriptLanguage;
  initialQuery: string;
  onClose(): void;
}

/** Lists the gameplay API's types, or the members that match the search. */
export function ApiReferenceSheet({
  scriptLanguage,
  initialQuery,
  onClose,
}: ApiReferenceSheetProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(codeMessages);
  const translateCommon = useTranslator(commonMessages);
  const translateOption = useTranslator(projectOptionMessages);
  const language = useLanguage();
  const { data, error, refetch } = useQuery(getApiReferenceQuery(useWorkerTasks(), scriptLanguage));
  const sections = useMemo(() => sortApiSections(data ?? []), [data]);
  const entries = useMemo(() => listApiEntries(sections, language), [sections, language]);
  const [query, setQuery] = useState(initialQuery);

  function renderList(): ReactElement {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (!data) return <LoadingState />;
    if (query.trim() === '') {
      return (
        <FlashList
          data={sections}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item: { typeName, members } }) => (
            <ListRow
              title={typeName}
              icon="shapes"
              valueText={String(members.length)}
              hasChevron
              onPress={() => setQuery(`${typeName}.`)}
            />
          )}
        />
      );
    }
    return (
      <FlashList
        key={query}
        data={searchApiEntries(entries, query)}
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => <ApiEntryCard entry={item} />}
        ListEmptyComponent={<EmptyState icon="search-x" title={translateCommon('noResults')} />}
      />
    );
  }

  return (
    <ModalSheet
      title={translate('apiReference')}
      subtitle={translateOption(scriptLanguage)}
      layout="fill"
      onClose={onClose}
    >
      <View style={styles.search}>
        <SearchField label={translateCommon('search')} value={query} onChangeText={setQuery} />
      </View>
      {renderList()}
    </ModalSheet>
  );
}

function ApiEntryCard({ entry }: { entry: ApiEntry }): ReactElement {
  const styles = useStyles();
  const { prefix, suffix } = splitSignature(entry);
  return (
    <View style={styles.card}>
      <DirectionView direction="ltr" style={styles.typeRow}>
        <Icon name={entry.kind === 'method' ? 'box' : 'wrench'} size={13} color="mutedText" />
        <AppText variant="mono" style={styles.typeName}>
          {entry.typeName}
        </AppText>
      </DirectionView>
      <DirectionView direction="ltr">
        <AppText variant="mono" selectable>
          <Text style={styles.prefix}>{prefix}</Text>
          <Text style={styles.name}>{entry.name}</Text>
          {suffix}
        </AppText>
      </DirectionView>
      {entry.help !== '' && (
        <AppText variant="caption" color="mutedText">
          {entry.help}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  search: { paddingHorizontal: 16, paddingVertical: 8 },
  card: {
    gap: 2,
    marginHorizontal: 16,
    marginBottom: 8,
    padding: 12,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.card,
  },
  typeRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  typeName: { fontSize: 12, color: getSyntaxColors(theme).type },
  prefix: { color: getSyntaxColors(theme).keyword },
  name: { color: getSyntaxColors(theme).call },
}));
