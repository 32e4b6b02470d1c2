import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, MAX_WIDE_CONTENT_WIDTH } from '~/theme/theme';

interface ScrollContentProps {
  /** Leaves room for `Columns`. */
  isWide?: boolean;
  children: ReactNode;
}

/** A padded, centered column that scrolls. */
export function ScrollContent({ isWide, children }: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isWide && styles.wideContent]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: 16,
    padding: 16,
    paddingTop: 8,
  },
  wideContent: { maxWidth: MAX_WIDE_CONTENT_WIDTH },
});
