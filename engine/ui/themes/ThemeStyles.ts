import type { BoxStyle, ButtonState, ButtonStyle } from '../../catalog/elements/boxStyle';
import type { FontFamily } from '../../catalog/elements/sharedProperties';
import { FONT_FAMILIES } from '../../catalog/elements/sharedProperties';
import type { WidgetProps } from '../../catalog/elements/widget';
import { parseColor } from '../../math/color';
import { createPlainFontStyle } from '../../math/textMetrics';
import type { ProjectReader } from '../../project/ProjectReader';
import type { FontStyle, Theme } from '../../project/records/interfaceStyles';
import { findAsset } from '../../render/findAsset';

/** `label` is the bold text of a button or a menu item. */
export type FontRole = WidgetProps['textRole'] | 'label';

function createFontStyles(family: FontFamily, { text }: Theme): Record<FontRole, FontStyle> {
  const label = createPlainFontStyle(family, true);
  const hasOutline = parseColor(text.titleOutlineColor).a > 0;
  return {
    body: createPlainFontStyle(family),
    label,
    outlined: { ...label, outlineColor: '#10141FD9', outlineWidth: 0.07 },
    title: {
      ...label,
      fillColor: text.titleTopColor,
      gradientColor: text.titleBottomColor,
      outlineColor: text.titleOutlineColor,
      outlineWidth: hasOutline ? 0.08 : 0,
      shadowColor: text.titleShadowColor,
      // Below an outline the shadow is a drop shadow, and without one it is a glow.
      shadowOffset: { x: 0, y: hasOutline ? 0.07 : 0 },
      shadowBlur: hasOutline ? 0.06 : 0.3,
    },
  };
}

/** The styles that follow from a theme. Each keeps its identity, which the texture caches rely on. */
export class ThemeStyles {
  readonly buttons: Record<WidgetProps['variant'], ButtonStyle>;
  readonly surfaces: Theme['surfaces'];
  /** The bar in white, for a tint to colour. */
  readonly neutralBar: BoxStyle;
  private readonly fontStyles: Map<FontFamily, Record<FontRole, FontStyle>>;

  constructor(
    readonly reader: ProjectReader,
    readonly theme: Theme,
  ) {
    const { surfaces } = theme;
    const { disabled } = surfaces;
    this.surfaces = surfaces;
    this.buttons = {
      primary: { normal: surfaces.button, pressed: surfaces.buttonPressed, disabled },
      secondary: { normal: surfaces.secondary, pressed: surfaces.secondaryPressed, disabled },
      overlay: {
        normal: surfaces.control,
        pressed: surfaces.controlPressed,
        disabled: { ...surfaces.control, contentColor: '#FFFFFF4D', borderColor: '#FFFFFF33' },
      },
    };
    this.neutralBar = {
      ...surfaces.bar,
      topColor: '#FFFFFF',
      bottomColor: surfaces.bar.topColor === surfaces.bar.bottomColor ? '#FFFFFF' : '#CCCCCC',
    };
    this.fontStyles = new Map(
      FONT_FAMILIES.map((family) => [family, createFontStyles(family, theme)]),
    );
  }

  getButtonBox(props: WidgetProps, state: ButtonState): BoxStyle {
    return (props.buttonStyle ?? this.buttons[props.variant])[state];
  }

  /** Returns the widget's font asset, or the theme's unless the widget names a family. It brings its own colours. */
  findAssetFont({ font, fontFamily }: WidgetProps): FontStyle | undefined {
    return findAsset(
      this.reader,
      'font',
      font ?? (fontFamily === 'theme' ? this.theme.text.font : null),
    )?.style;
  }

  getFont(props: WidgetProps, role: FontRole): FontStyle {
    const family = props.fontFamily === 'theme' ? this.theme.text.fontFamily : props.fontFamily;
    return this.findAssetFont(props) ?? this.fontStyles.get(family)![role];
  }
}
