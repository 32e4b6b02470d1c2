import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { HeaderTraces } from '~/atoms/CircuitTraces';
import { createThemedStyles } from '~/theme/ThemeContext';

import { ScreenFooter } from './ScreenFooter';
import type { ScreenHeaderProps } from './ScreenHeader';
import { ScreenHeader } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';

interface ScreenProps extends ScreenHeaderProps {
  /** False when the children scroll themselves, as a FlashList does. */
  isScrollable?: boolean;
  /** Leaves room for `Columns`. */
  isWide?: boolean;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a stack screen: safe areas, header, scrolling and keyboard avoidance. */
export function Screen({
  isScrollable = true,
  isWide,
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {!headerProps.actions && <HeaderTraces style={styles.traces} />}
      <SafeAreaView style={styles.fill}>
        <ScreenHeader {...headerProps} />
        {isScrollable ? (
          <ScrollContent isWide={isWide}>{children}</ScrollContent>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {!!footer && <ScreenFooter>{footer}</ScreenFooter>}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  fill: { flex: 1 },
  traces: { top: -14, end: -48, opacity: 0.3 },
}));
