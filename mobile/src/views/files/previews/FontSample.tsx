import type { FontStyle } from '@glowsmith/engine/project/records/interfaceStyles';
import type { ReactElement } from 'react';

import { AppText } from '~/atoms/AppText';

/** Suggests a font by its fill and shadow. The font tool shows it in full. */
export function FontSample({
  fontStyle,
  fontSize,
}: {
  fontStyle: FontStyle;
  fontSize: number;
}): ReactElement {
  const { fillColor, shadowColor, shadowOffset, shadowBlur } = fontStyle;
  return (
    <AppText
      variant="title"
      align="center"
      allowFontScaling={false}
      style={{
        fontSize,
        lineHeight: fontSize * 1.4,
        color: fillColor,
        textShadowColor: shadowColor,
        textShadowOffset: { width: shadowOffset.x * fontSize, height: shadowOffset.y * fontSize },
        textShadowRadius: shadowBlur * fontSize,
      }}
    >
      Aa
    </AppText>
  );
}
