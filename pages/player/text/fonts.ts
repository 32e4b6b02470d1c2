import jetBrainsMonoMedium from '@expo-google-fonts/jetbrains-mono/500Medium/JetBrainsMono_500Medium.ttf';
import jetBrainsMonoBold from '@expo-google-fonts/jetbrains-mono/700Bold/JetBrainsMono_700Bold.ttf';
import orbitronMedium from '@expo-google-fonts/orbitron/500Medium/Orbitron_500Medium.ttf';
import orbitronBold from '@expo-google-fonts/orbitron/700Bold/Orbitron_700Bold.ttf';
import poppinsMedium from '@expo-google-fonts/poppins/500Medium/Poppins_500Medium.ttf';
import poppinsBold from '@expo-google-fonts/poppins/700Bold/Poppins_700Bold.ttf';
import rubikMedium from '@expo-google-fonts/rubik/500Medium/Rubik_500Medium.ttf';
import rubikBold from '@expo-google-fonts/rubik/700Bold/Rubik_700Bold.ttf';
import type { FontFamily } from '@glowsmith/engine/catalog/elements/sharedProperties';
import type { FontStyle } from '@glowsmith/engine/project/records/interfaceStyles';

const FONT_FILES: Record<FontFamily, [regularUrl: string, boldUrl: string]> = {
  poppins: [poppinsMedium, poppinsBold],
  orbitron: [orbitronMedium, orbitronBold],
  rubik: [rubikMedium, rubikBold],
  jetBrainsMono: [jetBrainsMonoMedium, jetBrainsMonoBold],
};

export async function loadFonts(): Promise<void> {
  const faces = Object.entries(FONT_FILES).flatMap(([family, [regularUrl, boldUrl]]) => [
    new FontFace(family, `url(${regularUrl})`),
    new FontFace(family, `url(${boldUrl})`, { weight: 'bold' }),
  ]);
  for (const face of await Promise.all(faces.map((face) => face.load()))) document.fonts.add(face);
}

/** Rubik supplies the Arabic and Cyrillic letters that the other families lack. */
export function getCssFont({ family, isBold }: FontStyle, fontSize: number): string {
  return `${isBold ? 'bold ' : ''}${fontSize}px ${family}, rubik, sans-serif`;
}
