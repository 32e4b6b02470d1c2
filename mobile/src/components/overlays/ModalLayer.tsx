import type { ReactElement, ReactNode } from 'react';
import { useLayoutEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useModalBackButton } from '~/hooks/useBackButton';
import { EXIT_ANIMATION, useEntryProgress } from '~/theme/motion';
import { createThemedStyles } from '~/theme/ThemeContext';

import { useCenteredModalRegistration } from './centeredModals';

const SLIDE_DISTANCE = 160;

interface ModalLayerProps {
  accessibilityLabel: string;
  placement: 'bottom' | 'center';
  onClose(): void;
  children: ReactNode;
}

/**
 * Covers the app with a scrim. It uses a portal because iOS cannot present a native modal, such as
 * the file picker, while another is closing. Its children see only the contexts of the app's root.
 */
export function ModalLayer(props: ModalLayerProps): ReactElement {
  const styles = useStyles();
  useModalBackButton(props.onClose);
  useCenteredModalRegistration(props.placement === 'center');
  // This runs before the portal's content mounts, so a field in it can still take the focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Animated.View exiting={EXIT_ANIMATION} style={styles.passThrough}>
        <ModalContent {...props} />
      </Animated.View>
    </Portal>
  );
}

function ModalContent({
  accessibilityLabel,
  placement,
  onClose,
  children,
}: ModalLayerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useEntryProgress();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      placement === 'bottom'
        ? { translateY: (1 - progress.get()) * SLIDE_DISTANCE }
        : { scale: 0.94 + 0.06 * progress.get() },
    ],
  }));
  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={accessibilityLabel}
      onAccessibilityEscape={onClose}
      style={[styles.scrim, fadeStyle]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
        <Animated.View
          style={[
            styles.passThrough,
            styles[placement],
            { paddingTop: insets.top + 12, paddingLeft: insets.left, paddingRight: insets.right },
            slideStyle,
          ]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'auto',
    backgroundColor: colors.scrim,
  },
  passThrough: { flex: 1, pointerEvents: 'box-none' },
  bottom: { alignItems: 'center', justifyContent: 'flex-end' },
  center: { alignItems: 'center', justifyContent: 'center', paddingBottom: 12 },
}));
