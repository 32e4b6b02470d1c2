import type {
  BehaviorCategory,
  BehaviorDeclaration,
} from '@glowsmith/engine/behaviors/behaviorDeclarations';
import { BEHAVIOR_CATEGORIES } from '@glowsmith/engine/behaviors/behaviorDeclarations';
import { BEHAVIORS } from '@glowsmith/engine/behaviors/behaviorRegistry';
import { matchesQuery } from '@glowsmith/engine/i18n/matchesQuery';
import { findPositionConflict } from '@glowsmith/engine/project/edits/behaviorEdits';
import type { Dimension } from '@glowsmith/engine/project/primitives';
import type { ElementRecord } from '@glowsmith/engine/project/records/element';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '~/atoms/Chip';
import { Icon, toIconName } from '~/atoms/Icon';
import { SearchField } from '~/atoms/SearchField';
import { ChipScroller } from '~/components/ChipScroller';
import { EmptyState } from '~/components/EmptyState';
import { ListRow } from '~/components/ListRow';
import { ModalSheet } from '~/components/overlays/ModalSheet';
import { useCatalogLabels } from '~/hooks/useCatalogLabels';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { inspectorMessages } from '~/locales/inspector';
import { BLOCK_COLORS, RADII } from '~/theme/theme';

const CATEGORY_COLORS: Record<BehaviorCategory, string> = {
  playerControl: BLOCK_COLORS.motion,
  touchInput: BLOCK_COLORS.event,
  movement: BLOCK_COLORS.world,
  enemyAi: BLOCK_COLORS.data,
  combat: BLOCK_COLORS.control,
  level: BLOCK_COLORS.motion,
  gameRules: BLOCK_COLORS.event,
  visuals: BLOCK_COLORS.sound,
};

interface BehaviorPickerProps {
  element: ElementRecord;
  dimension: Dimension;
  onClose(declaration: BehaviorDeclaration | null): void;
}

export function BehaviorPicker({ element, dimension, onClose }: BehaviorPickerProps): ReactElement {
  const translate = useTranslator(inspectorMessages);
  const translateCommon = useTranslator(commonMessages);
  const { getSetLabel } = useCatalogLabels();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<BehaviorCategory | null>(null);
  const getDescription = (key: string): string => getSetLabel(`${key}.description`);
  const declarations = BEHAVIORS.filter(
    (declaration) =>
      (declaration.dimension ?? dimension) === dimension &&
      (category ?? declaration.category) === declaration.category &&
      matchesQuery(
        query,
        `${getSetLabel(declaration.key)} ${getDescription(declaration.key)} ${declaration.key}`,
      ),
  );

  function renderBehavior(declaration: BehaviorDeclaration): ReactElement {
    const conflict = findPositionConflict(element, declaration);
    const warning = conflict
      ? `\n⚠ ${translate('positionConflict', { name: getSetLabel(conflict.key) })}`
      : '';
    return (
      <ListRow
        title={getSetLabel(declaration.key)}
        subtitle={getDescription(declaration.key) + warning}
        onPress={() => onClose(declaration)}
        leading={
          <View
            style={[styles.iconTile, { backgroundColor: CATEGORY_COLORS[declaration.category] }]}
          >
            <Icon name={toIconName(declaration.icon)} size={22} tint={BLOCK_COLORS.text} />
          </View>
        }
      />
    );
  }

  return (
    <ModalSheet
      title={translate('behaviors')}
      subtitle={element.name}
      layout="fill"
      onClose={() => onClose(null)}
    >
      <View style={styles.search}>
        <SearchField label={translate('searchBehaviors')} value={query} onChangeText={setQuery} />
      </View>
      <ChipScroller>
        <Chip
          label={translate('allCategories')}
          isSelected={!category}
          onPress={() => setCategory(null)}
        />
        {BEHAVIOR_CATEGORIES.map((value) => (
          <Chip
            key={value}
            label={getSetLabel(`behaviorCategory.${value}`)}
            isSelected={value === category}
            onPress={() => setCategory(value)}
          />
        ))}
      </ChipScroller>
      <FlashList
        key={category}
        data={declarations}
        renderItem={({ item }) => renderBehavior(item)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<EmptyState icon="search-x" title={translateCommon('noResults')} />}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: 16 },
  iconTile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});
