import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import type { IconName } from '~/atoms/Icon';
import { Icon } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import { RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

export const MIN_FILE_TILE_WIDTH = 112;
const MARGIN = 4;
const PADDING = 5;
const BORDER_WIDTH = 1;

interface FileTileProps {
  width: number;
  title: string;
  caption?: string;
  captionIcon?: IconName;
  isSelected?: boolean;
  renderPicture(size: number): ReactNode;
  /** A control over the corner of the picture. */
  overlay?: ReactNode;
  onPress(): void;
  onLongPress?(): void;
}

export function FileTile({
  width,
  title,
  caption,
  captionIcon,
  isSelected,
  renderPicture,
  overlay,
  onPress,
  onLongPress,
}: FileTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.cell, { width }]}>
      <Touchable
        accessibilityLabel={title}
        accessibilityHint={caption}
        aria-selected={isSelected}
        onPress={() => onPress()}
        onLongPress={onLongPress}
        style={[styles.tile, isSelected && styles.selectedTile]}
      >
        {renderPicture(width - 2 * (MARGIN + PADDING + BORDER_WIDTH))}
        <View style={styles.texts}>
          <AppText variant="captionStrong" numberOfLines={1} ellipsizeMode="middle">
            {title}
          </AppText>
          <View style={styles.captionRow}>
            {captionIcon && <Icon name={captionIcon} size={12} color="mutedText" />}
            <AppText variant="caption" color="mutedText" numberOfLines={1} style={styles.caption}>
              {caption ?? ' '}
            </AppText>
          </View>
        </View>
        {isSelected && (
          <View style={styles.checkMark}>
            <Icon name="check" size={14} color="onAccent" />
          </View>
        )}
      </Touchable>
      {!!overlay && <View style={styles.overlay}>{overlay}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { padding: MARGIN },
  tile: {
    gap: 6,
    padding: PADDING,
    borderRadius: RADII.card + 2,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.selectedFill },
  texts: { paddingHorizontal: 4, paddingBottom: 2 },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  caption: { flexShrink: 1, fontSize: 11 },
  checkMark: {
    position: 'absolute',
    top: 10,
    start: 10,
    padding: 4,
    borderRadius: 11,
    backgroundColor: colors.accent,
  },
  overlay: { position: 'absolute', top: MARGIN + PADDING, end: MARGIN + PADDING },
}));
