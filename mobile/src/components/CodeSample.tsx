import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { DirectionView } from '~/atoms/DirectionView';
import { IconButton } from '~/atoms/IconButton';
import { useServices } from '~/contexts/ServicesContext';
import { useToast } from '~/contexts/ToastContext';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { connectorMessages } from '~/locales/connector';
import { RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

/** Code that scrolls sideways, with a button that copies it. */
export function CodeSample({ code }: { code: string }): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(connectorMessages);
  const translateCommon = useTranslator(commonMessages);
  const { clipboard } = useServices();
  const { showToast, showError } = useToast();
  const copyCode = (): void =>
    void clipboard
      .writeText(code)
      .then(() => showToast({ message: translate('copied'), tone: 'success' }), showError);
  return (
    <DirectionView direction="ltr" style={styles.frame}>
      <ScrollView horizontal contentContainerStyle={styles.content}>
        <AppText variant="mono" selectable style={styles.code}>
          {code}
        </AppText>
      </ScrollView>
      <IconButton
        icon="copy"
        color="mutedText"
        accessibilityLabel={translateCommon('copy')}
        onPress={copyCode}
      />
    </DirectionView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  content: { padding: 12 },
  code: { fontSize: 12.5, lineHeight: 20 },
}));
