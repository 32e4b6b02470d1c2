import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Touchable } from '~/atoms/Touchable';
import { MIN_TOUCH_SIZE } from '~/theme/theme';

export const HEADER_THUMBNAIL_SIZE = 40;

export interface PanelHeaderProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  onPress?(): void;
  /** The buttons at the end. */
  children?: ReactNode;
}

export function PanelHeader({
  leading,
  title,
  subtitle,
  onPress,
  children,
}: PanelHeaderProps): ReactElement {
  const summary = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText isDense variant="heading" numberOfLines={1}>
          {title}
        </AppText>
        <AppText
          isDense
          variant="caption"
          color="mutedText"
          numberOfLines={1}
          style={styles.subtitle}
        >
          {subtitle}
        </AppText>
      </View>
    </>
  );
  return (
    <View style={styles.header}>
      {onPress ? (
        <Touchable
          accessibilityLabel={`${title}, ${subtitle}`}
          onPress={() => onPress()}
          style={styles.summary}
        >
          {summary}
        </Touchable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 12,
    paddingEnd: 4,
    paddingBottom: 5,
  },
  summary: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  texts: { flex: 1 },
  subtitle: { marginTop: -2 },
});
