import { matchesQuery } from '@glowsmith/engine/i18n/matchesQuery';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '~/atoms/Button';
import { Card } from '~/atoms/Card';
import { SearchField } from '~/atoms/SearchField';
import { EmptyState } from '~/components/EmptyState';
import type { ListRowProps } from '~/components/ListRow';
import { ListRow } from '~/components/ListRow';
import { ModalSheet } from '~/components/overlays/ModalSheet';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { inspectorMessages } from '~/locales/inspector';

/** A longer list gets a search field and is virtualized. */
const MAX_SHORT_LIST_LENGTH = 8;

export interface Choice extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  value: string;
}

interface ChoiceSheetProps {
  title: string;
  choices: readonly Choice[];
  selectedValue?: string | null;
  /** Offers "None", which chooses null. */
  isOptional?: boolean;
  /** Offers to make a new choice. `create` resolves to its value, or to null if the user cancels. */
  creation?: { label: string; create(): Promise<string | null> };
  /** Receives undefined if the user cancels. */
  onClose(value: string | null | undefined): void;
}

export function ChoiceSheet({
  title,
  choices,
  selectedValue,
  isOptional,
  creation,
  onClose,
}: ChoiceSheetProps): ReactElement {
  const translate = useTranslator(inspectorMessages);
  const translateCommon = useTranslator(commonMessages);
  const [query, setQuery] = useState('');
  const isLong = choices.length > MAX_SHORT_LIST_LENGTH;

  function renderChoice({ value, ...rowProps }: Choice): ReactElement {
    return (
      <ListRow
        key={value}
        {...rowProps}
        isSelected={value === selectedValue}
        onPress={() => onClose(value)}
      />
    );
  }

  async function createChoice(): Promise<void> {
    const value = await creation?.create();
    if (value) onClose(value);
  }

  const noneRow = isOptional ? (
    <ListRow
      title={translateCommon('none')}
      icon="ban"
      isSelected={!selectedValue}
      onPress={() => onClose(null)}
    />
  ) : null;
  return (
    <ModalSheet
      title={title}
      layout={isLong ? 'fill' : 'scroll'}
      onClose={() => onClose(undefined)}
      footer={creation && <Button label={creation.label} icon="plus" onPress={createChoice} />}
    >
      {isLong && (
        <>
          <View style={styles.search}>
            <SearchField label={translateCommon('search')} value={query} onChangeText={setQuery} />
          </View>
          <FlashList
            data={choices.filter((choice) => matchesQuery(query, choice.title))}
            renderItem={({ item }) => renderChoice(item)}
            keyboardShouldPersistTaps="handled"
            ListHeaderComponent={query ? null : noneRow}
            ListEmptyComponent={<EmptyState icon="search-x" title={translateCommon('noResults')} />}
          />
        </>
      )}
      {!isLong && (choices.length > 0 || !!selectedValue) && (
        <Card isFlush>
          {noneRow}
          {choices.map(renderChoice)}
        </Card>
      )}
      {choices.length === 0 && <EmptyState icon="inbox" title={translate('nothingToChoose')} />}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: 16, paddingBottom: 8 } });
