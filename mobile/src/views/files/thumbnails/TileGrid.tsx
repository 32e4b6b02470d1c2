import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

const EDGE_PADDING = 8;

interface TileGridProps<Item> {
  items: readonly Item[];
  /** Columns are at least this wide, and stretch to fill the row. */
  minTileWidth: number;
  getKey(item: Item): string;
  renderTile(item: Item, width: number): ReactElement;
}

/**
 * A virtualized grid that fills its parent. It lays out its own rows, because FlashList takes the
 * direction of columns from `I18nManager` and would not follow a change of language.
 */
export function TileGrid<Item>({
  items,
  minTileWidth,
  getKey,
  renderTile,
}: TileGridProps<Item>): ReactElement {
  const [width, setWidth] = useState(0);
  const rowWidth = width - 2 * EDGE_PADDING;
  const columnCount = Math.max(1, Math.floor(rowWidth / minTileWidth));
  const rows = Array.from({ length: Math.ceil(items.length / columnCount) }, (_value, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  return (
    <View style={styles.grid} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {rowWidth > 0 && (
        <FlashList
          data={rows}
          keyExtractor={([firstItem]) => getKey(firstItem)}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          renderItem={({ item: row }) => (
            <View style={styles.row}>
              {row.map((item, columnIndex) => (
                <View key={columnIndex}>
                  {renderTile(item, Math.floor(rowWidth / columnCount))}
                </View>
              ))}
            </View>
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  content: { paddingBottom: EDGE_PADDING },
  row: { flexDirection: 'row', paddingHorizontal: EDGE_PADDING },
});
