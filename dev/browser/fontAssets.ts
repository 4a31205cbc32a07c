import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Lora_400Regular_Italic } from '@expo-google-fonts/lora/400Regular_Italic';
import { NotoEmoji_500Medium } from '@expo-google-fonts/noto-emoji/500Medium';
import { NotoSansArabic_500Medium } from '@expo-google-fonts/noto-sans-arabic/500Medium';
import { NotoSansDevanagari_500Medium } from '@expo-google-fonts/noto-sans-devanagari/500Medium';
import { NotoSansHebrew_500Medium } from '@expo-google-fonts/noto-sans-hebrew/500Medium';
import { NotoSansKR_500Medium } from '@expo-google-fonts/noto-sans-kr/500Medium';
import { NotoSansSC_500Medium } from '@expo-google-fonts/noto-sans-sc/500Medium';
import { NotoSansThai_500Medium } from '@expo-google-fonts/noto-sans-thai/500Medium';

export const BUNDLED_FONTS = [
  ['Inter', Inter_500Medium],
  ['Inter', Inter_600SemiBold],
  ['Inter', Inter_800ExtraBold],
  ['Lora', Lora_400Regular_Italic],
] as const;

/** These take the role of the phone's system fonts, which CanvasKit lacks. */
export const FALLBACK_FONTS = [
  ['Noto Sans Arabic', NotoSansArabic_500Medium],
  ['Noto Sans Hebrew', NotoSansHebrew_500Medium],
  ['Noto Sans SC', NotoSansSC_500Medium],
  ['Noto Sans KR', NotoSansKR_500Medium],
  ['Noto Sans Devanagari', NotoSansDevanagari_500Medium],
  ['Noto Sans Thai', NotoSansThai_500Medium],
  ['Noto Emoji', NotoEmoji_500Medium],
] as const;
