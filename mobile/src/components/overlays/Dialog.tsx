import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import type { ButtonProps } from '~/atoms/Button';
import { Button } from '~/atoms/Button';
import { RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

import { ModalLayer } from './ModalLayer';

interface DialogProps {
  title: string;
  message?: string;
  /** In reading order, with the confirming button last. */
  buttons: readonly ButtonProps[];
  onClose(): void;
  children?: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({ title, message, buttons, onClose, children }: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <ModalLayer accessibilityLabel={title} placement="center" onClose={onClose}>
      <View style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {!!message && <AppText color="mutedText">{message}</AppText>}
          {children}
        </ScrollView>
        <View style={styles.buttons}>
          {buttons.map((button) => (
            <Button key={button.label} {...button} style={styles.button} />
          ))}
        </View>
      </View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  dialog: {
    flexShrink: 1,
    width: '90%',
    maxWidth: 420,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
    boxShadow: elevation,
  },
  content: { gap: 12, padding: 20, paddingBottom: 4 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, padding: 20, paddingTop: 16 },
  button: { flexGrow: 1, minWidth: 120 },
}));
