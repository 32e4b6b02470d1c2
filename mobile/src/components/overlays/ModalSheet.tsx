import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '~/atoms/AppText';
import { IconButton } from '~/atoms/IconButton';
import { useTranslator } from '~/hooks/useTranslator';
import { useIsTablet } from '~/hooks/useWindowClass';
import { commonMessages } from '~/locales/common';
import { SURFACE_TIMING } from '~/theme/motion';
import { MAX_CONTENT_WIDTH, RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

import { ModalLayer } from './ModalLayer';
import { SheetHandle } from './SheetHandle';

const DISMISS_DISTANCE = 80;

interface ModalSheetProps {
  /** Defaults to true, for callers that mount the sheet only while it is open. */
  isOpen?: boolean;
  title: string;
  subtitle?: string;
  onClose(): void;
  /** `scroll` fits and pads its children. `fill` is full height, for children that scroll themselves. */
  layout?: 'scroll' | 'fill';
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** Rises from the bottom of a phone, and floats in the middle of a tablet. */
export function ModalSheet({ isOpen = true, ...props }: ModalSheetProps): ReactElement | null {
  const placement = useIsTablet() ? 'center' : 'bottom';
  if (!isOpen) return null;
  return (
    <ModalLayer accessibilityLabel={props.title} placement={placement} onClose={props.onClose}>
      <SheetSurface {...props} />
    </ModalLayer>
  );
}

function SheetSurface({
  title,
  subtitle,
  onClose,
  layout = 'scroll',
  actions,
  footer,
  children,
}: ModalSheetProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(commonMessages);
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dismissGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragOffset.set(withTiming(0, SURFACE_TIMING));
      if (translationY > DISMISS_DISTANCE) onClose();
    });

  return (
    <Animated.View
      style={[
        styles.sheet,
        layout === 'fill' && styles.fill,
        isTablet ? styles.floatingSheet : { paddingBottom: insets.bottom },
        isTablet && layout === 'scroll' && styles.narrowSheet,
        dragStyle,
      ]}
    >
      <GestureDetector gesture={dismissGesture}>
        <View collapsable={false}>
          <SheetHandle />
          <View style={styles.header}>
            <View style={styles.fill}>
              <AppText isDense variant="heading" role="heading" numberOfLines={2}>
                {title}
              </AppText>
              {!!subtitle && (
                <AppText isDense variant="caption" color="mutedText" numberOfLines={2}>
                  {subtitle}
                </AppText>
              )}
            </View>
            {actions}
            <IconButton
              icon="x"
              color="mutedText"
              accessibilityLabel={translate('close')}
              onPress={onClose}
            />
          </View>
        </View>
      </GestureDetector>
      {layout === 'fill' ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
      {!!footer && <View style={styles.content}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  floatingSheet: {
    maxHeight: 760,
    marginVertical: 16,
    overflow: 'hidden',
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
    borderBottomWidth: 1,
    boxShadow: elevation,
  },
  narrowSheet: { maxWidth: 520 },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 16,
    paddingEnd: 6,
    paddingBottom: 2,
  },
  content: { gap: 12, padding: 16, paddingTop: 6 },
}));
