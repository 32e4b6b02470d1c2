import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DirectionView } from '~/atoms/DirectionView';
import { Icon, toIconName } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import { RADII } from '~/theme/theme';
import { createThemedStyles, useTheme } from '~/theme/ThemeContext';

import { TileGrid } from '../thumbnails/TileGrid';
import type { LibraryIcon } from './iconSets';

const MIN_CELL_WIDTH = 56;
const GLYPH_SIZE = 28;

/** Shows an icon as a game would, so it is never mirrored. */
export function LibraryGlyph({ icon, color }: { icon: LibraryIcon; color: string }): ReactElement {
  if (icon.style === 'solid')
    return (
      <MaterialCommunityIcons
        name={icon.name as keyof typeof MaterialCommunityIcons.glyphMap}
        size={GLYPH_SIZE}
        color={color}
      />
    );
  return (
    <DirectionView direction="ltr">
      <Icon name={toIconName(icon.name)} size={GLYPH_SIZE} tint={color} />
    </DirectionView>
  );
}

interface IconGridProps {
  icons: readonly LibraryIcon[];
  selectedIcon: LibraryIcon;
  onSelect(icon: LibraryIcon): void;
}

export function IconGrid({ icons, selectedIcon, onSelect }: IconGridProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <TileGrid
      items={icons}
      minTileWidth={MIN_CELL_WIDTH}
      getKey={({ name }) => name}
      renderTile={(icon, width) => {
        const isSelected = icon === selectedIcon;
        return (
          <Touchable
            accessibilityLabel={icon.name}
            aria-selected={isSelected}
            onPress={() => onSelect(icon)}
            style={[styles.cell, { width, height: width }]}
          >
            <View style={[styles.tile, isSelected && styles.selectedTile]}>
              <LibraryGlyph icon={icon} color={isSelected ? colors.accent : colors.text} />
            </View>
          </Touchable>
        );
      }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { padding: 4 },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.selectedFill },
}));
