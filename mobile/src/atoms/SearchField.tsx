import type { ReactElement } from 'react';

import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';

import { IconButton } from './IconButton';
import type { TextFieldProps } from './TextField';
import { TextField } from './TextField';

/** `label` is also the placeholder. */
export function SearchField(props: TextFieldProps): ReactElement {
  const translate = useTranslator(commonMessages);
  const clearButton = (
    <IconButton
      icon="x"
      color="mutedText"
      accessibilityLabel={translate('clear')}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      isLabelHidden
      icon="search"
      placeholder={props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}
