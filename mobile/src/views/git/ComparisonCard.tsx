import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { DirectionView } from '~/atoms/DirectionView';
import { type ColorName, RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

export interface ComparedValue {
  label: string;
  text: string;
  color: ColorName;
}

interface ComparisonCardProps {
  title?: string;
  subtitle?: string;
  trailing?: ReactNode;
  values?: ComparedValue[];
  /** Code is stacked and left to right. Short values sit side by side. */
  isCode?: boolean;
}

export function ComparisonCard({
  title,
  subtitle,
  trailing,
  values = [],
  isCode = false,
}: ComparisonCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {!!title && (
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText variant="label" numberOfLines={2}>
              {title}
            </AppText>
            {!!subtitle && (
              <AppText variant="caption" color="mutedText" numberOfLines={2}>
                {subtitle}
              </AppText>
            )}
          </View>
          {trailing}
        </View>
      )}
      {values.length > 0 && (
        <View style={isCode ? styles.stackedValues : styles.adjacentValues}>
          {values.map(({ label, text, color }) => (
            <View key={label} style={[styles.value, !isCode && styles.adjacentValue]}>
              <AppText variant="captionStrong" color={color}>
                {label}
              </AppText>
              {isCode ? (
                <DirectionView direction="ltr">
                  <AppText variant="mono">{text}</AppText>
                </DirectionView>
              ) : (
                <AppText numberOfLines={6}>{text}</AppText>
              )}
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  titles: { flex: 1 },
  stackedValues: { gap: 8 },
  adjacentValues: { flexDirection: 'row', gap: 8 },
  value: {
    gap: 2,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: RADII.small,
    backgroundColor: colors.field,
  },
  adjacentValue: { flex: 1 },
}));
