import type { BoxStyle } from '../../catalog/elements/boxStyle';
import { boxStyleProperties, themeTextProperties } from '../../catalog/elements/boxStyle';
import { getDefaultValues } from '../../catalog/propertyDeclarations';
import type { Theme, ThemeKey } from '../../project/records/interfaceStyles';

const DEFAULT_BOX = getDefaultValues(boxStyleProperties);
const DEFAULT_TEXT = getDefaultValues(themeTextProperties);

/** `colors` is the top, the bottom, the content and the border colour, separated by spaces. */
function createBox(colors: string, ...parts: Partial<BoxStyle>[]): BoxStyle {
  const [topColor, bottomColor, contentColor, borderColor = DEFAULT_BOX.borderColor] =
    colors.split(' ');
  return Object.assign(
    { ...DEFAULT_BOX, topColor, bottomColor, contentColor, borderColor },
    ...parts,
  );
}

function createShadow(
  shadowColor: string,
  shadowBlur: number,
  shadowOffset: number,
): Partial<BoxStyle> {
  return { shadowColor, shadowBlur, shadowOffset };
}

const BEVEL = { shape: 'bevel', cornerRadius: 26, borderWidth: 3 } as const;
const CAPSULE = { shape: 'capsule', borderWidth: 4 } as const;
const PLANK = { cornerRadius: 18, borderWidth: 5 } as const;
const BLOCK = { cornerRadius: 0, borderWidth: 8 } as const;
const ROUNDED = { cornerRadius: 34 } as const;

const neon: Theme = {
  text: {
    ...DEFAULT_TEXT,
    fontFamily: 'orbitron',
    titleBottomColor: '#6FF0FF',
    titleOutlineColor: '#082536',
    titleShadowColor: '#19C8FFCC',
    backdropColor: '#040912C7',
  },
  surfaces: {
    button: createBox('#8CFCFF #2CC4F2 #06222E #D6FEFF', BEVEL, createShadow('#22D3FF80', 28, 0)),
    buttonPressed: createBox(
      '#2CB4E0 #1B8FC2 #06222E #8CFCFF',
      BEVEL,
      createShadow('#22D3FF4D', 14, 0),
    ),
    secondary: createBox('#1A3446 #112331 #CFF8FF #3C8CA8', BEVEL),
    secondaryPressed: createBox('#22536B #1A4157 #FFFFFF #87FBFF', BEVEL),
    control: createBox('#0B1B2899 #0B1B2899 #D6FEFF #87FBFFB3', CAPSULE),
    controlPressed: createBox('#2CC4F2B3 #2CC4F2B3 #FFFFFF #D6FEFF', CAPSULE),
    disabled: createBox('#1B2630 #1B2630 #73879A #2D3E4D', BEVEL),
    panel: createBox(
      '#142535F7 #0B1520F7 #E9F3F7 #30809A',
      BEVEL,
      { cornerRadius: 48 },
      createShadow('#19C8FF38', 44, 0),
    ),
    inset: createBox('#060E16CC #060E16CC #E9F3F7 #2A5468', BEVEL, { cornerRadius: 14 }),
    bar: createBox('#8CFCFF #2CC4F2 #06222E', BEVEL, { cornerRadius: 10, borderWidth: 0 }),
    knob: createBox(
      '#FFFFFF #A9F4FF #06222E',
      { shape: 'capsule' },
      createShadow('#22D3FF99', 18, 0),
    ),
  },
};

const candy: Theme = {
  text: {
    ...DEFAULT_TEXT,
    fontFamily: 'rubik',
    titleTopColor: '#FFF7B8',
    titleBottomColor: '#FFB938',
    titleOutlineColor: '#7A2463',
    titleShadowColor: '#3D0E3366',
    backdropColor: '#2E0F3DB3',
  },
  surfaces: {
    button: createBox('#FF78AE #EE3583 #FFFFFF #FFC2DB', CAPSULE, createShadow('#A8175A', 0, 12)),
    buttonPressed: createBox(
      '#F2559A #DB2673 #FFFFFF #FFA6CB',
      CAPSULE,
      createShadow('#A8175A', 0, 3),
    ),
    secondary: createBox(
      '#A184FF #7550EB #FFFFFF #D3C6FF',
      CAPSULE,
      createShadow('#4B2CB0', 0, 12),
    ),
    secondaryPressed: createBox(
      '#8968F5 #653FDB #FFFFFF #BFAEFF',
      CAPSULE,
      createShadow('#4B2CB0', 0, 3),
    ),
    control: createBox('#4A1D5C73 #4A1D5C73 #FFFFFF #FFFFFFD9', CAPSULE, { borderWidth: 6 }),
    controlPressed: createBox('#FF78AED9 #EE3583D9 #FFFFFF #FFFFFF', CAPSULE, { borderWidth: 6 }),
    disabled: createBox('#D9D0DE #C7BCCF #73667D #EAE4ED', CAPSULE, createShadow('#A497AD', 0, 12)),
    panel: createBox(
      '#FFFAF2 #FFE9EF #64245A #FFFFFF',
      { cornerRadius: 64, borderWidth: 8 },
      createShadow('#2E0F3D66', 36, 16),
    ),
    inset: createBox('#EFD3E3 #F9E5EF #64245A #FFFFFF', { cornerRadius: 40, borderWidth: 4 }),
    bar: createBox('#8CF0A0 #2FC46B #0C4022', { shape: 'capsule' }),
    knob: createBox('#FFF3A8 #FFC233 #64245A #FFFFFF', CAPSULE, createShadow('#7A246359', 8, 5)),
  },
};

