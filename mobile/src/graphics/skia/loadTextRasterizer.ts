import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { Orbitron_500Medium } from '@expo-google-fonts/orbitron/500Medium';
import { Orbitron_700Bold } from '@expo-google-fonts/orbitron/700Bold';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { Rubik_500Medium } from '@expo-google-fonts/rubik/500Medium';
import { Rubik_700Bold } from '@expo-google-fonts/rubik/700Bold';
import type { FontFamily } from '@glowsmith/engine/catalog/elements/sharedProperties';
import { FONT_FAMILIES } from '@glowsmith/engine/catalog/elements/sharedProperties';
import { loadData, Skia } from '@shopify/react-native-skia';

import { getTypefaceName, TextRasterizer } from './TextRasterizer';

const FONT_FILES: Record<FontFamily, { regular: number; bold: number }> = {
  poppins: { regular: Poppins_500Medium, bold: Poppins_700Bold },
  orbitron: { regular: Orbitron_500Medium, bold: Orbitron_700Bold },
  rubik: { regular: Rubik_500Medium, bold: Rubik_700Bold },
  jetBrainsMono: { regular: JetBrainsMono_500Medium, bold: JetBrainsMono_700Bold },
};

let sharedRasterizer: Promise<TextRasterizer> | undefined;

async function createTextRasterizer(): Promise<TextRasterizer> {
  const fontProvider = Skia.TypefaceFontProvider.Make();
  async function registerFont(family: FontFamily, isBold: boolean): Promise<void> {
    const name = getTypefaceName(family, isBold);
    const typeface = await loadData(FONT_FILES[family][isBold ? 'bold' : 'regular'], (data) =>
      Skia.Typeface.MakeFreeTypeFaceFromData(data),
    );
    if (!typeface) throw new Error(`Skia could not load the font ${name}`);
    fontProvider.registerFont(typeface, name);
  }
  await Promise.all(
    FONT_FAMILIES.flatMap((family) => [registerFont(family, false), registerFont(family, true)]),
  );
  return new TextRasterizer(fontProvider);
}

/** Loads the game fonts once. After a failure, the next call tries again. */
export function loadTextRasterizer(): Promise<TextRasterizer> {
  return (sharedRasterizer ??= createTextRasterizer().catch((error: unknown) => {
    sharedRasterizer = undefined;
    throw error;
  }));
}
