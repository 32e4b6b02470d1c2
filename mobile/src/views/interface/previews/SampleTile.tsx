import type { ThemeKey } from '@glowsmith/engine/project/records/interfaceStyles';
import type { WidgetSample } from '@glowsmith/engine/ui/editor/widgetPreview';
import type { ReactElement } from 'react';

import { AppText } from '~/atoms/AppText';
import { Touchable } from '~/atoms/Touchable';
import { RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

import { SampleImage } from './SampleImage';

/** The padding and the border on one side, in dp. */
const EDGE_WIDTH = 5;

export interface SampleChoice {
  key: string;
  label: string;
  sample: WidgetSample;
  themeKey?: ThemeKey;
  isSelected?: boolean;
  onPress(): void;
}

/** `aspectRatio` is the picture's width divided by its height. */
export function SampleTile({
  choice,
  width,
  aspectRatio,
}: {
  choice: SampleChoice;
  width: number;
  aspectRatio: number;
}): ReactElement {
  const styles = useStyles();
  const { label, sample, themeKey, isSelected } = choice;
  const pictureWidth = width - 2 * EDGE_WIDTH;
  return (
    <Touchable
      accessibilityLabel={label}
      aria-selected={isSelected}
      onPress={() => choice.onPress()}
      style={[styles.tile, isSelected && styles.selectedTile, { width }]}
    >
      <SampleImage
        sample={sample}
        themeKey={themeKey}
        width={pictureWidth}
        height={Math.round(pictureWidth / aspectRatio)}
      />
      <AppText
        variant="caption"
        color={isSelected ? 'accent' : 'text'}
        align="center"
        numberOfLines={2}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    gap: 4,
    padding: EDGE_WIDTH - 1,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADII.control + EDGE_WIDTH,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.selectedFill },
}));
