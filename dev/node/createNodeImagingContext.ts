import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ImagingContext } from '@/domain/imagingContext';
import { createCpuImagingContext } from '@dev/fakes/createCpuImagingContext';

const FONT_DIRECTORY = path.join(__dirname, '../../node_modules/@expo-google-fonts');

const BUNDLED_FONTS = [
  ['Inter', 'inter/500Medium/Inter_500Medium.ttf'],
  ['Inter', 'inter/600SemiBold/Inter_600SemiBold.ttf'],
  ['Inter', 'inter/800ExtraBold/Inter_800ExtraBold.ttf'],
  ['Lora', 'lora/400Regular_Italic/Lora_400Regular_Italic.ttf'],
];

/** These take the role of the phone's system fonts, which CanvasKit lacks. */
const FALLBACK_FONTS = [
  ['Noto Sans Arabic', 'noto-sans-arabic/500Medium/NotoSansArabic_500Medium.ttf'],
  ['Noto Sans Hebrew', 'noto-sans-hebrew/500Medium/NotoSansHebrew_500Medium.ttf'],
  ['Noto Sans SC', 'noto-sans-sc/500Medium/NotoSansSC_500Medium.ttf'],
  ['Noto Sans KR', 'noto-sans-kr/500Medium/NotoSansKR_500Medium.ttf'],
  ['Noto Sans Devanagari', 'noto-sans-devanagari/500Medium/NotoSansDevanagari_500Medium.ttf'],
  ['Noto Sans Thai', 'noto-sans-thai/500Medium/NotoSansThai_500Medium.ttf'],
  ['Noto Emoji', 'noto-emoji/500Medium/NotoEmoji_500Medium.ttf'],
];

/** Real Skia on the CPU, for tests, benchmarks and evaluation. */
export function createNodeImagingContext(): ImagingContext {
  const fontFiles = [...BUNDLED_FONTS, ...FALLBACK_FONTS].map(([family, file]) => ({
    family,
    bytes: new Uint8Array(readFileSync(path.join(FONT_DIRECTORY, file))),
  }));
  return createCpuImagingContext(
    fontFiles,
    FALLBACK_FONTS.map(([family]) => family),
  );
}
