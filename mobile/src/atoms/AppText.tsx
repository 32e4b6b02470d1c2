import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native';

import { useServices } from '~/contexts/ServicesContext';
import { useLanguage } from '~/contexts/SettingsContext';
import { addDirectionMarks } from '~/theme/directionMarks';
import type { ColorName } from '~/theme/theme';
import { useTheme } from '~/theme/ThemeContext';
import type { TextVariant } from '~/theme/typography';
import {
  getTextStyle,
  MAX_DENSE_FONT_SCALE,
  MAX_FONT_SCALE,
  protectFrenchSpaces,
} from '~/theme/typography';

import { useIsRightToLeft } from './DirectionView';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'start' | 'center' | 'end';
  /** Limits the system's font scale, for text in a control of fixed size. */
  isDense?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align = 'start',
  isDense,
  style,
  children,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const language = useLanguage();
  const { textDirection } = useServices();
  const isRightToLeft = useIsRightToLeft();
  const textAlign = align === 'center' ? align : textDirection.textAlign[align];
  function typesetText(text: string): string {
    if (isRightToLeft) return addDirectionMarks(text);
    return language === 'fr' && variant !== 'mono' ? protectFrenchSpaces(text) : text;
  }
  return (
    <Text
      maxFontSizeMultiplier={isDense ? MAX_DENSE_FONT_SCALE : MAX_FONT_SCALE}
      {...props}
      style={[
        getTextStyle(variant, language, children),
        { color: colors[color], textAlign },
        style,
      ]}
    >
      {typeof children === 'string' ? typesetText(children) : children}
    </Text>
  );
}
