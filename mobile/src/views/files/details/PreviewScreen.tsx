import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Screen } from '~/components/Screen';
import { useIsLandscape } from '~/hooks/useIsLandscape';

import { PreviewFrame } from '../previews/PreviewFrame';

const PORTRAIT_PREVIEW_FRACTION = 0.38;

export interface PreviewScreenProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  preview: ReactNode;
  primaryAction?: ReactNode;
  children: ReactNode;
}

/** Keeps a preview in view while its settings scroll: above them in portrait, beside them in landscape. */
export function PreviewScreen({
  preview,
  primaryAction,
  children,
  ...headerProps
}: PreviewScreenProps): ReactElement {
  const isLandscape = useIsLandscape();
  const { height } = useWindowDimensions();
  return (
    <Screen {...headerProps} isScrollable={false}>
      <View style={[styles.fill, isLandscape && styles.landscape]}>
        <PreviewFrame
          style={
            isLandscape
              ? styles.landscapePreview
              : [styles.portraitPreview, { height: height * PORTRAIT_PREVIEW_FRACTION }]
          }
        >
          {preview}
        </PreviewFrame>
        <View style={[styles.fill, isLandscape && styles.sidePanel]}>
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
          {!!primaryAction && <View style={styles.footer}>{primaryAction}</View>}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  landscape: { flexDirection: 'row' },
  portraitPreview: { margin: 12, marginTop: 4 },
  landscapePreview: { flex: 1, marginStart: 12, marginBottom: 12 },
  sidePanel: { maxWidth: 420 },
  content: { gap: 12, padding: 12, paddingTop: 0 },
  footer: { padding: 12, paddingTop: 8 },
});
