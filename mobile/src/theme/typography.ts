import type { Language } from '@glowsmith/engine/i18n/messages';
import type { TextStyle } from 'react-native';
import { StyleSheet } from 'react-native';

import type { FONT_ASSETS } from './fontAssets';

type FontFamily = keyof typeof FONT_ASSETS;
type FontSet = Record<'regular' | 'medium' | 'semiBold' | 'display', FontFamily>;

export type TextVariant =
  | 'display'
  | 'section'
  | 'title'
  | 'heading'
  | 'body'
  | 'label'
  | 'caption'
  | 'captionStrong'
  | 'mono';

export const MONOSPACE_FONT: FontFamily = 'JetBrainsMono_400Regular';
export const WORDMARK_FONT: FontFamily = 'Orbitron_600SemiBold';
export const MAX_FONT_SCALE = 1.5;
/** For bars, segments, tiles and number fields, which cannot grow with their text. */
export const MAX_DENSE_FONT_SCALE = 1.15;

const LATIN_FONTS: FontSet = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semiBold: 'Poppins_600SemiBold',
  display: WORDMARK_FONT,
};
const RUBIK_FONTS: FontSet = {
  regular: 'Rubik_400Regular',
  medium: 'Rubik_500Medium',
  semiBold: 'Rubik_600SemiBold',
  display: 'Rubik_600SemiBold',
};

function createTextStyles(fonts: FontSet, letterSpacing: number): Record<TextVariant, TextStyle> {
  const displayStyle: TextStyle = {
    fontFamily: fonts.display,
    letterSpacing,
    textTransform: 'uppercase',
  };
  return StyleSheet.create({
    display: { ...displayStyle, fontSize: 15, lineHeight: 22 },
    section: { ...displayStyle, fontSize: 12, lineHeight: 18 },
    title: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 26 },
    heading: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 22 },
    body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
    label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
    caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
    captionStrong: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 18 },
    mono: { fontFamily: MONOSPACE_FONT, fontSize: 13, lineHeight: 20 },
  });
}

const LATIN_STYLES = createTextStyles(LATIN_FONTS, 1.5);

/** Poppins and Orbitron have no Cyrillic or Arabic, and letter spacing disconnects Arabic letters. */
export const TEXT_STYLES: Record<Language, Record<TextVariant, TextStyle>> = {
  en: LATIN_STYLES,
  es: LATIN_STYLES,
  fr: LATIN_STYLES,
  pt: LATIN_STYLES,
  ru: createTextStyles(RUBIK_FONTS, 1),
  ar: createTextStyles(RUBIK_FONTS, 0),
};

export const ARABIC_LETTER = /[\u0620-\u064A]/;

/** Russian or Arabic `content`, such as a project's name, gets its own font in any interface language. */
export function getTextStyle(
  variant: TextVariant,
  language: Language,
  content: unknown,
): TextStyle {
  const isNonLatin = typeof content === 'string' && /[\u0400-\u04FF\u0620-\u064A]/.test(content);
  // JetBrains Mono has no Arabic.
  if (variant === 'mono' && isNonLatin && ARABIC_LETTER.test(content))
    return TEXT_STYLES.ar.caption;
  const styles = TEXT_STYLES[language];
  return (isNonLatin && styles === LATIN_STYLES ? TEXT_STYLES.ar : styles)[variant];
}

/** French sets a space inside guillemets and before `? ! : ;`, where a line must not break. */
export function protectFrenchSpaces(text: string): string {
  return text.replace(/« /g, '«\u00A0').replace(/ ([?!:;»])/g, '\u00A0$1');
}