const parchment: Theme = {
  text: {
    ...DEFAULT_TEXT,
    titleTopColor: '#FFEDB0',
    titleBottomColor: '#E8A33D',
    titleOutlineColor: '#43250F',
    titleShadowColor: '#1F100680',
    backdropColor: '#1A0F08B8',
  },
  surfaces: {
    button: createBox('#6FAE48 #427A2C #FFFBE8 #27481A', PLANK, createShadow('#1E3813', 0, 9)),
    buttonPressed: createBox(
      '#548F37 #3A6B27 #FFFBE8 #27481A',
      PLANK,
      createShadow('#1E3813', 0, 2),
    ),
    secondary: createBox('#A8703F #7D4C26 #FFF3D6 #4A2A12', PLANK, createShadow('#38200D', 0, 9)),
    secondaryPressed: createBox(
      '#8A582E #6B401F #FFF3D6 #4A2A12',
      PLANK,
      createShadow('#38200D', 0, 2),
    ),
    control: createBox('#38200D8C #38200D8C #FFF3D6 #E8C584D9', CAPSULE, { borderWidth: 5 }),
    controlPressed: createBox('#E8A33DCC #B8741FCC #FFFFFF #FFEDB0', CAPSULE, { borderWidth: 5 }),
    disabled: createBox('#B8A98F #A39478 #5E523F #7D6F57', PLANK, createShadow('#665A45', 0, 9)),
    panel: createBox(
      '#FBEFD2 #EBD3A0 #4A2A12 #6E421F',
      { cornerRadius: 30, borderWidth: 14 },
      createShadow('#140A0399', 30, 14),
    ),
    inset: createBox('#CDB17C #DFC795 #3B210D #6E421F', { cornerRadius: 14, borderWidth: 4 }),
    bar: createBox('#F0694F #BF3326 #FFFBE8', { cornerRadius: 9 }),
    knob: createBox('#FFE291 #DB9A30 #4A2A12 #6E421F', CAPSULE, createShadow('#140A0366', 6, 4)),
  },
};

const arcade: Theme = {
  text: {
    ...DEFAULT_TEXT,
    fontFamily: 'jetBrainsMono',
    titleTopColor: '#FFEC27',
    titleBottomColor: '#FF8A1F',
    titleOutlineColor: '#14102B',
    backdropColor: '#0B0820D1',
  },
  surfaces: {
    button: createBox('#FFD92E #FFD92E #14102B #14102B', BLOCK, createShadow('#C4560F', 0, 12)),
    buttonPressed: createBox(
      '#FFB01F #FFB01F #14102B #14102B',
      BLOCK,
      createShadow('#C4560F', 0, 2),
    ),
    secondary: createBox('#4353D9 #4353D9 #FFFFFF #14102B', BLOCK, createShadow('#191B66', 0, 12)),
    secondaryPressed: createBox(
      '#3340B3 #3340B3 #FFFFFF #14102B',
      BLOCK,
      createShadow('#191B66', 0, 2),
    ),
    control: createBox('#14102B99 #14102B99 #FFFFFF #FFFFFFCC', BEVEL, {
      cornerRadius: 36,
      borderWidth: 7,
    }),
    controlPressed: createBox('#FFD92ECC #FFD92ECC #14102B #FFFFFF', BEVEL, {
      cornerRadius: 36,
      borderWidth: 7,
    }),
    disabled: createBox('#5C5873 #5C5873 #B3AFC7 #14102B', BLOCK, createShadow('#383450', 0, 12)),
    panel: createBox('#2B2461 #2B2461 #FFF1E8 #FFF1E8', BLOCK, createShadow('#05030FB3', 0, 20)),
    inset: createBox('#14102B #14102B #FFF1E8 #FFF1E8', BLOCK, { borderWidth: 5 }),
    bar: createBox('#2EE86B #2EE86B #14102B', { cornerRadius: 0 }),
    knob: createBox('#FF3D6E #FF3D6E #FFFFFF #FFF1E8', BEVEL, { cornerRadius: 16, borderWidth: 6 }),
  },
};

const frost: Theme = {
  text: {
    ...DEFAULT_TEXT,
    titleTopColor: '#4C8DFF',
    titleBottomColor: '#5B46E8',
    titleOutlineColor: '#FFFFFF',
    titleShadowColor: '#1B2A5940',
    backdropColor: '#16203D8C',
  },
  surfaces: {
    button: createBox('#4478FA #4353E8 #FFFFFF', ROUNDED, createShadow('#3346D966', 24, 10)),
    buttonPressed: createBox('#3159D1 #3340C2 #FFFFFF', ROUNDED, createShadow('#3346D94D', 10, 4)),
    secondary: createBox('#E6ECFB #E6ECFB #2B3FB0', ROUNDED),
    secondaryPressed: createBox('#CBD7F7 #CBD7F7 #1F2F8C', ROUNDED),
    control: createBox('#16203D59 #16203D59 #FFFFFF #FFFFFF99', CAPSULE, { borderWidth: 3 }),
    controlPressed: createBox('#FFFFFFCC #FFFFFFCC #2B3FB0 #FFFFFF', CAPSULE, { borderWidth: 3 }),
    disabled: createBox('#E3E6ED #E3E6ED #788199', ROUNDED),
    panel: createBox(
      '#FFFFFF #F4F7FF #1C2544',
      { cornerRadius: 56 },
      createShadow('#10183359', 50, 18),
    ),
    inset: createBox('#DDE4F5 #DDE4F5 #1C2544', { cornerRadius: 32 }),
    bar: createBox('#4C8DFF #4353E8 #FFFFFF', { shape: 'capsule' }),
    knob: createBox(
      '#FFFFFF #FFFFFF #1C2544',
      { shape: 'capsule' },
      createShadow('#10183366', 12, 4),
    ),
  },
};

export const BUILT_IN_THEMES: Record<ThemeKey, Theme> = { neon, candy, parchment, arcade, frost };
