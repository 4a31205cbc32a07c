import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Lora_400Regular_Italic } from '@expo-google-fonts/lora/400Regular_Italic';
import { loadData, Skia } from '@shopify/react-native-skia';

import type { FontSet } from '@/domain/imagingContext';

const BUNDLED_FONTS = [
  { family: 'Inter', asset: Inter_500Medium },
  { family: 'Inter', asset: Inter_600SemiBold },
  { family: 'Inter', asset: Inter_800ExtraBold },
  { family: 'Lora', asset: Lora_400Regular_Italic },
];

/** Native Skia falls back to the system's fonts, so the set needs no fallback families. */
export async function loadBundledFonts(): Promise<FontSet> {
  const provider = Skia.TypefaceFontProvider.Make();
  await Promise.all(
    BUNDLED_FONTS.map(async ({ family, asset }) => {
      const typeface = await loadData(asset, (data) =>
        Skia.Typeface.MakeFreeTypeFaceFromData(data),
      );
      if (!typeface) throw new Error(`Cannot decode a bundled font of the family ${family}.`);
      provider.registerFont(typeface, family);
    }),
  );
  return { provider, fallbackFamilies: [] };
}
