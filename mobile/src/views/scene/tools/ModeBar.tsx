import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { IconButton } from '~/atoms/IconButton';
import { useBackButton } from '~/hooks/useBackButton';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';

import { ToolGroup } from './ToolGroup';

interface ModeBarProps {
  hint?: string;
  onDone(): void;
  children?: ReactNode;
}

/** Shows that the canvas is in a special mode. Done and the Back button leave it. */
export function ModeBar({ hint, onDone, children }: ModeBarProps): ReactElement {
  const translate = useTranslator(commonMessages);
  useBackButton(true, onDone);
  return (
    <ToolGroup style={styles.bar}>
      {!!hint && (
        <AppText variant="caption" style={styles.hint}>
          {hint}
        </AppText>
      )}
      {children}
      <IconButton
        icon="check"
        variant="filled"
        accessibilityLabel={translate('done')}
        onPress={onDone}
      />
    </ToolGroup>
  );
}

const styles = StyleSheet.create({
  bar: { flexShrink: 1, flexWrap: 'wrap', justifyContent: 'flex-end' },
  hint: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 90,
    minWidth: 90,
    paddingHorizontal: 10,
    paddingVertical: 4,
  },
});
