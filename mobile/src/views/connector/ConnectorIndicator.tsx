import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '~/atoms/AppText';
import { useTranslator } from '~/hooks/useTranslator';
import { connectorMessages } from '~/locales/connector';
import { RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

/** A tab at the top of every screen. Touches pass through it. */
export function ConnectorIndicator(): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(connectorMessages);
  const { top } = useSafeAreaInsets();
  return (
    <View role="status" style={[styles.indicator, { top }]}>
      <AppText
        variant="captionStrong"
        color="onAccent"
        maxFontSizeMultiplier={1}
        style={styles.label}
      >
        {translate('isOn')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  indicator: {
    position: 'absolute',
    alignSelf: 'center',
    pointerEvents: 'none',
    paddingHorizontal: 10,
    borderBottomLeftRadius: RADII.small,
    borderBottomRightRadius: RADII.small,
    backgroundColor: colors.success,
  },
  label: { fontSize: 9, lineHeight: 12 },
}));
