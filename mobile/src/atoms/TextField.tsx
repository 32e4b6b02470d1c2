import type { ReactElement, ReactNode, Ref } from 'react';
import { useState } from 'react';
import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';
import { TextInput, View } from 'react-native';

import { useLanguage } from '~/contexts/SettingsContext';
import { RADII } from '~/theme/theme';
import { createThemedStyles, useTheme } from '~/theme/ThemeContext';
import {
  getTextStyle,
  MAX_DENSE_FONT_SCALE,
  MAX_FONT_SCALE,
  MONOSPACE_FONT,
} from '~/theme/typography';

import { AppText } from './AppText';
import { DirectionView, useIsRightToLeft } from './DirectionView';
import type { IconName } from './Icon';
import { Icon } from './Icon';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'value' | 'onChangeText'> {
  ref?: Ref<TextInput>;
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  value: string;
  onChangeText(text: string): void;
  errorText?: string | null;
  helperText?: string;
  icon?: IconName;
  trailing?: ReactNode;
  /** For code, addresses and keys: monospaced, left to right, with no autocorrection. */
  isCode?: boolean;
  style?: StyleProp<ViewStyle>;
}

const CODE_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
};

export function TextField({
  label,
  isLabelHidden,
  value,
  onChangeText,
  errorText,
  helperText,
  icon,
  trailing,
  isCode,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { fontFamily } = getTextStyle('body', useLanguage(), value);
  const isRightToLeft = useIsRightToLeft() && !isCode;
  const textAlign = isRightToLeft ? 'right' : 'left';
  const [isFocused, setIsFocused] = useState(false);
  // Inside a portal `value` arrives one commit after the keystroke. Showing the old value for that
  // commit would move the caret and cancel keyboard composition.
  const [draft, setDraft] = useState({ baseValue: value, text: value });
  if (draft.baseValue !== value) setDraft({ baseValue: value, text: value });
  const footnote = errorText || helperText;

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText variant="captionStrong" color="mutedText">
          {label}
        </AppText>
      )}
      <DirectionView
        direction={isRightToLeft ? 'rtl' : 'ltr'}
        style={[styles.frame, isFocused && styles.focusedFrame, !!errorText && styles.invalidFrame]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={18} color="mutedText" />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.mutedText}
          cursorColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={
            isLabelHidden && !inputProps.multiline ? MAX_DENSE_FONT_SCALE : MAX_FONT_SCALE
          }
          disableFullscreenUI
          {...(isCode && CODE_INPUT_PROPS)}
          {...inputProps}
          value={draft.text}
          onChangeText={(text) => {
            setDraft({ baseValue: value, text });
            onChangeText(text);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            setDraft({ baseValue: value, text: value });
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            { fontFamily: isCode ? MONOSPACE_FONT : fontFamily, textAlign },
          ]}
        />
        {trailing}
      </DirectionView>
      {!!footnote && (
        <AppText
          variant="caption"
          color={errorText ? 'error' : 'mutedText'}
          role={errorText ? 'alert' : undefined}
        >
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  focusedFrame: { borderColor: colors.accent },
  invalidFrame: { borderColor: colors.error },
  icon: { paddingStart: 12 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 12,
    paddingVertical: 8,
    fontSize: 15,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 88, maxHeight: 180, textAlignVertical: 'top' },
}));
