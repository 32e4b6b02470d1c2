import type { ReactElement } from 'react';

import { AppText } from '~/atoms/AppText';
import type { IconName } from '~/atoms/Icon';
import { Icon } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import { RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

const CONTENT_COLORS = { digit: 'text', operator: 'accent', confirm: 'onAccent' } as const;

interface KeypadKeyProps {
  label: string;
  icon?: IconName;
  tone: keyof typeof CONTENT_COLORS;
  onPress(): void;
  onLongPress?(): void;
}

export function KeypadKey({ label, icon, tone, ...handlers }: KeypadKeyProps): ReactElement {
  const styles = useStyles();
  const color = CONTENT_COLORS[tone];
  return (
    <Touchable
      {...handlers}
      hasPressFeedback
      accessibilityLabel={label}
      style={[styles.key, styles[tone]]}
    >
      {icon ? (
        <Icon name={icon} size={24} color={color} />
      ) : (
        <AppText isDense variant="mono" color={color} style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.control },
  digit: { backgroundColor: colors.raised },
  operator: { backgroundColor: colors.card },
  confirm: { backgroundColor: colors.accent },
  label: { fontSize: 21, lineHeight: 28 },
}));
