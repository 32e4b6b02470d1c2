import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { CircuitTraces } from '~/atoms/CircuitTraces';
import type { IconName } from '~/atoms/Icon';
import { Icon } from '~/atoms/Icon';
import { useIsCompactHeight } from '~/hooks/useWindowClass';
import { createThemedStyles } from '~/theme/ThemeContext';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; icon?: IconName; onPress(): void };
  tone?: 'accent' | 'error';
  children?: ReactNode;
}

/** Fills the free space of its parent. Also serves as the offline state. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  tone = 'accent',
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompactHeight();
  return (
    <View style={[styles.state, isCompact && styles.compactState]}>
      <View style={[styles.illustration, isCompact && styles.compactIllustration]}>
        <CircuitTraces pattern="radial" />
        <View style={styles.iconFrame}>
          <Icon name={icon} size={32} color={tone} />
        </View>
      </View>
      <AppText variant="heading" align="center" role="heading" style={styles.text}>
        {title}
      </AppText>
      {!!message && (
        <AppText
          color="mutedText"
          align="center"
          style={isCompact ? styles.compactText : styles.text}
        >
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 16 },
  illustration: { width: 280, height: 120, alignItems: 'center', justifyContent: 'center' },
  compactState: { gap: 4, paddingVertical: 8 },
  compactIllustration: { marginVertical: -28, transform: [{ scale: 0.62 }] },
  iconFrame: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  text: { maxWidth: 320 },
  compactText: { maxWidth: 520 },
  action: { marginTop: 8, paddingHorizontal: 20 },
}));
