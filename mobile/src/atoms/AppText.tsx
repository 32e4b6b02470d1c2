import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native';

import { useServices } from '~/contexts/ServicesContext';
import { useLanguage } from '~/contexts/SettingsContext';
import type { ColorName } from '~/theme/theme';
import { useTheme } from '~/theme/ThemeContext';
import type { TextVariant } from '~/theme/typography';
import { getTextStyle, MAX_FONT_SCALE } from '~/theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'start' | 'center' | 'end';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align = 'start',
  style,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const language = useLanguage();
  const { textDirection } = useServices();
  const textAlign = align === 'center' ? align : textDirection.textAlign[align];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        getTextStyle(variant, language, props.children),
        { color: colors[color], textAlign },
        style,
      ]}
    />
  );
}
