import type { ReactElement } from 'react';

import { AppText } from '~/atoms/AppText';
import type { IconName } from '~/atoms/Icon';
import { Icon } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import { ChipRow } from '~/components/ChipRow';
import { useIsLandscape } from '~/hooks/useIsLandscape';
import { RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

import { ScrollRow } from './ScrollRow';

export interface Tile {
  label: string;
  icon: IconName;
  /** The icon's colour, if it is not the accent. */
  tint?: string;
  isSelected?: boolean;
  onPress(): void;
}

/** Labelled buttons that share the width of a panel. */
export function TileRow({
  tiles,
  isDisabled,
  hasEqualWidths,
}: {
  tiles: readonly Tile[];
  isDisabled?: boolean;
  /** Otherwise a longer label gets a wider tile. */
  hasEqualWidths?: boolean;
}): ReactElement {
  const styles = useStyles();
  // A side panel has the height for more rows.
  const Row = useIsLandscape() ? ChipRow : ScrollRow;
  return (
    <Row>
      {tiles.map(({ label, icon, tint, isSelected, onPress }) => (
        <Touchable
          key={label}
          accessibilityLabel={label}
          aria-selected={isSelected}
          isDisabled={isDisabled}
          onPress={() => onPress()}
          style={[
            styles.tile,
            isSelected && styles.selectedTile,
            hasEqualWidths && styles.equalTile,
          ]}
        >
          <Icon name={icon} size={21} color="accent" tint={tint} />
          <AppText isDense variant="caption" numberOfLines={1} style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minWidth: 50,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 3,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  equalTile: { width: 76 },
  selectedTile: { borderColor: colors.outline, backgroundColor: colors.selectedFill },
  label: { fontSize: 11 },
}));
