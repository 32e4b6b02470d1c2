import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Touchable } from '~/atoms/Touchable';
import { useTranslator } from '~/hooks/useTranslator';
import { inspectorMessages } from '~/locales/inspector';
import { MIN_TOUCH_SIZE } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

export type RowLayout = 'inline' | 'trailing' | 'stacked' | 'unlabelled';

export interface PropertyRowProps {
  label: string;
  /** `trailing` gives the label the free space, for a small control such as a switch. */
  layout?: RowLayout;
  /** Marks the value as a prefab override, and makes the label a button. */
  onOverridePress?(): void;
  children: ReactNode;
}

export function PropertyRow({
  label,
  layout = 'inline',
  onOverridePress,
  children,
}: PropertyRowProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(inspectorMessages);
  if (layout === 'unlabelled' && !onOverridePress) return <View>{children}</View>;

  const isStacked = layout === 'stacked' || layout === 'unlabelled';
  const labelStyle = [
    styles.label,
    layout === 'inline' && styles.inlineLabel,
    layout === 'trailing' && styles.fill,
  ];
  const labelText = (
    <AppText color={onOverridePress ? 'warning' : 'mutedText'} style={styles.labelText}>
      {label}
    </AppText>
  );
  return (
    <View style={isStacked ? styles.stackedRow : styles.row}>
      {onOverridePress ? (
        <Touchable
          accessibilityLabel={translate('overridden', { name: label })}
          onPress={() => onOverridePress()}
          style={[labelStyle, styles.overrideButton]}
        >
          <View style={styles.overrideMark} />
          {labelText}
        </Touchable>
      ) : (
        <View style={labelStyle}>{labelText}</View>
      )}
      <View style={layout === 'inline' && styles.control}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
  stackedRow: { gap: 4 },
  fill: { flex: 1 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  // A long word widens the label instead of breaking, and the control wraps below it if it must.
  inlineLabel: { minWidth: '30%', maxWidth: 124 },
  control: { flexGrow: 1, flexBasis: 150 },
  labelText: { flexShrink: 1, fontSize: 13, lineHeight: 18 },
  overrideButton: { minHeight: MIN_TOUCH_SIZE },
  overrideMark: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.warning },
}));
