import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import type { IconName } from '~/atoms/Icon';
import { Icon } from '~/atoms/Icon';
import type { ColorName } from '~/theme/theme';
import { RADII } from '~/theme/theme';
import { useTheme } from '~/theme/ThemeContext';

export type BannerTone = 'info' | 'success' | 'warning' | 'error';

const TONES: Record<BannerTone, { icon: IconName; color: ColorName }> = {
  info: { icon: 'info', color: 'accent' },
  success: { icon: 'circle-check', color: 'success' },
  warning: { icon: 'triangle-exclamation-point', color: 'warning' },
  error: { icon: 'circle-x', color: 'error' },
};

export interface BannerProps {
  message: string;
  tone?: BannerTone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  trailing?: ReactNode;
}

/** An inline notice. A toast is a banner that floats. */
export function Banner({
  message,
  tone = 'info',
  icon,
  action,
  trailing,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { color, icon: toneIcon } = TONES[tone];
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, { borderColor: `${colors[color]}80`, backgroundColor: colors.card }]}
    >
      <Icon name={icon ?? toneIcon} color={color} />
      <AppText isDense style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="text" {...action} style={styles.action} />}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 12,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  message: { flex: 1, minWidth: 0, padding: 10, fontSize: 13, lineHeight: 19 },
  action: { maxWidth: '40%', paddingHorizontal: 10 },
});
