import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactHeight } from '~/hooks/useWindowClass';
import { MAX_CONTENT_WIDTH } from '~/theme/theme';

/** The centered area below a screen's content that holds its main action. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const paddingVertical = useIsCompactHeight() ? 6 : 12;
  return <View style={[styles.footer, { paddingVertical }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: 8,
    paddingHorizontal: 16,
  },
});
