import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '~/atoms/AppText';
import type { IconName } from '~/atoms/Icon';
import { Icon } from '~/atoms/Icon';

/** An empty state that fits the debug panel. */
export function PanelEmptyState({
  icon,
  title,
  message,
}: {
  icon: IconName;
  title: string;
  message: string;
}): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Icon name={icon} size={28} color="accent" />
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      <AppText variant="caption" color="mutedText" align="center">
        {message}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6, padding: 20 },
});
