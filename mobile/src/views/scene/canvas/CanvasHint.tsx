import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

interface CanvasHintProps {
  coveredHeight: number;
  title: string;
  message: string;
  actionLabel: string;
  onAction(): void;
}

/** A card in the middle of an empty canvas that offers the first step. */
export function CanvasHint({
  coveredHeight,
  title,
  message,
  actionLabel,
  onAction,
}: CanvasHintProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.layer, { bottom: coveredHeight }]}>
      <View style={styles.card}>
        <AppText isDense variant="heading" role="heading" align="center">
          {title}
        </AppText>
        <AppText isDense variant="caption" color="mutedText" align="center">
          {message}
        </AppText>
        <Button
          variant="filled"
          icon="plus"
          label={actionLabel}
          onPress={onAction}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  layer: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    maxWidth: 310,
    gap: 2,
    padding: 14,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: `${colors.sheet}F2`,
    boxShadow: elevation,
  },
  button: { marginTop: 10 },
}));
