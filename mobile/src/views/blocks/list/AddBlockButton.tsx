import type { ReactElement } from 'react';

import { AppText } from '~/atoms/AppText';
import { Icon } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import { MIN_TOUCH_SIZE } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

import { BLOCK_RADIUS } from '../blockAppearance';

export function AddBlockButton({
  label,
  onPress,
}: {
  label: string;
  onPress(): void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable accessibilityLabel={label} onPress={() => onPress()} style={styles.button}>
      <Icon name="plus" size={16} color="mutedText" />
      <AppText variant="label" color="mutedText">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
    borderRadius: BLOCK_RADIUS,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
